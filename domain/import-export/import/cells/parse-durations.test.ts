import fc from "fast-check";
import { formatDurations } from "@/domain/labels";
import { durationsSecSchema } from "@/models/fields";
import { detectDurationFormat, parseDurations } from "./parse-durations";

describe("parseDurations with one duration", () => {
	it.each([
		["3:00", 180],
		["03:00", 180],
		["0:30", 30],
		["2:30 min", 150],
		["00:05:00", 300],
		["3 min", 180],
		["3MN", 180],
		["3 minutes", 180],
		["2 min 30", 150],
		["2m30s", 150],
		["2’30", 150],
		["2'30\"", 150],
		["3'", 180],
		["90 s", 90],
		["45 secondes", 45],
		["1,5 min", 90],
		["2.5", 150],
		["30", 1800],
		["31", 31],
		["3 min par équipe", 180],
	])("reads %j as %d s", (cell, expectedSec) => {
		expect(parseDurations(cell)).toEqual([expectedSec]);
	});

	it.each(["Open", "libre", "À la discrétion de l’arbitre", "referee's discretion"])(
		"returns no duration for %j",
		(cell) => {
			expect(parseDurations(cell)).toEqual([]);
		},
	);

	it.each([
		...["un bon moment", "0", "4 s", "31 min", "3:75", "2.30", "2-3 min", "13 x 10 s", "0x1 min"],
		...["1:00 +", "à la discrétion, max 5 min", "30 s per player", "1/2 min", "2/3"],
	])("returns null for %j", (cell) => {
		expect(parseDurations(cell)).toBeNull();
	});
});

describe("parseDurations with several durations", () => {
	it.each([
		["1:00 + 0:30", [60, 30]],
		["1 min, 30 s, 10 s", [60, 30, 10]],
		["2 min / 1 min", [120, 60]],
		["1 min puis 30 s", [60, 30]],
		["3x1 min", [60, 60, 60]],
		["30 s × 2", [30, 30]],
		["2 x 1:00 + 0:30", [60, 60, 30]],
		["20 + 10 + 5 s", [20, 10, 5]],
		["60/30/15", [60, 30, 15]],
		["1 min + 30", [60, 30]],
		["3x30", [30, 30, 30]],
		["3/2/1", [180, 120, 60]],
	])("reads %j on a mixed card", (cell, expectedSec) => {
		expect(parseDurations(cell, { nature: "mixed" })).toEqual(expectedSec);
	});

	it.each([
		["2x3 min", [180]],
		["6 × 0:30", [30, 30, 30]],
		["3x1 min", [60, 60, 60]],
		["2 × (1:00 + 0:30)", [60, 30]],
		["1:00 + 1:00", [60, 60]],
		["2x1 min par équipe", [60, 60]],
	])("reads %j on a compared card as each team's durations", (cell, expectedSec) => {
		expect(parseDurations(cell, { nature: "compared" })).toEqual(expectedSec);
	});

	it("returns null for a duration for each on a mixed card, which may mean each player", () => {
		expect(parseDurations("30 s chacun", { nature: "mixed" })).toBeNull();
	});

	it.each([
		["compared", [30, 30]],
		["mixed", [30, 30, 30, 30]],
	] as const)("gives one turn to each player of a %s card", (nature, expectedSec) => {
		expect(parseDurations("30 s par joueur", { nature, players: 2 })).toEqual(expectedSec);
	});
});

describe("parseDurations with the format of its column", () => {
	function parseColumn(header: string, cells: string[]) {
		const format = detectDurationFormat(header, cells);
		return cells.map((cell) => parseDurations(cell, format));
	}

	it("reads hours as minutes when a time of the column reaches an hour", () => {
		expect(parseColumn("", ["03:00:00", "00:30:00", "00:02:30"])).toEqual([[180], [30], [150]]);
	});

	it("reads times as written when none reaches an hour", () => {
		expect(parseColumn("", ["00:03:00", "00:30:00"])).toEqual([[180], [1800]]);
	});

	it.each(["durationsInSeconds", "Durée (s)"])(
		"reads a bare number as seconds under %j",
		(header) => {
			expect(parseColumn(header, ["60 + 30 + 10"])).toEqual([[60, 30, 10]]);
		},
	);

	it("takes no unit from a header that names both", () => {
		expect(parseColumn("Durée (min:sec)", ["3", "45"])).toEqual([[180], [45]]);
	});

	it("returns null for a bare number over 30 under a header in minutes", () => {
		expect(parseColumn("Durée (min)", ["45"])).toEqual([null]);
	});
});

describe("parseDurations with arbitrary input", () => {
	const PARAMETERS = { seed: 13, numRuns: 1000 };
	const turnSecArbitrary = fc.oneof(fc.constantFrom(30, 60), fc.integer({ min: 5, max: 1800 }));

	it("reads back the durations that a card displays", () => {
		const property = fc.property(
			fc.array(turnSecArbitrary, { minLength: 1, maxLength: 12 }),
			fc.constantFrom("mixed", "compared"),
			(durationsSec, nature) => {
				const text = formatDurations(durationsSec, nature === "compared" ? 2 : 1);

				expect(parseDurations(text, { nature })).toEqual(durationsSec);
			},
		);

		fc.assert(property, { ...PARAMETERS, examples: [[new Array(12).fill(30), "compared"]] });
	});

	it("returns only durations that can be stored", () => {
		const unit = fc.constantFrom(..."0123569:x+,'() ", "min", "s", " par joueur");
		const property = fc.property(fc.string({ unit }), fc.nat(30), (cell, players) => {
			const durationsSec = parseDurations(cell, { nature: "compared", players }) ?? [];

			expect(durationsSecSchema.safeParse(durationsSec).success).toBe(true);
		});

		fc.assert(property, PARAMETERS);
	});
});
