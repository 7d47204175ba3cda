import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { isSameYear } from "date-fns/isSameYear";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import { parseISO } from "date-fns/parseISO";
import type { Language } from "@/i18n/language";

const DATE_LOCALES = { en: enGB, fr };

/** Returns the local calendar date of `timeMs` as YYYY-MM-DD. */
export function toCalendarDate(timeMs: number): string {
	return formatISO(timeMs, { representation: "date" });
}

/** French writes the first day of a month as an ordinal ("1er"). */
function getDayPattern(date: Date, language: Language): string {
	return language === "fr" && date.getDate() === 1 ? "do" : "d";
}

/** Formats `date` with a date-fns `pattern`, starting with a capital. */
export function formatDate(date: Date, pattern: string, language: Language): string {
	const text = format(date, pattern, { locale: DATE_LOCALES[language] });
	return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats a calendar date or a timestamp as "Saturday 9 January 2027". */
export function formatLongDate(isoDate: string, language: Language): string {
	const date = parseISO(isoDate);
	return formatDate(date, `EEEE ${getDayPattern(date, language)} MMMM yyyy`, language);
}

/** Formats a calendar date or a timestamp as "9 Jan 2027". */
export function formatShortDate(isoDate: string, language: Language): string {
	const date = parseISO(isoDate);
	return formatDate(date, `${getDayPattern(date, language)} MMM yyyy`, language);
}

/** Like `formatShortDate`, without the year while the month name is unambiguous: "9 Jan". */
export function formatRecentDate(isoDate: string, nowMs: number, language: Language): string {
	const date = parseISO(isoDate);
	if (differenceInCalendarMonths(nowMs, date) >= 12) return formatShortDate(isoDate, language);
	return formatDate(date, `${getDayPattern(date, language)} MMM`, language);
}

/** Formats a calendar date as "Sat 9 Jan" in the year of `nowMs`, else like `formatShortDate`. */
export function formatWeekdayDate(isoDate: string, nowMs: number, language: Language): string {
	const date = parseISO(isoDate);
	if (!isSameYear(date, nowMs)) return formatShortDate(isoDate, language);
	return formatDate(date, `EEE ${getDayPattern(date, language)} MMM`, language);
}

export function formatTimeOfDay(timestamp: string, language: Language): string {
	return format(parseISO(timestamp), language === "fr" ? "H\u00a0'h'\u00a0mm" : "HH:mm");
}
