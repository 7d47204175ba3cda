import { addYears } from "date-fns/addYears";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";
import { setDate } from "date-fns/setDate";
import { setMonth } from "date-fns/setMonth";
import type { Language } from "@/i18n/language";
import { formatDate, toCalendarDate } from "./dates";

export type DatePart = "day" | "month" | "year";

const YEAR_OFFSETS = [-3, -2, -1, 0, 1, 2];
const PATTERNS: Record<DatePart, string> = { day: "EEE d", month: "MMMM", year: "yyyy" };

function listVariants(date: Date, part: DatePart): Date[] {
	if (part === "year") return YEAR_OFFSETS.map((offset) => addYears(date, offset));
	if (part === "month")
		return Array.from({ length: 12 }, (_value, monthIndex) => setMonth(date, monthIndex));
	return Array.from({ length: getDaysInMonth(date) }, (_value, dayIndex) =>
		setDate(date, dayIndex + 1),
	);
}

/** Returns the calendar dates that differ from `calendarDate` in `part`. A day that a month lacks becomes its last. */
export function listDateOptions(
	calendarDate: string,
	part: DatePart,
	language: Language,
): { value: string; label: string }[] {
	return listVariants(parseISO(calendarDate), part).map((date) => ({
		value: toCalendarDate(date.getTime()),
		label: formatDate(date, PATTERNS[part], language),
	}));
}
