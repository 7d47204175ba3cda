import { insertCard, updateCard } from "@/domain/card-list";
import { findCard, findRevealedCard, isBetweenCards, listDeckCards } from "@/domain/match-queries";
import type { Match } from "@/models/match";

export function revealTopCard(match: Match): Match {
	const [topCard] = listDeckCards(match);
	if (!topCard || !isBetweenCards(match) || findRevealedCard(match)) return match;
	return updateCard(match, topCard.id, { state: "revealed" });
}

export function discardRevealedCard(match: Match, nowMs: number): Match {
	const card = findRevealedCard(match);
	if (!card || !isBetweenCards(match)) return match;
	return updateCard(match, card.id, {
		state: "discarded",
		discardedAt: new Date(nowMs).toISOString(),
	});
}

/** Puts a discarded card at the bottom of the current period's deck. */
export function returnDiscardedCard(match: Match, cardId: string): Match {
	const card = findCard(match, cardId);
	if (card?.state !== "discarded" || match.status !== "in_progress") return match;
	return insertCard(match, {
		...card,
		state: "deck",
		period: match.currentPeriod,
		discardedAt: null,
	});
}
