import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatMinutesSeconds } from "@/domain/durations";
import { createPausedCountdown } from "@/domain/timer/countdown";
import { usePalette } from "@/hooks/use-palette";
import type { SessionRecord } from "@/models/session";
import { DialFace } from "./DialFace";

/** The time that a session lasted, against its planned duration. */
export function FinishedDial({ session }: { session: SessionRecord }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { plannedSec, actualSec, completed } = session;

	if (completed) {
		return (
			<DialFace
				countdown={createPausedCountdown(plannedSec, 0)}
				colour={palette.error}
				trackColour={palette.error}
				overline={t("summary.played", { duration: formatMinutesSeconds(actualSec) })}
				caption={t("summary.completed")}
			/>
		);
	}
	return (
		<DialFace
			countdown={createPausedCountdown(Math.max(plannedSec, actualSec), actualSec)}
			colour={palette.primary}
			overline={t("summary.planned", { duration: formatMinutesSeconds(plannedSec) })}
			caption={t("summary.stopped")}
		/>
	);
}
