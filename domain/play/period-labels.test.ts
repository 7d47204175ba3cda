import { createI18n } from "@/i18n/create-i18n";
import { formatPeriodDigits, formatPeriodTimeLeft } from "./period-labels";

const { t } = createI18n("en");

describe("formatPeriodTimeLeft", () => {
	it.each([
		[601, "11\u00a0min left"],
		[1, "1\u00a0min left"],
		[0, "Time is up"],
		[-59, "Time is up"],
		[-125, "2\u00a0min over"],
	])("formats remainingSec %i as %j", (remainingSec, expectedText) => {
		expect(formatPeriodTimeLeft(remainingSec, t)).toBe(expectedText);
	});
});

describe("formatPeriodDigits", () => {
	it.each([
		[680, "11:20"],
		[0, "0:00"],
		[-125, "+2:05"],
		[-86_400, "+99:59"],
	])("formats remainingSec %i as %j", (remainingSec, expectedText) => {
		expect(formatPeriodDigits(remainingSec)).toBe(expectedText);
	});
});
