import { useTranslation } from "react-i18next";
import { useAppStore } from "@/contexts/store-context";
import type { ButtonAction } from "@/hooks/button-action";
import { DRAW_VOTE } from "@/models/card";
import type { Team } from "@/models/team";
import { recordVote } from "@/store/play/play-actions";

interface VoteActions {
	createTeamAction: (team: Team) => ButtonAction & { colour: string };
	drawAction: ButtonAction;
}

export function useVoteActions(matchId: string): VoteActions {
	const { t } = useTranslation();
	const store = useAppStore();
	return {
		createTeamAction: (team) => ({
			label: team.name,
			icon: "vote-outline",
			colour: team.colour,
			onPress: () => recordVote(store, matchId, team.id),
		}),
		drawAction: {
			label: t("match.draw"),
			icon: "equal",
			onPress: () => recordVote(store, matchId, DRAW_VOTE),
		},
	};
}
