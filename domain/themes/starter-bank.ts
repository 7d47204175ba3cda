import type { Language } from "@/i18n/language";
import type { RandomSource } from "@/models/random-source";
import type { Category, Theme, ThemeBank } from "@/models/theme";
import { getDuplicateKey } from "../text";
import { addStarterThemes } from "./add-starter-themes";
import { STARTER_CATEGORIES } from "./starter-lists";

export function createStarterBank(
	language: Language,
	random: RandomSource,
	nowMs: number,
): ThemeBank {
	return addStarterThemes({ categories: [], themes: [] }, language, "all", random, nowMs);
}

const CATEGORY_KEYS_BY_THEME_TEXT = new Map<string, string[]>();
for (const { values, themes } of STARTER_CATEGORIES) {
	const categoryKey = getDuplicateKey(values.name);
	for (const text of themes.flatMap(({ knownTexts }) => knownTexts)) {
		const otherKeys = CATEGORY_KEYS_BY_THEME_TEXT.get(text) ?? [];
		CATEGORY_KEYS_BY_THEME_TEXT.set(text, [...otherKeys, categoryKey]);
	}
}

/** Returns true when `category` is still as a starter list, in any language and version, made it. */
export function isStarterCategory(category: Category): boolean {
	if (category.formerNames !== undefined) return false;
	return STARTER_CATEGORIES.some(
		({ values: starter }) =>
			category.name === starter.name &&
			category.rule === starter.rule &&
			category.defaultDurationsSec.join() === starter.defaultDurationsSec.join() &&
			category.minPlayerCount === starter.minPlayerCount,
	);
}

/**
 * Returns true when `theme` is still as a starter list, in any language and version, made it.
 * `categoryName` is the name of its category. The loss of a category is not an edit of the theme.
 */
export function isStarterTheme(theme: Theme, categoryName: string | undefined): boolean {
	const categoryKeys = CATEGORY_KEYS_BY_THEME_TEXT.get(theme.text);
	if (!categoryKeys || theme.isHidden !== undefined) return false;
	return categoryName === undefined || categoryKeys.includes(getDuplicateKey(categoryName));
}

const REWORDED_THEMES = STARTER_CATEGORIES.flatMap(({ themes }) => themes).filter(
	({ knownTexts }) => knownTexts.length > 1,
);

/**
 * Gives each reworded starter theme of `themes` the wording that it has in `localThemes`, so that
 * merging banks from two versions of the list does not double it.
 */
export function alignStarterWordings(
	themes: readonly Theme[],
	localThemes: readonly Theme[],
): Theme[] {
	const texts = new Set(themes.map(({ text }) => text));
	const localTexts = new Set(localThemes.map(({ text }) => text));
	const replacements = new Map<string, string>();
	for (const { knownTexts } of REWORDED_THEMES) {
		const text = knownTexts.find((known) => texts.has(known) && !localTexts.has(known));
		const localText = knownTexts.find((known) => localTexts.has(known) && !texts.has(known));
		if (text && localText) replacements.set(text, localText);
	}
	return themes.map((theme) => ({ ...theme, text: replacements.get(theme.text) ?? theme.text }));
}
