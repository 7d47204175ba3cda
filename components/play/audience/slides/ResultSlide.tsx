import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AudienceFittedText, AudienceText } from "@/components/layout/audience/AudienceText";
import { Slide } from "@/components/layout/audience/Slide";
import { AppIcon } from "@/components/ui/AppIcon";
import { useAudienceScale } from "@/contexts/audience-scale-context";
import { formatMatchResult, formatResultTeams } from "@/domain/results/result-labels";
import { calculateResult } from "@/domain/results/scores";
import { usePalette } from "@/hooks/use-palette";
import { useTeamFill } from "@/hooks/use-team-fill";
import type { Match } from "@/models/match";
import { getTeamTextColour } from "@/theme/team-colours";
import { AUDIENCE_SIZE, ICON_SIZE, SPACING } from "@/theme/tokens";

export function ResultSlide({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const scale = useAudienceScale();
	const { isDraw, leading, trailing } = calculateResult(match);
	const fillStyle = useTeamFill(isDraw ? palette.primaryContainer : leading.team.colour);
	const colour = isDraw ? palette.onPrimaryContainer : getTeamTextColour(leading.team.colour);

	return (
		<Slide style={[fillStyle, { alignItems: "center", justifyContent: "center" }]}>
			<AppIcon
				name={isDraw ? "handshake" : "trophy"}
				colour={colour}
				size={2 * ICON_SIZE.lg * scale}
			/>
			<View style={{ alignSelf: "stretch", height: (AUDIENCE_SIZE.headline + SPACING.xl) * scale }}>
				<AudienceFittedText text={formatMatchResult(match, t)} maxSize="headline" colour={colour} />
			</View>
			<AudienceText size="hero" colour={colour} isCentred>
				{leading.totalPoints} – {trailing.totalPoints}
			</AudienceText>
			<AudienceText size="label" colour={colour} isCentred>
				{formatResultTeams(match, t)}
			</AudienceText>
		</Slide>
	);
}
