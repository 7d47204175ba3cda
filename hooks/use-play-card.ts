import { useAppStore } from "@/contexts/store-context";
import { isBlank } from "@/domain/match/queries";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { startCaucus } from "@/store/play-actions";
import { useCardEditor } from "./use-card-editor";
import { useExclusiveCountdown } from "./use-exclusive-countdown";

/** Returns a function that starts the caucus of the revealed card, or opens it for editing if it is blank. */
export function usePlayCard(match: Match): (card: Card) => void {
	const store = useAppStore();
	const runExclusively = useExclusiveCountdown();
	const { openCard } = useCardEditor(match);

	return (card) => {
		if (isBlank(card)) openCard(card);
		else runExclusively(() => startCaucus(store, match.id));
	};
}
