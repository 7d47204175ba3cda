import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { FittedText } from "@/components/ui/text/FittedText";
import { useAudienceScale } from "@/contexts/audience-scale-context";
import { AUDIENCE_SIZE, DISPLAY_LINE_HEIGHT, FONT_FAMILY } from "@/theme/tokens";

type AudienceSize = keyof typeof AUDIENCE_SIZE;

interface AudienceTextProps extends Omit<ComponentProps<typeof DisplayText>, "fontSize"> {
	size: AudienceSize;
}

/** Text sized by the display alone. From "title" upwards it is condensed. */
export function AudienceText({ size, style, ...textProps }: AudienceTextProps): ReactNode {
	const fontSize = Math.round(AUDIENCE_SIZE[size] * useAudienceScale());
	const isCondensed = AUDIENCE_SIZE[size] >= AUDIENCE_SIZE.title;
	return (
		<DisplayText
			{...textProps}
			fontSize={fontSize}
			allowFontScaling={false}
			style={[!isCondensed && { fontFamily: FONT_FAMILY.semibold }, style]}
		/>
	);
}

interface AudienceFittedTextProps extends Omit<ComponentProps<typeof FittedText>, "maxFontSize"> {
	maxSize: AudienceSize;
	/** The `flexGrow` of its box. */
	growth?: number;
	/** Limits its box to this many lines at `maxSize`, so that it stays near its neighbours. */
	maxLineCount?: number;
}

/** Text of unknown length, which fills its share of the free space. */
export function AudienceFittedText({
	maxSize,
	growth = 1,
	maxLineCount,
	...textProps
}: AudienceFittedTextProps): ReactNode {
	const maxFontSize = AUDIENCE_SIZE[maxSize] * useAudienceScale();
	const maxHeight = maxLineCount && maxLineCount * Math.ceil(maxFontSize * DISPLAY_LINE_HEIGHT);
	return (
		<View style={{ flexGrow: growth, maxHeight, alignSelf: "stretch" }}>
			<FittedText isCentred {...textProps} maxFontSize={maxFontSize} allowFontScaling={false} />
		</View>
	);
}
