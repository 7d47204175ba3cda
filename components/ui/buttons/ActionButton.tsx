import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/text/AppText";
import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/theme/font-assets";
import { CARD_COLOURS, type Palette } from "@/theme/palettes";
import { CONTROL_HEIGHT, CORNER, ICON_SIZE, SPACING } from "@/theme/tokens";
import { Touchable } from "./Touchable";

type ButtonVariant =
	"filled" | "tonal" | "neutral" | "destructive" | "text" | "cardFilled" | "cardText";

interface ActionButtonProps {
	label: string;
	onPress: () => void;
	/** The accessible name, where `label` alone is ambiguous. */
	accessibleName?: string;
	variant?: ButtonVariant;
	icon?: IconName;
	isDisabled?: boolean;
	isLoading?: boolean;
	/** Aligns the label of a text button with the right edge of its row. */
	isAtRowEnd?: boolean;
	style?: StyleProp<ViewStyle>;
}

function getButtonColours(
	variant: ButtonVariant,
	palette: Palette,
): { fill?: string; text: string } {
	return {
		filled: { fill: palette.primary, text: palette.onPrimary },
		tonal: { fill: palette.primaryContainer, text: palette.onPrimaryContainer },
		neutral: { fill: palette.raisedHigh, text: palette.text },
		destructive: { fill: palette.error, text: palette.onError },
		text: { text: palette.primary },
		cardFilled: { fill: CARD_COLOURS.accent, text: CARD_COLOURS.onAccent },
		cardText: { text: CARD_COLOURS.accent },
	}[variant];
}

/** Unlike Paper's Button, it wraps its label, so long translations and enlarged text stay whole. */
export function ActionButton({
	label,
	accessibleName = label,
	onPress,
	variant = "neutral",
	icon,
	isDisabled,
	isLoading,
	isAtRowEnd,
	style,
}: ActionButtonProps): ReactNode {
	const { fill, text } = getButtonColours(variant, usePalette());
	return (
		<Touchable
			aria-label={accessibleName}
			onPress={onPress}
			disabled={isDisabled}
			aria-busy={isLoading}
			style={[
				{
					backgroundColor: fill,
					borderRadius: CORNER.pill,
					maxWidth: "100%",
					minHeight: fill ? CONTROL_HEIGHT.main : CONTROL_HEIGHT.regular,
					paddingHorizontal: fill ? SPACING.lg : SPACING.md,
					paddingVertical: SPACING.xs,
				},
				isAtRowEnd && { paddingRight: 0, borderRadius: CORNER.md },
				style,
			]}
		>
			{isLoading && <ActivityIndicator aria-hidden color={text} size={ICON_SIZE.sm} />}
			{icon && !isLoading && <AppIcon name={icon} colour={text} />}
			<AppText variant="titleSmall" colour={text} isCentred style={{ flexShrink: 1 }}>
				{label}
			</AppText>
		</Touchable>
	);
}
