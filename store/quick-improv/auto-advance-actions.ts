import {
	type CountdownChange,
	createUnplayedCountdown,
	getRemainingMs,
	isRunning,
	startCountdown,
} from "@/domain/timer/countdown";
import { listTurns } from "@/domain/timer/turns";
import type { Countdown } from "@/models/countdown";
import type { QuickRun } from "@/models/session";
import type { AppStore } from "@/store/app-store";
import { drawQuickScene, getQuickScene, updateQuickOptions } from "./quick-draw-actions";
import { finishQuickRun, startQuickRun } from "./quick-run-actions";
import { typeQuickTheme } from "./quick-theme-actions";

const START_DELAY_SEC = 10;

/** The delay is paused unless `isInForeground`, so that no scene starts in the background. */
function createStartDelay(isInForeground: boolean): Countdown {
	return isInForeground
		? startCountdown(START_DELAY_SEC, Date.now())
		: createUnplayedCountdown(START_DELAY_SEC);
}

/** Schedules the next turn of `run`, else a new scene if one can be drawn. */
function scheduleNextRun(store: AppStore, run: QuickRun, isInForeground: boolean): void {
	const hasNextTurn = run.turnIndex + 1 < listTurns(run).length;
	if (!hasNextTurn) {
		drawQuickScene(store);
		if (run.themeText === "") typeQuickTheme(store, "");
		if (!getQuickScene(store)) return;
	}
	const countdown = createStartDelay(isInForeground);
	store.setState({
		pendingRun: { countdown, continuedRun: hasNextTurn ? run : null },
		finishedRun: null,
	});
}

export function startPendingRun(store: AppStore): void {
	const { pendingRun } = store.getState();
	if (!pendingRun) return;
	const { continuedRun } = pendingRun;
	const scene = continuedRun ?? getQuickScene(store);
	if (scene) startQuickRun(store, scene, continuedRun ? continuedRun.turnIndex + 1 : 0);
	cancelPendingRun(store);
}

export function cancelPendingRun(store: AppStore): void {
	store.setState({ pendingRun: null });
}

export function setAutoAdvance(store: AppStore, autoAdvance: boolean): void {
	updateQuickOptions(store, { autoAdvance });
	if (!autoAdvance) cancelPendingRun(store);
}

export function updatePendingCountdown(store: AppStore, change: CountdownChange): void {
	const { pendingRun } = store.getState();
	if (!pendingRun) return;
	store.setState({ pendingRun: { ...pendingRun, countdown: change(pendingRun.countdown) } });
}

/** Returns a running start delay to its beginning, paused. */
export function suspendPendingRun(store: AppStore): void {
	const { pendingRun } = store.getState();
	if (!pendingRun || !isRunning(pendingRun.countdown)) return;
	store.setState({ pendingRun: { ...pendingRun, countdown: createStartDelay(false) } });
}

/** Finishes a run, or starts a pending one, whose countdown has elapsed at `nowMs`. */
export function advanceQuickRun(store: AppStore, nowMs: number, isInForeground: boolean): void {
	const { quickRun, pendingRun, quickOptions } = store.getState();
	if (pendingRun && getRemainingMs(pendingRun.countdown, nowMs) === 0) startPendingRun(store);
	if (!quickRun || getRemainingMs(quickRun.countdown, nowMs) > 0) return;
	finishQuickRun(store);
	if (quickOptions.autoAdvance) scheduleNextRun(store, quickRun, isInForeground);
}
