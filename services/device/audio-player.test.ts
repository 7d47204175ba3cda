import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { SOUND_EVENTS, type SoundEvent } from "@/models/sound";
import type { AudioPlayer } from "../audio-player";
import { createDeviceAudioPlayer } from "./audio-player";

type StatusListener = (status: { error: string | null; didJustFinish?: boolean }) => void;

/** Like expo-audio's player on Android: `play` does not rewind, and a finished sound is not loaded. */
class MockPlayer {
	volume = 1;
	isLoaded = true;
	currentTime = 0;
	listener: StatusListener | undefined;
	source: string;

	options: object;

	constructor(source: string, options: object) {
		this.options = options;
		this.source = source;
		players.set(source, this);
	}

	addListener(eventName: string, listener: StatusListener): void {
		if (eventName === "playbackStatusUpdate") this.listener = listener;
	}

	replace(source: string): void {
		this.source = source;
	}

	async seekTo(positionSec: number): Promise<void> {
		await flushPromises();
		this.currentTime = positionSec;
	}

	pause = jest.fn();

	play(): void {
		if (this.currentTime === 0) playedSounds.push({ source: this.source, volume: this.volume });
		this.currentTime = 1;
		this.isLoaded = false;
	}
}

jest.mock("expo-audio", () => ({
	setAudioModeAsync: jest.fn(async () => undefined),
	createAudioPlayer: jest.fn((source: string, options: object) => new MockPlayer(source, options)),
}));
jest.mock("./background-loop", () => ({ loadBackgroundLoop: () => ({ start: mockStartLoop }) }));
// jest-expo resolves every asset to the same id.
jest.mock("@/assets/sounds/caucus.wav", () => "caucus.wav");
jest.mock("@/assets/sounds/end.wav", () => "end.wav");
jest.mock("@/assets/sounds/foul.wav", () => "foul.wav");
jest.mock("@/assets/sounds/period.wav", () => "period.wav");
jest.mock("@/assets/sounds/point.wav", () => "point.wav");
jest.mock("@/assets/sounds/puck.wav", () => "puck.wav");
jest.mock("@/assets/sounds/reveal.wav", () => "reveal.wav");
jest.mock("@/assets/sounds/warn.wav", () => "warn.wav");

const mockStartLoop = jest.fn();
let players: Map<string, MockPlayer>;
let playedSounds: { source: string; volume: number }[];

function flushPromises(): Promise<void> {
	return new Promise((resolve) => setTimeout(resolve, 0));
}

async function createLoadedAudioPlayer(): Promise<AudioPlayer> {
	const audioPlayer = createDeviceAudioPlayer();
	await flushPromises();
	return audioPlayer;
}

function emitLoadFailure(event: SoundEvent): void {
	const player = players.get(`${event}.wav`);
	player?.replace("failed source");
	player?.listener?.({ error: "Source error" });
	player?.listener?.({ error: null });
}

beforeEach(() => {
	jest.clearAllMocks();
	players = new Map();
	playedSounds = [];
});

describe("createDeviceAudioPlayer", () => {
	it("sets a mode that plays in silent mode, over other apps' music, also in the background", async () => {
		await createLoadedAudioPlayer();

		expect(setAudioModeAsync).toHaveBeenCalledWith({
			playsInSilentMode: true,
			interruptionMode: "mixWithOthers",
			shouldPlayInBackground: true,
		});
	});

	it("creates no player until the audio mode is set", async () => {
		jest.mocked(setAudioModeAsync).mockReturnValueOnce(new Promise(() => undefined));

		await createLoadedAudioPlayer();

		expect(createAudioPlayer).not.toHaveBeenCalled();
	});

	it("creates players that keep the audio session active and off AirPlay's URL playback", async () => {
		await createLoadedAudioPlayer();

		expect(players.get("warn.wav")?.options).toEqual({
			keepAudioSessionActive: true,
			allowsExternalPlayback: false,
		});
	});

	it("loads every sound before the first playSound", async () => {
		await createLoadedAudioPlayer();

		expect(players.size).toBe(8);
	});
});

describe("playSound", () => {
	it.each(SOUND_EVENTS)("plays the file of the %s event at the given volume", async (event) => {
		await createDeviceAudioPlayer().playSound(event, 0.4);

		expect(playedSounds).toEqual([{ source: `${event}.wav`, volume: 0.4 }]);
	});

	it("rewinds a finished sound before playing it again", async () => {
		const audioPlayer = createDeviceAudioPlayer();
		await audioPlayer.playSound("warn", 1);

		await audioPlayer.playSound("warn", 1);

		expect(playedSounds).toHaveLength(2);
	});

	it("pauses and rewinds a sound as soon as it finishes", async () => {
		const audioPlayer = await createLoadedAudioPlayer();
		await audioPlayer.playSound("warn", 1);
		const player = players.get("warn.wav");

		player?.listener?.({ error: null, didJustFinish: true });
		await flushPromises();

		expect(player?.pause).toHaveBeenCalledTimes(1);
		expect(player?.currentTime).toBe(0);
	});

	it("starts a rewound sound without waiting for a seek", async () => {
		const audioPlayer = await createLoadedAudioPlayer();

		void audioPlayer.playSound("end", 1);
		await Promise.resolve();

		expect(playedSounds).toEqual([{ source: "end.wav", volume: 1 }]);
	});

	it("reuses the players", async () => {
		const audioPlayer = await createLoadedAudioPlayer();

		await audioPlayer.playSound("end", 1);

		expect(createAudioPlayer).toHaveBeenCalledTimes(8);
	});

	it("rejects when the sound failed to load", async () => {
		const audioPlayer = await createLoadedAudioPlayer();
		emitLoadFailure("end");

		await expect(audioPlayer.playSound("end", 1)).rejects.toThrow("Source error");
	});

	it("plays a sound although another failed to load", async () => {
		const audioPlayer = await createLoadedAudioPlayer();
		emitLoadFailure("end");

		await audioPlayer.playSound("warn", 1);

		expect(playedSounds).toEqual([{ source: "warn.wav", volume: 1 }]);
	});

	it("recovers from a temporary failure on the next call", async () => {
		const audioPlayer = await createLoadedAudioPlayer();
		emitLoadFailure("end");
		await audioPlayer.playSound("end", 1).catch(() => undefined);

		await audioPlayer.playSound("end", 1);

		expect(playedSounds).toEqual([{ source: "end.wav", volume: 1 }]);
	});

	it("rejects when the audio mode could not be set", async () => {
		jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error("audio session unavailable"));
		const audioPlayer = await createLoadedAudioPlayer();

		await expect(audioPlayer.playSound("end", 1)).rejects.toThrow("audio session unavailable");
	});
});

describe("startBackgroundPlayback", () => {
	const request = { title: "Timer running", onTick: jest.fn(), onError: jest.fn() };

	it("stops a loop that had not started when the stop function was called", async () => {
		const stopLoop = jest.fn();
		mockStartLoop.mockReturnValueOnce(stopLoop);

		createDeviceAudioPlayer().startBackgroundPlayback(request)();
		await flushPromises();

		expect(stopLoop).toHaveBeenCalledTimes(1);
	});

	it("calls onError when the loop throws", async () => {
		mockStartLoop.mockImplementationOnce(() => {
			throw new Error("startService not allowed");
		});

		createDeviceAudioPlayer().startBackgroundPlayback(request);
		await flushPromises();

		expect(request.onError).toHaveBeenCalledTimes(1);
	});
});
