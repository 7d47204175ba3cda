import { useTranslation } from "react-i18next";
import { type MenuItem, useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { formatCardTheme, formatFoulTitle } from "@/domain/labels";
import { findLogEntry } from "@/domain/play/log";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { type Card, DRAW_VOTE } from "@/models/card";
import type { Match } from "@/models/match";
import { deleteFoul } from "@/store/play/foul-actions";
import { changeVote, returnDiscardedCard } from "@/store/play/play-actions";

/**
 * Returns a function that shows the corrections of a log entry. It reads the match when it is called,
 * so that a change of the match does not render every row again.
 */
export function useCorrectionMenu(matchId: string): (entryId: string) => void {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { showMenu } = useSheets();

	function listFoulItems(foulId: string): MenuItem[] {
		return [
			{
				label: t("foul.edit"),
				icon: "pencil-outline",
				onPress: () => navigation.navigate("Foul", { matchId, foulId }),
			},
			{
				label: t("foul.delete"),
				icon: "delete-outline",
				isDestructive: true,
				onPress: () => deleteFoul(store, matchId, foulId),
			},
		];
	}

	function createVoteItem(card: Card, vote: string, label: string): MenuItem {
		return {
			label,
			isSelected: card.winnerTeamId === vote,
			onPress: () => changeVote(store, matchId, card.id, vote),
		};
	}

	function listCardItems(match: Match, card: Card): MenuItem[] {
		if (card.state === "discarded") {
			return [
				{
					label: t("log.returnCard"),
					icon: "arrow-u-left-top",
					onPress: () => returnDiscardedCard(store, matchId, card.id),
				},
			];
		}
		return [
			...match.teams.map(({ id, name, colour }) => ({ ...createVoteItem(card, id, name), colour })),
			{ ...createVoteItem(card, DRAW_VOTE, t("match.draw")), icon: "equal" },
		];
	}

	return (entryId) => {
		const match = store.getState().matchesById[matchId];
		const entry = match && findLogEntry(match, entryId);
		if (!entry) return;
		showMenu(
			entry.kind === "foul"
				? { title: formatFoulTitle(entry.outcome, t), items: listFoulItems(entry.id) }
				: { title: formatCardTheme(entry.card, t), items: listCardItems(match, entry.card) },
		);
	};
}
