import { useTranslation } from "react-i18next";
import { useAppStore } from "@/contexts/store-context";
import { isUnplayedCountdown } from "@/domain/timer/countdown";
import { listTurns } from "@/domain/timer/turns";
import type { ButtonAction } from "@/hooks/button-action";
import { type CountdownActions, useCountdownActions } from "@/hooks/timer/use-countdown-actions";
import { useExclusiveCountdown } from "@/hooks/timer/use-exclusive-countdown";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { QuickRun } from "@/models/session";
import {
	controlQuickRun,
	finishQuickRun,
	startQuickRun,
} from "@/store/quick-improv/quick-run-actions";

export function useQuickRunActions(run: QuickRun): CountdownActions {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const countdownActions = useCountdownActions(run.countdown, (command) =>
		controlQuickRun(store, command),
	);

	function discardRun(): void {
		navigation.popTo("QuickImprov");
		finishQuickRun(store);
	}

	const endAction: ButtonAction = isUnplayedCountdown(run.countdown)
		? { label: t("timer.discard"), icon: "close", onPress: discardRun }
		: { label: t("timer.stop"), icon: "stop", onPress: () => finishQuickRun(store) };
	return { ...countdownActions, secondary: [endAction] };
}

/** Returns the action that starts the turn after `run`, or null when `run` is the last. */
export function useNextQuickTurnAction(run: QuickRun): ButtonAction | null {
	const { t } = useTranslation();
	const store = useAppStore();
	const runExclusively = useExclusiveCountdown();
	const turnCount = listTurns(run).length;
	const turnIndex = run.turnIndex + 1;

	if (turnIndex >= turnCount) return null;
	const isSecondTeam = run.nature === "compared" && turnCount === 2;
	return {
		label: isSecondTeam ? t("summary.secondTeam") : t("timer.startTurn", { turn: turnIndex + 1 }),
		icon: "play",
		onPress: () => runExclusively(() => startQuickRun(store, run, turnIndex)),
	};
}
