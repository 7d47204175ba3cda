import type { SoundEvent } from "@/models/sound";

export interface AudioPlayer {
	/** Plays from the start at `volume` (0..1). Rejects when the sound failed to load or to play. */
	playSound(event: SoundEvent, volume: number): Promise<void>;
}
