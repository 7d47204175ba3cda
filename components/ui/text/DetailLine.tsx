import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/tokens";
import { AppText } from "./AppText";

const SEPARATOR_WIDTH = SPACING.md;

// Every part starts with a separator. The negative margin clips the first one of each line.
const styles = StyleSheet.create({
	bounds: { overflow: "hidden" },
	lines: { flexDirection: "row", flexWrap: "wrap", marginLeft: -SEPARATOR_WIDTH },
	part: { flexDirection: "row", maxWidth: "100%" },
	separator: { width: SEPARATOR_WIDTH },
	text: { flexShrink: 1 },
});

/** Like `joinDetails`, for a line that often wraps: a line break replaces the middle dot. */
export function DetailLine({ parts }: { parts: readonly (string | false)[] }): ReactNode {
	const texts = [...new Set(parts.filter((part) => part !== false))];
	return (
		<View style={styles.bounds}>
			<View style={styles.lines}>
				{texts.map((text) => (
					<View key={text} style={styles.part}>
						<AppText aria-hidden variant="bodyMedium" isMuted isCentred style={styles.separator}>
							·
						</AppText>
						<AppText variant="bodyMedium" isMuted style={styles.text}>
							{text}
						</AppText>
					</View>
				))}
			</View>
		</View>
	);
}
