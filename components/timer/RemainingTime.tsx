import type { ReactNode } from "react";
import { AppIcon } from "@/components/ui/AppIcon";
import { useAppState } from "@/contexts/store-context";
import { isRunning } from "@/domain/timer/countdown";
import { useCountdownStatus } from "@/hooks/timer/use-countdown-status";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { Countdown } from "@/models/countdown";
import { selectIsPreparing } from "@/store/timer/active-countdown";
import { DISPLAY_SIZE } from "@/theme/tokens";
import { CountdownDigits } from "./CountdownDigits";

/** The active countdown on one line. Its icon and colour replace the dial's caption. */
export function RemainingTime({ countdown }: { countdown: Countdown }): ReactNode {
	const isPreparing = useAppState(selectIsPreparing);
	const { colour, caption } = useCountdownStatus(countdown, !isPreparing);
	const runningIcon = caption ? "timer-alert" : "timer-outline";
	useAnnouncement(caption);
	return (
		<>
			<AppIcon name={isRunning(countdown) ? runningIcon : "pause"} colour={colour} />
			<CountdownDigits countdown={countdown} fontSize={DISPLAY_SIZE.md} colour={colour} />
		</>
	);
}
