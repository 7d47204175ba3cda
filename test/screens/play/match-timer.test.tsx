import { screen } from "@testing-library/react-native";
import type { Nature } from "@/models/fields";
import { DEFAULT_SETTINGS, type Settings } from "@/models/settings";
import { createTestCard, createTestTheme } from "@/test/factories";
import { getControl, pressControls } from "@/test/interactions";
import { resumeMatch } from "@/test/open-screens";
import { advanceTime, readStoredData, suspendApp } from "@/test/render-app";

/** The card lasts 3:00. */
function openRevealedCard(nature: Nature, settings: Partial<Settings> = {}) {
	return resumeMatch(
		{ cards: [createTestCard({ nature, state: "revealed" })] },
		{ settings: { ...DEFAULT_SETTINGS, ...settings }, themes: [createTestTheme()] },
	);
}

describe("a mixed card", () => {
	it("shows the turn running from a caucus deadline that passed in the background", async () => {
		const device = await openRevealedCard("mixed");
		await pressControls("Play");

		await suspendApp(device, 50_000);

		expect(screen.getByRole("heading", { name: "Both teams playing" })).toBeOnTheScreen();
		expect(screen.getByRole("timer")).toHaveTextContent("2:40");
	});

	it("shows no warning in the last seconds of the caucus", async () => {
		const device = await openRevealedCard("mixed");
		await pressControls("Play");

		await suspendApp(device, 25_000);

		expect(screen.getByRole("timer")).toHaveTextContent("0:05");
		expect(screen.queryByText("Last 10 seconds")).not.toBeOnTheScreen();
	});

	it("offers no End match while in play", async () => {
		await openRevealedCard("mixed");

		await pressControls("Play", "More actions");

		expect(screen.queryByRole("button", { name: "End match" })).not.toBeOnTheScreen();
	});
});

describe("a compared card", () => {
	it("names the first team as the starting one before any toss", async () => {
		await openRevealedCard("compared");

		expect(screen.getByText("Red Herrings start")).toBeOnTheScreen();
	});

	it("gives the first turn to the second team after Swap", async () => {
		await openRevealedCard("compared");

		await pressControls("Swap", "Play", "Skip");

		expect(screen.getByRole("heading", { name: "Blue Moons playing" })).toBeOnTheScreen();
	});

	it("starts the second turn at the full duration, after an extended first turn", async () => {
		const device = await openRevealedCard("compared");
		await pressControls("Play", "Skip", /^\+30/);
		await suspendApp(device, 50_000);

		await pressControls("Stop", "Start Blue Moons");

		expect(screen.getByRole("heading", { name: "Blue Moons playing" })).toBeOnTheScreen();
		expect(screen.getByRole("timer")).toHaveTextContent("3:00");
	});
});

describe("Cancel this improvisation", () => {
	async function requestCancelDuringTurn(): Promise<void> {
		await openRevealedCard("mixed");
		await pressControls("Play", "Skip", "More actions", "Cancel this improvisation");
	}

	it("returns to the revealed card without a confirmation during the caucus", async () => {
		await openRevealedCard("mixed");
		await pressControls("Play");

		await pressControls("More actions", "Cancel this improvisation");

		expect(getControl("Play")).toBeOnTheScreen();
		expect(screen.queryByRole("timer")).not.toBeOnTheScreen();
	});

	it("requires a confirmation after the caucus", async () => {
		await requestCancelDuringTurn();

		expect(screen.getByRole("heading", { name: "Cancel this improvisation?" })).toBeOnTheScreen();
	});

	it("returns to the revealed card on Return to the card", async () => {
		await requestCancelDuringTurn();

		await pressControls("Return to the card");

		expect(getControl("Play")).toBeOnTheScreen();
		expect(screen.queryByRole("timer")).not.toBeOnTheScreen();
	});

	it("leaves the countdown running on Keep playing", async () => {
		await requestCancelDuringTurn();

		await pressControls("Keep playing");
		await advanceTime(2000);

		expect(screen.getByRole("timer")).toHaveTextContent("2:58");
	});
});

describe("the active countdown", () => {
	it("reopens from its banner with the time that elapsed since Back", async () => {
		const device = await openRevealedCard("mixed");
		await pressControls("Play", "Back");
		await suspendApp(device, 10_000);

		await pressControls(/Back to the timer/);

		expect(screen.getByRole("heading", { name: "Caucus" })).toBeOnTheScreen();
		expect(screen.getByRole("timer")).toHaveTextContent("0:20");
	});

	it.each([
		["Cancel", { themeText: "The spare key" }, null],
		["Stop it and start", null, { kind: "caucus" }],
	])(
		"is the only one after Play during a quick improvisation, then %j",
		async (answer, expectedRun, expectedPhase) => {
			const device = await openRevealedCard("mixed");
			await pressControls("Back", "Draw a theme", "Start", "Back", "Back", "Resume match");

			await pressControls("Play", answer);

			expect(await readStoredData(device)).toMatchObject({
				quickRun: expectedRun,
				matchesById: { "match-1": { phase: expectedPhase } },
			});
		},
	);
});

describe("the keep-awake lock", () => {
	it.each([
		["the board", []],
		["the vote", ["More actions", "Vote without the timer"]],
		["the foul form", ["Foul"]],
	])("is held on %s without a countdown", async (_screenName, labels) => {
		const device = await openRevealedCard("mixed");

		await pressControls(...labels);

		expect(device.keepAwakeLockCount).toBeGreaterThan(0);
	});

	it("is released on Back from the board", async () => {
		const device = await openRevealedCard("mixed");

		await pressControls("Back");

		expect(device.keepAwakeLockCount).toBe(0);
	});

	it("is not held when keepAwake is false", async () => {
		const device = await openRevealedCard("mixed", { keepAwake: false });

		await pressControls("Play");

		expect(device.keepAwakeLockCount).toBe(0);
	});
});
