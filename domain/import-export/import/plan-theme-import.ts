import { hasEqualFields } from "@/domain/equal-fields";
import { getCachedDuplicateKey, getDuplicateKey } from "@/domain/text";
import { type BankLimit, findExceededLimit } from "@/domain/themes/theme-bank";
import type { RandomSource } from "@/models/random-source";
import {
	BLANK_CATEGORY_INPUT,
	type Category,
	type CategoryInput,
	type Theme,
	type ThemeBank,
} from "@/models/theme";
import type { ThemeList } from "./parse-theme-list";

export interface ThemeImportPlan {
	bank: ThemeBank;
	addedThemes: Theme[];
	addedCategories: Category[];
	/** Themes of the bank that had no category, and take the list's. */
	categorisedThemes: Theme[];
	/** Categories of the bank that take a rule, default durations or a minimum that they lacked. */
	completedCategories: Category[];
	/** The themes and categories that the bank has, and to which the list adds nothing. */
	duplicateTexts: string[];
	/** When set, `bank` must not be stored. */
	exceededLimit: BankLimit | null;
}

/** Returns `category` with the details of `input` that it lacks, or null when there are none. */
function completeCategory(category: Category, input: CategoryInput): Category | null {
	const { rule, defaultDurationsSec, minPlayerCount } = category;
	const hasMinimum = minPlayerCount !== BLANK_CATEGORY_INPUT.minPlayerCount;
	const completedCategory = {
		...category,
		rule: rule || input.rule,
		defaultDurationsSec:
			defaultDurationsSec.length > 0 ? defaultDurationsSec : input.defaultDurationsSec,
		minPlayerCount: hasMinimum ? minPlayerCount : input.minPlayerCount,
	};
	return hasEqualFields(completedCategory, category) ? null : completedCategory;
}

function replaceRows<Row extends { id: string }>(rows: Row[], changedRows: Row[]): Row[] {
	const changedRowsById = new Map(changedRows.map((row) => [row.id, row]));
	return rows.map((row) => changedRowsById.get(row.id) ?? row);
}

/** Adds what `bank` lacks and overwrites nothing. The texts within `list` must be distinct. */
export function planThemeImport(
	bank: ThemeBank,
	list: Pick<ThemeList, "themes" | "categories">,
	random: RandomSource,
	nowMs: number,
): ThemeImportPlan {
	const createdAt = new Date(nowMs).toISOString();
	const themesByKey = new Map(
		bank.themes.map((theme) => [getCachedDuplicateKey(theme.text), theme]),
	);
	const categoriesByKey = new Map(bank.categories.map((row) => [getDuplicateKey(row.name), row]));
	const categoryIds = new Set<string | null>(bank.categories.map(({ id }) => id));
	const addedThemes: Theme[] = [];
	const addedCategories: Category[] = [];
	const categorisedThemes: Theme[] = [];
	const completedCategories: Category[] = [];
	const duplicateTexts: string[] = [];

	function addCategory(input: CategoryInput): Category {
		const category = { ...input, id: random.createId(), createdAt };
		categoriesByKey.set(getDuplicateKey(input.name), category);
		addedCategories.push(category);
		return category;
	}

	function getOrAddCategoryId(name: string | null): string | null {
		if (name === null) return null;
		const category = categoriesByKey.get(getDuplicateKey(name));
		return (category ?? addCategory({ ...BLANK_CATEGORY_INPUT, name })).id;
	}

	for (const input of list.categories) {
		const knownCategory = categoriesByKey.get(getDuplicateKey(input.name));
		const completedCategory = knownCategory && completeCategory(knownCategory, input);
		if (!knownCategory) addCategory(input);
		else if (completedCategory) completedCategories.push(completedCategory);
		else duplicateTexts.push(input.name);
	}

	for (const { categoryName, ...theme } of list.themes) {
		const knownTheme = themesByKey.get(getDuplicateKey(theme.text));
		if (!knownTheme) {
			const categoryId = getOrAddCategoryId(categoryName);
			addedThemes.push({ id: random.createId(), ...theme, categoryId, createdAt });
		} else if (categoryName !== null && !categoryIds.has(knownTheme.categoryId)) {
			categorisedThemes.push({ ...knownTheme, categoryId: getOrAddCategoryId(categoryName) });
		} else {
			duplicateTexts.push(theme.text);
		}
	}

	const plannedBank = {
		categories: [...replaceRows(bank.categories, completedCategories), ...addedCategories],
		themes: [...addedThemes, ...replaceRows(bank.themes, categorisedThemes)],
	};
	return {
		bank: plannedBank,
		addedThemes,
		addedCategories,
		categorisedThemes,
		completedCategories,
		duplicateTexts,
		exceededLimit: findExceededLimit(plannedBank),
	};
}
