import { isBlankCard, isEditable, isUnplayedCard, listPeriodCards } from "@/domain/match-queries";
import { getCachedDuplicateKey } from "@/domain/text";
import type { Card, CardContent } from "@/models/card";
import type { Match } from "@/models/match";
import type { RandomSource } from "@/models/random-source";
import { drawCardContent, type GenerationContext } from "./generation/generate";
import { addCard, listOpenPeriods } from "./programme";

/** Returns the first open period with fewer than `perPeriod` cards, else the one with the fewest. */
export function selectPeriodToFill(match: Match): number {
	const countCards = (period: number): number => listPeriodCards(match, period).length;
	const periods = listOpenPeriods(match);
	const fewestCount = Math.min(...periods.map(countCards));
	return (
		periods.find((period) => countCards(period) < match.perPeriod) ??
		periods.find((period) => countCards(period) === fewestCount) ??
		match.currentPeriod
	);
}

/** Adds each of `contents` to the period that `selectPeriodToFill` returns at that point. */
export function addCards(
	match: Match,
	contents: readonly CardContent[],
	random: RandomSource,
): Match {
	return contents.reduce(
		(filledMatch, content) =>
			addCard(filledMatch, content, random.createId(), selectPeriodToFill(filledMatch)),
		match,
	);
}

/** Adds a generated card of the rarer nature. Returns `match` when no theme is left. */
export function addDrawnCard(match: Match, context: GenerationContext): Match {
	const mixedCount = match.cards.filter((card) => card.nature === "mixed").length;
	const nature = mixedCount > match.cards.length / 2 ? "compared" : "mixed";
	const content = drawCardContent(match, nature, context);
	return isBlankCard(content) ? match : addCards(match, [content], context.random);
}

/** Returns the unplayed cards of `sourceMatch` that have a theme which `match` lacks. */
export function listReusableCards(sourceMatch: Match, match: Match): Card[] {
	const cards = sourceMatch.cards.filter((card) => isUnplayedCard(card) && !isBlankCard(card));
	if (cards.length === 0) return cards;
	const usedKeys = new Set(match.cards.map((card) => getCachedDuplicateKey(card.themeText)));
	return cards.filter((card) => !usedKeys.has(getCachedDuplicateKey(card.themeText)));
}

interface EditorTarget {
	period: number;
	/** undefined for a new card. */
	cardId: string | undefined;
}

/**
 * Returns the card to edit after the one with `cardId`: the next editable card, or a new one after
 * the last. A new card goes to the same period, or to the next once that has `perPeriod` cards.
 */
export function getNextEditorTarget(match: Match, { period, cardId }: EditorTarget): EditorTarget {
	const cardIndex = match.cards.findIndex(({ id }) => id === cardId);
	const laterCards = cardIndex === -1 ? [] : match.cards.slice(cardIndex + 1);
	const nextCard = laterCards.find((card) => isEditable(match, card));
	if (nextCard) return { period: nextCard.period, cardId: nextCard.id };

	const periodWithRoom = listOpenPeriods(match).find(
		(other) => other >= period && listPeriodCards(match, other).length < match.perPeriod,
	);
	return { period: periodWithRoom ?? period, cardId: undefined };
}
