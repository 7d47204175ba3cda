import type { ComponentProps, ReactNode } from "react";
import { useCappedFontScale } from "@/hooks/use-capped-font-scale";
import { DISPLAY_LINE_HEIGHT, DISPLAY_SIZE, FONT_FAMILY } from "@/theme/tokens";
import { AppText } from "./AppText";

interface DisplayTextProps extends Omit<ComponentProps<typeof AppText>, "maxFontSizeMultiplier"> {
	fontSize: number;
}

/** Condensed type with tabular figures, for themes, scores and times. */
export function DisplayText({
	fontSize,
	allowFontScaling = true,
	style,
	...textProps
}: DisplayTextProps): ReactNode {
	// Scaling stops at DISPLAY_SIZE.lg, which is larger than enlarged body text.
	const fontScale = useCappedFontScale(Math.max(1, DISPLAY_SIZE.lg / fontSize));
	const scaledSize = allowFontScaling ? fontSize * fontScale : fontSize;
	return (
		<AppText
			{...textProps}
			allowFontScaling={false}
			style={[
				{
					fontFamily: FONT_FAMILY.display,
					fontSize: scaledSize,
					lineHeight: Math.ceil(scaledSize * DISPLAY_LINE_HEIGHT),
					fontVariant: ["tabular-nums"],
				},
				style,
			]}
		/>
	);
}
