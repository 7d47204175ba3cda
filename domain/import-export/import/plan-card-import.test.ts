import { createSeededRandomSource } from "@/dev/seeded-random-source";
import { BLANK_CARD_CONTENT } from "@/models/card";
import type { Match } from "@/models/match";
import { createTestCards, createTestMatch } from "@/test/factories";
import type { ImportedCard } from "./parse-card-list";
import { importCards, planCardImport } from "./plan-card-import";

const DRAFT = createTestMatch({ status: "draft", periods: 3, cards: [] });

/** Returns the cards "Card 1", "Card 2" and so on, each with the period that the list names. */
function createImportedCards(periods: (number | null)[]): ImportedCard[] {
	return periods.map((period, cardIndex) => ({
		rowNumber: cardIndex + 1,
		content: { ...BLANK_CARD_CONTENT, themeText: `Card ${cardIndex + 1}` },
		period,
		warnings: [],
	}));
}

function applyImport(match: Match, periods: (number | null)[]): Match {
	return importCards(match, createImportedCards(periods), createSeededRandomSource(1));
}

function listCardPeriods(match: Match): number[] {
	return match.cards.map((card) => card.period);
}

describe("importCards", () => {
	it("fills the periods evenly when the list names none", () => {
		expect(listCardPeriods(applyImport(DRAFT, new Array(7).fill(null)))).toEqual([
			1, 1, 1, 2, 2, 3, 3,
		]);
	});

	it("puts the cards above the first heading in the first period", () => {
		expect(listCardPeriods(applyImport(DRAFT, [null, null, 2]))).toEqual([1, 1, 2]);
	});

	it("adds the cards after those of their period, in order", () => {
		const match = { ...DRAFT, cards: createTestCards([{ themeText: "Fog" }]) };

		expect(applyImport(match, [1, 1]).cards).toMatchObject([
			{ themeText: "Fog", order: 0 },
			{ themeText: "Card 1", order: 1 },
			{ themeText: "Card 2", order: 2 },
		]);
	});

	it("gives a draft the periods that it lacks", () => {
		expect(applyImport(DRAFT, [4]).periods).toBe(4);
	});

	it.each([[[1, 2, 4]], [[null, null, null]]])(
		"uses only the open periods of a match in progress for %j",
		(periods) => {
			const match = createTestMatch({ periods: 3, currentPeriod: 2, cards: [] });

			expect(listCardPeriods(applyImport(match, periods))).toEqual([2, 2, 3]);
		},
	);

	it("returns the same match when the cards would exceed 100", () => {
		expect(applyImport(DRAFT, new Array(101).fill(null))).toBe(DRAFT);
	});
});

describe("planCardImport", () => {
	it("lists a card that the match already has as a duplicate", () => {
		const plan = planCardImport(applyImport(DRAFT, [1]), createImportedCards([1, 1]));

		expect(plan).toMatchObject({
			duplicateCards: [{ rowNumber: 1 }],
			addedCards: [{ rowNumber: 2 }],
		});
	});

	it("adds a theme of the match again when its nature differs", () => {
		const [card] = createImportedCards([1]);
		const comparedCard: ImportedCard = {
			...card,
			content: { ...card.content, nature: "compared" },
		};

		expect(planCardImport(applyImport(DRAFT, [1]), [comparedCard]).addedCards).toHaveLength(1);
	});

	it.each([
		[100, false],
		[101, true],
	])("plans %d cards with exceedsLimit %s", (cardCount, expectedValue) => {
		const cards = createImportedCards(new Array(cardCount).fill(null));

		expect(planCardImport(DRAFT, cards).exceedsLimit).toBe(expectedValue);
	});
});
