import type { ReactNode } from "react";
import {
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import { CONTROL_HEIGHT, OPACITY, SPACING } from "@/theme/tokens";

const styles = StyleSheet.create({
	base: {
		minWidth: CONTROL_HEIGHT.regular,
		minHeight: CONTROL_HEIGHT.regular,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
	},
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
	return (
		<Pressable
			role="button"
			{...pressableProps}
			style={({ pressed }) => [
				styles.base,
				style,
				pressed && styles.pressed,
				pressableProps.disabled && styles.disabled,
			]}
		/>
	);
}
