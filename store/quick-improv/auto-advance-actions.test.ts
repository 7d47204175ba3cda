import { listSessions } from "@/domain/results/session-history";
import { DEFAULT_QUICK_OPTIONS, type QuickOptions } from "@/models/session";
import type { AppStore } from "@/store/app-store";
import { createTestThemes } from "@/test/factories";
import { returnToForeground, runInBackground } from "@/test/fake-clock";
import { launchStore, restartStore } from "@/test/launch-store";
import { setAutoAdvance } from "./auto-advance-actions";
import { drawQuickScene, getQuickScene } from "./quick-draw-actions";
import { finishQuickRun, startQuickRun } from "./quick-run-actions";
import { typeQuickTheme } from "./quick-theme-actions";

const HOUR_MS = 3_600_000;

/** Starts a 0:30 scene with autoAdvance on. The themes alternate, starting with "Theme 1". */
async function startFirstScene(options: Partial<QuickOptions> = {}, typedText?: string) {
	const { store, device } = await launchStore({
		themes: createTestThemes(2),
		recentThemeIds: ["theme-2"],
		quickOptions: { ...DEFAULT_QUICK_OPTIONS, durationSec: 30, autoAdvance: true, ...options },
	});
	drawQuickScene(store);
	if (typedText !== undefined) typeQuickTheme(store, typedText);
	const scene = getQuickScene(store);
	if (!scene) throw new Error("scene is null");
	startQuickRun(store, scene, 0);
	return { store, device };
}

function listPlayedThemes(store: AppStore): string[] {
	return listSessions(store.getState().sessionsByMonth)
		.map((session) => session.themeText)
		.reverse();
}

describe("in the foreground", () => {
	it("plays five scenes, 10 s apart, without input", async () => {
		const { store } = await startFirstScene();

		jest.advanceTimersByTime(190_000);

		expect(listPlayedThemes(store)).toEqual([
			"Theme 1",
			"Theme 2",
			"Theme 1",
			"Theme 2",
			"Theme 1",
		]);
	});

	it("plays no warning during the start delay, and the whistle at its end", async () => {
		const { device } = await startFirstScene();

		jest.advanceTimersByTime(40_000);

		expect(device.playedSounds).toEqual(["warn", "end", "caucus"]);
	});

	it("plays the second team's turn before it draws", async () => {
		const { store } = await startFirstScene({ nature: "compared" });

		jest.advanceTimersByTime(110_000);

		expect(listPlayedThemes(store)).toEqual(["Theme 1", "Theme 1", "Theme 2"]);
	});

	it("repeats a timer without a theme", async () => {
		const { store } = await startFirstScene({}, "");

		jest.advanceTimersByTime(70_000);

		expect(listPlayedThemes(store)).toEqual(["", ""]);
	});

	it("cancels the pending run when autoAdvance is turned off", async () => {
		const { store } = await startFirstScene();
		jest.advanceTimersByTime(35_000);

		setAutoAdvance(store, false);
		jest.advanceTimersByTime(HOUR_MS);

		expect(listPlayedThemes(store)).toEqual(["Theme 1"]);
	});

	it("schedules nothing after Stop", async () => {
		const { store } = await startFirstScene();

		finishQuickRun(store);
		jest.advanceTimersByTime(HOUR_MS);

		expect(listPlayedThemes(store)).toEqual(["Theme 1"]);
	});
});

describe("a locked phone records no further scene", () => {
	it("when it was locked during the scene", async () => {
		const { store, device } = await startFirstScene();

		runInBackground(device, HOUR_MS);
		returnToForeground(device, 0);
		jest.advanceTimersByTime(HOUR_MS);

		expect(listPlayedThemes(store)).toEqual(["Theme 1"]);
	});

	it("when it was locked during the start delay, with timeouts frozen", async () => {
		const { store, device } = await startFirstScene();
		jest.advanceTimersByTime(35_000);

		returnToForeground(device, HOUR_MS);
		jest.advanceTimersByTime(HOUR_MS);

		expect(listPlayedThemes(store)).toEqual(["Theme 1"]);
	});

	it("when it was locked during the start delay, with timeouts running", async () => {
		const { store, device } = await startFirstScene();
		jest.advanceTimersByTime(39_900);

		device.isInForeground = false;
		jest.advanceTimersByTime(HOUR_MS);

		expect(listPlayedThemes(store)).toEqual(["Theme 1"]);
	});

	it("when the app was killed", async () => {
		const { device } = await startFirstScene();

		const store = await restartStore(device, HOUR_MS);
		jest.advanceTimersByTime(HOUR_MS);

		expect(listPlayedThemes(store)).toEqual(["Theme 1"]);
	});
});

describe("after a scene that ended in the background", () => {
	it("holds the next scene, paused", async () => {
		const { store, device } = await startFirstScene();

		runInBackground(device, 60_000);

		expect(store.getState().pendingRun?.countdown).toMatchObject({
			plannedSec: 10,
			resumedAtMs: null,
		});
	});

	it("stops background playback", async () => {
		const { device } = await startFirstScene();

		runInBackground(device, 33_000);

		expect(device.backgroundPlayback).toBeNull();
	});
});
