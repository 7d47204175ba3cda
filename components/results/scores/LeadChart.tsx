import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { ColourMark } from "@/components/ui/ColourMark";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { formatShortPeriodName } from "@/domain/labels";
import {
	calculateLargestLeads,
	countLeadChanges,
	listScoreSteps,
	type ScoreStep,
} from "@/domain/results/score-progression";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";
import type { Team } from "@/models/team";
import { CORNER, SPACING } from "@/theme/tokens";
import { formatStepPoints, LeadColumn, PENALTY_MARK } from "./LeadColumn";

const PLOT_HEIGHT = { short: 144, regular: 172 };
/** The characters that fit across the plot on a small phone, with one between two labels. */
const MAX_LABEL_CHARACTER_COUNT = 42;
/** Room for the name of a period that has one step, such as overtime. */
const MIN_PERIOD_WIDTH = 40;
const ENTRANCE = { duration: 1200, easing: Easing.linear };

function hasRoomForPoints(steps: ScoreStep[]): boolean {
	const labels = steps.flatMap((step) => [formatStepPoints(step, 0), formatStepPoints(step, 1)]);
	const longestLength = Math.max(...labels.map((label) => label.length));
	return steps.length * (longestLength + 1) <= MAX_LABEL_CHARACTER_COUNT;
}

function TeamLegend({ team, largestLead }: { team: Team; largestLead: number }): ReactNode {
	const { t } = useTranslation();
	return (
		<Row accessible style={{ gap: SPACING.md }}>
			<ColourMark shape="stripe" colour={team.colour} />
			<AppText variant="labelLarge" style={{ flex: 1 }}>
				{team.name}
			</AppText>
			<AppText variant="bodyMedium" isMuted style={{ maxWidth: "55%", textAlign: "right" }}>
				{t("leadChart.largestLead", { count: largestLead })}
			</AppText>
		</Row>
	);
}

/** Who led after each vote and penalty: the first team above the axis, the second below. */
export function LeadChart({
	match,
	isAnimated,
}: {
	match: Match;
	/** The steps appear one after the other, on mount. */
	isAnimated?: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { isShort } = useLayout();
	const progress = useSharedValue(isAnimated ? 0 : 1);
	useEffect(() => progress.set(withTiming(1, ENTRANCE)), [progress]);
	const steps = listScoreSteps(match);
	if (steps.length === 0) return null;

	const [firstLead, secondLead] = calculateLargestLeads(steps);
	const periodGroups = [...new Set(steps.map((step) => step.period))].map((period) => ({
		period,
		periodSteps: steps.filter((step) => step.period === period),
	}));
	const showsPoints = hasRoomForPoints(steps);
	const scores = steps.map(({ totalPoints: [first, second] }) =>
		t("leadChart.score", { first, second }),
	);

	return (
		<View style={{ gap: SPACING.sm, paddingBottom: SPACING.sm }}>
			<ListHeader
				title={t("leadChart.title")}
				details={t("leadChart.changeCount", { count: countLeadChanges(steps) })}
			/>
			<TeamLegend team={match.teams[0]} largestLead={firstLead} />
			<View
				accessible
				role="img"
				aria-label={t("leadChart.summary", { scores: scores.join(", ") })}
				style={{
					flexDirection: "row",
					gap: SPACING.xs,
					height: isShort ? PLOT_HEIGHT.short : PLOT_HEIGHT.regular,
				}}
			>
				{periodGroups.map(({ period, periodSteps }) => (
					<View
						key={period}
						style={{
							flex: periodSteps.length,
							minWidth: MIN_PERIOD_WIDTH,
							gap: SPACING.xs,
							paddingVertical: SPACING.sm,
							paddingHorizontal: SPACING.xs,
							borderRadius: CORNER.md,
							backgroundColor: palette.raised,
						}}
					>
						<View style={{ flex: 1, flexDirection: "row", gap: showsPoints ? SPACING.hair : 0 }}>
							{periodSteps.map((step) => (
								<LeadColumn
									key={step.id}
									step={step}
									teams={match.teams}
									leadRange={[Math.max(1, firstLead), Math.max(1, secondLead)]}
									showsPoints={showsPoints}
									progress={progress}
									stepIndex={steps.indexOf(step)}
									stepCount={steps.length}
								/>
							))}
						</View>
						<AppText variant="bodySmall" allowFontScaling={false} isMuted isCentred>
							{formatShortPeriodName(match, period, t)}
						</AppText>
					</View>
				))}
			</View>
			<TeamLegend team={match.teams[1]} largestLead={secondLead} />
			{showsPoints && steps.some((step) => step.isPenalty) && (
				<AppText variant="bodySmall" isMuted>
					{PENALTY_MARK} {t("leadChart.penalty")}
				</AppText>
			)}
		</View>
	);
}
