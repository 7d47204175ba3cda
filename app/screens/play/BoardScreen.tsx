import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BoardActions } from "@/components/play/board/BoardActions";
import { BoardLayout } from "@/components/play/board/BoardLayout";
import { Deck } from "@/components/play/board/Deck";
import { DeckActions } from "@/components/play/board/DeckActions";
import { MatchHeaderActions } from "@/components/play/board/MatchHeaderActions";
import { RevealedCard } from "@/components/play/board/RevealedCard";
import { RevealedCardActions } from "@/components/play/board/RevealedCardActions";
import { PressGuard } from "@/components/ui/PressGuard";
import { formatCurrentPeriod } from "@/domain/labels";
import { findRevealedCard } from "@/domain/match-queries";
import type { Match } from "@/models/match";
import { SPACING } from "@/theme/tokens";

export function BoardScreen({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const card = findRevealedCard(match);
	return (
		<BoardLayout
			match={match}
			title={formatCurrentPeriod(match, t)}
			subtitle={match.title}
			headerActions={<MatchHeaderActions match={match} />}
			cardActions={
				<PressGuard contentId={card?.id} style={{ gap: SPACING.sm }}>
					{card ? <RevealedCardActions match={match} card={card} /> : <DeckActions match={match} />}
				</PressGuard>
			}
			boardActions={<BoardActions match={match} />}
		>
			<PressGuard contentId={card?.id} style={{ flexGrow: 1 }}>
				{card ? <RevealedCard key={card.id} match={match} card={card} /> : <Deck match={match} />}
			</PressGuard>
		</BoardLayout>
	);
}
