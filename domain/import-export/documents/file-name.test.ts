import { getByteLength } from "@/domain/text";
import type { Match } from "@/models/match";
import { createTestMatch } from "@/test/factories";
import { buildMatchFileName } from "./file-name";

function createMatchBetween(firstName: string, secondName: string): Match {
	const [firstTeam, secondTeam] = createTestMatch().teams;
	return createTestMatch({
		teams: [
			{ ...firstTeam, name: firstName },
			{ ...secondTeam, name: secondName },
		],
	});
}

describe("buildMatchFileName", () => {
	it("joins the date, both team names and documentLabel", () => {
		expect(buildMatchFileName(createTestMatch(), "match sheet")).toBe(
			"2027-01-09_Red-Herrings_Blue-Moons_match-sheet",
		);
	});

	it.each([
		["replaces path separators", "../AC/DC\\Live", "AC-DC-Live"],
		["replaces the characters that Windows reserves", 'a<b>c:d"e|f?g*h', "a-b-c-d-e-f-g-h"],
		["replaces URI delimiters", "#1 100%20", "1-100-20"],
		["replaces control and direction characters", "a\u0000b\nc\u007fd\u202ee", "a-b-c-d-e"],
		["removes emoji with their joiners and selectors", "Fire ❤️‍🔥 Crew", "Fire-Crew"],
		["removes an unpaired surrogate", "Masks\ud83c", "Masks"],
		["keeps accents and ligatures", "Cœurs d’Été", "Cœurs-d-Été"],
		["composes decomposed accents", "E\u0301te\u0301", "Été"],
		["keeps non-Latin scripts", "即興 Зірки हिंदी", "即興-Зірки-हिंदी"],
		["truncates between surrogate pairs", `a${"𠮷".repeat(15)}`, `a${"𠮷".repeat(14)}`],
		["truncates a letter with its combining mark", `a${"कि".repeat(14)}`, `a${"कि".repeat(9)}`],
		["leaves no hyphen after truncation", `${"劇".repeat(19)} 劇`, "劇".repeat(19)],
	])("%s", (_description, teamName, expectedPart) => {
		const fileName = buildMatchFileName(createMatchBetween(teamName, "Blue"), "programme");

		expect(fileName).toBe(`2027-01-09_${expectedPart}_Blue_programme`);
	});

	it("omits a team name without a letter or a digit", () => {
		const fileName = buildMatchFileName(createMatchBetween("🎭?", "Blue"), "programme");

		expect(fileName).toBe("2027-01-09_Blue_programme");
	});

	it("does not end with a dot or a space", () => {
		const fileName = buildMatchFileName(createMatchBetween("Red", "Blue"), "prog. ");

		expect(fileName).toBe("2027-01-09_Red_Blue_prog");
	});

	it("stays under 200 bytes when every part is too long", () => {
		const longText = "劇".repeat(30);

		const fileName = buildMatchFileName(createMatchBetween(longText, longText), longText);

		expect(getByteLength(fileName)).toBe(193);
	});
});
