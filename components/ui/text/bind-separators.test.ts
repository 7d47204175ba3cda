import { bindSeparators } from "./bind-separators";

describe("bindSeparators", () => {
	it("binds each middle dot to the words beside it", () => {
		expect(bindSeparators("Foul · Red Herrings · Camille")).toBe(
			"Foul\u00a0·\u00a0Red Herrings\u00a0·\u00a0Camille",
		);
	});

	it("leaves a break opportunity in a series of single words", () => {
		expect(bindSeparators("Bakery · Jealousy · Umbrella")).toBe(
			"Bakery\u00a0·\u00a0Jealousy · Umbrella",
		);
	});
});
