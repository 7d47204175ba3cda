import {
	cancelPlay,
	endElapsedPhases,
	endTimedPhase,
	findMatchCountdown,
} from "@/domain/play/play";
import { getRemainingMs, isStalled } from "@/domain/timer/countdown";
import type { Countdown } from "@/models/countdown";
import type { Match } from "@/models/match";
import type { AppState, AppStore } from "@/store/app-store";
import { updateMatch } from "@/store/match-updates";
import { controlMatchCountdown } from "@/store/play/play-actions";
import { controlQuickRun, finishQuickRun } from "@/store/quick-improv/quick-run-actions";

/** Returns the match whose caucus or turn has the active countdown. */
export function selectTimedMatch(state: AppState): Match | undefined {
	return Object.values(state.matchesById).find((match) => findMatchCountdown(match) !== null);
}

export function selectIsCaucus(state: AppState): boolean {
	return selectTimedMatch(state)?.phase?.kind === "caucus";
}

/** Returns the one running or paused countdown, of a quick improvisation or of a match. */
export function selectActiveCountdown(state: AppState): Countdown | null {
	const timedMatch = selectTimedMatch(state);
	return timedMatch ? findMatchCountdown(timedMatch) : (state.quickRun?.countdown ?? null);
}

export function finishElapsedCountdown(store: AppStore): void {
	const state = store.getState();
	const timedMatch = selectTimedMatch(state);
	if (timedMatch) updateMatch(store, timedMatch.id, (match) => endElapsedPhases(match, Date.now()));
	if (state.quickRun && getRemainingMs(state.quickRun.countdown, Date.now()) === 0)
		finishQuickRun(store);
}

/** Without this, a countdown would wait for a system clock that was set backwards to catch up. */
export function resumeStalledCountdown(store: AppStore): void {
	const countdown = selectActiveCountdown(store.getState());
	if (!countdown || !isStalled(countdown, Date.now())) return;

	const timedMatch = selectTimedMatch(store.getState());
	if (timedMatch) controlMatchCountdown(store, timedMatch.id, "resume");
	else controlQuickRun(store, "resume");
}

/** Stops the active countdown so that another can start. */
export function stopActiveCountdown(store: AppStore): void {
	finishQuickRun(store);
	store.setState({ finishedRun: null });

	const timedMatch = selectTimedMatch(store.getState());
	if (!timedMatch) return;
	// Ending a caucus would start the first turn's countdown, so its card returns to revealed.
	updateMatch(store, timedMatch.id, (match) =>
		match.phase?.kind === "caucus" ? cancelPlay(match) : endTimedPhase(match, Date.now()),
	);
}
