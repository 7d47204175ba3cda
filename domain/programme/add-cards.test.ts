import { createSeededRandomSource } from "@/dev/seeded-random-source";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { createTestCards, createTestMatch } from "@/test/factories";
import { createGenerationContext } from "@/test/generation-context";
import {
	addCards,
	addDrawnCard,
	getNextEditorTarget,
	listReusableCards,
	selectPeriodToFill,
} from "./add-cards";

function createMatchWithCards(entries: Partial<Card>[], overrides: Partial<Match> = {}): Match {
	return createTestMatch({
		periods: 2,
		perPeriod: 2,
		cards: createTestCards(entries),
		...overrides,
	});
}

describe("selectPeriodToFill", () => {
	it.each([
		[[1], 1],
		[[1, 1], 2],
		[[1, 1, 1, 2, 2], 2],
	])("for cards in periods %j returns %i", (periods, expectedPeriod) => {
		const match = createMatchWithCards(periods.map((period) => ({ period })));

		expect(selectPeriodToFill(match)).toBe(expectedPeriod);
	});

	it("skips a period that has ended", () => {
		expect(selectPeriodToFill(createMatchWithCards([], { currentPeriod: 2 }))).toBe(2);
	});
});

describe("addCards", () => {
	it("fills the periods in order, with the cards in the deck", () => {
		const contents = createTestCards([{ state: "revealed" }, {}, {}]);

		const { cards } = addCards(createMatchWithCards([]), contents, createSeededRandomSource(1));

		expect(cards).toMatchObject([
			{ themeText: "Card 1", period: 1, state: "deck" },
			{ themeText: "Card 2", period: 1 },
			{ themeText: "Card 3", period: 2 },
		]);
	});
});

describe("addDrawnCard", () => {
	it("adds a card of the rarer nature", () => {
		const { cards } = addDrawnCard(createMatchWithCards([{}]), createGenerationContext());

		expect(cards.map((card) => card.nature)).toEqual(["mixed", "compared"]);
	});

	it("returns match when no theme is left", () => {
		const match = createMatchWithCards([]);

		expect(addDrawnCard(match, createGenerationContext({ themes: [] }))).toBe(match);
	});
});

describe("listReusableCards", () => {
	it.each<[string, Partial<Card>]>([
		["a played card", { winnerTeamId: "red" }],
		["a discarded card", { state: "discarded" }],
		["a blank card", { themeText: "" }],
		["a theme that the match has", { themeText: "LOW TIDE" }],
	])("excludes %s", (_name, entry) => {
		const sourceMatch = createMatchWithCards([entry, {}]);

		const cards = listReusableCards(sourceMatch, createMatchWithCards([{ themeText: "Low tide" }]));

		expect(cards.map((card) => card.themeText)).toEqual(["Card 2"]);
	});
});

describe("getNextEditorTarget", () => {
	it("returns the next editable card, across periods", () => {
		const match = createMatchWithCards([{}, { state: "discarded" }, { period: 2 }]);

		expect(getNextEditorTarget(match, { period: 1, cardId: "card-1" })).toEqual({
			period: 2,
			cardId: "card-3",
		});
	});

	it.each([
		[1, 1],
		[2, 2],
	])("after a new card in a first period of %i returns period %i", (cardCount, expectedPeriod) => {
		const match = createMatchWithCards(Array.from({ length: cardCount }, () => ({})));

		expect(getNextEditorTarget(match, { period: 1, cardId: undefined })).toEqual({
			period: expectedPeriod,
			cardId: undefined,
		});
	});

	it("returns a new card in the same period after the last card of a full programme", () => {
		const match = createMatchWithCards([{ period: 2 }, { period: 2 }]);

		expect(getNextEditorTarget(match, { period: 2, cardId: "card-2" })).toEqual({
			period: 2,
			cardId: undefined,
		});
	});
});
