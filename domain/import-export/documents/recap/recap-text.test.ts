import type { Language } from "@/i18n/language";
import type { Match } from "@/models/match";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import { createDocumentContext } from "@/test/documents";
import {
	createTestCards,
	createTestFoul,
	createTestFouls,
	createTestMatch,
} from "@/test/factories";
import { buildRecapText } from "./recap-text";

const [RED_TEAM, BLUE_TEAM] = createTestMatch().teams;

function buildParagraphs(overrides: Partial<Match>, language?: Language): string[] {
	const match = createTestMatch({ status: "finished", ...overrides });
	return buildRecapText(match, createDocumentContext(language)).split("\n\n");
}

describe("buildRecapText", () => {
	it("starts with the result and the score in team order", () => {
		const [result] = buildParagraphs({ cards: createTestCards([{ winnerTeamId: "blue" }]) });

		expect(result).toBe("Blue Moons win\nRed Herrings 0 – 1 Blue Moons");
	});

	it("omits the sections without content", () => {
		const paragraphs = buildParagraphs({
			teams: [
				{ ...RED_TEAM, players: [] },
				{ ...BLUE_TEAM, players: [] },
			],
		});

		expect(paragraphs.map((paragraph) => paragraph.split("\n")[0])).toEqual([
			"It’s a draw",
			"Winter cup",
			"Points per period",
			"No fouls called",
			"Rules applied",
		]);
	});

	it("writes the date, venue and referee in the interface language", () => {
		expect(buildParagraphs({ venue: "Le Lido", referee: "Yvan" }, "fr")).toContain(
			"Winter cup\nSamedi 9 janvier 2027\nLieu\u00a0: Le Lido\nArbitre\u00a0: Yvan",
		);
	});

	it("labels the points of overtime", () => {
		const cards = createTestCards([{ period: 2, winnerTeamId: "red" }]);

		expect(buildParagraphs({ periods: 1, currentPeriod: 2, cards })).toContain(
			"Points per period\nPeriod 1: 0 – 0\nOvertime: 1 – 0",
		);
	});

	it.each([
		["Blue Moons", { winnerTeamId: "blue" }],
		["Draw", { winnerTeamId: "draw" }],
		["Discarded", { state: "discarded" }],
	] as const)("lists a card with the result %s", (expectedResult, card) => {
		expect(buildParagraphs({ cards: createTestCards([card]) })).toContain(
			`Period 1\n1 · Card 1\nMixed · Unlimited · 3:00\n→ ${expectedResult}`,
		);
	});

	it("gives only the number of the unplayed cards of a period", () => {
		const cards = createTestCards([{ winnerTeamId: "draw" }, { categoryName: "Sung" }, {}]);

		expect(buildParagraphs({ cards })).toContain(
			"Period 1\n1 · Card 1\nMixed · Unlimited · 3:00\n→ Draw\n2 cards not played",
		);
	});

	it("isolates right-to-left team names from the score", () => {
		const [result] = buildParagraphs({
			teams: [
				{ ...RED_TEAM, name: "אריות" },
				{ ...BLUE_TEAM, name: "نسور" },
			],
			cards: createTestCards([{ winnerTeamId: "red" }]),
		});

		expect(result).toBe(
			"\u200e\u2068אריות\u2069 win\n\u200e\u2068אריות\u2069 1 – 0 \u200e\u2068نسور\u2069",
		);
	});

	it("omits the referee's card notes", () => {
		const cards = createTestCards([{ note: "Private", winnerTeamId: "red" }]);

		expect(buildParagraphs({ cards }).join()).not.toContain("Private");
	});

	it("lists a major foul with its penalty point", () => {
		const rules = { ...DEFAULT_MATCH_RULES, majorFoulsOn: true, foulThreshold: 2 };
		const fouls = [createTestFoul({ type: "obstruction", isMajor: true, playerName: "Noor" })];

		expect(buildParagraphs({ rules, fouls })).toContain(
			"Foul points: 2 – 0\n• Obstruction (major)\nPeriod 1 · Red Herrings · Noor\n→ +1 Blue Moons\n→ Expulsion",
		);
	});

	it("does not mark a foul as major when majorFoulsOn is false", () => {
		expect(buildParagraphs({ fouls: [createTestFoul({ isMajor: true })] })).toContain(
			"Fouls: 1 – 0\n• Showboating\nPeriod 1 · Red Herrings",
		);
	});

	it("writes a multi-line foul note on one line", () => {
		const fouls = [createTestFoul({ note: "Waved\r\n\r\ntwice" })];

		expect(buildParagraphs({ fouls }).join()).toContain("\n(Waved twice)");
	});

	it("lists an expelled player with their team", () => {
		const fouls = createTestFouls({ foulCount: 2, playerName: "Noor" });

		expect(buildParagraphs({ fouls })).toContain("Expulsions\nNoor (Red Herrings)");
	});

	it("lists a star with their team", () => {
		const stars = [{ teamId: "blue", playerName: "Priya" }, null, null];

		expect(buildParagraphs({ stars })).toContain("Three stars\nFirst star: Priya (Blue Moons)");
	});

	it("lists both rosters", () => {
		expect(buildParagraphs({})).toContain(
			"Rosters\nRed Herrings: Camille, Noor\nBlue Moons: Jules, Priya",
		);
	});

	it.each(["{{x}}", "{{value}}", "{{- label}}", "$t(match.draw)", "$& $1", "<b>& œ 🎭"])(
		"keeps the user text %s unchanged through interpolation",
		(userText) => {
			const team = { ...RED_TEAM, name: userText, players: [userText, "Noor"] };

			expect(buildParagraphs({ teams: [team, BLUE_TEAM] })).toContain(
				`Rosters\n${userText}: ${userText}, Noor\nBlue Moons: Jules, Priya`,
			);
		},
	);
});
