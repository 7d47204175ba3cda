import { getDuplicateKey } from "@/domain/text";
import { DEFAULT_DURATION_SEC } from "@/models/card";
import type { Category } from "@/models/theme";
import { findCategoryByName } from "./theme-bank";

/** Returns the category of a card, which keeps the name that the category had when it was written. */
export function findCardCategory(
	categories: readonly Category[],
	{ categoryName }: { categoryName: string | null },
): Category | undefined {
	if (categoryName === null) return undefined;
	const key = getDuplicateKey(categoryName);
	return (
		findCategoryByName(categories, categoryName) ??
		categories.find(({ formerNames }) => formerNames?.some((name) => getDuplicateKey(name) === key))
	);
}

/** Returns the default durations of `category`, or DEFAULT_DURATION_SEC when it has none. */
export function getDefaultDurationsSec(category: Category | null | undefined): number[] {
	return category?.defaultDurationsSec.length
		? category.defaultDurationsSec
		: [DEFAULT_DURATION_SEC];
}
