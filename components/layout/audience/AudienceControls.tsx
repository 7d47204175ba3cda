import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, Pressable, StyleSheet, View } from "react-native";
import Animated, {
	ReduceMotion,
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withTiming,
} from "react-native-reanimated";
import { SaveFailureCallout } from "@/components/layout/SaveFailureCallout";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { PressGuard } from "@/components/ui/PressGuard";
import { type MenuRequest, useSheets } from "@/contexts/sheet-context";
import type { ButtonAction } from "@/hooks/button-action";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { CONTROL_HEIGHT, SPACING } from "@/theme/tokens";
import { AudienceActionBar, type BarActions } from "./AudienceActionBar";

const FADE_DURATION_MS = 400;

const styles = StyleSheet.create({
	overlay: { position: "absolute", inset: 0, padding: SPACING.sm, paddingTop: 0, gap: SPACING.sm },
	sideColumn: {
		width: CONTROL_HEIGHT.regular,
		gap: SPACING.sm,
		marginTop: SPACING.sm,
		alignSelf: "flex-start",
	},
	freeArea: { flex: 1, pointerEvents: "none" },
});

export interface AudienceActions extends BarActions {
	undo?: ButtonAction | null;
	menu?: MenuRequest;
	/** A message for the referee, shown with the controls only. */
	warning?: ReactNode;
}

interface AudienceControlsProps extends AudienceActions {
	/** The wall-clock time at which the fade ends. */
	expiresAtMs: number;
	/** Called before the handler of each action. */
	onAction: () => void;
	onHide: () => void;
	/** The `onLayout` handler of the area without controls, which is centred at the top of their parent. */
	measureFreeArea: (event: LayoutChangeEvent) => void;
}

/** The referee's controls, beside and under the slide. */
export function AudienceControls({
	undo,
	menu,
	warning,
	expiresAtMs,
	onAction,
	onHide,
	measureFreeArea,
	...barActions
}: AudienceControlsProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { showMenu } = useSheets();
	const opacity = useSharedValue(1);
	const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => {
		const delayMs = expiresAtMs - FADE_DURATION_MS - Date.now();
		opacity.set(1);
		// Reduced motion would skip the delay too.
		const fade = withTiming(0, { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never });
		opacity.set(withDelay(delayMs, fade, ReduceMotion.Never));
	}, [expiresAtMs, opacity]);

	function runAction(action: ButtonAction): void {
		onAction();
		action.onPress();
	}

	return (
		<Animated.View style={[styles.overlay, fadeStyle]}>
			<PressGuard style={{ flex: 1, flexDirection: "row", gap: SPACING.xs }}>
				<Pressable
					role="button"
					aria-label={t("audience.hideControls")}
					onPress={onHide}
					style={StyleSheet.absoluteFill}
				/>
				<View style={styles.sideColumn}>
					<IconButton
						icon="fullscreen-exit"
						label={t("audience.close")}
						isFilled
						onPress={navigation.goBack}
					/>
				</View>
				<View onLayout={measureFreeArea} style={styles.freeArea} />
				<View style={styles.sideColumn}>
					{menu && (
						<IconButton
							icon="dots-vertical"
							label={t("actions.more")}
							isFilled
							onPress={() => showMenu(menu)}
						/>
					)}
					{undo && <IconButton {...undo} isFilled onPress={() => runAction(undo)} />}
				</View>
			</PressGuard>
			<SaveFailureCallout />
			{warning}
			<AudienceActionBar {...barActions} onPress={runAction} />
		</Animated.View>
	);
}
