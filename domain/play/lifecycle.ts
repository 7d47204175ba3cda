import { replaceCards, updateCard } from "@/domain/card-list";
import {
	findRevealedCard,
	isBetweenCards,
	isInLastPeriod,
	isOvertime,
	isUnplayed,
	listPeriodCards,
} from "@/domain/match-queries";
import { addCard, canAddCard } from "@/domain/programme/programme";
import { calculateResult } from "@/domain/results/scores";
import type { Card, CardContent } from "@/models/card";
import type { Match } from "@/models/match";
import type { MatchRules } from "@/models/match-rules";

/** What "End period" does with the unplayed cards of the period. */
export type RemainingCardsPolicy = "carry_over" | "leave_unplayed";

export function startMatch(match: Match, rules: MatchRules): Match {
	return match.status === "draft" ? { ...match, status: "in_progress", rules } : match;
}

export function listRemainingCards(match: Match): Card[] {
	return listPeriodCards(match, match.currentPeriod).filter(isUnplayed);
}

function returnRevealedCardToDeck(match: Match): Match {
	const card = findRevealedCard(match);
	return card ? updateCard(match, card.id, { state: "deck" }) : match;
}

/** Starts the next period. Carried cards go on top of its deck. */
export function endPeriod(match: Match, policy: RemainingCardsPolicy): Match {
	if (!isBetweenCards(match) || isInLastPeriod(match)) return match;

	const nextPeriod = match.currentPeriod + 1;
	const cards = returnRevealedCardToDeck(match).cards.map((card) => {
		const isCarried =
			policy === "carry_over" && card.period === match.currentPeriod && isUnplayed(card);
		return isCarried ? { ...card, period: nextPeriod } : card;
	});
	return replaceCards({ ...match, currentPeriod: nextPeriod }, cards);
}

export function finishMatch(match: Match, nowMs: number): Match {
	if (!isBetweenCards(match)) return match;
	return {
		...returnRevealedCardToDeck(match),
		status: "finished",
		finishedAt: new Date(nowMs).toISOString(),
	};
}

export function reopenMatch(match: Match): Match {
	return match.status === "finished"
		? { ...match, status: "in_progress", finishedAt: null }
		: match;
}

/** Returns true when the scores are equal and no deciding card is waiting to be played. */
export function canPlayOvertime(match: Match): boolean {
	const hasDecidingCard =
		isOvertime(match, match.currentPeriod) && listRemainingCards(match).length > 0;
	return (
		isBetweenCards(match) && canAddCard(match) && !hasDecidingCard && calculateResult(match).isDraw
	);
}

/** Enters overtime, or stays in it, with one more deciding card in the deck. */
export function addOvertimeCard(match: Match, content: CardContent, cardId: string): Match {
	if (!canPlayOvertime(match)) return match;
	const overtimePeriod = match.periods + 1;
	const overtimeMatch = { ...returnRevealedCardToDeck(match), currentPeriod: overtimePeriod };
	return addCard(overtimeMatch, content, cardId, overtimePeriod);
}
