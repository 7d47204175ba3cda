import { createCategoryIdMap, linkThemes } from "@/domain/themes/link-themes";
import {
	alignStarterWordings,
	isStarterCategory,
	isStarterTheme,
} from "@/domain/themes/starter-bank";
import type { Category, Theme, ThemeBank } from "@/models/theme";
import { countRestoredRows, type RestoreCounts, type RowRules, restoreRows } from "./restore-rows";

export interface RestoredBank {
	/** A collection that does not change keeps its reference. */
	bank: ThemeBank;
	counts: Record<keyof ThemeBank, RestoreCounts>;
	/** Maps the id of each backup row to its id in `bank`. */
	restoredIds: Record<keyof ThemeBank, ReadonlyMap<string, string>>;
}

const CATEGORY_RULES: RowRules<Category> = {
	getText: (category) => category.name,
	setText: (category, name) => ({ ...category, name }),
	selectValues: (localCategory, backupCategory) =>
		isStarterCategory(localCategory) ? backupCategory : localCategory,
};

function selectThemeValues(localTheme: Theme, backupTheme: Theme, isStarter: boolean): Theme {
	const isBackupCategoryMissing =
		backupTheme.categoryId === null && backupTheme.missingCategoryId !== undefined;
	const takesCategory =
		localTheme.categoryId === null
			? backupTheme.categoryId !== null
			: isStarter && !isBackupCategoryMissing;
	const { categoryId, missingCategoryId } = takesCategory ? backupTheme : localTheme;
	return { ...(isStarter ? backupTheme : localTheme), categoryId, missingCategoryId };
}

function createThemeRules(categories: readonly Category[]): RowRules<Theme> {
	const categoryNames = new Map<string | null, string>(
		categories.map(({ id, name }) => [id, name]),
	);
	return {
		getText: (theme) => theme.text,
		setText: (theme, text) => ({ ...theme, text }),
		selectValues(localTheme, backupTheme) {
			const isStarter = isStarterTheme(localTheme, categoryNames.get(localTheme.categoryId));
			return selectThemeValues(localTheme, backupTheme, isStarter);
		},
	};
}

function hasChanges({ added, changed }: RestoreCounts): boolean {
	return added + changed > 0;
}

/**
 * Merges `backup` into `local`. A row that is still as the starter list made it takes the backup's
 * values, and a theme without a category takes the backup's category. Any other row stays as it is.
 */
export function restoreThemeBank(local: ThemeBank, backup: ThemeBank): RestoredBank {
	const categories = restoreRows(local.categories, backup.categories, CATEGORY_RULES);
	const categoryIds = new Map([
		...createCategoryIdMap(local.categories),
		...categories.restoredIds,
	]);

	const linkedThemes = linkThemes(local.themes, categoryIds);
	const themes = restoreRows(
		linkedThemes,
		linkThemes(alignStarterWordings(backup.themes, local.themes), categoryIds),
		createThemeRules([...local.categories, ...categories.addedRows]),
	);
	const categoryCounts = countRestoredRows(local.categories, categories);
	// Compared with the unlinked themes, so that one whose missing category returns counts as changed.
	const themeCounts = countRestoredRows(local.themes, themes);

	return {
		bank: {
			categories: hasChanges(categoryCounts)
				? [...categories.updatedRows, ...categories.addedRows]
				: local.categories,
			themes: hasChanges(themeCounts) ? [...themes.addedRows, ...themes.updatedRows] : local.themes,
		},
		counts: { categories: categoryCounts, themes: themeCounts },
		restoredIds: { categories: categories.restoredIds, themes: themes.restoredIds },
	};
}
