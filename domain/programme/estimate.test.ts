import type { Card } from "@/models/card";
import { createTestCard, createTestCards, createTestMatch } from "@/test/factories";
import {
	estimateCardSec,
	estimateMatchSec,
	estimatePeriod,
	estimatePlayingSec,
	listPeriodEstimatesSec,
} from "./estimate";

describe("estimatePlayingSec", () => {
	it("counts a compared card once per team", () => {
		expect(estimatePlayingSec(createTestCard({ nature: "compared" }))).toBe(360);
	});
});

describe("estimateCardSec", () => {
	it.each<[string, Partial<Card>, number]>([
		["one duration", { durationsSec: [180] }, 270],
		["every duration", { durationsSec: [60, 30, 10] }, 190],
		["the turns of both teams", { nature: "compared", durationsSec: [60, 30] }, 270],
		["5 minutes for an untimed card", { nature: "compared", durationsSec: [] }, 390],
	])("adds the caucus and one minute to %s", (_name, overrides, expectedSec) => {
		expect(estimateCardSec(createTestCard(overrides), 30)).toBe(expectedSec);
	});
});

describe("estimatePeriod", () => {
	it("rounds the total up to whole minutes", () => {
		const match = createTestMatch({ cards: createTestCards([{ durationsSec: [40] }]) });

		expect(estimatePeriod(match, 1, 30).roundedSec).toBe(180);
	});

	it("excludes a discarded card", () => {
		const match = createTestMatch({ cards: createTestCards([{ state: "discarded" }, {}]) });

		expect(estimatePeriod(match, 1, 30).cards).toEqual([{ cardId: "card-2", estimatedSec: 270 }]);
	});
});

describe("estimateMatchSec", () => {
	it("returns the sum of the rounded period estimates", () => {
		const match = createTestMatch({ cards: createTestCards([{ period: 1 }, { period: 2 }]) });

		expect(listPeriodEstimatesSec(match, 30)).toEqual([300, 300, 0]);
		expect(estimateMatchSec(match, 30)).toBe(600);
	});
});
