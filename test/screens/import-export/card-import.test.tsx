import { screen } from "@testing-library/react-native";
import { createTestCards, createTestMatch } from "@/test/factories";
import type { FakeDevice } from "@/test/fakes/fake-services";
import { fillField, getControl, pressControls } from "@/test/interactions";
import { renderTab } from "@/test/open-screens";
import { createPickedFile } from "@/test/picked-file";
import { readStoredMatches, renderApp } from "@/test/render-app";
import { runProgressStep } from "@/test/run-progress-step";

const HEADER = "Period\tNature\tTheme\tDuration";

/** Returns the rows of "Card 1" to "Card `cardCount`": nine in period 1, the others in period 2. */
function createCardTable(cardCount: number): string {
	const rows = Array.from(
		{ length: cardCount },
		(_value, index) => `${index < 9 ? 1 : 2}\tM\tCard ${index + 1}\t3 min`,
	);
	return [HEADER, ...rows].join("\n");
}

async function openNewMatch(): Promise<FakeDevice> {
	const device = await renderApp();
	await pressControls(/^Match(,|$)/, "New match");
	return device;
}

async function previewCards(text: string): Promise<void> {
	await fillField("Your list", text);
	await runProgressStep("Preview");
}

describe("My cards", () => {
	it("leads from Home to a programme of 18 cards in 5 taps and one paste", async () => {
		const device = await openNewMatch();

		await pressControls("My cards");
		await previewCards(createCardTable(18));
		await runProgressStep("Add 18 cards");

		const [match] = await readStoredMatches(device);
		expect(getControl("Start match")).toBeOnTheScreen();
		expect(match.periods).toBe(2);
		expect(match.cards).toHaveLength(18);
		expect(match.cards.slice(8, 10)).toMatchObject([
			{ themeText: "Card 9", period: 1 },
			{ themeText: "Card 10", period: 2 },
		]);
	});

	it("shows a cell that is not understood, with its row", async () => {
		await openNewMatch();
		await pressControls("My cards");

		await previewCards(`${HEADER}\n1\tM\tFog\ta while`);

		expect(screen.getByText(/^Row 2: “a while” is not a duration/)).toBeOnTheScreen();
	});

	it("says that the cards take a default when no column is the duration", async () => {
		await openNewMatch();
		await pressControls("My cards");

		await previewCards("Nature\tTheme\tMin\tSec\nM\tFog\t2\t30");

		expect(screen.getByText(/^No column is the duration/)).toBeOnTheScreen();
	});

	it("names the limit and disables the button for 101 cards", async () => {
		await openNewMatch();
		await pressControls("My cards");

		await previewCards(createCardTable(101));

		expect(screen.getByText(/^A match holds up to 100 cards/)).toBeOnTheScreen();
		expect(getControl("Add 101 cards")).toBeDisabled();
	});

	it("keeps the typed setup and stores no match when the user leaves", async () => {
		const device = await openNewMatch();
		await fillField("Match title", "Spring final");
		await pressControls("My cards");
		await previewCards(createCardTable(1));

		await pressControls("Back", "Back", "Discard changes");

		expect(screen.getByLabelText("Match title")).toHaveDisplayValue("Spring final");
		expect(await readStoredMatches(device)).toEqual([]);
	});

	it("starts an empty programme with the typed setup, from which Back leads to the list", async () => {
		const device = await openNewMatch();
		await fillField("Match title", "Spring final");

		await pressControls("My cards", "Start an empty programme", "Back");

		expect(getControl("New match")).toBeOnTheScreen();
		expect(await readStoredMatches(device)).toMatchObject([{ title: "Spring final", cards: [] }]);
	});
});

describe("Import my cards, in a programme", () => {
	async function importOneCard(): Promise<FakeDevice> {
		const cards = createTestCards([{ themeText: "Fog" }]);
		const match = createTestMatch({ title: "Spring final", status: "draft", cards });
		const device = await renderTab("Matches", { matchesById: { [match.id]: match } });
		await pressControls(/^Spring final/, "Add cards", /^Import my cards/);
		await previewCards(createCardTable(1));
		await runProgressStep("Add 1 card");
		return device;
	}

	it("returns to the programme with the added card", async () => {
		await importOneCard();

		expect(getControl(/Card 1/)).toBeOnTheScreen();
	});

	it("is removed by Undo", async () => {
		const device = await importOneCard();

		await pressControls("Undo");

		expect(await readStoredMatches(device)).toMatchObject([{ cards: [{ themeText: "Fog" }] }]);
	});
});

describe("a team from a file", () => {
	it("gives its name, colour and players to the chosen team", async () => {
		const device = await openNewMatch();
		device.nextFile = createPickedFile(
			JSON.stringify({ name: "Gulls", color: 0xff4caf50, performers: [{ name: "Ada" }] }),
		);

		await pressControls(/^Team 2.*Add players/, "From a file");
		await runProgressStep("Choose a file");
		await runProgressStep("Add 1 player");
		await pressControls("Generate programme");

		const [match] = await readStoredMatches(device);
		expect(match.teams[1]).toMatchObject({ name: "Gulls", colour: "#1E7F3C", players: ["Ada"] });
	});
});
