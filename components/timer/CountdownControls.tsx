import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { TileRow } from "@/components/ui/TileRow";
import type { CountdownCommand } from "@/domain/timer/countdown";
import type { ButtonAction } from "@/hooks/button-action";
import { usePauseAction } from "@/hooks/timer/use-pause-action";
import type { Countdown } from "@/models/countdown";

interface CountdownControlsProps {
	countdown: Countdown;
	onCommand: (command: CountdownCommand) => void;
	/** Ends the countdown early: Stop, or Skip for a caucus. */
	endAction: ButtonAction;
	extraActions?: ButtonAction[];
}

export function CountdownControls({
	countdown,
	onCommand,
	endAction,
	extraActions = [],
}: CountdownControlsProps): ReactNode {
	const { t } = useTranslation();
	const pauseAction = usePauseAction(countdown, onCommand);
	return (
		<>
			<ButtonRow
				buttons={[
					{ ...endAction, isGuarded: true },
					{ ...pauseAction, variant: "filled", isGuarded: true },
				]}
			/>
			<TileRow
				actions={[
					...extraActions,
					{
						label: t("timer.extend"),
						icon: "timer-plus-outline",
						onPress: () => onCommand("extend"),
					},
					{ label: t("timer.reset"), icon: "restore", onPress: () => onCommand("reset") },
				]}
			/>
		</>
	);
}
