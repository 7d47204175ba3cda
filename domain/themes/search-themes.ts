import type { Theme } from "@/models/theme";
import { memoizeByReference } from "../memoize";
import { getSearchKey } from "../text";

/** A category id, null for the themes without a category, or undefined for all themes. */
export type CategoryFilter = string | null | undefined;

const createSearchIndex = memoizeByReference((themes: readonly Theme[]) =>
	themes.map((theme) => ({ theme, searchKey: getSearchKey(theme.text) })),
);

/** Returns the themes that pass `categoryFilter` and contain every word of `query`. */
export function searchThemes(
	themes: readonly Theme[],
	query: string,
	categoryFilter: CategoryFilter,
): Theme[] {
	const words = getSearchKey(query).split(" ");
	return createSearchIndex(themes)
		.filter(
			({ theme, searchKey }) =>
				(categoryFilter === undefined || theme.categoryId === categoryFilter) &&
				words.every((word) => searchKey.includes(word)),
		)
		.map(({ theme }) => theme);
}
