import type { Language } from "@/i18n/language";
import type { RandomSource } from "@/models/random-source";
import type { Category, Theme, ThemeBank } from "@/models/theme";
import { getCachedDuplicateKey } from "../text";
import { findCardCategory } from "./card-category";
import {
	LATEST_LIST_VERSION,
	STARTER_LISTS,
	type StarterCategory,
	type StarterTheme,
} from "./starter-lists";

/**
 * "new" adds the rows of the list versions that the bank never received, so the user's edits and
 * deletions stay. "all" adds every row that the bank lacks.
 */
export type StarterScope = "new" | "all";

interface StarterSelection {
	/** The version of the starter list that the bank is taken to have; 0 for none. */
	bankListVersion: number;
	themes: Set<StarterTheme>;
}

/** A renamed category is found by a former name or, if it has none stored, by its rule. */
function findStarterCategory(bank: ThemeBank, { values }: StarterCategory): Category | undefined {
	return (
		findCardCategory(bank.categories, { categoryName: values.name }) ??
		bank.categories.find(({ rule }) => rule === values.rule)
	);
}

/**
 * Nothing records the version, so it is inferred from the rows. The latest version needs most of its
 * themes, since a large bank has some of them by coincidence. For the first, one row is enough.
 */
function inferListVersion(
	bank: ThemeBank,
	list: StarterCategory[],
	isPresent: (theme: StarterTheme) => boolean,
): number {
	if (bank.themes.length === 0) return 0;
	const themes = list.flatMap((category) => category.themes);
	const latestThemes = themes.filter(({ listVersion }) => listVersion === LATEST_LIST_VERSION);
	if (latestThemes.filter(isPresent).length > latestThemes.length / 2) return LATEST_LIST_VERSION;

	const hasEarlierRow =
		themes.some((theme) => theme.listVersion === 1 && isPresent(theme)) ||
		list.some(
			({ listVersion, values }) =>
				listVersion === 1 && bank.categories.some(({ rule }) => rule === values.rule),
		);
	return hasEarlierRow ? 1 : 0;
}

function selectThemes(bank: ThemeBank, language: Language, scope: StarterScope): StarterSelection {
	const list = STARTER_LISTS[language];
	const bankKeys = new Set(bank.themes.map(({ text }) => getCachedDuplicateKey(text)));
	const isPresent = ({ knownTexts }: StarterTheme): boolean =>
		knownTexts.some((text) => bankKeys.has(getCachedDuplicateKey(text)));

	const bankListVersion = scope === "all" ? 0 : inferListVersion(bank, list, isPresent);
	const themes = list
		.flatMap((category) => category.themes)
		.filter((theme) => theme.listVersion > bankListVersion && !isPresent(theme));
	return { bankListVersion, themes: new Set(themes) };
}

/** Returns the number of themes that `addStarterThemes` would add. */
export function countStarterThemesToAdd(
	bank: ThemeBank,
	language: Language,
	scope: StarterScope,
): number {
	return selectThemes(bank, language, scope).themes.size;
}

/** Changes no row of `bank`. A new theme of a category that the user deleted has no category. */
export function addStarterThemes(
	bank: ThemeBank,
	language: Language,
	scope: StarterScope,
	random: RandomSource,
	nowMs: number,
): ThemeBank {
	const selection = selectThemes(bank, language, scope);
	const createdAt = new Date(nowMs).toISOString();
	const categories = [...bank.categories];
	const themes: Theme[] = [...bank.themes];

	for (const starterCategory of STARTER_LISTS[language]) {
		let category = findStarterCategory(bank, starterCategory);
		if (!category && starterCategory.listVersion > selection.bankListVersion) {
			category = { ...starterCategory.values, id: random.createId(), createdAt };
			categories.push(category);
		}
		for (const { text } of starterCategory.themes.filter((theme) => selection.themes.has(theme))) {
			themes.push({ id: random.createId(), text, categoryId: category?.id ?? null, createdAt });
		}
	}
	return { categories, themes };
}
