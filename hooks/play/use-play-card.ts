import { useAppStore } from "@/contexts/store-context";
import { isBlankCard } from "@/domain/match-queries";
import { useCardEditor } from "@/hooks/programme/use-card-editor";
import { useExclusiveCountdown } from "@/hooks/timer/use-exclusive-countdown";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { startCaucus } from "@/store/play/play-actions";

/** Returns a function that starts the caucus of the revealed card, or opens it for editing if it is blank. */
export function usePlayCard(match: Match): (card: Card) => void {
	const store = useAppStore();
	const runExclusively = useExclusiveCountdown();
	const { openCard } = useCardEditor(match);
	const matchId = match.id;

	return (card) => {
		if (isBlankCard(card)) openCard(card);
		else runExclusively(() => startCaucus(store, matchId));
	};
}
