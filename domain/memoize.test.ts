import { memoizeByReference } from "./memoize";

describe("memoizeByReference", () => {
	const copyValues = memoizeByReference((values: number[]) => [...values]);

	it("returns the cached output for the same reference", () => {
		const values = [1, 2];

		expect(copyValues(values)).toBe(copyValues(values));
	});

	it("computes a new output for an equal input with another reference", () => {
		expect(copyValues([1, 2])).not.toBe(copyValues([1, 2]));
	});
});
