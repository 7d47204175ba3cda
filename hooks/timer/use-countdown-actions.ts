import { useTranslation } from "react-i18next";
import { type CountdownCommand, isRunning } from "@/domain/timer/countdown";
import type { ButtonAction } from "@/hooks/button-action";
import type { Countdown } from "@/models/countdown";

/** The controls of a countdown, whichever screen lays them out. */
export interface CountdownActions {
	/** Pause, Resume, or the start of the next turn. */
	primary: ButtonAction;
	/** Ends the countdown early. */
	secondary: ButtonAction[];
	tools: ButtonAction[];
}

export function useCountdownActions(
	countdown: Countdown | null,
	onCommand: (command: CountdownCommand) => void,
): Omit<CountdownActions, "secondary"> {
	const { t } = useTranslation();
	const actions: Record<CountdownCommand, ButtonAction> = {
		pause: { label: t("timer.pause"), icon: "pause", onPress: () => onCommand("pause") },
		resume: { label: t("timer.resume"), icon: "play", onPress: () => onCommand("resume") },
		extend: {
			label: t("timer.extend"),
			icon: "timer-plus-outline",
			onPress: () => onCommand("extend"),
		},
		reset: { label: t("timer.reset"), icon: "restore", onPress: () => onCommand("reset") },
	};
	return {
		primary: countdown && !isRunning(countdown) ? actions.resume : actions.pause,
		tools: countdown?.plannedSec === null ? [actions.reset] : [actions.extend, actions.reset],
	};
}
