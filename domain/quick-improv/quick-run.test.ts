import { applyCountdownCommand, startCountdown } from "@/domain/timer/countdown";
import type { QuickRun } from "@/models/session";
import { createSessionRecord } from "./quick-run";

const running = startCountdown(30, 0);

function createTestRun(countdown: QuickRun["countdown"]): QuickRun {
	return {
		id: "run-1",
		themeText: "Low tide",
		categoryName: "Sung",
		nature: "compared",
		players: 2,
		startedAt: "2027-01-09T19:00:00.000Z",
		turnIndex: 0,
		playersLabel: "",
		durationsSec: [180],
		alternatesTeams: true,
		countdown,
	};
}

describe("createSessionRecord", () => {
	it("returns a completed record with the id of the run at the deadline", () => {
		expect(createSessionRecord(createTestRun(running), 30_000)).toEqual({
			id: "run-1",
			themeText: "Low tide",
			categoryName: "Sung",
			nature: "compared",
			players: 2,
			startedAt: "2027-01-09T19:00:00.000Z",
			plannedSec: 30,
			actualSec: 30,
			completed: true,
		});
	});

	it("is not completed 1 ms before the deadline", () => {
		const record = createSessionRecord(createTestRun(running), 29_999);

		expect(record).toMatchObject({ actualSec: 29, completed: false });
	});

	it("stops actualSec at a deadline that passed in the background", () => {
		const record = createSessionRecord(createTestRun(running), 3_600_000);

		expect(record).toMatchObject({ actualSec: 30, completed: true });
	});

	it("excludes pauses from actualSec", () => {
		const paused = applyCountdownCommand(running, "pause", 10_000);
		const resumed = applyCountdownCommand(paused, "resume", 100_000);

		expect(createSessionRecord(createTestRun(resumed), 105_000).actualSec).toBe(15);
	});

	it("adds an extension to actualSec and not to plannedSec", () => {
		const extended = applyCountdownCommand(running, "extend", 10_000);

		const record = createSessionRecord(createTestRun(extended), 60_000);

		expect(record).toMatchObject({ plannedSec: 30, actualSec: 60, completed: true });
	});
});
