import type { Match } from "@/models/match";

/**
 * Returns the timestamp of a new vote, discard or foul. These timestamps order the log, so the result
 * is later than every other one, even after the clock was set back.
 */
export function getNextLogTimestamp({ cards, fouls }: Match, nowMs: number): string {
	const timestamps = [
		...cards.flatMap((card) => card.playedAt ?? card.discardedAt ?? []),
		...fouls.map((foul) => foul.at),
	];
	const latestMs = Math.max(...timestamps.map((timestamp) => Date.parse(timestamp)));
	return new Date(Math.max(nowMs, latestMs + 1)).toISOString();
}
