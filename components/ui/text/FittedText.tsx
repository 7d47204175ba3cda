import type { ReactNode } from "react";
import { type TextStyle, useWindowDimensions, View } from "react-native";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { SPACING } from "@/theme/tokens";
import { DisplayText } from "./DisplayText";
import { estimateTextHeight, fitFontSize, MIN_FITTED_SIZE } from "./fit-text";

interface FittedTextProps {
	text: string;
	/** A neighbouring text, in a box of the same size, that should have the same font size. */
	siblingText?: string;
	maxFontSize: number;
	/** The height of the box before it takes its share of the free space. */
	baseHeight?: number;
	/** Whether the system font scale raises the smallest size, and with it the height of the box. */
	allowFontScaling?: boolean;
	colour?: string;
	isCentred?: boolean;
	style?: Pick<TextStyle, "textAlign">;
	/** Shown right under the text. */
	caption?: ReactNode;
}

/** Fills the free space of its parent with `text`, at the largest size that shows it whole. */
export function FittedText({
	text,
	siblingText = text,
	maxFontSize,
	baseHeight,
	allowFontScaling = true,
	colour,
	isCentred,
	style,
	caption,
}: FittedTextProps): ReactNode {
	const [box, measureBox] = useMeasuredSize();
	const { fontScale } = useWindowDimensions();
	const minFontSize = MIN_FITTED_SIZE * (allowFontScaling ? fontScale : 1);
	const [captionBox, measureCaption] = useMeasuredSize();
	const captionHeight = captionBox?.height ?? 0;
	const textBox = box && { width: box.width, height: box.height - captionHeight };
	const fittedSize = textBox
		? fitFontSize(text, textBox, fitFontSize(siblingText, textBox, maxFontSize))
		: 0;
	const fontSize = Math.max(minFontSize, fittedSize);
	const minHeight = box ? estimateTextHeight(text, minFontSize, box.width) + captionHeight : 0;

	return (
		<View
			onLayout={measureBox}
			style={{ flexGrow: 1, alignSelf: "stretch", height: baseHeight, minHeight }}
		>
			{/* Out of the flow, so that the size of the text never changes the box it was fitted to. */}
			<View
				style={{ position: "absolute", inset: 0, justifyContent: "center", opacity: box ? 1 : 0 }}
			>
				{box && (
					<DisplayText
						fontSize={fontSize}
						colour={colour}
						isCentred={isCentred}
						allowFontScaling={false}
						style={style}
					>
						{text}
					</DisplayText>
				)}
				{caption && (
					<View onLayout={measureCaption} style={{ paddingTop: SPACING.xs }}>
						{caption}
					</View>
				)}
			</View>
		</View>
	);
}
