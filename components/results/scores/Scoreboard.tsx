import type { ReactNode } from "react";
import { View } from "react-native";
import { FittedBox } from "@/components/ui/FittedBox";
import { FittedText } from "@/components/ui/text/FittedText";
import { getOpponent } from "@/domain/match-queries";
import { calculateResult, calculateScores } from "@/domain/results/scores";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { getTeamTextColour } from "@/theme/team-colours";
import { DISPLAY_LINE_HEIGHT, DISPLAY_SIZE, SPACING } from "@/theme/tokens";
import { FoulMeter } from "./FoulMeter";
import { PulsingScore } from "./PulsingScore";
import { ScoreHalf, type ScoreHalfProps } from "./ScoreHalf";

/** The width of a digit, with a margin, divided by its line height. */
const DIGIT_ASPECT_RATIO = 0.48;
/** The points take this many shares of the free height, and the name takes one. */
const POINTS_GROWTH = 6;

function BoardHalf({
	match,
	score,
	side,
	isFlexible,
}: ScoreHalfProps & { isFlexible?: boolean }): ReactNode {
	const { isTablet, isShort } = useLayout();
	// `score` is a new object on each change of the match, so the children take only its fields.
	const { team, totalPoints, foulTotal } = score;
	const colour = getTeamTextColour(team.colour);
	// Both halves reserve the width of the higher score, so that their digits have one size.
	const digitCount = String(calculateResult(match).leading.totalPoints).length;

	return (
		<ScoreHalf
			match={match}
			score={score}
			side={side}
			style={{ padding: isTablet ? SPACING.lg : SPACING.sm }}
		>
			<View
				style={{
					flexGrow: 1,
					alignSelf: "stretch",
					minHeight: isTablet ? DISPLAY_SIZE.lg : DISPLAY_SIZE.md,
				}}
			>
				<FittedText
					text={team.name}
					siblingText={getOpponent(match, team.id).name}
					maxFontSize={isTablet ? DISPLAY_SIZE.xxl : DISPLAY_SIZE.lg}
					colour={colour}
					isCentred
				/>
			</View>
			{/* Without `isFlexible`, the points keep their size in a half that the other half stretches. */}
			<View style={{ flexGrow: isFlexible ? POINTS_GROWTH : 0, alignSelf: "stretch" }}>
				<FittedBox
					aspectRatio={digitCount * DIGIT_ASPECT_RATIO}
					minHeight={isShort ? DISPLAY_SIZE.xl : DISPLAY_SIZE.xxl}
				>
					{(height) => (
						<PulsingScore
							score={{ team, totalPoints }}
							fontSize={Math.floor(height / DISPLAY_LINE_HEIGHT)}
						/>
					)}
				</FittedBox>
			</View>
			<FoulMeter foulTotal={foulTotal} rules={match.rules} colour={colour} />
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
	return (
		<View style={{ flexGrow: isFlexible ? 1 : 0, flexDirection: "row", gap: SPACING.hair }}>
			<BoardHalf match={match} score={firstScore} side="left" isFlexible={isFlexible} />
			<BoardHalf match={match} score={secondScore} side="right" isFlexible={isFlexible} />
		</View>
	);
}
