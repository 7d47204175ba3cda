import { useAppStore } from "@/contexts/store-context";
import { canAddCard } from "@/domain/programme/programme";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Card } from "@/models/card";
import { MAX_COUNT } from "@/models/limits";
import type { Match } from "@/models/match";
import { showNotice } from "@/store/notices";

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
			if (canAddCard(match)) navigation.navigate("CardEditor", { matchId, period });
			else
				showNotice(store, {
					messages: [{ key: "programme.cardLimit", values: { maximum: MAX_COUNT.cardsPerMatch } }],
				});
		},
	};
}
