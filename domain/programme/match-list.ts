import { compareIsoDates } from "@/domain/compare-iso-dates";
import { findMatchCountdown } from "@/domain/play/play";
import { getDuplicateKey } from "@/domain/text";
import type { Match, MatchesById } from "@/models/match";
import type { TeamInput } from "@/models/team";

/** Returns the matches by date, newest first. */
export function listMatches(matchesById: MatchesById): Match[] {
	return Object.values(matchesById).sort(
		(first, second) =>
			compareIsoDates(second.date, first.date) ||
			compareIsoDates(second.createdAt, first.createdAt),
	);
}

export function listMatchesWithStatus(matchesById: MatchesById, status: Match["status"]): Match[] {
	return listMatches(matchesById).filter((match) => match.status === status);
}

/** Returns the match on the clock, else the latest in progress, else the latest finished one. */
export function findFeaturedMatch(matchesById: MatchesById): Match | undefined {
	// A copy from an older backup would pass its stale score off as the current one.
	const matches = listMatches(matchesById).filter((match) => match.copiedFromId === null);
	return (
		matches.find(findMatchCountdown) ??
		matches.find((match) => match.status === "in_progress") ??
		matches.find((match) => match.status === "finished")
	);
}

/** Returns each team name once, with its most recent colour and roster, most recent first. */
export function listEarlierTeams(matchesById: MatchesById): TeamInput[] {
	const teamsByKey = new Map<string, TeamInput>();
	for (const { name, colour, players } of listMatches(matchesById).flatMap(
		(match) => match.teams,
	)) {
		const key = getDuplicateKey(name);
		if (!teamsByKey.has(key)) teamsByKey.set(key, { name, colour, players });
	}
	return [...teamsByKey.values()];
}
