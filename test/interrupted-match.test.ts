import { calculateScores } from "@/domain/results/scores";
import { BLANK_CARD_CONTENT } from "@/models/card";
import type { FoulInput } from "@/models/foul";
import { type Match, matchSetupSchema } from "@/models/match";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import type { AppStore } from "@/store/app-store";
import { undoMatchChange } from "@/store/match-updates";
import { saveChanges, startPersistence } from "@/store/persistence";
import * as foulActions from "@/store/play/foul-actions";
import * as lifecycleActions from "@/store/play/lifecycle-actions";
import * as playActions from "@/store/play/play-actions";
import * as matchActions from "@/store/programme/match-actions";
import * as programmeActions from "@/store/programme/programme-actions";
import * as starActions from "@/store/results/star-actions";
import { startAlertScheduler } from "@/store/timer/alert-scheduler";
import { createTestMatch, createTestThemes, TEST_NOW_MS } from "./factories";
import { createTestStore } from "./launch-store";
import { loadAfterWrites } from "./load-after-writes";

const SETUP = matchSetupSchema.parse(createTestMatch({ periods: 2, perPeriod: 3 }));
const FOUL: FoulInput = {
	teamId: "red",
	playerName: "Noor",
	type: "cliche",
	isMajor: false,
	note: "Œillade 🎭",
};
const CONTENT = { ...BLANK_CARD_CONTENT, players: 2, durationsSec: [60], note: "Dim the lights" };

/** The state after one action. */
interface Checkpoint {
	match: Match | undefined;
	writeCount: number;
	hasSaveFailed: boolean;
}

/** Plays a match that Red Herrings win 3–2 in overtime, and yields after each action. */
function* runMatchActions(store: AppStore): Generator<void> {
	const matchId = matchActions.createMatch(store, SETUP);
	yield;

	function getCard(cardIndex: number) {
		const card = store.getState().matchesById[matchId]?.cards[cardIndex];
		if (!card) throw new RangeError(`cardIndex ${cardIndex} is not in the match`);
		return card;
	}

	function getLastFoulId(): string {
		return store.getState().matchesById[matchId]?.fouls.at(-1)?.id ?? "";
	}

	function* voteWithoutTimer(winnerTeamId: string): Generator<void> {
		yield playActions.revealCard(store, matchId);
		yield playActions.skipToVote(store, matchId);
		yield playActions.recordVote(store, matchId, winnerTeamId);
	}

	const [redId = "", blueId = ""] =
		store.getState().matchesById[matchId]?.teams.map(({ id }) => id) ?? [];
	const redFoul = { ...FOUL, teamId: redId };
	const blueFoul = { ...FOUL, teamId: blueId, playerName: null };

	yield programmeActions.editCard(store, matchId, getCard(0).id, {
		...CONTENT,
		nature: "compared",
		themeText: "Low tide",
	});
	yield programmeActions.redrawCard(store, matchId, getCard(1));
	yield programmeActions.deleteCard(store, matchId, getCard(5).id);
	yield programmeActions.addCard(
		store,
		matchId,
		{ ...CONTENT, nature: "mixed", themeText: "Encore" },
		1,
	);
	yield lifecycleActions.startMatch(store, matchId);

	// Period 1 ends 1–1: a vote for red, and a point to blue for three fouls.
	yield playActions.tossPuck(store, matchId);
	yield playActions.revealCard(store, matchId);
	yield playActions.swapStartingTeam(store, matchId);
	yield playActions.startCaucus(store, matchId);
	yield foulActions.recordFoul(store, matchId, redFoul);
	yield jest.advanceTimersByTime(30_000);
	yield playActions.controlMatchCountdown(store, matchId, "pause");
	yield playActions.controlMatchCountdown(store, matchId, "extend");
	yield playActions.controlMatchCountdown(store, matchId, "resume");
	yield jest.advanceTimersByTime(90_000);
	yield playActions.startNextTurn(store, matchId);
	yield foulActions.recordFoul(store, matchId, redFoul);
	yield playActions.endTimedPhase(store, matchId, "turn");
	yield playActions.recordVote(store, matchId, blueId);
	yield undoMatchChange(store);
	yield playActions.recordVote(store, matchId, redId);
	yield foulActions.recordFoul(store, matchId, blueFoul);
	yield foulActions.editFoul(store, matchId, getLastFoulId(), { ...redFoul, period: 1 });
	yield playActions.revealCard(store, matchId);
	yield playActions.startCaucus(store, matchId);
	yield playActions.cancelPlay(store, matchId);
	yield playActions.discardCard(store, matchId);
	yield playActions.returnDiscardedCard(store, matchId, getCard(1).id);
	yield programmeActions.moveCard(store, matchId, getCard(1), { period: 2 });
	yield lifecycleActions.endPeriod(store, matchId, "carry_over");

	// Period 2 ends 1–1, after the correction of its first vote.
	yield* voteWithoutTimer(redId);
	yield* voteWithoutTimer(redId);
	yield foulActions.recordFoul(store, matchId, blueFoul);
	yield foulActions.deleteFoul(store, matchId, getLastFoulId());
	yield matchActions.applySetup(store, matchId, { ...SETUP, venue: "The Attic" }, [[], []]);
	yield lifecycleActions.editMatchRules(store, matchId, {
		...DEFAULT_MATCH_RULES,
		majorFoulsOn: true,
	});
	yield lifecycleActions.finishMatch(store, matchId);
	yield lifecycleActions.reopenMatch(store, matchId);
	yield playActions.changeVote(store, matchId, getCard(1).id, blueId);

	yield lifecycleActions.playOvertime(store, matchId);
	yield* voteWithoutTimer("draw");
	yield lifecycleActions.playOvertime(store, matchId);
	yield* voteWithoutTimer(redId);
	yield lifecycleActions.finishMatch(store, matchId);
	yield starActions.awardStar(store, matchId, 0, { teamId: blueId, playerName: "Priya" });
}

/** Runs every action with persistence on. The writes of the actions that `isRejected` selects fail. */
async function playMatch(isRejected: (actionIndex: number) => boolean = () => false) {
	const { store, device } = createTestStore({ themes: createTestThemes(20) });
	await saveChanges(store);
	startPersistence(store);
	startAlertScheduler(store);

	const checkpoints: Checkpoint[] = [];
	device.storage.shouldRejectWrite = () => isRejected(checkpoints.length);
	for (const _action of runMatchActions(store)) {
		await jest.advanceTimersByTimeAsync(0);
		const { matchesById, hasSaveFailed } = store.getState();
		const [match] = Object.values(matchesById);
		checkpoints.push({ match, hasSaveFailed, writeCount: device.storage.writes.length });
	}
	return { store, storage: device.storage, checkpoints };
}

describe("a whole match", () => {
	it("makes exactly one write per action", async () => {
		const { checkpoints } = await playMatch();

		// The first write is the theme bank's.
		expect(checkpoints.map(({ writeCount }) => writeCount - 1)).toEqual(
			Array.from({ length: 54 }, (_value, actionIndex) => actionIndex + 1),
		);
	});

	it("loads, after each write, as it was after the action that made the write", async () => {
		const { storage, checkpoints } = await playMatch();

		for (const { match, writeCount } of checkpoints) {
			expect(await loadAfterWrites(storage.writes.slice(0, writeCount))).toEqual({
				matches: [match],
				problems: [],
			});
		}
	});

	it("loads, after the last write, with every point", async () => {
		const { storage } = await playMatch();

		const { matches } = await loadAfterWrites(storage.writes);

		expect(matches.flatMap(calculateScores)).toMatchObject([
			{ periodPoints: [1, 1, 1], foulTotal: 3 },
			{ periodPoints: [1, 1, 0], foulTotal: 0 },
		]);
	});
});

describe.each<[string, (actionIndex: number) => boolean]>([
	["every odd action", (actionIndex) => actionIndex % 2 === 1],
	["every even action but the first", (actionIndex) => actionIndex > 0 && actionIndex % 2 === 0],
	["20 consecutive actions", (actionIndex) => actionIndex >= 10 && actionIndex < 30],
])("a whole match with the writes of %s rejected", (_name, isRejected) => {
	it("loads, after each action, as it was after the latest accepted write", async () => {
		const { storage, checkpoints } = await playMatch(isRejected);

		let expectedMatch: Match | undefined;
		for (const [actionIndex, { match, writeCount }] of checkpoints.entries()) {
			if (!isRejected(actionIndex)) expectedMatch = match;
			expect(await loadAfterWrites(storage.writes.slice(0, writeCount))).toEqual({
				matches: [expectedMatch],
				problems: [],
			});
		}
	});

	it("has hasSaveFailed set exactly while an action is not stored", async () => {
		const { checkpoints } = await playMatch(isRejected);

		expect(checkpoints.map(({ hasSaveFailed }) => hasSaveFailed)).toEqual(
			checkpoints.map((_checkpoint, actionIndex) => isRejected(actionIndex)),
		);
	});

	it("has the same states in memory as without rejections", async () => {
		const { checkpoints: expectedCheckpoints } = await playMatch();
		jest.setSystemTime(TEST_NOW_MS);

		const { checkpoints } = await playMatch(isRejected);

		expect(checkpoints.map(({ match }) => match)).toEqual(
			expectedCheckpoints.map(({ match }) => match),
		);
	});
});

describe("a whole match with every write rejected", () => {
	it("is stored whole by one retry", async () => {
		const { store, storage, checkpoints } = await playMatch(() => true);
		storage.shouldRejectWrite = () => false;

		await saveChanges(store);

		const { matches } = await loadAfterWrites(storage.writes);
		expect(matches).toEqual([checkpoints.at(-1)?.match]);
	});
});
