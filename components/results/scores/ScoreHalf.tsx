import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";
import { formatFoulTotal } from "@/domain/play/foul-labels";
import type { TeamScore } from "@/domain/results/scores";
import { useTeamFill } from "@/hooks/use-team-fill";
import type { Match } from "@/models/match";
import { CORNER } from "@/theme/tokens";

const OUTER_CORNERS = {
	left: { borderTopLeftRadius: CORNER.lg, borderBottomLeftRadius: CORNER.lg },
	right: { borderTopRightRadius: CORNER.lg, borderBottomRightRadius: CORNER.lg },
};

export interface ScoreHalfProps {
	match: Match;
	score: TeamScore;
	side: "left" | "right";
}

/** One team's side of a scoreboard, in its colour. A screen reader reads it as one sentence. */
export function ScoreHalf({
	match,
	score,
	side,
	isSquare,
	style,
	children,
}: ScoreHalfProps & { isSquare?: boolean; style: ViewStyle; children: ReactNode }): ReactNode {
	const { t } = useTranslation();
	const fillStyle = useTeamFill(score.team.colour);
	const label = [
		score.team.name,
		t("match.pointCount", { count: score.totalPoints }),
		formatFoulTotal(match.rules, score.foulTotal, t),
	].join(", ");

	return (
		<View
			accessible
			role="group"
			aria-label={label}
			style={[
				fillStyle,
				!isSquare && OUTER_CORNERS[side],
				{ flex: 1, alignItems: "center" },
				style,
			]}
		>
			{children}
		</View>
	);
}
