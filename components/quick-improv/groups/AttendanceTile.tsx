import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { AppText } from "@/components/ui/text/AppText";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { formatRoundedDuration } from "@/domain/durations";
import { joinDetails } from "@/domain/labels";
import type { PlayerActivity } from "@/domain/quick-improv/rotation";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { CORNER, DISPLAY_SIZE, SPACING } from "@/theme/tokens";

interface AttendanceTileProps extends PlayerActivity {
	name: string;
	isPresent: boolean;
	onChange: (isPresent: boolean) => void;
}

/** A player's checkbox, with their scene count and played time today. */
export function AttendanceTile({
	name,
	isPresent,
	sceneCount,
	playedSec,
	onChange,
}: AttendanceTileProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { isTablet } = useLayout();
	const textColour = isPresent ? palette.onPrimaryContainer : palette.mutedText;

	return (
		<Touchable
			role="checkbox"
			aria-checked={isPresent}
			onPress={() => onChange(!isPresent)}
			style={{
				flexGrow: 1,
				paddingVertical: SPACING.sm,
				paddingHorizontal: isTablet ? SPACING.lg : SPACING.md,
				borderRadius: CORNER.lg,
				backgroundColor: isPresent ? palette.primaryContainer : palette.raised,
			}}
		>
			<View style={{ flex: 1 }}>
				<DisplayText fontSize={isTablet ? DISPLAY_SIZE.lg : DISPLAY_SIZE.sm} colour={textColour}>
					{name}
				</DisplayText>
				<AppText variant={isTablet ? "bodyLarge" : "bodyMedium"} colour={textColour}>
					{sceneCount === 0
						? t("groups.noScene")
						: joinDetails([
								t("groups.sceneCount", { count: sceneCount }),
								formatRoundedDuration(playedSec, t),
							])}
				</AppText>
			</View>
			<AppIcon
				name={isPresent ? "checkbox-marked" : "checkbox-blank-outline"}
				colour={isPresent ? palette.primary : palette.outline}
			/>
		</Touchable>
	);
}
