import { type ReactNode, useEffect } from "react";
import Animated, {
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";

const FLIP = { duration: 320, easing: Easing.out(Easing.cubic) };
const START_ANGLE_DEGREES = -80;
const PERSPECTIVE = 1400;

/** Turns its content face up when it mounts. */
export function FlipIn({ children }: { children: ReactNode }): ReactNode {
	const angleDegrees = useSharedValue(START_ANGLE_DEGREES);
	const animatedStyle = useAnimatedStyle(() => ({
		transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angleDegrees.get()}deg` }],
	}));
	useEffect(() => angleDegrees.set(withTiming(0, FLIP)), [angleDegrees]);

	return <Animated.View style={[{ flexGrow: 1 }, animatedStyle]}>{children}</Animated.View>;
}
