import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { useWindowClass } from "./use-window-class";

describe("useWindowClass", () => {
	it.each([
		[390, 844, 1, { isNarrow: false, isShort: false }],
		[390, 844, 1.5, { isNarrow: true, isShort: true }],
		[844, 390, 1.5, { isNarrow: true, isShort: true }],
		[1180, 820, 1.5, { isNarrow: true, isShort: false }],
	])("at %i × %i and a font scale of %d returns %j", async (width, height, fontScale, expected) => {
		Dimensions.set({ window: { width, height, scale: 3, fontScale } });

		const { result } = await renderHook(useWindowClass);

		expect(result.current).toMatchObject(expected);
	});
});
