import { listPeriodCards, listPeriods } from "@/domain/match-queries";
import { memoizeByReference } from "@/domain/memoize";
import { calculateFoulTotal, listFoulOutcomes } from "@/domain/play/fouls";
import { type Card, DRAW_VOTE } from "@/models/card";
import type { Match } from "@/models/match";
import type { Team } from "@/models/team";

export interface TeamScore {
	team: Team;
	/** One entry per period of `listPeriods(match)`. */
	periodPoints: number[];
	totalPoints: number;
	foulTotal: number;
}

function sumValues(values: number[]): number {
	return values.reduce((total, value) => total + value, 0);
}

export function calculateVotePoints(match: Match, card: Card, team: Team): number {
	if (card.winnerTeamId === DRAW_VOTE) return match.rules.pointsPerDraw;
	return card.winnerTeamId === team.id ? match.rules.pointsPerWin : 0;
}

function calculateTeamScore(match: Match, team: Team): TeamScore {
	const opponentFouls = listFoulOutcomes(match).filter(({ foul }) => foul.teamId !== team.id);
	const periodPoints = listPeriods(match).map((period) => {
		const votePoints = listPeriodCards(match, period).map((card) =>
			calculateVotePoints(match, card, team),
		);
		const penaltyPoints = opponentFouls
			.filter(({ foul }) => foul.period === period)
			.map((outcome) => outcome.penaltyPoints);
		return sumValues(votePoints) + sumValues(penaltyPoints);
	});
	return {
		team,
		periodPoints,
		totalPoints: sumValues(periodPoints),
		foulTotal: calculateFoulTotal(match, team.id),
	};
}

/** The only source of scores: the board, the recap and the exports all call it. */
export const calculateScores = memoizeByReference((match: Match): [TeamScore, TeamScore] => {
	const [firstTeam, secondTeam] = match.teams;
	return [calculateTeamScore(match, firstTeam), calculateTeamScore(match, secondTeam)];
});

interface MatchResult {
	isDraw: boolean;
	/** The higher score; the first team's in a draw. */
	leading: TeamScore;
	trailing: TeamScore;
}

export function calculateResult(match: Match): MatchResult {
	const [first, second] = calculateScores(match);
	const isDraw = first.totalPoints === second.totalPoints;
	return second.totalPoints > first.totalPoints
		? { isDraw, leading: second, trailing: first }
		: { isDraw, leading: first, trailing: second };
}
