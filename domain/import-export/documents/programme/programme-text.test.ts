import type { Card } from "@/models/card";
import { createDocumentContext } from "@/test/documents";
import { createTestCards, createTestMatch } from "@/test/factories";
import { buildProgrammeText } from "./programme-text";

function buildParagraphs(cards: Partial<Card>[]): string[] {
	const match = createTestMatch({ cards: createTestCards(cards) });
	return buildProgrammeText(match, createDocumentContext()).split("\n\n");
}

describe("buildProgrammeText", () => {
	it("starts with the title, the teams and the date", () => {
		const [header] = buildParagraphs([]);

		expect(header).toBe(
			"Programme: Winter cup\nRed Herrings – Blue Moons\nSaturday 9 January 2027",
		);
	});

	it("lists a period's time and cards, numbered from the start of the match", () => {
		expect(
			buildParagraphs([{}, { period: 2, durationsSec: [120], categoryName: "Sung" }]),
		).toContain("Period 2: 1 card · about 4\u00a0min\n2 · Card 2\nMixed · Unlimited · Sung · 2:00");
	});

	it("adds up the rounded estimates of the periods in the total", () => {
		const paragraphs = buildParagraphs([{}, { period: 2, nature: "compared" }]);

		expect(paragraphs.at(-1)).toBe("Total: 2 cards · about 13\u00a0min");
	});

	it("estimates the time of an untimed card", () => {
		expect(buildParagraphs([{ durationsSec: [] }]).at(-1)).toBe("Total: 1 card · about 7\u00a0min");
	});

	it("omits a discarded card from its period and from the total", () => {
		expect(buildParagraphs([{ state: "discarded" }, {}]).slice(1)).toEqual([
			"Period 1: 1 card · about 5\u00a0min\n2 · Card 2\nMixed · Unlimited · 3:00",
			"Period 2: No cards",
			"Period 3: No cards",
			"Total: 1 card · about 5\u00a0min",
		]);
	});

	it.each([
		[
			"Mixed · Captains · 3\u00a0×\u00a00:30",
			{ playersLabel: "Captains", durationsSec: [30, 30, 30] },
		],
		["Mixed · Unlimited · Duration: Open", { durationsSec: [] }],
	])("lists a card as %s", (expectedLine, card) => {
		expect(buildParagraphs([card])[1]?.split("\n")).toContain(expectedLine);
	});

	it("labels a period without cards", () => {
		expect(buildParagraphs([{}])).toContain("Period 3: No cards");
	});

	it("labels a blank card", () => {
		expect(buildParagraphs([{ themeText: "" }]).join()).toContain("1 · Blank card");
	});

	it("omits the referee's notes", () => {
		expect(buildParagraphs([{ note: "Private" }]).join()).not.toContain("Private");
	});
});
