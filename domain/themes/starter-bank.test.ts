import { createSeededRandomSource } from "@/dev/seeded-random-source";
import { categorySchema, themeSchema } from "@/models/theme";
import { TEST_NOW_MS } from "@/test/factories";
import { getSearchKey } from "../text";
import { mergeThemeBanks } from "./merge-theme-banks";
import { createStarterBank } from "./starter-bank";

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

	it("has 15 categories", () => {
		expect(categories).toHaveLength(15);
	});

	it("has at least 360 themes", () => {
		expect(themes.length).toBeGreaterThanOrEqual(360);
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

	it("has default durations in steps of 15 s", () => {
		expect(
			categories.filter((category) =>
				category.defaultDurationsSec.some((durationSec) => durationSec % 15 !== 0),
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

	it("adds nothing when it is merged a second time", () => {
		const random = createSeededRandomSource(2);
		const secondBank = createStarterBank(language, random, TEST_NOW_MS);

		expect(mergeThemeBanks(bank, secondBank, random).bank).toEqual(bank);
	});
});
