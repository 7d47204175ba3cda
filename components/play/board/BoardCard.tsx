import type { ReactNode } from "react";
import { PeriodFitWarning } from "@/components/play/period/PeriodFitWarning";
import { PressGuard } from "@/components/ui/PressGuard";
import { useBoardMatch } from "@/contexts/board-match-context";
import { findRevealedCard } from "@/domain/match-queries";
import { SPACING } from "@/theme/tokens";
import { Deck } from "./Deck";
import { RevealedCard } from "./RevealedCard";

/** The deck, or the revealed card. */
export function BoardCard(): ReactNode {
	const match = useBoardMatch();
	// While a card is in play the board is hidden, and already holds the deck that follows the vote.
	const card = match.phase ? undefined : findRevealedCard(match);
	return (
		<PressGuard contentId={card?.id} style={{ flexGrow: 1, gap: SPACING.sm }}>
			<PeriodFitWarning match={match} />
			{card ? <RevealedCard key={card.id} match={match} card={card} /> : <Deck match={match} />}
		</PressGuard>
	);
}
