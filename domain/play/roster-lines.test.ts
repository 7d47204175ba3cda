import { formatRosterLines } from "./roster-lines";

describe("formatRosterLines", () => {
	it.each([
		["", ""],
		["AB", "A\nB"],
		["ABCD", "A · B\nC · D"],
		["ABCDE", "A · B\nC · D\nE"],
		["ABCDEFGHI", "A · B · C\nD · E · F\nG · H · I"],
	])("formats the names %j as %j", (initials, expectedText) => {
		expect(formatRosterLines([...initials])).toBe(expectedText);
	});

	it("starts a new line for a name that would make its line too long", () => {
		const longName = "A".repeat(40);
		expect(formatRosterLines([longName, "Marguerite", "Hugo"])).toBe(
			`${longName}\nMarguerite · Hugo`,
		);
	});
});
