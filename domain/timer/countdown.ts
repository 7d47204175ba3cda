import type { Countdown } from "@/models/countdown";

const EXTENSION_SEC = 30;

export type CountdownCommand = "pause" | "resume" | "extend" | "reset";

/** Returns its argument when it does not apply. */
export type CountdownChange = <Value extends Countdown>(countdown: Value) => Value;

export function startCountdown<Planned extends number | null>(
	plannedSec: Planned,
	nowMs: number,
): Countdown & { plannedSec: Planned } {
	return { plannedSec, addedSec: 0, accumulatedMs: 0, resumedAtMs: nowMs };
}

export function isRunning(countdown: Countdown): boolean {
	return countdown.resumedAtMs !== null;
}

/** Returns true when `countdown` is paused within its first second, as it is after a reset. */
export function isUnplayedCountdown(countdown: Countdown): boolean {
	return !isRunning(countdown) && countdown.accumulatedMs < 1000;
}

/** Returns Infinity for an untimed countdown. */
export function getTotalMs(countdown: Countdown): number {
	if (countdown.plannedSec === null) return Number.POSITIVE_INFINITY;
	return (countdown.plannedSec + countdown.addedSec) * 1000;
}

function getUncappedElapsedMs(countdown: Countdown, nowMs: number): number {
	// nowMs precedes resumedAtMs when the system clock was set backwards.
	return countdown.accumulatedMs + Math.max(0, nowMs - (countdown.resumedAtMs ?? nowMs));
}

/** Returns the running time without pauses, capped at the total duration. */
export function getElapsedMs(countdown: Countdown, nowMs: number): number {
	return Math.min(getUncappedElapsedMs(countdown, nowMs), getTotalMs(countdown));
}

export function getRemainingMs(countdown: Countdown, nowMs: number): number {
	return getTotalMs(countdown) - getElapsedMs(countdown, nowMs);
}

/** Returns the elapsed seconds when untimed, else the remaining ones, which are 0 only at the deadline. */
export function getDisplayedSec(countdown: Countdown, nowMs: number): number {
	if (countdown.plannedSec === null) return Math.floor(getElapsedMs(countdown, nowMs) / 1000);
	return Math.ceil(getRemainingMs(countdown, nowMs) / 1000);
}

/** Returns the whole seconds since the deadline, or 0 before it. */
export function getOverrunSec(countdown: Countdown, nowMs: number): number {
	const overrunMs = getUncappedElapsedMs(countdown, nowMs) - getTotalMs(countdown);
	return Math.max(0, Math.floor(overrunMs / 1000));
}

/** Returns the delay until a running countdown passes its next whole second. */
export function getNextSecondDelayMs(countdown: Countdown, nowMs: number): number {
	return 1000 - (getUncappedElapsedMs(countdown, nowMs) % 1000);
}

/** Returns the wall-clock time at which the countdown reaches zero, or null when paused or untimed. */
export function getDeadlineMs(countdown: Countdown): number | null {
	if (countdown.resumedAtMs === null || countdown.plannedSec === null) return null;
	return countdown.resumedAtMs + getTotalMs(countdown) - countdown.accumulatedMs;
}

export function applyCountdownCommand<Value extends Countdown>(
	countdown: Value,
	command: CountdownCommand,
	nowMs: number,
): Value {
	// An elapsed countdown keeps its deadline, so that the scheduler still finishes it.
	if (isRunning(countdown) && getRemainingMs(countdown, nowMs) === 0) return countdown;

	switch (command) {
		case "pause":
			if (!isRunning(countdown)) return countdown;
			return { ...countdown, accumulatedMs: getElapsedMs(countdown, nowMs), resumedAtMs: null };
		case "resume":
			if (isRunning(countdown)) return countdown;
			return { ...countdown, resumedAtMs: nowMs };
		case "extend":
			return { ...countdown, addedSec: countdown.addedSec + EXTENSION_SEC };
		case "reset":
			// A repeated reset must not replace the Undo of the first.
			if (isUnplayedCountdown(countdown) && countdown.addedSec === 0) return countdown;
			return { ...countdown, addedSec: 0, accumulatedMs: 0, resumedAtMs: null };
	}
}

/** Keeps the elapsed time of a running countdown across a change of `offsetMs` in the wall clock. */
export function shiftCountdown<Value extends Countdown>(countdown: Value, offsetMs: number): Value {
	if (countdown.resumedAtMs === null) return countdown;
	return { ...countdown, resumedAtMs: countdown.resumedAtMs + offsetMs };
}

/** Without this, a countdown would wait for a wall clock that was set back to before its resume. */
export function resumeStalledCountdown<Value extends Countdown>(
	countdown: Value,
	nowMs: number,
): Value {
	const isStalled = countdown.resumedAtMs !== null && countdown.resumedAtMs > nowMs;
	return isStalled ? { ...countdown, resumedAtMs: nowMs } : countdown;
}

export function createUnplayedCountdown(plannedSec: number | null): Countdown {
	return { plannedSec, addedSec: 0, accumulatedMs: 0, resumedAtMs: null };
}

/** Returns a countdown of `plannedSec` that is paused with `remainingSec` left. */
export function createPausedCountdown(plannedSec: number, remainingSec: number): Countdown {
	return {
		plannedSec,
		addedSec: 0,
		accumulatedMs: (plannedSec - remainingSec) * 1000,
		resumedAtMs: null,
	};
}
