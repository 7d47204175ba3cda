import {
	applyCountdownCommand,
	type CountdownCommand,
	getDeadlineMs,
	getDisplayedSec,
	getElapsedMs,
	getOverrunSec,
	isRunning,
	isUnplayedCountdown,
	resumeStalledCountdown,
	shiftCountdown,
	startCountdown,
} from "./countdown";

const running = startCountdown(120, 0);
const paused = applyCountdownCommand(running, "pause", 20_000);

describe("getDisplayedSec", () => {
	it.each([
		[120, 0],
		[120, 999],
		[119, 1000],
		[60, 60_000],
		[1, 119_999],
		[0, 120_000],
		[0, 86_400_000],
	])("returns %i when nowMs is %i on a 2:00 countdown", (expectedSec, nowMs) => {
		expect(getDisplayedSec(running, nowMs)).toBe(expectedSec);
	});

	it("returns the full duration when the system clock was set before the start", () => {
		expect(getDisplayedSec(running, -3_600_000)).toBe(120);
	});
});

describe("getElapsedMs", () => {
	it("stops at the deadline", () => {
		expect(getElapsedMs(running, 500_000)).toBe(120_000);
	});

	it("keeps the time before a pause when the system clock was set backwards", () => {
		const resumed = applyCountdownCommand(paused, "resume", 50_000);

		expect(getElapsedMs(resumed, -3_600_000)).toBe(20_000);
	});
});

describe("getDeadlineMs", () => {
	it("returns the start time plus plannedSec", () => {
		expect(getDeadlineMs(startCountdown(30, 5000))).toBe(35_000);
	});

	it("returns null while paused", () => {
		expect(getDeadlineMs(paused)).toBeNull();
	});
});

describe("applyCountdownCommand", () => {
	it("keeps the remaining time on pause", () => {
		expect(getDisplayedSec(paused, 900_000)).toBe(100);
	});

	it("ignores a second pause", () => {
		expect(applyCountdownCommand(paused, "pause", 50_000)).toBe(paused);
	});

	it("moves the deadline by the length of the pause on resume", () => {
		expect(getDeadlineMs(applyCountdownCommand(paused, "resume", 50_000))).toBe(150_000);
	});

	it("ignores resume while running", () => {
		expect(applyCountdownCommand(running, "resume", 50_000)).toBe(running);
	});

	it("adds 30 s on extend without changing plannedSec", () => {
		const extended = applyCountdownCommand(running, "extend", 100_000);

		expect(getDisplayedSec(extended, 100_000)).toBe(50);
		expect(extended.plannedSec).toBe(120);
	});

	it("stays paused on extend", () => {
		const extended = applyCountdownCommand(paused, "extend", 30_000);

		expect(getDisplayedSec(extended, 900_000)).toBe(130);
	});

	it("returns to plannedSec, paused, on reset", () => {
		const extended = applyCountdownCommand(running, "extend", 10_000);

		const reset = applyCountdownCommand(extended, "reset", 50_000);

		expect(isRunning(reset)).toBe(false);
		expect(getDisplayedSec(reset, 900_000)).toBe(120);
	});

	it.each<CountdownCommand>(["pause", "resume", "extend", "reset"])(
		"ignores %s at the deadline",
		(command) => {
			expect(applyCountdownCommand(running, command, 120_000)).toBe(running);
		},
	);
});

describe("an untimed countdown", () => {
	it("displays its elapsed seconds, rounded down", () => {
		expect(getDisplayedSec(startCountdown(null, 0), 61_999)).toBe(61);
	});
});

describe("getOverrunSec", () => {
	it.each([
		[0, 60_000],
		[0, 120_999],
		[12, 132_000],
	])("returns %i when nowMs is %i on a 2:00 countdown", (expectedSec, nowMs) => {
		expect(getOverrunSec(running, nowMs)).toBe(expectedSec);
	});
});

describe("isUnplayedCountdown", () => {
	it.each([
		[true, 999],
		[false, 1000],
	])("returns %s after a pause at %i ms", (expected, nowMs) => {
		expect(isUnplayedCountdown(applyCountdownCommand(running, "pause", nowMs))).toBe(expected);
	});

	it("returns false while running", () => {
		expect(isUnplayedCountdown(running)).toBe(false);
	});
});

describe("shiftCountdown", () => {
	it("moves the deadline by offsetMs", () => {
		expect(getDeadlineMs(shiftCountdown(running, -5000))).toBe(115_000);
	});

	it("returns a paused countdown unchanged", () => {
		expect(shiftCountdown(paused, -5000)).toBe(paused);
	});
});

describe("resumeStalledCountdown", () => {
	it("counts from nowMs when nowMs precedes the start", () => {
		expect(getDeadlineMs(resumeStalledCountdown(running, -50_000))).toBe(70_000);
	});

	it("returns the countdown unchanged when nowMs follows the start", () => {
		expect(resumeStalledCountdown(running, 50_000)).toBe(running);
	});
});
