import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AudienceLayout } from "@/components/layout/AudienceLayout";
import { PhaseDial } from "@/components/play/PhaseDial";
import { Scoreboard } from "@/components/results/scores/Scoreboard";
import { ImprovisationHeading } from "@/components/timer/ImprovisationHeading";
import { formatCurrentPeriod, joinDetails } from "@/domain/labels";
import { findRevealedCard } from "@/domain/match-queries";
import { formatPhaseTitle } from "@/domain/play/phase-labels";
import { useAudienceAction } from "@/hooks/play/use-audience-action";
import type { Match } from "@/models/match";

/** Shows the revealed card only: never the deck, and never a referee's note. */
export function MatchAudienceScreen({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const nextAction = useAudienceAction(match);
	const card = findRevealedCard(match);
	const { phase } = match;
	const activity = phase
		? formatPhaseTitle(match, t)
		: card && t(`card.natureTitle.${card.nature}`);

	return (
		<AudienceLayout
			title={joinDetails([formatCurrentPeriod(match, t), activity])}
			nextAction={nextAction}
			scoreboard={<Scoreboard match={match} isFlexible />}
			improvisation={card && <ImprovisationHeading improvisation={card} isForAudience />}
			clock={phase && <PhaseDial match={match} />}
		/>
	);
}
