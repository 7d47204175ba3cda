import { matchSchema } from "@/models/match";
import { quickOptionsSchema, quickRunSchema } from "@/models/session";
import documentsByKey from "@/test/fixtures/stored-data-v1.json";
import { migrateVersion1Document } from "./migrate-version-1";
import { findMatchCountdown, findPlayingTeam } from "./play/play";
import { calculateScores } from "./results/scores";

const MID_TURN_MATCH = documentsByKey["kazoo/matches/mid-turn"].data;
const FINISHED_MATCH = documentsByKey["kazoo/matches/finished"].data;
const { countdown } = MID_TURN_MATCH.phase;

function migrateMatch(content: unknown) {
	return matchSchema.parse(migrateVersion1Document("matchesById", content));
}

describe.each([
	[null, null, "blue"],
	[{ kind: "caucus", countdown }, { kind: "caucus" }, "blue"],
	[{ kind: "first_turn", countdown }, { kind: "turn", turnIndex: 0 }, "blue"],
	[{ kind: "between_turns" }, { kind: "between_turns", turnIndex: 1 }, "red"],
	[{ kind: "second_turn", countdown }, { kind: "turn", turnIndex: 1 }, "red"],
	[{ kind: "vote" }, { kind: "vote" }, "blue"],
])("a version-1 match in phase %j", (phase, expectedPhase, expectedTeamId) => {
	const match = migrateMatch({ ...MID_TURN_MATCH, phase });

	it("keeps its phase", () => {
		expect(match).toMatchObject({ phase: expectedPhase });
	});

	it("keeps its playing team", () => {
		expect(findPlayingTeam(match)?.id).toBe(expectedTeamId);
	});

	it("keeps its countdown", () => {
		expect(findMatchCountdown(match)).toEqual(phase && "countdown" in phase ? countdown : null);
	});

	it("keeps its score", () => {
		expect(calculateScores(match).map((score) => score.totalPoints)).toEqual([1, 0]);
	});
});

describe("a version-1 match", () => {
	it("has one duration per card", () => {
		expect(migrateMatch(MID_TURN_MATCH).cards[1]?.durationsSec).toEqual([120]);
	});

	it("takes updatedAt from its latest timestamp", () => {
		const fouls = [{ ...FINISHED_MATCH.fouls[0], at: "2027-03-01T20:00:00.000Z" }];

		expect(migrateMatch({ ...MID_TURN_MATCH, fouls }).updatedAt).toBe("2027-03-01T20:00:00.000Z");
	});

	it.each([
		["winter", null, null],
		["winter-copy-1f2e", "winter", "1f2e"],
		["winter-copy-1f2e-copy-9a", "winter", "9a"],
	])(
		"with id %s has copiedFromId %s and sourceContentHash %s",
		(id, copiedFromId, sourceContentHash) => {
			expect(migrateMatch({ ...FINISHED_MATCH, id })).toMatchObject({
				id,
				copiedFromId,
				sourceContentHash,
			});
		},
	);

	it.each([
		[false, "obstruction", true],
		[false, "cliche", false],
		[true, "obstruction", false],
	])("with majorFoulsOn %s gives an unmarked %s isMajor %s", (majorFoulsOn, type, isMajor) => {
		const match = migrateMatch({
			...FINISHED_MATCH,
			rules: { ...FINISHED_MATCH.rules, majorFoulsOn },
			fouls: [{ ...FINISHED_MATCH.fouls[0], type, isMajor: false }],
		});

		expect(match.fouls).toMatchObject([{ isMajor }]);
	});
});

describe("version-1 quick options", () => {
	it.each([
		[180, null],
		[90, 90],
	])("convert durationSec %i to %s", (durationSec, expectedSec) => {
		const content = { ...documentsByKey["kazoo/quick-options"].data, durationSec };

		const options = quickOptionsSchema.parse(migrateVersion1Document("quickOptions", content));

		expect(options.durationSec).toBe(expectedSec);
	});
});

describe("a version-1 quick run", () => {
	it.each([
		[1, 0],
		[2, 1],
	])("converts turn %i to turnIndex %i", (turn, turnIndex) => {
		const content = { ...documentsByKey["kazoo/quick-run"].data, turn };

		const run = quickRunSchema.parse(migrateVersion1Document("quickRun", content));

		expect(run).toMatchObject({ turnIndex, durationsSec: [90] });
	});
});

describe("corrupt version-1 content", () => {
	it.each([[null], [7], ["text"], [[null, 7]]])("passes %j on to validation", (content) => {
		expect(migrateVersion1Document("categories", content)).toEqual(content);
	});
});
