import type { Match } from "@/models/match";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import { createTestCards, createTestFouls, createTestMatch } from "@/test/factories";
import { calculateLargestLeads, countLeadChanges, listScoreSteps } from "./score-progression";

function listScores(overrides: Partial<Match>) {
	return listScoreSteps(createTestMatch(overrides)).map((step) => step.totalPoints.join("-"));
}

describe("listScoreSteps", () => {
	it("accumulates the votes across periods", () => {
		const cards = createTestCards([
			{ winnerTeamId: "red" },
			{ winnerTeamId: "blue" },
			{ period: 2, winnerTeamId: "blue" },
		]);

		expect(listScores({ cards, currentPeriod: 2 })).toEqual(["1-0", "1-1", "1-2"]);
	});

	it("orders the cards by playedAt, not by their order in the programme", () => {
		const cards = createTestCards([
			{ winnerTeamId: "red", playedAt: "2027-01-09T19:20:00.000Z" },
			{ winnerTeamId: "blue", playedAt: "2027-01-09T19:10:00.000Z" },
		]);

		expect(listScores({ cards })).toEqual(["0-1", "1-1"]);
	});

	it("applies pointsPerWin and pointsPerDraw", () => {
		const cards = createTestCards([{ winnerTeamId: "red" }, { winnerTeamId: "draw" }]);
		const rules = { ...DEFAULT_MATCH_RULES, pointsPerWin: 3, pointsPerDraw: 1 };

		expect(listScores({ cards, rules })).toEqual(["3-0", "4-1"]);
	});

	it("has a step for the foul that reaches foulThreshold, and for no other", () => {
		const match = createTestMatch({ fouls: createTestFouls({ teamId: "red", foulCount: 4 }) });

		expect(listScoreSteps(match)).toEqual([
			{
				id: "foul-3",
				period: 1,
				isPenalty: true,
				addedPoints: [0, 1],
				totalPoints: [0, 1],
				lead: -1,
			},
		]);
	});

	it("puts a penalty between the votes that surround it", () => {
		const cards = createTestCards([
			{ winnerTeamId: "red", playedAt: "2027-01-09T19:10:00.000Z" },
			{ winnerTeamId: "red", playedAt: "2027-01-09T19:20:00.000Z" },
		]);
		const fouls = createTestFouls({ teamId: "red", foulCount: 3, at: "2027-01-09T19:15:00.000Z" });

		expect(listScores({ cards, fouls })).toEqual(["1-0", "1-1", "2-1"]);
	});

	it.each(["deck", "revealed", "discarded"] as const)("omits a card in state %s", (state) => {
		expect(listScores({ cards: createTestCards([{ state }]) })).toEqual([]);
	});
});

describe("countLeadChanges", () => {
	it.each([
		[[], 0],
		[[0, 1, 2], 0],
		[[1, 0, 1], 0],
		[[1, 0, -1], 1],
		[[-1, 2, 0, -1], 2],
	])("of the leads %j returns %i", (leads, expectedCount) => {
		expect(countLeadChanges(leads.map((lead) => ({ lead })))).toBe(expectedCount);
	});
});

describe("calculateLargestLeads", () => {
	it.each([
		{ leads: [1, 2, 0, -1], expectedLeads: [2, 1] },
		{ leads: [-1, -2], expectedLeads: [0, 2] },
		{ leads: [0], expectedLeads: [0, 0] },
	])("of the leads $leads returns $expectedLeads", ({ leads, expectedLeads }) => {
		expect(calculateLargestLeads(leads.map((lead) => ({ lead })))).toEqual(expectedLeads);
	});
});
