import { parseRoster, parseRosterList } from "./parse-roster";

describe("parseRoster", () => {
	it.each([
		["one line with commas", "Ada Lee, Bo Roy,"],
		["one line with semicolons", "Ada Lee;Bo Roy\n"],
		["one line with a conjunction", "Ada Lee et Bo Roy"],
		["one spreadsheet row", "Ada Lee\tBo Roy"],
		["one name per line", " Ada  Lee\r\n\r\nBo Roy"],
		["list markers", "1. Ada Lee\n• Bo Roy"],
		["Word's list markers", "1.\tAda Lee\n2.\tBo Roy"],
		["a heading", "Players:\n- Ada Lee\n- Bo Roy"],
		["a header", "Nom\nAda Lee\nBo Roy"],
		["first and last names in two cells", "Ada\tLee\nBo\tRoy"],
		["shirt numbers and addresses", "12\tAda Lee\tada@example.com\n7\tBo Roy\tbo@example.com"],
		["roles after the names", "Ada Lee\tCapitaine\nBo Roy"],
		["roles before the names", "Captain\tAda Lee\nPlayer\tBo Roy"],
		["a role in one spreadsheet row", "Ada Lee\tCapitaine\tBo Roy"],
		["the last name first under a header", "Last name,First name\nLee,Ada\nRoy,Bo"],
		["a French header", "N°;Nom;Prénom;Rôle\n1;Lee;Ada;Capitaine\n2;Roy;Bo;"],
	])("reads %s", (_description, text) => {
		expect(parseRoster(text)).toEqual(["Ada Lee", "Bo Roy"]);
	});

	it("does not split several lines at their commas", () => {
		expect(parseRoster("Lee, Ada\nRoy, Bo")).toEqual(["Lee, Ada", "Roy, Bo"]);
	});

	it("keeps a nickname that abbreviates a role", () => {
		expect(parseRoster("Cap\nSub\nAda")).toEqual(["Cap", "Sub", "Ada"]);
	});

	it("keeps a repeated name", () => {
		expect(parseRoster("Alex, Alex")).toEqual(["Alex", "Alex"]);
	});

	it("returns no name for blank text", () => {
		expect(parseRoster(" ")).toEqual([]);
	});
});

describe("parseRosterList", () => {
	function createTeamFile(color: number): string {
		return JSON.stringify({
			id: 2,
			name: "Gulls",
			color,
			performers: [{ id: 1, name: "Ada Lee" }],
		});
	}

	it("reads the name and the players of a MonPacing team", () => {
		expect(parseRosterList(createTeamFile(0)).roster).toMatchObject({
			name: "Gulls",
			players: ["Ada Lee"],
		});
	});

	it.each([
		[0xff2196f3, "#2563D9"],
		[0xffffeb3b, "#F5C518"],
		[0xff000000, "#26282B"],
	])("gives the ARGB colour %d the team colour %s", (argbColour, expectedColour) => {
		expect(parseRosterList(createTeamFile(argbColour)).roster.colour).toBe(expectedColour);
	});

	it("returns no name and no colour for a plain list", () => {
		expect(parseRosterList("Ada").roster).toEqual({ name: null, colour: null, players: ["Ada"] });
	});

	it("refuses a name over 40 characters", () => {
		expect(parseRosterList(`Ada\n${"b".repeat(41)}`).refusedRows).toMatchObject([
			{ rowNumber: 2, reason: "name_too_long" },
		]);
	});
});
