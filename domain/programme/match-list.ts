import { compareIsoDates } from "@/domain/compare-iso-dates";
import { findMatchCountdown } from "@/domain/play/play";
import { getCachedDuplicateKey } from "@/domain/text";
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

/** Returns each team name once, most recent first, with its latest colour and non-empty roster. */
export function listEarlierTeams(matchesById: MatchesById): TeamInput[] {
	const teams = listMatches(matchesById).flatMap((match) => match.teams);
	const teamsByKey = new Map<string, TeamInput>();
	for (const { name, colour, players } of teams) {
		const key = getCachedDuplicateKey(name);
		const laterTeam = teamsByKey.get(key);
		if (!laterTeam) teamsByKey.set(key, { name, colour, players });
		else if (laterTeam.players.length === 0) teamsByKey.set(key, { ...laterTeam, players });
	}
	return [...teamsByKey.values()];
}
