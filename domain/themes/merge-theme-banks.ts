import type { RandomSource } from "@/models/random-source";
import type { Category, Theme, ThemeBank } from "@/models/theme";
import { getCachedDuplicateKey, getDuplicateKey } from "../text";

export interface BankMerge {
	bank: ThemeBank;
	addedCategories: Category[];
	addedThemes: Theme[];
}

interface RowMerge<Row> {
	addedRows: Row[];
	/** Maps the id of each incoming row to the id of the row that now has its text. */
	mergedIds: Map<string | null, string>;
}

function mergeRows<Row extends { id: string }>(
	localRows: readonly Row[],
	incomingRows: readonly Row[],
	getText: (row: Row) => string,
	random: RandomSource,
): RowMerge<Row> {
	const idsByKey = new Map(localRows.map((row) => [getCachedDuplicateKey(getText(row)), row.id]));
	const usedIds = new Set(localRows.map((row) => row.id));
	const merge: RowMerge<Row> = { addedRows: [], mergedIds: new Map() };

	for (const row of incomingRows) {
		const key = getDuplicateKey(getText(row));
		let id = idsByKey.get(key);
		if (id === undefined) {
			// A row that was renamed after a backup has the id of its backed-up version.
			id = usedIds.has(row.id) ? random.createId() : row.id;
			idsByKey.set(key, id);
			usedIds.add(id);
			merge.addedRows.push({ ...row, id });
		}
		merge.mergedIds.set(row.id, id);
	}
	return merge;
}

/**
 * Adds the categories and themes of `incoming` whose text `local` lacks. No local row changes, and
 * a collection that gains no row keeps its reference, so it is not rewritten.
 */
export function mergeThemeBanks(
	local: ThemeBank,
	incoming: ThemeBank,
	random: RandomSource,
): BankMerge {
	const categoryMerge = mergeRows(
		local.categories,
		incoming.categories,
		(category) => category.name,
		random,
	);
	const incomingThemes = incoming.themes.map((theme) => ({
		...theme,
		categoryId: categoryMerge.mergedIds.get(theme.categoryId) ?? null,
	}));
	const addedThemes = mergeRows(
		local.themes,
		incomingThemes,
		(theme) => theme.text,
		random,
	).addedRows;
	const addedCategories = categoryMerge.addedRows;
	return {
		bank: {
			categories:
				addedCategories.length > 0 ? [...local.categories, ...addedCategories] : local.categories,
			themes: addedThemes.length > 0 ? [...addedThemes, ...local.themes] : local.themes,
		},
		addedCategories,
		addedThemes,
	};
}
