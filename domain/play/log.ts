import { compareIsoDates } from "@/domain/compare-iso-dates";
import { listPeriodCards, listStartedPeriods } from "@/domain/match-queries";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { type FoulOutcome, listFoulOutcomes } from "./fouls";

export type LogEntry =
	| { kind: "card"; id: string; at: string; card: Card }
	| { kind: "foul"; id: string; at: string; outcome: FoulOutcome };

/** Returns the votes, discards and fouls of `period`, oldest first. */
export function listLogEntries(match: Match, period: number): LogEntry[] {
	const foulEntries = listFoulOutcomes(match)
		.filter(({ foul }) => foul.period === period)
		.map(
			(outcome): LogEntry => ({ kind: "foul", id: outcome.foul.id, at: outcome.foul.at, outcome }),
		);
	const cardEntries = listPeriodCards(match, period).flatMap((card): LogEntry[] => {
		const at = card.playedAt ?? card.discardedAt;
		return at === null ? [] : [{ kind: "card", id: card.id, at, card }];
	});
	return [...foulEntries, ...cardEntries].sort((first, second) =>
		compareIsoDates(first.at, second.at),
	);
}

export function findLogEntry(match: Match, entryId: string): LogEntry | undefined {
	return listStartedPeriods(match)
		.flatMap((period) => listLogEntries(match, period))
		.find(({ id }) => id === entryId);
}
