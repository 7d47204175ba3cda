import { getElapsedMs, getRemainingMs } from "@/domain/timer/countdown";
import type { QuickRun, SessionRecord } from "@/models/session";

/** Returns the record of `run` as it stands at `nowMs`. */
export function createSessionRecord(run: QuickRun, nowMs: number): SessionRecord {
	const { id, themeText, categoryName, nature, players, startedAt, countdown } = run;
	return {
		id,
		themeText,
		categoryName,
		nature,
		players,
		startedAt,
		plannedSec: countdown.plannedSec,
		actualSec: Math.floor(getElapsedMs(countdown, nowMs) / 1000),
		completed: getRemainingMs(countdown, nowMs) === 0,
	};
}
