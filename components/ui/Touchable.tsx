import type { ComponentProps, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { CONTROL_HEIGHT, DISABLED_OPACITY, SPACING } from "@/theme/tokens";

interface TouchableProps
	extends Omit<ComponentProps<typeof TouchableRipple>, "children" | "style"> {
	children: ReactNode;
	style?: StyleProp<ViewStyle>;
	contentStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a thumb-sized target with pressed and disabled states around a centred row. */
export function Touchable({
	children,
	style,
	contentStyle,
	...rippleProps
}: TouchableProps): ReactNode {
	return (
		<TouchableRipple
			role="button"
			borderless
			{...rippleProps}
			style={[
				{
					minWidth: CONTROL_HEIGHT.regular,
					minHeight: CONTROL_HEIGHT.regular,
					justifyContent: "center",
				},
				rippleProps.disabled && { opacity: DISABLED_OPACITY },
				style,
			]}
		>
			<View
				style={[
					{
						flexDirection: "row",
						alignItems: "center",
						justifyContent: "center",
						gap: SPACING.sm,
					},
					contentStyle,
				]}
			>
				{children}
			</View>
		</TouchableRipple>
	);
}
