import { useTranslation } from "react-i18next";
import { useLanguage } from "@/contexts/language-context";
import { useAppState } from "@/contexts/store-context";
import { formatShortDate } from "@/domain/dates";
import { getCardNumber } from "@/domain/match-queries";
import { getDuplicateKey } from "@/domain/text";
import { createPlayHistory, findLastPlayedAt } from "@/domain/themes/play-history";
import type { Match } from "@/models/match";

/**
 * Returns a function that describes where a theme was already used: on a card of `match` other than
 * the one with `cardId`, or in an earlier match.
 */
export function useThemeUsage(
	match: Match,
	cardId: string | undefined,
): (themeText: string) => string | undefined {
	const { t } = useTranslation();
	const language = useLanguage();
	const matchesById = useAppState((state) => state.matchesById);
	const playHistory = createPlayHistory({}, matchesById);
	const cardsByKey = new Map(
		match.cards
			.filter((card) => card.id !== cardId)
			.map((card) => [getDuplicateKey(card.themeText), card]),
	);

	return (themeText) => {
		const key = getDuplicateKey(themeText);
		if (key === "") return undefined;
		const card = cardsByKey.get(key);
		if (card) return t("cardEditor.onAnotherCard", { cardNumber: getCardNumber(match, card) });

		const playedAt = findLastPlayedAt(playHistory, themeText);
		return playedAt && t("cardEditor.played", { date: formatShortDate(playedAt, language) });
	};
}
