import { createCard, replaceCards } from "@/domain/card-list";
import { listOpenPeriods } from "@/domain/programme/programme";
import { getDuplicateKey } from "@/domain/text";
import type { CardContent } from "@/models/card";
import { MAX_COUNT } from "@/models/limits";
import type { Match } from "@/models/match";
import type { RandomSource } from "@/models/random-source";
import type { ImportedCard } from "./parse-card-list";

export type PlannedCard = ImportedCard & { period: number };

export interface CardImportPlan {
	addedCards: PlannedCard[];
	/** The cards that the match already has. */
	duplicateCards: ImportedCard[];
	/** When true, the cards must not be added. */
	exceedsLimit: boolean;
}

/** Returns the highest period that `cards` name, or 0 when they name none. */
export function getLastNamedPeriod(cards: readonly ImportedCard[]): number {
	return cards.reduce((lastPeriod, card) => Math.max(lastPeriod, card.period ?? 0), 0);
}

/** Two cards can share a theme, so the key has every announced field. */
function getCardKey(card: CardContent): string {
	const { nature, themeText, categoryName, players, playersLabel, durationsSec } = card;
	const fields = [nature, themeText, categoryName, players, playersLabel, durationsSec];
	return getDuplicateKey(JSON.stringify(fields));
}

/**
 * Gives each card its period: the one that the list names, or else an even share of the open ones.
 * A draft gains the periods that it lacks. In a match in progress, a card takes the nearest open one.
 */
export function planCardImport(match: Match, cards: readonly ImportedCard[]): CardImportPlan {
	const knownKeys = new Set(match.cards.filter((card) => card.themeText !== "").map(getCardKey));
	const isDuplicate = (card: ImportedCard): boolean => knownKeys.has(getCardKey(card.content));
	const newCards = cards.filter((card) => !isDuplicate(card));

	const openPeriods = listOpenPeriods(match);
	const firstPeriod = match.currentPeriod;
	const lastPeriod = match.status === "draft" ? Number.POSITIVE_INFINITY : Math.max(...openPeriods);
	const namesPeriods = getLastNamedPeriod(cards) > 0;

	const addedCards = newCards.map((card, cardIndex) => {
		const period = namesPeriods
			? Math.min(Math.max(card.period ?? firstPeriod, firstPeriod), lastPeriod)
			: firstPeriod + Math.floor((cardIndex * openPeriods.length) / newCards.length);
		return { ...card, period };
	});
	return {
		addedCards,
		duplicateCards: cards.filter(isDuplicate),
		exceedsLimit: match.cards.length + addedCards.length > MAX_COUNT.cardsPerMatch,
	};
}

/** Adds `cards` at the end of their periods. */
export function importCards(
	match: Match,
	cards: readonly ImportedCard[],
	random: RandomSource,
): Match {
	const { addedCards, exceedsLimit } = planCardImport(match, cards);
	if (match.status === "finished" || exceedsLimit || addedCards.length === 0) return match;

	const periods =
		match.status === "draft"
			? Math.max(match.periods, getLastNamedPeriod(addedCards))
			: match.periods;
	return replaceCards({ ...match, periods }, [
		...match.cards,
		...addedCards.map(({ content, period }) => createCard(content, random.createId(), period)),
	]);
}
