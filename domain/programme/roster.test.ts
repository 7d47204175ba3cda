import { createTestMatch } from "@/test/factories";
import { parseRoster, resolvePlayerName } from "./roster";

describe("parseRoster", () => {
	it.each([
		["lines", "Anne-Marie Roy\nNoor"],
		["Windows line ends and blank lines", "Anne-Marie Roy\r\n\r\nNoor\r\n"],
		["Unicode line separators", "Anne-Marie Roy\u2028Noor"],
		["commas", "Anne-Marie Roy, Noor,"],
		["semicolons and no-break spaces", "Anne-Marie\u00a0Roy\u00a0; Noor"],
		["spreadsheet cells", "Anne-Marie Roy\tNoor"],
		["dashes", "- Anne-Marie Roy\n– Noor"],
		["numbers", "1. Anne-Marie Roy\n2) Noor"],
		["bullets followed by a tab", "•\tAnne-Marie Roy\n\t•\tNoor"],
		["numbers followed by a tab", "1.\tAnne-Marie Roy\n2.\tNoor"],
		["markers without a space", "-Anne-Marie Roy\n2.Noor"],
		["a repeated name", "Anne-Marie Roy\nNoor\nNOOR"],
	])("parses a list with %s", (_format, text) => {
		expect(parseRoster(text)).toEqual(["Anne-Marie Roy", "Noor"]);
	});

	it("keeps a number that is part of a name", () => {
		expect(parseRoster("12 Noor\n2.0")).toEqual(["12 Noor", "2.0"]);
	});

	it("returns no name for blank text", () => {
		expect(parseRoster(" \n ")).toEqual([]);
	});

	it("reads each row of several spreadsheet columns as one player", () => {
		expect(parseRoster("7\tAlex\tMoreau\r\n12\tMarie\tRoy\r\n")).toEqual([
			"7 Alex Moreau",
			"12 Marie Roy",
		]);
	});
});

describe("resolvePlayerName", () => {
	const [team] = createTestMatch().teams;

	it.each([
		[["Camille R.", "Noor"], "Camille R."],
		[["Noor", "CAMILLE"], "CAMILLE"],
		[["Camille", "Camille B."], "Camille"],
		[["Camille R.", "Camille B."], "Camille"],
		[["Maya", "Noor"], "Camille"],
	])("resolves Camille in the edited roster %j to %j", (players, expectedName) => {
		expect(resolvePlayerName("Camille", team, { ...team, players })).toBe(expectedName);
	});
});
