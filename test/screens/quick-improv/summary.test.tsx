import { screen } from "@testing-library/react-native";
import { DEFAULT_QUICK_OPTIONS, type QuickOptions } from "@/models/session";
import { createTestCategory, createTestThemes } from "@/test/factories";
import { getControl, pressControls } from "@/test/interactions";
import { startQuickTimer } from "@/test/open-screens";
import { readStoredData, renderApp, restartApp, suspendApp } from "@/test/render-app";

describe("Stop", () => {
	it("shows the actual time against the planned duration", async () => {
		const device = await startQuickTimer(120);
		await suspendApp(device, 45_000);

		await pressControls("Stop");

		expect(screen.getByText("Stopped early")).toBeOnTheScreen();
		expect(screen.getByText("0:45")).toBeOnTheScreen();
		expect(screen.getByText("2:00 planned")).toBeOnTheScreen();
	});
});

describe("Again", () => {
	/** Starts "Theme 1" at 5:00, in a category whose default duration is 1:00. */
	async function startWithCustomDuration() {
		const device = await renderApp({
			categories: [createTestCategory({ defaultDurationsSec: [60] })],
			themes: createTestThemes(2, { categoryId: "sung" }),
			recentThemeIds: ["theme-2"],
		});
		await pressControls("Draw a theme", "5:00", "Start");
		return device;
	}

	it("draws a new theme with the same options", async () => {
		await startWithCustomDuration();

		await pressControls("Stop", "Again");

		expect(screen.getByText("Theme 2")).toBeOnTheScreen();
		expect(getControl("5:00")).toBeChecked();
	});

	it("draws a new theme with the same options after a kill", async () => {
		const device = await startWithCustomDuration();
		await restartApp(device);

		await pressControls("Stop", "Again");

		expect(screen.getByText("Theme 2")).toBeOnTheScreen();
		expect(getControl("5:00")).toBeChecked();
	});
});

describe("Second team", () => {
	const quickOptions: QuickOptions = { ...DEFAULT_QUICK_OPTIONS, nature: "compared" };

	it("runs the same theme for the planned duration, as a second record", async () => {
		const device = await startQuickTimer(120, {
			quickOptions,
			themes: createTestThemes(2),
			recentThemeIds: ["theme-2"],
		});
		await suspendApp(device, 45_000);

		await pressControls("+30 s", "Stop", "Second team");
		await suspendApp(device, 120_000);

		expect((await readStoredData(device)).sessionsByMonth["2027-01"]).toMatchObject([
			{ themeText: "Theme 1", plannedSec: 120, actualSec: 120 },
			{ themeText: "Theme 1", plannedSec: 120, actualSec: 45 },
		]);
	});

	it("is not offered after the second turn", async () => {
		await startQuickTimer(120, { quickOptions });

		await pressControls("Stop", "Second team", "Stop");

		expect(screen.queryByRole("button", { name: "Second team" })).toBeNull();
	});

	it("is not offered after a mixed improvisation", async () => {
		await startQuickTimer(120);

		await pressControls("Stop");

		expect(screen.queryByRole("button", { name: "Second team" })).toBeNull();
	});
});

describe("the overrun", () => {
	it.each([
		["+0:12", 12_000],
		["+5:00", 300_000],
		["0:00", 301_000],
	])("reads %s at %i ms after the deadline", async (expectedText, overrunMs) => {
		const device = await startQuickTimer(60);

		await suspendApp(device, 60_000 + overrunMs);

		expect(screen.getByRole("timer")).toHaveTextContent(expectedText);
	});
});

describe("a failed write", () => {
	async function stopWithRejectedWrites() {
		const device = await startQuickTimer(60);
		device.storage.shouldRejectWrite = () => true;
		await pressControls("Stop");
		return device;
	}

	it("shows Not saved yet instead of Saved to history", async () => {
		await stopWithRejectedWrites();

		expect(screen.getByRole("heading", { name: "Not saved yet" })).toBeOnTheScreen();
	});

	it("shows Saved to history after a retry succeeds", async () => {
		const device = await stopWithRejectedWrites();
		device.storage.shouldRejectWrite = () => false;

		await pressControls("Try again");

		expect(screen.getByRole("heading", { name: "Saved to history" })).toBeOnTheScreen();
	});
});

describe("a category with several durations", () => {
	it("saves one session per turn", async () => {
		const device = await renderApp({
			categories: [createTestCategory({ defaultDurationsSec: [60, 10] })],
			themes: createTestThemes(1),
		});
		await pressControls("Draw a theme", "Start");
		await suspendApp(device, 60_000);

		await pressControls("Start turn 2");
		await suspendApp(device, 10_000);

		expect((await readStoredData(device)).sessionsByMonth["2027-01"]).toMatchObject([
			{ plannedSec: 10, completed: true },
			{ plannedSec: 60, completed: true },
		]);
	});
});
