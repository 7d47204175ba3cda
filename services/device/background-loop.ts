import { type AudioStatus, createAudioPlayer } from "expo-audio";
import { AppState, Platform } from "react-native";
import loopAsset from "@/assets/sounds/background-loop.wav";
import type { BackgroundPlaybackRequest } from "../audio-player";

const STATUS_INTERVAL_MS = 200;
/** On iOS, `play` reports no error when the audio session cannot be activated. */
const START_TIMEOUT_MS = 3000;
/** During a call, iOS pauses every restart again at once. */
const IOS_RESTART_INTERVAL_MS = 1000;

interface BackgroundLoop {
	/** Returns the function that stops it. Throws when the system refuses the playback. */
	start(request: BackgroundPlaybackRequest): () => void;
}

export function loadBackgroundLoop(): BackgroundLoop {
	const player = createAudioPlayer(loopAsset, {
		updateInterval: STATUS_INTERVAL_MS,
		keepAudioSessionActive: true,
		allowsExternalPlayback: false,
	});
	player.loop = true;
	let restartedAtMs = Number.NEGATIVE_INFINITY;

	/** A call, a Bluetooth disconnection or a media key pauses the loop. */
	function restartLoop(): void {
		// Android sends no further status while paused, so a skipped restart would never be retried.
		const minIntervalMs = Platform.OS === "ios" ? IOS_RESTART_INTERVAL_MS : 0;
		if (performance.now() - restartedAtMs < minIntervalMs) return;
		restartedAtMs = performance.now();
		player.play();
	}

	return {
		start({ title, onTick, onError }) {
			// This starts Android's foreground service. On iOS it needs a mode that stops other apps' music.
			if (Platform.OS === "android") {
				player.setActiveForLockScreen(true, { title }, { isLiveStream: true });
			}
			player.play();

			const startTimeoutId = setTimeout(handleFailure, START_TIMEOUT_MS);
			const subscriptions = [
				player.addListener("playbackStatusUpdate", handleStatus),
				AppState.addEventListener("change", (state) => {
					if (state === "active") player.play();
				}),
			];

			function handleStatus(status: AudioStatus): void {
				if (status.error) {
					handleFailure();
				} else if (status.playing) {
					clearTimeout(startTimeoutId);
					onTick();
				} else {
					restartLoop();
				}
			}

			function handleFailure(): void {
				stopLoop();
				// A failed player stays silent until its source is replaced.
				player.replace(loopAsset);
				onError();
			}

			function stopLoop(): void {
				clearTimeout(startTimeoutId);
				for (const subscription of subscriptions) subscription.remove();
				player.pause();
				player.clearLockScreenControls();
			}

			return stopLoop;
		},
	};
}
