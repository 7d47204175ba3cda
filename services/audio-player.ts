import type { SoundEvent } from "@/models/sound";

export interface BackgroundPlaybackRequest {
	/** The text of Android's media notification. */
	title: string;
	/** Called several times a second during playback, also while timeouts are frozen. */
	onTick(): void;
	/** Called at most once, asynchronously, after playback failed. */
	onError(): void;
}

export interface AudioPlayer {
	/** Plays from the start at `volume` (0..1). Rejects when the sound failed to load or to play. */
	playSound(event: SoundEvent, volume: number): Promise<void>;
	/**
	 * Plays an inaudible loop, which keeps the process running while the device is locked or another
	 * app is in front. Call it in the foreground. Returns the function that stops it.
	 */
	startBackgroundPlayback(request: BackgroundPlaybackRequest): () => void;
}
