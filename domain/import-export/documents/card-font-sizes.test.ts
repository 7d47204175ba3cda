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

	it("returns 7.5 for a rule and a note at their maximum lengths", () => {
		expect(getCardFontSizePt("notes", "note ".repeat(100))).toBe(7.5);
	});

	it("returns 8.5 for a category name at its maximum length", () => {
		expect(getCardFontSizePt("category", "sung ".repeat(8))).toBe(8.5);
	});
});
