import type { QuickOptions } from "@/models/session";
import type { AppStore } from "@/store/app-store";
import { deleteCategory } from "@/store/themes/theme-actions";
import { createTestCategory, createTestTheme, createTestThemes } from "@/test/factories";
import { launchStore, restartStore } from "@/test/launch-store";
import { drawQuickTheme, updateQuickOptions } from "./quick-draw-actions";

function drawThemeTexts(store: AppStore, drawCount: number): (string | undefined)[] {
	return Array.from({ length: drawCount }, () => {
		drawQuickTheme(store);
		return store.getState().sceneDraft.draw?.theme.text;
	});
}

const TWO_CATEGORY_BANK = {
	categories: [createTestCategory(), createTestCategory({ id: "silent", name: "Silent" })],
	themes: [
		createTestTheme({ id: "aria", text: "Last aria", categoryId: "sung" }),
		createTestTheme({ id: "library", text: "The library", categoryId: "silent" }),
	],
};

describe("drawQuickTheme", () => {
	it("excludes the 20 themes drawn before a restart", async () => {
		const { store, device } = await launchStore({ themes: createTestThemes(21) });
		const earlierTexts = drawThemeTexts(store, 20);

		const laterTexts = drawThemeTexts(await restartStore(device), 1);

		expect(new Set([...earlierTexts, ...laterTexts]).size).toBe(21);
	});

	it("alternates between the themes of a pool of 2, across visits too", async () => {
		const { store } = await launchStore({
			themes: createTestThemes(2),
			recentThemeIds: ["theme-2"],
		});

		expect(drawThemeTexts(store, 5)).toEqual([
			"Theme 1",
			"Theme 2",
			"Theme 1",
			"Theme 2",
			"Theme 1",
		]);
	});

	it("draws from all themes once the chosen category is deleted", async () => {
		const { store } = await launchStore(TWO_CATEGORY_BANK);
		updateQuickOptions(store, { categoryId: "sung" });

		deleteCategory(store, "sung");

		expect(drawThemeTexts(store, 2)).toEqual(["The library", "Last aria"]);
	});
});

describe("updateQuickOptions", () => {
	it("draws from the new category", async () => {
		const { store } = await launchStore(TWO_CATEGORY_BANK);

		updateQuickOptions(store, { categoryId: "silent" });

		expect(store.getState().sceneDraft.draw?.theme.text).toBe("The library");
	});

	it("draws when the category returns to Random", async () => {
		const { store } = await launchStore(TWO_CATEGORY_BANK);
		updateQuickOptions(store, { categoryId: "silent" });

		updateQuickOptions(store, { categoryId: null });

		expect(store.getState().sceneDraft.draw?.theme.text).toBe("Last aria");
	});

	it.each<Partial<QuickOptions>>([
		{ nature: "compared" },
		{ players: 2 },
		{ durationSec: 60 },
		{ categoryId: null },
	])("does not draw for %j", async (changes) => {
		const { store } = await launchStore({
			themes: createTestThemes(2),
			recentThemeIds: ["theme-2"],
		});
		drawQuickTheme(store);

		updateQuickOptions(store, changes);

		expect(store.getState().sceneDraft.draw?.theme.text).toBe("Theme 1");
	});
});
