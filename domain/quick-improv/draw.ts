import { pickRandom } from "@/domain/random";
import { MAX_COUNT } from "@/models/limits";
import type { RandomSource } from "@/models/random-source";
import type { Category, Theme, ThemeBank } from "@/models/theme";

export interface DrawRequest {
	/** null selects "Random". */
	categoryId: string | null;
	recentThemeIds: readonly string[];
	displayedThemeId: string | null;
}

export interface ThemeDraw {
	theme: Theme;
	category: Category | null;
}

/** A category without themes of its own draws from the themes without a category. */
export function listDrawPool(
	themes: readonly Theme[],
	categoryId: string | null,
): readonly Theme[] {
	if (categoryId === null) return themes;
	const ownThemes = themes.filter((theme) => theme.categoryId === categoryId);
	return ownThemes.length > 0 ? ownThemes : themes.filter((theme) => theme.categoryId === null);
}

/** Returns `themes` without `excludedIds`, or all of them when none would remain. */
function excludeThemes(
	themes: readonly Theme[],
	excludedIds: readonly (string | null)[],
): readonly Theme[] {
	const excludedIdSet = new Set(excludedIds);
	const remainingThemes = themes.filter((theme) => !excludedIdSet.has(theme.id));
	return remainingThemes.length > 0 ? remainingThemes : themes;
}

/** Returns null when the pool is empty. */
export function drawTheme(
	bank: ThemeBank,
	request: DrawRequest,
	random: RandomSource,
): ThemeDraw | null {
	const pool = listDrawPool(bank.themes, request.categoryId);
	const recentThemeIds = pool.length < MAX_COUNT.recentThemes ? [] : request.recentThemeIds;
	const candidates = excludeThemes(excludeThemes(pool, [request.displayedThemeId]), recentThemeIds);
	const theme = pickRandom(candidates, random);
	if (!theme) return null;

	const categoryId = request.categoryId ?? theme.categoryId;
	const category =
		bank.categories.find(({ id }) => id === categoryId) ?? pickRandom(bank.categories, random);
	return { theme, category: category ?? null };
}

export function addRecentThemeId(recentThemeIds: readonly string[], themeId: string): string[] {
	const otherIds = recentThemeIds.filter((id) => id !== themeId);
	return [themeId, ...otherIds].slice(0, MAX_COUNT.recentThemes);
}
