import { createSeededRandomSource } from "@/dev/seeded-random-source";
import type { Nature } from "@/models/fields";
import type { SessionRecord } from "@/models/session";
import { createTestSession } from "@/test/factories";
import {
	calculateActivity,
	type RotationRequest,
	selectNextPlayers,
	splitIntoTeams,
	swapPlayer,
} from "./rotation";

const PAIRS_REQUEST: RotationRequest = {
	presentNames: ["Ana", "Ben", "Cy", "Dee"],
	sessions: [],
	nature: "mixed",
	players: 2,
};

/** Returns one scene per list of names. */
function createScenes(...lineups: string[][]): SessionRecord[] {
	return lineups.map((playerNames, index) =>
		createTestSession({ playerNames, sceneId: `scene-${index}` }),
	);
}

/** Returns the distinct selections of 100 seeds, each as sorted names. */
function sampleSelections(request: Partial<RotationRequest>): Set<string> {
	const selections = Array.from({ length: 100 }, (_value, seed) =>
		selectNextPlayers({ ...PAIRS_REQUEST, ...request }, createSeededRandomSource(seed)),
	);
	return new Set(selections.map(({ playerNames }) => playerNames.sort().join(" ")));
}

describe("calculateActivity", () => {
	it("counts the turns of one scene once, and adds their times", () => {
		const sessions = [60, 30].map((actualSec) =>
			createTestSession({ playerNames: ["Ana"], sceneId: "scene-1", actualSec }),
		);

		expect(calculateActivity(sessions, "Ana")).toEqual({ sceneCount: 1, playedSec: 90 });
	});
});

describe("selectNextPlayers", () => {
	it("selects those with the fewest scenes", () => {
		expect(sampleSelections({ sessions: createScenes(["Ana", "Cy"]) })).toEqual(
			new Set(["Ben Dee"]),
		);
	});

	it("breaks ties at random", () => {
		expect(sampleSelections({ players: 1 })).toEqual(new Set(["Ana", "Ben", "Cy", "Dee"]));
	});

	it("avoids a repeated partner", () => {
		const sessions = createScenes(["Ana", "Ben"], ["Cy", "Dee"], ["Ana", "Cy"], ["Ben", "Dee"]);

		expect(sampleSelections({ sessions })).toEqual(new Set(["Ana Dee", "Ben Cy"]));
	});

	it("selects two teams for a compared scene", () => {
		expect(sampleSelections({ nature: "compared" })).toEqual(new Set(["Ana Ben Cy Dee"]));
	});

	it("selects everyone once when too few are present", () => {
		expect(sampleSelections({ players: 6 })).toEqual(new Set(["Ana Ben Cy Dee"]));
	});

	it("selects nobody when players is 0", () => {
		expect(sampleSelections({ players: 0 })).toEqual(new Set([""]));
	});
});

describe("a seeded workshop of 40 scenes with late arrivals", () => {
	const GROUP_SIZES = Array.from({ length: 28 }, (_value, index) => index + 3);

	/** Returns, after each scene, the counts of those present throughout and of everyone. */
	function simulateWorkshop(groupSize: number) {
		const random = createSeededRandomSource(groupSize);
		const names = Array.from({ length: groupSize }, (_value, index) => `Player ${index}`);
		// A third of the group arrives between scenes 1 and 10.
		const arrivals = names.map((_name, index) => (index % 3 === 2 ? 1 + random.drawIndex(10) : 0));
		const sessions: SessionRecord[] = [];

		return Array.from({ length: 40 }, (_value, sceneIndex) => {
			const nature: Nature = random.drawIndex(3) === 0 ? "compared" : "mixed";
			const presentNames = names.filter((_name, index) => arrivals[index] <= sceneIndex);
			const request = { presentNames, sessions, nature, players: 1 + random.drawIndex(3) };
			for (const playerNames of splitIntoTeams(
				selectNextPlayers(request, random).playerNames,
				nature,
			)) {
				sessions.push(createTestSession({ playerNames, sceneId: `scene-${sceneIndex}` }));
			}
			const allCounts = names.map((name) => calculateActivity(sessions, name).sceneCount);
			return {
				allCounts,
				punctualCounts: allCounts.filter((_count, index) => arrivals[index] === 0),
			};
		});
	}

	function calculateSpread(counts: number[]): number {
		return Math.max(...counts) - Math.min(...counts);
	}

	it.each(GROUP_SIZES)(
		"of %i people keeps those present throughout within 1 scene",
		(groupSize) => {
			const spreads = simulateWorkshop(groupSize).map((step) =>
				calculateSpread(step.punctualCounts),
			);

			expect(Math.max(...spreads)).toBeLessThanOrEqual(1);
		},
	);

	it.each(GROUP_SIZES)("of %i people ends with late arrivals within 1 scene too", (groupSize) => {
		expect(calculateSpread(simulateWorkshop(groupSize)[39].allCounts)).toBeLessThanOrEqual(1);
	});
});

describe("swapPlayer", () => {
	const random = createSeededRandomSource(1);
	const lineup = { playerNames: ["Ana", "Ben"], swappedNames: [] };
	const request = { ...PAIRS_REQUEST, sessions: createScenes(["Cy"]) };

	it("puts the player off stage with the fewest scenes at the same index", () => {
		expect(swapPlayer(lineup, "Ana", request, random).playerNames).toEqual(["Dee", "Ben"]);
	});

	it("selects every other player before it repeats one", () => {
		const firstSwap = swapPlayer(lineup, "Ana", request, random);

		expect(swapPlayer(firstSwap, "Dee", request, random).playerNames).toEqual(["Cy", "Ben"]);
	});

	it("returns to a swapped player when no other is off stage", () => {
		const threeRequest = { ...PAIRS_REQUEST, presentNames: ["Ana", "Ben", "Cy"] };
		const firstSwap = swapPlayer(lineup, "Ana", threeRequest, random);

		expect(swapPlayer(firstSwap, "Cy", threeRequest, random).playerNames).toEqual(["Ana", "Ben"]);
	});

	it("returns the same lineup when nobody is off stage", () => {
		expect(swapPlayer(lineup, "Ana", { ...request, presentNames: ["Ana", "Ben"] }, random)).toBe(
			lineup,
		);
	});
});
