import { calculateScores, type TeamScore } from "@/domain/results/scores";
import { getCachedDuplicateKey, sortAlphabetically } from "@/domain/text";
import type { Match } from "@/models/match";
import type { Team } from "@/models/team";

export type Outcome = "won" | "drawn" | "lost";

/** A match from the side of one of its teams. */
export interface TeamResult {
	match: Match;
	score: TeamScore;
	opponentScore: TeamScore;
	outcome: Outcome;
}

export interface Standing {
	/** The result of `getTeamKey`. */
	id: string;
	/** The team as it was in its latest match. */
	team: Team;
	/** Starts at 1. Teams that are equal on every criterion share a rank. */
	rank: number;
	/** Newest first. */
	results: TeamResult[];
	wonCount: number;
	drawnCount: number;
	lostCount: number;
	pointsDifference: number;
	/** The fouls called on the team, major or not. */
	foulCount: number;
}

type UnrankedStanding = Omit<Standing, "rank">;

/** Team ids are local to a match, so the name identifies a team across matches. */
export function getTeamKey(team: Team): string {
	return getCachedDuplicateKey(team.name);
}

export function countTeamFouls(match: Match, team: Team): number {
	return match.fouls.filter(({ teamId }) => teamId === team.id).length;
}

function getOutcome(pointsDifference: number): Outcome {
	if (pointsDifference === 0) return "drawn";
	return pointsDifference > 0 ? "won" : "lost";
}

function createResult(match: Match, score: TeamScore, opponentScore: TeamScore): TeamResult {
	const outcome = getOutcome(score.totalPoints - opponentScore.totalPoints);
	return { match, score, opponentScore, outcome };
}

function listTeamResults(match: Match): TeamResult[] {
	const [first, second] = calculateScores(match);
	return [createResult(match, first, second), createResult(match, second, first)];
}

function createEmptyStanding(team: Team): UnrankedStanding {
	return {
		id: getTeamKey(team),
		team,
		results: [],
		wonCount: 0,
		drawnCount: 0,
		lostCount: 0,
		pointsDifference: 0,
		foulCount: 0,
	};
}

function compareStandings(first: UnrankedStanding, second: UnrankedStanding): number {
	return (
		second.wonCount - first.wonCount ||
		second.drawnCount - first.drawnCount ||
		second.pointsDifference - first.pointsDifference ||
		first.foulCount - second.foulCount
	);
}

/** Ranks the teams of `matches`, which must be newest first. Teams of one rank are alphabetical. */
export function calculateStandings(matches: readonly Match[]): Standing[] {
	const standingsById = new Map<string, UnrankedStanding>();
	for (const result of matches.flatMap(listTeamResults)) {
		const { match, score, opponentScore, outcome } = result;
		const standing = standingsById.get(getTeamKey(score.team)) ?? createEmptyStanding(score.team);
		standing.results.push(result);
		standing[`${outcome}Count`] += 1;
		standing.pointsDifference += score.totalPoints - opponentScore.totalPoints;
		standing.foulCount += countTeamFouls(match, score.team);
		standingsById.set(standing.id, standing);
	}

	const standings = sortAlphabetically([...standingsById.values()], ({ team }) => team.name).sort(
		compareStandings,
	);
	return standings.map((standing) => ({
		...standing,
		rank: standings.findIndex((other) => compareStandings(other, standing) === 0) + 1,
	}));
}
