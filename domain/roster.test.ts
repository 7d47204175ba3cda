import {
	addNames,
	applyInput,
	createRosterDraft,
	findInputProblem,
	type RosterDraft,
	removeName,
	resolveRenames,
} from "./roster";

function createDraft(
	names: string[],
	text: string,
	renamedName: string | null = null,
): RosterDraft {
	return { ...createRosterDraft(names), input: { text, renamedName } };
}

describe("applyInput", () => {
	it("numbers a repeated name", () => {
		expect(applyInput(createDraft([], "Alex, Sam, Alex")).names).toEqual(["Alex", "Sam", "Alex 2"]);
	});

	it("numbers a name that the roster already has", () => {
		expect(applyInput(createDraft(["Alex"], "alex")).names).toEqual(["Alex", "alex 2"]);
	});

	it("adds one name per line when there are several lines", () => {
		const draft = createDraft([], "Tremblay, Marie\nRoy, Luc\nDiallo, Awa");

		expect(applyInput(draft).names).toEqual(["Tremblay, Marie", "Roy, Luc", "Diallo, Awa"]);
	});

	it("renames a player at the same index and records the rename", () => {
		expect(applyInput(createDraft(["Tremblai", "Sam"], " Tremblay ", "Tremblai"))).toEqual({
			names: ["Tremblay", "Sam"],
			renames: [{ oldName: "Tremblai", newName: "Tremblay" }],
			input: null,
		});
	});

	it("keeps a comma in a new name", () => {
		expect(applyInput(createDraft(["Luc"], "Roy, Luc", "Luc")).names).toEqual(["Roy, Luc"]);
	});

	it("keeps the name when the new one is empty", () => {
		expect(applyInput(createDraft(["Sam"], " ", "Sam"))).toEqual(createRosterDraft(["Sam"]));
	});
});

describe("findInputProblem", () => {
	it.each([
		["Noor", null, null],
		[" ", null, null],
		["Players:", null, "noName"],
		["Noor, Jules", null, "tooManyNames"],
		["x".repeat(41), null, "nameTooLong"],
		["x".repeat(41), "Sam", "nameTooLong"],
		["ALEX", "Sam", "nameTaken"],
		["SAM", "Sam", null],
	])("for text %j and renamedName %j returns %s", (text, renamedName, expectedProblem) => {
		expect(findInputProblem(createDraft(["Alex", "Sam"], text, renamedName), 3)).toBe(
			expectedProblem,
		);
	});
});

describe("addNames", () => {
	it("appends the names without splitting them", () => {
		expect(addNames(createRosterDraft(["Sam"]), ["Roy, Luc"], 2).names).toEqual([
			"Sam",
			"Roy, Luc",
		]);
	});

	it("puts the names in the input when they exceed maxCount", () => {
		expect(addNames(createRosterDraft(["Sam"]), ["Luc", "Awa"], 2)).toEqual(
			createDraft(["Sam"], "Luc\nAwa"),
		);
	});
});

describe("removeName", () => {
	it("removes the name and closes the input", () => {
		expect(removeName(createDraft(["Alex", "Sam"], "Al", "Alex"), "Alex")).toEqual(
			createRosterDraft(["Sam"]),
		);
	});
});

describe("resolveRenames", () => {
	it("follows two players who exchange names", () => {
		const renames = [
			{ oldName: "Alex", newName: "X" },
			{ oldName: "Sam", newName: "Alex" },
			{ oldName: "X", newName: "Sam" },
		];

		expect(["Alex", "Sam"].map((name) => resolveRenames(name, renames))).toEqual(["Sam", "Alex"]);
	});
});
