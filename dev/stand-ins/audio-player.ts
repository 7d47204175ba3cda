import type { AudioPlayer } from "@/services/audio-player";
import { createDeviceAudioPlayer } from "@/services/device/audio-player";

const TICK_INTERVAL_MS = 200;

/**
 * A browser blocks sound before the first tap, which expo-audio would report as a failed player.
 * It does not suspend a hidden page, so an interval replaces the background loop.
 */
export function createBrowserAudioPlayer(): AudioPlayer {
	const audioPlayer = createDeviceAudioPlayer();
	return {
		async playSound(event, volume) {
			if (navigator.userActivation.hasBeenActive) await audioPlayer.playSound(event, volume);
		},
		startBackgroundPlayback({ onTick }) {
			const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
			return () => clearInterval(intervalId);
		},
	};
}
