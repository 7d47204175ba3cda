import { BLANK_CARD_CONTENT } from "@/models/card";
import { createTestCategory, createTestTheme } from "@/test/factories";
import { hasEnoughPlayers, setCategory, setDurations, setTheme } from "./card-content";

const categories = [
	createTestCategory({ defaultDurationsSec: [120] }),
	createTestCategory({ id: "half-life", name: "Half-life", defaultDurationsSec: [60, 30, 10] }),
];

describe("hasEnoughPlayers", () => {
	it.each([
		[0, true],
		[2, false],
		[3, true],
	])("for %i players and a minimum of 3 returns %s", (players, expectedResult) => {
		const category = createTestCategory({ minPlayerCount: 3 });

		expect(hasEnoughPlayers(players, category)).toBe(expectedResult);
	});
});

describe("setDurations", () => {
	it.each([
		[[30, 30], true],
		[[60, 30], false],
	])("for %j sets alternatesTeams to %s", (durationsSec, expectedAlternation) => {
		expect(setDurations(BLANK_CARD_CONTENT, durationsSec).alternatesTeams).toBe(
			expectedAlternation,
		);
	});

	it("keeps an alternatesTeams that was set against its default", () => {
		const content = { ...BLANK_CARD_CONTENT, durationsSec: [60, 30], alternatesTeams: true };

		expect(setDurations(content, [60, 30, 10]).alternatesTeams).toBe(true);
	});
});

describe("setCategory", () => {
	it("gives a new card the default durations of the category", () => {
		const content = setCategory(BLANK_CARD_CONTENT, "Half-life", categories);

		expect(content).toMatchObject({ categoryName: "Half-life", durationsSec: [60, 30, 10] });
	});

	it("replaces the default durations of the previous category", () => {
		const content = { ...BLANK_CARD_CONTENT, categoryName: "Sung", durationsSec: [120] };

		expect(setCategory(content, null, categories).durationsSec).toEqual([180]);
	});

	it("keeps durations that are not a default", () => {
		const content = { ...BLANK_CARD_CONTENT, durationsSec: [300] };

		expect(setCategory(content, "Sung", categories).durationsSec).toEqual([300]);
	});
});

describe("setTheme", () => {
	const theme = createTestTheme({ categoryId: "sung" });

	it.each([
		[null, "Sung"],
		["Half-life", "Half-life"],
	])("on a card of category %s sets the category to %s", (categoryName, expectedName) => {
		expect(setTheme({ ...BLANK_CARD_CONTENT, categoryName }, theme, categories)).toMatchObject({
			themeText: "The spare key",
			categoryName: expectedName,
		});
	});
});
