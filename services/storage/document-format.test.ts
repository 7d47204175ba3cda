import { listExpelledPlayers } from "@/domain/play/fouls";
import { calculateScores } from "@/domain/results/scores";
import type { Match } from "@/models/match";
import { createFakeKeyValueStore } from "@/test/fakes/fake-key-value-store";
import version1Documents from "@/test/fixtures/stored-data-v1.json";
import version2Documents from "@/test/fixtures/stored-data-v2.json";
import type { LoadResult } from "../repository";
import { createKeyValueRepository } from "./key-value-repository";

function loadFixture(documentsByKey: object): Promise<LoadResult> {
	const entries = Object.entries(documentsByKey).map(([key, value]) => [
		key,
		JSON.stringify(value),
	]);
	return createKeyValueRepository(createFakeKeyValueStore(Object.fromEntries(entries))).loadData();
}

async function loadFixtureMatch(documentsByKey: object, matchId: string): Promise<Match> {
	const match = (await loadFixture(documentsByKey)).data.matchesById[matchId];
	if (!match) throw new Error(`matchId ${matchId} did not load`);
	return match;
}

// Each fixture represents data on users' devices: a failure here needs a migration, not a new fixture.
describe("stored data of format version 1", () => {
	it("opens without a problem", async () => {
		expect((await loadFixture(version1Documents)).problems).toEqual([]);
	});

	it("keeps its settings and card backs", async () => {
		expect((await loadFixture(version1Documents)).data).toMatchObject({
			settings: {
				pointsPerWin: 2,
				pointsPerDraw: 1,
				foulThreshold: 3,
				majorFoulsOn: true,
				expulsionFoulCount: 2,
				warnSec: [30, 5],
				soundOn: false,
				volume: 0.6,
				keepAwake: false,
				layout: "two_columns",
				appearance: "dark",
				language: "fr",
				caucusSec: 20,
				defaultDurationsSec: [90, 240],
				mutedMatchSounds: ["reveal", "puck"],
				defaultCardBackId: "photo-1",
			},
			cardBacks: [{ id: "photo-1", imageFileName: "photo-1.jpg" }],
		});
	});

	it("keeps its theme bank", async () => {
		expect((await loadFixture(version1Documents)).data).toMatchObject({
			categories: [
				{ id: "sung", name: "Chantée", rule: "Tout est chanté.", defaultDurationsSec: [120] },
				{ id: "free", name: "Free", rule: "", defaultDurationsSec: [] },
			],
			themes: [
				{ id: "theme-1", text: "L’œuf de Noël 🎭", categoryId: "sung" },
				{ id: "theme-2", text: "Low tide", categoryId: null },
			],
			recentThemeIds: ["theme-2", "theme-1"],
		});
	});

	it("keeps its paused quick improvisation", async () => {
		expect((await loadFixture(version1Documents)).data).toMatchObject({
			quickOptions: { categoryId: "sung", nature: "compared", players: 2, durationSec: 90 },
			quickRun: {
				themeText: "Low tide",
				turnIndex: 1,
				countdown: { plannedSec: 90, accumulatedMs: 12_500, resumedAtMs: null },
			},
		});
	});

	it("keeps its sessions", async () => {
		expect((await loadFixture(version1Documents)).data.sessionsByMonth).toMatchObject({
			"2027-01": [{ categoryName: "Chantée", plannedSec: 120, actualSec: 150, completed: true }],
			"2027-02": [{ themeText: "Low tide", plannedSec: 90, actualSec: 41, completed: false }],
		});
	});

	it("keeps its draft", async () => {
		expect(await loadFixtureMatch(version1Documents, "draft")).toMatchObject({
			title: "Spring final",
			date: "2027-05-01",
			status: "draft",
			teams: [
				{ name: "Red Herrings", colour: "#D32F3C", players: ["Camille", "Noor"] },
				{ name: "Les Cœurs bleus", colour: "#2563D9", players: ["Jules", "Zoé"] },
			],
			cards: [
				{ period: 1, themeText: "Low tide", note: "Hand out the hats" },
				{ period: 2, themeText: "" },
			],
		});
	});

	it("keeps the turn of its match in progress", async () => {
		expect(await loadFixtureMatch(version1Documents, "mid-turn")).toMatchObject({
			status: "in_progress",
			currentPeriod: 2,
			startingTeamId: "blue",
			cardBackId: "photo-1",
			cards: [{ state: "played" }, { state: "revealed", nature: "compared" }],
			phase: {
				kind: "turn",
				turnIndex: 1,
				countdown: {
					plannedSec: 120,
					addedSec: 30,
					accumulatedMs: 20_000,
					resumedAtMs: Date.parse("2027-02-06T19:15:00.000Z"),
				},
			},
		});
	});

	it("keeps the score of its finished match", async () => {
		expect(calculateScores(await loadFixtureMatch(version1Documents, "finished"))).toMatchObject([
			{ totalPoints: 2, periodPoints: [1, 1, 0], foulTotal: 3 },
			{ totalPoints: 3, periodPoints: [0, 2, 1], foulTotal: 1 },
		]);
	});

	it("keeps the recap details of its finished match", async () => {
		const match = await loadFixtureMatch(version1Documents, "finished");

		expect(match).toMatchObject({
			status: "finished",
			venue: "Town hall",
			referee: "Dominique",
			fouls: [{ type: "cliche" }, { type: "delay_of_game" }, { note: "Blocked the entrance" }],
			stars: [
				{ teamId: "blue", playerName: "Zoé" },
				{ teamId: "red", playerName: "Camille" },
				null,
			],
		});
		expect(listExpelledPlayers(match)).toEqual([{ teamId: "red", playerName: "Noor" }]);
	});
});

describe("stored data of format version 2", () => {
	it("opens without a problem", async () => {
		expect((await loadFixture(version2Documents)).problems).toEqual([]);
	});

	it("keeps its settings and card backs", async () => {
		expect((await loadFixture(version2Documents)).data).toMatchObject({
			settings: {
				backgroundAlertsOn: false,
				audienceSubjectId: "mid-turn",
				freeCardShare: "third",
				periodDurationSec: 1800,
			},
			cardBacks: [{ id: "photo-1", imageFileName: "photo-1.webp" }],
		});
	});

	it("keeps its theme bank", async () => {
		expect((await loadFixture(version2Documents)).data).toMatchObject({
			categories: [
				{
					name: "Half-life",
					defaultDurationsSec: [10, 5],
					minPlayerCount: 2,
					formerNames: ["Halves"],
				},
			],
			themes: [
				{ text: "Room 13", categoryId: "half-life", isHidden: true },
				{ text: "Low tide", categoryId: null, missingCategoryId: "sung" },
			],
		});
	});

	it("keeps its group and quick options", async () => {
		expect((await loadFixture(version2Documents)).data).toMatchObject({
			playerGroups: [
				{
					id: "tuesday",
					name: "Tuesday class",
					playerNames: ["Noor", "Sam", "Inès"],
					absentNames: ["Inès"],
				},
			],
			quickOptions: {
				durationSec: null,
				excludedCategoryIds: ["half-life"],
				suggestionKinds: ["place", "emotion"],
				groupId: "tuesday",
				autoAdvance: true,
			},
		});
	});

	it("keeps its paused quick improvisation", async () => {
		expect((await loadFixture(version2Documents)).data.quickRun).toMatchObject({
			durationsSec: [10, 5],
			alternatesTeams: false,
			turnIndex: 1,
			playerNames: ["Noor", "Sam"],
			sceneId: "session-1",
			countdown: { plannedSec: 5, accumulatedMs: 2500, resumedAtMs: null },
		});
	});

	it("keeps its sessions", async () => {
		expect((await loadFixture(version2Documents)).data.sessionsByMonth).toMatchObject({
			"2027-04": [
				{
					themeText: "",
					plannedSec: 10,
					playerNames: ["Noor"],
					groupId: "tuesday",
					sceneId: "session-1",
					suggestions: { place: "A lighthouse", emotion: "Envy" },
				},
			],
		});
	});

	it("keeps the cards, the foul and the turn of its match in progress", async () => {
		expect(await loadFixtureMatch(version2Documents, "mid-turn")).toMatchObject({
			cards: [
				{ playersLabel: "Captains", durationsSec: [] },
				{ durationsSec: [60, 30], alternatesTeams: false, note: "Dim the lights" },
			],
			fouls: [{ cardId: "card-1", isMajor: true }],
			phase: { kind: "turn", turnIndex: 2, countdown: { accumulatedMs: 20_000 } },
			updatedAt: "2027-04-10T19:45:00.000Z",
		});
	});

	it("keeps the period countdowns of its match in progress", async () => {
		expect(await loadFixtureMatch(version2Documents, "mid-turn")).toMatchObject({
			periodDurationSec: 1800,
			periodCountdown: { plannedSec: null, resumedAtMs: Date.parse("2027-04-10T19:40:00.000Z") },
			endedPeriods: [{ countdown: { accumulatedMs: 1_500_000 }, carriedCardIds: ["card-2"] }],
		});
	});

	it("keeps the score of its match in progress", async () => {
		expect(calculateScores(await loadFixtureMatch(version2Documents, "mid-turn"))).toMatchObject([
			{ totalPoints: 2, foulTotal: 0 },
			{ totalPoints: 0, foulTotal: 2 },
		]);
	});

	it("keeps the origin of its restored copy", async () => {
		expect(await loadFixtureMatch(version2Documents, "winter-copy-1f2e")).toMatchObject({
			copiedFromId: "winter",
			sourceContentHash: "1f2e",
		});
	});
});
