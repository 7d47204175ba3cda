import { isBlankCard, isEditable } from "@/domain/match-queries";
import { shuffleItems } from "@/domain/random";
import { findCardCategory } from "@/domain/themes/card-category";
import type { Card, Improvisation } from "@/models/card";
import type { Match } from "@/models/match";
import type { Category } from "@/models/theme";
import { hasDurations, hasEnoughPlayers } from "../card-content";
import { editCard } from "../programme";
import { countMissingFreeCards, isAllowedCategory } from "./free-share";
import type { GenerationContext } from "./generate";
import { createThemePool, type DrawContext, type DrawnTheme, type ThemePool } from "./theme-pool";

function drawInCardCategory(
	pool: ThemePool,
	card: Improvisation,
	{ bank }: DrawContext,
): DrawnTheme | undefined {
	const category = findCardCategory(bank.categories, card);
	return category ? pool.drawInCategory(category) : pool.drawFree();
}

/** Draws a theme in the category of `card` that neither it nor `match` has. Returns null if none is left. */
export function drawCardTheme(
	match: Match,
	card: Improvisation,
	context: DrawContext,
): string | null {
	const pool = createThemePool([...match.cards, card], context);
	return drawInCardCategory(pool, card, context)?.themeText ?? null;
}

/** Replaces only the theme of `card`. Returns `match` when no theme is left. */
export function redrawCard(match: Match, card: Card, context: DrawContext): Match {
	const themeText = drawCardTheme(match, card, context);
	return themeText === null ? match : editCard(match, card.id, { themeText });
}

/** The players and the durations of `card` are already set, so the category is chosen to suit them. */
function drawWithSuitedCategory(
	pool: ThemePool,
	card: Card,
	{ freeCardShare }: GenerationContext,
): DrawnTheme | undefined {
	const isPlayable = (category: Category): boolean =>
		isAllowedCategory(category, freeCardShare) && hasEnoughPlayers(card.players, category);
	return pool.drawWithCategory(isPlayable, [
		({ defaultDurationsSec }) => hasDurations(card, defaultDurationsSec),
		({ defaultDurationsSec }) => defaultDurationsSec.length === 0,
	]);
}

/** Gives each blank card a theme, and a category if it has none. No other field changes. */
export function fillBlankCards(match: Match, context: GenerationContext): Match {
	const pool = createThemePool(match.cards, context);
	const blankCards = match.cards.filter((card) => isBlankCard(card) && isEditable(match, card));
	const freeCardCount = countMissingFreeCards(
		match.cards,
		match.cards.length,
		context.freeCardShare,
	);
	const uncategorisedCards = blankCards.filter((card) => card.categoryName === null);
	const freeCards = shuffleItems(uncategorisedCards, context.random).slice(0, freeCardCount);

	return blankCards.reduce((filledMatch, card) => {
		const drawnTheme =
			card.categoryName !== null || freeCards.includes(card)
				? drawInCardCategory(pool, card, context)
				: drawWithSuitedCategory(pool, card, context);
		if (!drawnTheme) return filledMatch;
		return editCard(filledMatch, card.id, {
			themeText: drawnTheme.themeText,
			categoryName: card.categoryName ?? drawnTheme.category?.name ?? null,
		});
	}, match);
}
