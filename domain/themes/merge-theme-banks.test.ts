import type { RandomSource } from "@/models/random-source";
import type { ThemeBank } from "@/models/theme";
import { createTestCategory, createTestTheme } from "@/test/factories";
import { type BankMerge, mergeThemeBanks } from "./merge-theme-banks";

const random: RandomSource = { drawIndex: () => 0, createId: () => "created-id" };
const localCategory = createTestCategory({ id: "sung", name: "Sung" });
const localTheme = createTestTheme({ id: "local-theme", text: "Grandad’s shed" });
const localBank: ThemeBank = { categories: [localCategory], themes: [localTheme] };

function mergeIntoLocalBank(incoming: Partial<ThemeBank>): BankMerge {
	return mergeThemeBanks(localBank, { categories: [], themes: [], ...incoming }, random);
}

describe("mergeThemeBanks", () => {
	it("adds new categories last and new themes first", () => {
		const category = createTestCategory({ id: "silent", name: "Silent" });
		const theme = createTestTheme({ text: "Low tide", categoryId: "silent" });

		expect(mergeIntoLocalBank({ categories: [category], themes: [theme] })).toEqual({
			bank: { categories: [localCategory, category], themes: [theme, localTheme] },
			addedCategories: [category],
			addedThemes: [theme],
		});
	});

	it("keeps the local row when texts differ only in case, space or apostrophe", () => {
		const { bank } = mergeIntoLocalBank({
			categories: [createTestCategory({ id: "other", name: "SUNG", defaultDurationsSec: [60] })],
			themes: [createTestTheme({ text: " grandad's  shed", categoryId: "other" })],
		});

		expect(bank).toEqual(localBank);
	});

	it.each(["categories", "themes"] as const)(
		"keeps the reference of unchanged %s",
		(collection) => {
			expect(mergeIntoLocalBank(localBank).bank[collection]).toBe(localBank[collection]);
		},
	);

	it("adds a text once when incoming repeats it", () => {
		const theme = createTestTheme({ text: "Low tide" });
		const duplicate = createTestTheme({ id: "theme-2", text: "LOW TIDE" });

		expect(mergeIntoLocalBank({ themes: [theme, duplicate] }).addedThemes).toEqual([theme]);
	});

	it("assigns a new theme to the local category with the same name", () => {
		const { addedThemes } = mergeIntoLocalBank({
			categories: [createTestCategory({ id: "other", name: "sung" })],
			themes: [createTestTheme({ categoryId: "other" })],
		});

		expect(addedThemes).toMatchObject([{ categoryId: "sung" }]);
	});

	it("clears a categoryId that incoming does not define", () => {
		const themes = [createTestTheme({ categoryId: "deleted" })];

		expect(mergeIntoLocalBank({ themes }).addedThemes).toMatchObject([{ categoryId: null }]);
	});

	it("creates an id for a new text whose id is in use", () => {
		const themes = [createTestTheme({ id: "local-theme", text: "Low tide" })];

		expect(mergeIntoLocalBank({ themes }).addedThemes).toMatchObject([{ id: "created-id" }]);
	});
});
