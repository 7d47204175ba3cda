import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { clamp, type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { DisplayText } from "@/components/ui/text/DisplayText";
import type { ScoreStep } from "@/domain/results/score-progression";
import { usePalette } from "@/hooks/use-palette";
import { useTeamFill } from "@/hooks/use-team-fill";
import type { Match } from "@/models/match";
import type { Team } from "@/models/team";
import { getTeamTextColour } from "@/theme/team-colours";
import { DISPLAY_SIZE, SPACING, STROKE } from "@/theme/tokens";

export const PENALTY_MARK = "*";

const LABEL_HEIGHT = 20;
const LABEL_MAX_WIDTH = 28;

/** Returns the team's new total, or an empty string when `step` gave it no points. */
export function formatStepPoints(step: ScoreStep, teamIndex: 0 | 1): string {
	if (step.addedPoints[teamIndex] === 0) return "";
	return `${step.totalPoints[teamIndex]}${step.isPenalty ? PENALTY_MARK : ""}`;
}

function PointsLabel({ text, team }: { text: string; team: Team }): ReactNode {
	const fillStyle = useTeamFill(team.colour);
	if (text === "") return <View style={{ height: LABEL_HEIGHT }} />;
	return (
		<View
			style={[
				fillStyle,
				{
					alignSelf: "center",
					justifyContent: "center",
					width: "100%",
					maxWidth: LABEL_MAX_WIDTH,
					height: LABEL_HEIGHT,
					borderRadius: LABEL_HEIGHT,
				},
			]}
		>
			<DisplayText
				fontSize={DISPLAY_SIZE.xxs}
				colour={getTeamTextColour(team.colour)}
				allowFontScaling={false}
				isCentred
			>
				{text}
			</DisplayText>
		</View>
	);
}

interface LeadColumnProps {
	step: ScoreStep;
	teams: Match["teams"];
	/** The leads that the chart has room for, above and below its axis. Each is at least 1. */
	leadRange: [number, number];
	showsPoints: boolean;
	/** From 0 to 1. Each of the chart's `stepCount` steps appears during its own share of it. */
	progress: SharedValue<number>;
	stepIndex: number;
	stepCount: number;
}

/** One step of LeadChart: a bar towards the leading team, and the new total of the team that scored. */
export function LeadColumn({
	step,
	teams,
	leadRange,
	showsPoints,
	progress,
	stepIndex,
	stepCount,
}: LeadColumnProps): ReactNode {
	const palette = usePalette();
	const fillStyle = useTeamFill(teams[step.lead > 0 ? 0 : 1].colour);
	const [upperLead, lowerLead] = leadRange;
	const percentPerPoint = 100 / (upperLead + lowerLead);

	const entranceStyle = useAnimatedStyle(() => {
		const stepProgress = clamp(progress.get() * stepCount - stepIndex, 0, 1);
		return { opacity: stepProgress, transform: [{ scaleY: stepProgress }] };
	});

	return (
		<Animated.View style={[{ flex: 1, gap: SPACING.sm }, entranceStyle]}>
			{showsPoints && <PointsLabel text={formatStepPoints(step, 0)} team={teams[0]} />}
			<View style={{ flex: 1 }}>
				{step.lead !== 0 && (
					<View
						style={[
							fillStyle,
							{
								position: "absolute",
								left: 0,
								right: 0,
								top: `${(upperLead - Math.max(0, step.lead)) * percentPerPoint}%`,
								height: `${Math.abs(step.lead) * percentPerPoint}%`,
							},
							step.lead > 0
								? { borderTopLeftRadius: SPACING.xs, borderTopRightRadius: SPACING.xs }
								: { borderBottomLeftRadius: SPACING.xs, borderBottomRightRadius: SPACING.xs },
						]}
					/>
				)}
				<View
					style={{
						position: "absolute",
						left: 0,
						right: 0,
						top: `${upperLead * percentPerPoint}%`,
						height: STROKE.selection,
						marginTop: -STROKE.hairline,
						backgroundColor: palette.outline,
					}}
				/>
			</View>
			{showsPoints && <PointsLabel text={formatStepPoints(step, 1)} team={teams[1]} />}
		</Animated.View>
	);
}
