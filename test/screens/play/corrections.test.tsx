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
import { resizeWindow, suspendApp } from "@/test/render-app";

/** Red Herrings lead 2–1: they won two votes, and their third foul gave a point away. */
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

describe("Undo", () => {
	it("lets a wrong vote be taken again", async () => {
		await resumeMatch(MATCH);
		await pressControls("Reveal card", "More actions", "Vote without the timer", "Red Herrings");

		await pressControls("Undo", "Blue Moons");

		expect(screen.getByLabelText("Red Herrings, 2 points, 3 fouls")).toBeOnTheScreen();
		expect(screen.getByLabelText("Blue Moons, 2 points, 0 fouls")).toBeOnTheScreen();
	});

	it("reverts a foul through the menu and leaves the clock running", async () => {
		const device = await resumeMatch(MATCH);
		await pressControls("Reveal card", "Play", "Skip", "Foul", "Jules", "Cliché", "Call the foul");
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

describe.each([
	{
		correction: "a changed vote",
		labels: [/Card 1/, "Blue Moons"],
		redPoints: 1,
		bluePoints: 2,
		result: "Blue Moons win",
		score: "2 – 1",
	},
	{
		correction: "a deleted foul",
		labels: [/roughness/, "Delete foul"],
		redPoints: 2,
		bluePoints: 0,
		result: "Red Herrings win",
		score: "2 – 0",
	},
	{
		correction: "a foul given to the other team",
		labels: [/roughness/, "Edit foul", "Jules", "Save"],
		redPoints: 2,
		bluePoints: 0,
		result: "Red Herrings win",
		score: "2 – 0",
	},
])("$correction in the match log", ({ labels, redPoints, bluePoints, result, score }) => {
	async function applyCorrection() {
		const device = await resumeMatch(MATCH);
		await pressControls("More actions", "Match log", ...labels, "Back");
		return device;
	}

	async function finishCorrectedMatch() {
		const device = await applyCorrection();
		await pressControls("More actions", "End match", "End match");
		return device;
	}

	it("changes the score on the board", async () => {
		await applyCorrection();

		expect(
			screen.getByLabelText(new RegExp(`^Red Herrings, ${redPoints} point`)),
		).toBeOnTheScreen();
		expect(screen.getByLabelText(new RegExp(`^Blue Moons, ${bluePoints} point`))).toBeOnTheScreen();
	});

	it("changes the result in the recap", async () => {
		await finishCorrectedMatch();

		expect(screen.getByText(result)).toBeOnTheScreen();
		expect(screen.getByText(score)).toBeOnTheScreen();
	});

	it("changes the score in the text export", async () => {
		const device = await finishCorrectedMatch();

		await pressControls("Export text");

		const [{ content }] = device.sharedFiles;
		expect(content).toContain(`Red Herrings ${redPoints} – ${bluePoints} Blue Moons`);
	});

	it("changes the score in the PDF export", async () => {
		const device = await finishCorrectedMatch();

		await pressControls("Export PDF");

		const [{ content }] = device.sharedFiles;
		expect(stripHtmlTags(content)).toContain(`Red Herrings ${redPoints} Blue Moons ${bluePoints} `);
	});
});

describe("the match log", () => {
	it("returns a discarded card to the deck from beside the score of a tablet", async () => {
		await resumeMatch(MATCH);
		await resizeWindow(1180, 820);

		await pressControls(/Card 3/, "Return to the deck");

		expect(screen.getByText("3 cards left in this period")).toBeOnTheScreen();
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
