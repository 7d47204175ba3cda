import type { TFunction } from "i18next";

/** Formats seconds as m:ss: 185 is "3:05". */
export function formatMinutesSeconds(totalSec: number): string {
	const seconds = String(totalSec % 60).padStart(2, "0");
	return `${Math.floor(totalSec / 60)}:${seconds}`;
}

/** Formats seconds with units: "45 s", "2 min" or "1 min 30 s". */
export function formatExactDuration(totalSec: number, t: TFunction): string {
	const minutes = Math.floor(totalSec / 60);
	const seconds = totalSec % 60;
	if (minutes === 0) return t("units.seconds", { seconds });
	return t(seconds === 0 ? "units.minutes" : "units.minutesSeconds", { minutes, seconds });
}

/** Rounds up to whole minutes: "17 min" or "1 h 05". */
export function formatRoundedDuration(totalSec: number, t: TFunction): string {
	const minutes = Math.ceil(totalSec / 60);
	if (minutes < 60) return t("units.minutes", { minutes });
	return t("units.hoursMinutes", {
		hours: Math.floor(minutes / 60),
		minutes: String(minutes % 60).padStart(2, "0"),
	});
}
