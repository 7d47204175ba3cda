import { getDeadlineMs } from "@/domain/timer/countdown";
import { createI18n } from "@/i18n/create-i18n";
import type { AppState, AppStore } from "@/store/app-store";
import { enqueueNotice } from "@/store/notices";
import { getLanguage } from "@/store/settings/settings-actions";
import { selectActiveCountdown } from "./active-countdown";

/** Android cuts the end sound when background playback stops before it. */
const END_SOUND_DURATION_MS = 3000;

/** Returns the deadline of the countdown whose alerts must sound in the background, or null. */
function selectAudibleDeadlineMs(state: AppState): number | null {
	// A pending run does not start in the background.
	const countdown = state.pendingRun ? null : selectActiveCountdown(state);
	const { soundOn, backgroundAlertsOn } = state.settings;
	return countdown && soundOn && backgroundAlertsOn ? getDeadlineMs(countdown) : null;
}

/**
 * Runs background playback, which calls `onTick`, from the start of an audible countdown until its
 * end sound has played. Returns the function that stops it.
 */
export function startBackgroundAlerts(store: AppStore, onTick: () => void): () => void {
	let stopPlayback: (() => void) | null = null;
	let latestDeadlineMs = Number.NEGATIVE_INFINITY;
	/** Cleared when no countdown is audible, so that each start or resume makes one attempt. */
	let hasFailed = false;

	function startPlayback(): void {
		stopPlayback = store.services.audioPlayer.startBackgroundPlayback({
			title: createI18n(getLanguage(store)).t("timer.running"),
			onTick() {
				onTick();
				updatePlayback();
			},
			onError() {
				hasFailed = true;
				endPlayback();
				enqueueNotice(store, { key: "timer.backgroundFailed" });
			},
		});
	}

	function endPlayback(): void {
		stopPlayback?.();
		stopPlayback = null;
	}

	function updatePlayback(): void {
		const deadlineMs = selectAudibleDeadlineMs(store.getState());
		if (deadlineMs !== null) {
			latestDeadlineMs = deadlineMs;
			if (!stopPlayback && !hasFailed) startPlayback();
			return;
		}
		hasFailed = false;
		const sinceDeadlineMs = Date.now() - latestDeadlineMs;
		if (sinceDeadlineMs < 0 || sinceDeadlineMs >= END_SOUND_DURATION_MS) endPlayback();
	}

	updatePlayback();
	const unsubscribe = store.subscribe(updatePlayback);
	return () => {
		unsubscribe();
		endPlayback();
	};
}
