import type { Countdown } from "@/models/countdown";
import { getDeadlineMs, getRemainingMs, getTotalMs } from "./countdown";

interface CountdownAlert {
	atMs: number;
	/** The warning threshold, or 0 for the deadline. */
	remainingSec: number;
}

/** Returns the next threshold below the remaining time, else the deadline; null when paused or untimed. */
export function getNextAlert(
	countdown: Countdown,
	warnSec: readonly number[],
	nowMs: number,
): CountdownAlert | null {
	const deadlineMs = getDeadlineMs(countdown);
	if (deadlineMs === null) return null;

	const remainingMs = getRemainingMs(countdown, nowMs);
	const upcomingSec = warnSec.filter((thresholdSec) => thresholdSec * 1000 < remainingMs);
	const remainingSec = Math.max(0, ...upcomingSec);
	return { atMs: deadlineMs - remainingSec * 1000, remainingSec };
}

/** Returns the latest warning after `sinceMs` and up to `nowMs`, or a deadline up to `nowMs`. */
export function findDueAlert(
	countdown: Countdown,
	warnSec: readonly number[],
	sinceMs: number,
	nowMs: number,
): CountdownAlert | null {
	const alert = getNextAlert(countdown, warnSec, sinceMs);
	if (!alert || alert.atMs > nowMs) return null;
	if (alert.remainingSec === 0) return alert;
	return findDueAlert(countdown, warnSec, alert.atMs, nowMs) ?? alert;
}

/** Returns the lowest threshold that the remaining time has crossed from above, or null. */
export function getCrossedWarningSec(
	countdown: Countdown,
	warnSec: readonly number[],
	nowMs: number,
): number | null {
	const remainingMs = getRemainingMs(countdown, nowMs);
	const crossedSec = warnSec.filter(
		(thresholdSec) =>
			remainingMs <= thresholdSec * 1000 && thresholdSec * 1000 < getTotalMs(countdown),
	);
	return crossedSec.length === 0 ? null : Math.min(...crossedSec);
}
