import { readFileSync } from "node:fs";
import { createTestFoul, createTestMatch, createTestTheme } from "@/test/factories";
import { parseBackup } from "./parse-backup";

// Users keep files of both versions: when a model changes, convert them rather than edit a fixture.
const VERSION_1_TEXT = readFileSync(require.resolve("@/test/fixtures/backup-v1.json"), "utf8");
const VERSION_2_TEXT = readFileSync(require.resolve("@/test/fixtures/backup-v2.json"), "utf8");

function overrideFields(fields: Record<string, unknown>): string {
	return JSON.stringify({ ...JSON.parse(VERSION_1_TEXT), ...fields });
}

describe("parseBackup", () => {
	it("opens a file of format version 1", () => {
		expect(parseBackup(VERSION_1_TEXT)).toMatchObject({
			backup: {
				createdAt: "2027-03-20T19:00:00.000Z",
				settings: { language: "fr", caucusSec: 20, defaultCardBackId: "photo-1" },
				quickOptions: { categoryId: "sung", nature: "compared", players: 2, durationSec: 120 },
				recentThemeIds: ["theme-2"],
				categories: [{ name: "Chantée", rule: "Tout est chanté.", defaultDurationsSec: [120] }],
				themes: [{ text: "The spare key" }, { text: "Marée basse", categoryId: "sung" }],
				sessions: [{ actualSec: 95 }, { actualSec: 180 }],
				matches: [
					{ title: "Spring cup", phase: { kind: "caucus" } },
					{
						title: "Winter cup",
						cards: [{ winnerTeamId: "red" }, { winnerTeamId: "draw" }, { state: "discarded" }],
						fouls: [{ playerName: "Noor", type: "showboating" }],
						stars: [{ teamId: "red", playerName: "Camille" }, null, null],
					},
				],
				cardBacks: [{ imageFileName: "photo-1.jpg", jpegBase64: expect.stringMatching(/^\/9j\//) }],
			},
		});
	});

	it("opens a file of format version 2", () => {
		expect(parseBackup(VERSION_2_TEXT)).toMatchObject({
			backup: {
				createdAt: "2027-04-10T19:50:00.000Z",
				omissions: { unreadCollections: ["recentThemeIds"], photoCount: 1 },
				settings: { backgroundAlertsOn: false, freeCardShare: "third", periodDurationSec: 1800 },
				quickOptions: { durationSec: null, excludedCategoryIds: ["half-life"], autoAdvance: true },
				categories: [{ defaultDurationsSec: [10, 5], minPlayerCount: 2, formerNames: ["Halves"] }],
				themes: [{ isHidden: true }, { missingCategoryId: "sung" }],
				playerGroups: [{ name: "Tuesday class", absentNames: ["Inès"] }],
				sessions: [{ playerNames: ["Noor"], suggestions: { place: "A lighthouse" } }],
				matches: [
					{
						cards: [{ playersLabel: "Captains", durationsSec: [] }, { durationsSec: [60, 30] }],
						fouls: [{ cardId: "card-1" }],
						phase: { kind: "turn", turnIndex: 2 },
						endedPeriods: [{ carriedCardIds: ["card-2"] }],
					},
					{ copiedFromId: "winter", sourceContentHash: "1f2e" },
				],
				cardBacks: [{ imageFileName: "photo-1.webp", jpegBase64: expect.stringMatching(/^UklGR/) }],
			},
		});
	});

	it("ignores a byte-order mark", () => {
		expect(parseBackup(`\ufeff${VERSION_1_TEXT}`)).toHaveProperty("backup");
	});

	it.each([0, 14, 300, -1])("returns damaged for a file truncated at index %d", (endIndex) => {
		expect(parseBackup(overrideFields({}).slice(0, endIndex))).toEqual({ error: "damaged" });
	});

	it.each([
		["a missing collection", { sessions: undefined }],
		["a missing formatVersion", { formatVersion: undefined }],
		["an invalid theme", { themes: [createTestTheme({ text: "" })] }],
		["a repeated id", { matches: [createTestMatch(), createTestMatch()] }],
		[
			"a foul of no team",
			{ matches: [createTestMatch({ fouls: [createTestFoul({ teamId: "x" })] })] },
		],
		["invalid base64", { cardBacks: [{ id: "a", imageFileName: "a.jpg", jpegBase64: "/9j/?" }] }],
		[
			"a path as file name",
			{ cardBacks: [{ id: "a", imageFileName: "../a.jpg", jpegBase64: "/9j/" }] },
		],
	])("returns damaged for %s", (_description, fields) => {
		expect(parseBackup(overrideFields(fields))).toEqual({ error: "damaged" });
	});

	it.each(["Theme,Category", '["Low tide"]', "null", '{"format":"other","formatVersion":9}'])(
		"returns foreign for %j",
		(text) => {
			expect(parseBackup(text)).toEqual({ error: "foreign" });
		},
	);

	it("returns newer_format for a later version, regardless of its content", () => {
		expect(parseBackup(overrideFields({ formatVersion: 3, themes: {} }))).toEqual({
			error: "newer_format",
		});
	});
});
