import { MAX_BYTES, MAX_COUNT } from "@/models/limits";
import type { Category, Theme, ThemeBank } from "@/models/theme";
import { getByteLength, getCachedDuplicateKey, getDuplicateKey } from "../text";

const MAX_FORMER_NAME_COUNT = 10;

export type BankLimit = "themeCount" | "categoryCount" | "sizeBytes";

export function findExceededLimit(bank: ThemeBank): BankLimit | null {
	if (bank.themes.length > MAX_COUNT.themes) return "themeCount";
	if (bank.categories.length > MAX_COUNT.categories) return "categoryCount";
	return getByteLength(JSON.stringify(bank.themes)) > MAX_BYTES.themeBank ? "sizeBytes" : null;
}

export function findThemeByText(themes: readonly Theme[], text: string): Theme | undefined {
	const key = getDuplicateKey(text);
	return themes.find((theme) => getCachedDuplicateKey(theme.text) === key);
}

export function findCategoryByName(
	categories: readonly Category[],
	name: string,
): Category | undefined {
	const key = getDuplicateKey(name);
	return categories.find((category) => getCachedDuplicateKey(category.name) === key);
}

/** Replaces the theme with the same id, or adds `theme` first so that it starts the list. */
export function saveTheme(bank: ThemeBank, theme: Theme): ThemeBank {
	const exists = bank.themes.some(({ id }) => id === theme.id);
	const themes = exists
		? bank.themes.map((row) => (row.id === theme.id ? theme : row))
		: [theme, ...bank.themes];
	return { ...bank, themes };
}

function addFormerName(category: Category, previous: Category): Category {
	const formerNames = new Set([previous.name, ...(previous.formerNames ?? [])]);
	formerNames.delete(category.name);
	if (formerNames.size === 0) return category;
	return { ...category, formerNames: [...formerNames].slice(0, MAX_FORMER_NAME_COUNT) };
}

/** A renamed category keeps its former names, which the cards already written still have. */
export function saveCategory(bank: ThemeBank, category: Category): ThemeBank {
	const exists = bank.categories.some(({ id }) => id === category.id);
	const categories = exists
		? bank.categories.map((row) => (row.id === category.id ? addFormerName(category, row) : row))
		: [...bank.categories, category];
	return { ...bank, categories };
}

export function deleteThemes(bank: ThemeBank, themeIds: ReadonlySet<string>): ThemeBank {
	return { ...bank, themes: bank.themes.filter((theme) => !themeIds.has(theme.id)) };
}

export function setThemesCategory(
	bank: ThemeBank,
	themeIds: ReadonlySet<string>,
	categoryId: string | null,
): ThemeBank {
	const themes = bank.themes.map((theme) =>
		themeIds.has(theme.id) ? { ...theme, categoryId } : theme,
	);
	return { ...bank, themes };
}

/** false is stored too, so that a restore treats it as an edit and does not hide the theme again. */
export function setThemeHidden(bank: ThemeBank, themeId: string, isHidden: boolean): ThemeBank {
	const themes = bank.themes.map((theme) =>
		theme.id === themeId ? { ...theme, isHidden } : theme,
	);
	return { ...bank, themes };
}

/** The category's themes stay in the bank, without a category. */
export function deleteCategory(bank: ThemeBank, categoryId: string): ThemeBank {
	return {
		categories: bank.categories.filter((category) => category.id !== categoryId),
		themes: bank.themes.map((theme) =>
			theme.categoryId === categoryId ? { ...theme, categoryId: null } : theme,
		),
	};
}

/** The null key counts the themes without a category. */
export function countThemesByCategory(themes: readonly Theme[]): Map<string | null, number> {
	const themeCounts = new Map<string | null, number>();
	for (const { categoryId } of themes) {
		themeCounts.set(categoryId, (themeCounts.get(categoryId) ?? 0) + 1);
	}
	return themeCounts;
}
