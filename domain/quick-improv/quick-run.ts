import {
	applyCountdownCommand,
	type CountdownCommand,
	getElapsedMs,
	getRemainingMs,
	isUnplayedCountdown,
	startCountdown,
} from "@/domain/timer/countdown";
import { listTurns } from "@/domain/timer/turns";
import type { QuickRun, QuickScene, SessionRecord } from "@/models/session";
import { listTurnPlayers } from "./quick-scene";

export function startQuickRun(
	scene: QuickScene,
	turnIndex: number,
	id: string,
	nowMs: number,
): QuickRun {
	const durationSec = listTurns(scene)[turnIndex]?.durationSec;
	if (!durationSec) throw new RangeError(`turnIndex ${turnIndex} is not a timed turn`);
	const startedAt = new Date(nowMs).toISOString();
	const countdown = startCountdown(durationSec, nowMs);
	return { ...scene, id, sceneId: scene.sceneId ?? id, turnIndex, startedAt, countdown };
}

/** Resuming an unplayed run starts it anew, so `startedAt` becomes `nowMs`. */
export function controlQuickRun(run: QuickRun, command: CountdownCommand, nowMs: number): QuickRun {
	const countdown = applyCountdownCommand(run.countdown, command, nowMs);
	if (countdown === run.countdown) return run;
	const isStart = command === "resume" && isUnplayedCountdown(run.countdown);
	return { ...run, countdown, startedAt: isStart ? new Date(nowMs).toISOString() : run.startedAt };
}

/** Returns the record of `run` as it stands at `nowMs`. */
export function createSessionRecord(run: QuickRun, nowMs: number): SessionRecord {
	const { id, themeText, categoryName, nature, players, startedAt, countdown } = run;
	const { groupId, sceneId, suggestions } = run;
	const playerNames = listTurnPlayers(run, run.turnIndex);
	return {
		id,
		themeText,
		categoryName,
		nature,
		players,
		startedAt,
		...(playerNames.length > 0 && { playerNames, groupId, sceneId }),
		...(suggestions && { suggestions }),
		plannedSec: countdown.plannedSec,
		actualSec: Math.floor(getElapsedMs(countdown, nowMs) / 1000),
		completed: getRemainingMs(countdown, nowMs) === 0,
	};
}
