import { replaceCards } from "@/domain/card-list";
import {
	isBetweenCards,
	isInLastPeriod,
	isOvertime,
	isUnplayedCard,
	listPeriodCards,
} from "@/domain/match-queries";
import { addCard, canAddCard } from "@/domain/programme/programme";
import { calculateResult } from "@/domain/results/scores";
import type { Card, CardContent } from "@/models/card";
import type { Match } from "@/models/match";
import type { MatchRules } from "@/models/match-rules";
import { returnRevealedCardToDeck } from "./deck";
import { controlPeriodCountdown } from "./period-countdown";

/** What "End period" does with the unplayed cards of the period. */
export type RemainingCardsPolicy = "carry_over" | "leave_unplayed";

export function startMatch(match: Match, rules: MatchRules): Match {
	return match.status === "draft" ? { ...match, status: "in_progress", rules } : match;
}

export function editMatchRules(match: Match, rules: MatchRules): Match {
	return { ...match, rules };
}

export function listRemainingCards(match: Match): Card[] {
	return listPeriodCards(match, match.currentPeriod).filter(isUnplayedCard);
}

/** Returns the revealed card to the deck and pauses the period countdown. */
function suspendPlay(match: Match, nowMs: number): Match {
	return controlPeriodCountdown(returnRevealedCardToDeck(match), "pause", nowMs);
}

/** `carriedCards` go on top of the next period's deck. */
function startNextPeriod(match: Match, carriedCards: Card[], nowMs: number): Match {
	const { cards, periodCountdown, endedPeriods = [] } = suspendPlay(match, nowMs);
	const period = match.currentPeriod + 1;
	const carriedCardIds = carriedCards.map((card) => card.id);
	return replaceCards(
		{
			...match,
			currentPeriod: period,
			periodCountdown: null,
			endedPeriods: [...endedPeriods, { countdown: periodCountdown, carriedCardIds }],
		},
		cards.map((card) => (carriedCardIds.includes(card.id) ? { ...card, period } : card)),
	);
}

export function endPeriod(match: Match, policy: RemainingCardsPolicy, nowMs: number): Match {
	if (!isBetweenCards(match) || isInLastPeriod(match)) return match;
	return startNextPeriod(match, policy === "carry_over" ? listRemainingCards(match) : [], nowMs);
}

export function finishMatch(match: Match, nowMs: number): Match {
	if (!isBetweenCards(match)) return match;
	return {
		...suspendPlay(match, nowMs),
		status: "finished",
		finishedAt: new Date(nowMs).toISOString(),
	};
}

/** Returns true in the last period or in overtime, with equal scores and no unplayed deciding card. */
export function canPlayOvertime(match: Match): boolean {
	if (!isBetweenCards(match) || !isInLastPeriod(match)) return false;
	const hasDecidingCard =
		isOvertime(match, match.currentPeriod) && listRemainingCards(match).length > 0;
	return canAddCard(match) && !hasDecidingCard && calculateResult(match).isDraw;
}

/** Enters overtime, or stays in it, with one more deciding card in the deck. */
export function playOvertime(
	match: Match,
	content: CardContent,
	cardId: string,
	nowMs: number,
): Match {
	if (!canPlayOvertime(match)) return match;
	const overtimeMatch = isOvertime(match, match.currentPeriod)
		? match
		: startNextPeriod(match, [], nowMs);
	return addCard(overtimeMatch, content, cardId, overtimeMatch.currentPeriod);
}
