import { useTranslation } from "react-i18next";
import { findRevealedCard, isBlankCard } from "@/domain/match-queries";
import { STAR_RANKS } from "@/domain/results/stars";
import type { ButtonAction } from "@/hooks/button-action";
import { useStarMenu } from "@/hooks/results/use-star-menu";
import type { Match } from "@/models/match";
import { useBoardActions } from "./use-board-actions";
import { useBoardTools } from "./use-board-tools";
import { useFoulAction } from "./use-foul-action";
import { useTurnActions } from "./use-turn-actions";
import { useVoteActions } from "./use-vote-actions";

interface StepActions {
	/** null when the step is a choice: the vote, or the stars. */
	primary: ButtonAction | null;
	secondary: ButtonAction[];
	tools: ButtonAction[];
}

interface StepHandlers {
	showToss: () => void;
	showFoulForm: () => void;
	/** Replaces the card editor, which shows the card's note. */
	showThemeForm: () => void;
}

/** Returns the actions that the board, the turn, the vote or the recap offers at the current step. */
export function useStepActions(
	match: Match,
	{ showToss, showFoulForm, showThemeForm }: StepHandlers,
): StepActions {
	const { t } = useTranslation();
	const boardActions = useBoardActions(match);
	const tools = useBoardTools(match, showToss);
	const turnActions = useTurnActions(match);
	const { createTeamAction, drawAction } = useVoteActions(match.id);
	const showStarMenu = useStarMenu(match);
	const foulAction = { ...useFoulAction(match.id), onPress: showFoulForm };

	if (match.status === "finished") {
		const starActions = STAR_RANKS.map(
			(rank, starIndex): ButtonAction => ({
				label: t(`match.star.${rank}`),
				icon: match.stars[starIndex] ? "star" : "star-outline",
				onPress: () => showStarMenu(rank),
			}),
		);
		const hasPlayers = match.teams.some(({ players }) => players.length > 0);
		return { primary: null, secondary: [], tools: hasPlayers ? starActions : [] };
	}
	if (match.phase?.kind === "vote") {
		const secondary = match.teams.map(createTeamAction);
		return { primary: null, secondary, tools: [foulAction, drawAction] };
	}
	if (match.phase) return { ...turnActions, tools: [foulAction, ...turnActions.tools] };

	const { primary, secondary, swap } = boardActions;
	const card = findRevealedCard(match);
	return {
		primary: card && isBlankCard(card) ? { ...primary, onPress: showThemeForm } : primary,
		secondary: secondary.filter(({ isDisabled }) => !isDisabled),
		tools: swap ? [foulAction, ...tools, swap] : [foulAction, ...tools],
	};
}
