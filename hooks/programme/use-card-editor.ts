import { useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { checkCardLimit } from "@/store/programme/programme-actions";

interface CardEditor {
	openCard: (card: Card) => void;
	/** Shows a notice instead when the match has the maximum card count. */
	openNewCard: (period: number) => void;
}

export function useCardEditor(match: Match): CardEditor {
	const store = useAppStore();
	const navigation = useAppNavigation();
	const matchId = match.id;
	return {
		openCard: ({ id, period }) =>
			navigation.navigate("CardEditor", { matchId, period, cardId: id }),
		openNewCard: (period) => {
			if (checkCardLimit(store, match, 1)) navigation.navigate("CardEditor", { matchId, period });
		},
	};
}
