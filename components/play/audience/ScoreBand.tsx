import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AudienceFittedText, AudienceText } from "@/components/layout/audience/AudienceText";
import { PeriodDigits } from "@/components/play/period/PeriodDigits";
import { FoulDots } from "@/components/results/scores/FoulDots";
import { PulsingScore } from "@/components/results/scores/PulsingScore";
import { ScoreHalf, type ScoreHalfProps } from "@/components/results/scores/ScoreHalf";
import { Row } from "@/components/ui/Row";
import { useAudienceScale } from "@/contexts/audience-scale-context";
import { formatPeriodName } from "@/domain/labels";
import { formatFoulTotal } from "@/domain/play/foul-labels";
import { calculateScores } from "@/domain/results/scores";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { getTeamTextColour } from "@/theme/team-colours";
import { AUDIENCE_SIZE, SPACING } from "@/theme/tokens";

// Before the audience scale.
const BAND_HEIGHT = 124;
const PERIOD_WIDTH = 190;

/** Each name is fitted to its own half, so a long one does not shrink the other. */
function BandHalf({ match, score, side }: ScoreHalfProps): ReactNode {
	const { t } = useTranslation();
	const scale = useAudienceScale();
	const { isLandscape } = useLayout();
	const colour = getTeamTextColour(score.team.colour);
	const flexDirection = side === "left" ? "row" : "row-reverse";
	return (
		<ScoreHalf
			match={match}
			score={score}
			side={side}
			isSquare
			style={{
				flexDirection,
				minHeight: BAND_HEIGHT * scale,
				gap: SPACING.sm * scale,
				paddingHorizontal: SPACING.xl * scale,
			}}
		>
			<View style={{ flex: 1, alignSelf: "stretch", paddingBottom: SPACING.lg * scale }}>
				<AudienceFittedText
					text={score.team.name}
					maxSize={isLandscape ? "title" : "label"}
					colour={colour}
					isCentred={false}
					style={{ textAlign: side }}
				/>
				<Row isWrapping style={{ flexDirection, columnGap: SPACING.md * scale, rowGap: 0 }}>
					<FoulDots
						foulTotal={score.foulTotal}
						foulThreshold={match.rules.foulThreshold}
						colour={colour}
						size={Math.round(SPACING.lg * scale)}
					/>
					<AudienceText size="caption" colour={colour} style={{ textAlign: side }}>
						{formatFoulTotal(match.rules, score.foulTotal, t)}
					</AudienceText>
				</Row>
			</View>
			<PulsingScore score={score} fontSize={AUDIENCE_SIZE.headline * scale} />
		</ScoreHalf>
	);
}

/** The score, the fouls and the period. In portrait the period is above the two teams. */
export function ScoreBand({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const { isLandscape } = useLayout();
	const scale = useAudienceScale();
	const [firstScore, secondScore] = calculateScores(match);
	const period = (
		<View
			style={[
				{ alignItems: "center", justifyContent: "center" },
				isLandscape
					? { width: PERIOD_WIDTH * scale }
					: { flexDirection: "row", gap: SPACING.lg * scale, padding: SPACING.sm * scale },
			]}
		>
			<AudienceText role="heading" size="caption" isMuted isCentred>
				{formatPeriodName(match, match.currentPeriod, t)}
			</AudienceText>
			<PeriodDigits match={match} fontSize={AUDIENCE_SIZE.title * scale} />
		</View>
	);

	return (
		<>
			{!isLandscape && period}
			<View style={{ flexDirection: "row" }}>
				<BandHalf match={match} score={firstScore} side="left" />
				{isLandscape && period}
				<BandHalf match={match} score={secondScore} side="right" />
			</View>
		</>
	);
}
