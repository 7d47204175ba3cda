import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "@/theme/tokens";

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	wrapping: { flexWrap: "wrap" },
});

interface RowProps extends ViewProps {
	isWrapping?: boolean;
}

export function Row({ isWrapping, style, ...viewProps }: RowProps): ReactNode {
	return <View {...viewProps} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}
