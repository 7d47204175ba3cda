import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatClock } from "@/domain/format/durations";
import { createPausedCountdown } from "@/domain/timer/countdown";
import { usePalette } from "@/hooks/use-palette";
import type { SessionRecord } from "@/models/session";
import { DialFace } from "./DialFace";

/** The time that a session lasted, against its planned duration. */
export function FinishedDial({ session }: { session: SessionRecord }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { plannedSec, actualSec, completed } = session;
	return (
		<DialFace
			countdown={createPausedCountdown(Math.max(plannedSec, actualSec), actualSec)}
			colour={completed ? palette.error : palette.primary}
			overline={t("summary.planned", { duration: formatClock(plannedSec) })}
			caption={t(completed ? "summary.completed" : "summary.stopped")}
		/>
	);
}
