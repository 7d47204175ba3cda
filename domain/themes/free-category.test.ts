import { isFreeCategory } from "./free-category";

describe("isFreeCategory", () => {
	it.each([
		[null, true],
		["Free", true],
		["LIBRE", true],
		["Freeze tag", false],
	])("for %j returns %s", (categoryName, expectedResult) => {
		expect(isFreeCategory(categoryName)).toBe(expectedResult);
	});
});
