import { compareIsoDates } from "@/domain/compare-iso-dates";
import { getOriginalId } from "@/domain/import-export/backup/restore-matches";
import { memoizeByReference } from "@/domain/memoize";
import { listMatchesWithStatus } from "@/domain/programme/match-list";
import type { Match, MatchesById } from "@/models/match";

/** The year in which a season starts, or every season. */
export type Season = number | "all_time";

/** September. */
const FIRST_MONTH = 9;

/** Returns the year in which the season of `calendarDate` (YYYY-MM-DD) starts. */
function getSeasonStartYear(calendarDate: string): number {
	const year = Number(calendarDate.slice(0, 4));
	const month = Number(calendarDate.slice(5, 7));
	return month >= FIRST_MONTH ? year : year - 1;
}

/** Orders the versions of one match by `updatedAt`. With equal values, the original is last. */
function compareVersions(first: Match, second: Match): number {
	return (
		compareIsoDates(first.updatedAt, second.updatedAt) ||
		Number(first.copiedFromId === null) - Number(second.copiedFromId === null)
	);
}

/** Returns the finished matches, newest first. Of a match and its copies, only the last updated. */
const listCountedMatches = memoizeByReference((matchesById: MatchesById): Match[] => {
	const finishedMatches = listMatchesWithStatus(matchesById, "finished");
	const latestVersions = new Map(
		[...finishedMatches].sort(compareVersions).map((match) => [getOriginalId(match), match]),
	);
	const countedMatches = new Set(latestVersions.values());
	return finishedMatches.filter((match) => countedMatches.has(match));
});

/** Returns the seasons that have a finished match, newest first. */
export function listSeasonStartYears(matchesById: MatchesById): number[] {
	const startYears = listCountedMatches(matchesById).map(({ date }) => getSeasonStartYear(date));
	return [...new Set(startYears)];
}

/** Returns the matches that count in `season`, newest first. */
export function listSeasonMatches(matchesById: MatchesById, season: Season): Match[] {
	return listCountedMatches(matchesById).filter(
		({ date }) => season === "all_time" || getSeasonStartYear(date) === season,
	);
}

export function countPlayedCards(matches: readonly Match[]): number {
	return matches.flatMap((match) => match.cards).filter(({ state }) => state === "played").length;
}
