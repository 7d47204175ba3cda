import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { useCappedTextSize } from "./use-capped-text-size";

describe("useCappedTextSize with a maxFontSize of 30", () => {
	it.each([
		["titleLarge", 1, { fontSize: 20, lineHeight: 26 }],
		["titleLarge", 2, { fontSize: 30, lineHeight: 39 }],
		["headlineLarge", 2, { fontSize: 34, lineHeight: 42 }],
	] as const)("sizes %s at a font scale of %d", async (variant, fontScale, expectedSize) => {
		Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

		const { result } = await renderHook(() => useCappedTextSize(variant, 30));

		expect(result.current).toEqual(expectedSize);
	});
});
