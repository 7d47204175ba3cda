import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ColourMark } from "@/components/ui/ColourMark";
import { DisplayText } from "@/components/ui/DisplayText";
import { Row } from "@/components/ui/Row";
import { calculateScores } from "@/domain/results/scores";
import type { Match } from "@/models/match";
import { DISPLAY_SIZE, SPACING } from "@/theme/tokens";

/** Each team in its colour, with its points once the match has started. */
export function MatchTeamLines({ match }: { match: Match }): ReactNode {
	const scores = calculateScores(match);
	const highestPoints = Math.max(...scores.map((score) => score.totalPoints));
	return (
		<View style={{ gap: SPACING.xs, marginTop: SPACING.sm }}>
			{scores.map(({ team, totalPoints }) => (
				<Row key={team.id}>
					<ColourMark shape="stripe" colour={team.colour} />
					<AppText isMuted={totalPoints < highestPoints} style={{ flex: 1 }}>
						{team.name}
					</AppText>
					{match.status !== "draft" && (
						<DisplayText fontSize={DISPLAY_SIZE.sm} isMuted={totalPoints < highestPoints}>
							{totalPoints}
						</DisplayText>
					)}
				</Row>
			))}
		</View>
	);
}
