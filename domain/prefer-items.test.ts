import { preferItems } from "./prefer-items";

describe("preferItems", () => {
	it("returns the items that satisfy predicate", () => {
		expect(preferItems([1, 2, 3], (value) => value > 1)).toEqual([2, 3]);
	});

	it("returns every item when none satisfies predicate", () => {
		expect(preferItems([1, 2, 3], (value) => value > 3)).toEqual([1, 2, 3]);
	});
});
