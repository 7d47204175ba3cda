import { findMatchCountdown, listMatchesWithCountdown } from "@/domain/play/play";
import type { Countdown } from "@/models/countdown";
import type { Match } from "@/models/match";
import type { AppState, AppStore } from "@/store/app-store";
import { expireNotices } from "@/store/notices";
import { endElapsedPhases, interruptPlay } from "@/store/play/play-actions";
import { advanceQuickRun } from "@/store/quick-improv/auto-advance-actions";
import { finishQuickRun } from "@/store/quick-improv/quick-run-actions";

/** Returns the match whose caucus or turn has a countdown. */
export function selectTimedMatch(state: AppState): Match | undefined {
	return listMatchesWithCountdown(state.matchesById).find(
		(match) => findMatchCountdown(match) !== null,
	);
}

/** Returns true when the active countdown leads into a scene. It then has no warnings. */
export function selectIsPreparing(state: AppState): boolean {
	return state.pendingRun !== null || selectTimedMatch(state)?.phase?.kind === "caucus";
}

/** Returns the one running or paused countdown, of a quick improvisation or of a match. */
export function selectActiveCountdown(state: AppState): Countdown | null {
	const timedMatch = selectTimedMatch(state);
	if (timedMatch) return findMatchCountdown(timedMatch);
	return (state.quickRun ?? state.pendingRun)?.countdown ?? null;
}

export function finishElapsedCountdown(
	store: AppStore,
	nowMs: number,
	isInForeground: boolean,
): void {
	const timedMatch = selectTimedMatch(store.getState());
	if (timedMatch) endElapsedPhases(store, timedMatch.id, nowMs);
	advanceQuickRun(store, nowMs, isInForeground);
}

/** Ends the active countdown, and any Undo that would restore one, so that another can start. */
export function stopActiveCountdown(store: AppStore): void {
	finishQuickRun(store);
	const timedMatch = selectTimedMatch(store.getState());
	if (timedMatch) interruptPlay(store, timedMatch.id);

	const { previousMatch, notices } = store.getState();
	if (previousMatch && findMatchCountdown(previousMatch)) {
		store.setState({ previousMatch: null, notices: expireNotices(notices, previousMatch.id) });
	}
	store.setState({ finishedRun: null, pendingRun: null });
}
