import type { Match } from "@/models/match";
import { createTestMatch } from "@/test/factories";
import { indexMatches } from "@/test/result-matches";
import { listSeasonMatches, listSeasonStartYears, type Season } from "./seasons";

const EARLIER = "2027-01-09T20:00:00.000Z";
const LATER = "2027-01-10T20:00:00.000Z";

function createMatches(entries: Partial<Match>[]) {
	return indexMatches(entries.map((entry) => createTestMatch({ status: "finished", ...entry })));
}

function listCountedIds(entries: Partial<Match>[], season: Season = "all_time"): string[] {
	return listSeasonMatches(createMatches(entries), season).map(({ id }) => id);
}

const BOUNDARY_MATCHES = [
	{ id: "august-2026", date: "2026-08-31" },
	{ id: "september-2026", date: "2026-09-01" },
	{ id: "august-2027", date: "2027-08-31" },
	{ id: "september-2027", date: "2027-09-01" },
];

describe("listSeasonStartYears", () => {
	it("returns each season once, newest first", () => {
		expect(listSeasonStartYears(createMatches(BOUNDARY_MATCHES))).toEqual([2027, 2026, 2025]);
	});
});

describe("listSeasonMatches", () => {
	it("returns the matches from September to August, newest first", () => {
		expect(listCountedIds(BOUNDARY_MATCHES, 2026)).toEqual(["august-2027", "september-2026"]);
	});

	it("returns every season for all_time", () => {
		expect(listCountedIds(BOUNDARY_MATCHES)).toHaveLength(4);
	});

	it.each(["draft", "in_progress"] as const)("omits a match with status %s", (status) => {
		expect(listCountedIds([{ status }])).toEqual([]);
	});

	it.each([
		["copy", EARLIER, LATER],
		["original", LATER, EARLIER],
		["original", LATER, LATER],
	])("counts the %s when updatedAt is %s and the copy's is %s", (expectedId, original, copy) => {
		expect(
			listCountedIds([
				{ id: "original", updatedAt: original },
				{ id: "copy", copiedFromId: "original", updatedAt: copy },
			]),
		).toEqual([expectedId]);
	});

	it("counts a finished copy when the original is in progress", () => {
		expect(
			listCountedIds([
				{ id: "original", status: "in_progress", updatedAt: LATER },
				{ id: "copy", copiedFromId: "original", updatedAt: EARLIER },
			]),
		).toEqual(["copy"]);
	});

	it("counts one of two copies whose original was deleted", () => {
		expect(
			listCountedIds([
				{ id: "first", copiedFromId: "deleted", updatedAt: LATER },
				{ id: "second", copiedFromId: "deleted", updatedAt: EARLIER },
			]),
		).toEqual(["first"]);
	});

	it("omits a match whose latest version is in another season", () => {
		const versions = [
			{ id: "original", date: "2026-09-01", updatedAt: LATER },
			{ id: "copy", date: "2026-08-31", copiedFromId: "original", updatedAt: EARLIER },
		];

		expect(listCountedIds(versions, 2025)).toEqual([]);
	});
});
