import { TEST_NOW_MS } from "./factories";
import type { FakeDevice } from "./fakes/fake-services";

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
	for (const listener of [...device.foregroundListeners]) listener();
}
