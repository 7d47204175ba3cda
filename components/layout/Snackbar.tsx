import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { AppText } from "@/components/ui/text/AppText";
import { PaletteContext } from "@/contexts/palette-context";
import { useLayout } from "@/hooks/use-layout";
import { CARD_COLOURS, DARK_PALETTE } from "@/theme/palettes";
import { CORNER, MAX_WIDTH, SPACING } from "@/theme/tokens";

const FADE = { duration: 200 };
const START_SCALE = 0.9;

const styles = StyleSheet.create({
	margins: {
		width: "100%",
		maxWidth: MAX_WIDTH.sheet,
		alignSelf: "center",
		paddingVertical: SPACING.sm,
		pointerEvents: "box-none",
	},
	overlay: { position: "absolute", bottom: 0 },
	surface: {
		flexDirection: "row",
		alignItems: "center",
		borderRadius: CORNER.md,
		backgroundColor: DARK_PALETTE.divider,
		boxShadow: CARD_COLOURS.shadow,
	},
	text: { flex: 1, marginHorizontal: SPACING.lg, marginVertical: SPACING.md + SPACING.hair },
	undo: { marginLeft: -SPACING.sm, marginRight: SPACING.sm },
});

interface SnackbarProps extends Pick<ViewProps, "onLayout"> {
	text: string;
	/** Covers the bottom of its parent, instead of taking that space from it. */
	isOverlay: boolean;
	onUndo?: () => void;
}

/** Fades in when it mounts. It is dark in both schemes: a light one is too bright in a dark venue. */
export function Snackbar({ text, isOverlay, onUndo, onLayout }: SnackbarProps): ReactNode {
	const { t } = useTranslation();
	const { gutter } = useLayout();
	const opacity = useSharedValue(0);
	const fadeStyle = useAnimatedStyle(() => ({
		opacity: opacity.get(),
		transform: [{ scale: START_SCALE + (1 - START_SCALE) * opacity.get() }],
	}));
	useEffect(() => opacity.set(withTiming(1, FADE)), [opacity]);

	return (
		<View style={[styles.margins, isOverlay && styles.overlay, { paddingHorizontal: gutter }]}>
			<Animated.View testID="snackbar" onLayout={onLayout} style={[styles.surface, fadeStyle]}>
				<PaletteContext value={DARK_PALETTE}>
					<AppText style={styles.text}>{text}</AppText>
					{onUndo && (
						<ActionButton
							variant="text"
							label={t("actions.undo")}
							onPress={onUndo}
							style={styles.undo}
						/>
					)}
				</PaletteContext>
			</Animated.View>
		</View>
	);
}
