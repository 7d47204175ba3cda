import { createSeededRandomSource } from "@/dev/seeded-random-source";
import type { ThemeBank } from "@/models/theme";
import { createTestCategory, createTestTheme, TEST_NOW_MS } from "@/test/factories";
import { createVersion1StarterBank } from "@/test/starter-bank-v1";
import { addStarterThemes, countStarterThemesToAdd, type StarterScope } from "./add-starter-themes";
import { createStarterBank } from "./starter-bank";
import { deleteCategory, deleteThemes } from "./theme-bank";

const EARLIER_BANK = createVersion1StarterBank("en");
const LATEST_BANK = createStarterBank("en", createSeededRandomSource(1), TEST_NOW_MS);

function addThemes(bank: ThemeBank, scope: StarterScope = "new"): ThemeBank {
	return addStarterThemes(bank, "en", scope, createSeededRandomSource(2), TEST_NOW_MS);
}

function deleteByText(bank: ThemeBank, text: string): ThemeBank {
	const themes = bank.themes.filter((theme) => theme.text === text);
	return deleteThemes(bank, new Set(themes.map(({ id }) => id)));
}

function listTexts(bank: ThemeBank): string[] {
	return bank.themes.map(({ text }) => text);
}

function findCategoryName(bank: ThemeBank, themeText: string): string | undefined {
	const theme = bank.themes.find(({ text }) => text === themeText);
	return bank.categories.find(({ id }) => id === theme?.categoryId)?.name;
}

describe("countStarterThemesToAdd", () => {
	it.each(["en", "fr"] as const)("finds every theme of version 1 of the %s list", (language) => {
		expect(countStarterThemesToAdd(createVersion1StarterBank(language), language, "all")).toBe(376);
	});

	it.each([
		[800, "only the user's themes", { categories: [], themes: [createTestTheme()] }],
		[800, "starter categories and no theme", { ...EARLIER_BANK, themes: [] }],
		[800, "the French list", createVersion1StarterBank("fr")],
		[376, "one theme of version 1", { categories: [], themes: EARLIER_BANK.themes.slice(0, 1) }],
		[376, "only the categories of version 1", { ...EARLIER_BANK, themes: [createTestTheme()] }],
		[0, "version 2 after a deletion", deleteByText(LATEST_BANK, "Threshold")],
	])("returns %i new themes for a bank with %s", (expectedCount, _description, bank) => {
		expect(countStarterThemesToAdd(bank, "en", "new")).toBe(expectedCount);
	});
});

describe("addStarterThemes with the scope new, on version 1", () => {
	it("results in 30 categories and 800 themes", () => {
		const { categories, themes } = addThemes(EARLIER_BANK);

		expect([categories.length, themes.length]).toEqual([30, 800]);
	});

	it("changes no existing row", () => {
		const { categories, themes } = addThemes(EARLIER_BANK);

		expect({ categories: categories.slice(0, 15), themes: themes.slice(0, 424) }).toEqual(
			EARLIER_BANK,
		);
	});

	it("does not add a deleted theme", () => {
		expect(listTexts(addThemes(deleteByText(EARLIER_BANK, "Low tide")))).not.toContain("Low tide");
	});

	it("does not add a deleted category, and leaves its new themes without one", () => {
		const bank = addThemes(deleteCategory(EARLIER_BANK, "category-0"));

		expect(bank.categories).toHaveLength(29);
		expect(bank.themes.find(({ text }) => text === "Threshold")?.categoryId).toBeNull();
	});

	it("adds the new themes of a renamed category to it", () => {
		const categories = EARLIER_BANK.categories.map((category) =>
			category.name === "Free" ? { ...category, name: "Open" } : category,
		);

		expect(findCategoryName(addThemes({ ...EARLIER_BANK, categories }), "Threshold")).toBe("Open");
	});

	it("uses the user's category that has the name of a new one", () => {
		const categories = [...EARLIER_BANK.categories, createTestCategory({ name: "DRAMATIC" })];

		expect(findCategoryName(addThemes({ ...EARLIER_BANK, categories }), "Exile")).toBe("DRAMATIC");
	});
});

describe("addStarterThemes with the scope all", () => {
	it("adds a deleted theme to its category", () => {
		const bank = addThemes(deleteByText(LATEST_BANK, "Exile"), "all");

		expect(findCategoryName(bank, "Exile")).toBe("Dramatic");
	});

	it("adds nothing to a complete bank", () => {
		expect(addThemes(LATEST_BANK, "all")).toEqual(LATEST_BANK);
	});
});
