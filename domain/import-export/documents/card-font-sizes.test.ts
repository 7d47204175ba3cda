import { getCardFontSizePt } from "./card-font-sizes";

describe("getCardFontSizePt", () => {
	it.each([
		[32, "a short theme", "Low tide"],
		[24, "a short theme with a long word", "Misunderstood"],
		[12, "200 lowercase characters", "tide ".repeat(40)],
		[12, "one word of 200 characters", "tide".repeat(50)],
		[10, "200 capitals", "TIDE ".repeat(40)],
		[8.5, "200 East Asian characters", "劇".repeat(200)],
	])("returns %d for %s", (expectedSizePt, _description, themeText) => {
		expect(getCardFontSizePt("theme", themeText)).toBe(expectedSizePt);
	});

	it("returns 7.5 for a rule and a note of 500 characters", () => {
		expect(getCardFontSizePt("notes", "note ".repeat(100))).toBe(7.5);
	});

	it.each([
		[8, "one paragraph", "rule ".repeat(300)],
		[6, "30 lines", `${"rule ".repeat(10)}\n`.repeat(30)],
	])("returns %d for a rule card of 1,500 characters in %s", (expectedSizePt, _layout, rule) => {
		expect(getCardFontSizePt("ruleCard", rule)).toBe(expectedSizePt);
	});
});
