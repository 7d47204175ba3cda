import englishLists from "@/assets/suggestions/en.json";
import frenchLists from "@/assets/suggestions/fr.json";
import { createSeededRandomSource } from "@/dev/seeded-random-source";
import { SUGGESTION_KINDS, suggestionsSchema } from "@/models/suggestion";
import { drawSuggestions } from "./suggestions";

describe.each([
	["en", englishLists],
	["fr", frenchLists],
])("the %s lists", (_language, lists) => {
	it.each(SUGGESTION_KINDS)("have at least 80 distinct entries of kind %s", (kind) => {
		expect(new Set(lists[kind]).size).toBeGreaterThanOrEqual(80);
	});

	it.each(SUGGESTION_KINDS)("have only entries of kind %s that a session can store", (kind) => {
		expect(
			lists[kind].filter((text) => !suggestionsSchema.safeParse({ [kind]: text }).success),
		).toEqual([]);
	});
});

describe("drawSuggestions", () => {
	const random = createSeededRandomSource(1);

	it("draws only the given kinds", () => {
		expect(Object.keys(drawSuggestions(["place", "object"], "en", [], random))).toEqual([
			"place",
			"object",
		]);
	});

	it("draws the one unused entry of the language's list", () => {
		const usedSuggestions = frenchLists.emotion.slice(1).map((emotion) => ({ emotion }));

		expect(drawSuggestions(["emotion"], "fr", usedSuggestions, random)).toEqual({
			emotion: "La joie",
		});
	});

	it("draws a used entry when none is unused", () => {
		const usedSuggestions = englishLists.place.map((place) => ({ place }));

		expect(englishLists.place).toContain(
			drawSuggestions(["place"], "en", usedSuggestions, random).place,
		);
	});
});
