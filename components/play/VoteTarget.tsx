import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { FittedText } from "@/components/ui/FittedText";
import { Touchable } from "@/components/ui/Touchable";
import { joinDetails } from "@/domain/labels";
import type { TeamScore } from "@/domain/results/scores";
import { useLayout } from "@/hooks/use-layout";
import { useTeamFill } from "@/hooks/use-team-fill";
import { getTeamTextColour } from "@/theme/team-colours";
import { CORNER, DISPLAY_SIZE, SPACING } from "@/theme/tokens";

interface VoteTargetProps {
	score: TeamScore;
	pointsPerWin: number;
	onPress: () => void;
}

export function VoteTarget({
	score: { team, totalPoints },
	pointsPerWin,
	onPress,
}: VoteTargetProps): ReactNode {
	const { t } = useTranslation();
	const { isTablet } = useLayout();
	const colour = getTeamTextColour(team.colour);
	return (
		<Touchable
			aria-label={team.name}
			onPress={onPress}
			style={[
				useTeamFill(team.colour),
				{ flex: 1, borderRadius: CORNER.xl, flexDirection: "column", padding: SPACING.lg },
			]}
		>
			<FittedText
				text={team.name}
				maxFontSize={isTablet ? DISPLAY_SIZE.xxl : DISPLAY_SIZE.xl}
				colour={colour}
				isCentred
				caption={
					<AppText variant={isTablet ? "headlineSmall" : "titleMedium"} colour={colour} isCentred>
						{joinDetails([t("match.pointCount", { count: totalPoints }), `+${pointsPerWin}`])}
					</AppText>
				}
			/>
		</Touchable>
	);
}
