import { createCard, insertCard, replaceCards, updateCard } from "@/domain/card-list";
import { findCard, isEditable, listPeriodCards, listPeriods } from "@/domain/match-queries";
import type { Card, CardContent } from "@/models/card";
import { MAX_COUNT } from "@/models/limits";
import type { Match } from "@/models/match";

export interface CardPosition {
	period: number;
	/** Zero-based index within the period; the end when omitted. */
	order?: number;
}

function findEditableCard(match: Match, cardId: string): Card | undefined {
	const card = findCard(match, cardId);
	return card && isEditable(match, card) ? card : undefined;
}

/** Returns the periods that can still receive a card: the current one and those after it. */
export function listOpenPeriods(match: Match): number[] {
	if (match.status === "finished") return [];
	return listPeriods(match).filter((period) => period >= match.currentPeriod);
}

export function listMoveTargets(match: Match, card: Card): number[] {
	return listOpenPeriods(match).filter((period) => period !== card.period);
}

export function canAddCard(match: Match): boolean {
	return match.cards.length < MAX_COUNT.cardsPerMatch;
}

export function addCard(match: Match, content: CardContent, cardId: string, period: number): Match {
	if (!canAddCard(match) || !listOpenPeriods(match).includes(period)) return match;
	return insertCard(match, createCard(content, cardId, period));
}

export function editCard(match: Match, cardId: string, content: Partial<CardContent>): Match {
	return findEditableCard(match, cardId) ? updateCard(match, cardId, content) : match;
}

export function deleteCard(match: Match, cardId: string): Match {
	if (!findEditableCard(match, cardId)) return match;
	return replaceCards(
		match,
		match.cards.filter((card) => card.id !== cardId),
	);
}

/** A card that changes period returns to the deck. A period that has ended accepts no card. */
export function moveCard(match: Match, cardId: string, { period, order }: CardPosition): Match {
	const card = findEditableCard(match, cardId);
	if (!card || !listOpenPeriods(match).includes(period)) return match;
	const state = period === card.period ? card.state : "deck";
	return insertCard(match, { ...card, period, state }, order);
}

/**
 * Returns the position one row above or below `card`, across a period boundary if needed, or null
 * when that position is not in an open period.
 */
export function getAdjacentPosition(
	match: Match,
	card: Card,
	direction: "up" | "down",
): CardPosition | null {
	const offset = direction === "up" ? -1 : 1;
	const order = card.order + offset;
	const staysInPeriod = listPeriodCards(match, card.period)[order] !== undefined;
	const period = staysInPeriod ? card.period : card.period + offset;
	if (!listOpenPeriods(match).includes(period)) return null;
	if (staysInPeriod) return { period, order };
	return direction === "up" ? { period } : { period, order: 0 };
}
