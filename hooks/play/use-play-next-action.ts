import { useTranslation } from "react-i18next";
import { useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import {
	formatCardDuration,
	formatCardTheme,
	formatPeriodName,
	joinDetails,
} from "@/domain/labels";
import { listPlayNextCandidates } from "@/domain/play/deck";
import type { ButtonAction } from "@/hooks/button-action";
import type { Match } from "@/models/match";
import { playCardNext } from "@/store/play/play-actions";

/** Returns the action that lists the face-down cards, or null when there is none to choose. */
export function usePlayNextAction(match: Match): ButtonAction | null {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showMenu } = useSheets();
	const matchId = match.id;

	// Reads the match when it is called, so that a change does not render the button again.
	function showCards(): void {
		const latestMatch = store.getState().matchesById[matchId];
		if (!latestMatch) return;
		showMenu({
			title: t("board.playNext"),
			items: listPlayNextCandidates(latestMatch).map((card) => ({
				label: formatCardTheme(card, t),
				details: joinDetails([
					formatCardDuration(card, t),
					t(`card.nature.${card.nature}`),
					card.categoryName,
					formatPeriodName(latestMatch, card.period, t),
				]),
				onPress: () => playCardNext(store, matchId, card.id),
			})),
		});
	}

	if (listPlayNextCandidates(match).length === 0) return null;
	return { label: t("board.playNext"), icon: "arrow-collapse-up", onPress: showCards };
}
