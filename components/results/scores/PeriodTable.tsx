import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View, type ViewStyle } from "react-native";
import { ColourMark } from "@/components/ui/ColourMark";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { isOvertime, listPeriods } from "@/domain/match-queries";
import { calculateScores } from "@/domain/results/scores";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";
import { SPACING, STROKE } from "@/theme/tokens";

const CELL_WIDTH = { period: 28, total: 40 };

export function PeriodTable({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { fontScale } = useWindowDimensions();
	const periods = listPeriods(match);
	const rowStyle: ViewStyle = {
		gap: 0,
		paddingVertical: SPACING.md,
		borderBottomWidth: STROKE.hairline,
		borderColor: palette.divider,
	};
	const periodCell = { isCentred: true, style: { minWidth: CELL_WIDTH.period } };
	const totalCell = { isCentred: true, style: { minWidth: CELL_WIDTH.total * fontScale } };

	function formatPoints(period: number, points: number): number | string {
		const isUpcoming = match.status === "in_progress" && period > match.currentPeriod;
		return isUpcoming && points === 0 ? "–" : points;
	}

	return (
		<View>
			<Row accessible style={[rowStyle, { paddingVertical: SPACING.xs }]}>
				<AppText variant="bodyMedium" isMuted style={{ flex: 1 }}>
					{t("match.periodLabel")}
				</AppText>
				{periods.map((period) => (
					<AppText key={period} variant="bodyMedium" isMuted {...periodCell}>
						{isOvertime(match, period) ? t("match.overtimeShort") : period}
					</AppText>
				))}
				<AppText variant="bodyMedium" isMuted {...totalCell}>
					{t("match.total")}
				</AppText>
			</Row>
			{calculateScores(match).map(({ team, periodPoints, totalPoints }) => (
				<Row key={team.id} accessible testID="period-results" style={rowStyle}>
					<ColourMark shape="stripe" colour={team.colour} />
					<AppText variant="titleSmall" style={{ flex: 1, marginLeft: SPACING.md }}>
						{team.name}
					</AppText>
					{periods.map((period) => (
						<AppText key={period} {...periodCell}>
							{formatPoints(period, periodPoints[period - 1] ?? 0)}
						</AppText>
					))}
					<AppText variant="titleSmall" {...totalCell}>
						{totalPoints}
					</AppText>
				</Row>
			))}
		</View>
	);
}
