import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CARD_ASPECT_RATIO, CardBackView } from "@/components/programme/card-backs/CardBackView";
import { FittedBox } from "@/components/ui/FittedBox";
import { AppText } from "@/components/ui/text/AppText";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { useLanguage } from "@/contexts/language-context";
import { formatLongDate } from "@/domain/dates";
import { joinDetails } from "@/domain/labels";
import { useLayout } from "@/hooks/use-layout";
import { useTeamFill } from "@/hooks/use-team-fill";
import { joinTexts } from "@/i18n/isolate-text";
import type { Match } from "@/models/match";
import type { Team } from "@/models/team";
import { getTeamTextColour } from "@/theme/team-colours";
import { CORNER, DISPLAY_SIZE, SPACING } from "@/theme/tokens";

/** The share of its free space that the card back takes, so that it does not outweigh the teams. */
const CARD_BACK_SCALE = 0.85;
const MIN_CARD_BACK_HEIGHT = 96;

function TeamBanner({ team }: { team: Team }): ReactNode {
	const { isTablet, gutter } = useLayout();
	const colour = getTeamTextColour(team.colour);
	return (
		<View
			accessible
			style={[
				useTeamFill(team.colour),
				{
					borderRadius: CORNER.lg,
					paddingHorizontal: gutter,
					paddingVertical: isTablet ? SPACING.lg : SPACING.md,
				},
			]}
		>
			<DisplayText fontSize={isTablet ? DISPLAY_SIZE.lg : DISPLAY_SIZE.md} colour={colour}>
				{team.name}
			</DisplayText>
			{team.players.length > 0 && (
				<AppText colour={colour}>{joinTexts(team.players, ", ")}</AppText>
			)}
		</View>
	);
}

/** The match that a programme belongs to, for the side panel. */
export function ProgrammeOverview({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const { isTablet } = useLayout();
	return (
		<View style={{ flexGrow: 1, gap: SPACING.sm }}>
			<View style={{ paddingVertical: SPACING.xs }}>
				<AppText variant="headlineMedium">{formatLongDate(match.date, language)}</AppText>
				<AppText isMuted>
					{joinDetails([t("card.count", { count: match.cards.length }), match.venue])}
				</AppText>
			</View>
			{match.teams.map((team) => (
				<TeamBanner key={team.id} team={team} />
			))}
			{isTablet && (
				<FittedBox aspectRatio={CARD_ASPECT_RATIO} minHeight={MIN_CARD_BACK_HEIGHT}>
					{(height) => (
						<CardBackView
							cardBackId={match.cardBackId}
							width={height * CARD_ASPECT_RATIO * CARD_BACK_SCALE}
						/>
					)}
				</FittedBox>
			)}
		</View>
	);
}
