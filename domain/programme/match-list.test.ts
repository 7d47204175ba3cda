import { startCaucus } from "@/domain/play/play";
import { createTestCard, createTestMatch, TEST_NOW_MS } from "@/test/factories";
import {
	findFeaturedMatch,
	listEarlierTeams,
	listMatches,
	listMatchesWithStatus,
} from "./match-list";

describe("listMatches", () => {
	it("sorts by date, then by createdAt, newest first", () => {
		const matinee = createTestMatch({ date: "2027-01-09", createdAt: "2027-01-09T10:00:00.000Z" });
		const evening = createTestMatch({ date: "2027-01-09", createdAt: "2027-01-09T18:00:00.000Z" });
		const final = createTestMatch({ date: "2027-06-01", createdAt: "2026-09-01T10:00:00.000Z" });

		expect(listMatches({ matinee, final, evening })).toEqual([final, evening, matinee]);
	});
});

describe("listMatchesWithStatus", () => {
	it("returns only the matches with that status", () => {
		const draft = createTestMatch({ status: "draft" });
		const finished = createTestMatch({ status: "finished" });

		expect(listMatchesWithStatus({ draft, finished }, "finished")).toEqual([finished]);
	});
});

describe("findFeaturedMatch", () => {
	const january = createTestMatch({
		date: "2027-01-09",
		cards: [createTestCard({ state: "revealed" })],
	});

	it("prefers the match with the active countdown to a later one in progress", () => {
		const timed = startCaucus(january, 30, TEST_NOW_MS);
		const february = createTestMatch({ date: "2027-02-06" });

		expect(findFeaturedMatch({ february, timed })).toBe(timed);
	});

	it("prefers a match in progress to a later finished one", () => {
		const february = createTestMatch({ date: "2027-02-06", status: "finished" });

		expect(findFeaturedMatch({ february, january })).toBe(january);
	});

	it("prefers a finished match to its restored copy in progress", () => {
		const finished = createTestMatch({ status: "finished" });
		const copy = createTestMatch({ id: "copy", copiedFromId: "match-1" });

		expect(findFeaturedMatch({ copy, "match-1": finished })).toBe(finished);
	});

	it("prefers the match in progress that changed last to one with a later date", () => {
		const lastPlayed = { ...january, updatedAt: "2027-01-09T21:00:00.000Z" };
		const february = createTestMatch({ date: "2027-02-06" });

		expect(findFeaturedMatch({ february, lastPlayed })).toBe(lastPlayed);
	});

	it("prefers the match that finished last to one created later", () => {
		const evening = createTestMatch({ status: "finished", finishedAt: "2027-01-09T22:00:00.000Z" });
		const matinee = createTestMatch({
			status: "finished",
			createdAt: "2027-01-09T19:30:00.000Z",
			finishedAt: "2027-01-09T20:00:00.000Z",
		});

		expect(findFeaturedMatch({ matinee, evening })).toBe(evening);
	});

	it("prefers a restored copy that was played after its original", () => {
		const copy = createTestMatch({
			copiedFromId: "january",
			updatedAt: "2027-01-09T21:00:00.000Z",
		});

		expect(findFeaturedMatch({ january, copy })).toBe(copy);
	});

	it("returns undefined when the only match is a draft", () => {
		expect(findFeaturedMatch({ draft: createTestMatch({ status: "draft" }) })).toBeUndefined();
	});
});

describe("listEarlierTeams", () => {
	it("returns an earlier roster when the latest match has none", () => {
		const january = createTestMatch({ date: "2027-01-09" });
		const [red, blue] = january.teams;
		const february = createTestMatch({
			date: "2027-02-06",
			teams: [{ ...red, players: [] }, blue],
		});

		expect(listEarlierTeams({ january, february })[0]?.players).toEqual(["Camille", "Noor"]);
	});

	it("returns each name once, with its most recent colour and roster", () => {
		const january = createTestMatch({ date: "2027-01-09" });
		const february = createTestMatch({
			date: "2027-02-06",
			teams: [
				{ id: "owls", name: "Owls", colour: "#1E7F3C", players: [] },
				{ id: "moons", name: "BLUE MOONS", colour: "#7C3AC8", players: ["Sam"] },
			],
		});

		expect(listEarlierTeams({ january, february })).toEqual([
			{ name: "Owls", colour: "#1E7F3C", players: [] },
			{ name: "BLUE MOONS", colour: "#7C3AC8", players: ["Sam"] },
			{ name: "Red Herrings", colour: "#D32F3C", players: ["Camille", "Noor"] },
		]);
	});
});
