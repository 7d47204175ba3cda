import { createDocumentContext } from "@/test/documents";
import { createTestFouls } from "@/test/factories";
import { createResultMatches } from "@/test/result-matches";
import { formatSeasonCsv } from "./season-csv";

const { t } = createDocumentContext();

function listLines(...results: Parameters<typeof createResultMatches>): string[] {
	return formatSeasonCsv(createResultMatches(...results), "comma", t).split("\r\n");
}

describe("formatSeasonCsv", () => {
	it("writes a header and one row for a match", () => {
		const overrides = {
			venue: "The Attic",
			referee: "Yvan",
			stars: [null, { teamId: "blue", playerName: "Priya" }, null],
			fouls: createTestFouls({ foulCount: 2, playerName: "Noor" }),
		};

		expect(listLines({ teams: ["Foxes", "Owls"], votes: [1, 3], overrides })).toEqual([
			"\ufeffDate,Match,Team 1,Points 1,Fouls 1,Team 2,Points 2,Fouls 2,Winner,First star,Second star,Third star,Expulsions,Venue,Referee",
			'"2027-01-09","Winter cup","Foxes",1,2,"Owls",3,0,"Owls","","Priya (Owls)","","Noor (Foxes)","The Attic","Yvan"',
			"",
		]);
	});

	it("leaves the winner of a draw empty", () => {
		expect(listLines({ teams: ["Foxes", "Owls"], votes: [1, 1] })[1]).toContain('"Owls",1,0,"",');
	});

	it("lists the oldest match first", () => {
		const [, firstRow] = listLines(
			{ teams: ["Foxes", "Owls"], votes: [1, 0] },
			{ teams: ["Foxes", "Owls"], votes: [1, 0], overrides: { date: "2026-10-03" } },
		);

		expect(firstRow).toMatch(/^"2026-10-03"/);
	});

	it.each([
		["=1+1", `"'=1+1"`],
		["@Home", `"'@Home"`],
		['The "A", B', '"The ""A"", B"'],
		["אריות", '"אריות"'],
	])("writes the team name %s as %s", (teamName, expectedCell) => {
		expect(listLines({ teams: [teamName, "Owls"], votes: [0, 1] })[1]).toContain(
			`"Winter cup",${expectedCell},0,`,
		);
	});
});
