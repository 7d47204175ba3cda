import { calculateScores } from "@/domain/match/scores";
import type { Match } from "@/models/match";
import {
	createTestCards,
	createTestCategory,
	createTestMatch,
	createTestTheme,
	createTestThemes,
} from "@/test/factories";
import { createMatchStore, createTestStore } from "@/test/launch-store";
import type { AppStore } from "./app-store";
import {
	createMatch,
	editMatchRules,
	endPeriod,
	finishMatch,
	playOvertime,
	reopenMatch,
	startMatch,
} from "./match-actions";
import { recordVote, revealCard, skipToVote } from "./play-actions";
import { updateSettings } from "./settings-actions";
import { deleteCategory, deleteThemes, saveCategory, saveTheme } from "./theme-actions";

const BANK = {
	categories: [createTestCategory()],
	themes: createTestThemes(3, { categoryId: "sung" }),
};

function getMatch(store: AppStore, matchId = "match-1"): Match {
	const match = store.getState().matchesById[matchId];
	if (!match) throw new RangeError(`matchId ${matchId} is not in the store`);
	return match;
}

function createDraft(store: AppStore, cardCount: number): Match {
	return getMatch(store, createMatch(store, createTestMatch({ periods: 1, perPeriod: cardCount })));
}

function playTopCard(store: AppStore, winnerTeamId: string): void {
	revealCard(store, "match-1");
	skipToVote(store, "match-1");
	recordVote(store, "match-1", winnerTeamId);
}

describe("createMatch", () => {
	it("draws durations from defaultDurationsSec of the settings", () => {
		const { store } = createTestStore(BANK);
		updateSettings(store, { defaultDurationsSec: [45] });

		const draft = createDraft(store, 3);

		expect(draft.cards.map((card) => card.durationSec)).toEqual([45, 45, 45]);
	});

	it("prefers the theme that no earlier match played, even when recently drawn", () => {
		const cards = createTestCards([
			{ themeText: "Theme 1", winnerTeamId: "red" },
			{ themeText: "Theme 3", winnerTeamId: "blue" },
		]);
		const { store } = createMatchStore({ cards }, { ...BANK, recentThemeIds: ["theme-2"] });

		const drafts = Array.from({ length: 10 }, () => createDraft(store, 1));

		expect(new Set(drafts.map((draft) => draft.cards[0]?.themeText))).toEqual(new Set(["Theme 2"]));
	});

	it("adds nothing to recentThemeIds", () => {
		const { store } = createTestStore(BANK);

		createDraft(store, 3);

		expect(store.getState().recentThemeIds).toEqual([]);
	});

	it.each<[string, (store: AppStore) => void]>([
		[
			"its theme is edited",
			(store) => saveTheme(store, { text: "Edited", categoryId: null }, createTestTheme()),
		],
		["its theme is deleted", (store) => deleteThemes(store, new Set(["theme-1"]))],
		[
			"its category is renamed",
			(store) => saveCategory(store, createTestCategory({ name: "Opera" }), createTestCategory()),
		],
		["its category is deleted", (store) => deleteCategory(store, "sung")],
	])("creates a card that keeps its text when %s", (_name, changeBank) => {
		const { store } = createTestStore(BANK);
		const draftId = createDraft(store, 3).id;

		changeBank(store);

		expect(getMatch(store, draftId).cards).toContainEqual(
			expect.objectContaining({ themeText: "Theme 1", categoryName: "Sung" }),
		);
	});
});

describe("match rules", () => {
	const LEAGUE_RULES = {
		pointsPerWin: 2,
		pointsPerDraw: 1,
		foulThreshold: 4,
		majorFoulsOn: true,
		expulsionFoulCount: 3,
	};

	it("are copied from the settings by startMatch", () => {
		const { store } = createMatchStore({ status: "draft" });
		updateSettings(store, LEAGUE_RULES);

		startMatch(store, "match-1");

		expect(getMatch(store).rules).toEqual(LEAGUE_RULES);
	});

	it("ignore settings changed after startMatch", () => {
		const { store } = createMatchStore({ status: "draft", cards: createTestCards([{}]) });
		startMatch(store, "match-1");
		updateSettings(store, LEAGUE_RULES);

		playTopCard(store, "red");

		expect(calculateScores(getMatch(store))).toMatchObject([
			{ totalPoints: 1 },
			{ totalPoints: 0 },
		]);
	});

	it("are not copied again by reopenMatch", () => {
		const { store } = createMatchStore({ status: "finished" });
		updateSettings(store, LEAGUE_RULES);

		reopenMatch(store, "match-1");

		expect(getMatch(store)).toMatchObject({ status: "in_progress", rules: { pointsPerWin: 1 } });
	});

	it("are changed for one match without changing the settings", () => {
		const { store } = createMatchStore();

		editMatchRules(store, "match-1", LEAGUE_RULES);

		expect(store.getState()).toMatchObject({
			matchesById: { "match-1": { rules: { pointsPerWin: 2 } } },
			settings: { pointsPerWin: 1 },
		});
	});
});

describe("playOvertime", () => {
	it("is repeatable until a deciding card is won", () => {
		const { store } = createMatchStore({ periods: 1 }, BANK);

		for (const vote of ["draw", "draw", "blue"]) {
			playOvertime(store, "match-1");
			playTopCard(store, vote);
		}

		expect(calculateScores(getMatch(store))).toMatchObject([
			{ periodPoints: [0, 0] },
			{ periodPoints: [0, 1] },
		]);
	});

	it.each([
		[["Theme 1", "Theme 2"], "Theme 3"],
		[["Theme 1", "Theme 2", "Theme 3"], ""],
	])("after the themes %j, adds a card with themeText %j", (themeTexts, expectedText) => {
		const cards = createTestCards(themeTexts.map((themeText) => ({ themeText })));
		const { store } = createMatchStore({ periods: 1, cards }, BANK);

		playOvertime(store, "match-1");

		expect(getMatch(store).cards.at(-1)).toMatchObject({ period: 2, themeText: expectedText });
	});
});

describe.each<[string, (store: AppStore) => void]>([
	["endPeriod", (store) => endPeriod(store, "match-1", "carry_over")],
	["finishMatch", (store) => finishMatch(store, "match-1")],
])("%s", (_name, runAction) => {
	it("plays the period sound", () => {
		const { store, device } = createMatchStore();

		runAction(store);

		expect(device.playedSounds).toEqual(["period"]);
	});

	it("plays no sound when a card in play prevents it", () => {
		const cards = createTestCards([{ state: "revealed" }]);
		const { store, device } = createMatchStore({ cards, phase: { kind: "vote" } });

		runAction(store);

		expect(device.playedSounds).toEqual([]);
	});
});
