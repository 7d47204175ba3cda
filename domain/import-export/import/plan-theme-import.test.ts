import { createSeededRandomSource } from "@/dev/seeded-random-source";
import type { ThemeBank } from "@/models/theme";
import {
	createTestCategory,
	createTestTheme,
	createTestThemes,
	TEST_NOW_MS,
} from "@/test/factories";
import type { ImportedTheme } from "./parse-theme-list";
import { planThemeImport, type ThemeImportPlan } from "./plan-theme-import";

const BANK: ThemeBank = { categories: [createTestCategory()], themes: [createTestTheme()] };

function planImport(themes: ImportedTheme[], bank: ThemeBank = BANK): ThemeImportPlan {
	return planThemeImport(
		bank,
		{ themes, categories: [] },
		createSeededRandomSource(1),
		TEST_NOW_MS,
	);
}

describe("planThemeImport", () => {
	it("puts the new themes first, in their order", () => {
		const plan = planImport([
			{ text: "Low tide", categoryName: null },
			{ text: "Fog", categoryName: null },
		]);

		expect(plan.bank.themes.map((theme) => theme.text)).toEqual([
			"Low tide",
			"Fog",
			"The spare key",
		]);
	});

	it("sets createdAt from nowMs", () => {
		const plan = planImport([{ text: "Fog", categoryName: null }]);

		expect(plan.addedThemes).toMatchObject([{ createdAt: "2027-01-09T19:00:00.000Z" }]);
	});

	it("uses an existing category whose name differs in letter case", () => {
		const plan = planImport([{ text: "Fog", categoryName: "SUNG" }]);

		expect(plan).toMatchObject({ addedThemes: [{ categoryId: "sung" }], addedCategories: [] });
	});

	it("creates one category for the spellings of a new name", () => {
		const { addedCategories, addedThemes } = planImport([
			{ text: "Fog", categoryName: "Western" },
			{ text: "Low tide", categoryName: "western" },
		]);

		const categoryId = addedCategories[0]?.id;
		expect(addedCategories).toMatchObject([{ name: "Western", defaultDurationsSec: [] }]);
		expect(addedThemes).toMatchObject([{ categoryId }, { categoryId }]);
	});

	it("lists a text that the bank has as a duplicate", () => {
		const plan = planImport([{ text: "THE SPARE KEY", categoryName: null }]);

		expect(plan.duplicateTexts).toEqual(["THE SPARE KEY"]);
	});

	it("categorises a known theme that has no category", () => {
		const bank = { ...BANK, themes: [createTestTheme({ categoryId: null })] };

		const plan = planImport([{ text: "The spare key", categoryName: "Sung" }], bank);

		expect(plan.bank.themes).toMatchObject([{ text: "The spare key", categoryId: "sung" }]);
	});

	it("keeps the category of a known theme, and does not create the list's", () => {
		const bank = { ...BANK, themes: [createTestTheme({ categoryId: "sung" })] };

		expect(planImport([{ text: "The spare key", categoryName: "Western" }], bank).bank).toEqual(
			bank,
		);
	});

	it("gives a known category only the details that it lacks", () => {
		const category = createTestCategory({ rule: "Sing it.", defaultDurationsSec: [] });
		const input = { name: "SUNG", rule: "Hum it.", defaultDurationsSec: [60], minPlayerCount: 2 };

		const plan = planThemeImport(
			{ categories: [category], themes: [] },
			{ categories: [input], themes: [] },
			createSeededRandomSource(1),
			TEST_NOW_MS,
		);

		expect(plan.bank.categories).toMatchObject([
			{ name: "Sung", rule: "Sing it.", defaultDurationsSec: [60], minPlayerCount: 2 },
		]);
	});

	it.each([
		[7499, null],
		[7500, "themeCount"],
	])("adds one theme to %d with exceededLimit %j", (themeCount, expectedLimit) => {
		const bank = { categories: [], themes: createTestThemes(themeCount) };

		expect(planImport([{ text: "Fog", categoryName: null }], bank).exceededLimit).toBe(
			expectedLimit,
		);
	});
});
