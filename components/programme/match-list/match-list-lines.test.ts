import { createTestMatch } from "@/test/factories";
import { listMatchLines } from "./match-list-lines";

const semiFinal = createTestMatch({ id: "semi-final", status: "in_progress" });
const final = createTestMatch({ id: "final", status: "draft" });
const gala = createTestMatch({ id: "gala", status: "draft" });
const friendly = createTestMatch({ id: "friendly", status: "draft" });

describe("listMatchLines with two columns", () => {
	it("puts two matches to a line under a header across the list", () => {
		expect(listMatchLines([final, gala, friendly], true)).toMatchObject([
			{ cell: { status: "draft", matchCount: 3 } },
			{ left: { id: "final" }, right: { id: "gala" } },
			{ left: { id: "friendly" }, right: undefined },
		]);
	});

	it("puts the drafts beside the matches in progress", () => {
		expect(listMatchLines([final, gala, semiFinal], true)).toMatchObject([
			{ left: { status: "in_progress" }, right: { status: "draft" } },
			{ left: { id: "semi-final" }, right: { id: "final" } },
			{ left: undefined, right: { id: "gala" } },
		]);
	});
});
