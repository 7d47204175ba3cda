import { startCountdown } from "@/domain/timer/countdown";
import type { Match } from "@/models/match";
import { deleteFoul, recordFoul } from "@/store/play/foul-actions";
import {
	endPeriod,
	finishMatch,
	playOvertime,
	reopenMatch,
	reopenPeriod,
	returnToDraft,
} from "@/store/play/lifecycle-actions";
import {
	changeVote,
	controlMatchCountdown,
	discardCard,
	recordVote,
	returnDiscardedCard,
	revealCard,
	swapStartingTeam,
} from "@/store/play/play-actions";
import { deleteMatch } from "@/store/programme/match-actions";
import { deleteCard, moveCard } from "@/store/programme/programme-actions";
import { finishElapsedCountdown } from "@/store/timer/active-countdown";
import {
	createTestCard,
	createTestCards,
	createTestFoul,
	createTestMatch,
	TEST_NOW_MS,
} from "@/test/factories";
import { createMatchStore } from "@/test/launch-store";
import type { AppStore } from "./app-store";
import { undoMatchChange } from "./match-updates";

const BOARD_MATCH = createTestMatch({
	cards: createTestCards([
		{ winnerTeamId: "draw" },
		{ state: "discarded" },
		{ state: "revealed" },
		{},
	]),
	fouls: [createTestFoul()],
});
const VOTE_MATCH: Match = { ...BOARD_MATCH, phase: { kind: "vote" } };
const TURN_MATCH: Match = {
	...BOARD_MATCH,
	phase: { kind: "turn", turnIndex: 0, countdown: startCountdown(180, TEST_NOW_MS) },
};
const SECOND_MATCH_DATA = { matchesById: { "match-2": createTestMatch({ id: "match-2" }) } };

describe.each<[string, Match, (store: AppStore) => void]>([
	["a vote", VOTE_MATCH, (store) => recordVote(store, "match-1", "red")],
	["a foul", BOARD_MATCH, (store) => recordFoul(store, "match-1", createTestFoul())],
	["a discard", BOARD_MATCH, (store) => discardCard(store, "match-1")],
	[
		"a move",
		BOARD_MATCH,
		(store) => moveCard(store, "match-1", createTestCard({ id: "card-3" }), { period: 2 }),
	],
	["a deleted card", BOARD_MATCH, (store) => deleteCard(store, "match-1", "card-4")],
	["the end of a period", BOARD_MATCH, (store) => endPeriod(store, "match-1", "carry_over")],
	["the end of the match", BOARD_MATCH, (store) => finishMatch(store, "match-1")],
	[
		"a reopened period",
		{ ...BOARD_MATCH, currentPeriod: 2 },
		(store) => reopenPeriod(store, "match-1"),
	],
	["a return to draft", createTestMatch(), (store) => returnToDraft(store, "match-1")],
	[
		"the start of overtime",
		{ ...BOARD_MATCH, periods: 1 },
		(store) => playOvertime(store, "match-1"),
	],
	["a changed vote", BOARD_MATCH, (store) => changeVote(store, "match-1", "card-1", "blue")],
	["a deleted foul", BOARD_MATCH, (store) => deleteFoul(store, "match-1", "foul-1")],
	["a returned card", BOARD_MATCH, (store) => returnDiscardedCard(store, "match-1", "card-2")],
])("Undo of %s", (_name, match, runAction) => {
	it("is offered by the notice", () => {
		const { store } = createMatchStore(match);

		runAction(store);

		expect(store.getState().notices).toMatchObject([{ undo: expect.any(Function) }]);
	});

	it("restores the previous match", () => {
		const { store } = createMatchStore(match);
		runAction(store);

		store.getState().notices[0]?.undo?.();

		expect(store.getState().matchesById["match-1"]).toEqual(match);
	});
});

describe("undoMatchChange", () => {
	it("reverts only the latest of two actions, even when called twice", () => {
		const { store } = createMatchStore(VOTE_MATCH);
		recordVote(store, "match-1", "red");
		const matchAfterVote = store.getState().matchesById["match-1"];
		recordFoul(store, "match-1", createTestFoul());

		undoMatchChange(store);
		undoMatchChange(store);

		expect(store.getState().matchesById["match-1"]).toEqual(matchAfterVote);
	});

	it("is no longer offered after the match's next change", () => {
		const { store } = createMatchStore(VOTE_MATCH);
		recordVote(store, "match-1", "red");

		revealCard(store, "match-1");

		expect(store.getState().notices.filter((notice) => notice.undo)).toEqual([]);
	});

	it("is not offered after reopenMatch", () => {
		const { store } = createMatchStore(BOARD_MATCH);
		finishMatch(store, "match-1");

		reopenMatch(store, "match-1");

		expect(store.getState()).toMatchObject({ notices: [], previousMatch: null });
	});

	it("keeps a vote after the match's next change", () => {
		const { store } = createMatchStore(VOTE_MATCH);
		recordVote(store, "match-1", "red");
		revealCard(store, "match-1");

		undoMatchChange(store);

		expect(store.getState().matchesById["match-1"]?.cards.slice(2)).toMatchObject([
			{ winnerTeamId: "red" },
			{ state: "revealed" },
		]);
	});

	it.each<[string, (store: AppStore) => void]>([
		["a repeated vote that changes nothing", (store) => recordVote(store, "match-1", "blue")],
		["a change of another match", (store) => swapStartingTeam(store, "match-2")],
	])("still applies after %s", (_name, runAction) => {
		const { store } = createMatchStore(VOTE_MATCH, SECOND_MATCH_DATA);
		recordVote(store, "match-1", "red");
		runAction(store);

		undoMatchChange(store);

		expect(store.getState().matchesById["match-1"]).toEqual(VOTE_MATCH);
	});

	it("does not restore a deleted match", () => {
		const { store } = createMatchStore(VOTE_MATCH, SECOND_MATCH_DATA);
		recordVote(store, "match-1", "red");
		deleteMatch(store, "match-1");

		undoMatchChange(store);

		expect(Object.keys(store.getState().matchesById)).toEqual(["match-2"]);
	});
});

describe("Undo of a foul called during a turn", () => {
	function createStoreAfterFoul(): AppStore {
		const { store } = createMatchStore(TURN_MATCH);
		recordFoul(store, "match-1", createTestFoul());
		jest.advanceTimersByTime(5000);
		return store;
	}

	it("removes the foul and leaves the countdown running", () => {
		const store = createStoreAfterFoul();

		undoMatchChange(store);

		expect(store.getState().matchesById["match-1"]).toMatchObject({
			fouls: [{ id: "foul-1" }],
			phase: { countdown: { accumulatedMs: 0, resumedAtMs: TEST_NOW_MS } },
		});
	});

	it("does not resume a countdown paused since", () => {
		const store = createStoreAfterFoul();
		controlMatchCountdown(store, "match-1", "pause");

		undoMatchChange(store);

		expect(store.getState().matchesById["match-1"]?.phase).toMatchObject({
			countdown: { accumulatedMs: 5000, resumedAtMs: null },
		});
	});

	it("does not return to a turn that has elapsed since", () => {
		const store = createStoreAfterFoul();
		jest.advanceTimersByTime(175_000);
		finishElapsedCountdown(store, Date.now(), true);

		undoMatchChange(store);

		expect(store.getState().matchesById["match-1"]?.phase).toEqual({ kind: "vote" });
	});
});
