import { createTestCategory, createTestTheme } from "@/test/factories";
import { NO_THEME_FILTER, searchThemes, type ThemeFilter } from "./search-themes";

const themes = [
	createTestTheme({ text: "L’œuf de Noël", categoryId: "sung" }),
	createTestTheme({ text: "Who moved the ladder?", categoryId: "sung", isHidden: true }),
	createTestTheme({ text: "The wrong coat" }),
];

const bank = { categories: [createTestCategory({ name: "Chantée" })], themes };
const history = new Map([["l'oeuf de noël", "2027-01-03T20:00:00.000Z"]]);

function searchTexts(query: string, filter: Partial<ThemeFilter> = {}): string[] {
	return searchThemes(bank, query, { ...NO_THEME_FILTER, ...filter }, history).map(
		(theme) => theme.text,
	);
}

describe("searchThemes", () => {
	it.each(["", "  "])("returns every theme for the query %j", (query) => {
		expect(searchTexts(query)).toHaveLength(3);
	});

	it.each([
		["letter case", "NOËL"],
		["accents", "noel"],
		["ligatures", "oeuf"],
		["surrounding space", "  Noël "],
		["the kind of apostrophe", "L'œuf"],
		["word order", "Noël œuf"],
	])("ignores %s", (_difference, query) => {
		expect(searchTexts(query)).toEqual(["L’œuf de Noël"]);
	});

	it("requires every word of the query", () => {
		expect(searchTexts("the coat")).toEqual(["The wrong coat"]);
	});

	it("matches punctuation literally", () => {
		expect(searchTexts("?")).toEqual(["Who moved the ladder?"]);
	});

	it("combines the query with a category id", () => {
		expect(searchTexts("the", { category: { kind: "category", categoryId: "sung" } })).toEqual([
			"Who moved the ladder?",
		]);
	});

	it("filters the themes without a category", () => {
		expect(searchTexts("", { category: { kind: "uncategorised" } })).toEqual(["The wrong coat"]);
	});

	it("sorts alphabetically", () => {
		expect(searchTexts("")).toEqual(["L’œuf de Noël", "The wrong coat", "Who moved the ladder?"]);
	});

	it("matches the name of a category", () => {
		expect(searchTexts("chantee")).toEqual(["L’œuf de Noël", "Who moved the ladder?"]);
	});

	it("matches one word in the category and another in the text", () => {
		expect(searchTexts("chantée ladder")).toEqual(["Who moved the ladder?"]);
	});

	it.each([
		["never_played", ["The wrong coat", "Who moved the ladder?"]],
		["hidden", ["Who moved the ladder?"]],
	] as const)("filters by the status %s", (status, expectedTexts) => {
		expect(searchTexts("", { status })).toEqual(expectedTexts);
	});
});
