import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import caucus from "@/assets/sounds/caucus.wav";
import end from "@/assets/sounds/end.wav";
import foul from "@/assets/sounds/foul.wav";
import period from "@/assets/sounds/period.wav";
import point from "@/assets/sounds/point.wav";
import puck from "@/assets/sounds/puck.wav";
import reveal from "@/assets/sounds/reveal.wav";
import warn from "@/assets/sounds/warn.wav";
import type { SoundEvent } from "@/models/sound";
import type { AudioPlayer } from "../audio-player";
import { loadBackgroundLoop } from "./background-loop";
import { ignoreRejection } from "./ignore-rejection";

interface Sound {
	play(volume: number): Promise<void>;
}

function loadSound(assetId: number): Sound {
	const player = createAudioPlayer(assetId, {
		// Otherwise iOS closes the session after each sound, and a Bluetooth speaker misses the next.
		keepAudioSessionActive: true,
		// Otherwise AirPlay receives the file's URL instead of the mixed output.
		allowsExternalPlayback: false,
	});
	let errorMessage: string | null = null;
	// A failure is reported in one status update only; later updates have `error: null` again.
	player.addListener("playbackStatusUpdate", (status) => {
		errorMessage = status.error ?? errorMessage;
		if (status.didJustFinish) rewindSound();
	});

	/** A rewound sound starts at once. Otherwise the next screen renders while `play` awaits the seek. */
	function rewindSound(): void {
		// On Android, seeking a finished sound that is not paused restarts it.
		player.pause();
		ignoreRejection(player.seekTo(0));
	}

	function reloadSource(): void {
		errorMessage = null;
		player.replace(assetId);
	}

	return {
		async play(volume) {
			if (errorMessage !== null) {
				const error = new Error(`audio player failed: ${errorMessage}`);
				// A failed player stays silent until its source is replaced, and the cause may be temporary.
				reloadSource();
				throw error;
			}
			player.volume = volume;
			if (player.currentTime > 0) await player.seekTo(0);
			player.play();
		},
	};
}

async function loadSounds(): Promise<Record<SoundEvent, Sound>> {
	// Without this mode a muted iPhone plays nothing, and Android pauses other apps' music.
	await setAudioModeAsync({
		playsInSilentMode: true,
		interruptionMode: "mixWithOthers",
		shouldPlayInBackground: true,
	});
	return {
		caucus: loadSound(caucus),
		end: loadSound(end),
		foul: loadSound(foul),
		period: loadSound(period),
		point: loadSound(point),
		puck: loadSound(puck),
		reveal: loadSound(reveal),
		warn: loadSound(warn),
	};
}

/** The players live as long as the app, so that leaving a screen does not cut a sound. */
export function createDeviceAudioPlayer(): AudioPlayer {
	const pendingSounds = loadSounds();
	// Like the sounds, the loop is created after the audio mode is set.
	const pendingLoop = pendingSounds.then(loadBackgroundLoop);
	// The methods below report this rejection.
	ignoreRejection(pendingLoop);

	return {
		async playSound(event, volume) {
			const sounds = await pendingSounds;
			await sounds[event].play(volume);
		},
		startBackgroundPlayback(request) {
			const pendingStop = pendingLoop.then((loop) => loop.start(request));
			pendingStop.catch(request.onError);
			return () => ignoreRejection(pendingStop.then((stopLoop) => stopLoop()));
		},
	};
}
