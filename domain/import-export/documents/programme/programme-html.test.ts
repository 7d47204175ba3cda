import type { Language } from "@/i18n/language";
import type { Card } from "@/models/card";
import { createDocumentContext, stripHtmlTags } from "@/test/documents";
import { createTestCards, createTestCategory, createTestMatch } from "@/test/factories";
import { buildProgrammeHtml } from "./programme-html";

const LONG_RULE = `${"Play slowly. ".repeat(115)}Then.`;

function buildMarkup(cards: Partial<Card>[], language?: Language): string {
	const categories = [
		createTestCategory({ name: "Sung", rule: "Sing every line." }),
		createTestCategory({ id: "epic", name: "Epic", rule: LONG_RULE }),
	];
	const match = createTestMatch({ cards: createTestCards(cards) });
	return buildProgrammeHtml(match, createDocumentContext(language, categories));
}

function listCardTexts(markup: string): string[] {
	const cardElements = markup.match(/<article>.*?<\/article>/gs) ?? [];
	return cardElements.map(stripHtmlTags);
}

describe("buildProgrammeHtml", () => {
	it("prints the fields in the order in which a referee announces them", () => {
		const markup = buildMarkup([
			{ nature: "compared", themeText: "Low tide", players: 2, categoryName: "Western" },
		]);

		expect(listCardTexts(markup)[0]).toContain(
			"Compared improvisation Low tide Players 2 per team Category Western Duration 2 × 3:00",
		);
	});

	it("prints the period and the card number in the interface language", () => {
		const markup = buildMarkup([{}, { period: 3 }], "fr");

		expect(listCardTexts(markup)[1]).toContain("Période 3 · Carton 2");
	});

	it("prints Free for a card without a category", () => {
		const markup = buildMarkup([{ categoryName: null }]);

		expect(listCardTexts(markup)[0]).toContain("Category Free Duration");
	});

	it("prints the rule of the card's category", () => {
		const markup = buildMarkup([{ categoryName: "Sung" }]);

		expect(listCardTexts(markup)[0]).toContain("Rule Sing every line.");
	});

	it("prints a 1,500-character rule once, on a card of its own after the others", () => {
		const markup = buildMarkup([{ categoryName: "Epic" }, { categoryName: "Epic" }]);

		expect(listCardTexts(markup).slice(2)).toEqual([` Rule Epic ${LONG_RULE} `]);
	});

	it("refers to the rule card from a card of that category", () => {
		expect(listCardTexts(buildMarkup([{ categoryName: "Epic" }]))[0]).toContain(
			"See the rule card.",
		);
	});

	it.each([
		[
			"Players Captains Category Free Duration Open",
			{ playersLabel: "Captains", durationsSec: [] },
		],
		[
			"Duration 2 × (1:00 + 0:30 + 0:10)",
			{ nature: "compared" as const, durationsSec: [60, 30, 10] },
		],
	])("prints %s", (expectedText, card) => {
		expect(listCardTexts(buildMarkup([card]))[0]).toContain(expectedText);
	});

	it("omits a discarded card", () => {
		expect(listCardTexts(buildMarkup([{ state: "discarded" }, {}]))).toEqual([
			expect.stringContaining("Card 2"),
		]);
	});

	it("prints no rule when the card's category was deleted", () => {
		const markup = buildMarkup([{ categoryName: "Western" }]);

		expect(listCardTexts(markup)[0]).not.toContain("Rule");
	});

	it("prints the referee's note", () => {
		const markup = buildMarkup([{ note: "Dim the lights" }]);

		expect(listCardTexts(markup)[0]).toContain("Referee’s note Dim the lights");
	});

	it.each([
		[4, "a blank card", { themeText: "" }],
		[3, "a blank card with a category", { themeText: "", categoryName: "Sung" }],
		[0, "a card with a theme", { themeText: "Low tide" }],
	])("prints %d writing lines on %s", (expectedLineCount, _description, card) => {
		const writingLines = buildMarkup([card]).match(/class="writing-line"/g) ?? [];

		expect(writingLines).toHaveLength(expectedLineCount);
	});

	it("prints a 200-character theme whole at a smaller size", () => {
		const themeText = "tide".repeat(50);

		expect(buildMarkup([{ themeText }])).toContain(`font-size: 12pt">${themeText}</h2>`);
	});

	it("starts a new page after four cards", () => {
		const pages = buildMarkup([{}, {}, {}, {}, {}]).split('class="page"').slice(1);

		expect(pages.map((page) => listCardTexts(page).length)).toEqual([4, 1]);
	});

	it("prints a message when the programme has no cards", () => {
		expect(buildMarkup([])).toContain("<p>No cards</p>");
	});

	it.each(["themeText", "categoryName", "note"])("escapes %s", (field) => {
		const markup = buildMarkup([{ [field]: "<b>& {{x}} $t(x)" }]);

		expect(markup).toContain("&lt;b&gt;&amp; {{x}} $t(x)");
	});
});
