import { createSessionRecord } from "@/domain/quick-improv/quick-run";
import { addSessions, listSessions } from "@/domain/results/session-history";
import {
	applyCountdownCommand,
	type CountdownCommand,
	startCountdown,
} from "@/domain/timer/countdown";
import { listTurns } from "@/domain/timer/turns";
import type { Improvisation } from "@/models/card";
import type { QuickRun } from "@/models/session";
import type { AppStore } from "@/store/app-store";

export function startQuickRun(
	store: AppStore,
	improvisation: Improvisation,
	turnIndex: number,
): void {
	const durationSec = listTurns(improvisation)[turnIndex]?.durationSec;
	if (!durationSec) throw new RangeError(`turnIndex ${turnIndex} is not a timed turn`);
	const nowMs = Date.now();
	const quickRun: QuickRun = {
		...improvisation,
		id: store.services.randomSource.createId(),
		turnIndex,
		startedAt: new Date(nowMs).toISOString(),
		countdown: startCountdown(durationSec, nowMs),
	};
	store.setState({ quickRun, finishedRun: null });
}

export function controlQuickRun(store: AppStore, command: CountdownCommand): void {
	const { quickRun } = store.getState();
	if (!quickRun) return;
	const countdown = applyCountdownCommand(quickRun.countdown, command, Date.now());
	store.setState({ quickRun: { ...quickRun, countdown } });
}

/** Ends the run, at zero or early, and saves its SessionRecord. */
export function finishQuickRun(store: AppStore): void {
	const { quickRun, sessionsByMonth } = store.getState();
	if (!quickRun) return;
	const session = createSessionRecord(quickRun, Date.now());
	store.setState({
		sessionsByMonth: addSessions(sessionsByMonth, [session]),
		quickRun: null,
		finishedRun: { session, run: quickRun },
	});
}

/** Ends a run that a kill left behind, after its SessionRecord was written and before it was cleared. */
export function finishSavedQuickRun(store: AppStore): void {
	const { quickRun, sessionsByMonth } = store.getState();
	const session = quickRun && listSessions(sessionsByMonth).find(({ id }) => id === quickRun.id);
	if (session) store.setState({ quickRun: null, finishedRun: { session, run: quickRun } });
}

export function dismissFinishedRun(store: AppStore): void {
	store.setState({ finishedRun: null });
}
