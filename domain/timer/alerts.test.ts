import type { Countdown } from "@/models/countdown";
import { getCrossedWarningSec, getNextAlert } from "./alerts";
import { applyCountdownCommand, startCountdown } from "./countdown";

const WARN_SEC = [60, 10];

/** Returns the remainingSec of every alert from `nowMs` to the deadline. */
function listAlertsSec(countdown: Countdown, nowMs: number, warnSec = WARN_SEC): number[] {
	const alert = getNextAlert(countdown, warnSec, nowMs);
	if (!alert) return [];
	if (alert.remainingSec === 0) return [0];
	return [alert.remainingSec, ...listAlertsSec(countdown, alert.atMs, warnSec)];
}

describe("getNextAlert", () => {
	it("returns the wall-clock time of the next threshold", () => {
		expect(getNextAlert(startCountdown(180, 5000), WARN_SEC, 7321)).toEqual({
			atMs: 125_000,
			remainingSec: 60,
		});
	});

	it.each([
		[30, [10, 0]],
		[60, [10, 0]],
		[75, [60, 10, 0]],
		[1800, [60, 10, 0]],
	])("alerts a countdown of %i s at %j", (plannedSec, expectedAlertsSec) => {
		expect(listAlertsSec(startCountdown(plannedSec, 0), 0)).toEqual(expectedAlertsSec);
	});

	it("alerts once per threshold when warnSec is unsorted and has duplicates", () => {
		expect(listAlertsSec(startCountdown(120, 0), 0, [10, 60, 10, 30])).toEqual([60, 30, 10, 0]);
	});

	it("alerts only at the deadline when warnSec is empty", () => {
		expect(listAlertsSec(startCountdown(120, 0), 0, [])).toEqual([0]);
	});

	it.each([
		[45, [60, 10, 0]],
		[30, [10, 0]],
		[5, [10, 0]],
	])("after an extension with %i s remaining, alerts at %j", (remainingSec, expectedAlertsSec) => {
		const nowMs = (120 - remainingSec) * 1000;
		const extended = applyCountdownCommand(startCountdown(120, 0), "extend", nowMs);

		expect(listAlertsSec(extended, nowMs)).toEqual(expectedAlertsSec);
	});

	it("skips a threshold that passed in the background", () => {
		expect(listAlertsSec(startCountdown(120, 0), 90_000)).toEqual([10, 0]);
	});

	it("returns the past deadline of an elapsed countdown", () => {
		expect(getNextAlert(startCountdown(120, 0), WARN_SEC, 500_000)).toEqual({
			atMs: 120_000,
			remainingSec: 0,
		});
	});

	it("returns null while paused", () => {
		const paused = applyCountdownCommand(startCountdown(120, 0), "pause", 1000);

		expect(getNextAlert(paused, WARN_SEC, 2000)).toBeNull();
	});
});

describe("getCrossedWarningSec", () => {
	it.each([
		[null, 59_999],
		[60, 60_000],
		[60, 109_999],
		[10, 110_000],
	])("returns %s when nowMs is %i on a 2:00 countdown", (expectedSec, nowMs) => {
		expect(getCrossedWarningSec(startCountdown(120, 0), WARN_SEC, nowMs)).toBe(expectedSec);
	});

	it.each([30, 60])("ignores the 60 s threshold when plannedSec is %i", (plannedSec) => {
		expect(getCrossedWarningSec(startCountdown(plannedSec, 0), WARN_SEC, 5000)).toBeNull();
	});

	it("returns null when an extension raises the remaining time above the threshold", () => {
		const extended = applyCountdownCommand(startCountdown(120, 0), "extend", 75_000);

		expect(getCrossedWarningSec(extended, WARN_SEC, 75_000)).toBeNull();
	});
});
