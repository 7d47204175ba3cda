import type { ReactNode } from "react";
import {
	Platform,
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import { RIPPLE_COLOUR } from "@/theme/palettes";
import { CONTROL_HEIGHT, OPACITY, SPACING } from "@/theme/tokens";

const HAS_RIPPLE = Platform.OS === "android";

const styles = StyleSheet.create({
	base: {
		minWidth: CONTROL_HEIGHT.regular,
		minHeight: CONTROL_HEIGHT.regular,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
	},
	// Clips the ripple to the rounded corners.
	rippleBounds: { overflow: "hidden" },
	pressed: { opacity: OPACITY.pressed },
	disabled: { opacity: OPACITY.disabled },
});

interface TouchableProps extends Omit<PressableProps, "style"> {
	style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: a thumb-sized, centred row with pressed and disabled states.
 * It is one view, where Paper's TouchableRipple needs a second for its content.
 */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
	const disabledStyle = pressableProps.disabled && styles.disabled;
	return (
		<Pressable
			role="button"
			android_ripple={{ color: RIPPLE_COLOUR, foreground: true }}
			{...pressableProps}
			// A style function renders on each press and release, which the native ripple does not need.
			style={
				HAS_RIPPLE
					? [styles.base, style, styles.rippleBounds, disabledStyle]
					: ({ pressed }) => [styles.base, style, pressed && styles.pressed, disabledStyle]
			}
		/>
	);
}
