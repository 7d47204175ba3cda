import {
	formatLongDate,
	formatRecentDate,
	formatShortDate,
	formatTimeOfDay,
	formatWeekdayDate,
	toCalendarDate,
} from "./dates";

describe("toCalendarDate", () => {
	it("returns the local date when the UTC date is a day later", () => {
		expect(toCalendarDate(Date.parse("2027-01-10T02:00:00.000Z"))).toBe("2027-01-09");
	});
});

describe("formatLongDate", () => {
	it.each([
		["2027-01-09", "en", "Saturday 9 January 2027"],
		["2027-01-09", "fr", "Samedi 9 janvier 2027"],
		["2027-08-01", "en", "Sunday 1 August 2027"],
		["2027-08-01", "fr", "Dimanche 1er août 2027"],
	] as const)("formats the calendar date %s in %s", (date, language, expectedText) => {
		expect(formatLongDate(date, language)).toBe(expectedText);
	});

	it("formats a timestamp in the local time zone", () => {
		expect(formatLongDate("2027-01-10T02:00:00.000Z", "en")).toBe("Saturday 9 January 2027");
	});
});

describe("formatRecentDate", () => {
	it.each([
		["2027-01-03", "3 Jan"],
		["2026-02-20", "20 Feb"],
		["2026-01-20", "20 Jan 2026"],
	])("formats %s as %s in January 2027", (date, expectedText) => {
		expect(formatRecentDate(date, Date.parse("2027-01-09T19:00:00.000Z"), "en")).toBe(expectedText);
	});
});

describe("formatShortDate", () => {
	it.each([
		["2027-01-09", "en", "9 Jan 2027"],
		["2027-01-09", "fr", "9 janv. 2027"],
		["2027-01-01", "fr", "1er janv. 2027"],
	] as const)("formats %s in %s", (date, language, expectedText) => {
		expect(formatShortDate(date, language)).toBe(expectedText);
	});
});

describe("formatTimeOfDay", () => {
	it.each([
		["en", "09:05"],
		["fr", "9\u00a0h\u00a005"],
	] as const)("formats the local time in %s", (language, expectedText) => {
		expect(formatTimeOfDay("2027-01-09T14:05:00.000Z", language)).toBe(expectedText);
	});
});

describe("formatWeekdayDate in 2027", () => {
	it.each([
		["2027-01-16", "en", "Sat 16 Jan"],
		["2027-08-01", "fr", "Dim. 1er août"],
		["2028-01-15", "en", "15 Jan 2028"],
	] as const)("formats %s in %s", (date, language, expectedText) => {
		expect(formatWeekdayDate(date, Date.parse("2027-01-09T12:00:00Z"), language)).toBe(
			expectedText,
		);
	});
});
