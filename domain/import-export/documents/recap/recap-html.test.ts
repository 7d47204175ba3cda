import type { Language } from "@/i18n/language";
import type { Match } from "@/models/match";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import { createDocumentContext, stripHtmlTags } from "@/test/documents";
import {
	createTestCards,
	createTestFoul,
	createTestFouls,
	createTestMatch,
} from "@/test/factories";
import { buildRecapHtml } from "./recap-html";

const [RED_TEAM, BLUE_TEAM] = createTestMatch().teams;

function buildMarkup(overrides: Partial<Match>, language?: Language): string {
	const match = createTestMatch({ status: "finished", ...overrides });
	return buildRecapHtml(match, createDocumentContext(language));
}

function buildTextContent(overrides: Partial<Match>, language?: Language): string {
	return stripHtmlTags(buildMarkup(overrides, language));
}

describe("buildRecapHtml", () => {
	it("declares A4 pages with 14 mm margins", () => {
		expect(buildMarkup({})).toContain("@page { size: A4; margin: 14mm }");
	});

	it("references no external resource", () => {
		expect(buildMarkup({})).not.toMatch(/src=|href=|url\(|@import/);
	});

	it("writes the header in the interface language", () => {
		expect(buildTextContent({ venue: "Le Lido", referee: "Yvan" }, "fr")).toContain(
			"Feuille de match Winter cup Samedi 9 janvier 2027 Lieu : Le Lido Arbitre : Yvan",
		);
	});

	it.each(["Venue", "Referee:", "Three stars", "Expulsions", "Overtime"])(
		"omits %s when the match has none",
		(label) => {
			expect(buildTextContent({})).not.toContain(label);
		},
	);

	it("shows the result above the score", () => {
		expect(buildTextContent({ cards: createTestCards([{ winnerTeamId: "blue" }]) })).toContain(
			"Blue Moons win Red Herrings 0 Blue Moons 1",
		);
	});

	it("gives a white team dark text and a hairline", () => {
		const markup = buildMarkup({ teams: [{ ...RED_TEAM, colour: "#F2F2EE" }, BLUE_TEAM] });

		expect(markup).toContain("background: #F2F2EE; color: #1B1A17; border: 0.25mm solid #6B7B79");
	});

	it("lists both rosters", () => {
		expect(buildTextContent({})).toContain("Players Camille, Noor Players Jules, Priya");
	});

	it("labels the overtime column of the points per period", () => {
		const cards = createTestCards([{ period: 2, winnerTeamId: "red" }]);

		expect(buildTextContent({ periods: 1, currentPeriod: 2, cards })).toContain(
			"Points per period 1 OT Total Fouls Red Herrings 0 1 1 0 Blue Moons 0 0 0 0",
		);
	});

	it("lists each played or discarded card under its period, and counts the others", () => {
		const cards = createTestCards([
			{ winnerTeamId: "red", nature: "compared", players: 2, categoryName: "Sung" },
			{ state: "discarded" },
			{ period: 3 },
		]);
		const expectedRows = [
			"Period 1",
			"1 Card 1 Compared 2 per team Sung 2 × 3:00 Red Herrings",
			"2 Card 2 Mixed Unlimited – 3:00 Discarded",
			"Period 2",
			"No cards",
			"Period 3",
			"1 card not played",
		];

		expect(buildTextContent({ cards })).toContain(expectedRows.join(" "));
	});

	it.each(["themeText", "categoryName", "playersLabel"])(
		"omits %s of an unplayed card",
		(field) => {
			expect(buildMarkup({ cards: createTestCards([{ [field]: "Secret" }]) })).not.toContain(
				"Secret",
			);
		},
	);

	it.each([
		["Captains – 1:00 + 0:30", { playersLabel: "Captains", durationsSec: [60, 30] }],
		["Unlimited – Open", { durationsSec: [] }],
	])("lists a card as %s", (expectedText, card) => {
		const cards = createTestCards([{ ...card, winnerTeamId: "red" }]);

		expect(buildTextContent({ cards })).toContain(`Mixed ${expectedText} Red Herrings`);
	});

	it("isolates a right-to-left player from the team name beside it", () => {
		const stars = [{ teamId: "red", playerName: "נועה" }, null, null];

		expect(buildTextContent({ stars })).toContain("\u200e\u2068נועה\u2069 · Red Herrings");
	});

	it("omits the referee's card notes", () => {
		const cards = createTestCards([{ note: "Private", winnerTeamId: "red" }]);

		expect(buildMarkup({ cards })).not.toContain("Private");
	});

	it("lists a foul with its note, period, team, player and penalty", () => {
		const rules = { ...DEFAULT_MATCH_RULES, majorFoulsOn: true, foulThreshold: 2 };
		const fouls = [createTestFoul({ isMajor: true, playerName: "Noor", note: "Waved" })];

		expect(buildTextContent({ rules, fouls })).toContain(
			"Showboating (major) · Waved Period 1 Red Herrings Noor +1 Blue Moons",
		);
	});

	it("lists an expelled player once", () => {
		const fouls = createTestFouls({ foulCount: 3, playerName: "Noor" });

		expect(buildTextContent({ fouls })).toContain("Expulsions Noor · Red Herrings Rules applied");
	});

	it("lists a star with their team", () => {
		const stars = [null, null, { teamId: "blue", playerName: "Priya" }];

		expect(buildTextContent({ stars })).toContain("Three stars Third star Priya · Blue Moons");
	});

	it("states the rules of the match", () => {
		const rules = { ...DEFAULT_MATCH_RULES, pointsPerWin: 2 };

		expect(buildTextContent({ rules })).toContain("Rules applied 2 points for a win");
	});

	it("has signature lines for the referee and both captains", () => {
		expect(buildTextContent({ referee: "Yvan" })).toContain(
			"Referee · Yvan Captain · Red Herrings Captain · Blue Moons",
		);
	});

	it("names the match under the signatures", () => {
		expect(buildTextContent({})).toContain("Captain · Blue Moons Winter cup · 9 Jan 2027");
	});

	it("escapes the match title in the title element", () => {
		expect(buildMarkup({ title: "</title>&" })).toContain(
			"<title>Match sheet · &lt;/title&gt;&amp;</title>",
		);
	});

	it("escapes every field that users type", () => {
		const userText = "<u>";

		const markup = buildMarkup({
			title: userText,
			venue: userText,
			referee: userText,
			teams: [{ ...RED_TEAM, name: userText, players: [userText] }, BLUE_TEAM],
			cards: createTestCards([
				{ themeText: userText, categoryName: userText, winnerTeamId: "red" },
			]),
			fouls: createTestFouls({ foulCount: 2, playerName: userText, note: userText }),
			stars: [{ teamId: "red", playerName: userText }, null, null],
		});

		expect(markup).not.toContain(userText);
	});

	it("keeps i18next syntax in a team name unchanged", () => {
		const team = { ...RED_TEAM, name: "{{points}} $t(match.draw)" };
		const fouls = createTestFouls({ foulCount: 3, teamId: "blue" });

		expect(buildTextContent({ teams: [team, BLUE_TEAM], fouls })).toContain(
			"+1 {{points}} $t(match.draw)",
		);
	});
});
