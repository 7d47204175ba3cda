import { useTranslation } from "react-i18next";
import { useLanguage } from "@/contexts/language-context";
import { type MenuItem, useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { formatShortDate } from "@/domain/dates";
import { joinDetails } from "@/domain/labels";
import { listReusableCards, selectPeriodToFill } from "@/domain/programme/add-cards";
import { listMatches } from "@/domain/programme/match-list";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";
import { showNotice } from "@/store/notices";
import { addCards, addDrawnCard } from "@/store/programme/programme-actions";
import { useCardEditor } from "./use-card-editor";

/** Returns the function that opens the menu of the ways to add cards to `match`. */
export function useAddCardsMenu(match: Match): () => void {
	const { t } = useTranslation();
	const store = useAppStore();
	const language = useLanguage();
	const navigation = useAppNavigation();
	const { showMenu } = useSheets();
	const { openNewCard } = useCardEditor(match);

	function listSourceItems(): MenuItem[] {
		return listMatches(store.getState().matchesById).flatMap((sourceMatch) => {
			const cards = listReusableCards(sourceMatch, match);
			if (cards.length === 0) return [];
			const details = joinDetails([
				formatShortDate(sourceMatch.date, language),
				t("addCards.unplayedCount", { count: cards.length }),
			]);
			return { label: sourceMatch.title, details, onPress: () => addCards(store, match, cards) };
		});
	}

	function showSourceMatches(): void {
		const items = listSourceItems();
		if (items.length > 0) showMenu({ title: t("addCards.reuse"), items });
		else showNotice(store, { messages: [{ key: "addCards.nothingToReuse" }] });
	}

	return () =>
		showMenu({
			title: t("addCards.title"),
			items: [
				{
					label: t("addCards.write"),
					icon: "pencil-outline",
					onPress: () => openNewCard(selectPeriodToFill(match)),
				},
				{
					label: t("addCards.draw"),
					icon: "dice-multiple",
					onPress: () => addDrawnCard(store, match),
				},
				{
					label: t("addCards.import"),
					details: t("addCards.importDetails"),
					icon: "clipboard-text-outline",
					onPress: () => navigation.navigate("Import", { kind: "cards", matchId: match.id }),
				},
				{
					label: t("addCards.reuse"),
					details: t("addCards.reuseDetails"),
					icon: "history",
					onPress: showSourceMatches,
				},
			],
		});
}
