import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { EmptyState } from "@/components/ui/EmptyState";
import { usePalette } from "@/hooks/use-palette";
import { useWindowClass } from "@/hooks/use-window-class";
import type { IconName } from "@/theme/font-assets";
import { MAX_WIDTH, SPACING, STROKE } from "@/theme/tokens";

/** Keeps the buttons near the message on a tablet. */
const TABLET_HEIGHT = 640;

const styles = StyleSheet.create({
	page: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "center" },
	column: { flex: 1, height: "100%", maxWidth: MAX_WIDTH.message },
	details: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm, padding: SPACING.lg },
	buttons: {
		gap: SPACING.sm,
		paddingHorizontal: SPACING.xl,
		paddingTop: SPACING.sm,
		paddingBottom: SPACING.lg,
	},
});

interface LaunchMessageProps {
	icon: IconName;
	title: string;
	body: string;
	/** Under the message, or beside it on a landscape phone. */
	details?: ReactNode;
	/** The buttons, pinned at the bottom. */
	children: ReactNode;
}

/** A full-screen message. The other layouts need the store and the navigator, and this does not. */
export function LaunchMessage({
	details,
	children,
	...messageProps
}: LaunchMessageProps): ReactNode {
	const palette = usePalette();
	const { isShort, isLandscape, isTablet } = useWindowClass();
	const hasDetailsBeside = details !== undefined && isShort && isLandscape;
	// On a short phone, the details scroll under the buttons.
	const hasDivider = details !== undefined && isShort && !isLandscape;
	return (
		<SafeAreaView style={styles.page}>
			<View style={[styles.column, isTablet && { maxHeight: TABLET_HEIGHT }]}>
				<EmptyState {...messageProps}>{!hasDetailsBeside && details}</EmptyState>
				<View
					style={[
						styles.buttons,
						hasDivider && { borderTopWidth: STROKE.hairline, borderColor: palette.divider },
					]}
				>
					{children}
				</View>
			</View>
			{hasDetailsBeside && (
				<ScrollView style={styles.column} contentContainerStyle={styles.details}>
					{details}
				</ScrollView>
			)}
		</SafeAreaView>
	);
}
