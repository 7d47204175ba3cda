import { createTestCategory } from "@/test/factories";
import { findCardCategory } from "./card-category";

const opera = createTestCategory({ id: "opera", name: "Opera", formerNames: ["Sung"] });

describe("findCardCategory", () => {
	it("finds a category by a former name, in any letter case", () => {
		expect(findCardCategory([opera], { categoryName: "SUNG" })).toBe(opera);
	});

	it("prefers a current name to a former one", () => {
		const sung = createTestCategory();

		expect(findCardCategory([opera, sung], { categoryName: "Sung" })).toBe(sung);
	});

	it("returns undefined for a card without a category", () => {
		expect(findCardCategory([opera], { categoryName: null })).toBeUndefined();
	});
});
