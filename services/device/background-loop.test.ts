import { createAudioPlayer } from "expo-audio";
import { AppState, Platform } from "react-native";
import { loadBackgroundLoop } from "./background-loop";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function createEmitter() {
	const listeners = new Set<(value: never) => void>();
	return {
		addListener(_eventName: string, listener: (value: never) => void) {
			listeners.add(listener);
			return { remove: () => void listeners.delete(listener) };
		},
		emit(value: unknown) {
			for (const listener of [...listeners]) listener(value as never);
		},
	};
}

function startLoop() {
	const status = createEmitter();
	const appState = createEmitter();
	const player = {
		loop: false,
		addListener: status.addListener,
		play: jest.fn(),
		pause: jest.fn(),
		replace: jest.fn(),
		setActiveForLockScreen: jest.fn(),
		clearLockScreenControls: jest.fn(),
	};
	jest.mocked(createAudioPlayer).mockReturnValue(player as never);
	jest.spyOn(AppState, "addEventListener").mockImplementation(appState.addListener as never);
	const request = { title: "Timer running", onTick: jest.fn(), onError: jest.fn() };
	const stopLoop = loadBackgroundLoop().start(request);
	return { player, status, appState, request, stopLoop };
}

describe("start", () => {
	it("plays in a loop", () => {
		const { player } = startLoop();

		expect(player.loop).toBe(true);
		expect(player.play).toHaveBeenCalledTimes(1);
	});

	it.each([
		["android", [[true, { title: "Timer running" }, { isLiveStream: true }]]],
		["ios", []],
	] as const)("on %s, calls setActiveForLockScreen with %j", (platform, expectedCalls) => {
		jest.replaceProperty(Platform, "OS", platform);

		const { player } = startLoop();

		expect(player.setActiveForLockScreen.mock.calls).toEqual(expectedCalls);
	});

	it("calls onTick on each status of a playing loop", () => {
		const { status, request } = startLoop();

		status.emit({ playing: true });
		status.emit({ playing: true });

		expect(request.onTick).toHaveBeenCalledTimes(2);
	});
});

describe("an interruption", () => {
	it("restarts the loop at most once a second on iOS", () => {
		const { status, player } = startLoop();
		player.play.mockClear();

		for (const delayMs of [0, 999, 1]) {
			jest.advanceTimersByTime(delayMs);
			status.emit({ playing: false });
		}

		expect(player.play).toHaveBeenCalledTimes(2);
	});

	it("restarts the loop after each pause on Android", () => {
		jest.replaceProperty(Platform, "OS", "android");
		const { status, player } = startLoop();
		player.play.mockClear();

		for (const playing of [false, true, false]) status.emit({ playing });

		expect(player.play).toHaveBeenCalledTimes(2);
	});

	it("restarts the loop on return to the foreground", () => {
		const { appState, player } = startLoop();
		player.play.mockClear();

		appState.emit("active");

		expect(player.play).toHaveBeenCalledTimes(1);
	});
});

describe("onError", () => {
	it("is called once when the player reports an error", () => {
		const { status, request } = startLoop();

		status.emit({ error: "Source error" });
		jest.advanceTimersByTime(3000);

		expect(request.onError).toHaveBeenCalledTimes(1);
	});

	it.each([
		[1, false],
		[0, true],
	])("is called %i times after 3 s when playing is %s", (expectedCallCount, playing) => {
		const { status, request } = startLoop();

		status.emit({ playing });
		jest.advanceTimersByTime(3000);

		expect(request.onError).toHaveBeenCalledTimes(expectedCallCount);
	});
});

describe("the stop function", () => {
	it("pauses the loop and removes its notification", () => {
		const { player, stopLoop } = startLoop();

		stopLoop();

		expect(player.pause).toHaveBeenCalledTimes(1);
		expect(player.clearLockScreenControls).toHaveBeenCalledTimes(1);
	});

	it("prevents every restart", () => {
		const { player, status, appState, stopLoop } = startLoop();
		player.play.mockClear();

		stopLoop();
		status.emit({ playing: false });
		appState.emit("active");

		expect(player.play).not.toHaveBeenCalled();
	});
});
