import { useTranslation } from "react-i18next";
import { type CountdownCommand, isRunning } from "@/domain/timer/countdown";
import type { ButtonAction } from "@/hooks/button-action";
import type { Countdown } from "@/models/countdown";

/** Returns Resume for a paused countdown, and Pause otherwise. */
export function usePauseAction(
	countdown: Countdown | null | undefined,
	onCommand: (command: CountdownCommand) => void,
): ButtonAction {
	const { t } = useTranslation();
	const isPaused = countdown ? !isRunning(countdown) : false;

	return isPaused
		? { label: t("timer.resume"), icon: "play", onPress: () => onCommand("resume") }
		: { label: t("timer.pause"), icon: "pause", onPress: () => onCommand("pause") };
}
