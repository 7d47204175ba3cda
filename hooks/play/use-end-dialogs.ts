import { useTranslation } from "react-i18next";
import { type DialogAction, useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { isInLastPeriod, isUnplayedCard } from "@/domain/match-queries";
import {
	canPlayOvertime,
	listRemainingCards,
	type RemainingCardsPolicy,
} from "@/domain/play/lifecycle";
import { calculateResult } from "@/domain/results/scores";
import { endPeriod, finishMatch, playOvertime } from "@/store/play/lifecycle-actions";

interface EndDialogs {
	/** Ending the last period ends the match. */
	confirmEndPeriod: () => void;
	confirmEndMatch: () => void;
}

/** Each function reads the match when it is called, so that a change does not render its button again. */
export function useEndDialogs(matchId: string): EndDialogs {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showDialog } = useSheets();

	function confirmEndMatch(): void {
		const match = store.getState().matchesById[matchId];
		if (!match) return;
		const { isDraw, leading, trailing } = calculateResult(match);
		const score = `${leading.totalPoints}–${trailing.totalPoints}`;
		const unplayedCount = match.cards.filter(isUnplayedCard).length;
		const sentences = [
			t(isDraw ? "board.endDrawBody" : "board.endMatchBody", { team: leading.team.name, score }),
		];
		if (unplayedCount > 0) sentences.push(t("board.unplayedCount", { count: unplayedCount }));

		const finishAction: DialogAction = {
			label: t(isDraw ? "board.finishAsDraw" : "board.endMatch"),
			variant: "filled",
			onPress: () => finishMatch(store, matchId),
		};
		const overtimeAction: DialogAction = {
			label: t("board.playOvertime"),
			variant: "tonal",
			onPress: () => playOvertime(store, matchId),
		};
		showDialog({
			title: t("board.endMatchTitle"),
			body: sentences.join("\n"),
			actions: canPlayOvertime(match) ? [overtimeAction, finishAction] : [finishAction],
		});
	}

	function confirmEndPeriod(): void {
		const match = store.getState().matchesById[matchId];
		if (!match) return;
		if (isInLastPeriod(match)) {
			confirmEndMatch();
			return;
		}

		const remainingCount = listRemainingCards(match).length;
		const title = t("board.endPeriodTitle", { period: match.currentPeriod });
		const applyPolicy = (policy: RemainingCardsPolicy) => (): void =>
			endPeriod(store, matchId, policy);

		if (remainingCount === 0) {
			showDialog({
				title,
				body: t("board.endPeriodBody", { period: match.currentPeriod + 1 }),
				actions: [
					{
						label: t("board.endPeriod"),
						variant: "filled",
						onPress: applyPolicy("leave_unplayed"),
					},
				],
			});
			return;
		}
		showDialog({
			title,
			body: t("board.remainingCardsBody", { count: remainingCount }),
			actions: [
				{
					label: t("board.leaveUnplayed"),
					variant: "tonal",
					onPress: applyPolicy("leave_unplayed"),
				},
				{
					label: t("board.carryOver", { period: match.currentPeriod + 1 }),
					variant: "filled",
					onPress: applyPolicy("carry_over"),
				},
			],
		});
	}

	return { confirmEndPeriod, confirmEndMatch };
}
