import fc from "fast-check";
import { createSeededRandomSource } from "@/dev/seeded-random-source";
import { getDuplicateKey } from "@/domain/text";
import { createCategoryIdMap, linkThemes } from "@/domain/themes/link-themes";
import { createStarterBank } from "@/domain/themes/starter-bank";
import {
	deleteCategory,
	deleteThemes,
	saveCategory,
	saveTheme,
	setThemesCategory,
} from "@/domain/themes/theme-bank";
import type { Language } from "@/i18n/language";
import type { Category, Theme, ThemeBank } from "@/models/theme";
import { createTestCategory, createTestTheme, TEST_NOW_MS } from "@/test/factories";
import { createVersion1StarterBank } from "@/test/starter-bank-v1";
import { restoreThemeBank } from "./restore-theme-bank";

function createStarters(seed: number, language: Language = "en"): ThemeBank {
	return createStarterBank(language, createSeededRandomSource(seed), TEST_NOW_MS + seed);
}

function editCategory(bank: ThemeBank, index: number, changes: Partial<Category>): ThemeBank {
	return saveCategory(bank, { ...bank.categories[index], ...changes });
}

function editTheme(bank: ThemeBank, index: number, changes: Partial<Theme>): ThemeBank {
	return saveTheme(bank, { ...bank.themes[index], ...changes });
}

/** Returns `bank` as a launch reads it after the loss of `categoryId`. */
function loseCategory(bank: ThemeBank, categoryId: string): ThemeBank {
	const categories = bank.categories.filter(({ id }) => id !== categoryId);
	return { categories, themes: linkThemes(bank.themes, createCategoryIdMap(categories)) };
}

describe.each(["en", "fr"] as const)("a reorganised %s starter bank over a new one", (language) => {
	const starters = createStarters(1, language);
	const movedIds = new Set(starters.themes.slice(0, 173).map(({ id }) => id));
	const backup = setThemesCategory(
		saveCategory(
			editCategory(starters, 1, { rule: "Hum it.", defaultDurationsSec: [45] }),
			createTestCategory({ id: "league", name: "League" }),
		),
		movedIds,
		"league",
	);
	const { bank, counts } = restoreThemeBank(createStarters(2, language), backup);

	it("moves the themes to the backup's category", () => {
		expect(bank.themes.filter(({ categoryId }) => categoryId === "league")).toHaveLength(173);
	});

	it("takes the backup's rule and duration", () => {
		expect(bank.categories[1]).toMatchObject({ rule: "Hum it.", defaultDurationsSec: [45] });
	});

	it("counts the added and changed rows", () => {
		expect(counts).toEqual({
			categories: { added: 1, changed: 1, kept: 0 },
			themes: { added: 0, changed: 173, kept: 0 },
		});
	});
});

describe("banks from two versions of the starter list", () => {
	const earlierBank = createVersion1StarterBank("en");

	it.each([
		["version 1 over version 2", createStarters(1), earlierBank],
		["version 2 over version 1", earlierBank, createStarters(1)],
	])("have 800 themes after restoring %s", (_description, local, backup) => {
		expect(restoreThemeBank(local, backup).bank.themes).toHaveLength(800);
	});

	it("keep the minPlayerCount of a category after restoring version 1 over version 2", () => {
		const { categories } = restoreThemeBank(createStarters(1), earlierBank).bank;

		expect(categories.find(({ name }) => name === "Sports commentary")?.minPlayerCount).toBe(3);
	});
});

describe("a starter row", () => {
	const starters = createStarters(1);

	it("takes isHidden from the backup", () => {
		const backup = editTheme(starters, 0, { isHidden: true });

		expect(restoreThemeBank(createStarters(2), backup).bank.themes[0].isHidden).toBe(true);
	});

	it("takes the new name of the backup row with its id", () => {
		const backup = editCategory(starters, 1, { name: "Musical" });

		expect(restoreThemeBank(starters, backup).bank.categories).toEqual(backup.categories);
	});

	it("does not take a name that another row has", () => {
		const local = saveCategory(starters, createTestCategory({ id: "own", name: "Musical" }));
		const backup = editCategory(starters, 1, { name: "MUSICAL", rule: "Hum it." });

		expect(restoreThemeBank(local, backup).bank.categories[1]).toMatchObject({
			name: "Sung",
			rule: "Hum it.",
		});
	});

	it("leaves its former name to a new row of the backup", () => {
		const backup = saveCategory(
			editCategory(starters, 1, { name: "Musical" }),
			createTestCategory({ id: "new", name: "Sung" }),
		);

		expect(restoreThemeBank(starters, backup).bank.categories).toEqual(backup.categories);
	});

	it("keeps its category when the backup's was missing", () => {
		const backup = loseCategory(starters, starters.categories[0].id);

		expect(restoreThemeBank(starters, backup).bank.themes).toBe(starters.themes);
	});
});

describe("a row that was edited on the device", () => {
	const backup = createStarters(1);

	it("is counted as kept, and not doubled, after a rename", () => {
		const local = editTheme(editCategory(backup, 1, { name: "Musical" }), 0, { text: "Budge up" });

		const { bank, counts } = restoreThemeBank(local, backup);

		expect(bank).toEqual(local);
		expect(counts).toEqual({
			categories: { added: 0, changed: 0, kept: 1 },
			themes: { added: 0, changed: 0, kept: 1 },
		});
	});

	it.each<[string, Partial<Theme>]>([
		["moved", { categoryId: backup.categories[2].id }],
		["hidden", { isHidden: true }],
	])("stays %s", (_edit, changes) => {
		const local = editTheme(backup, 0, changes);

		expect(restoreThemeBank(local, backup).bank.themes).toBe(local.themes);
	});

	it("keeps a minPlayerCount that was lowered to 1", () => {
		const index = backup.categories.findIndex(({ name }) => name === "Sports commentary");
		const local = editCategory(backup, index, { minPlayerCount: 1 });

		expect(restoreThemeBank(local, backup).bank.categories[index].minPlayerCount).toBe(1);
	});

	it("keeps the formerNames of a category that was renamed and renamed back", () => {
		const local = editCategory(editCategory(backup, 1, { name: "Musical" }), 1, { name: "Sung" });

		expect(restoreThemeBank(local, backup).bank.categories[1].formerNames).toEqual(["Musical"]);
	});
});

describe("a theme without its category", () => {
	const categories = [createTestCategory()];
	const backup = { categories, themes: [createTestTheme({ categoryId: "sung" })] };

	it.each([
		["deleted", deleteCategory],
		["lost", loseCategory],
	])("returns to a %s category", (_cause, dropCategory) => {
		const { bank, counts } = restoreThemeBank(dropCategory(backup, "sung"), backup);

		expect(bank).toEqual(backup);
		expect(counts.themes.changed).toBe(1);
	});

	it("is counted once when it was also reworded", () => {
		const local = editTheme(loseCategory(backup, "sung"), 0, { text: "The lost key" });

		expect(restoreThemeBank(local, backup).counts.themes).toEqual({
			added: 0,
			changed: 1,
			kept: 0,
		});
	});

	it("returns to its lost category when the backup lacks the theme", () => {
		const { bank } = restoreThemeBank(loseCategory(backup, "sung"), { categories, themes: [] });

		expect(bank).toEqual(backup);
	});

	it("joins the category that was created again under the lost one's name", () => {
		const local = saveCategory(loseCategory(backup, "sung"), createTestCategory({ id: "new" }));

		expect(restoreThemeBank(local, backup).bank.themes).toMatchObject([{ categoryId: "new" }]);
	});

	it("keeps its link while the backup has no category for it", () => {
		const { bank } = restoreThemeBank(loseCategory(backup, "sung"), deleteCategory(backup, "sung"));

		expect(bank.themes).toMatchObject([{ categoryId: null, missingCategoryId: "sung" }]);
	});
});

describe("any backup over any bank", () => {
	const PARAMETERS = { seed: 10, numRuns: 500 };

	/** Returns three starter categories with two themes each. */
	function createSmallStarters(seed: number, language: Language): ThemeBank {
		const bank = createStarters(seed, language);
		const categories = bank.categories.slice(0, 3);
		const themes = categories.flatMap(({ id }) =>
			bank.themes.filter(({ categoryId }) => categoryId === id).slice(0, 2),
		);
		return { categories, themes };
	}

	// Two banks from the same entry share their ids, and two in the same language share their texts.
	const INITIAL_BANKS = [
		createSmallStarters(1, "en"),
		createSmallStarters(2, "en"),
		createSmallStarters(3, "fr"),
		{ categories: [], themes: [] },
	];
	const STARTER_ROWS = INITIAL_BANKS.flatMap((bank) => [...bank.categories, ...bank.themes]);
	const TEXTS = ["Fog", "FOG", "Mist", "Rain"];

	type Edit = (bank: ThemeBank, row: { index: number; id: string; text: string }) => ThemeBank;

	const EDITS: Edit[] = [
		(bank, { id, text }) => saveCategory(bank, createTestCategory({ id, name: text })),
		(bank, { id, text }) => saveTheme(bank, createTestTheme({ id, text })),
		(bank, { index, text }) => editCategory(bank, index, { name: text }),
		(bank, { index, text }) => editCategory(bank, index, { rule: text }),
		(bank, { index, text }) => editTheme(bank, index, { text }),
		(bank, { index }) => editTheme(bank, index, { isHidden: true }),
		(bank, { index }) => editTheme(bank, index, { categoryId: bank.categories.at(-1)?.id ?? null }),
		(bank, { index }) => deleteThemes(bank, new Set([bank.themes[index]?.id])),
		(bank, { index }) => deleteCategory(bank, bank.categories[index]?.id),
		(bank, { index }) => loseCategory(bank, bank.categories[index]?.id),
	];

	function listKeys(rows: (Category | Theme)[]): string[] {
		return rows.map((row) => getDuplicateKey("name" in row ? row.name : row.text));
	}

	function isValidBank(bank: ThemeBank): boolean {
		return [bank.categories, bank.themes].every(
			(rows) => rows.every(({ id }) => id) && new Set(listKeys(rows)).size === rows.length,
		);
	}

	const editArbitrary = fc.record({
		applyEdit: fc.constantFrom(...EDITS),
		index: fc.nat(5),
		id: fc.constantFrom("a", "b", "constructor"),
		text: fc.constantFrom(...TEXTS),
	});
	const bankArbitrary = fc
		.tuple(fc.constantFrom(...INITIAL_BANKS), fc.array(editArbitrary, { maxLength: 12 }))
		.map(([initialBank, edits]) =>
			edits.reduce((bank, { applyEdit, ...row }) => {
				const editedBank = applyEdit(bank, row);
				return isValidBank(editedBank) ? editedBank : bank;
			}, initialBank),
		);

	function assertProperty(check: (local: ThemeBank, backup: ThemeBank, bank: ThemeBank) => void) {
		const property = fc.property(bankArbitrary, bankArbitrary, (local, backup) =>
			check(local, backup, restoreThemeBank(local, backup).bank),
		);
		fc.assert(property, PARAMETERS);
	}

	it.each(["categories", "themes"] as const)("loses none of the device's %s", (name) => {
		assertProperty((local, _backup, bank) => {
			const ids = bank[name].map(({ id }) => id);

			expect(local[name].filter(({ id }) => !ids.includes(id))).toEqual([]);
		});
	});

	it.each(["categories", "themes"] as const)(
		"has each of the backup's %s, by id or text",
		(name) => {
			assertProperty((_local, backup, bank) => {
				const identifiers = [...bank[name].map(({ id }) => id), ...listKeys(bank[name])];
				const lostRows = backup[name].filter(
					(row) => !identifiers.includes(row.id) && !identifiers.includes(listKeys([row])[0]),
				);

				expect(lostRows).toEqual([]);
			});
		},
	);

	it("repeats no text, and links each theme to a category of the bank or to none", () => {
		assertProperty((_local, _backup, bank) => {
			const categoryIds = [null, ...bank.categories.map(({ id }) => id)];

			expect(isValidBank(bank)).toBe(true);
			expect(bank.themes.filter(({ categoryId }) => !categoryIds.includes(categoryId))).toEqual([]);
		});
	});

	it("keeps every edit of a category", () => {
		assertProperty((local, _backup, bank) => {
			const editedCategories = local.categories.filter((row) => !STARTER_ROWS.includes(row));

			expect(bank.categories).toEqual(expect.arrayContaining(editedCategories));
		});
	});

	it("keeps every edit of a theme", () => {
		assertProperty((local, _backup, bank) => {
			for (const { id, text, isHidden, categoryId } of local.themes) {
				const starter = INITIAL_BANKS.flatMap(({ themes }) => themes).find((row) => row.id === id);
				const isMoved = categoryId !== null && categoryId !== starter?.categoryId;
				if (text === starter?.text && !isHidden && !isMoved) continue;

				const theme = bank.themes.find((row) => row.id === id);
				expect([theme?.text, theme?.isHidden]).toEqual([text, isHidden]);
				if (categoryId !== null) expect(theme?.categoryId).toBe(categoryId);
			}
		});
	});

	it("changes nothing the second time", () => {
		assertProperty((_local, backup, bank) => {
			const secondBank = restoreThemeBank(bank, backup).bank;

			expect(secondBank.categories).toBe(bank.categories);
			expect(secondBank.themes).toBe(bank.themes);
		});
	});
});
