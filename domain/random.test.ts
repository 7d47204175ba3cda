import { createSeededRandomSource } from "@/dev/seeded-random-source";
import { pickRandom, shuffleItems } from "./random";

describe("pickRandom", () => {
	it("returns undefined when items is empty", () => {
		expect(pickRandom([], createSeededRandomSource(1))).toBeUndefined();
	});

	it("returns the element at the drawn index", () => {
		const random = { ...createSeededRandomSource(1), drawIndex: (count: number) => count - 1 };

		expect(pickRandom(["a", "b", "c"], random)).toBe("c");
	});
});

describe("shuffleItems", () => {
	it.each(["abc", "acb", "bac", "bca", "cab", "cba"])(
		"returns the permutation %s about once in six",
		(permutation) => {
			const random = createSeededRandomSource(1);

			const results = Array.from({ length: 6000 }, () => shuffleItems([..."abc"], random).join(""));

			const resultCount = results.filter((result) => result === permutation).length;
			expect(Math.abs(resultCount - 1000)).toBeLessThan(90);
		},
	);

	it("does not mutate items", () => {
		const items = [1, 2, 3, 4, 5];

		shuffleItems(items, createSeededRandomSource(1));

		expect(items).toEqual([1, 2, 3, 4, 5]);
	});
});
