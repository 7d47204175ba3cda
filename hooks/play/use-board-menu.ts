import { useTranslation } from "react-i18next";
import { type MenuRequest, useSheets } from "@/contexts/sheet-context";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { findRevealedCard, isBlankCard } from "@/domain/match-queries";
import { hasRemainingTurns } from "@/domain/play/play";
import { canReopenPeriod, canReturnToDraft } from "@/domain/play/reopen";
import { useMatchMenuItems } from "@/hooks/programme/use-match-menu-items";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";
import type { AppState } from "@/store/app-store";
import { undoMatchChange } from "@/store/match-updates";
import { reopenPeriod, returnToDraft } from "@/store/play/lifecycle-actions";
import { cancelPlay, skipRemainingTurns, skipToVote } from "@/store/play/play-actions";
import { useEndDialogs } from "./use-end-dialogs";

/** The menu of a match in progress. */
export function useBoardMenu(match: Match): MenuRequest {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { showDialog } = useSheets();
	const { setupItem } = useMatchMenuItems(match);
	const { confirmEndMatch } = useEndDialogs(match);
	const canUndo = useAppState((state) => state.previousMatch?.id === match.id);

	const params = { matchId: match.id };
	const selectSource = (state: AppState): unknown => state.matchesById[match.id];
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
			selectSource,
			body: t("play.cancelBody"),
			actions: [{ label: t("play.returnToCard"), variant: "destructive", onPress: returnToCard }],
			dismissLabel: t("play.keepPlaying"),
		});
	}

	function confirmReturnToDraft(): void {
		const applyChange = (): void => returnToDraft(store, match.id);
		if (match.fouls.length === 0) {
			applyChange();
			return;
		}
		showDialog({
			title: t("board.returnToDraftTitle"),
			body: t("board.returnToDraftBody", { count: match.fouls.length }),
			actions: [{ label: t("board.returnToDraft"), variant: "destructive", onPress: applyChange }],
		});
	}

	const items: MenuRequest["items"] = [
		canUndo && { label: t("board.undo"), icon: "undo", onPress: () => undoMatchChange(store) },
		canVote && {
			label: t("board.voteWithoutTimer"),
			icon: "vote-outline",
			onPress: () => skipToVote(store, match.id),
		},
		hasRemainingTurns(match) && {
			label: t("timer.skipTurns"),
			icon: "skip-forward",
			onPress: () => skipRemainingTurns(store, match.id),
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
		canReopenPeriod(match) && {
			label: t("board.reopenPeriod", { period: match.currentPeriod - 1 }),
			icon: "lock-open-variant-outline",
			onPress: () => reopenPeriod(store, match.id),
		},
		canReturnToDraft(match) && {
			label: t("board.returnToDraft"),
			icon: "file-edit-outline",
			onPress: confirmReturnToDraft,
		},
		!isCardInPlay && {
			label: t("board.endMatch"),
			icon: "flag-checkered",
			onPress: confirmEndMatch,
		},
	];
	return { title: match.title, items, selectSource };
}
