import { getDuplicateKey } from "@/domain/text";
import { type BankMerge, mergeThemeBanks } from "@/domain/themes/merge-theme-banks";
import { type BankLimit, findExceededLimit } from "@/domain/themes/theme-bank";
import type { RandomSource } from "@/models/random-source";
import { BLANK_CATEGORY_INPUT, type Category, type ThemeBank } from "@/models/theme";
import type { ImportedTheme } from "./parse-theme-list";

export interface ThemeImportPlan extends BankMerge {
	/** The texts that were skipped because the bank or an earlier entry has them. */
	duplicateTexts: string[];
	/** When set, `bank` must not be stored. */
	exceededLimit: BankLimit | null;
}

function createBank(
	importedThemes: readonly ImportedTheme[],
	random: RandomSource,
	nowMs: number,
): ThemeBank {
	const createdAt = new Date(nowMs).toISOString();
	const categoriesByName = new Map<string, Category>();

	function getOrCreateCategory(name: string): Category {
		const category = categoriesByName.get(name) ?? {
			...BLANK_CATEGORY_INPUT,
			id: random.createId(),
			name,
			createdAt,
		};
		categoriesByName.set(name, category);
		return category;
	}

	const themes = importedThemes.map(({ text, categoryName }) => ({
		id: random.createId(),
		text,
		categoryId: categoryName === null ? null : getOrCreateCategory(categoryName).id,
		createdAt,
	}));
	return { categories: [...categoriesByName.values()], themes };
}

export function planThemeImport(
	bank: ThemeBank,
	themes: readonly ImportedTheme[],
	random: RandomSource,
	nowMs: number,
): ThemeImportPlan {
	const knownKeys = new Set(bank.themes.map((theme) => getDuplicateKey(theme.text)));
	const newThemes: ImportedTheme[] = [];
	const duplicateTexts: string[] = [];

	// Duplicates are removed before the merge, which would otherwise add their categories.
	for (const theme of themes) {
		const key = getDuplicateKey(theme.text);
		if (knownKeys.has(key)) duplicateTexts.push(theme.text);
		else newThemes.push(theme);
		knownKeys.add(key);
	}

	const merge = mergeThemeBanks(bank, createBank(newThemes, random, nowMs), random);
	return { ...merge, duplicateTexts, exceededLimit: findExceededLimit(merge.bank) };
}
