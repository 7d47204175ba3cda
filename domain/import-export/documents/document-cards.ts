import { listPeriodCards } from "@/domain/match-queries";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";

interface RecapCards {
	/** The played and discarded cards. */
	listedCards: Card[];
	unplayedCount: number;
}

/** Both teams receive the recap, so it gives only the number of the cards that can be reused. */
export function getRecapCards(match: Match, period: number): RecapCards {
	const cards = listPeriodCards(match, period);
	const listedCards = cards.filter(({ state }) => state === "played" || state === "discarded");
	return { listedCards, unplayedCount: cards.length - listedCards.length };
}

/** Returns the cards of the running order and of the printed cards. */
export function listProgrammeCards(match: Match): Card[] {
	return match.cards.filter(({ state }) => state !== "discarded");
}
