import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AudienceFittedText, AudienceText } from "@/components/layout/audience/AudienceText";
import { Slide } from "@/components/layout/audience/Slide";
import { Row } from "@/components/ui/Row";
import { useAudienceScale } from "@/contexts/audience-scale-context";
import { formatShortPeriodName } from "@/domain/labels";
import { getOpponent, isOvertime, listPeriods } from "@/domain/match-queries";
import { calculateScores, type TeamScore } from "@/domain/results/scores";
import { useTeamFill } from "@/hooks/use-team-fill";
import type { Match } from "@/models/match";
import { getTeamTextColour } from "@/theme/team-colours";
import { AUDIENCE_SIZE, CORNER } from "@/theme/tokens";

/** The `flex` of the columns. A period's is 1. */
const NAME_FLEX = 3;
const TOTAL_FLEX = 1.8;

function TeamRow({ match, score }: { match: Match; score: TeamScore }): ReactNode {
	const scale = useAudienceScale();
	const { team, periodPoints, totalPoints } = score;
	const colour = getTeamTextColour(team.colour);
	return (
		<Row
			accessible
			style={[
				useTeamFill(team.colour),
				{ flex: 1, gap: 0, maxHeight: AUDIENCE_SIZE.hero * scale, borderRadius: CORNER.xl * scale },
			]}
		>
			<View style={{ flex: NAME_FLEX, alignSelf: "stretch" }}>
				<Slide style={{ paddingVertical: 0, paddingRight: 0 }}>
					<AudienceFittedText
						text={team.name}
						siblingText={getOpponent(match, team.id).name}
						maxSize="headline"
						colour={colour}
						isCentred={false}
					/>
				</Slide>
			</View>
			{listPeriods(match).map((period) => {
				const points = periodPoints[period - 1] ?? 0;
				return (
					<AudienceText key={period} size="title" colour={colour} isCentred style={{ flex: 1 }}>
						{period < match.currentPeriod || points > 0 ? points : "–"}
					</AudienceText>
				);
			})}
			<AudienceText size="headline" colour={colour} isCentred style={{ flex: TOTAL_FLEX }}>
				{totalPoints}
			</AudienceText>
		</Row>
	);
}

/** The score by period, from the end of a period to the next reveal. */
export function PeriodsSlide({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const headerProps = { size: "caption", isMuted: true, isCentred: true } as const;
	return (
		<Slide style={{ justifyContent: "center" }}>
			<AudienceText size="title" isCentred>
				{isOvertime(match, match.currentPeriod)
					? t("match.overtime")
					: t("audience.periodEnd", { period: match.currentPeriod - 1 })}
			</AudienceText>
			<Row style={{ gap: 0 }}>
				<View style={{ flex: NAME_FLEX }} />
				{listPeriods(match).map((period) => (
					<AudienceText key={period} {...headerProps} style={{ flex: 1 }}>
						{formatShortPeriodName(match, period, t)}
					</AudienceText>
				))}
				<AudienceText {...headerProps} style={{ flex: TOTAL_FLEX }}>
					{t("match.total")}
				</AudienceText>
			</Row>
			{calculateScores(match).map((score) => (
				<TeamRow key={score.team.id} match={match} score={score} />
			))}
		</Slide>
	);
}
