import { endElapsedPhases, startCaucus } from "@/domain/play/play";
import { idSchema } from "@/models/fields";
import { createTestCard, createTestMatch, TEST_NOW_MS } from "@/test/factories";
import version1Backup from "@/test/fixtures/backup-v1.json";
import { indexMatches } from "@/test/result-matches";
import { parseBackup } from "./parse-backup";
import { listMissingMatches } from "./restore-matches";

const MATCH = createTestMatch({ cards: [createTestCard({ state: "revealed" })] });
const EDITED_MATCH = { ...MATCH, title: "Final" };
const CAUCUS_MATCH = startCaucus(MATCH, 30, TEST_NOW_MS);

describe("listMissingMatches", () => {
	it("returns a match with a new id unchanged", () => {
		expect(listMissingMatches({}, [MATCH])).toEqual([MATCH]);
	});

	it("skips a match that differs only in key order", () => {
		const { title, ...otherFields } = MATCH;

		expect(listMissingMatches(indexMatches([{ ...otherFields, title }]), [MATCH])).toEqual([]);
	});

	it("skips a match whose countdown has advanced since the backup", () => {
		const localMatch = endElapsedPhases(CAUCUS_MATCH, TEST_NOW_MS + 600_000);

		expect(listMissingMatches(indexMatches([localMatch]), [CAUCUS_MATCH])).toEqual([]);
	});

	it("returns a differing match as a copy", () => {
		expect(listMissingMatches(indexMatches([EDITED_MATCH]), [MATCH])).toEqual([
			{
				...MATCH,
				id: expect.stringMatching(/^match-1-copy-[0-9a-f]+$/),
				copiedFromId: "match-1",
				sourceContentHash: expect.any(String),
			},
		]);
	});

	it("skips a differing match whose copy was edited", () => {
		const copies = listMissingMatches(indexMatches([EDITED_MATCH]), [MATCH]);
		const editedCopies = copies.map((copy) => ({ ...copy, venue: "Town hall" }));

		expect(listMissingMatches(indexMatches([EDITED_MATCH, ...editedCopies]), [MATCH])).toEqual([]);
	});

	it("returns a second copy for a third version of the match", () => {
		const copies = listMissingMatches(indexMatches([EDITED_MATCH]), [MATCH]);

		const matches = listMissingMatches(indexMatches([EDITED_MATCH, ...copies]), [
			{ ...MATCH, title: "Gala" },
		]);

		expect(matches).toMatchObject([{ title: "Gala" }]);
	});

	it("returns a valid id for the copy of a match with the longest id", () => {
		const id = "a".repeat(64);

		const [copy] = listMissingMatches(indexMatches([{ ...EDITED_MATCH, id }]), [{ ...MATCH, id }]);

		expect(idSchema.safeParse(copy?.id).success).toBe(true);
	});

	it("skips a differing match when a copy has the same content", () => {
		const copy = { ...MATCH, id: "copy", copiedFromId: "match-1", sourceContentHash: "other" };

		expect(listMissingMatches(indexMatches([EDITED_MATCH, copy]), [MATCH])).toEqual([]);
	});

	// These are the ids that version 1 gave to copies of the fixture's matches.
	it.each([
		["match-1", "c76a468f"],
		["match-2", "442a1f6e"],
	])("skips %s when version 1 restored a copy that was edited since", (id, sourceContentHash) => {
		const result = parseBackup(JSON.stringify(version1Backup));
		if ("error" in result) throw new Error(`parseBackup returned ${result.error}`);
		const { matches, version1MatchHashes } = result.backup;
		const localMatches = indexMatches([
			{ ...EDITED_MATCH, id },
			{ ...MATCH, id: `${id}-copy-${sourceContentHash}`, copiedFromId: id, sourceContentHash },
		]);

		const backupMatches = matches.filter((match) => match.id === id);

		expect(listMissingMatches(localMatches, backupMatches, version1MatchHashes)).toEqual([]);
	});
});
