import { useTranslation } from "react-i18next";
import { useAppStore } from "@/contexts/store-context";
import { findRevealedCard, isBlankCard, listDeckCards } from "@/domain/match-queries";
import { findMatchCountdown } from "@/domain/play/play";
import type { ButtonAction } from "@/hooks/button-action";
import { usePauseAction } from "@/hooks/timer/use-pause-action";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";
import { controlMatchCountdown, revealCard } from "@/store/play/play-actions";
import { useNextTurnAction } from "./use-next-turn-action";
import { usePlayCard } from "./use-play-card";

/** Returns the referee's next step in the audience view, or null when it needs the board. */
export function useAudienceAction(match: Match): ButtonAction | null {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const countdown = findMatchCountdown(match);
	const pauseAction = usePauseAction(countdown, (command) =>
		controlMatchCountdown(store, match.id, command),
	);
	const nextTurnAction = useNextTurnAction(match);
	const playCard = usePlayCard(match);
	const card = findRevealedCard(match);

	if (countdown) return pauseAction;
	if (match.phase?.kind === "between_turns") return nextTurnAction;
	if (match.phase)
		return { label: t("play.vote"), icon: "vote-outline", onPress: navigation.goBack };
	if (card)
		return isBlankCard(card)
			? null
			: { label: t("board.play"), icon: "play", onPress: () => playCard(card) };
	if (listDeckCards(match).length === 0) return null;
	return { label: t("board.reveal"), icon: "cards", onPress: () => revealCard(store, match.id) };
}
