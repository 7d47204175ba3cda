import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { CentredSquare } from "@/components/ui/CentredSquare";
import { FittedText } from "@/components/ui/FittedText";
import { Row } from "@/components/ui/Row";
import { calculateScores } from "@/domain/match/scores";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { getTeamTextColour } from "@/theme/team-colours";
import { CORNER, DISPLAY_LINE_HEIGHT, DISPLAY_SIZE, SPACING, STROKE } from "@/theme/tokens";
import { PulsingScore } from "./PulsingScore";
import { ScoreHalf, type ScoreHalfProps } from "./ScoreHalf";

const DOT_SIZE = 10;

interface FoulMeterProps {
	foulTotal: number;
	foulThreshold: number;
	colour: string;
}

/** The foul total, after one dot per foul towards the opponent's next point. */
function FoulMeter({ foulTotal, foulThreshold, colour }: FoulMeterProps): ReactNode {
	const { t } = useTranslation();
	const { isTablet } = useLayout();
	const dotNumbers = Array.from({ length: foulThreshold }, (_value, index) => index + 1);
	const size = isTablet ? DOT_SIZE + SPACING.xs : DOT_SIZE;
	return (
		<Row isWrapping style={{ gap: SPACING.xs, justifyContent: "center" }}>
			{dotNumbers.map((dotNumber) => (
				<View
					key={dotNumber}
					style={[
						{
							width: size,
							height: size,
							borderRadius: CORNER.md,
							borderWidth: STROKE.selection,
							borderColor: colour,
						},
						dotNumber <= foulTotal % foulThreshold && { backgroundColor: colour },
					]}
				/>
			))}
			<AppText
				variant={isTablet ? "titleLarge" : "bodyMedium"}
				colour={colour}
				style={{ marginLeft: SPACING.xs }}
			>
				{t("match.foulCount", { count: foulTotal })}
			</AppText>
		</Row>
	);
}

function BoardHalf({
	score,
	side,
	foulThreshold,
}: ScoreHalfProps & { foulThreshold: number }): ReactNode {
	const { isTablet } = useLayout();
	const colour = getTeamTextColour(score.team.colour);
	return (
		<ScoreHalf
			score={score}
			side={side}
			style={{ paddingHorizontal: SPACING.sm, paddingVertical: isTablet ? SPACING.xl : SPACING.sm }}
		>
			<View
				style={{ minHeight: isTablet ? DISPLAY_SIZE.xl : DISPLAY_SIZE.lg, alignSelf: "stretch" }}
			>
				<FittedText
					text={score.team.name}
					maxFontSize={isTablet ? DISPLAY_SIZE.lg : DISPLAY_SIZE.sm}
					colour={colour}
					isCentred
				/>
			</View>
			<CentredSquare minSide={DISPLAY_SIZE.xxl}>
				{(squareSide) => (
					<PulsingScore score={score} fontSize={Math.floor(squareSide / DISPLAY_LINE_HEIGHT)} />
				)}
			</CentredSquare>
			<FoulMeter foulTotal={score.foulTotal} foulThreshold={foulThreshold} colour={colour} />
		</ScoreHalf>
	);
}

/** Both teams' names, points and fouls. With `isFlexible` it grows into the free height. */
export function Scoreboard({
	match,
	isFlexible,
}: {
	match: Match;
	isFlexible?: boolean;
}): ReactNode {
	const [firstScore, secondScore] = calculateScores(match);
	const { foulThreshold } = match.rules;
	return (
		<View style={{ flexGrow: isFlexible ? 1 : 0, flexDirection: "row", gap: SPACING.hair }}>
			<BoardHalf score={firstScore} side="left" foulThreshold={foulThreshold} />
			<BoardHalf score={secondScore} side="right" foulThreshold={foulThreshold} />
		</View>
	);
}
