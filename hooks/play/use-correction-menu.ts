import { useTranslation } from "react-i18next";
import { type MenuItem, useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { formatCardTheme, formatFoulTitle } from "@/domain/labels";
import type { LogEntry } from "@/domain/play/log";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { type Card, DRAW_VOTE } from "@/models/card";
import type { Match } from "@/models/match";
import { deleteFoul } from "@/store/play/foul-actions";
import { changeVote, returnDiscardedCard } from "@/store/play/play-actions";

/** Returns a function that shows the corrections of a log entry. */
export function useCorrectionMenu(match: Match): (entry: LogEntry) => void {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { showMenu } = useSheets();

	function listFoulItems(foulId: string): MenuItem[] {
		return [
			{
				label: t("foul.edit"),
				icon: "pencil-outline",
				onPress: () => navigation.navigate("Foul", { matchId: match.id, foulId }),
			},
			{
				label: t("foul.delete"),
				icon: "delete-outline",
				isDestructive: true,
				onPress: () => deleteFoul(store, match.id, foulId),
			},
		];
	}

	function createVoteItem(card: Card, vote: string, label: string): MenuItem {
		return {
			label,
			isSelected: card.winnerTeamId === vote,
			onPress: () => changeVote(store, match.id, card.id, vote),
		};
	}

	function listCardItems(card: Card): MenuItem[] {
		if (card.state === "discarded") {
			return [
				{
					label: t("log.returnCard"),
					icon: "arrow-u-left-top",
					onPress: () => returnDiscardedCard(store, match.id, card.id),
				},
			];
		}
		return [
			...match.teams.map(({ id, name, colour }) => ({ ...createVoteItem(card, id, name), colour })),
			{ ...createVoteItem(card, DRAW_VOTE, t("match.draw")), icon: "equal" },
		];
	}

	return (entry) =>
		showMenu(
			entry.kind === "foul"
				? { title: formatFoulTitle(entry.outcome, t), items: listFoulItems(entry.id) }
				: { title: formatCardTheme(entry.card, t), items: listCardItems(entry.card) },
		);
}
