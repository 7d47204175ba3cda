import { useTranslation } from "react-i18next";
import { type CountdownCommand, isRunning } from "@/domain/timer/countdown";
import type { Countdown } from "@/models/countdown";
import type { ButtonAction } from "./button-action";
import { usePressGuard } from "./use-press-guard";

/** Returns Resume for a paused countdown, and Pause otherwise. */
export function usePauseAction(
	countdown: Countdown | null | undefined,
	onCommand: (command: CountdownCommand) => void,
): ButtonAction {
	const { t } = useTranslation();
	const isPaused = countdown ? !isRunning(countdown) : false;
	usePressGuard(isPaused);

	return isPaused
		? { label: t("timer.resume"), icon: "play", onPress: () => onCommand("resume") }
		: { label: t("timer.pause"), icon: "pause", onPress: () => onCommand("pause") };
}
