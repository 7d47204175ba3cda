import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useAppStore } from "@/contexts/store-context";
import { applyCountdownCommand } from "@/domain/timer/countdown";
import type { ButtonAction } from "@/hooks/button-action";
import { type CountdownActions, useCountdownActions } from "@/hooks/timer/use-countdown-actions";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { PendingRun } from "@/store/app-store";
import {
	cancelPendingRun,
	startPendingRun,
	updatePendingCountdown,
} from "@/store/quick-improv/auto-advance-actions";
import { drawQuickTheme } from "@/store/quick-improv/quick-draw-actions";
import { useQuickScene } from "./use-quick-scene";

/** Also stops the pending run once its pool is empty, since it then has no scene to show or start. */
export function usePendingRunActions({ countdown, continuedRun }: PendingRun): CountdownActions {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const drawnScene = useQuickScene();
	const hasScene = (continuedRun ?? drawnScene) !== null;
	const { primary } = useCountdownActions(countdown, (command) =>
		updatePendingCountdown(store, (value) => applyCountdownCommand(value, command, Date.now())),
	);

	function stopAutoAdvance(): void {
		navigation.popTo("QuickImprov");
		cancelPendingRun(store);
	}

	const handleEmptyPool = useEffectEvent(stopAutoAdvance);
	useEffect(() => {
		if (!hasScene) handleEmptyPool();
	}, [hasScene]);

	const redraw: ButtonAction = {
		label: t("quick.redraw"),
		icon: "dice-multiple",
		onPress: () => drawQuickTheme(store),
	};
	const startNow: ButtonAction = {
		label: t("autoAdvance.startNow"),
		icon: "skip-next",
		onPress: () => startPendingRun(store),
	};
	return {
		primary,
		secondary: [{ label: t("timer.stop"), icon: "stop", onPress: stopAutoAdvance }],
		tools: continuedRun ? [startNow] : [redraw, startNow],
	};
}
