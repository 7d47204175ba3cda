import { useTranslation } from "react-i18next";
import { useAppStore } from "@/contexts/store-context";
import { findRevealedCard, isBlankCard, listDeckCards } from "@/domain/match-queries";
import type { ButtonAction } from "@/hooks/button-action";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";
import { revealCard } from "@/store/play/play-actions";
import { usePlayCard } from "./use-play-card";
import { useTurnActions } from "./use-turn-actions";

/** Returns the referee's next step in the audience view, or null when it needs the board. */
export function useAudienceAction(match: Match): ButtonAction | null {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const turnActions = useTurnActions(match);
	const playCard = usePlayCard(match);
	const card = findRevealedCard(match);

	if (match.phase && match.phase.kind !== "vote") return turnActions.primary;
	if (match.phase)
		return { label: t("play.vote"), icon: "vote-outline", onPress: navigation.goBack };
	if (card)
		return isBlankCard(card)
			? null
			: { label: t("board.play"), icon: "play", onPress: () => playCard(card) };
	if (listDeckCards(match).length === 0) return null;
	return { label: t("board.reveal"), icon: "cards", onPress: () => revealCard(store, match.id) };
}
