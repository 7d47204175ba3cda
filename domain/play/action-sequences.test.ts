import fc from "fast-check";
import { createSeededRandomSource } from "@/dev/seeded-random-source";
import * as generate from "@/domain/programme/generation/generate";
import { fillBlankCards, redrawCard } from "@/domain/programme/generation/redraw";
import * as programme from "@/domain/programme/programme";
import { getDropPosition, listProgrammeRows } from "@/domain/programme/programme-rows";
import { applySetup, createMatch } from "@/domain/programme/setup";
import { pickRandom } from "@/domain/random";
import { calculateScores } from "@/domain/results/scores";
import { awardStar } from "@/domain/results/stars";
import type { CardContent } from "@/models/card";
import { FOUL_TYPES, type FoulInput } from "@/models/foul";
import { type Match, type MatchSetup, matchSchema, matchSetupSchema } from "@/models/match";
import type { MatchRules } from "@/models/match-rules";
import type { RandomSource } from "@/models/random-source";
import { createKeyValueRepository } from "@/services/storage/key-value-repository";
import {
	createTestCategory,
	createTestMatch,
	createTestThemes,
	TEST_NOW_MS,
} from "@/test/factories";
import { createFakeKeyValueStore, type FakeKeyValueStore } from "@/test/fakes/fake-key-value-store";
import { loadAfterWrites } from "@/test/load-after-writes";
import * as deck from "./deck";
import * as fouls from "./fouls";
import * as lifecycle from "./lifecycle";
import * as play from "./play";
import * as reopen from "./reopen";

/** The inputs of the actions, recorded independently of the match. A null value is a deletion. */
interface Inputs {
	cards: Record<string, true | null>;
	votes: Record<string, string>;
	fouls: Record<string, FoulInput | null>;
}

/** Each action has its own seed, so that it keeps its arguments when shrinking removes another. */
type Sequence = [setupSeed: number, actions: [actionName: string, seed: number][]];

interface Step {
	actionName: string;
	match: Match;
	inputs: Inputs;
}

/** Random arguments for one action, whether or not it applies to the match. */
interface Arguments {
	match: Match;
	nowMs: number;
	random: RandomSource;
	context: generate.GenerationContext;
	newId: string;
	cardId: string;
	foulId: string;
	period: number;
	vote: string;
	foul: FoulInput;
}

interface Action {
	weight: number;
	apply(args: Arguments): Match | Promise<Match>;
	/** Returns the inputs to record when `apply` returned `changedMatch`. */
	getInputs?(args: Arguments, changedMatch: Match): Partial<Inputs>;
}

// Few enough themes that a long programme has blank cards.
const bank = { categories: [createTestCategory()], themes: createTestThemes(14) };
const largerBank = { ...bank, themes: createTestThemes(40) };

function pickOption<Option>(options: readonly [Option, ...Option[]], random: RandomSource): Option {
	return pickRandom(options, random) ?? options[0];
}

function drawSetup(random: RandomSource): MatchSetup {
	const size = { periods: random.drawIndex(4) + 1, perPeriod: random.drawIndex(4) + 1 };
	return matchSetupSchema.parse(createTestMatch(size));
}

function drawRules(random: RandomSource): MatchRules {
	return {
		pointsPerWin: random.drawIndex(3) + 1,
		pointsPerDraw: random.drawIndex(2),
		foulThreshold: random.drawIndex(4) + 1,
		majorFoulsOn: pickOption([true, false], random),
		expulsionFoulCount: random.drawIndex(3),
	};
}

function drawContent({ match, context, random }: Arguments): CardContent {
	return generate.drawCardContent(match, pickOption(["mixed", "compared"], random), context);
}

function drawArguments(match: Match, nowMs: number, random: RandomSource): Arguments {
	return {
		match,
		nowMs,
		random,
		context: {
			bank,
			defaultDurationsSec: [30, 60],
			freeCardShare: null,
			playHistory: new Map(),
			random,
		},
		newId: `id-${nowMs}`,
		cardId: pickRandom(match.cards, random)?.id ?? "unknown",
		foulId: pickRandom(match.fouls, random)?.id ?? "unknown",
		period: random.drawIndex(match.periods + 1) + 1,
		vote: pickOption(["draw", ...match.teams.map((team) => team.id)], random),
		foul: {
			teamId: pickOption(match.teams, random).id,
			playerName: pickOption([null, "Noor"], random),
			type: pickOption(FOUL_TYPES, random),
			isMajor: pickOption([true, false], random),
			note: "",
		},
	};
}

function dragCard({ match, cardId, random }: Arguments): Match {
	const rows = listProgrammeRows(match);
	const fromIndex = rows.findIndex((row) => row.id === cardId);
	const position = getDropPosition(rows, fromIndex, random.drawIndex(rows.length));
	return programme.moveCard(match, cardId, position);
}

/** Saves each of `matches` in turn through the repository and returns the resulting writes. */
async function saveMatches(matches: Match[]): Promise<FakeKeyValueStore["writes"]> {
	const store = createFakeKeyValueStore();
	const repository = createKeyValueRepository(store);
	const { data } = await repository.loadData();
	for (const match of matches) {
		await repository.saveData({ ...data, matchesById: { [match.id]: match } });
	}
	return store.writes;
}

async function loadMatch(writes: FakeKeyValueStore["writes"]): Promise<Match> {
	const { matches, problems } = await loadAfterWrites(writes);
	const [match] = matches;
	if (!match) throw new Error(`no match loaded, problems: ${JSON.stringify(problems)}`);
	return match;
}

const ACTIONS: Record<string, Action> = {
	generate: {
		weight: 1,
		apply: ({ match, context }) => generate.generateProgramme(match, context),
		getInputs: ({ match }, changedMatch) => ({
			cards: Object.fromEntries([
				...match.cards.map((card) => [card.id, null]),
				...changedMatch.cards.map((card) => [card.id, true]),
			]),
		}),
	},
	add: {
		weight: 5,
		apply: (args) => programme.addCard(args.match, drawContent(args), args.newId, args.period),
		getInputs: ({ newId }) => ({ cards: { [newId]: true } }),
	},
	overtime: {
		weight: 5,
		apply: (args) => lifecycle.playOvertime(args.match, drawContent(args), args.newId, args.nowMs),
		getInputs: ({ newId }) => ({ cards: { [newId]: true } }),
	},
	delete: {
		weight: 1,
		apply: ({ match, cardId }) => programme.deleteCard(match, cardId),
		getInputs: ({ cardId }) => ({ cards: { [cardId]: null } }),
	},
	vote: {
		weight: 24,
		apply: ({ match, vote, nowMs }) => play.recordVote(match, vote, nowMs),
		getInputs: ({ match, vote }) => ({
			votes: Object.fromEntries(
				match.cards.filter((card) => card.state === "revealed").map((card) => [card.id, vote]),
			),
		}),
	},
	changeVote: {
		weight: 3,
		apply: ({ match, cardId, vote }) => play.changeVote(match, cardId, vote),
		getInputs: ({ cardId, vote }) => ({ votes: { [cardId]: vote } }),
	},
	recordFoul: {
		weight: 5,
		apply: ({ match, foul, newId, nowMs }) => fouls.recordFoul(match, foul, newId, nowMs),
		getInputs: ({ newId, foul }) => ({ fouls: { [newId]: foul } }),
	},
	editFoul: {
		weight: 2,
		apply: ({ match, foulId, foul, period }) => fouls.editFoul(match, foulId, { ...foul, period }),
		getInputs: ({ foulId, foul }) => ({ fouls: { [foulId]: foul } }),
	},
	deleteFoul: {
		weight: 1,
		apply: ({ match, foulId }) => fouls.deleteFoul(match, foulId),
		getInputs: ({ foulId }) => ({ fouls: { [foulId]: null } }),
	},
	edit: {
		weight: 2,
		apply: (args) => programme.editCard(args.match, args.cardId, drawContent(args)),
	},
	redraw: {
		weight: 1,
		apply: ({ match, cardId, context }) => {
			const card = match.cards.find(({ id }) => id === cardId);
			return card ? redrawCard(match, card, context) : match;
		},
	},
	fillBlanks: {
		weight: 6,
		apply: ({ match, context }) => fillBlankCards(match, { ...context, bank: largerBank }),
	},
	move: {
		weight: 3,
		apply: ({ match, cardId, period }) => programme.moveCard(match, cardId, { period }),
	},
	drag: { weight: 3, apply: dragCard },
	changeSetup: {
		weight: 3,
		apply: ({ match, random }) => applySetup(match, drawSetup(random), [[], []]),
	},
	changeRules: {
		weight: 1,
		apply: ({ match, random }) => lifecycle.editMatchRules(match, drawRules(random)),
	},
	start: {
		weight: 8,
		apply: ({ match, random }) => lifecycle.startMatch(match, drawRules(random)),
	},
	reveal: { weight: 24, apply: ({ match, nowMs }) => deck.revealCard(match, nowMs) },
	discard: { weight: 3, apply: ({ match, nowMs }) => deck.discardCard(match, nowMs) },
	return: { weight: 3, apply: ({ match, cardId }) => deck.returnDiscardedCard(match, cardId) },
	toss: { weight: 1, apply: ({ match, random }) => play.tossPuck(match, random) },
	swap: { weight: 1, apply: ({ match }) => play.swapStartingTeam(match) },
	caucus: { weight: 12, apply: ({ match, nowMs }) => play.startCaucus(match, 10, nowMs) },
	skipToVote: { weight: 14, apply: ({ match }) => play.skipToVote(match) },
	controlCountdown: {
		weight: 4,
		apply: ({ match, nowMs, random }) =>
			play.controlMatchCountdown(
				match,
				pickOption(["pause", "resume", "extend", "reset"], random),
				nowMs,
			),
	},
	elapse: { weight: 8, apply: ({ match, nowMs }) => play.endElapsedPhases(match, nowMs) },
	stop: { weight: 12, apply: ({ match, nowMs }) => play.endTimedPhase(match, nowMs) },
	nextTurn: { weight: 10, apply: ({ match, nowMs }) => play.startNextTurn(match, nowMs) },
	cancelPlay: { weight: 1, apply: ({ match }) => play.cancelPlay(match) },
	carryOver: {
		weight: 2,
		apply: ({ match, nowMs }) => lifecycle.endPeriod(match, "carry_over", nowMs),
	},
	leaveUnplayed: {
		weight: 1,
		apply: ({ match, nowMs }) => lifecycle.endPeriod(match, "leave_unplayed", nowMs),
	},
	finish: { weight: 2, apply: ({ match, nowMs }) => lifecycle.finishMatch(match, nowMs) },
	reopen: { weight: 8, apply: ({ match }) => reopen.reopenMatch(match) },
	reopenPeriod: { weight: 1, apply: ({ match }) => reopen.reopenPeriod(match) },
	returnToDraft: {
		weight: 1,
		apply: ({ match }) => reopen.returnToDraft(match),
		getInputs: ({ match }) => ({
			fouls: Object.fromEntries(match.fouls.map((foul) => [foul.id, null])),
		}),
	},
	awardStar: {
		weight: 1,
		apply: ({ match, foul: { teamId }, random }) =>
			awardStar(match, random.drawIndex(3), { teamId, playerName: "Noor" }),
	},
	restart: { weight: 5, apply: ({ match }) => saveMatches([match]).then(loadMatch) },
};

const actionNameArbitrary = fc.oneof(
	{ weight: 2, arbitrary: fc.constant("undo") },
	...Object.entries(ACTIONS).map(([name, { weight }]) => ({
		weight,
		arbitrary: fc.constant(name),
	})),
);
const seedArbitrary = fc.noShrink(fc.nat());
const sequenceArbitrary = fc.tuple(
	seedArbitrary,
	fc.array(fc.tuple(actionNameArbitrary, seedArbitrary), { maxLength: 400, size: "max" }),
);
// The default bias favours short sequences, which end before a later period.
const RUN_OPTIONS = { seed: 20270109, numRuns: 40, unbiased: true };

/** Returns one step per action that changed the match. */
async function runSequence([setupSeed, actions]: Sequence): Promise<Step[]> {
	const random = createSeededRandomSource(setupSeed);
	const match = createMatch(drawSetup(random), random, TEST_NOW_MS);
	let step: Step = { actionName: "create", match, inputs: { cards: {}, votes: {}, fouls: {} } };
	const steps = [step];

	const allActions: Sequence[1] = [["generate", setupSeed], ...actions];
	for (const [actionIndex, [actionName, seed]] of allActions.entries()) {
		const nowMs = TEST_NOW_MS + actionIndex * 5000;
		const args = drawArguments(step.match, nowMs, createSeededRandomSource(seed));
		const action = ACTIONS[actionName];
		// "undo" has no Action: it restores the previous step.
		const nextStep = action ? await applyAction(action, args, step) : (steps.at(-2) ?? step);
		if (nextStep.match === step.match) continue;
		step = { ...nextStep, actionName };
		steps.push(step);
	}
	return steps;
}

async function applyAction(action: Action, args: Arguments, step: Step): Promise<Step> {
	const match = await action.apply(args);
	const addedInputs = action.getInputs?.(args, match);
	const inputs = {
		cards: { ...step.inputs.cards, ...addedInputs?.cards },
		votes: { ...step.inputs.votes, ...addedInputs?.votes },
		fouls: { ...step.inputs.fouls, ...addedInputs?.fouls },
	};
	return { ...step, match, inputs };
}

const stepsBySequence = new Map<string, Step[]>();

/** Runs each sequence once: RUN_OPTIONS has a fixed seed, so every test generates the same ones. */
async function getSteps(sequence: Sequence): Promise<Step[]> {
	const key = JSON.stringify(sequence);
	const steps = stepsBySequence.get(key) ?? (await runSequence(sequence));
	stepsBySequence.set(key, steps);
	return steps;
}

/** On a failure, fast-check reports the shortest failing sequence that it finds. */
function assertEveryStep(assertStep: (step: Step, previousStep?: Step) => void): Promise<void> {
	const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
		const steps = await getSteps(sequence);
		for (const [stepIndex, step] of steps.entries()) assertStep(step, steps[stepIndex - 1]);
	});
	return fc.assert(property, RUN_OPTIONS);
}

function countPoints({ inputs, match: { rules } }: Step, teamId: string): number {
	const votes = Object.values(inputs.votes);
	const opponentFouls = Object.values(inputs.fouls).filter(
		(foul) => foul && foul.teamId !== teamId,
	);
	const majorFouls = opponentFouls.filter((foul) => rules.majorFoulsOn && foul?.isMajor);
	return (
		votes.filter((vote) => vote === teamId).length * rules.pointsPerWin +
		votes.filter((vote) => vote === "draw").length * rules.pointsPerDraw +
		Math.floor((opponentFouls.length + majorFouls.length) / rules.foulThreshold)
	);
}

describe("random sequences of match actions", () => {
	it("keep each score equal to an independent count", () =>
		assertEveryStep((step) => {
			const expectedTotals = step.match.teams.map((team) => countPoints(step, team.id));

			expect(calculateScores(step.match).map((score) => score.totalPoints)).toEqual(expectedTotals);
		}));

	it("keep period results that add up to the score", () =>
		assertEveryStep((step) => {
			for (const { team, periodPoints } of calculateScores(step.match)) {
				expect(periodPoints.reduce((total, points) => total + points)).toBe(
					countPoints(step, team.id),
				);
			}
		}));

	it("keep each card of an unfinished match in exactly one programme row", () =>
		assertEveryStep(({ match, inputs }) => {
			if (match.status === "finished") return;
			const expectedIds = Object.keys(inputs.cards).filter((cardId) => inputs.cards[cardId]);

			const cardRows = listProgrammeRows(match).filter((row) => row.kind === "card");

			expect(cardRows.map((row) => row.id).sort()).toEqual(expectedIds.sort());
		}));

	it("keep the cards sorted by period and numbered without gaps", () =>
		assertEveryStep(({ match: { cards } }) => {
			const indexes = cards.map(
				(card) => cards.filter(({ period }) => period < card.period).length + card.order,
			);

			expect(indexes).toEqual([...cards.keys()]);
		}));

	it("reveal at most one card, in the current period", () =>
		assertEveryStep(({ match }) => {
			const revealedCards = match.cards.filter((card) => card.state === "revealed");

			expect([[], [match.currentPeriod]]).toContainEqual(revealedCards.map((card) => card.period));
		}));

	it("always satisfy matchSchema", () =>
		assertEveryStep(({ match }) => {
			expect(matchSchema.safeParse(match).error).toBeUndefined();
		}));

	it("return an equal match after a restart", () =>
		assertEveryStep(({ actionName, match }, previousStep) => {
			if (actionName === "restart") expect(match).toEqual(previousStep?.match);
		}));

	it("open the match as of the last saved action when interrupted after any write", async () => {
		const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
			const matches = (await getSteps(sequence)).map((step) => step.match);
			const writes = await saveMatches(matches);

			const loadedMatches = await Promise.all(
				writes.map((_write, index) => loadMatch(writes.slice(0, index + 1))),
			);

			expect(loadedMatches).toEqual(matches);
		});

		// The cost of a run is quadratic in its step count.
		await fc.assert(property, { ...RUN_OPTIONS, numRuns: 5 });
	});
});

describe("the generated sequences", () => {
	let runs: Step[][];

	beforeAll(async () => {
		runs = await Promise.all(fc.sample(sequenceArbitrary, RUN_OPTIONS).map(getSteps));
	});

	it("change a match with every action", () => {
		const actionNames = new Set(runs.flat().map((step) => step.actionName));

		expect(actionNames).toEqual(new Set(["create", "undo", ...Object.keys(ACTIONS)]));
	});

	it("restart in every phase", () => {
		const restarts = runs.flat().filter((step) => step.actionName === "restart");

		expect(new Set(restarts.map(({ match }) => match.phase?.kind ?? match.status))).toEqual(
			new Set(["draft", "in_progress", "caucus", "turn", "between_turns", "vote", "finished"]),
		);
	});

	it.each<[string, string, (match: Match) => boolean]>([
		[
			"vote",
			"in a later period",
			(match) => match.currentPeriod > 1 && match.currentPeriod <= match.periods,
		],
		["vote", "in overtime", (match) => match.currentPeriod > match.periods],
		["finish", "in the last period or overtime", (match) => match.currentPeriod >= match.periods],
	])("%s %s in at least 5 runs", (actionName, _condition, isExpectedMatch) => {
		const matchingRuns = runs.filter((steps) =>
			steps.some((step) => step.actionName === actionName && isExpectedMatch(step.match)),
		);

		expect(matchingRuns.length).toBeGreaterThanOrEqual(5);
	});
});
