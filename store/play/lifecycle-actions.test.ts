import { calculateScores } from "@/domain/results/scores";
import type { AppStore } from "@/store/app-store";
import { updateSettings } from "@/store/settings/settings-actions";
import { createTestCards, createTestCategory, createTestThemes } from "@/test/factories";
import { createMatchStore, getMatch } from "@/test/launch-store";
import {
	editMatchRules,
	endPeriod,
	finishMatch,
	playOvertime,
	reopenMatch,
	startMatch,
} from "./lifecycle-actions";
import { recordVote, revealCard, skipToVote } from "./play-actions";

const BANK = {
	categories: [createTestCategory()],
	themes: createTestThemes(3, { categoryId: "sung" }),
};

function playTopCard(store: AppStore, winnerTeamId: string): void {
	revealCard(store, "match-1");
	skipToVote(store, "match-1");
	recordVote(store, "match-1", winnerTeamId);
}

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
