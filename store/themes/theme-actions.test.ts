import { DEFAULT_SETTINGS } from "@/models/settings";
import {
	createTestCard,
	createTestCategory,
	createTestMatch,
	createTestSession,
	createTestTheme,
	createTestThemes,
} from "@/test/factories";
import { launchStore, listNoticeKeys } from "@/test/launch-store";
import { addStarterThemes, deleteCategory, deleteThemes, saveTheme } from "./theme-actions";

describe("addStarterThemes", () => {
	it("shows no notice in an empty bank", async () => {
		const { store } = await launchStore();

		addStarterThemes(store);

		expect(listNoticeKeys(store)).toEqual([]);
	});

	it("shows a notice instead of adding themes the second time", async () => {
		const { store } = await launchStore();
		addStarterThemes(store);
		const { themes, categories } = store.getState();

		addStarterThemes(store);

		expect(store.getState()).toMatchObject({ themes, categories });
		expect(listNoticeKeys(store)).toEqual(["themes.starterPresent"]);
	});

	it.each([
		["Libre", "system", "fr"],
		["Libre", "fr", "en"],
		["Free", "en", "fr"],
	] as const)(
		"starts with the category %s when language is %s on a device in %s",
		async (expectedName, language, deviceLanguageCode) => {
			const { store } = await launchStore(
				{ settings: { ...DEFAULT_SETTINGS, language } },
				{ languageCodes: [deviceLanguageCode] },
			);

			addStarterThemes(store);

			expect(store.getState().categories[0]?.name).toBe(expectedName);
		},
	);

	it("adds nothing and names the limit when the list does not fit", async () => {
		const { store } = await launchStore({ themes: createTestThemes(7400) });

		addStarterThemes(store);

		expect(store.getState().themes).toHaveLength(7400);
		expect(listNoticeKeys(store)).toEqual(["themes.limit.themeCount"]);
	});
});

describe("saveTheme", () => {
	it("keeps isHidden of an edited theme", async () => {
		const theme = createTestTheme({ isHidden: true });
		const { store } = await launchStore({ themes: [theme] });

		saveTheme(store, { text: "Low tide", categoryId: null }, theme);

		expect(store.getState().themes).toMatchObject([{ text: "Low tide", isHidden: true }]);
	});

	it.each([
		[true, 7499],
		[false, 7500],
	])("returns %s for a new theme in a bank of %i", async (expectedResult, themeCount) => {
		const { store } = await launchStore({ themes: createTestThemes(themeCount) });

		expect(saveTheme(store, { text: "Low tide", categoryId: null })).toBe(expectedResult);
	});

	it("names the size limit when the themes exceed 1.5 MB", async () => {
		const { store } = await launchStore({
			themes: createTestThemes(3100, { text: "é".repeat(200) }),
		});

		saveTheme(store, { text: "Low tide", categoryId: null });

		expect(store.getState().notices[0]?.messages).toEqual([
			{ key: "themes.limit.sizeBytes", values: { megabytes: 1.5 } },
		]);
	});

	it("removes an earlier Undo, which would drop the saved theme", async () => {
		const { store } = await launchStore({ themes: createTestThemes(1) });
		deleteThemes(store, new Set(["theme-1"]));

		saveTheme(store, { text: "Low tide", categoryId: null });

		expect(listNoticeKeys(store)).toEqual([]);
	});
});

describe("deleteThemes and deleteCategory", () => {
	it("keep the text of sessions and cards", async () => {
		const texts = { themeText: "The spare key", categoryName: "Sung" };
		const { store } = await launchStore({
			categories: [createTestCategory()],
			themes: [createTestTheme({ categoryId: "sung" })],
			sessionsByMonth: { "2027-01": [createTestSession(texts)] },
			matchesById: { "match-1": createTestMatch({ cards: [createTestCard(texts)] }) },
		});

		deleteThemes(store, new Set(["theme-1"]));
		deleteCategory(store, "sung");

		expect(store.getState()).toMatchObject({
			sessionsByMonth: { "2027-01": [texts] },
			matchesById: { "match-1": { cards: [texts] } },
		});
	});
});
