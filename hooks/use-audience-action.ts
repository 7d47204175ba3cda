import { useTranslation } from "react-i18next";
import { useAppStore } from "@/contexts/store-context";
import { findMatchCountdown } from "@/domain/match/play";
import { findRevealedCard, isBlank, listDeckCards } from "@/domain/match/queries";
import type { Match } from "@/models/match";
import { controlMatchClock, revealCard } from "@/store/play-actions";
import type { ButtonAction } from "./button-action";
import { useAppNavigation } from "./use-app-navigation";
import { usePauseAction } from "./use-pause-action";
import { usePlayCard } from "./use-play-card";
import { useSecondTurnAction } from "./use-second-turn-action";

/** Returns the referee's next step in the audience view, or null when it needs the board. */
export function useAudienceAction(match: Match): ButtonAction | null {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const countdown = findMatchCountdown(match);
	const pauseAction = usePauseAction(countdown, (command) =>
		controlMatchClock(store, match.id, command),
	);
	const secondTurnAction = useSecondTurnAction(match);
	const playCard = usePlayCard(match);
	const card = findRevealedCard(match);

	if (countdown) return pauseAction;
	if (match.phase?.kind === "between_turns") return secondTurnAction;
	if (match.phase)
		return { label: t("play.vote"), icon: "vote-outline", onPress: navigation.goBack };
	if (card)
		return isBlank(card)
			? null
			: { label: t("board.play"), icon: "play", onPress: () => playCard(card) };
	if (listDeckCards(match).length === 0) return null;
	return { label: t("board.reveal"), icon: "cards", onPress: () => revealCard(store, match.id) };
}
