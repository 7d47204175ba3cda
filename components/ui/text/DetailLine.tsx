import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { DETAIL_SEPARATOR } from "@/domain/labels";
import { usePalette } from "@/hooks/use-palette";
import { SPACING } from "@/theme/tokens";
import { TYPE_SCALE } from "@/theme/type-scale";

const SEPARATOR_WIDTH = SPACING.md;

// A separator is in the gap before its part, so it is clipped when that part starts a line.
const styles = StyleSheet.create({
	lines: {
		maxWidth: "100%",
		flexDirection: "row",
		flexWrap: "wrap",
		columnGap: SEPARATOR_WIDTH,
		overflow: "hidden",
	},
	part: { maxWidth: "100%" },
	separator: {
		position: "absolute",
		left: -SEPARATOR_WIDTH,
		width: SEPARATOR_WIDTH,
		textAlign: "center",
	},
});

interface DetailLineProps {
	/** Plain text, or the result of `joinDetails`. */
	text: string;
	/** The limit for each part of `text`. */
	numberOfLines?: number;
}

/** The muted line under a title. It wraps between its parts, where the line break replaces the dot. */
export function DetailLine({ text, numberOfLines }: DetailLineProps): ReactNode {
	const palette = usePalette();
	const textStyle = [TYPE_SCALE.bodyMedium, styles.part, { color: palette.mutedText }];
	const [firstPart, ...otherParts] = text.split(DETAIL_SEPARATOR);

	function renderPart(part: string | undefined): ReactNode {
		return (
			<Text numberOfLines={numberOfLines} style={textStyle}>
				{part}
			</Text>
		);
	}

	if (otherParts.length === 0) return renderPart(text);
	return (
		<View style={styles.lines}>
			{renderPart(firstPart)}
			{otherParts.map((part, partIndex) => (
				<View key={partIndex} style={styles.part}>
					<Text aria-hidden style={[textStyle, styles.separator]}>
						·
					</Text>
					{renderPart(part)}
				</View>
			))}
		</View>
	);
}
