import { createDistinctName } from "./distinct-name";

describe("createDistinctName", () => {
	it.each([
		[["Sam"], "Alex"],
		[["ALEX"], "Alex 2"],
		[["Alex", "Alex 2"], "Alex 3"],
	])("with takenNames %j returns %j", (takenNames, expectedName) => {
		expect(createDistinctName("Alex", takenNames, 40)).toBe(expectedName);
	});

	it("shortens the name so that its number fits in maxLength", () => {
		expect(createDistinctName("Camille", ["Camille"], 7)).toBe("Camil 2");
	});
});
