import { getRandomValues } from "expo-crypto";
import { createDeviceRandomSource } from "./random-source";

jest.mock("expo-crypto", () => ({
	getRandomValues: jest.fn(),
	randomUUID: () => "3b241101-e2bb-4255-8caf-4136c566a962",
}));

const randomSource = createDeviceRandomSource();

function mockUint32Values(values: number[]): void {
	for (const value of values) {
		jest.mocked(getRandomValues).mockImplementationOnce((array) => {
			new DataView(array.buffer).setUint32(0, value);
			return array;
		});
	}
}

describe("drawIndex", () => {
	it.each([
		{ value: 0, count: 20, expectedIndex: 0 },
		{ value: 59, count: 20, expectedIndex: 19 },
		{ value: 4_294_967_295, count: 1, expectedIndex: 0 },
		{ value: 4_294_967_295, count: 2, expectedIndex: 1 },
		{ value: 4_294_967_294, count: 3, expectedIndex: 2 },
	])("maps $value to $expectedIndex when count is $count", ({ value, count, expectedIndex }) => {
		mockUint32Values([value]);

		expect(randomSource.drawIndex(count)).toBe(expectedIndex);
	});

	it("draws again when the value would favour a low index", () => {
		mockUint32Values([4_294_967_295, 7]);

		expect(randomSource.drawIndex(3)).toBe(1);
	});

	it.each([0, -1, 1.5, Number.NaN, 2 ** 32 + 1])("throws when count is %d", (count) => {
		expect(() => randomSource.drawIndex(count)).toThrow(RangeError);
	});
});

describe("createId", () => {
	it("returns a UUID from expo-crypto, because Hermes has no global crypto", () => {
		expect(randomSource.createId()).toBe("3b241101-e2bb-4255-8caf-4136c566a962");
	});
});
