import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useAppState } from "@/contexts/store-context";
import { formatExactDuration } from "@/domain/durations";
import { getCrossedWarningSec } from "@/domain/timer/alerts";
import { isRunning } from "@/domain/timer/countdown";
import { usePalette } from "@/hooks/use-palette";
import type { Countdown } from "@/models/countdown";
import { useCountdownReading } from "./use-countdown-reading";

interface CountdownStatus {
	kind: "running" | "paused" | "warning" | "last_warning";
	colour: string;
	/** null while the countdown runs above every warning. */
	caption: string | null;
}

function formatWarning(thresholdSec: number, t: TFunction): string {
	if (thresholdSec < 60) return t("timer.lastSeconds", { seconds: thresholdSec });
	if (thresholdSec % 60 === 0) return t("timer.lastMinutes", { count: thresholdSec / 60 });
	return t("timer.lessThan", { duration: formatExactDuration(thresholdSec, t) });
}

export function useCountdownStatus(countdown: Countdown, hasWarnings: boolean): CountdownStatus {
	const { t } = useTranslation();
	const palette = usePalette();
	const warnSec = useAppState((state) => state.settings.warnSec);
	const crossedSec = useCountdownReading(countdown, (value, nowMs) =>
		hasWarnings ? getCrossedWarningSec(value, warnSec, nowMs) : null,
	);

	if (!isRunning(countdown)) {
		return { kind: "paused", colour: palette.mutedText, caption: t("timer.paused") };
	}
	if (crossedSec === null) return { kind: "running", colour: palette.primary, caption: null };
	const caption = formatWarning(crossedSec, t);
	return crossedSec === Math.min(...warnSec)
		? { kind: "last_warning", colour: palette.error, caption }
		: { kind: "warning", colour: palette.warning, caption };
}
