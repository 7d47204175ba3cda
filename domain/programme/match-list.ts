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

/** Returns true for a restored copy that has not changed since its original last did. */
function isOutdatedCopy(match: Match, matchesById: MatchesById): boolean {
	const original = match.copiedFromId === null ? undefined : matchesById[match.copiedFromId];
	return original !== undefined && compareIsoDates(match.updatedAt, original.updatedAt) <= 0;
}

/** A correction after the end does not count as play. */
function getLastPlayedAt(match: Match): string {
	return match.finishedAt ?? match.updatedAt;
}

/** Returns the match with a countdown, else the last played in progress, else the last finished. */
export function findFeaturedMatch(matchesById: MatchesById): Match | undefined {
	const matches = listMatches(matchesById)
		.filter((match) => !isOutdatedCopy(match, matchesById))
		.sort((first, second) => compareIsoDates(getLastPlayedAt(second), getLastPlayedAt(first)));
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
