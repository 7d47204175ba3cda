import { createI18n } from "@/i18n/create-i18n";
import { createTestCards, createTestMatch } from "@/test/factories";
import { formatMatchResult, listAwardedStars } from "./result-labels";

const { t } = createI18n("en");

describe("formatMatchResult", () => {
	const cards = createTestCards([{ winnerTeamId: "blue" }]);

	it("names the team with the higher score", () => {
		const match = createTestMatch({ status: "finished", cards });

		expect(formatMatchResult(match, t)).toBe("Blue Moons win");
	});

	it("reports a draw when the scores are equal", () => {
		expect(formatMatchResult(createTestMatch({ status: "finished" }), t)).toBe("It’s a draw");
	});

	it("names no winner while the match is in progress", () => {
		expect(formatMatchResult(createTestMatch({ cards }), t)).toBe("Match not finished");
	});
});

describe("listAwardedStars", () => {
	it("keeps the rank of a star when a higher one is not awarded", () => {
		const player = { teamId: "red", playerName: "Noor" };
		const match = createTestMatch({ stars: [null, player, null] });

		expect(listAwardedStars(match, t)).toEqual([{ label: "Second star", player }]);
	});
});
