import { createTestTheme } from "@/test/factories";
import { type CategoryFilter, searchThemes } from "./search-themes";

const themes = [
	createTestTheme({ text: "L’œuf de Noël", categoryId: "sung" }),
	createTestTheme({ text: "Who moved the ladder?", categoryId: "sung" }),
	createTestTheme({ text: "The wrong coat" }),
];

function searchTexts(query: string, categoryFilter?: CategoryFilter): string[] {
	return searchThemes(themes, query, categoryFilter).map((theme) => theme.text);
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
		expect(searchTexts("the", "sung")).toEqual(["Who moved the ladder?"]);
	});

	it("returns the themes without a category when categoryFilter is null", () => {
		expect(searchTexts("", null)).toEqual(["The wrong coat"]);
	});
});
