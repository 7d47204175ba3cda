import { listPeriodCards, listPeriods } from "@/domain/match-queries";
import { listTurns } from "@/domain/timer/turns";
import type { Improvisation } from "@/models/card";
import type { Match } from "@/models/match";

const UNTIMED_CARD_SEC = 300;
const ANNOUNCEMENT_AND_VOTE_SEC = 60;

export interface PeriodEstimate {
	/** One entry per card that is not discarded, in playing order. */
	cards: { cardId: string; estimatedSec: number }[];
	/** Rounded up to whole minutes. */
	roundedSec: number;
}

/** Returns the total duration of the turns of `card`. */
export function estimatePlayingSec(card: Improvisation): number {
	if (card.durationsSec.length === 0) return UNTIMED_CARD_SEC;
	return listTurns(card).reduce((totalSec, turn) => totalSec + (turn.durationSec ?? 0), 0);
}

/** Returns the running time of `card`, from its announcement to the end of its vote. */
export function estimateCardSec(card: Improvisation, caucusSec: number): number {
	return estimatePlayingSec(card) + caucusSec + ANNOUNCEMENT_AND_VOTE_SEC;
}

export function estimatePeriod(match: Match, period: number, caucusSec: number): PeriodEstimate {
	const cards = listPeriodCards(match, period)
		.filter((card) => card.state !== "discarded")
		.map((card) => ({ cardId: card.id, estimatedSec: estimateCardSec(card, caucusSec) }));
	const totalSec = cards.reduce((sumSec, { estimatedSec }) => sumSec + estimatedSec, 0);
	return { cards, roundedSec: Math.ceil(totalSec / 60) * 60 };
}

/** Returns the rounded estimate of each period. */
export function listPeriodEstimatesSec(match: Match, caucusSec: number): number[] {
	return listPeriods(match).map((period) => estimatePeriod(match, period, caucusSec).roundedSec);
}

/** Adds the rounded estimates of the periods, so that the displayed figures add up. */
export function estimateMatchSec(match: Match, caucusSec: number): number {
	return listPeriodEstimatesSec(match, caucusSec).reduce((sumSec, periodSec) => sumSec + periodSec);
}
