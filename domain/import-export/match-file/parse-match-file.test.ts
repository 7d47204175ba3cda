import { calculateScores } from "@/domain/results/scores";
import { createTestCard, createTestMatch } from "@/test/factories";
import inProgressFixture from "@/test/fixtures/match-file-in-progress-v2.json";
import fixture from "@/test/fixtures/match-file-v2.json";
import { createMatchFile } from "./create-match-file";
import { parseMatchFile } from "./parse-match-file";

const file = createMatchFile(createTestMatch({ cards: [createTestCard()] }), {
	categories: [],
	includesNotes: false,
});

function formatWithMatch(fields: object): string {
	return JSON.stringify({ ...file, match: { ...file.match, ...fields } });
}

describe("parseMatchFile", () => {
	it("returns the file that was sent", () => {
		expect(parseMatchFile(JSON.stringify(file))).toEqual({ file });
	});

	// Each fixture represents files in users' chats: a failure here needs a migration.
	it("reads the score of a version-2 file", () => {
		const result = parseMatchFile(JSON.stringify(fixture));

		expect("file" in result && calculateScores(result.file.match)).toMatchObject([
			{ totalPoints: 1 },
			{ totalPoints: 2 },
		]);
	});

	it("reads a version-2 file of a match in progress", () => {
		expect(parseMatchFile(JSON.stringify(inProgressFixture))).toMatchObject({
			file: {
				match: {
					cards: [
						{ playersLabel: "Captains", durationsSec: [] },
						{ durationsSec: [60, 30], alternatesTeams: false, note: "Dim the lights" },
					],
					phase: { kind: "turn", turnIndex: 2 },
					periodDurationSec: 1800,
					periodCountdown: { resumedAtMs: Date.parse("2027-04-10T19:40:00.000Z") },
					endedPeriods: [{ carriedCardIds: ["card-2"] }],
				},
				categories: [{ name: "Halves", rule: "Replay the scene in half the time." }],
			},
		});
	});

	it.each([
		["an empty file", "foreign", ""],
		["other JSON", "foreign", '{"name":"Pacing","improvisations":[]}'],
		["a backup", "backup", '{"format":"kazoo-backup","formatVersion":2}'],
		["a later version", "newer_format", '{"format":"kazoo-match","formatVersion":99}'],
		["a truncated file", "damaged", JSON.stringify(file).slice(0, -20)],
		["an id that is a path", "damaged", formatWithMatch({ id: "../settings" })],
		[
			"a repeated card id",
			"damaged",
			formatWithMatch({ cards: [createTestCard(), createTestCard()] }),
		],
	])("refuses %s as %s", (_description, error, text) => {
		expect(parseMatchFile(text)).toEqual({ error });
	});
});
