import { findPeriodRemainingSec } from "@/domain/play/period-countdown";
import { createTestCards, createTestMatch } from "@/test/factories";
import { launchStore, restartStore } from "@/test/launch-store";
import { controlPeriodCountdown } from "./period-actions";
import { revealCard } from "./play-actions";

async function startPeriod() {
	const match = createTestMatch({ periodDurationSec: 300, cards: createTestCards([{}]) });
	const { store, device } = await launchStore({ matchesById: { "match-1": match } });
	revealCard(store, "match-1");
	device.haptics.length = 0;
	device.playedSounds.length = 0;
	return { store, device };
}

describe("the deadline of a period", () => {
	it.each([
		[299_000, []],
		[300_250, ["warning"]],
		[400_000, ["warning"]],
	])("has triggered, after %i ms, the haptics %j", async (elapsedMs, expectedHaptics) => {
		const { device } = await startPeriod();

		jest.advanceTimersByTime(elapsedMs);

		expect(device.haptics).toEqual(expectedHaptics);
	});

	it("plays no sound", async () => {
		const { device } = await startPeriod();

		jest.advanceTimersByTime(301_000);

		expect(device.playedSounds).toEqual([]);
	});

	it("leaves the match unchanged", async () => {
		const { store } = await startPeriod();
		const { matchesById } = store.getState();

		jest.advanceTimersByTime(301_000);

		expect(store.getState().matchesById).toBe(matchesById);
	});

	it("triggers no haptic while paused", async () => {
		const { store, device } = await startPeriod();
		controlPeriodCountdown(store, "match-1", "pause");

		jest.advanceTimersByTime(301_000);

		expect(device.haptics).toEqual([]);
	});
});

describe("a running period countdown", () => {
	it("includes the time for which the app was closed", async () => {
		const { device } = await startPeriod();

		const store = await restartStore(device, 100_000);

		expect(findPeriodRemainingSec(store.getState().matchesById["match-1"], Date.now())).toBe(200);
	});
});
