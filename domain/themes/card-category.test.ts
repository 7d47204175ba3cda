import type { Category, ThemeBank } from "@/models/theme";
import { createTestCategory } from "@/test/factories";
import { findCardCategory } from "./card-category";
import { saveCategory } from "./theme-bank";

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

describe("findCardCategory after saveCategory", () => {
	function renameCategory(names: string[]): Category[] {
		return names.reduce<ThemeBank>(
			(bank, name) => saveCategory(bank, createTestCategory({ name })),
			{ categories: [], themes: [] },
		).categories;
	}

	it("finds a category that was renamed twice, then saved again", () => {
		const categories = renameCategory(["Sung", "Opera", "Musical", "Musical"]);

		expect(findCardCategory(categories, { categoryName: "Sung" })?.name).toBe("Musical");
	});

	it("returns undefined for a name that is 11 renames old", () => {
		const categories = renameCategory([..."abcdefghijkl"]);

		expect(findCardCategory(categories, { categoryName: "a" })).toBeUndefined();
	});
});
