import { insertCard, updateCard } from "@/domain/card-list";
import { findCard, findRevealedCard, isBetweenCards, listDeckCards } from "@/domain/match-queries";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { getNextLogTimestamp } from "./log-timestamp";
import { startPeriodCountdown } from "./period-countdown";

/** Reveals the top card. The first reveal of a period starts its countdown. */
export function revealCard(match: Match, nowMs: number): Match {
	const [topCard] = listDeckCards(match);
	if (!topCard || !isBetweenCards(match) || findRevealedCard(match)) return match;
	return updateCard(startPeriodCountdown(match, nowMs), topCard.id, { state: "revealed" });
}

export function returnRevealedCardToDeck(match: Match): Match {
	const card = findRevealedCard(match);
	return card ? updateCard(match, card.id, { state: "deck" }) : match;
}

/** Discards the revealed card. */
export function discardCard(match: Match, nowMs: number): Match {
	const card = findRevealedCard(match);
	if (!card || !isBetweenCards(match)) return match;
	return updateCard(match, card.id, {
		state: "discarded",
		discardedAt: getNextLogTimestamp(match, nowMs),
	});
}

/** Returns the face-down cards of every period, except the top card of the deck. */
export function listPlayNextCandidates(match: Match): Card[] {
	if (match.status !== "in_progress") return [];
	const [topCard] = listDeckCards(match);
	return match.cards.filter((card) => card.state === "deck" && card !== topCard);
}

/** Puts a face-down card of any period on top of the current period's deck. */
export function playCardNext(match: Match, cardId: string): Match {
	const card = listPlayNextCandidates(match).find(({ id }) => id === cardId);
	if (!card) return match;
	const [topCard] = listDeckCards(match);
	return insertCard(match, { ...card, period: match.currentPeriod }, topCard?.order);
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
