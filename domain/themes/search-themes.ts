import type { Theme, ThemeBank } from "@/models/theme";
import { memoizeByReference } from "../memoize";
import { getCachedSearchKey, getSearchKey, sortAlphabetically } from "../text";
import { findLastPlayedAt, type PlayHistory } from "./play-history";

export type CategoryFilter =
	{ kind: "all" } | { kind: "uncategorised" } | { kind: "category"; categoryId: string };

export interface ThemeFilter {
	category: CategoryFilter;
	status: "any" | "never_played" | "hidden";
}

export const NO_THEME_FILTER: ThemeFilter = { category: { kind: "all" }, status: "any" };

/** Returns the filter for the themes of `categoryId`, or for those without a category when it is null. */
export function createCategoryFilter(categoryId: string | null): CategoryFilter {
	return categoryId === null ? { kind: "uncategorised" } : { kind: "category", categoryId };
}

/** Returns true when `filter` lists only the themes of `categoryId`, which is null for no category. */
export function isFilteredBy(filter: CategoryFilter, categoryId: string | null): boolean {
	if (filter.kind === "category") return filter.categoryId === categoryId;
	return filter.kind === "uncategorised" && categoryId === null;
}

export function isFilterActive({ category, status }: ThemeFilter): boolean {
	return category.kind !== "all" || status !== "any";
}

export const sortThemes = memoizeByReference((themes: readonly Theme[]) =>
	sortAlphabetically(themes, (theme) => theme.text),
);

function hasStatus(theme: Theme, status: ThemeFilter["status"], history: PlayHistory): boolean {
	if (status === "never_played") return findLastPlayedAt(history, theme.text) === undefined;
	return status === "any" || theme.isHidden === true;
}

/**
 * Returns the themes that pass `filter`, in alphabetical order. Each word of `query` must be in the
 * theme's text or in the name of its category.
 */
export function searchThemes(
	bank: ThemeBank,
	query: string,
	filter: ThemeFilter,
	history: PlayHistory,
): Theme[] {
	const words = getSearchKey(query).split(" ").filter(Boolean);
	const nameKeysById = new Map<string | null, string>(
		bank.categories.map(({ id, name }) => [id, getCachedSearchKey(name)]),
	);
	const includesWord = ({ text, categoryId }: Theme, word: string): boolean | undefined =>
		getCachedSearchKey(text).includes(word) || nameKeysById.get(categoryId)?.includes(word);

	return sortThemes(bank.themes).filter(
		(theme) =>
			(filter.category.kind === "all" || isFilteredBy(filter.category, theme.categoryId)) &&
			words.every((word) => includesWord(theme, word)) &&
			hasStatus(theme, filter.status, history),
	);
}
