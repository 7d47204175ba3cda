import { createCard, replaceCards } from "@/domain/card-list";
import { isBetweenCards, isOvertime, listPeriodCards } from "@/domain/match-queries";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { returnRevealedCardToDeck } from "./deck";

export function reopenMatch(match: Match): Match {
	return match.status === "finished"
		? { ...match, status: "in_progress", finishedAt: null }
		: match;
}

function hasPlayedCard(cards: Card[]): boolean {
	return cards.some((card) => card.state === "played");
}

export function canReopenPeriod(match: Match): boolean {
	return (
		isBetweenCards(match) &&
		match.currentPeriod > 1 &&
		!hasPlayedCard(listPeriodCards(match, match.currentPeriod))
	);
}

/**
 * Returns to the previous period, with its countdown and the cards carried over from it. The fouls
 * and discards since its end move into it, and so does every card of an overtime.
 */
export function reopenPeriod(match: Match): Match {
	if (!canReopenPeriod(match)) return match;
	const { currentPeriod, endedPeriods = [] } = match;
	const endedPeriod = endedPeriods.at(-1);
	const period = currentPeriod - 1;

	const cards = returnRevealedCardToDeck(match).cards.map((card) => {
		const movesBack =
			isOvertime(match, card.period) ||
			card.state === "discarded" ||
			endedPeriod?.carriedCardIds.includes(card.id);
		return card.period === currentPeriod && movesBack ? { ...card, period } : card;
	});
	const reopenedMatch: Match = {
		...match,
		currentPeriod: period,
		fouls: match.fouls.map((foul) => (foul.period === currentPeriod ? { ...foul, period } : foul)),
		periodCountdown: endedPeriod?.countdown ?? null,
		endedPeriods: endedPeriods.slice(0, -1),
	};
	return replaceCards(reopenedMatch, cards);
}

export function canReturnToDraft(match: Match): boolean {
	return isBetweenCards(match) && !hasPlayedCard(match.cards);
}

/** Reopens every period, puts every card face down, and removes the fouls. */
export function returnToDraft(match: Match): Match {
	if (!canReturnToDraft(match)) return match;
	const cards = match.cards.map((card) => createCard(card, card.id, card.period));
	const resetMatch = replaceCards(match, cards);
	if (match.currentPeriod > 1) return returnToDraft(reopenPeriod(resetMatch));
	return {
		...resetMatch,
		status: "draft",
		fouls: [],
		stars: [null, null, null],
		startingTeamId: null,
		periodCountdown: null,
	};
}
