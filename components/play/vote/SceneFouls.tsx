import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ViewProps } from "react-native";
import { ColourMark } from "@/components/ui/ColourMark";
import { Panel } from "@/components/ui/Panel";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { joinDetails } from "@/domain/labels";
import { getOpponent, getTeam } from "@/domain/match-queries";
import { formatOffender } from "@/domain/play/foul-labels";
import { type FoulOutcome, listCardFoulOutcomes } from "@/domain/play/fouls";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { SPACING } from "@/theme/tokens";

function SceneFoulRow({ match, outcome }: { match: Match; outcome: FoulOutcome }): ReactNode {
	const { t } = useTranslation();
	const { isTablet } = useLayout();
	const { foul, countsAsMajor, penaltyPoints, causesExpulsion } = outcome;
	const opponent = getOpponent(match, foul.teamId);
	const consequences = [
		countsAsMajor && t("foul.major"),
		penaltyPoints > 0 && t("match.pointsTo", { points: penaltyPoints, team: opponent.name }),
		causesExpulsion && t("foul.expelledMark"),
	];
	return (
		<Row accessible>
			<ColourMark shape="stripe" colour={getTeam(match, foul.teamId).colour} />
			<AppText variant={isTablet ? "titleLarge" : "titleSmall"} style={{ flex: 1 }}>
				{joinDetails([t(`foulTypes.${foul.type}`), formatOffender(match, foul)])}
			</AppText>
			<AppText
				variant={isTablet ? "bodyLarge" : "bodyMedium"}
				isMuted
				style={{ maxWidth: "45%", textAlign: "right" }}
			>
				{consequences.filter(Boolean).join("\n")}
			</AppText>
		</Row>
	);
}

interface SceneFoulsProps extends Pick<ViewProps, "style"> {
	match: Match;
	card: Card;
}

/** The fouls of the card in play, which the referee announces before the vote. */
export function SceneFouls({ match, card, style }: SceneFoulsProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const outcomes = listCardFoulOutcomes(match, card);

	if (outcomes.length === 0) return null;
	return (
		<Panel style={[{ gap: SPACING.sm, paddingVertical: SPACING.md }, style]}>
			<AppText role="heading" variant="labelMedium" colour={palette.warning}>
				{t("vote.announceFirst")}
			</AppText>
			{outcomes.map((outcome) => (
				<SceneFoulRow key={outcome.foul.id} match={match} outcome={outcome} />
			))}
		</Panel>
	);
}
