import { useTranslation } from "react-i18next";
import { useAppStore } from "@/contexts/store-context";
import { findMatchCountdown, findPlayingTeam, getTurnIndex } from "@/domain/play/play";
import type { ButtonAction } from "@/hooks/button-action";
import { type CountdownActions, useCountdownActions } from "@/hooks/timer/use-countdown-actions";
import { useExclusiveCountdown } from "@/hooks/timer/use-exclusive-countdown";
import type { Match } from "@/models/match";
import { controlMatchCountdown, endTimedPhase, startNextTurn } from "@/store/play/play-actions";

/** The controls of the caucus, of a turn, and of the wait between two turns. */
export function useTurnActions(match: Match): CountdownActions {
	const { t } = useTranslation();
	const store = useAppStore();
	const runExclusively = useExclusiveCountdown();
	const countdownActions = useCountdownActions(findMatchCountdown(match), (command) =>
		controlMatchCountdown(store, match.id, command),
	);

	if (match.phase?.kind === "between_turns") {
		const team = findPlayingTeam(match);
		const primary: ButtonAction = {
			label: team
				? t("play.startTeam", { team: team.name })
				: t("timer.startTurn", { turn: getTurnIndex(match) + 1 }),
			icon: "play",
			onPress: () => runExclusively(() => startNextTurn(store, match.id)),
		};
		return { primary, secondary: [], tools: [] };
	}
	const endAction: ButtonAction =
		match.phase?.kind === "caucus"
			? {
					label: t("play.skip"),
					icon: "skip-next",
					onPress: () => endTimedPhase(store, match.id, "caucus"),
				}
			: {
					label: t("timer.stop"),
					icon: "stop",
					onPress: () => endTimedPhase(store, match.id, "turn"),
				};
	return { ...countdownActions, secondary: [endAction] };
}
