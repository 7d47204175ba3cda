import { createI18n } from "@/i18n/create-i18n";
import type { QuickScene } from "@/models/session";
import { createTestCard, createTestSession } from "@/test/factories";
import {
	formatRunTurn,
	formatScenePlayers,
	formatSessionOutcome,
	formatTurnDetails,
} from "./run-labels";

const { t } = createI18n("en");

describe("formatRunTurn", () => {
	it.each([
		["Mixed improvisation", "mixed", [60], 0],
		["Turn 2 of 3", "mixed", [60, 30, 10], 1],
		["Second team, turn\u00a02\u00a0of\u00a02", "compared", [60], 1],
	] as const)(
		"returns %j for a %s run of %j at turnIndex %i",
		(expected, nature, durations, turnIndex) => {
			const run = { ...createTestCard({ nature, durationsSec: [...durations] }), turnIndex };

			expect(formatRunTurn(run, t)).toBe(expected);
		},
	);
});

describe("formatSessionOutcome", () => {
	it.each([
		["Time’s up", 90, true],
		["Stopped early", 59, false],
		["Stopped in extra time", 75, false],
	])(
		"returns %j when actualSec is %i of 60 and completed is %s",
		(expected, actualSec, completed) => {
			const session = createTestSession({ plannedSec: 60, actualSec, completed });

			expect(formatSessionOutcome(session, t)).toBe(expected);
		},
	);
});

describe("formatScenePlayers", () => {
	it.each<[string, Partial<QuickScene>]>([
		["Unlimited", { players: 0 }],
		["1", { players: 1 }],
		["2\u00a0per\u00a0team", { players: 2 }],
		["2", { players: 2, playerNames: ["Noor", "Sam"] }],
		["2", { players: 4, playerNames: ["Noor", "Sam"] }],
		["1", { nature: "compared", players: 1, playerNames: ["Noor", "Sam"] }],
		["2\u00a0per\u00a0team", { nature: "compared", players: 3, playerNames: ["A", "B", "C", "D"] }],
		["2\u00a0+\u00a01", { nature: "compared", players: 2, playerNames: ["A", "B", "C"] }],
	])("returns %j for %j", (expected, fields) => {
		expect(formatScenePlayers({ ...createTestCard(), ...fields }, t)).toBe(expected);
	});
});

describe("formatTurnDetails", () => {
	it("lists the turn's own players, the category, then the suggestions", () => {
		const scene = {
			...createTestCard({ nature: "compared", players: 3, categoryName: "Sung" }),
			playerNames: ["Ana", "Ben", "Cy", "Noor", "Sam", "Inès"],
			suggestions: { object: "A kite", place: "A cave" },
		};

		expect(formatTurnDetails(scene, 1, t)).toBe("Noor, Sam and Inès · Sung\nA cave · A kite");
	});
});
