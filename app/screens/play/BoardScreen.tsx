import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BoardLayout } from "@/components/play/board/BoardLayout";
import { BoardTools } from "@/components/play/board/BoardTools";
import { CardActions } from "@/components/play/board/CardActions";
import { Deck } from "@/components/play/board/Deck";
import { MatchHeaderActions } from "@/components/play/board/MatchHeaderActions";
import { RevealedCard } from "@/components/play/board/RevealedCard";
import { PeriodFitWarning } from "@/components/play/period/PeriodFitWarning";
import { PeriodTimeLeft } from "@/components/play/period/PeriodStatus";
import { PressGuard } from "@/components/ui/PressGuard";
import { formatCurrentPeriod } from "@/domain/labels";
import { findRevealedCard } from "@/domain/match-queries";
import { findPeriodDurationSec } from "@/domain/play/period-countdown";
import { useBoardActions } from "@/hooks/play/use-board-actions";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";
import { SPACING } from "@/theme/tokens";

export function BoardScreen({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const matchId = match.id;
	const actions = useBoardActions(match, () => navigation.navigate("PuckToss", { matchId }));
	// While a card is in play the board is hidden, and already holds the deck that follows the vote.
	const card = match.phase ? undefined : findRevealedCard(match);
	return (
		<BoardLayout
			match={match}
			title={formatCurrentPeriod(match, t)}
			subtitle={
				findPeriodDurationSec(match) === null ? match.title : <PeriodTimeLeft match={match} />
			}
			headerActions={<MatchHeaderActions match={match} />}
			cardActions={
				<PressGuard contentId={card?.id} style={{ gap: SPACING.sm }}>
					<CardActions match={match} actions={actions} />
				</PressGuard>
			}
			boardActions={<BoardTools match={match} tools={actions.tools} />}
		>
			<PressGuard contentId={card?.id} style={{ flexGrow: 1, gap: SPACING.sm }}>
				<PeriodFitWarning match={match} />
				{card ? <RevealedCard key={card.id} match={match} card={card} /> : <Deck match={match} />}
			</PressGuard>
		</BoardLayout>
	);
}
