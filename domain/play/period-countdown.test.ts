import type { Match } from "@/models/match";
import { createTestCards, createTestMatch, TEST_NOW_MS } from "@/test/factories";
import { discardCard, revealCard } from "./deck";
import { endPeriod, finishMatch } from "./lifecycle";
import {
	adjustPeriodCountdown,
	controlPeriodCountdown,
	findPeriodDeadlineMs,
	findPeriodRemainingSec,
	resetPeriodCountdown,
} from "./period-countdown";
import { reopenMatch, reopenPeriod } from "./reopen";

const MINUTE_MS = 60_000;
const match = createTestMatch({ periodDurationSec: 1800, cards: createTestCards([{}, {}]) });
const startedMatch = revealCard(match, TEST_NOW_MS);

function getRemainingSecAfter(timedMatch: Match, elapsedMinutes: number): number | null {
	return findPeriodRemainingSec(timedMatch, TEST_NOW_MS + elapsedMinutes * MINUTE_MS);
}

describe("the period countdown", () => {
	it("stays at periodDurationSec before the first reveal", () => {
		expect(getRemainingSecAfter(match, 10)).toBe(1800);
	});

	it("starts at the first reveal", () => {
		expect(getRemainingSecAfter(startedMatch, 10)).toBe(1200);
	});

	it("does not restart at the second reveal", () => {
		const laterMs = TEST_NOW_MS + 5 * MINUTE_MS;

		const secondCardMatch = revealCard(discardCard(startedMatch, laterMs), laterMs);

		expect(getRemainingSecAfter(secondCardMatch, 10)).toBe(1200);
	});

	it.each<[string, Partial<Match>]>([
		["without periodDurationSec", { periodDurationSec: null }],
		["in overtime", { currentPeriod: 4, cards: createTestCards([{ period: 4 }]) }],
	])("does not start %s", (_condition, overrides) => {
		expect(revealCard({ ...match, ...overrides }, TEST_NOW_MS).periodCountdown).toBeNull();
	});

	it("is negative during the overrun", () => {
		expect(getRemainingSecAfter(startedMatch, 32)).toBe(-120);
	});

	it("is cleared by endPeriod", () => {
		expect(endPeriod(startedMatch, "carry_over", TEST_NOW_MS).periodCountdown).toBeNull();
	});

	it("is restored by reopenPeriod, paused at the time of endPeriod", () => {
		const endedMatch = endPeriod(startedMatch, "carry_over", TEST_NOW_MS + 10 * MINUTE_MS);

		expect(getRemainingSecAfter(reopenPeriod(endedMatch), 25)).toBe(1200);
	});

	it("is paused by finishMatch", () => {
		const finishedMatch = finishMatch(startedMatch, TEST_NOW_MS + 10 * MINUTE_MS);

		expect(getRemainingSecAfter(reopenMatch(finishedMatch), 25)).toBe(1200);
	});
});

describe("controlPeriodCountdown", () => {
	it("excludes the time between pause and resume", () => {
		const pausedMatch = controlPeriodCountdown(startedMatch, "pause", TEST_NOW_MS + MINUTE_MS);

		const resumedMatch = controlPeriodCountdown(pausedMatch, "resume", TEST_NOW_MS + 9 * MINUTE_MS);

		expect(getRemainingSecAfter(resumedMatch, 10)).toBe(1680);
	});

	it("pauses during the overrun", () => {
		const pausedMatch = controlPeriodCountdown(startedMatch, "pause", TEST_NOW_MS + 31 * MINUTE_MS);

		expect(getRemainingSecAfter(pausedMatch, 40)).toBe(-60);
	});
});

describe("adjustPeriodCountdown", () => {
	it.each([
		[60, 1260],
		[-60, 1140],
		[900, 1800],
	])("with offsetSec %i changes 1200 s to %i s", (offsetSec, expectedSec) => {
		const nowMs = TEST_NOW_MS + 10 * MINUTE_MS;

		expect(getRemainingSecAfter(adjustPeriodCountdown(startedMatch, offsetSec, nowMs), 10)).toBe(
			expectedSec,
		);
	});

	it("leaves a paused countdown paused", () => {
		const pausedMatch = controlPeriodCountdown(startedMatch, "pause", TEST_NOW_MS);

		expect(getRemainingSecAfter(adjustPeriodCountdown(pausedMatch, -60, TEST_NOW_MS), 10)).toBe(
			1740,
		);
	});
});

describe("resetPeriodCountdown", () => {
	it("returns to periodDurationSec until the next reveal", () => {
		expect(getRemainingSecAfter(resetPeriodCountdown(startedMatch), 300)).toBe(1800);
	});
});

describe("findPeriodDeadlineMs", () => {
	it("follows a change of periodDurationSec", () => {
		expect(findPeriodDeadlineMs({ ...startedMatch, periodDurationSec: 600 })).toBe(
			TEST_NOW_MS + 600_000,
		);
	});

	it("returns null while paused", () => {
		expect(
			findPeriodDeadlineMs(controlPeriodCountdown(startedMatch, "pause", TEST_NOW_MS)),
		).toBeNull();
	});
});
