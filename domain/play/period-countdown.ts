import { isOvertime } from "@/domain/match-queries";
import {
	applyCountdownCommand,
	getElapsedMs,
	isRunning,
	startCountdown,
} from "@/domain/timer/countdown";
import type { Match } from "@/models/match";

// `periodCountdown` is untimed and only measures elapsed time. It therefore runs on past
// `periodDurationSec`, and a change of that length applies to the current period.

/** Returns the length of the current period; null without one, in overtime and outside play. */
export function findPeriodDurationSec(match: Match): number | null {
	const isRegularPlay = match.status === "in_progress" && !isOvertime(match, match.currentPeriod);
	return isRegularPlay ? match.periodDurationSec : null;
}

/** Returns a negative number during the overrun, and null when the period has no length. */
export function findPeriodRemainingSec(match: Match, nowMs: number): number | null {
	const durationSec = findPeriodDurationSec(match);
	if (durationSec === null) return null;
	const elapsedMs = match.periodCountdown ? getElapsedMs(match.periodCountdown, nowMs) : 0;
	return durationSec - Math.floor(elapsedMs / 1000);
}

export function isPeriodPaused({ periodCountdown }: Match): boolean {
	return periodCountdown !== null && !isRunning(periodCountdown);
}

/** Returns the wall-clock time at which the period reaches zero, or null unless it is running. */
export function findPeriodDeadlineMs(match: Match): number | null {
	const durationSec = findPeriodDurationSec(match);
	const countdown = match.periodCountdown;
	if (durationSec === null || !countdown || countdown.resumedAtMs === null) return null;
	return countdown.resumedAtMs + durationSec * 1000 - countdown.accumulatedMs;
}

export function startPeriodCountdown(match: Match, nowMs: number): Match {
	if (match.periodCountdown || findPeriodDurationSec(match) === null) return match;
	return { ...match, periodCountdown: startCountdown(null, nowMs) };
}

export function controlPeriodCountdown(
	match: Match,
	command: "pause" | "resume",
	nowMs: number,
): Match {
	if (!match.periodCountdown) return match;
	const periodCountdown = applyCountdownCommand(match.periodCountdown, command, nowMs);
	return periodCountdown === match.periodCountdown ? match : { ...match, periodCountdown };
}

/** Adds `offsetSec` to the remaining time, up to the length of the period. */
export function adjustPeriodCountdown(match: Match, offsetSec: number, nowMs: number): Match {
	const countdown = match.periodCountdown;
	if (!countdown) return match;
	const accumulatedMs = Math.max(0, getElapsedMs(countdown, nowMs) - offsetSec * 1000);
	const resumedAtMs = isRunning(countdown) ? nowMs : null;
	return { ...match, periodCountdown: { ...countdown, accumulatedMs, resumedAtMs } };
}

/** The next reveal starts the countdown again. */
export function resetPeriodCountdown(match: Match): Match {
	return match.periodCountdown ? { ...match, periodCountdown: null } : match;
}
