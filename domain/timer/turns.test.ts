import { createTiming, listTurns } from "./turns";

function listTurnTuples(...parameters: Parameters<typeof listTurns>) {
	return listTurns(...parameters).map(({ side, durationSec }) => [side, durationSec]);
}

describe("listTurns", () => {
	it("returns one turn per duration on a mixed card", () => {
		expect(
			listTurnTuples({ nature: "mixed", durationsSec: [60, 30], alternatesTeams: true }),
		).toEqual([
			["both", 60],
			["both", 30],
		]);
	});

	it("alternates the sides of a compared card when alternatesTeams is true", () => {
		expect(
			listTurnTuples({ nature: "compared", durationsSec: [60, 30], alternatesTeams: true }),
		).toEqual([
			["starting", 60],
			["opposing", 60],
			["starting", 30],
			["opposing", 30],
		]);
	});

	it("lists the starting side first when alternatesTeams is false", () => {
		expect(
			listTurnTuples({ nature: "compared", durationsSec: [60, 30], alternatesTeams: false }),
		).toEqual([
			["starting", 60],
			["starting", 30],
			["opposing", 60],
			["opposing", 30],
		]);
	});

	it("returns one untimed turn per side when durationsSec is empty", () => {
		expect(listTurnTuples({ nature: "compared", durationsSec: [], alternatesTeams: true })).toEqual(
			[
				["starting", null],
				["opposing", null],
			],
		);
	});
});

describe("createTiming", () => {
	it.each([
		[[30, 30, 30], true],
		[[60, 30], false],
	])("for the durations %j, sets alternatesTeams to %s", (durationsSec, expectedValue) => {
		expect(createTiming(durationsSec).alternatesTeams).toBe(expectedValue);
	});
});
