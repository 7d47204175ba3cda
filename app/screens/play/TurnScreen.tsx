import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MainPaneLayout } from "@/components/layout/MainPaneLayout";
import { MatchHeaderActions } from "@/components/play/board/MatchHeaderActions";
import { ImprovisationHeading } from "@/components/play/ImprovisationHeading";
import { PhaseDial } from "@/components/play/PhaseDial";
import { PeriodStatus } from "@/components/play/period/PeriodStatus";
import { TurnControls } from "@/components/play/TurnControls";
import { CompactScoreboard } from "@/components/results/scores/CompactScoreboard";
import { Scoreboard } from "@/components/results/scores/Scoreboard";
import { formatPhaseTitle } from "@/domain/play/phase-labels";
import { useLayout } from "@/hooks/use-layout";
import type { Card } from "@/models/card";
import type { Match, PlayPhase } from "@/models/match";

interface TurnScreenProps {
	match: Match;
	card: Card;
	phase: PlayPhase;
}

/** The caucus, each turn, and the wait between two turns. */
export function TurnScreen({ match, card, phase }: TurnScreenProps): ReactNode {
	const { t } = useTranslation();
	const { isTablet } = useLayout();
	return (
		<MainPaneLayout
			title={formatPhaseTitle(match, t)}
			subtitle={<PeriodStatus match={match} />}
			headerActions={<MatchHeaderActions match={match} />}
			showsCountdown
			above={isTablet ? <Scoreboard match={match} /> : <CompactScoreboard match={match} />}
			heading={<ImprovisationHeading improvisation={card} />}
			// The key cancels a press that began in the previous phase.
			footer={<TurnControls key={phase.kind} match={match} />}
		>
			<PhaseDial match={match} />
		</MainPaneLayout>
	);
}
