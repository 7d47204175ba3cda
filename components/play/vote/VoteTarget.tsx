import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { Row } from "@/components/ui/Row";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { FittedText } from "@/components/ui/text/FittedText";
import type { TeamScore } from "@/domain/results/scores";
import { useLayout } from "@/hooks/use-layout";
import { useTeamFill } from "@/hooks/use-team-fill";
import { getTeamTextColour } from "@/theme/team-colours";
import { CORNER, DISPLAY_SIZE, ICON_SIZE, SPACING } from "@/theme/tokens";

interface VoteTargetProps {
	score: TeamScore;
	/** Both names have the same size, so that neither team looks favoured. */
	opponentName: string;
	pointsPerWin: number;
	onPress: () => void;
}

export function VoteTarget({
	score: { team, totalPoints },
	opponentName,
	pointsPerWin,
	onPress,
}: VoteTargetProps): ReactNode {
	const { t } = useTranslation();
	const { isTablet } = useLayout();
	const colour = getTeamTextColour(team.colour);
	const scoreSize = isTablet ? DISPLAY_SIZE.xl : DISPLAY_SIZE.md;
	return (
		<Touchable
			aria-label={team.name}
			accessibilityHint={t("vote.scoreChange", {
				from: totalPoints,
				to: totalPoints + pointsPerWin,
			})}
			onPress={onPress}
			style={[
				useTeamFill(team.colour),
				{ flex: 1, borderRadius: CORNER.xl, flexDirection: "column", padding: SPACING.lg },
			]}
		>
			<FittedText
				text={team.name}
				siblingText={opponentName}
				maxFontSize={isTablet ? DISPLAY_SIZE.xxl : DISPLAY_SIZE.xl}
				colour={colour}
				isCentred
				caption={
					<Row style={{ justifyContent: "center" }}>
						<DisplayText fontSize={scoreSize} colour={colour}>
							{totalPoints}
						</DisplayText>
						<AppIcon
							name="arrow-right"
							colour={colour}
							size={isTablet ? ICON_SIZE.xl : ICON_SIZE.md}
						/>
						<DisplayText fontSize={scoreSize} colour={colour}>
							{totalPoints + pointsPerWin}
						</DisplayText>
					</Row>
				}
			/>
		</Touchable>
	);
}
