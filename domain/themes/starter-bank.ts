import englishStarterList from "@/assets/starter-themes/en.json";
import frenchStarterList from "@/assets/starter-themes/fr.json";
import type { Language } from "@/i18n/language";
import type { RandomSource } from "@/models/random-source";
import {
	BLANK_CATEGORY_INPUT,
	type CategoryInput,
	type Theme,
	type ThemeBank,
} from "@/models/theme";
import { getDuplicateKey } from "../text";

interface StarterList {
	categories: (CategoryInput & { themes: string[] })[];
}

const STARTER_LISTS: Record<Language, StarterList> = {
	en: englishStarterList,
	fr: frenchStarterList,
};

export function createStarterBank(
	language: Language,
	random: RandomSource,
	nowMs: number,
): ThemeBank {
	const createdAt = new Date(nowMs).toISOString();
	const bank: ThemeBank = { categories: [], themes: [] };
	for (const { themes: texts, ...category } of STARTER_LISTS[language].categories) {
		const categoryId = random.createId();
		bank.categories.push({ ...category, id: categoryId, createdAt });
		bank.themes.push(
			...texts.map((text) => ({ id: random.createId(), text, categoryId, createdAt })),
		);
	}
	return bank;
}

const STARTER_CATEGORIES = Object.values(STARTER_LISTS).flatMap((list) => list.categories);

const CATEGORY_KEYS_BY_THEME_TEXT = new Map<string, string[]>();
for (const { name, themes } of STARTER_CATEGORIES) {
	const categoryKey = getDuplicateKey(name);
	for (const text of themes) {
		const otherKeys = CATEGORY_KEYS_BY_THEME_TEXT.get(text) ?? [];
		CATEGORY_KEYS_BY_THEME_TEXT.set(text, [...otherKeys, categoryKey]);
	}
}

/** Returns true when `category` is still as a starter list, in either language, made it. */
export function isStarterCategory(category: CategoryInput): boolean {
	return STARTER_CATEGORIES.some(
		(starter) =>
			category.name === starter.name &&
			category.rule === starter.rule &&
			category.defaultDurationsSec.join() === starter.defaultDurationsSec.join() &&
			// A category that was added before the list gave it a minimum has the blank one.
			[starter, BLANK_CATEGORY_INPUT].some((row) => row.minPlayerCount === category.minPlayerCount),
	);
}

/**
 * Returns true when `theme` is still as a starter list, in either language, made it.
 * `categoryName` is the name of its category. The loss of a category is not an edit of the theme.
 */
export function isStarterTheme(theme: Theme, categoryName: string | undefined): boolean {
	const categoryKeys = CATEGORY_KEYS_BY_THEME_TEXT.get(theme.text);
	if (!categoryKeys || theme.isHidden !== undefined) return false;
	return categoryName === undefined || categoryKeys.includes(getDuplicateKey(categoryName));
}
