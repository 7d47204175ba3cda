import type { Match } from "@/models/match";
import type { AppStore } from "@/store/app-store";
import { updateSettings } from "@/store/settings/settings-actions";
import {
	deleteCategory,
	deleteThemes,
	saveCategory,
	saveTheme,
} from "@/store/themes/theme-actions";
import {
	createTestCards,
	createTestCategory,
	createTestMatch,
	createTestTheme,
	createTestThemes,
} from "@/test/factories";
import { createMatchStore, createTestStore, getMatch } from "@/test/launch-store";
import { createMatch, duplicateMatch } from "./match-actions";

const BANK = {
	categories: [createTestCategory()],
	themes: createTestThemes(3, { categoryId: "sung" }),
};

function createDraft(store: AppStore, cardCount: number): Match {
	return getMatch(store, createMatch(store, createTestMatch({ periods: 1, perPeriod: cardCount })));
}

describe("createMatch", () => {
	it("draws durations from defaultDurationsSec of the settings", () => {
		const { store } = createTestStore(BANK);
		updateSettings(store, { defaultDurationsSec: [45] });

		const draft = createDraft(store, 3);

		expect(draft.cards.flatMap((card) => card.durationsSec)).toEqual([45, 45, 45]);
	});

	it("prefers the theme that no earlier match played, even when recently drawn", () => {
		const cards = createTestCards([
			{ themeText: "Theme 1", winnerTeamId: "red" },
			{ themeText: "Theme 3", winnerTeamId: "blue" },
		]);
		const { store } = createMatchStore({ cards }, { ...BANK, recentThemeIds: ["theme-2"] });

		const drafts = Array.from({ length: 10 }, () => createDraft(store, 1));

		expect(new Set(drafts.map((draft) => draft.cards[0]?.themeText))).toEqual(new Set(["Theme 2"]));
	});

	it("adds nothing to recentThemeIds", () => {
		const { store } = createTestStore(BANK);

		createDraft(store, 3);

		expect(store.getState().recentThemeIds).toEqual([]);
	});

	it.each<[string, (store: AppStore) => void]>([
		[
			"its theme is edited",
			(store) => saveTheme(store, { text: "Edited", categoryId: null }, createTestTheme()),
		],
		["its theme is deleted", (store) => deleteThemes(store, new Set(["theme-1"]))],
		[
			"its category is renamed",
			(store) => saveCategory(store, createTestCategory({ name: "Opera" }), createTestCategory()),
		],
		["its category is deleted", (store) => deleteCategory(store, "sung")],
	])("creates a card that keeps its text when %s", (_name, changeBank) => {
		const { store } = createTestStore(BANK);
		const draftId = createDraft(store, 3).id;

		changeBank(store);

		expect(getMatch(store, draftId).cards).toContainEqual(
			expect.objectContaining({ themeText: "Theme 1", categoryName: "Sung" }),
		);
	});
});

describe("duplicateMatch", () => {
	it("numbers a title that another match has", () => {
		const { store } = createMatchStore({ title: "Copy of Final" });

		const duplicateId = duplicateMatch(store, getMatch(store), "Copy of Final");

		expect(getMatch(store, duplicateId).title).toBe("Copy of Final 2");
	});
});
