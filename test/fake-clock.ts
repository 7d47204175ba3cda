import { TEST_NOW_MS } from "./factories";
import type { FakeDevice } from "./fakes/fake-services";

const PLAYBACK_TICK_MS = 250;

// Every test that imports this module, as the app and store helpers do, starts at TEST_NOW_MS.
beforeEach(() => jest.useFakeTimers({ now: TEST_NOW_MS }));
afterEach(() => jest.clearAllTimers());

/** Moves the wall clock without running any timer. */
export function shiftSystemClock(offsetMs: number): void {
	jest.setSystemTime(Date.now() + offsetMs);
}

/** Moves the wall clock by `offsetMs`, as in the background, then emits the foreground event. */
export function returnToForeground(device: FakeDevice, offsetMs: number): void {
	shiftSystemClock(offsetMs);
	device.isInForeground = true;
	for (const listener of [...device.foregroundListeners]) listener();
}

/** Lets `durationMs` pass as on a locked Android phone: no timeout fires, and playback ticks. */
export function runInBackground(device: FakeDevice, durationMs: number): void {
	device.isInForeground = false;
	for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += PLAYBACK_TICK_MS) {
		shiftSystemClock(PLAYBACK_TICK_MS);
		device.backgroundPlayback?.onTick();
	}
}
