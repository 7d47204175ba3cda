import type { Countdown } from "@/models/countdown";

const EXTENSION_SEC = 30;

export type CountdownCommand = "pause" | "resume" | "extend" | "reset";

export function startCountdown<Planned extends number | null>(
	plannedSec: Planned,
	nowMs: number,
): Countdown & { plannedSec: Planned } {
	return { plannedSec, addedSec: 0, accumulatedMs: 0, resumedAtMs: nowMs };
}

export function isRunning(countdown: Countdown): boolean {
	return countdown.resumedAtMs !== null;
}

/** Returns true when the system clock was set back to before the latest start or resume. */
export function isStalled(countdown: Countdown, nowMs: number): boolean {
	return countdown.resumedAtMs !== null && countdown.resumedAtMs > nowMs;
}

/** Returns Infinity for an untimed countdown. */
export function getTotalMs(countdown: Countdown): number {
	if (countdown.plannedSec === null) return Number.POSITIVE_INFINITY;
	return (countdown.plannedSec + countdown.addedSec) * 1000;
}

/** Returns the running time without pauses, capped at the total duration. */
export function getElapsedMs(countdown: Countdown, nowMs: number): number {
	// nowMs precedes resumedAtMs when the system clock was set backwards.
	const sinceResumeMs = Math.max(0, nowMs - (countdown.resumedAtMs ?? nowMs));
	return Math.min(countdown.accumulatedMs + sinceResumeMs, getTotalMs(countdown));
}

export function getRemainingMs(countdown: Countdown, nowMs: number): number {
	return getTotalMs(countdown) - getElapsedMs(countdown, nowMs);
}

/** Rounds up, so that 0 is displayed only at the deadline. */
export function getRemainingSec(countdown: Countdown, nowMs: number): number {
	return Math.ceil(getRemainingMs(countdown, nowMs) / 1000);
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
			if (isRunning(countdown) && !isStalled(countdown, nowMs)) return countdown;
			return { ...countdown, resumedAtMs: nowMs };
		case "extend":
			return { ...countdown, addedSec: countdown.addedSec + EXTENSION_SEC };
		case "reset":
			return { ...countdown, addedSec: 0, accumulatedMs: 0, resumedAtMs: null };
	}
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
