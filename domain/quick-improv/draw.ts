import { preferItems } from "@/domain/prefer-items";
import { pickRandom } from "@/domain/random";
import { isFreeCategory } from "@/domain/themes/free-category";
import { MAX_COUNT } from "@/models/limits";
import type { RandomSource } from "@/models/random-source";
import type { Category, Theme, ThemeBank } from "@/models/theme";

interface PoolRequest {
	/** null selects "Random". */
	categoryId: string | null;
	/** Applies to "Random" only. */
	excludedCategoryIds: readonly string[];
}

export interface DrawRequest extends PoolRequest {
	recentThemeIds: readonly string[];
	displayedThemeId: string | null;
}

export interface ThemeDraw {
	theme: Theme;
	category: Category | null;
}

/** Omits hidden themes. A category without themes of its own draws from the free themes. */
export function listDrawPool(bank: ThemeBank, request: PoolRequest): readonly Theme[] {
	const themes = bank.themes.filter((theme) => !theme.isHidden);
	if (request.categoryId === null) {
		const excludedIds = new Set<string | null>(request.excludedCategoryIds);
		return themes.filter((theme) => !excludedIds.has(theme.categoryId));
	}
	const ownThemes = themes.filter((theme) => theme.categoryId === request.categoryId);
	if (ownThemes.length > 0) return ownThemes;

	const freeIds = bank.categories.filter(({ name }) => isFreeCategory(name)).map(({ id }) => id);
	return themes.filter(({ categoryId }) => categoryId === null || freeIds.includes(categoryId));
}

/** Returns null when the pool is empty. */
export function drawTheme(
	bank: ThemeBank,
	request: DrawRequest,
	random: RandomSource,
): ThemeDraw | null {
	const pool = listDrawPool(bank, request);
	const recentIds = new Set(pool.length < MAX_COUNT.recentThemes ? [] : request.recentThemeIds);
	const otherThemes = preferItems(pool, ({ id }) => id !== request.displayedThemeId);
	const theme = pickRandom(
		preferItems(otherThemes, ({ id }) => !recentIds.has(id)),
		random,
	);
	if (!theme) return null;

	const categoryId = request.categoryId ?? theme.categoryId;
	const includedCategories = bank.categories.filter(
		({ id }) => !request.excludedCategoryIds.includes(id),
	);
	const category =
		bank.categories.find(({ id }) => id === categoryId) ?? pickRandom(includedCategories, random);
	return { theme, category: category ?? null };
}

export function addRecentThemeId(recentThemeIds: readonly string[], themeId: string): string[] {
	const otherIds = recentThemeIds.filter((id) => id !== themeId);
	return [themeId, ...otherIds].slice(0, MAX_COUNT.recentThemes);
}
