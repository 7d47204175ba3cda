import { TYPE_SCALE } from "@/theme/type-scale";
import { useCappedFontScale } from "./use-capped-font-scale";

/** Returns the size of `variant` at the system font scale, which stops enlarging it at `maxFontSize`. */
export function useCappedTextSize(
	variant: keyof typeof TYPE_SCALE,
	maxFontSize: number,
): { fontSize: number; lineHeight: number } {
	const { fontSize, lineHeight } = TYPE_SCALE[variant];
	const scale = useCappedFontScale(Math.max(1, maxFontSize / fontSize));
	return { fontSize: fontSize * scale, lineHeight: Math.ceil(lineHeight * scale) };
}
