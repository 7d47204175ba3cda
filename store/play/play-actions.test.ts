import type { Nature } from "@/models/fields";
import type { AppStore } from "@/store/app-store";
import { finishMatch } from "@/store/play/lifecycle-actions";
import { updateSettings } from "@/store/settings/settings-actions";
import { stopActiveCountdown } from "@/store/timer/active-countdown";
import { startAlertScheduler } from "@/store/timer/alert-scheduler";
import { createTestCard, createTestFoul, TEST_NOW_MS } from "@/test/factories";
import { returnToForeground } from "@/test/fake-clock";
import { createMatchStore, type StoreFixture } from "@/test/launch-store";
import { recordFoul } from "./foul-actions";
import {
	cancelPlay,
	controlMatchCountdown,
	endTimedPhase,
	recordVote,
	revealCard,
	startCaucus,
	startNextTurn,
} from "./play-actions";

const HOUR_MS = 3_600_000;

/** Starts the alert scheduler on a match with one period of one 3:00 card. */
function startOneCardMatch(nature: Nature = "mixed"): StoreFixture {
	const { store, device } = createMatchStore({ periods: 1, cards: [createTestCard({ nature })] });
	startAlertScheduler(store);
	return { store, device };
}

/** Reveals the card, starts its caucus and runs the timers due within `elapsedMs`. */
function playCard(store: AppStore, elapsedMs = 0): void {
	revealCard(store, "match-1");
	startCaucus(store, "match-1");
	jest.advanceTimersByTime(elapsedMs);
}

function getPhase(store: AppStore) {
	return store.getState().matchesById["match-1"]?.phase;
}

describe("a mixed card without user input", () => {
	it.each([
		[29_999, "caucus"],
		[30_000, "turn"],
		[209_999, "turn"],
		[210_000, "vote"],
		[HOUR_MS, "vote"],
	])("is, after %i ms, in phase %s", (elapsedMs, expectedKind) => {
		const { store } = startOneCardMatch();

		playCard(store, elapsedMs);

		expect(getPhase(store)?.kind).toBe(expectedKind);
	});

	it.each([
		[29_999, ["reveal"]],
		[30_000, ["reveal", "caucus"]],
		[150_000, ["reveal", "caucus", "warn"]],
		[HOUR_MS, ["reveal", "caucus", "warn", "warn", "end"]],
	])("has played, after %i ms, the sounds %j", (elapsedMs, expectedSounds) => {
		const { store, device } = startOneCardMatch();

		playCard(store, elapsedMs);

		expect(device.playedSounds).toEqual(expectedSounds);
	});
});

describe("the caucus", () => {
	it("does not end while paused", () => {
		const { store } = startOneCardMatch();
		playCard(store, 10_000);

		controlMatchCountdown(store, "match-1", "pause");
		jest.advanceTimersByTime(HOUR_MS);

		expect(getPhase(store)).toMatchObject({ kind: "caucus", countdown: { accumulatedMs: 10_000 } });
	});

	it("starts the first turn at a deadline that passed in the background", () => {
		const { store, device } = startOneCardMatch();
		playCard(store);

		returnToForeground(device, 50_000);

		expect(getPhase(store)).toMatchObject({
			kind: "turn",
			turnIndex: 0,
			countdown: { resumedAtMs: TEST_NOW_MS + 30_000 },
		});
	});

	it("resumes in the foreground after the system clock was set backwards", () => {
		const { store, device } = startOneCardMatch();
		playCard(store);

		returnToForeground(device, -HOUR_MS);
		jest.advanceTimersByTime(30_000);

		expect(getPhase(store)?.kind).toBe("turn");
	});

	it("plays no stale sound after it and the turn elapsed in the background", () => {
		const { store, device } = startOneCardMatch();
		playCard(store);

		returnToForeground(device, HOUR_MS);
		jest.advanceTimersByTime(HOUR_MS);

		expect(device.playedSounds).toEqual(["reveal"]);
	});

	it("plays no sound after cancelPlay", () => {
		const { store, device } = startOneCardMatch();
		playCard(store, 10_000);

		cancelPlay(store, "match-1");
		jest.advanceTimersByTime(HOUR_MS);

		expect(device.playedSounds).toEqual(["reveal"]);
	});

	it("does not stop the first turn when skipped after its deadline", () => {
		const { store } = startOneCardMatch();
		playCard(store, 30_000);

		endTimedPhase(store, "match-1", "caucus");

		expect(getPhase(store)?.kind).toBe("turn");
	});
});

describe("a compared card", () => {
	it("does not start the second turn automatically", () => {
		const { store } = startOneCardMatch("compared");

		playCard(store, HOUR_MS);

		expect(getPhase(store)).toEqual({ kind: "between_turns", turnIndex: 1 });
	});

	it("leads to the vote when the second turn elapses", () => {
		const { store } = startOneCardMatch("compared");
		playCard(store, HOUR_MS);

		startNextTurn(store, "match-1");
		jest.advanceTimersByTime(180_000);

		expect(getPhase(store)).toEqual({ kind: "vote" });
	});

	it.each([
		["caucus", 0, null],
		["first turn", 30_000, { kind: "between_turns", turnIndex: 1 }],
	])("has no countdown after stopActiveCountdown in its %s", (_name, elapsedMs, expectedPhase) => {
		const { store } = startOneCardMatch("compared");
		playCard(store, elapsedMs);

		stopActiveCountdown(store);

		expect(getPhase(store)).toEqual(expectedPhase);
	});
});

describe("recordVote", () => {
	function playUntilVote(): StoreFixture {
		const { store, device } = startOneCardMatch();
		playCard(store, 210_000);
		device.playedSounds = [];
		device.haptics = [];
		return { store, device };
	}

	it("signals a repeated vote once", () => {
		const { store, device } = playUntilVote();

		recordVote(store, "match-1", "red");
		recordVote(store, "match-1", "red");

		expect(device).toMatchObject({ playedSounds: ["point"], haptics: ["success"] });
	});

	it("creates no SessionRecord", () => {
		const { store } = playUntilVote();

		recordVote(store, "match-1", "red");

		expect(store.getState().sessionsByMonth).toEqual({});
	});

	it("keeps its notice first when its sound fails", async () => {
		const { store, device } = playUntilVote();
		device.shouldRejectSounds = true;

		recordVote(store, "match-1", "red");
		await jest.advanceTimersByTimeAsync(0);

		expect(store.getState().notices).toMatchObject([
			{ messages: [{ key: "vote.won", values: { team: "Red Herrings" } }] },
			{ messages: [{ key: "timer.soundFailed" }] },
		]);
	});
});

describe("match sounds", () => {
	function playWholeMatch(store: AppStore): void {
		playCard(store, 210_000);
		recordVote(store, "match-1", "red");
		recordFoul(store, "match-1", createTestFoul());
		finishMatch(store, "match-1");
	}

	it.each([
		["reveal", "caucus warn warn end point foul period"],
		["caucus", "reveal warn warn end point foul period"],
		["warn", "reveal caucus end point foul period"],
		["end", "reveal caucus warn warn point foul period"],
		["point", "reveal caucus warn warn end foul period"],
		["foul", "reveal caucus warn warn end point period"],
		["period", "reveal caucus warn warn end point foul"],
	] as const)("omit only %s when it is muted", (mutedEvent, expectedSounds) => {
		const { store, device } = startOneCardMatch();
		updateSettings(store, { mutedMatchSounds: [mutedEvent] });

		playWholeMatch(store);

		expect(device.playedSounds.join(" ")).toBe(expectedSounds);
	});

	it("leave one haptic per event when soundOn is false", () => {
		const { store, device } = startOneCardMatch();
		updateSettings(store, { soundOn: false });

		playWholeMatch(store);

		expect(device.playedSounds).toEqual([]);
		expect(device.haptics).toHaveLength(8);
	});
});
