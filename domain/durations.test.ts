import { createI18n } from "@/i18n/create-i18n";
import { formatExactDuration, formatMinutesSeconds, formatRoundedDuration } from "./durations";

const { t } = createI18n("en");

describe("formatMinutesSeconds", () => {
	it.each([
		[0, "0:00"],
		[59, "0:59"],
		[185, "3:05"],
		[1800, "30:00"],
	])("formats %i s as %s", (totalSec, expectedText) => {
		expect(formatMinutesSeconds(totalSec)).toBe(expectedText);
	});
});

describe("formatExactDuration", () => {
	it.each([
		[45, "45\u00a0s"],
		[120, "2\u00a0min"],
		[90, "1\u00a0min 30\u00a0s"],
	])("formats %i s as %s", (totalSec, expectedText) => {
		expect(formatExactDuration(totalSec, t)).toBe(expectedText);
	});
});

describe("formatRoundedDuration", () => {
	it.each([
		[0, "0\u00a0min"],
		[975, "17\u00a0min"],
		[3555, "1\u00a0h\u00a000"],
		[3900, "1\u00a0h\u00a005"],
	])("formats %i s as %s", (totalSec, expectedText) => {
		expect(formatRoundedDuration(totalSec, t)).toBe(expectedText);
	});
});
