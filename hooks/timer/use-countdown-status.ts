import { useTranslation } from "react-i18next";
import { useAppState } from "@/contexts/store-context";
import { formatExactDuration } from "@/domain/durations";
import { getCrossedWarningSec } from "@/domain/timer/alerts";
import { isRunning } from "@/domain/timer/countdown";
import { usePalette } from "@/hooks/use-palette";
import type { Countdown } from "@/models/countdown";
import { useCountdownReading } from "./use-countdown-reading";

export interface CountdownStatus {
	colour: string;
	/** null while the countdown runs above every warning. */
	caption: string | null;
}

export function useCountdownStatus(countdown: Countdown, hasWarnings: boolean): CountdownStatus {
	const { t } = useTranslation();
	const palette = usePalette();
	const warnSec = useAppState((state) => state.settings.warnSec);
	const crossedSec = useCountdownReading(countdown, (value, nowMs) =>
		hasWarnings ? getCrossedWarningSec(value, warnSec, nowMs) : null,
	);

	if (!isRunning(countdown)) return { colour: palette.mutedText, caption: t("timer.paused") };
	if (crossedSec === null) return { colour: palette.primary, caption: null };

	const colour = crossedSec === Math.min(...warnSec) ? palette.error : palette.warning;
	if (crossedSec < 60) return { colour, caption: t("timer.lastSeconds", { seconds: crossedSec }) };
	if (crossedSec % 60 === 0)
		return { colour, caption: t("timer.lastMinutes", { count: crossedSec / 60 }) };
	return { colour, caption: t("timer.lessThan", { duration: formatExactDuration(crossedSec, t) }) };
}
