import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/text/AppText";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { formatFoulTotal } from "@/domain/play/foul-labels";
import { calculateScores } from "@/domain/results/scores";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { getTeamTextColour } from "@/theme/team-colours";
import { CONTROL_HEIGHT, DISPLAY_SIZE, SPACING } from "@/theme/tokens";
import { PulsingScore } from "./PulsingScore";
import { ScoreHalf, type ScoreHalfProps } from "./ScoreHalf";

function BarHalf({ match, score, side }: ScoreHalfProps): ReactNode {
	const { t } = useTranslation();
	const { isNarrow } = useLayout();
	const textProps = { colour: getTeamTextColour(score.team.colour), style: { textAlign: side } };
	return (
		<ScoreHalf
			match={match}
			score={score}
			side={side}
			style={{
				flexDirection: side === "left" ? "row" : "row-reverse",
				gap: SPACING.xs,
				minHeight: CONTROL_HEIGHT.regular,
				paddingHorizontal: isNarrow ? SPACING.sm : SPACING.md,
				paddingVertical: SPACING.xs,
			}}
		>
			<View style={{ flex: 1 }}>
				<DisplayText fontSize={isNarrow ? DISPLAY_SIZE.xxs : DISPLAY_SIZE.xs} {...textProps}>
					{score.team.name}
				</DisplayText>
				{score.foulTotal > 0 && (
					<AppText variant="bodySmall" {...textProps}>
						{formatFoulTotal(match.rules, score.foulTotal, t)}
					</AppText>
				)}
			</View>
			<PulsingScore score={score} fontSize={DISPLAY_SIZE.lg} />
		</ScoreHalf>
	);
}

/** The score on one line, as secondary content of a screen. */
export function CompactScoreboard({ match }: { match: Match }): ReactNode {
	const [firstScore, secondScore] = calculateScores(match);
	return (
		<View style={{ flexDirection: "row", gap: SPACING.hair }}>
			<BarHalf match={match} score={firstScore} side="left" />
			<BarHalf match={match} score={secondScore} side="right" />
		</View>
	);
}
