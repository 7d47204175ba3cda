import type { ReactNode } from "react";
import { CompactScoreboard } from "@/components/results/scores/CompactScoreboard";
import { Scoreboard } from "@/components/results/scores/Scoreboard";
import { useBoardMatch } from "@/contexts/board-match-context";
import { useLayout } from "@/hooks/use-layout";

/** The scoreboard, on one line when a short screen stacks it above the card. */
export function BoardScore(): ReactNode {
	const match = useBoardMatch();
	const { isTwoColumn, isShort } = useLayout();
	if (isShort && !isTwoColumn) return <CompactScoreboard match={match} />;
	return <Scoreboard match={match} isFlexible={isTwoColumn} />;
}
