import { screen } from "@testing-library/react-native";
import { createTestCards, createTestFoul, createTestMatch } from "@/test/factories";
import type { FakeDevice } from "@/test/fakes/fake-services";
import { fillField, getControl, pressControls } from "@/test/interactions";
import { resumeMatch } from "@/test/open-screens";
import { restartApp, suspendApp } from "@/test/render-app";

const HOUR_MS = 3_600_000;
const MATCH = createTestMatch({
	cards: createTestCards([{ winnerTeamId: "red" }, { nature: "compared" }]),
	fouls: [createTestFoul()],
});

/** Reveals a compared card of 3:00, which Blue Moons start. */
async function revealCard() {
	const device = await resumeMatch(MATCH);
	await pressControls("Reveal card", "Swap");
	return device;
}

describe("a restart 5 s into a countdown, after 10 s closed", () => {
	it.each([
		["the caucus", "Caucus", "0:15", ["Play"]],
		["a paused caucus", "Caucus", "0:30", ["Play", "Pause"]],
		["the first turn", "Blue Moons playing", "2:45", ["Play", "Skip"]],
		[
			"the second turn",
			"Red Herrings playing",
			"2:45",
			["Play", "Skip", "Stop", "Start Red Herrings"],
		],
	])("opens %s as %j at %s", async (_phase, expectedTitle, expectedTimeText, labels) => {
		const device = await revealCard();
		await pressControls(...labels);
		await suspendApp(device, 5000);

		await restartApp(device, 10_000);

		expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
		expect(screen.getByRole("timer")).toHaveTextContent(expectedTimeText);
		expect(screen.getByLabelText("Red Herrings, 1 point, 1 foul")).toBeOnTheScreen();
	});
});

describe("a restart after an hour closed", () => {
	async function openRecapAfterRestart(device: FakeDevice): Promise<void> {
		await restartApp(device, HOUR_MS);
		await pressControls("Resume match", "More actions", "End match", "End match");
	}

	it.each([
		["a revealed card", "Play", []],
		["between two turns", "Start Red Herrings", ["Play", "Skip", "Stop"]],
		["the vote", "Draw", ["Play", "Skip", "Stop", "Start Red Herrings", "Stop"]],
	])("resumes %s with the button %j", async (_phase, expectedLabel, labels) => {
		const device = await revealCard();
		await pressControls(...labels);

		await restartApp(device, HOUR_MS);
		await pressControls("Resume match");

		expect(screen.getByText("Card 2")).toBeOnTheScreen();
		expect(getControl(expectedLabel)).toBeOnTheScreen();
	});

	it("ends the caucus and the first turn, and waits for the second", async () => {
		const device = await revealCard();
		await pressControls("Play");

		await restartApp(device, HOUR_MS);

		expect(getControl("Start Red Herrings")).toBeOnTheScreen();
	});

	it("plays no sound for the phases that elapsed", async () => {
		const device = await revealCard();
		await pressControls("Play");

		await restartApp(device, HOUR_MS);

		expect(device.playedSounds).toEqual(["reveal"]);
	});

	it("keeps an edited card", async () => {
		const device = await revealCard();
		await pressControls("Edit card");
		await fillField("Theme", "Cœur de pirate 🎭");
		await pressControls("Save");

		await openRecapAfterRestart(device);

		expect(screen.getByText("Cœur de pirate 🎭")).toBeOnTheScreen();
	});

	it("keeps an edited roster", async () => {
		const device = await revealCard();
		await pressControls("More actions", "Teams and details", "Team 2 players: Add players");
		await fillField("Team 2 players", "Zoé");
		await pressControls("Save");

		await openRecapAfterRestart(device);

		expect(screen.getByText("Jules, Priya, Zoé")).toBeOnTheScreen();
	});

	it("keeps a foul with its note", async () => {
		const device = await revealCard();
		await pressControls("Foul", "Priya", "Roughness", "Add a note");
		await fillField("Note (optional)", "Pushed a chair");
		await pressControls("Roughness on Priya");

		await openRecapAfterRestart(device);

		expect(screen.getByText("Pushed a chair")).toBeOnTheScreen();
	});
});

describe("a vote whose save failed", () => {
	async function rejectVoteWrite(): Promise<FakeDevice> {
		const device = await revealCard();
		await pressControls("More actions", "Vote without the timer");
		device.storage.shouldRejectWrite = () => true;
		await pressControls("Blue Moons");
		return device;
	}

	it("is reported", async () => {
		await rejectVoteWrite();

		expect(screen.getByText("Could not save, try again")).toBeOnTheScreen();
	});

	it("survives a restart after Try again", async () => {
		const device = await rejectVoteWrite();
		device.storage.shouldRejectWrite = () => false;
		await pressControls("Try again");

		await restartApp(device, HOUR_MS);

		expect(screen.getByLabelText("Blue Moons, 1 point, 0 fouls")).toBeOnTheScreen();
	});
});
