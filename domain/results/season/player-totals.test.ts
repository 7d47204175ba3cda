import type { Match } from "@/models/match";
import { createTestFouls } from "@/test/factories";
import { createResultMatches } from "@/test/result-matches";
import { calculatePlayerTotals, calculateTeamPlayerTotals, sortPlayers } from "./player-totals";
import { calculateStandings } from "./standings";

/** The Owls have Camille and Noor, and the Foxes have Jules and Priya. */
function createMatches(...entries: Partial<Match>[]): Match[] {
	return createResultMatches(
		...entries.map(
			(overrides) => ({ teams: ["Owls", "Foxes"], votes: [1, 0], overrides }) as const,
		),
	);
}

function findNoor(...entries: Partial<Match>[]) {
	return calculatePlayerTotals(createMatches(...entries)).find(
		({ playerName }) => playerName === "Noor",
	);
}

describe("calculatePlayerTotals", () => {
	it("lists each player of the rosters once, in alphabetical order", () => {
		const players = calculatePlayerTotals(createMatches({}, {}));

		expect(players.map(({ playerName }) => playerName)).toEqual([
			"Camille",
			"Jules",
			"Noor",
			"Priya",
		]);
	});

	it("adds up stars of any rank, ignoring the case of the name", () => {
		const totals = findNoor(
			{ stars: [{ teamId: "red", playerName: "Noor" }, null, null] },
			{ stars: [null, null, { teamId: "red", playerName: "NOOR" }] },
		);

		expect(totals?.starCount).toBe(2);
	});

	it("adds up fouls, and counts an expulsion only within one match", () => {
		const totals = findNoor(
			{ fouls: createTestFouls({ foulCount: 3, playerName: "Noor" }) },
			{ fouls: createTestFouls({ foulCount: 1, playerName: "Noor" }) },
			{ fouls: createTestFouls({ foulCount: 1, playerName: "Noor" }) },
		);

		expect(totals).toMatchObject({ foulCount: 5, expulsionCount: 1 });
	});

	it("does not count the foul of a player with the same name in another team", () => {
		const fouls = createTestFouls({ foulCount: 1, teamId: "blue", playerName: "Noor" });

		expect(findNoor({ fouls })).toMatchObject({ team: { name: "Owls" }, foulCount: 0 });
	});
});

describe("calculateTeamPlayerTotals", () => {
	it("omits the opponents", () => {
		const [owls] = calculateStandings(createMatches({}));

		expect(calculateTeamPlayerTotals(owls).map(({ playerName }) => playerName)).toEqual([
			"Camille",
			"Noor",
		]);
	});
});

describe("sortPlayers", () => {
	it.each([
		["stars", ["Priya", "Camille", "Jules", "Noor"]],
		["fouls", ["Noor", "Camille", "Jules", "Priya"]],
	] as const)("puts the most %s first", (order, expectedNames) => {
		const matches = createMatches({
			stars: [{ teamId: "blue", playerName: "Priya" }, null, null],
			fouls: createTestFouls({ foulCount: 1, playerName: "Noor" }),
		});

		const players = sortPlayers(calculatePlayerTotals(matches), order);

		expect(players.map(({ playerName }) => playerName)).toEqual(expectedNames);
	});
});
