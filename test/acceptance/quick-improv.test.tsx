import { screen } from "@testing-library/react-native";
import { createTestCategory, createTestThemes } from "../factories";
import { openTab, pressControls } from "../interactions";
import { startQuickTimer } from "../open-screens";
import { advanceTime, readStoredData, renderApp, suspendApp } from "../render-app";

describe("empty bank", () => {
	it("shows the prompt on a fresh install", async () => {
		await renderApp();

		await pressControls("Draw a theme");

		expect(screen.getByText("Add themes first")).toBeOnTheScreen();
	});

	it("reaches a running timer in three taps", async () => {
		await renderApp();

		await pressControls("Draw a theme", "Add starter themes", "Start");
		await advanceTime(1000);

		expect(screen.getByRole("timer")).toHaveTextContent(/:59$/);
	});
});

describe("category filter", () => {
	it("draws only the three themes of the chosen category", async () => {
		await renderApp({
			categories: [createTestCategory({ id: "a", name: "A" })],
			themes: createTestThemes(3, { categoryId: "a" }),
		});
		await pressControls("Draw a theme", "Category: Random", "A");

		const drawnTexts = new Set();
		for (let drawIndex = 0; drawIndex < 12; drawIndex += 1) {
			await pressControls("Redraw");
			drawnTexts.add(screen.getByText(/^Theme \d/).children[0]);
		}

		expect(drawnTexts).toEqual(new Set(["Theme 1", "Theme 2", "Theme 3"]));
	});
});

describe("session saved", () => {
	it.each([
		[19_999, []],
		[20_000, ["warn"]],
		[29_999, ["warn"]],
		[30_000, ["warn", "end"]],
	])("has played, %i ms into a 0:30 timer, the sounds %j", async (elapsedMs, expectedSounds) => {
		const device = await startQuickTimer(30);

		await advanceTime(elapsedMs);

		expect(device.playedSounds).toEqual(expectedSounds);
	});

	it("stores a completed record with actualSec 30", async () => {
		const device = await startQuickTimer(30);

		await advanceTime(30_000);

		expect((await readStoredData(device)).sessionsByMonth["2027-01"]).toMatchObject([
			{ themeText: "Theme 1", completed: true, actualSec: 30 },
		]);
	});

	it("lists the session in History", async () => {
		await startQuickTimer(30);
		await advanceTime(30_000);

		await pressControls("Home");
		await openTab("History");

		expect(screen.getByText("Theme 1")).toBeOnTheScreen();
		expect(screen.getByText("0:30")).toBeOnTheScreen();
	});
});

describe("background timing", () => {
	it("shows 1:00 of 2:00 after 60 s in the background", async () => {
		const device = await startQuickTimer(120);

		await suspendApp(device, 60_000);

		expect(screen.getByRole("timer")).toHaveTextContent("1:00");
	});
});
