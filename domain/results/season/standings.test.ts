import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import { createTestFouls } from "@/test/factories";
import { createResultMatches } from "@/test/result-matches";
import { calculateStandings } from "./standings";

function listRanks(...results: Parameters<typeof createResultMatches>): string[] {
	return calculateStandings(createResultMatches(...results)).map(
		({ rank, team }) => `${rank} ${team.name}`,
	);
}

describe("calculateStandings", () => {
	it("returns the expected table for six results", () => {
		const matches = createResultMatches(
			{ teams: ["Owls", "Foxes"], votes: [6, 4], fouls: [1, 2] },
			{ teams: ["Bears", "Owls"], votes: [5, 5], fouls: [0, 1] },
			// The third foul of the Foxes gives the Bears a point: 4–5.
			{ teams: ["Foxes", "Bears"], votes: [4, 4], fouls: [3, 0] },
			{ teams: ["Hares", "Owls"], votes: [2, 7], fouls: [2, 2] },
			{ teams: ["Foxes", "Hares"], votes: [8, 1], fouls: [0, 1] },
			{ teams: ["Hares", "Bears"], votes: [3, 3], fouls: [0, 2] },
		);

		const table = calculateStandings(matches).map((standing) => [
			standing.rank,
			standing.team.name,
			standing.results.length,
			standing.wonCount,
			standing.drawnCount,
			standing.lostCount,
			standing.pointsDifference,
			standing.foulCount,
		]);

		expect(table).toEqual([
			[1, "Owls", 3, 2, 1, 0, 7, 4],
			[2, "Bears", 3, 1, 2, 0, 1, 2],
			[3, "Foxes", 3, 1, 0, 2, 4, 5],
			[4, "Hares", 3, 0, 1, 2, -12, 3],
		]);
	});

	it("ranks one win above any number of draws", () => {
		const draw = { teams: ["Bears", "Foxes"], votes: [1, 1] } as const;

		const ranks = listRanks(draw, draw, draw, draw, { teams: ["Owls", "Hares"], votes: [1, 0] });

		expect(ranks[0]).toBe("1 Owls");
	});

	it("ranks by points difference when wins and draws are equal", () => {
		expect(
			listRanks(
				{ teams: ["Bears", "Foxes"], votes: [2, 1] },
				{ teams: ["Owls", "Hares"], votes: [3, 0], fouls: [2, 0] },
			),
		).toEqual(["1 Owls", "2 Bears", "3 Foxes", "4 Hares"]);
	});

	it("ranks by fewest fouls when the points difference is equal too", () => {
		expect(listRanks({ teams: ["Bears", "Owls"], votes: [1, 1], fouls: [2, 1] })).toEqual([
			"1 Owls",
			"2 Bears",
		]);
	});

	it("gives equal teams one rank, in alphabetical order, and skips the next rank", () => {
		expect(
			listRanks(
				{ teams: ["Owls", "Hares"], votes: [1, 0] },
				{ teams: ["Éperviers", "Foxes"], votes: [1, 0] },
			),
		).toEqual(["1 Éperviers", "1 Owls", "3 Foxes", "3 Hares"]);
	});

	it("matches names that differ in case, and keeps the latest spelling", () => {
		expect(
			listRanks(
				{ teams: ["Night Owls", "Foxes"], votes: [1, 0] },
				{ teams: ["foxes", "NIGHT  OWLS"], votes: [0, 1] },
			),
		).toEqual(["1 Night Owls", "2 Foxes"]);
	});

	it("counts a major foul once", () => {
		const matches = createResultMatches({
			teams: ["Owls", "Foxes"],
			votes: [1, 0],
			overrides: {
				rules: { ...DEFAULT_MATCH_RULES, majorFoulsOn: true },
				fouls: createTestFouls({ foulCount: 1, isMajor: true }),
			},
		});

		expect(calculateStandings(matches)[0]?.foulCount).toBe(1);
	});
});
