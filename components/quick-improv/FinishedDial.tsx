import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DialFace } from "@/components/timer/DialFace";
import { formatMinutesSeconds } from "@/domain/durations";
import { formatSessionOutcome } from "@/domain/quick-improv/run-labels";
import { createPausedCountdown, getTotalMs } from "@/domain/timer/countdown";
import { useOverrunDigits } from "@/hooks/quick-improv/use-overrun-digits";
import { usePalette } from "@/hooks/use-palette";
import type { FinishedRun } from "@/store/app-store";

/** The time that a stopped run lasted, or by how much the scene has run over its deadline. */
export function FinishedDial({ finishedRun }: { finishedRun: FinishedRun }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { session, run } = finishedRun;
	const { plannedSec, actualSec, completed } = session;
	const caption = formatSessionOutcome(session, t);
	const overrunDigits = useOverrunDigits(finishedRun);

	if (completed) {
		return (
			<DialFace
				countdown={createPausedCountdown(plannedSec, 0)}
				colour={palette.error}
				trackColour={palette.error}
				overline={t("summary.played", { duration: formatMinutesSeconds(actualSec) })}
				digits={overrunDigits}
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
