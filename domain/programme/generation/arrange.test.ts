import { createSeededRandomSource } from "@/dev/seeded-random-source";
import { listPeriodCards, listPeriods } from "@/domain/match-queries";
import { createStarterBank } from "@/domain/themes/starter-bank";
import type { Card } from "@/models/card";
import { createTestCards, createTestMatch, TEST_NOW_MS } from "@/test/factories";
import { createGenerationContext } from "@/test/generation-context";
import { estimatePlayingSec } from "../estimate";
import { arrangeCards } from "./arrange";
import { generateProgramme } from "./generate";

function arrangeEntries(entries: Partial<Card>[], perPeriod: number) {
	return arrangeCards(createTestCards(entries), perPeriod, createSeededRandomSource(1));
}

describe("arrangeCards", () => {
	it("opens with the shortest card and equalises the period lengths", () => {
		const entries = [480, 300, 120, 60].map((durationSec) => ({ durationsSec: [durationSec] }));

		const durationsSec = arrangeEntries(entries, 2).flatMap((card) => card.durationsSec);

		expect(durationsSec.slice(0, 2)).toEqual([60, 480]);
	});

	it("prefers both natures in a period to periods of equal length", () => {
		const cards = arrangeEntries(
			[
				{ nature: "mixed", durationsSec: [60] },
				{ nature: "mixed", durationsSec: [420] },
				{ nature: "compared", durationsSec: [120] },
				{ nature: "compared", durationsSec: [120] },
			],
			2,
		);

		expect(cards.slice(0, 2).map((card) => card.nature)).toEqual(["mixed", "compared"]);
	});

	it("puts a blank card last, even when it is the shortest", () => {
		const cards = arrangeEntries([{ themeText: "", durationsSec: [30] }, {}, {}, {}], 2);

		expect(cards[3]?.themeText).toBe("");
	});
});

describe("3 × 4 programmes of the starter themes, over 1,000 seeds", () => {
	const bank = createStarterBank("en", createSeededRandomSource(0), TEST_NOW_MS);
	const programmes = Array.from({ length: 1000 }, (_value, seed) => {
		const context = createGenerationContext({ bank, random: createSeededRandomSource(seed) });
		const match = generateProgramme(createTestMatch({ status: "draft" }), context);
		return listPeriods(match).map((period) => listPeriodCards(match, period));
	});

	it("have a median difference of at most 2 minutes between the longest and shortest period", () => {
		const differencesSec = programmes
			.map((periods) =>
				periods.map((cards) =>
					cards.reduce((sumSec, card) => sumSec + estimatePlayingSec(card), 0),
				),
			)
			.map((lengthsSec) => Math.max(...lengthsSec) - Math.min(...lengthsSec))
			.sort((first, second) => first - second);

		expect(differencesSec[500]).toBeLessThanOrEqual(120);
	});

	it("have both natures in every period", () => {
		const natureCounts = programmes
			.flat()
			.map((cards) => new Set(cards.map((card) => card.nature)).size);

		expect(new Set(natureCounts)).toEqual(new Set([2]));
	});
});
