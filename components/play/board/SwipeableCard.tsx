import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 80;
const TILT_DEGREES_PER_POINT = 0.04;

interface SwipeableCardProps {
	onSwipe: () => void;
	style?: ViewStyle;
	children: ReactNode;
}

/** Follows a horizontal drag, and calls `onSwipe` when it is released far enough to either side. */
export function SwipeableCard({ onSwipe, style, children }: SwipeableCardProps): ReactNode {
	const offsetX = useSharedValue(0);
	const gesture = usePanGesture({
		activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
		onUpdate: (event) => {
			"worklet";
			offsetX.set(event.translationX);
		},
		onDeactivate: (event) => {
			"worklet";
			if (!event.canceled && Math.abs(event.translationX) >= SWIPE_DISTANCE) scheduleOnRN(onSwipe);
			offsetX.set(withSpring(0));
		},
	});
	const animatedStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: offsetX.get() },
			{ rotate: `${offsetX.get() * TILT_DEGREES_PER_POINT}deg` },
		],
	}));

	return (
		<GestureDetector gesture={gesture}>
			<Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
		</GestureDetector>
	);
}
