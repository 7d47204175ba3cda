import { fireEvent, screen } from "@testing-library/react-native";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { createTestCards, createTestMatch, createTestTheme } from "@/test/factories";
import type { FakeDevice } from "@/test/fakes/fake-services";
import {
	fillField,
	getControl,
	performAccessibilityAction,
	pressControls,
} from "@/test/interactions";
import { renderTab, resumeMatch } from "@/test/open-screens";
import { readStoredData, renderApp } from "@/test/render-app";

/** The bank has one theme, "The spare key". */
async function openDraft(
	cardEntries: Partial<Card>[],
	overrides: Partial<Match> = {},
): Promise<FakeDevice> {
	const draft = createTestMatch({
		status: "draft",
		periods: 2,
		perPeriod: 1,
		cards: createTestCards(cardEntries),
		...overrides,
	});
	const device = await renderApp({
		themes: [createTestTheme()],
		matchesById: { "match-1": draft },
	});
	await pressControls("Match", /^Winter cup/);
	return device;
}

/** Returns "<period>: <themeText>" for each stored card, in order. */
async function readProgramme(device: FakeDevice): Promise<string[] | undefined> {
	const { matchesById } = await readStoredData(device);
	return matchesById["match-1"]?.cards.map((card) => `${card.period}: ${card.themeText}`);
}

describe("Programme of a draft", () => {
	it("shows estimates of the periods that add up to that of the match", async () => {
		await openDraft([{ nature: "compared" }, { period: 2 }]);

		expect(screen.getByText("1 card · about 8 min")).toBeOnTheScreen();
		expect(screen.getByText("1 card · about 5 min")).toBeOnTheScreen();
		expect(screen.getByText(/Red Herrings.* v .*Blue Moons.* · about 13 min/)).toBeOnTheScreen();
	});

	it("shows the estimate of a period against its length", async () => {
		await openDraft([{ durationsSec: [] }], { periodDurationSec: 1800 });

		expect(screen.getByText("about 7 of 30 min")).toBeOnTheScreen();
	});

	it("restores the cards on Undo after Regenerate", async () => {
		const device = await openDraft([{}]);
		await pressControls("More actions", "Regenerate", "Regenerate");

		await pressControls("Undo");

		expect(await readProgramme(device)).toEqual(["1: Card 1"]);
	});

	it.each([
		["Cancel", ["1: Card 1"]],
		["Regenerate", ["1: The spare key", "2: "]],
	])("is, after %s in the regenerate confirmation, %j", async (answer, expectedProgramme) => {
		const device = await openDraft([{}]);

		await pressControls("More actions", "Regenerate", answer);

		expect(await readProgramme(device)).toEqual(expectedProgramme);
	});

	it.each([
		["Redraw", ["1: The spare key", "1: Card 2", "2: Card 3"]],
		["Move down", ["1: Card 2", "1: Card 1", "2: Card 3"]],
		["Move to period 2", ["1: Card 2", "2: Card 3", "2: Card 1"]],
		["Delete", ["1: Card 2", "2: Card 3"]],
	])("is, after %s on the first card, %j", async (label, expectedProgramme) => {
		const device = await openDraft([{}, {}, { period: 2 }]);

		await pressControls(/Card 1/, label);

		expect(await readProgramme(device)).toEqual(expectedProgramme);
	});

	it("moves a card to an empty earlier period by accessibility action", async () => {
		const device = await openDraft([{ period: 2 }]);

		await performAccessibilityAction(getControl(/Card 1/), "Move up");

		expect(await readProgramme(device)).toEqual(["1: Card 1"]);
	});

	it("adds a typed card to the chosen period", async () => {
		const device = await openDraft([{}]);

		await pressControls("Period 2: add a card");
		await fillField("Theme", " Last\ntrain ");
		await pressControls("Save");

		expect(await readProgramme(device)).toEqual(["1: Card 1", "2: Last train"]);
	});

	it("shows the card limit instead of adding a 101st card", async () => {
		await openDraft(Array.from({ length: 100 }, () => ({})));

		await pressControls("Period 1: add a card");

		expect(screen.getByText("A match can have at most 100 cards")).toBeOnTheScreen();
	});

	it.each([
		["Print the cards (PDF)", "2027-01-09_Red-Herrings_Blue-Moons_programme.pdf"],
		["Share the running order", "2027-01-09_Red-Herrings_Blue-Moons_programme.txt"],
	])("shares, on %j, the file %s", async (label, expectedFileName) => {
		const device = await openDraft([{}]);

		await pressControls("More actions", label);

		expect(device.sharedFiles).toMatchObject([{ fileName: expectedFileName }]);
	});
});

describe("Add cards", () => {
	it("draws a card into the first period with room", async () => {
		const device = await openDraft([{}]);

		await pressControls("Add cards", "Draw a card");

		expect(await readProgramme(device)).toEqual(["1: Card 1", "2: The spare key"]);
	});

	it("takes the unplayed cards of an earlier match", async () => {
		const cards = createTestCards([{ winnerTeamId: "red" }, {}]);
		const earlierMatch = createTestMatch({ id: "old", title: "Opener", status: "finished", cards });
		const device = await renderTab("Matches", {
			matchesById: { old: earlierMatch, "match-1": createTestMatch({ status: "draft" }) },
		});

		await pressControls(/^Winter cup/, "Add cards", "From an earlier match", "Opener");

		expect(await readProgramme(device)).toEqual(["1: Card 2"]);
	});
});

describe("Programme with too few themes", () => {
	it("warns with the number of blank cards", async () => {
		await openDraft([{}, { themeText: "" }, { themeText: "" }]);

		expect(screen.getByText(/^Not enough themes: 2 cards are blank/)).toBeOnTheScreen();
	});

	it("fills only the blank cards with starter themes when the bank has no unused theme", async () => {
		const device = await openDraft([{ themeText: "The spare key" }, { themeText: "" }]);

		await pressControls("Add starter themes");

		expect(await readProgramme(device)).toEqual([
			"1: The spare key",
			expect.stringMatching(/^1: .+/),
		]);
	});

	it("draws from the bank alone while it has an unused theme", async () => {
		const device = await openDraft([{}, { themeText: "" }, { themeText: "" }]);

		await pressControls("Draw themes");

		expect(await readProgramme(device)).toEqual(["1: Card 1", "1: The spare key", "1: "]);
	});

	it("shows a notice when a redraw has no unused theme", async () => {
		await openDraft([{ themeText: "The spare key" }]);

		await pressControls(/The spare key/, "Redraw");

		expect(screen.getByText("Your bank has no unused theme for this card")).toBeOnTheScreen();
	});
});

describe("Programme during a match", () => {
	async function openProgrammeDuringPlay(): Promise<void> {
		const cards = createTestCards([{ winnerTeamId: "red" }, { state: "revealed" }, {}]);
		await resumeMatch({ cards });
		await pressControls("Play", "More actions", "Programme");
	}

	it("marks the card in play", async () => {
		await openProgrammeDuringPlay();

		expect(screen.getByText("In play")).toBeOnTheScreen();
	});

	it("offers to edit a card in the deck", async () => {
		await openProgrammeDuringPlay();

		expect(getControl(/Card 3/)).toBeOnTheScreen();
	});

	it.each([
		["a played card", /Card 1/],
		["the card in play", /Card 2/],
	])("does not offer to edit %s", async (_card, name) => {
		await openProgrammeDuringPlay();

		expect(screen.queryByRole("button", { name })).not.toBeOnTheScreen();
	});
});

describe("a card dropped in a period that is over", () => {
	async function dropCardInFirstPeriod(): Promise<FakeDevice> {
		const device = await resumeMatch({ currentPeriod: 2, cards: createTestCards([{ period: 2 }]) });
		await pressControls("More actions", "Programme");
		// Rows 0 and 1 are the headers of periods 1 and 2.
		await fireEvent(getControl(/Card 1/), "reorder", { from: 2, to: 1 });
		return device;
	}

	it("is refused with a notice", async () => {
		await dropCardInFirstPeriod();

		expect(screen.getByText("That period is over")).toBeOnTheScreen();
	});

	it("stays in its period", async () => {
		const device = await dropCardInFirstPeriod();

		expect(await readProgramme(device)).toEqual(["2: Card 1"]);
	});
});
