import { createDocumentContext } from "@/test/documents";
import { createResultMatches } from "@/test/result-matches";
import { buildStandingsText } from "./standings-text";

const { t } = createDocumentContext();

describe("buildStandingsText", () => {
	it("lists each team with its labelled figures", () => {
		const matches = createResultMatches({ teams: ["Foxes", "Owls"], votes: [1, 3], fouls: [2, 0] });

		expect(buildStandingsText(2026, matches, t).replaceAll("\u00a0", " ").split("\n")).toEqual([
			"Standings: 2026–27",
			"1 match · 4 scenes",
			"",
			"1 · Owls",
			"Played 1 · Won 1 · Drawn 0 · Lost 0 · Difference +2 · Fouls 0",
			"",
			"2 · Foxes",
			"Played 1 · Won 0 · Drawn 0 · Lost 1 · Difference −2 · Fouls 2",
		]);
	});

	it("isolates a right-to-left team name from its rank", () => {
		const matches = createResultMatches({ teams: ["אריות", "Owls"], votes: [1, 0] });

		expect(buildStandingsText("all_time", matches, t)).toContain("1 · \u200e\u2068אריות\u2069\n");
	});
});
