import { createI18n } from "@/i18n/create-i18n";
import type { CorruptDocument, StorageProblem } from "@/services/repository";
import { describeProblems } from "./describe-problems";

const { t } = createI18n("en");

const CORRUPT_THEMES: CorruptDocument = {
	kind: "corrupt",
	key: "kazoo/themes",
	collection: "themes",
	text: "",
	loss: { kind: "everything" },
};

describe("describeProblems", () => {
	it.each<[Partial<CorruptDocument>, string, string]>([
		[{}, "Themes", "Lost: nothing could be recovered."],
		[{ loss: { kind: "rows", lostCount: 3, rowCount: 424 } }, "Themes", "3 of 424 are lost."],
		[
			{ key: "kazoo/sessions/2027-01", collection: "sessionsByMonth", loss: { kind: "fields" } },
			"Sessions, January 2027",
			"Recovered, with some details reset.",
		],
		[
			{ collection: "matchesById", matchTitle: "Final", loss: { kind: "score" } },
			"Match “Final”",
			"A card, a foul or a rule is lost. Check the score.",
		],
	])("describes %j as %s: %s", (overrides, title, details) => {
		expect(describeProblems([{ ...CORRUPT_THEMES, ...overrides }], t, "en")).toEqual([
			{ title, details, documentCount: 1 },
		]);
	});

	it("returns one entry for documents with the same description", () => {
		const problems = ["a", "b"].map(
			(id): StorageProblem => ({
				kind: "unreadable",
				key: `kazoo/matches/${id}`,
				collection: "matchesById",
			}),
		);

		expect(describeProblems(problems, t, "en")).toMatchObject([
			{ title: "A match", documentCount: 2 },
		]);
	});
});
