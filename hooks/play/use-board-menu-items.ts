import { useTranslation } from "react-i18next";
import { type MenuRequest, useSheets } from "@/contexts/sheet-context";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { findRevealedCard, isBlankCard } from "@/domain/match-queries";
import { useMatchMenuItems } from "@/hooks/programme/use-match-menu-items";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";
import { undoMatchChange } from "@/store/match-updates";
import { cancelPlay, skipToVote } from "@/store/play/play-actions";
import { useEndDialogs } from "./use-end-dialogs";

/** The menu of a match in progress. */
export function useBoardMenuItems(match: Match): MenuRequest["items"] {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { showDialog } = useSheets();
	const { setupItem } = useMatchMenuItems(match);
	const { confirmEndMatch } = useEndDialogs(match);
	const canUndo = useAppState((state) => state.previousMatch?.id === match.id);

	const params = { matchId: match.id };
	const card = findRevealedCard(match);
	const isCardInPlay = match.phase !== null;
	const canVote = card !== undefined && !isBlankCard(card) && !isCardInPlay;

	function confirmCancelPlay(): void {
		const returnToCard = (): void => cancelPlay(store, match.id);
		// Nothing has been played yet during the caucus.
		if (match.phase?.kind === "caucus") {
			returnToCard();
			return;
		}
		showDialog({
			title: t("play.cancelTitle"),
			body: t("play.cancelBody"),
			actions: [{ label: t("play.returnToCard"), variant: "destructive", onPress: returnToCard }],
			dismissLabel: t("play.keepPlaying"),
		});
	}

	return [
		canUndo && { label: t("board.undo"), icon: "undo", onPress: () => undoMatchChange(store) },
		canVote && {
			label: t("board.voteWithoutTimer"),
			icon: "vote-outline",
			onPress: () => skipToVote(store, match.id),
		},
		isCardInPlay && {
			label: t("play.cancel"),
			icon: "arrow-u-left-top",
			onPress: confirmCancelPlay,
		},
		{
			label: t("log.title"),
			icon: "format-list-bulleted",
			onPress: () => navigation.navigate("MatchLog", params),
		},
		{
			label: t("programme.title"),
			icon: "cards-outline",
			onPress: () => navigation.navigate("Programme", params),
		},
		setupItem,
		{
			label: t("rules.thisMatch"),
			icon: "scale-balance",
			onPress: () => navigation.navigate("MatchRules", params),
		},
		!isCardInPlay && {
			label: t("board.endMatch"),
			icon: "flag-checkered",
			onPress: confirmEndMatch,
		},
	];
}
