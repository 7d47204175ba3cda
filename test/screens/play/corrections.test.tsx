import { screen } from "@testing-library/react-native";
import { stripHtmlTags } from "@/test/documents";
import {
	createTestCards,
	createTestFoul,
	createTestFouls,
	createTestMatch,
} from "@/test/factories";
import { pressControls } from "@/test/interactions";
import { resumeMatch } from "@/test/open-screens";
import { readStoredMatches, resizeWindow, suspendApp } from "@/test/render-app";

/** Red Herrings lead 2–1: they won two votes, and their third foul awarded a penalty point. */
const MATCH = createTestMatch({
	cards: createTestCards([
		{ winnerTeamId: "red" },
		{ winnerTeamId: "red" },
		{ state: "discarded" },
		{},
		{},
	]),
	fouls: [
		...createTestFouls({ foulCount: 2 }),
		createTestFoul({ id: "foul-3", type: "roughness" }),
	],
});

async function callFoulDuringTurn(): Promise<void> {
	await pressControls("Reveal card", "Play", "Skip", "Foul", "Jules", "Cliché", "Cliché on Jules");
}

describe("Undo", () => {
	it("reopens the vote", async () => {
		await resumeMatch(MATCH);
		await pressControls("Reveal card", "More actions", "Vote without the timer", "Red Herrings");

		await pressControls("Undo", "Blue Moons");

		expect(screen.getByLabelText("Red Herrings, 2 points, 3 fouls")).toBeOnTheScreen();
		expect(screen.getByLabelText("Blue Moons, 2 points, 0 fouls")).toBeOnTheScreen();
	});

	it("reverts a foul through the menu and leaves the countdown running", async () => {
		const device = await resumeMatch(MATCH);
		await callFoulDuringTurn();
		await suspendApp(device, 20_000);

		await pressControls("More actions", "Undo last action");
		await suspendApp(device, 10_000);

		expect(screen.getByLabelText("Blue Moons, 1 point, 0 fouls")).toBeOnTheScreen();
		expect(screen.getByRole("timer")).toHaveTextContent("2:30");
	});

	it("is removed from the snackbar and the menu by the match's next change", async () => {
		await resumeMatch(MATCH);
		await pressControls("Reveal card", "Discard");

		await pressControls("Reveal card", "More actions");

		expect(screen.queryAllByText(/^Undo/, { includeHiddenElements: true })).toHaveLength(0);
	});
});

describe("a correction in the match log", () => {
	it.each([
		["a changed vote", [/Card 1/, "Blue Moons"], "Blue Moons, 2 points, 0 fouls"],
		["a deleted foul", [/roughness/, "Delete foul"], "Blue Moons, 0 points, 0 fouls"],
		[
			"a foul moved to the other team",
			[/roughness/, "Edit foul", "Jules", "Save"],
			"Blue Moons, 0 points, 1 foul",
		],
	])("changes the score on the board after %s", async (_correction, labels, expectedScore) => {
		await resumeMatch(MATCH);

		await pressControls("More actions", "Match log", ...labels, "Back");

		expect(screen.getByLabelText(expectedScore)).toBeOnTheScreen();
	});

	/** Gives the first vote to Blue Moons, who then win 2–1. */
	async function finishCorrectedMatch() {
		const device = await resumeMatch(MATCH);
		await pressControls("More actions", "Match log", /Card 1/, "Blue Moons", "Back");
		await pressControls("More actions", "End match", "End match");
		return device;
	}

	it("changes the result in the recap", async () => {
		await finishCorrectedMatch();

		expect(screen.getByText("Blue Moons win")).toBeOnTheScreen();
		expect(screen.getByText("2 – 1")).toBeOnTheScreen();
	});

	it("changes the score in the text export", async () => {
		const device = await finishCorrectedMatch();

		await pressControls("Export text");

		const [{ content }] = device.sharedFiles;
		expect(content).toContain("Red Herrings 1 – 2 Blue Moons");
	});

	it("changes the score in the PDF export", async () => {
		const device = await finishCorrectedMatch();

		await pressControls("Export PDF");

		const [{ content }] = device.sharedFiles;
		expect(stripHtmlTags(content)).toContain("Red Herrings 1 Blue Moons 2 ");
	});
});

describe("the match log", () => {
	it("corrects the period of a foul", async () => {
		const device = await resumeMatch({ currentPeriod: 2, fouls: [createTestFoul({ period: 2 })] });

		await pressControls(
			"More actions",
			"Match log",
			/showboating/,
			"Edit foul",
			"Period 1",
			"Save",
		);

		expect(await readStoredMatches(device)).toMatchObject([{ fouls: [{ period: 1 }] }]);
	});

	it("returns a discarded card to the deck from the side pane of a tablet", async () => {
		await resumeMatch(MATCH);
		await resizeWindow(1180, 820);

		await pressControls(/Card 3/, "Return to the deck");

		expect(screen.getByText("3 cards left in this period")).toBeOnTheScreen();
	});
});

describe("the board's menu", () => {
	it("closes when the end of the turn expires its Undo", async () => {
		const device = await resumeMatch(MATCH);
		await callFoulDuringTurn();
		await pressControls("More actions");

		await suspendApp(device, 180_000);

		expect(screen.queryByText("Undo last action")).not.toBeOnTheScreen();
	});

	it("closes its confirmation when the turn ends", async () => {
		const device = await resumeMatch(MATCH);
		await pressControls("Reveal card", "Play", "Skip", "More actions", "Cancel this improvisation");

		await suspendApp(device, 180_000);

		expect(screen.getByRole("heading", { name: "Who won the vote?" })).toBeOnTheScreen();
	});

	it("reopens the previous period", async () => {
		await resumeMatch({ ...MATCH, currentPeriod: 2 });

		await pressControls("More actions", "Reopen period 1");

		expect(screen.getByRole("heading", { name: "Period 1 of 3" })).toBeOnTheScreen();
	});

	it("returns a match to draft after a confirmation that names its fouls", async () => {
		await resumeMatch({ cards: createTestCards([{}]), fouls: createTestFouls({ foulCount: 2 }) });
		await pressControls("More actions", "Return to draft");
		expect(screen.getByText("The 2 fouls called so far will be deleted.")).toBeOnTheScreen();

		await pressControls("Return to draft");

		expect(screen.getByRole("button", { name: "Start match" })).toBeOnTheScreen();
	});
});

describe("the rules of this match", () => {
	it("apply to earlier votes and fouls", async () => {
		await resumeMatch(MATCH);
		await pressControls("More actions", "Rules of this match");

		await pressControls("Points per win: increase", "Foul threshold: increase", "Save");

		expect(screen.getByLabelText("Red Herrings, 4 points, 3 fouls")).toBeOnTheScreen();
		expect(screen.getByLabelText("Blue Moons, 0 points, 0 fouls")).toBeOnTheScreen();
	});
});
