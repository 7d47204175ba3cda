import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { AppIcon } from "@/components/ui/AppIcon";
import { usePalette } from "@/hooks/use-palette";
import { SPACING, STROKE } from "@/theme/tokens";

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 80;
/** The release velocity is projected over this time, so that a short flick deletes too. */
const PROJECTION_SEC = 0.05;

function DeletePanel(): ReactNode {
	const palette = usePalette();
	return (
		<View
			style={{
				...StyleSheet.absoluteFill,
				// Where a row ends on a fraction of a pixel, the panel would tint the divider.
				margin: STROKE.hairline,
				paddingRight: SPACING.xl,
				alignItems: "flex-end",
				justifyContent: "center",
				backgroundColor: palette.error,
			}}
		>
			<AppIcon name="delete-outline" colour={palette.onError} />
		</View>
	);
}

interface SwipeToDeleteProps {
	onDelete: () => void;
	children: ReactNode;
}

/**
 * Follows a drag to the left, and calls `onDelete` when it is released far enough.
 * ReanimatedSwipeable would mount two gestures and six animated views for every row.
 */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
	const palette = usePalette();
	const [wasDragged, setWasDragged] = useState(false);
	const offsetX = useSharedValue(0);
	const gesture = usePanGesture({
		activeOffsetX: -ACTIVATION_DISTANCE,
		onActivate: () => {
			"worklet";
			scheduleOnRN(setWasDragged, true);
		},
		onUpdate: (event) => {
			"worklet";
			offsetX.set(Math.min(0, event.translationX));
		},
		onDeactivate: (event) => {
			"worklet";
			const projectedX = event.translationX + event.velocityX * PROJECTION_SEC;
			if (!event.canceled && projectedX <= -DELETE_DISTANCE) scheduleOnRN(onDelete);
			else offsetX.set(withTiming(0));
		},
	});
	const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

	return (
		<View>
			{wasDragged && <DeletePanel />}
			<GestureDetector gesture={gesture} touchAction="pan-y">
				<Animated.View style={[{ backgroundColor: palette.background }, animatedStyle]}>
					{children}
				</Animated.View>
			</GestureDetector>
		</View>
	);
}
