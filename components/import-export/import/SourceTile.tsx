import type { ReactNode } from "react";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { AppText } from "@/components/ui/text/AppText";
import type { ButtonAction } from "@/hooks/button-action";
import { usePalette } from "@/hooks/use-palette";
import { CORNER, SPACING } from "@/theme/tokens";

const MIN_TILE_WIDTH = 280;

/** An alternative to pasting. Tiles share a wrapping row. */
export function SourceTile({
	label,
	details,
	icon,
	onPress,
}: ButtonAction & { details: string }): ReactNode {
	const palette = usePalette();
	return (
		<Touchable
			aria-label={label}
			accessibilityHint={details}
			onPress={onPress}
			style={{
				flexGrow: 1,
				flexShrink: 1,
				flexBasis: MIN_TILE_WIDTH,
				gap: SPACING.md,
				padding: SPACING.md,
				borderRadius: CORNER.md,
				backgroundColor: palette.raised,
			}}
		>
			<View
				style={{
					padding: SPACING.sm,
					borderRadius: CORNER.md,
					backgroundColor: palette.primaryContainer,
				}}
			>
				<AppIcon name={icon} colour={palette.primary} />
			</View>
			<View style={{ flex: 1 }}>
				<AppText variant="titleSmall">{label}</AppText>
				<AppText variant="bodyMedium" isMuted>
					{details}
				</AppText>
			</View>
			<AppIcon name="chevron-right" colour={palette.mutedText} />
		</Touchable>
	);
}
