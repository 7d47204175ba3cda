import { useTranslation } from "react-i18next";
import { useAppStore } from "@/contexts/store-context";
import { listRemainingCards } from "@/domain/play/lifecycle";
import type { ButtonAction } from "@/hooks/button-action";
import type { Match } from "@/models/match";
import { tossPuck } from "@/store/play/play-actions";
import { useEndDialogs } from "./use-end-dialogs";

/** Puck toss and End period. `showToss` displays a toss whose result is already stored. */
export function useBoardTools(match: Match, showToss: () => void): ButtonAction[] {
	const { t } = useTranslation();
	const store = useAppStore();
	const matchId = match.id;
	const { confirmEndPeriod } = useEndDialogs(matchId);

	const toss: ButtonAction = {
		label: t("puck.title"),
		icon: "hockey-puck",
		onPress: () => {
			tossPuck(store, matchId);
			showToss();
		},
	};
	// Once no card remains, End period is the primary action.
	if (listRemainingCards(match).length === 0) return [toss];
	return [toss, { label: t("board.endPeriod"), icon: "flag-checkered", onPress: confirmEndPeriod }];
}
