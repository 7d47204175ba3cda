import { formatMinutesSeconds } from "@/domain/durations";
import { getOverrunSec } from "@/domain/timer/countdown";
import { useCountdownReading } from "@/hooks/timer/use-countdown-reading";
import type { FinishedRun } from "@/store/app-store";

/** After this long the scene has ended, and the count would only measure the summary's age. */
const MAX_OVERRUN_SEC = 300;

/** Returns "+0:12" while the scene runs over its deadline, else undefined. */
export function useOverrunDigits({ run, session }: FinishedRun): string | undefined {
	const overrunSec = useCountdownReading(run.countdown, (countdown, nowMs) => {
		const sinceDeadlineSec = session.completed ? getOverrunSec(countdown, nowMs) : 0;
		return sinceDeadlineSec > MAX_OVERRUN_SEC ? 0 : sinceDeadlineSec;
	});
	return overrunSec > 0 ? `+${formatMinutesSeconds(overrunSec)}` : undefined;
}
