import { screen } from "@testing-library/react-native";
import { DEFAULT_SETTINGS } from "@/models/settings";
import { createTestCard, createTestMatch } from "@/test/factories";
import { getControl, pressControls } from "@/test/interactions";
import { startQuickTimer } from "@/test/open-screens";
import { advanceTime, readStoredData, restartApp, suspendApp } from "@/test/render-app";

describe("the controls", () => {
	it("keep the remaining time between Pause and Resume", async () => {
		const device = await startQuickTimer(120);

		await pressControls("Pause");
		await suspendApp(device, 30_000);
		await pressControls("Resume");
		await advanceTime(1000);

		expect(screen.getByRole("timer")).toHaveTextContent("1:59");
	});

	it("add to the remaining time on +30 s", async () => {
		await startQuickTimer(120);

		await pressControls("+30 s");

		expect(screen.getByRole("timer")).toHaveTextContent("2:30");
	});

	it("return to the planned duration, paused, on Reset", async () => {
		const device = await startQuickTimer(120);
		await suspendApp(device, 10_000);

		await pressControls("+30 s", "Reset");

		expect(screen.getByRole("timer")).toHaveTextContent("2:00");
		expect(screen.getByText("Paused")).toBeOnTheScreen();
	});
});

describe("the alerts", () => {
	it("show the caption of each threshold that is crossed", async () => {
		const device = await startQuickTimer(180, {
			settings: { ...DEFAULT_SETTINGS, warnSec: [120, 90, 60, 30] },
		});

		const captions = [];
		for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) {
			await suspendApp(device, 30_000);
			captions.push(screen.queryByText(/^(Last|Under) /)?.children[0]);
		}

		expect(captions).toEqual([
			undefined,
			"Last 2 minutes",
			"Under 1\u00a0min 30\u00a0s",
			"Last minute",
			"Last 30 seconds",
		]);
	});

	it("are silent between Mute and Turn sound on", async () => {
		const device = await startQuickTimer(30);
		await suspendApp(device, 19_000);

		await pressControls("Mute");
		await advanceTime(1000);
		await pressControls("Turn sound on");
		await advanceTime(10_000);

		expect(device.playedSounds).toEqual(["end"]);
	});

	it("show a notice and keep the countdown running when a sound fails", async () => {
		const device = await startQuickTimer(30);
		device.shouldRejectSounds = true;
		await suspendApp(device, 19_000);

		await advanceTime(2000);

		expect(screen.getByText("A sound could not be played")).toBeOnTheScreen();
		expect(screen.getByRole("timer")).toHaveTextContent("0:09");
	});
});

describe("after a kill", () => {
	it("shows 1:15 of 2:00 after 45 s closed", async () => {
		const device = await startQuickTimer(120);

		await restartApp(device, 45_000);

		expect(screen.getByRole("timer")).toHaveTextContent("1:15");
	});

	it("shows the remaining time of a paused countdown", async () => {
		const device = await startQuickTimer(120);
		await suspendApp(device, 20_000);
		await pressControls("Pause");

		await restartApp(device, 3_600_000);

		expect(screen.getByRole("timer")).toHaveTextContent("1:40");
		expect(getControl("Resume")).toBeOnTheScreen();
	});

	it("shows the summary when the deadline has passed", async () => {
		const device = await startQuickTimer(120);

		await restartApp(device, 3_600_000);

		expect(screen.getByText("Saved to history")).toBeOnTheScreen();
		expect(screen.getByText("Time’s up")).toBeOnTheScreen();
	});
});

describe("the banner", () => {
	it("shows the remaining time after Back", async () => {
		await startQuickTimer(120);

		await pressControls("Back", "Back");
		await advanceTime(5000);

		expect(getControl(/Back to the timer/)).toHaveTextContent(/1:55/);
	});

	it("leads back to the running timer", async () => {
		await startQuickTimer(120);

		await pressControls("Back", "Back", /Back to the timer/);

		expect(getControl("Pause")).toBeOnTheScreen();
	});
});

describe("the banner of a run that ended in the background", () => {
	async function finishRunFromHome(): Promise<void> {
		const matchesById = { "match-1": createTestMatch({ cards: [createTestCard()] }) };
		const device = await startQuickTimer(120, { matchesById });
		await pressControls("Back", "Back");
		await suspendApp(device, 600_000);
	}

	it("leads to the summary", async () => {
		await finishRunFromHome();

		await pressControls(/Back to the timer/);

		expect(screen.getByText("Saved to history")).toBeOnTheScreen();
	});

	it("is dismissed by Close", async () => {
		await finishRunFromHome();

		await pressControls("Close");

		expect(screen.queryByText("Time’s up")).not.toBeOnTheScreen();
	});

	it("stays on the board of a match", async () => {
		await finishRunFromHome();

		await pressControls("Resume match");

		expect(screen.getByText("Time’s up")).toBeOnTheScreen();
	});

	it("is dismissed when a card is revealed", async () => {
		await finishRunFromHome();

		await pressControls("Resume match", "Reveal card");

		expect(screen.queryByText("Time’s up")).not.toBeOnTheScreen();
	});
});

describe("starting a second countdown", () => {
	async function requestSecondCountdown() {
		const device = await startQuickTimer(120);
		await suspendApp(device, 20_000);
		await pressControls("Back", "5:00", "Start");
		return device;
	}

	it("shows the theme of the active countdown", async () => {
		await requestSecondCountdown();

		expect(screen.getByText(/“Theme 1” is on the clock/)).toBeOnTheScreen();
	});

	it("keeps the first on Cancel", async () => {
		await requestSecondCountdown();

		await pressControls("Cancel");

		expect(screen.getByRole("timer")).toHaveTextContent("1:40");
	});

	it("saves the first and replaces it on confirmation", async () => {
		const device = await requestSecondCountdown();

		await pressControls("Stop it and start");

		expect(await readStoredData(device)).toMatchObject({
			sessionsByMonth: { "2027-01": [{ plannedSec: 120, actualSec: 20, completed: false }] },
			quickRun: { countdown: { plannedSec: 300 } },
		});
	});
});

describe("keep-awake", () => {
	it.each([
		[1, true],
		[0, false],
	])("holds %i lock on another screen when keepAwake is %s", async (expectedCount, keepAwake) => {
		const device = await startQuickTimer(120, { settings: { ...DEFAULT_SETTINGS, keepAwake } });

		await pressControls("Back");

		expect(device.keepAwakeLockCount).toBe(expectedCount);
	});

	it("releases the lock on Stop", async () => {
		const device = await startQuickTimer(120);

		await pressControls("Stop");

		expect(device.keepAwakeLockCount).toBe(0);
	});
});

describe("a reset timer", () => {
	it("returns to its time on Undo", async () => {
		const device = await startQuickTimer(120);
		await suspendApp(device, 10_000);

		await pressControls("Reset", "Undo");

		expect(screen.getByRole("timer")).toHaveTextContent("1:50");
	});

	it("returns to Quick improv on Discard", async () => {
		await startQuickTimer(120);

		await pressControls("Reset", "Discard");

		expect(screen.getByRole("heading", { name: "Quick improv" })).toBeOnTheScreen();
	});
});

describe("the colour of the digits", () => {
	it.each([
		["#121B1B", 59_000],
		["#8F5200", 60_000],
		["#FFFFFF", 110_000],
	])("is %s after %i ms of 2:00", async (expectedColour, elapsedMs) => {
		const device = await startQuickTimer(120);

		await suspendApp(device, elapsedMs);

		expect(screen.getByRole("timer")).toHaveStyle({ color: expectedColour });
	});
});
