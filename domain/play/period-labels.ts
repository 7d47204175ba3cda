import type { TFunction } from "i18next";
import { formatMinutesSeconds } from "@/domain/durations";

/** A period left running overnight would otherwise overflow its digits. */
const MAX_OVERRUN_SEC = 99 * 60 + 59;

/** Returns "11 min left", rounded up, or "2 min over", rounded down. */
export function formatPeriodTimeLeft(remainingSec: number, t: TFunction): string {
	const minutes = Math.ceil(remainingSec / 60);
	if (minutes === 0) return t("periodCountdown.timeUp");
	return t(minutes > 0 ? "periodCountdown.left" : "periodCountdown.over", {
		minutes: Math.abs(minutes),
	});
}

/** Returns "11:20", or "+2:05" during the overrun. */
export function formatPeriodDigits(remainingSec: number): string {
	if (remainingSec >= 0) return formatMinutesSeconds(remainingSec);
	return `+${formatMinutesSeconds(Math.min(-remainingSec, MAX_OVERRUN_SEC))}`;
}
