import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AudienceFittedText, AudienceText } from "@/components/layout/audience/AudienceText";
import { Slide } from "@/components/layout/audience/Slide";
import { Sunburst } from "@/components/results/recap/Sunburst";
import { AppIcon } from "@/components/ui/AppIcon";
import { useAudienceScale } from "@/contexts/audience-scale-context";
import { formatMatchResult, formatResultTeams } from "@/domain/results/result-labels";
import { calculateResult } from "@/domain/results/scores";
import { usePalette } from "@/hooks/use-palette";
import { useTeamFill } from "@/hooks/use-team-fill";
import type { Match } from "@/models/match";
import { getTeamTextColour } from "@/theme/team-colours";
import { ICON_SIZE } from "@/theme/tokens";

export function ResultSlide({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const scale = useAudienceScale();
	const { isDraw, leading, trailing } = calculateResult(match);
	const fillStyle = useTeamFill(isDraw ? palette.primaryContainer : leading.team.colour);
	const colour = isDraw ? palette.onPrimaryContainer : getTeamTextColour(leading.team.colour);

	return (
		<Slide style={[fillStyle, { alignItems: "center", justifyContent: "center" }]}>
			{!isDraw && <Sunburst teamColour={leading.team.colour} />}
			<AppIcon
				name={isDraw ? "handshake" : "trophy"}
				colour={colour}
				size={2 * ICON_SIZE.lg * scale}
			/>
			<AudienceFittedText
				text={formatMatchResult(match, t)}
				maxSize="headline"
				maxLineCount={1.2}
				colour={colour}
			/>
			<AudienceText size="hero" colour={colour} isCentred>
				{leading.totalPoints} – {trailing.totalPoints}
			</AudienceText>
			<AudienceText size="label" colour={colour} isCentred>
				{formatResultTeams(match, t)}
			</AudienceText>
		</Slide>
	);
}
