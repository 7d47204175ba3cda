import { endElapsedPhases, skipToVote, startCaucus } from "@/domain/play/play";
import { idSchema } from "@/models/fields";
import type { Match, MatchesById } from "@/models/match";
import { createTestCard, createTestMatch, TEST_NOW_MS } from "@/test/factories";
import { listMissingMatches } from "./restore-matches";

const MATCH = createTestMatch({ cards: [createTestCard({ state: "revealed" })] });
const EDITED_MATCH = { ...MATCH, title: "Final" };
const CAUCUS_MATCH = startCaucus(MATCH, 30, TEST_NOW_MS);

function indexMatches(...matches: Match[]): MatchesById {
	return Object.fromEntries(matches.map((match) => [match.id, match]));
}

describe("listMissingMatches", () => {
	it("returns a match with a new id unchanged", () => {
		expect(listMissingMatches({}, [MATCH])).toEqual([MATCH]);
	});

	it("skips a match that differs only in key order", () => {
		const { title, ...otherFields } = MATCH;

		expect(listMissingMatches(indexMatches({ ...otherFields, title }), [MATCH])).toEqual([]);
	});

	it("skips a match whose countdown has advanced since the backup", () => {
		const localMatch = endElapsedPhases(CAUCUS_MATCH, TEST_NOW_MS + 600_000);

		expect(listMissingMatches(indexMatches(localMatch), [CAUCUS_MATCH])).toEqual([]);
	});

	it("returns a differing match as a copy", () => {
		expect(listMissingMatches(indexMatches(EDITED_MATCH), [MATCH])).toEqual([
			{
				...MATCH,
				id: expect.stringMatching(/^match-1-copy-[0-9a-f]+$/),
				copiedFromId: "match-1",
				sourceContentHash: expect.any(String),
			},
		]);
	});

	it("skips a differing match whose copy was edited", () => {
		const copies = listMissingMatches(indexMatches(EDITED_MATCH), [MATCH]);
		const editedCopies = copies.map((copy) => ({ ...copy, venue: "Town hall" }));

		expect(listMissingMatches(indexMatches(EDITED_MATCH, ...editedCopies), [MATCH])).toEqual([]);
	});

	it("returns a second copy for a third version of the match", () => {
		const copies = listMissingMatches(indexMatches(EDITED_MATCH), [MATCH]);

		const matches = listMissingMatches(indexMatches(EDITED_MATCH, ...copies), [
			{ ...MATCH, title: "Gala" },
		]);

		expect(matches).toMatchObject([{ title: "Gala" }]);
	});

	it("returns a valid id for the copy of a match with the longest id", () => {
		const id = "a".repeat(64);

		const [copy] = listMissingMatches(indexMatches({ ...EDITED_MATCH, id }), [{ ...MATCH, id }]);

		expect(idSchema.safeParse(copy?.id).success).toBe(true);
	});

	it("returns a card in a timed phase to revealed", () => {
		expect(listMissingMatches({}, [CAUCUS_MATCH])).toMatchObject([
			{ phase: null, cards: [{ state: "revealed" }] },
		]);
	});

	it("keeps a phase without a countdown", () => {
		expect(listMissingMatches({}, [skipToVote(MATCH)])).toMatchObject([
			{ phase: { kind: "vote" } },
		]);
	});
});
