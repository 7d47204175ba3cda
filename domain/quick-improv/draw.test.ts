import { createSeededRandomSource } from "@/dev/seeded-random-source";
import type { Theme } from "@/models/theme";
import { createTestCategory, createTestTheme, createTestThemes } from "@/test/factories";
import { addRecentThemeId, type DrawRequest, drawTheme, type ThemeDraw } from "./draw";

const categories = [createTestCategory(), createTestCategory({ id: "silent", name: "Silent" })];
const sungTheme = createTestTheme({ id: "sung-theme", categoryId: "sung" });
const silentTheme = createTestTheme({ id: "silent-theme", categoryId: "silent" });
const uncategorisedTheme = createTestTheme({ id: "uncategorised-theme" });

const RANDOM_REQUEST: DrawRequest = {
	categoryId: null,
	excludedCategoryIds: [],
	recentThemeIds: [],
	displayedThemeId: null,
};

function listThemeIds(themeCount: number): string[] {
	return createTestThemes(themeCount).map((theme) => theme.id);
}

/** Returns 1,000 independent draws for the same request. */
function sampleDraws(themes: Theme[], request: Partial<DrawRequest> = {}): ThemeDraw[] {
	const random = createSeededRandomSource(1);
	return Array.from({ length: 1000 }, () =>
		drawTheme({ categories, themes }, { ...RANDOM_REQUEST, ...request }, random),
	).filter((draw) => draw !== null);
}

function sampleThemeIds(themes: Theme[], request: Partial<DrawRequest> = {}): Set<string> {
	return new Set(sampleDraws(themes, request).map((draw) => draw.theme.id));
}

function sampleCategoryNames(theme: Theme, categoryId: string | null): Set<string | undefined> {
	return new Set(sampleDraws([theme], { categoryId }).map((draw) => draw.category?.name));
}

describe("drawTheme: pool", () => {
	it("returns null for a pool of 0", () => {
		const bank = { categories, themes: [] };

		expect(drawTheme(bank, RANDOM_REQUEST, createSeededRandomSource(1))).toBeNull();
	});

	it("draws from all themes when categoryId is null", () => {
		expect(sampleThemeIds([sungTheme, silentTheme, uncategorisedTheme])).toEqual(
			new Set(["sung-theme", "silent-theme", "uncategorised-theme"]),
		);
	});

	it("is uniform over themes, not over categories", () => {
		const draws = sampleDraws([sungTheme, ...createTestThemes(9, { categoryId: "silent" })]);

		const sungDrawCount = draws.filter((draw) => draw.theme === sungTheme).length;
		expect(Math.abs(sungDrawCount - 100)).toBeLessThan(30);
	});

	it("draws only from the chosen category", () => {
		const themes = [sungTheme, silentTheme, uncategorisedTheme];

		expect(sampleThemeIds(themes, { categoryId: "sung" })).toEqual(new Set(["sung-theme"]));
	});

	it("draws from the themes without a category when the chosen category has none", () => {
		expect(sampleThemeIds([silentTheme, uncategorisedTheme], { categoryId: "sung" })).toEqual(
			new Set(["uncategorised-theme"]),
		);
	});

	it("returns null when every theme belongs to another category", () => {
		const bank = { categories, themes: [silentTheme] };
		const request = { ...RANDOM_REQUEST, categoryId: "sung" };

		expect(drawTheme(bank, request, createSeededRandomSource(1))).toBeNull();
	});
});

describe("drawTheme: free, hidden and excluded themes", () => {
	it.each(["Free", "libre"])(
		"draws from a category named %s when the chosen one has no theme",
		(name) => {
			const bank = {
				categories: [...categories, createTestCategory({ id: "free", name })],
				themes: [silentTheme, createTestTheme({ id: "free-theme", categoryId: "free" })],
			};

			const draw = drawTheme(
				bank,
				{ ...RANDOM_REQUEST, categoryId: "sung" },
				createSeededRandomSource(1),
			);

			expect(draw).toMatchObject({ theme: { id: "free-theme" }, category: { id: "sung" } });
		},
	);

	it.each([null, "sung"])("omits a hidden theme when categoryId is %s", (categoryId) => {
		const hiddenTheme = createTestTheme({ id: "hidden", categoryId: "sung", isHidden: true });

		expect(sampleThemeIds([sungTheme, hiddenTheme], { categoryId })).toEqual(
			new Set(["sung-theme"]),
		);
	});

	it("omits the themes of an excluded category when categoryId is null", () => {
		const request = { excludedCategoryIds: ["sung"] };

		expect(sampleThemeIds([sungTheme, silentTheme], request)).toEqual(new Set(["silent-theme"]));
	});

	it("does not give an excluded category to a theme without one", () => {
		const draws = sampleDraws([uncategorisedTheme], { excludedCategoryIds: ["sung"] });

		expect(new Set(draws.map((draw) => draw.category?.id))).toEqual(new Set(["silent"]));
	});

	it("draws from an excluded category that is chosen", () => {
		const request = { categoryId: "sung", excludedCategoryIds: ["sung"] };

		expect(sampleThemeIds([sungTheme], request)).toEqual(new Set(["sung-theme"]));
	});
});

describe("drawTheme: exclusions", () => {
	const recentThemeIds = listThemeIds(20);

	it.each([1, 2, 19, 20])("draws from a whole pool of %i recent themes", (themeCount) => {
		expect(sampleThemeIds(createTestThemes(themeCount), { recentThemeIds }).size).toBe(themeCount);
	});

	it("excludes the 20 recent themes from a pool of 21", () => {
		expect(sampleThemeIds(createTestThemes(21), { recentThemeIds })).toEqual(new Set(["theme-21"]));
	});

	it("does not exclude 18 recent themes from a pool of 19", () => {
		expect(sampleThemeIds(createTestThemes(19), { recentThemeIds: listThemeIds(18) }).size).toBe(
			19,
		);
	});

	it("excludes 19 recent themes from a pool of 20", () => {
		expect(sampleThemeIds(createTestThemes(20), { recentThemeIds: listThemeIds(19) })).toEqual(
			new Set(["theme-20"]),
		);
	});

	it("returns the displayed theme from a pool of 1", () => {
		expect(sampleThemeIds(createTestThemes(1), { displayedThemeId: "theme-1" })).toEqual(
			new Set(["theme-1"]),
		);
	});

	it.each([2, 19, 20])("excludes only the displayed theme from a pool of %i", (themeCount) => {
		const request = { recentThemeIds, displayedThemeId: "theme-1" };

		expect(sampleThemeIds(createTestThemes(themeCount), request)).toEqual(
			new Set(listThemeIds(themeCount).slice(1)),
		);
	});

	it("excludes the displayed theme when it is the only one that is not recent", () => {
		const request = { recentThemeIds, displayedThemeId: "theme-21" };

		expect(sampleThemeIds(createTestThemes(21), request)).toEqual(new Set(recentThemeIds));
	});
});

describe("drawTheme: category", () => {
	it("returns the theme's own category when categoryId is null", () => {
		expect(sampleCategoryNames(silentTheme, null)).toEqual(new Set(["Silent"]));
	});

	it("draws a category for a theme without one when categoryId is null", () => {
		expect(sampleCategoryNames(uncategorisedTheme, null)).toEqual(new Set(["Sung", "Silent"]));
	});

	it("returns the chosen category for a theme without one", () => {
		expect(sampleCategoryNames(uncategorisedTheme, "sung")).toEqual(new Set(["Sung"]));
	});

	it("returns a null category when the bank has none", () => {
		const bank = { categories: [], themes: [uncategorisedTheme] };

		expect(drawTheme(bank, RANDOM_REQUEST, createSeededRandomSource(1))?.category).toBeNull();
	});
});

describe("addRecentThemeId", () => {
	it("moves a known id to the front", () => {
		expect(addRecentThemeId(["a", "b", "c"], "b")).toEqual(["b", "a", "c"]);
	});

	it("keeps the 20 most recent ids", () => {
		expect(addRecentThemeId(listThemeIds(20), "new")).toEqual(["new", ...listThemeIds(19)]);
	});
});
