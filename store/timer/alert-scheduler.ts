import { type CountdownAlert, getNextAlert } from "@/domain/timer/alerts";
import type { SoundEvent } from "@/models/sound";
import type { AppState, AppStore } from "@/store/app-store";
import { signalEvent } from "@/store/feedback";
import { finishSavedQuickRun } from "@/store/quick-improv/quick-run-actions";
import {
	finishElapsedCountdown,
	resumeStalledCountdown,
	selectActiveCountdown,
	selectIsCaucus,
	selectTimedMatch,
} from "./active-countdown";

/** An alert later than this was due while the app was suspended, and stays silent. */
const MAX_ALERT_DELAY_MS = 1500;

function getAlertEvent(state: AppState, alert: CountdownAlert): SoundEvent {
	if (alert.remainingSec > 0) return "warn";
	return selectIsCaucus(state) ? "caucus" : "end";
}

/**
 * Keeps one timeout set to the next warning or deadline of the active countdown, whichever screen
 * is visible. Returns the function that stops it.
 */
export function startAlertScheduler(store: AppStore): () => void {
	let timeoutId: ReturnType<typeof setTimeout> | undefined;

	function scheduleNextAlert(): void {
		clearTimeout(timeoutId);
		const state = store.getState();
		const countdown = selectActiveCountdown(state);
		const warnSec = selectIsCaucus(state) ? [] : state.settings.warnSec;
		const alert = countdown && getNextAlert(countdown, warnSec, Date.now());
		if (alert) scheduleAlert(alert);
	}

	function scheduleAlert(alert: CountdownAlert): void {
		timeoutId = setTimeout(() => fireAlert(alert), alert.atMs - Date.now());
	}

	function fireAlert(alert: CountdownAlert): void {
		const delayMs = Date.now() - alert.atMs;
		// Timeouts follow a monotonic clock, so one can fire before its wall-clock time.
		if (delayMs < 0) {
			scheduleAlert(alert);
			return;
		}
		const state = store.getState();
		if (delayMs <= MAX_ALERT_DELAY_MS) {
			signalEvent(store, getAlertEvent(state, alert), selectTimedMatch(state) ? "match" : "quick");
		}
		synchronizeWithClock();
	}

	function synchronizeWithClock(): void {
		resumeStalledCountdown(store);
		finishElapsedCountdown(store);
		scheduleNextAlert();
	}

	const unsubscribeFromStore = store.subscribe((state, previousState) => {
		const hasCountdownChanged =
			selectActiveCountdown(state) !== selectActiveCountdown(previousState);
		if (hasCountdownChanged || state.settings.warnSec !== previousState.settings.warnSec)
			scheduleNextAlert();
	});
	const unsubscribeFromHost = store.services.appHost.subscribeToForeground(synchronizeWithClock);
	finishSavedQuickRun(store);
	synchronizeWithClock();

	return () => {
		unsubscribeFromStore();
		unsubscribeFromHost();
		clearTimeout(timeoutId);
	};
}
