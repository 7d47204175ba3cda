import type { ReactNode } from "react";
import type { StyleProp, TextStyle, ViewStyle } from "react-native";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { AppText } from "@/components/ui/text/AppText";
import { usePalette } from "@/hooks/use-palette";
import { CORNER, SPACING, STROKE } from "@/theme/tokens";

interface ChoiceChipProps {
	label: string;
	isSelected: boolean;
	onPress: () => void;
	/** "checkbox" when several chips can be selected together. */
	role?: "radio" | "checkbox";
	/** The accessibility hint: the text equivalent of `labelStyle` and `children`. */
	hint?: string;
	style?: StyleProp<ViewStyle>;
	labelStyle?: StyleProp<TextStyle>;
	/** Shown after the label. */
	children?: ReactNode;
}

/** One option of a choice. An outline marks the selection, so it does not depend on colour. */
export function ChoiceChip({
	label,
	isSelected,
	onPress,
	role = "radio",
	hint,
	style,
	labelStyle,
	children,
}: ChoiceChipProps): ReactNode {
	const palette = usePalette();
	return (
		<Touchable
			role={role}
			aria-checked={isSelected}
			accessibilityHint={hint}
			onPress={onPress}
			style={[
				{
					flexGrow: 1,
					maxWidth: "100%",
					borderRadius: CORNER.md,
					borderWidth: STROKE.selection,
					borderColor: isSelected ? palette.primary : palette.raised,
					backgroundColor: isSelected ? palette.primaryContainer : palette.raised,
					paddingHorizontal: SPACING.sm,
				},
				style,
			]}
		>
			<AppText
				variant="labelLarge"
				isCentred
				colour={isSelected ? palette.onPrimaryContainer : palette.text}
				style={[{ flexShrink: 1 }, labelStyle]}
			>
				{label}
			</AppText>
			{children}
		</Touchable>
	);
}
