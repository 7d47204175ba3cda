import type { Card, CardContent } from "@/models/card";
import type { Match } from "@/models/match";

export function createCard(content: CardContent, cardId: string, period: number): Card {
	return {
		...content,
		id: cardId,
		period,
		order: 0,
		state: "deck",
		winnerTeamId: null,
		playedAt: null,
		discardedAt: null,
	};
}

/** Sorts `cards` by period, keeping their sequence within a period, and renumbers `order`. */
export function replaceCards(match: Match, cards: readonly Card[]): Match {
	const sortedCards = [...cards].sort((first, second) => first.period - second.period);
	const numberedCards = sortedCards.map((card, cardIndex) => {
		const order = cardIndex - sortedCards.findIndex(({ period }) => period === card.period);
		return card.order === order ? card : { ...card, order };
	});
	return { ...match, cards: numberedCards };
}

export function updateCard(match: Match, cardId: string, changes: Partial<Card>): Match {
	const cards = match.cards.map((card) => (card.id === cardId ? { ...card, ...changes } : card));
	return { ...match, cards };
}

/** Puts `card` at index `order` of its period, in place of any card with its id. The default is the end. */
export function insertCard(
	match: Match,
	card: Card,
	order: number = Number.POSITIVE_INFINITY,
): Match {
	const otherCards = match.cards.filter(({ id }) => id !== card.id);
	const periodCards = otherCards.filter(({ period }) => period === card.period);
	periodCards.splice(order, 0, card);
	return replaceCards(match, [
		...otherCards.filter(({ period }) => period !== card.period),
		...periodCards,
	]);
}
