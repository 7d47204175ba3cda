import type { Match, MatchesById } from "@/models/match";
import { createTestCards, createTestFouls, createTestMatch } from "./factories";

interface LiteralResult {
	teams: readonly [string, string];
	/** The number of cards that each team won. */
	votes: readonly [number, number];
	fouls?: readonly [number, number];
	overrides?: Partial<Match>;
}

/** Returns one finished match per result, "match-1" onwards, between teams "red" and "blue". */
export function createResultMatches(...results: LiteralResult[]): Match[] {
	const [redTeam, blueTeam] = createTestMatch().teams;
	return results.map(({ teams, votes, fouls = [0, 0], overrides }, index) =>
		createTestMatch({
			id: `match-${index + 1}`,
			status: "finished",
			teams: [
				{ ...redTeam, name: teams[0] },
				{ ...blueTeam, name: teams[1] },
			],
			cards: createTestCards([
				...Array(votes[0]).fill({ winnerTeamId: "red" }),
				...Array(votes[1]).fill({ winnerTeamId: "blue" }),
			]),
			fouls: [
				...createTestFouls({ teamId: "red", foulCount: fouls[0] }),
				...createTestFouls({ teamId: "blue", foulCount: fouls[1] }),
			].map((foul, foulIndex) => ({ ...foul, id: `foul-${foulIndex + 1}` })),
			...overrides,
		}),
	);
}

export function indexMatches(matches: Match[]): MatchesById {
	return Object.fromEntries(matches.map((match) => [match.id, match]));
}
