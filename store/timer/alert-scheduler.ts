import { endElapsedPhases, findMatchCountdown } from "@/domain/play/play";
import { findDueAlert, getNextAlert } from "@/domain/timer/alerts";
import { resumeStalledCountdown, shiftCountdown } from "@/domain/timer/countdown";
import type { AppState, AppStore } from "@/store/app-store";
import { signalEvent } from "@/store/feedback";
import { signalPeriodDeadline } from "@/store/play/period-actions";
import { suspendPendingRun } from "@/store/quick-improv/auto-advance-actions";
import { finishSavedQuickRun } from "@/store/quick-improv/quick-run-actions";
import {
	finishElapsedCountdown,
	selectActiveCountdown,
	selectIsPreparing,
	selectTimedMatch,
} from "./active-countdown";
import { startBackgroundAlerts } from "./background-alerts";
import { selectHasRunningCountdown, updateAllCountdowns } from "./running-countdowns";

/** The longest time for which a correction of the clock goes undetected. */
const TICK_INTERVAL_MS = 250;
/** A smaller difference between the wall clock and the monotonic clock is jitter. */
const MIN_CORRECTION_MS = 100;
/** A later alert was due while the process was suspended, or before an Undo, and stays silent. */
const MAX_ALERT_DELAY_MS = 1500;

interface ClockReading {
	wallMs: number;
	monotonicMs: number;
}

function readClocks(): ClockReading {
	return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/**
 * Returns by how much the wall clock was set back between two readings, or 0. A forward correction
 * is indistinguishable from sleep, during which the monotonic clock stops, so countdowns follow it.
 */
function getSetbackMs(previous: ClockReading, current: ClockReading): number {
	const setbackMs = current.monotonicMs - previous.monotonicMs - (current.wallMs - previous.wallMs);
	return setbackMs < MIN_CORRECTION_MS ? 0 : Math.round(setbackMs);
}

function selectWarnSec(state: AppState): readonly number[] {
	return selectIsPreparing(state) ? [] : state.settings.warnSec;
}

/** A clock set forward can end a caucus and the turn after it at once. Only the last end is signalled. */
function selectDeadlineEvent(state: AppState, nowMs: number): "caucus" | "end" {
	const match = selectTimedMatch(state);
	const hasTurnEnded = match && !findMatchCountdown(endElapsedPhases(match, nowMs));
	return selectIsPreparing(state) && !hasTurnEnded ? "caucus" : "end";
}

/** Signals the latest due alert, unless it was missed. */
function signalDueAlert(
	store: AppStore,
	sinceMs: number,
	nowMs: number,
	wasInForeground: boolean,
): void {
	const state = store.getState();
	const countdown = selectActiveCountdown(state);
	const alert = countdown && findDueAlert(countdown, selectWarnSec(state), sinceMs, nowMs);
	if (!alert) return;
	// In the foreground, a delay since the tick at `sinceMs` is a correction of the clock.
	const delayMs = (wasInForeground ? sinceMs : nowMs) - alert.atMs;
	if (delayMs > MAX_ALERT_DELAY_MS) return;

	const event = alert.remainingSec > 0 ? "warn" : selectDeadlineEvent(state, nowMs);
	signalEvent(store, event, selectTimedMatch(state) ? "match" : "quick");
}

/**
 * Plays the alerts and ends the countdowns, whichever screen is visible. It advances on a timeout,
 * and on the ticks of background playback, since Android freezes timeouts in the background.
 * Returns the function that stops it.
 */
export function startAlertScheduler(store: AppStore): () => void {
	const { appHost } = store.services;
	let timeoutId: ReturnType<typeof setTimeout> | undefined;
	let previousReading = readClocks();

	function scheduleTick(): void {
		clearTimeout(timeoutId);
		const state = store.getState();
		if (!selectHasRunningCountdown(state)) return;
		const countdown = selectActiveCountdown(state);
		const alert =
			countdown && getNextAlert(countdown, selectWarnSec(state), previousReading.wallMs);
		const alertDelayMs = alert ? alert.atMs - Date.now() : TICK_INTERVAL_MS;
		timeoutId = setTimeout(handleTick, Math.min(alertDelayMs, TICK_INTERVAL_MS));
	}

	function advanceCountdowns(wasInForeground: boolean): void {
		const reading = readClocks();
		const setbackMs = getSetbackMs(previousReading, reading);
		const sinceMs = previousReading.wallMs - setbackMs;
		if (setbackMs > 0) updateAllCountdowns(store, (value) => shiftCountdown(value, -setbackMs));
		if (!wasInForeground) suspendPendingRun(store);
		signalDueAlert(store, sinceMs, reading.wallMs, wasInForeground);
		signalPeriodDeadline(store, sinceMs, reading.wallMs);
		finishElapsedCountdown(store, reading.wallMs, wasInForeground);
		previousReading = reading;
		scheduleTick();
	}

	function handleTick(): void {
		advanceCountdowns(appHost.isInForeground());
	}

	finishSavedQuickRun(store);
	updateAllCountdowns(store, (countdown) => resumeStalledCountdown(countdown, Date.now()));
	advanceCountdowns(false);

	const stopFunctions = [
		store.subscribe((state, previousState) => {
			const hasChanged =
				selectActiveCountdown(state) !== selectActiveCountdown(previousState) ||
				selectHasRunningCountdown(state) !== selectHasRunningCountdown(previousState);
			if (!hasChanged) return;
			previousReading = readClocks();
			scheduleTick();
		}),
		appHost.subscribeToForeground(() => advanceCountdowns(false)),
		startBackgroundAlerts(store, handleTick),
		() => clearTimeout(timeoutId),
	];
	return () => {
		for (const stopProcess of stopFunctions) stopProcess();
	};
}
