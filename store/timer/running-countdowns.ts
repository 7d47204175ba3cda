import { updateMatchCountdowns } from "@/domain/play/play";
import { type CountdownChange, isRunning } from "@/domain/timer/countdown";
import type { AppState, AppStore } from "@/store/app-store";
import { updateMatch } from "@/store/match-updates";
import { updatePendingCountdown } from "@/store/quick-improv/auto-advance-actions";
import { updateQuickCountdown } from "@/store/quick-improv/quick-run-actions";
import { selectActiveCountdown } from "./active-countdown";

// Beside the one active countdown, each match in progress may have a running periodCountdown.

export function selectHasRunningCountdown(state: AppState): boolean {
	const periodCountdowns = Object.values(state.matchesById).map((match) => match.periodCountdown);
	return [selectActiveCountdown(state), ...periodCountdowns].some(
		(countdown) => countdown !== null && isRunning(countdown),
	);
}

export function updateAllCountdowns(store: AppStore, change: CountdownChange): void {
	updateQuickCountdown(store, change);
	updatePendingCountdown(store, change);
	for (const matchId of Object.keys(store.getState().matchesById)) {
		updateMatch(store, matchId, (match) => updateMatchCountdowns(match, change));
	}
}
