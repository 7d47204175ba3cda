import type { ReactNode } from "react";
import { View } from "react-native";
import { ColourMark } from "@/components/ui/ColourMark";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { calculateResult, calculateScores, type TeamScore } from "@/domain/results/scores";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { useTeamFill } from "@/hooks/use-team-fill";
import type { Match } from "@/models/match";
import { getTeamTextColour } from "@/theme/team-colours";
import { CORNER, DISPLAY_SIZE, SPACING } from "@/theme/tokens";

/** Holds a score, so that a draft, which has none, is as tall. */
const MIN_HEIGHT = 50;
/** In a narrow window, a longer team name makes both names smaller. */
const MAX_NAME_LENGTH = 20;

const SIDE_STYLES = {
	left: { flexDirection: "row", borderTopLeftRadius: CORNER.md, borderBottomLeftRadius: CORNER.md },
	right: {
		flexDirection: "row-reverse",
		borderTopRightRadius: CORNER.md,
		borderBottomRightRadius: CORNER.md,
	},
} as const;

interface TeamHalfProps {
	match: Match;
	score: TeamScore;
	side: keyof typeof SIDE_STYLES;
}

function TeamHalf({ match, score: { team, totalPoints }, side }: TeamHalfProps): ReactNode {
	const palette = usePalette();
	const { isNarrow } = useLayout();
	const isDraft = match.status === "draft";
	const hasLost =
		match.status === "finished" && totalPoints < calculateResult(match).leading.totalPoints;
	const hasLongName = isNarrow && match.teams.some(({ name }) => name.length > MAX_NAME_LENGTH);
	const isFilled = !isDraft && !hasLost;
	const fillStyle = useTeamFill(isFilled ? team.colour : palette.raisedHigh);
	const colour = isFilled ? getTeamTextColour(team.colour) : palette.text;

	return (
		<View
			style={[
				fillStyle,
				SIDE_STYLES[side],
				{
					flex: 1,
					alignItems: "center",
					gap: SPACING.sm,
					minHeight: MIN_HEIGHT,
					padding: SPACING.sm,
					paddingHorizontal: isNarrow ? SPACING.sm : SPACING.md,
				},
			]}
		>
			{!isFilled && <ColourMark shape="stripe" colour={team.colour} />}
			<DisplayText
				fontSize={hasLongName ? DISPLAY_SIZE.xxs : DISPLAY_SIZE.xs}
				colour={colour}
				style={{ flex: 1, textAlign: side }}
			>
				{team.name}
			</DisplayText>
			{!isDraft && (
				<DisplayText fontSize={DISPLAY_SIZE.md} colour={colour}>
					{totalPoints}
				</DisplayText>
			)}
		</View>
	);
}

/**
 * A scoreboard for lists, with no animation and no store subscription. A team's colour fills its
 * half from the start of the match, unless it lost.
 */
export function MatchScoreBar({ match }: { match: Match }): ReactNode {
	const [firstScore, secondScore] = calculateScores(match);
	return (
		<View style={{ flexDirection: "row", gap: SPACING.hair }}>
			<TeamHalf match={match} score={firstScore} side="left" />
			<TeamHalf match={match} score={secondScore} side="right" />
		</View>
	);
}
