import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatMinutesSeconds } from "@/domain/durations";
import { formatSessionOutcome } from "@/domain/quick-improv/run-labels";
import { createPausedCountdown, getOverrunSec, getTotalMs } from "@/domain/timer/countdown";
import { useCountdownReading } from "@/hooks/timer/use-countdown-reading";
import { usePalette } from "@/hooks/use-palette";
import type { FinishedRun } from "@/store/app-store";
import { DialFace } from "./DialFace";

/** After this long the scene has ended, and the count would only measure the summary's age. */
const MAX_OVERRUN_SEC = 300;

/** The time that a stopped run lasted, or by how much the scene has run over its deadline. */
export function FinishedDial({ finishedRun }: { finishedRun: FinishedRun }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { session, run } = finishedRun;
	const { plannedSec, actualSec, completed } = session;
	const caption = formatSessionOutcome(session, t);
	const overrunSec = useCountdownReading(run.countdown, (countdown, nowMs) => {
		const sinceDeadlineSec = completed ? getOverrunSec(countdown, nowMs) : 0;
		return sinceDeadlineSec > MAX_OVERRUN_SEC ? 0 : sinceDeadlineSec;
	});

	if (completed) {
		return (
			<DialFace
				countdown={createPausedCountdown(plannedSec, 0)}
				colour={palette.error}
				trackColour={palette.error}
				overline={t("summary.played", { duration: formatMinutesSeconds(actualSec) })}
				digits={overrunSec > 0 ? `+${formatMinutesSeconds(overrunSec)}` : undefined}
				digitsColour={palette.error}
				caption={caption}
			/>
		);
	}
	return (
		<DialFace
			countdown={createPausedCountdown(getTotalMs(run.countdown) / 1000, actualSec)}
			colour={palette.primary}
			overline={t("summary.planned", { duration: formatMinutesSeconds(plannedSec) })}
			caption={caption}
		/>
	);
}
