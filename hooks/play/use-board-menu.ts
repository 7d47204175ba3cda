import { useTranslation } from "react-i18next";
import { type MenuRequest, useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { findRevealedCard, isBlankCard } from "@/domain/match-queries";
import { hasRemainingTurns } from "@/domain/play/play";
import { canReopenPeriod } from "@/domain/play/reopen";
import type { Match } from "@/models/match";
import type { AppState } from "@/store/app-store";
import { reopenPeriod } from "@/store/play/lifecycle-actions";
import { cancelPlay, skipRemainingTurns, skipToVote } from "@/store/play/play-actions";
import { useEndDialogs } from "./use-end-dialogs";
import { useUndoAction } from "./use-undo-action";

/** The menu of a match in progress: `extraItems`, between items that stay on the current screen. */
export function useBoardMenu(match: Match, extraItems: MenuRequest["items"]): MenuRequest {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showDialog } = useSheets();
	const { confirmEndMatch } = useEndDialogs(match.id);
	const undoAction = useUndoAction(match.id);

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

	const items: MenuRequest["items"] = [
		undoAction !== null && { ...undoAction, label: t("board.undo") },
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
		...extraItems,
		canReopenPeriod(match) && {
			label: t("board.reopenPeriod", { period: match.currentPeriod - 1 }),
			icon: "lock-open-variant-outline",
			onPress: () => reopenPeriod(store, match.id),
		},
		!isCardInPlay && {
			label: t("board.endMatch"),
			icon: "flag-checkered",
			onPress: confirmEndMatch,
		},
	];
	return { title: match.title, items, selectSource };
}
