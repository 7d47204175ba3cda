import { estimateTextHeight, fitFontSize } from "./fit-text";

const PHONE_BOX = { width: 318, height: 200 };
const LONGEST_THEME = "The last bus home ".repeat(12).slice(0, 200);

describe("estimateTextHeight", () => {
	it.each([
		["one line for words that fit", "soon soon", 23],
		["a second line for a word that does not fit", "soon soon soon", 46],
		["a second line after a line break", "so\non", 46],
		["three lines for a word over twice the width", "o".repeat(25), 69],
		["one line for 12 narrow letters", "i".repeat(12), 23],
		["two lines for 12 wide letters", "W".repeat(12), 46],
		["two lines for 5 ideographs", "即興劇即興", 46],
	])("counts %s", (_description, text, expectedHeight) => {
		expect(estimateTextHeight(text, 20, 100)).toBe(expectedHeight);
	});
});

describe("fitFontSize", () => {
	it.each(["Low tide", ""])("returns maxFontSize for the short text %j", (text) => {
		expect(fitFontSize(text, PHONE_BOX, 60)).toBe(60);
	});

	it("steps down until a theme of 200 characters fits", () => {
		expect(fitFontSize(LONGEST_THEME, PHONE_BOX, 60)).toBe(24);
	});

	it("steps down to keep a long word on one line", () => {
		expect(fitFontSize("Anticonstitutionnellement", { width: 318, height: 1000 }, 60)).toBe(28);
	});

	it("steps down to keep each line of a text with line breaks whole", () => {
		expect(fitFontSize("soon soon soon\nsoon", { width: 318, height: 1000 }, 60)).toBe(46);
	});

	it("steps down to the height of the box", () => {
		expect(fitFontSize("Tide", { width: 318, height: 45 }, 60)).toBe(40);
	});

	it("returns the minimum size when no size fits", () => {
		expect(fitFontSize(LONGEST_THEME, { width: 100, height: 20 }, 60)).toBe(16);
	});
});
