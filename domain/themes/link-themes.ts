import type { Category, Theme } from "@/models/theme";

/** Maps the id that a theme refers to, to the id of that category in the bank. */
type CategoryIdMap = ReadonlyMap<string, string>;

export function createCategoryIdMap(categories: readonly Category[]): CategoryIdMap {
	return new Map(categories.map(({ id }) => [id, id]));
}

function linkTheme(theme: Theme, categoryIds: CategoryIdMap): Theme {
	const linkedId = theme.categoryId ?? theme.missingCategoryId;
	if (linkedId === undefined) return theme;

	const categoryId = categoryIds.get(linkedId) ?? null;
	if (categoryId === theme.categoryId) return theme;
	const { missingCategoryId: _previousId, ...fields } = theme;
	return categoryId === null
		? { ...fields, categoryId, missingCategoryId: linkedId }
		: { ...fields, categoryId };
}

/**
 * Makes each `categoryId` null or the id of a category in the bank. A link to a missing category
 * moves to `missingCategoryId`, and back when the category returns. Returns `themes` itself when
 * no link changes.
 */
export function linkThemes(themes: Theme[], categoryIds: CategoryIdMap): Theme[] {
	const linkedThemes = themes.map((theme) => linkTheme(theme, categoryIds));
	return linkedThemes.some((theme, index) => theme !== themes[index]) ? linkedThemes : themes;
}
