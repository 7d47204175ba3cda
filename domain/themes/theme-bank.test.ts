import type { Category, ThemeBank } from "@/models/theme";
import { createTestCategory, createTestTheme, createTestThemes } from "@/test/factories";
import {
	countThemesByCategory,
	deleteCategory,
	deleteThemes,
	findCategoryByName,
	findExceededLimit,
	findThemeByText,
	saveCategory,
	saveTheme,
	setThemeHidden,
	setThemesCategory,
} from "./theme-bank";

const sung = createTestCategory();
const silent = createTestCategory({ id: "silent", name: "Silent" });
const sungTheme = createTestTheme({ id: "theme-1", text: "L’été", categoryId: "sung" });
const silentTheme = createTestTheme({ id: "theme-2", text: "Low tide", categoryId: "silent" });
const bank: ThemeBank = { categories: [sung, silent], themes: [sungTheme, silentTheme] };

function createTestCategories(categoryCount: number): Category[] {
	return Array.from({ length: categoryCount }, () => createTestCategory());
}

describe("findExceededLimit", () => {
	it.each([
		[null, 7500, 300],
		["themeCount", 7501, 0],
		["categoryCount", 0, 301],
	])("returns %s for %i themes and %i categories", (expectedLimit, themeCount, categoryCount) => {
		const themes = createTestThemes(themeCount);
		const categories = createTestCategories(categoryCount);

		expect(findExceededLimit({ categories, themes })).toBe(expectedLimit);
	});

	it("returns sizeBytes when the themes exceed 1.5 MB in UTF-8", () => {
		const themes = createTestThemes(4000, { text: "é".repeat(200) });

		expect(findExceededLimit({ categories: [], themes })).toBe("sizeBytes");
	});
});

describe("findThemeByText", () => {
	it("ignores letter case, surrounding space and the kind of apostrophe", () => {
		expect(findThemeByText(bank.themes, " l'ÉTÉ ")).toBe(sungTheme);
	});

	it("distinguishes accents", () => {
		expect(findThemeByText(bank.themes, "L’ete")).toBeUndefined();
	});
});

describe("findCategoryByName", () => {
	it("ignores letter case and surrounding space", () => {
		expect(findCategoryByName(bank.categories, " SILENT ")).toBe(silent);
	});
});

describe("saveTheme", () => {
	it("adds a new theme first", () => {
		const theme = createTestTheme({ id: "theme-3" });

		expect(saveTheme(bank, theme).themes).toEqual([theme, sungTheme, silentTheme]);
	});

	it("replaces a known theme at its index", () => {
		const theme = { ...silentTheme, text: "High tide" };

		expect(saveTheme(bank, theme).themes).toEqual([sungTheme, theme]);
	});
});

describe("saveCategory", () => {
	it("adds a new category last", () => {
		const category = createTestCategory({ id: "western", name: "Western" });

		expect(saveCategory(bank, category).categories).toEqual([sung, silent, category]);
	});

	it("replaces a known category at its index", () => {
		const category = { ...sung, name: "Musical" };

		expect(saveCategory(bank, category).categories).toEqual([
			{ ...category, formerNames: ["Sung"] },
			silent,
		]);
	});
});

describe("deleteThemes", () => {
	it("removes only the themes in themeIds", () => {
		expect(deleteThemes(bank, new Set(["theme-1"])).themes).toEqual([silentTheme]);
	});
});

describe("setThemesCategory", () => {
	it("changes only the themes in themeIds", () => {
		const { themes } = setThemesCategory(bank, new Set(["theme-2"]), null);

		expect(themes.map((theme) => theme.categoryId)).toEqual(["sung", null]);
	});
});

describe("deleteCategory", () => {
	it("keeps the category's themes, without a category", () => {
		expect(deleteCategory(bank, "sung")).toEqual({
			categories: [silent],
			themes: [{ ...sungTheme, categoryId: null }, silentTheme],
		});
	});
});

describe("setThemeHidden", () => {
	const bank = { categories: [], themes: [sungTheme, silentTheme] };

	it("sets isHidden on that theme only", () => {
		expect(setThemeHidden(bank, sungTheme.id, true).themes).toEqual([
			{ ...sungTheme, isHidden: true },
			silentTheme,
		]);
	});

	it("stores isHidden when it is false", () => {
		const hiddenBank = setThemeHidden(bank, sungTheme.id, true);

		expect(setThemeHidden(hiddenBank, sungTheme.id, false).themes[0]?.isHidden).toBe(false);
	});
});

describe("countThemesByCategory", () => {
	it("counts the themes without a category under the null key", () => {
		expect([...countThemesByCategory([sungTheme, ...createTestThemes(3)])]).toEqual([
			["sung", 1],
			[null, 3],
		]);
	});
});
