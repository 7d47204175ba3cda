import { useWindowDimensions } from "react-native";

/**
 * Returns the system font scale, up to `maxScale`, for a text with `allowFontScaling={false}`.
 * On Android, `maxFontSizeMultiplier` would cap the font size but not the line height.
 */
export function useCappedFontScale(maxScale: number): number {
	return Math.min(useWindowDimensions().fontScale, maxScale);
}
