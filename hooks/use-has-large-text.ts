import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.5;

/** Returns true when the system's text is so large that texts side by side would break inside words. */
export function useHasLargeText(): boolean {
	return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
