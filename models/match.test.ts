import { createTestCards, createTestFoul, createTestMatch } from "@/test/factories";
import { type Match, type MatchSetup, matchSchema, matchSetupSchema } from "./match";
import type { TeamInput } from "./team";

const match = createTestMatch();

function overrideFirstTeam(overrides: Partial<TeamInput>): Partial<MatchSetup> {
	return { teams: [{ ...match.teams[0], ...overrides }, match.teams[1]] };
}

function isValidSetup(overrides: Partial<MatchSetup>): boolean {
	return matchSetupSchema.safeParse({ ...match, ...overrides }).success;
}

describe("matchSetupSchema", () => {
	it.each<[string, number, number, (size: number) => Partial<MatchSetup>]>([
		["title length", 1, 60, (length) => ({ title: "a".repeat(length) })],
		["team name length", 1, 30, (length) => overrideFirstTeam({ name: "a".repeat(length) })],
		["player name length", 1, 40, (length) => overrideFirstTeam({ players: ["a".repeat(length)] })],
		["periods", 1, 4, (periods) => ({ periods })],
		["perPeriod", 1, 10, (perPeriod) => ({ perPeriod })],
	])("limits %s to %i..%i", (_field, min, max, createOverrides) => {
		const results = [min - 1, min, max, max + 1].map(createOverrides).map(isValidSetup);

		expect(results).toEqual([false, true, true, false]);
	});

	it("limits a roster to 0..30 players", () => {
		const rosters = [0, 30, 31].map((playerCount) => Array(playerCount).fill("Noor"));

		const results = rosters.map((players) => isValidSetup(overrideFirstTeam({ players })));

		expect(results).toEqual([true, true, false]);
	});

	it.each(["2027-02-30", "2027-01-09T19:00:00.000Z"])("rejects the date %s", (date) => {
		expect(isValidSetup({ date })).toBe(false);
	});
});

describe("matchSchema", () => {
	it("accepts cards and fouls in overtime", () => {
		const overtimeMatch = createTestMatch({
			currentPeriod: 4,
			cards: createTestCards([{ period: 4, winnerTeamId: "draw" }]),
			fouls: [createTestFoul({ period: 4 })],
		});

		expect(matchSchema.parse(overtimeMatch)).toEqual(overtimeMatch);
	});

	it.each<[string, Partial<Match>, string]>([
		[
			"a vote for an unknown team",
			{ cards: createTestCards([{ winnerTeamId: "green" }]) },
			"cards.0",
		],
		["a card in overtime before it starts", { cards: createTestCards([{ period: 4 }]) }, "cards.0"],
		["a foul by an unknown team", { fouls: [createTestFoul({ teamId: "green" })] }, "fouls.0"],
		["a foul in overtime before it starts", { fouls: [createTestFoul({ period: 4 })] }, "fouls.0"],
		[
			"a star of an unknown team",
			{ stars: [null, { teamId: "green", playerName: "Sam" }, null] },
			"stars.1",
		],
		["a phase without a revealed card", { phase: { kind: "vote" } }, "phase"],
		["a currentPeriod after overtime", { currentPeriod: 5 }, "currentPeriod"],
	])("rejects %s", (_fault, overrides, expectedPath) => {
		const { error } = matchSchema.safeParse(createTestMatch(overrides));

		expect(error?.issues.map((issue) => issue.path.join("."))).toEqual([expectedPath]);
	});
});
