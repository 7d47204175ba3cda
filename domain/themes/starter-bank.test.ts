import { createSeededRandomSource } from "@/dev/seeded-random-source";
import { categorySchema, themeSchema } from "@/models/theme";
import { TEST_NOW_MS } from "@/test/factories";
import { createVersion1StarterBank } from "@/test/starter-bank-v1";
import { getSearchKey } from "../text";
import { createStarterBank, isStarterCategory, isStarterTheme } from "./starter-bank";

function listDuplicates(texts: string[]): string[] {
	return texts.map(getSearchKey).filter((key, index, keys) => keys.indexOf(key) !== index);
}

describe.each([
	["en", "Free"],
	["fr", "Libre"],
] as const)("createStarterBank in %s", (language, expectedFirstCategoryName) => {
	const bank = createStarterBank(language, createSeededRandomSource(1), TEST_NOW_MS);
	const { categories, themes } = bank;

	it("uses the list of that language", () => {
		expect(categories[0]?.name).toBe(expectedFirstCategoryName);
	});

	it("has 30 categories", () => {
		expect(categories).toHaveLength(30);
	});

	it("has 800 themes", () => {
		expect(themes).toHaveLength(800);
	});

	it("has more than 20 themes in each category", () => {
		const themeCounts = categories.map(
			({ id }) => themes.filter((theme) => theme.categoryId === id).length,
		);

		expect(Math.min(...themeCounts)).toBeGreaterThan(20);
	});

	it("has a rule for each category", () => {
		expect(categories.filter((category) => category.rule === "")).toEqual([]);
	});

	it("has default durations in steps of 5 s", () => {
		expect(
			categories.filter((category) =>
				category.defaultDurationsSec.some((durationSec) => durationSec % 5 !== 0),
			),
		).toEqual([]);
	});

	it("has rows that the schemas accept unchanged", () => {
		expect(categorySchema.array().parse(categories)).toEqual(categories);
		expect(themeSchema.array().parse(themes)).toEqual(themes);
	});

	it.each([
		["category name", categories.map((category) => category.name)],
		["theme text", themes.map((theme) => theme.text)],
		["id", [...categories, ...themes].map((row) => row.id)],
	])("has no duplicate %s", (_field, values) => {
		expect(listDuplicates(values)).toEqual([]);
	});

	it("has typographic apostrophes, and no space at which punctuation could wrap", () => {
		const texts = [...categories.map(({ rule }) => rule), ...themes.map(({ text }) => text)];

		expect(texts.filter((text) => /['"]| [?!:;»]|« /.test(text))).toEqual([]);
	});

	describe.each([
		[1, createVersion1StarterBank(language)],
		[2, bank],
	])("in version %i", (_listVersion, versionBank) => {
		it("has only categories that isStarterCategory accepts", () => {
			expect(versionBank.categories.filter((category) => !isStarterCategory(category))).toEqual([]);
		});

		it("has only themes that isStarterTheme accepts", () => {
			const names = new Map(versionBank.categories.map(({ id, name }) => [id, name]));

			const rejectedThemes = versionBank.themes.filter(
				(theme) => !isStarterTheme(theme, names.get(theme.categoryId ?? "")),
			);

			expect(rejectedThemes).toEqual([]);
		});
	});
});
