import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { DisplayText } from "@/components/ui/text/DisplayText";
import type { Standing } from "@/domain/results/season/standings";
import { listStandingColumns } from "@/domain/results/season/stat-columns";
import { useLayout } from "@/hooks/use-layout";
import { useTeamFill } from "@/hooks/use-team-fill";
import { getTeamTextColour } from "@/theme/team-colours";
import { CORNER, DISPLAY_SIZE, SPACING } from "@/theme/tokens";

/** A team's row of the standings, in its colour. */
export function TeamSummary({ standing }: { standing: Standing }): ReactNode {
	const { t } = useTranslation();
	const { isShort, isTablet } = useLayout();
	const phoneFontSize = isShort ? DISPLAY_SIZE.md : DISPLAY_SIZE.lg;
	const fillStyle = useTeamFill(standing.team.colour);
	const colour = getTeamTextColour(standing.team.colour);

	return (
		<Row
			isWrapping
			style={[
				fillStyle,
				{
					justifyContent: "space-evenly",
					columnGap: SPACING.xs,
					paddingVertical: isShort ? SPACING.sm : SPACING.lg,
					borderRadius: CORNER.lg,
				},
			]}
		>
			{listStandingColumns(t).map(({ label, formatValue }) => (
				<View key={label} accessible style={{ alignItems: "center" }}>
					<DisplayText fontSize={isTablet ? DISPLAY_SIZE.xl : phoneFontSize} colour={colour}>
						{formatValue(standing)}
					</DisplayText>
					<AppText variant={isTablet ? "labelLarge" : "labelSmall"} colour={colour}>
						{label}
					</AppText>
				</View>
			))}
		</Row>
	);
}
