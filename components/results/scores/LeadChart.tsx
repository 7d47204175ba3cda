import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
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

const PLOT_HEIGHT = { phone: 164, tablet: 176 };
/** The characters that fit across the plot on a small phone, with one between two labels. */
const MAX_LABEL_CHARACTER_COUNT = 42;
const WIPE_DURATION_MS = 1200;

function hasRoomForPoints(steps: ScoreStep[]): boolean {
	const labels = steps.flatMap((step) => [formatStepPoints(step, 0), formatStepPoints(step, 1)]);
	const longestLength = Math.max(...labels.map((label) => label.length));
	return steps.length * (longestLength + 1) <= MAX_LABEL_CHARACTER_COUNT;
}

function TeamLegend({ team, largestLead }: { team: Team; largestLead: number }): ReactNode {
	const { t } = useTranslation();
	return (
		<Row accessible>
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

/** Uncovers its parent from left to right when it mounts. */
function WipeIn(): ReactNode {
	const palette = usePalette();
	const scaleX = useSharedValue(1);
	const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scaleX.get() }] }));
	useEffect(() => scaleX.set(withTiming(0, { duration: WIPE_DURATION_MS })), [scaleX]);
	return (
		<Animated.View
			style={[
				{
					position: "absolute",
					inset: 0,
					transformOrigin: "right",
					backgroundColor: palette.background,
				},
				animatedStyle,
			]}
		/>
	);
}

/** Who led after each vote and penalty: the first team above the axis, the second below. */
export function LeadChart({
	match,
	isAnimated,
}: {
	match: Match;
	isAnimated?: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { isTablet } = useLayout();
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
					height: isTablet ? PLOT_HEIGHT.tablet : PLOT_HEIGHT.phone,
				}}
			>
				{periodGroups.map(({ period, periodSteps }) => (
					<View
						key={period}
						style={{
							flex: periodSteps.length,
							gap: SPACING.xs,
							paddingVertical: SPACING.sm,
							paddingHorizontal: SPACING.hair,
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
								/>
							))}
						</View>
						<AppText variant="bodySmall" allowFontScaling={false} isMuted isCentred>
							{formatShortPeriodName(match, period, t)}
						</AppText>
					</View>
				))}
				{isAnimated && <WipeIn />}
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
