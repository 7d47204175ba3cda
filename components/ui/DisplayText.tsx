import type { ComponentProps, ReactNode } from "react";
import { DISPLAY_LINE_HEIGHT, DISPLAY_SIZE, FONT_FAMILY } from "@/theme/tokens";
import { AppText } from "./AppText";

interface DisplayTextProps extends ComponentProps<typeof AppText> {
	fontSize: number;
}

/** Condensed type with tabular figures, for themes, scores and times. */
export function DisplayText({ fontSize, style, ...textProps }: DisplayTextProps): ReactNode {
	return (
		<AppText
			// System text scaling stops where the type is already larger than enlarged body text.
			maxFontSizeMultiplier={Math.max(1, DISPLAY_SIZE.lg / fontSize)}
			{...textProps}
			style={[
				{
					fontFamily: FONT_FAMILY.display,
					fontSize,
					lineHeight: Math.ceil(fontSize * DISPLAY_LINE_HEIGHT),
					fontVariant: ["tabular-nums"],
				},
				style,
			]}
		/>
	);
}
