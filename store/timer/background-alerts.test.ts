import { listSessions } from "@/domain/results/session-history";
import { DEFAULT_SETTINGS, type Settings } from "@/models/settings";
import { endTimedPhase, startCaucus } from "@/store/play/play-actions";
import {
	controlQuickRun,
	finishQuickRun,
	startQuickRun,
} from "@/store/quick-improv/quick-run-actions";
import { updateSettings } from "@/store/settings/settings-actions";
import { createTestCard, createTestMatch, TEST_NOW_MS } from "@/test/factories";
import { returnToForeground, runInBackground, shiftSystemClock } from "@/test/fake-clock";
import { launchStore, listNoticeKeys, restartStore } from "@/test/launch-store";

async function startTwoMinuteRun(settings: Partial<Settings> = {}) {
	const { store, device } = await launchStore({ settings: { ...DEFAULT_SETTINGS, ...settings } });
	startQuickRun(store, createTestCard({ durationsSec: [120] }), 0);
	return { store, device };
}

async function startCardCaucus(durationsSec: number[]) {
	const match = createTestMatch({ cards: [createTestCard({ state: "revealed", durationsSec })] });
	const { store, device } = await launchStore({ matchesById: { "match-1": match } });
	startCaucus(store, "match-1");
	return { store, device };
}

describe("with timeouts frozen", () => {
	it("plays each alert once, within 300 ms", async () => {
		const { store, device } = await startTwoMinuteRun();
		const soundLog: [string, number][] = [];
		store.services.audioPlayer.playSound = async (event) => {
			soundLog.push([event, Date.now() - TEST_NOW_MS]);
		};
		// The worst alignment: each tick of playback precedes an alert by 1 ms.
		jest.advanceTimersByTime(249);

		runInBackground(device, 130_000);
		returnToForeground(device, 0);
		jest.advanceTimersByTime(130_000);

		expect(soundLog).toEqual([
			["warn", 60_249],
			["warn", 110_249],
			["end", 120_249],
		]);
	});

	it("saves the session", async () => {
		const { device } = await startTwoMinuteRun();

		runInBackground(device, 120_000);
		const store = await restartStore(device);

		expect(listSessions(store.getState().sessionsByMonth)).toMatchObject([{ completed: true }]);
		expect(store.getState().finishedRun).toBeNull();
	});

	it("continues from the caucus into the turn", async () => {
		const { device } = await startCardCaucus([120]);

		runInBackground(device, 150_000);

		expect(device.playedSounds).toEqual(["caucus", "warn", "warn", "end"]);
	});

	it("does not play an alert that passed during an interruption", async () => {
		const { device } = await startTwoMinuteRun();

		runInBackground(device, 55_000);
		shiftSystemClock(10_000);
		runInBackground(device, 55_000);

		expect(device.playedSounds).toEqual(["warn", "end"]);
	});
});

describe("background playback", () => {
	it.each([
		[true, 122_750],
		[false, 123_000],
	])("is active (%s) at %i ms of a 2:00 run", async (expected, elapsedMs) => {
		const { device } = await startTwoMinuteRun();

		runInBackground(device, elapsedMs);

		expect(device.backgroundPlayback !== null).toBe(expected);
	});

	it.each([{ soundOn: false }, { backgroundAlertsOn: false }])(
		"does not start with the settings %j",
		async (settings) => {
			const { device } = await startTwoMinuteRun(settings);

			expect(device.backgroundPlayback).toBeNull();
		},
	);

	it("has a title in the interface language", async () => {
		const { device } = await startTwoMinuteRun({ language: "fr" });

		expect(device.backgroundPlayback?.title).toBe("Chrono en cours");
	});

	it("stops on pause", async () => {
		const { store, device } = await startTwoMinuteRun();

		controlQuickRun(store, "pause");

		expect(device.backgroundPlayback).toBeNull();
	});

	it("stops on Stop", async () => {
		const { store, device } = await startTwoMinuteRun();

		finishQuickRun(store);

		expect(device.backgroundPlayback).toBeNull();
	});

	it("stops on mute", async () => {
		const { store, device } = await startTwoMinuteRun();

		updateSettings(store, { soundOn: false });

		expect(device.backgroundPlayback).toBeNull();
	});

	it("stops in an untimed turn, which has no alert", async () => {
		const { store, device } = await startCardCaucus([]);

		endTimedPhase(store, "match-1", "caucus");

		expect(device.backgroundPlayback).toBeNull();
	});

	it("starts at launch for a run that survived a kill", async () => {
		const { device } = await startTwoMinuteRun();
		device.backgroundPlayback = null;

		await restartStore(device, 10_000);

		expect(device.backgroundPlayback).not.toBeNull();
	});
});

describe("after background playback fails", () => {
	async function failPlayback() {
		const { store, device } = await startTwoMinuteRun();
		device.backgroundPlayback?.onError();
		return { store, device };
	}

	it("shows a notice", async () => {
		const { store } = await failPlayback();

		expect(listNoticeKeys(store)).toEqual(["timer.backgroundFailed"]);
	});

	it("plays the alerts in the foreground", async () => {
		const { device } = await failPlayback();

		jest.advanceTimersByTime(120_000);

		expect(device.playedSounds).toEqual(["warn", "warn", "end"]);
	});

	it("makes no new attempt while the countdown runs", async () => {
		const { store, device } = await failPlayback();

		controlQuickRun(store, "extend");

		expect(device.backgroundPlayback).toBeNull();
	});

	it("makes a new attempt on resume", async () => {
		const { store, device } = await failPlayback();

		controlQuickRun(store, "pause");
		controlQuickRun(store, "resume");

		expect(device.backgroundPlayback).not.toBeNull();
	});
});
