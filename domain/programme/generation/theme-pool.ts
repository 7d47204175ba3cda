import { memoizeByReference } from "@/domain/memoize";
import { preferItems } from "@/domain/prefer-items";
import { pickRandom } from "@/domain/random";
import { getCachedDuplicateKey } from "@/domain/text";
import { findCardCategory } from "@/domain/themes/card-category";
import { isFreeCategory } from "@/domain/themes/free-category";
import type { PlayHistory } from "@/domain/themes/play-history";
import type { Improvisation } from "@/models/card";
import type { Match } from "@/models/match";
import type { RandomSource } from "@/models/random-source";
import type { Category, Theme, ThemeBank } from "@/models/theme";

export interface DrawContext {
	bank: ThemeBank;
	/** A played theme is drawn only to avoid a repeated category or a blank card. */
	playHistory: PlayHistory;
	random: RandomSource;
}

export interface DrawnTheme {
	themeText: string;
	category: Category | undefined;
}

type CategoryPredicate = (category: Category) => boolean;

/** Draws without replacement. Each function returns undefined when it has no theme left. */
export interface ThemePool {
	/** Draws a theme of `category`, else a free theme. */
	drawInCategory: (category: Category) => DrawnTheme | undefined;
	/** Draws a free theme, else any theme, for a card that is played without a constraint. */
	drawFree: () => DrawnTheme | undefined;
	/**
	 * Draws a theme with its own category, or with a drawn one when it has none. Categories are
	 * narrowed by `filter`, then to the unused ones, then by each of `preferences`; a step that would
	 * leave none is skipped.
	 */
	drawWithCategory: (
		filter: CategoryPredicate,
		preferences?: readonly CategoryPredicate[],
	) => DrawnTheme | undefined;
}

interface PoolEntry {
	text: string;
	key: string;
	categoryId: string | null;
}

const listPoolEntries = memoizeByReference((themes: Theme[]): PoolEntry[] =>
	themes
		.filter((theme) => !theme.isHidden)
		.map(({ text, categoryId }) => ({ text, categoryId, key: getCachedDuplicateKey(text) })),
);

function listUnusedEntries(themes: Theme[], cards: readonly Improvisation[]): PoolEntry[] {
	const usedKeys = new Set(cards.map((card) => getCachedDuplicateKey(card.themeText)));
	return listPoolEntries(themes).filter(({ key }) => !usedKeys.has(key));
}

export function hasUnusedTheme(match: Match, themes: Theme[]): boolean {
	return listUnusedEntries(themes, match.cards).length > 0;
}

/** Returns the pool of the themes that none of `cards` has. */
export function createThemePool(
	cards: readonly Improvisation[],
	{ bank, playHistory, random }: DrawContext,
): ThemePool {
	const categoriesById = new Map<string | null, Category>(
		bank.categories.map((category) => [category.id, category]),
	);
	const freeCategory = bank.categories.find(({ name }) => isFreeCategory(name));
	const usedCategories = new Set(cards.map((card) => findCardCategory(bank.categories, card)));
	let entries = listUnusedEntries(bank.themes, cards);

	function hasNoCategory({ categoryId }: PoolEntry): boolean {
		return !categoriesById.has(categoryId);
	}

	function isFree(entry: PoolEntry): boolean {
		return hasNoCategory(entry) || entry.categoryId === freeCategory?.id;
	}

	function takeEntry(candidates: readonly PoolEntry[]): PoolEntry | undefined {
		const unplayedEntries = preferItems(candidates, ({ key }) => !playHistory.has(key));
		const entry = pickRandom(unplayedEntries, random);
		entries = entries.filter(({ key }) => key !== entry?.key);
		return entry;
	}

	function listDrawableCategories(): readonly Category[] {
		if (entries.some(hasNoCategory)) return bank.categories;
		const categoryIds = new Set(entries.map(({ categoryId }) => categoryId));
		return bank.categories.filter(({ id }) => categoryIds.has(id));
	}

	return {
		drawInCategory(category) {
			const isOwn = ({ categoryId }: PoolEntry): boolean => categoryId === category.id;
			const candidates = entries.filter((entry) => isOwn(entry) || isFree(entry));
			const entry = takeEntry(preferItems(candidates, isOwn));
			return entry && { themeText: entry.text, category };
		},
		drawFree() {
			const entry = takeEntry(preferItems(entries, isFree));
			return entry && { themeText: entry.text, category: freeCategory };
		},
		drawWithCategory(filter, preferences = []) {
			const isUnused = (category: Category): boolean => !usedCategories.has(category);
			const categories = [filter, isUnused, ...preferences].reduce(
				preferItems,
				listDrawableCategories(),
			);
			const categoryIds = new Set<string | null>(categories.map(({ id }) => id));
			const entry = takeEntry(
				entries.filter((other) => hasNoCategory(other) || categoryIds.has(other.categoryId)),
			);
			if (!entry) return undefined;

			const category = categoriesById.get(entry.categoryId) ?? pickRandom(categories, random);
			usedCategories.add(category);
			return { themeText: entry.text, category };
		},
	};
}
