import { createTestCategory } from "@/test/factories";
import { getPickerDurationSec, resolveQuickDurationsSec } from "./quick-durations";

const HALF_LIFE = createTestCategory({ defaultDurationsSec: [60, 30] });

describe("resolveQuickDurationsSec", () => {
	it("returns the chosen duration over the category's default", () => {
		expect(resolveQuickDurationsSec(45, HALF_LIFE)).toEqual([45]);
	});

	it("returns the category's default for Auto", () => {
		expect(resolveQuickDurationsSec(null, HALF_LIFE)).toEqual([60, 30]);
	});

	it("returns 180 for Auto when the category has no default", () => {
		expect(resolveQuickDurationsSec(null, createTestCategory())).toEqual([180]);
	});
});

describe("getPickerDurationSec", () => {
	it.each([
		[60, [60, 30]],
		[30, [10, 10]],
		[45, [50]],
	])(
		"returns %i for Auto when the category's default is %j",
		(expectedSec, defaultDurationsSec) => {
			expect(getPickerDurationSec(null, createTestCategory({ defaultDurationsSec }))).toBe(
				expectedSec,
			);
		},
	);
});
