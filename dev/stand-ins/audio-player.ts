import type { AudioPlayer } from "@/services/audio-player";
import { createDeviceAudioPlayer } from "@/services/device/audio-player";

/** A browser blocks sound before the first tap, which expo-audio would report as a failed player. */
export function createBrowserAudioPlayer(): AudioPlayer {
	const audioPlayer = createDeviceAudioPlayer();
	return {
		async playSound(event, volume) {
			if (navigator.userActivation.hasBeenActive) await audioPlayer.playSound(event, volume);
		},
	};
}
