import {
	findMatchCountdown,
	listMatchesWithCountdown,
	updateMatchCountdowns,
} from "@/domain/play/play";
import { type CountdownChange, isRunning } from "@/domain/timer/countdown";
import type { AppState, AppStore } from "@/store/app-store";
import { updatePendingCountdown } from "@/store/quick-improv/auto-advance-actions";
import { updateQuickCountdown } from "@/store/quick-improv/quick-run-actions";
import { selectActiveCountdown } from "./active-countdown";

// Beside the one active countdown, each match in progress may have a running periodCountdown, and
// the match or the run that Undo restores may have a countdown that was stopped or reset by mistake.

export function selectHasRunningCountdown(state: AppState): boolean {
	const periodCountdowns = listMatchesWithCountdown(state.matchesById).map(
		(match) => match.periodCountdown,
	);
	const undoCountdowns = [
		state.previousMatch && findMatchCountdown(state.previousMatch),
		state.previousRun?.countdown ?? null,
	];
	return [selectActiveCountdown(state), ...undoCountdowns, ...periodCountdowns].some(
		(countdown) => countdown !== null && isRunning(countdown),
	);
}

/** This is not a change by the user, so each match keeps its `updatedAt` and its Undo. */
export function updateAllCountdowns(store: AppStore, change: CountdownChange): void {
	updateQuickCountdown(store, change);
	updatePendingCountdown(store, change);
	for (const match of Object.values(store.getState().matchesById)) {
		const changedMatch = updateMatchCountdowns(match, change);
		if (changedMatch === match) continue;
		store.setState({ matchesById: { ...store.getState().matchesById, [match.id]: changedMatch } });
	}
	const { previousMatch } = store.getState();
	if (previousMatch)
		store.setState({ previousMatch: updateMatchCountdowns(previousMatch, change) });
}
