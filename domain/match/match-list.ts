import type { Match, MatchesById } from "@/models/match";
import type { TeamInput } from "@/models/team";
import { compareIsoDates, getDuplicateKey } from "../text";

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
