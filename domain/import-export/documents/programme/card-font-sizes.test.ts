import { getCardFontSizePt, getRuleFontSizePt } from "./card-font-sizes";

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
});

describe("getRuleFontSizePt", () => {
	it.each([
		[11, "400 characters", ["rule ".repeat(80)]],
		[8, "1,500 characters", ["rule ".repeat(300)]],
		[5, "40 short paragraphs", Array(40).fill("rule")],
	])("returns %d for %s", (expectedSizePt, _description, paragraphs) => {
		expect(getRuleFontSizePt(paragraphs)).toBe(expectedSizePt);
	});
});
