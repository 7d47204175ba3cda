import {
	applyCountdownCommand,
	type CountdownCommand,
	getElapsedMs,
	getRemainingMs,
	isUnplayed,
	startCountdown,
} from "@/domain/timer/countdown";
import { listTurns } from "@/domain/timer/turns";
import type { Improvisation } from "@/models/card";
import type { QuickRun, SessionRecord } from "@/models/session";

export function startQuickRun(
	scene: Improvisation,
	turnIndex: number,
	id: string,
	nowMs: number,
): QuickRun {
	const durationSec = listTurns(scene)[turnIndex]?.durationSec;
	if (!durationSec) throw new RangeError(`turnIndex ${turnIndex} is not a timed turn`);
	const startedAt = new Date(nowMs).toISOString();
	return { ...scene, id, turnIndex, startedAt, countdown: startCountdown(durationSec, nowMs) };
}

/** Resuming an unplayed run starts it anew, so `startedAt` becomes `nowMs`. */
export function controlQuickRun(run: QuickRun, command: CountdownCommand, nowMs: number): QuickRun {
	const countdown = applyCountdownCommand(run.countdown, command, nowMs);
	if (countdown === run.countdown) return run;
	const isStart = command === "resume" && isUnplayed(run.countdown);
	return { ...run, countdown, startedAt: isStart ? new Date(nowMs).toISOString() : run.startedAt };
}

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
