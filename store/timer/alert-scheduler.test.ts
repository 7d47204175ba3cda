import { DEFAULT_SETTINGS, type Settings } from "@/models/settings";
import {
	controlQuickRun,
	finishQuickRun,
	startQuickRun,
} from "@/store/quick-improv/quick-run-actions";
import { updateSettings } from "@/store/settings/settings-actions";
import { createTestCard, TEST_NOW_MS } from "@/test/factories";
import { returnToForeground, shiftSystemClock } from "@/test/fake-clock";
import { createTestStore, launchStore, restartStore } from "@/test/launch-store";
import { startAlertScheduler } from "./alert-scheduler";

/** Starts a run. `soundLog` receives each sound with the milliseconds elapsed since that start. */
async function startRun(durationSec: number, settings: Partial<Settings> = {}) {
	const { store, device } = await launchStore({ settings: { ...DEFAULT_SETTINGS, ...settings } });
	const soundLog: [string, number][] = [];
	store.services.audioPlayer.playSound = async (event) => {
		soundLog.push([event, Date.now() - TEST_NOW_MS]);
	};
	startQuickRun(store, createTestCard({ durationsSec: [durationSec] }), 0);
	return { store, device, soundLog };
}

describe("in the foreground", () => {
	it("plays each alert at its exact millisecond over 30 minutes", async () => {
		const { soundLog } = await startRun(1800, { warnSec: [600, 300, 60, 10, 5] });

		jest.advanceTimersByTime(1_900_000);

		expect(soundLog).toEqual([
			["warn", 1_200_000],
			["warn", 1_500_000],
			["warn", 1_740_000],
			["warn", 1_790_000],
			["warn", 1_795_000],
			["end", 1_800_000],
		]);
	});

	it.each([
		[30, 20_000, 30_000],
		[60, 50_000, 60_000],
	])("plays no 60 s warning when durationSec is %i", async (durationSec, warnMs, endMs) => {
		const { soundLog } = await startRun(durationSec);

		jest.advanceTimersByTime(60_000);

		expect(soundLog).toEqual([
			["warn", warnMs],
			["end", endMs],
		]);
	});

	it("finishes the run at its deadline", async () => {
		const { store } = await startRun(30);

		jest.advanceTimersByTime(30_000);

		expect(store.getState()).toMatchObject({
			quickRun: null,
			finishedRun: { session: { completed: true } },
		});
	});

	it("delays the alerts by the length of a pause", async () => {
		const { store, soundLog } = await startRun(30);

		jest.advanceTimersByTime(5000);
		controlQuickRun(store, "pause");
		jest.advanceTimersByTime(100_000);
		controlQuickRun(store, "resume");
		jest.advanceTimersByTime(25_000);

		expect(soundLog).toEqual([
			["warn", 120_000],
			["end", 130_000],
		]);
	});

	it("repeats only the warning whose threshold +30 s crosses", async () => {
		const { store, soundLog } = await startRun(90);

		jest.advanceTimersByTime(85_000);
		controlQuickRun(store, "extend");
		jest.advanceTimersByTime(35_000);

		expect(soundLog).toEqual([
			["warn", 30_000],
			["warn", 80_000],
			["warn", 110_000],
			["end", 120_000],
		]);
	});

	it("applies a threshold that is added during the run", async () => {
		const { store, soundLog } = await startRun(30);

		updateSettings(store, { warnSec: [25] });
		jest.advanceTimersByTime(29_000);

		expect(soundLog).toEqual([["warn", 5000]]);
	});

	it("plays nothing after Stop", async () => {
		const { store, soundLog } = await startRun(30);

		finishQuickRun(store);
		jest.advanceTimersByTime(30_000);

		expect(soundLog).toEqual([]);
	});

	it("waits for the wall clock when a timeout fires early", async () => {
		const { soundLog } = await startRun(30);

		shiftSystemClock(-40);
		jest.advanceTimersByTime(25_000);

		expect(soundLog).toEqual([["warn", 20_000]]);
	});

	it("plays nothing after the scheduler is stopped", () => {
		const { store, device } = createTestStore();
		const stopScheduler = startAlertScheduler(store);
		startQuickRun(store, createTestCard({ durationsSec: [30] }), 0);

		stopScheduler();
		returnToForeground(device, 0);
		jest.advanceTimersByTime(30_000);

		expect(device.playedSounds).toEqual([]);
	});
});

describe("sound settings", () => {
	it.each([true, false])("triggers a haptic per alert when soundOn is %s", async (soundOn) => {
		const { device } = await startRun(90, { soundOn });

		jest.advanceTimersByTime(90_000);

		expect(device.haptics).toEqual(["warning", "warning", "error"]);
	});

	it("plays nothing when soundOn is false", async () => {
		const { soundLog } = await startRun(30, { soundOn: false });

		jest.advanceTimersByTime(30_000);

		expect(soundLog).toEqual([]);
	});

	it("ignores mutedMatchSounds in a quick improvisation", async () => {
		const { soundLog } = await startRun(30, { warnSec: [], mutedMatchSounds: ["end"] });

		jest.advanceTimersByTime(30_000);

		expect(soundLog).toEqual([["end", 30_000]]);
	});
});

describe("after the background", () => {
	it("skips the warning that passed and plays the later alerts on time", async () => {
		const { device, soundLog } = await startRun(120);

		returnToForeground(device, 90_000);
		jest.advanceTimersByTime(120_000);

		expect(soundLog).toEqual([
			["warn", 110_000],
			["end", 120_000],
		]);
	});

	it("silences a stale timeout that fires before the foreground event", async () => {
		const { soundLog } = await startRun(120);

		jest.advanceTimersByTime(59_999);
		shiftSystemClock(30_000);
		jest.advanceTimersByTime(1);

		expect(soundLog).toEqual([]);
	});

	it("finishes an elapsed run silently, with actualSec at the deadline", async () => {
		const { store, device, soundLog } = await startRun(120);

		returnToForeground(device, 600_000);

		expect(store.getState().finishedRun?.session).toMatchObject({
			completed: true,
			actualSec: 120,
		});
		expect(soundLog).toEqual([]);
	});

	it("resumes a run that stalled because the system clock was set backwards", async () => {
		const { store, device } = await startRun(30);

		returnToForeground(device, -3_600_000);
		jest.advanceTimersByTime(30_000);

		expect(store.getState().finishedRun?.session).toMatchObject({ completed: true, actualSec: 30 });
	});
});

describe("after a kill", () => {
	it.each([
		[90_000, ["warn", "end"]],
		[600_000, []],
	])("plays, after %i ms of a 2:00 run, only %j", async (closedMs, expectedSounds) => {
		const { device } = await startRun(120);

		await restartStore(device, closedMs);
		jest.advanceTimersByTime(120_000);

		expect(device.playedSounds).toEqual(expectedSounds);
	});
});
