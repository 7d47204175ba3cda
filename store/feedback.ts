import type { SoundEvent } from "@/models/sound";
import type { HapticKind } from "@/services/haptics";
import type { AppStore } from "./app-store";
import { enqueueNotice } from "./notices";

const EVENT_HAPTICS: Record<SoundEvent, HapticKind> = {
	reveal: "impact",
	puck: "success",
	caucus: "warning",
	warn: "warning",
	end: "error",
	point: "success",
	foul: "warning",
	period: "success",
};

/** Plays `event` at the configured volume, even when sound is off. */
export function playSound(store: AppStore, event: SoundEvent): void {
	store.services.audioPlayer
		.playSound(event, store.getState().settings.volume)
		.catch(() => enqueueNotice(store, { key: "timer.soundFailed" }));
}

/** Signals `event` with a haptic and, unless the settings silence it, a sound. */
export function signalEvent(store: AppStore, event: SoundEvent, mode: "quick" | "match"): void {
	const { soundOn, mutedMatchSounds } = store.getState().settings;
	const isMuted = !soundOn || (mode === "match" && mutedMatchSounds.includes(event));
	if (!isMuted) playSound(store, event);
	store.services.haptics.triggerHaptic(EVENT_HAPTICS[event]);
}
