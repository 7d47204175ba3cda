import type { ReactNode } from "react";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/Touchable";
import { usePalette } from "@/hooks/use-palette";
import { CORNER, ICON_SIZE, SPACING } from "@/theme/tokens";
import { FieldLabel } from "./FieldRow";

const TRACK_WIDTH = 52;

interface SwitchFieldProps {
	label: string;
	hint?: string;
	value: boolean;
	onChange: (value: boolean) => void;
}

/**
 * The whole row is the switch: one large target, and one stop for a screen reader.
 * The track is only drawn, since Paper's Switch would be a second, undersized control inside it.
 */
export function SwitchField({ label, hint, value, onChange }: SwitchFieldProps): ReactNode {
	const palette = usePalette();
	return (
		<Touchable
			role="switch"
			aria-checked={value}
			aria-label={label}
			accessibilityHint={hint}
			onPress={() => onChange(!value)}
		>
			<FieldLabel label={label} hint={hint} />
			<View
				style={{
					width: TRACK_WIDTH,
					padding: SPACING.xs,
					borderRadius: CORNER.lg,
					alignItems: value ? "flex-end" : "flex-start",
					backgroundColor: value ? palette.primary : palette.divider,
				}}
			>
				<View
					style={{
						padding: SPACING.xs,
						borderRadius: CORNER.lg,
						backgroundColor: value ? palette.onPrimary : palette.mutedText,
					}}
				>
					<AppIcon
						name={value ? "check" : "close"}
						size={ICON_SIZE.xs}
						colour={value ? palette.primary : palette.divider}
					/>
				</View>
			</View>
		</Touchable>
	);
}
