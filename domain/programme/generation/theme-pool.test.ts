import { createTestCards, createTestMatch, createTestThemes } from "@/test/factories";
import { hasUnusedTheme } from "./theme-pool";

describe("hasUnusedTheme", () => {
	const match = createTestMatch({ cards: createTestCards([{ themeText: "THEME 1" }]) });

	it.each([
		[false, 0],
		[false, 1],
		[true, 2],
	])("returns %s for %i themes when a card has the first", (expectedResult, themeCount) => {
		expect(hasUnusedTheme(match, createTestThemes(themeCount))).toBe(expectedResult);
	});

	it("returns false when the unused themes are hidden", () => {
		expect(hasUnusedTheme(match, createTestThemes(2, { isHidden: true }))).toBe(false);
	});
});
