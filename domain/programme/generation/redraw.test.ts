import type { Card } from "@/models/card";
import {
	createTestCard,
	createTestCards,
	createTestCategory,
	createTestMatch,
	createTestTheme,
	createTestThemes,
} from "@/test/factories";
import { type ContextOptions, createGenerationContext } from "@/test/generation-context";
import { drawCardTheme, fillBlankCards, redrawCard } from "./redraw";

const sung = createTestCategory({ defaultDurationsSec: [120] });
const western = createTestCategory({ id: "western", name: "Western" });
const free = createTestCategory({ id: "free", name: "Free" });
const sungTheme = createTestTheme({ id: "aria", text: "The last aria", categoryId: "sung" });
const freeTheme = createTestTheme({ id: "tide", text: "High tide", categoryId: "free" });
const westernThemes = createTestThemes(20, { categoryId: "western" });

describe("drawCardTheme", () => {
	const categories = [sung, western, free];

	function drawWithThemes(card: Partial<Card>, themes: ContextOptions["themes"]): string | null {
		const context = createGenerationContext({ categories, themes });
		return drawCardTheme(createTestMatch(), createTestCard(card), context);
	}

	it("draws in the category of the card", () => {
		const themes = [...westernThemes, freeTheme, sungTheme];

		expect(drawWithThemes({ categoryName: "Sung" }, themes)).toBe("The last aria");
	});

	it("draws a free theme when the category has no other than the card's", () => {
		const card = { categoryName: "Sung", themeText: "The last aria" };

		expect(drawWithThemes(card, [...westernThemes, freeTheme, sungTheme])).toBe("High tide");
	});

	it("returns null rather than a theme of another category", () => {
		expect(drawWithThemes({ categoryName: "Sung" }, westernThemes)).toBeNull();
	});

	it("prefers a free theme for a card without a category", () => {
		expect(drawWithThemes({}, [...westernThemes, freeTheme])).toBe("High tide");
	});

	it("never draws a hidden theme", () => {
		expect(drawWithThemes({}, [{ ...freeTheme, isHidden: true }])).toBeNull();
	});
});

describe("redrawCard", () => {
	const card = createTestCard({
		themeText: "Theme 1",
		categoryName: "Western",
		nature: "compared",
		players: 7,
		durationsSec: [45, 20],
		note: "Hats",
		state: "revealed",
	});
	const otherCard = createTestCard({ id: "card-2", order: 1, themeText: "Theme 2" });
	const match = createTestMatch({ cards: [card, otherCard] });

	it("changes only the theme, to one that the match lacks", () => {
		const context = createGenerationContext({ categories: [sung], themes: createTestThemes(3) });

		expect(redrawCard(match, card, context).cards).toEqual([
			{ ...card, themeText: "Theme 3" },
			otherCard,
		]);
	});

	it("returns match when no theme is left", () => {
		const context = createGenerationContext({ themes: createTestThemes(2) });

		expect(redrawCard(match, card, context)).toBe(match);
	});
});

describe("fillBlankCards", () => {
	function fillCards(entries: Partial<Card>[], options: ContextOptions): Card[] {
		const cards = createTestCards(entries.map((entry) => ({ themeText: "", ...entry })));
		return fillBlankCards(createTestMatch({ cards }), createGenerationContext(options)).cards;
	}

	it("fills only blank cards, until the themes run out", () => {
		const cards = fillCards([{ themeText: "Typed" }, {}, {}], { themes: createTestThemes(1) });

		expect(cards.map((card) => card.themeText)).toEqual(["Typed", "Theme 1", ""]);
	});

	it("draws no theme for a discarded blank card", () => {
		const cards = fillCards([{ state: "discarded" }, {}], { themes: createTestThemes(1) });

		expect(cards.map((card) => card.themeText)).toEqual(["", "Theme 1"]);
	});

	it("keeps the players and the durations, whatever the default of the drawn category", () => {
		const cards = fillCards([{ players: 7, durationsSec: [300] }], { categories: [sung] });

		expect(cards).toMatchObject([{ categoryName: "Sung", players: 7, durationsSec: [300] }]);
	});

	it("draws in a category that the card already has", () => {
		const cards = fillCards([{ categoryName: "Sung" }], {
			categories: [sung, western],
			themes: [...westernThemes, sungTheme],
		});

		expect(cards).toMatchObject([{ categoryName: "Sung", themeText: "The last aria" }]);
	});

	it.each([
		[120, "Sung"],
		[480, "Western"],
	])("gives a card of %i s the category %s, whose default suits it", (durationSec, name) => {
		const cards = fillCards([{ durationsSec: [durationSec] }], { categories: [sung, western] });

		expect(cards).toMatchObject([{ categoryName: name }]);
	});

	it("avoids a category that needs more players than the card has", () => {
		const cards = fillCards([{ players: 1, durationsSec: [120] }], {
			categories: [{ ...sung, minPlayerCount: 2 }, western],
		});

		expect(cards).toMatchObject([{ categoryName: "Western" }]);
	});

	it("completes freeCardShare", () => {
		const cards = fillCards([{ themeText: "Typed" }, {}, {}, {}], {
			categories: [western],
			freeCardShare: "half",
		});

		expect(cards.filter((card) => card.categoryName === null)).toHaveLength(2);
	});
});
