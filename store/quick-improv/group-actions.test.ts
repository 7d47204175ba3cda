import { listSessions } from "@/domain/results/session-history";
import { DEFAULT_QUICK_OPTIONS, type QuickOptions, type SessionRecord } from "@/models/session";
import type { AppStore } from "@/store/app-store";
import { createTestGroup, createTestSession, createTestThemes } from "@/test/factories";
import { launchStore, restartStore } from "@/test/launch-store";
import { deletePlayerGroup, savePlayerGroup, setPresence } from "./group-actions";
import { drawQuickScene, getQuickScene } from "./quick-draw-actions";
import { finishQuickRun, startQuickRun } from "./quick-run-actions";

/** The group has Noor, Sam and Inès, and one player is drawn. */
async function launchWorkshop(sessions: SessionRecord[] = [], options: Partial<QuickOptions> = {}) {
	const { store, device } = await launchStore({
		themes: createTestThemes(1),
		playerGroups: [createTestGroup()],
		quickOptions: { ...DEFAULT_QUICK_OPTIONS, groupId: "group-1", players: 1, ...options },
		sessionsByMonth: { "2027-01": sessions },
	});
	drawQuickScene(store);
	return { store, device };
}

function createPlayedScene(
	sceneId: string,
	playerNames: string[],
	overrides: Partial<SessionRecord> = {},
) {
	return createTestSession({ id: sceneId, sceneId, groupId: "group-1", playerNames, ...overrides });
}

function getLineup(store: AppStore): string[] {
	return store.getState().sceneDraft.lineup.playerNames;
}

function playTurn(store: AppStore, turnIndex: number): void {
	const scene = turnIndex === 0 ? getQuickScene(store) : store.getState().finishedRun?.run;
	if (!scene) throw new Error("scene is null");
	startQuickRun(store, scene, turnIndex);
	jest.advanceTimersByTime(5000);
	finishQuickRun(store);
}

describe("the lineup", () => {
	it.each<[string, Partial<SessionRecord>]>([
		["of another day", { startedAt: "2027-01-07T19:00:00.000Z" }],
		["of another group", { groupId: "group-2" }],
	])("ignores the sessions %s", async (_name, overrides) => {
		const { store } = await launchWorkshop([
			createPlayedScene("a", ["Noor", "Sam"]),
			createPlayedScene("b", ["Inès"], overrides),
			createPlayedScene("c", ["Inès"], overrides),
		]);

		expect(getLineup(store)).toEqual(["Inès"]);
	});

	it("omits a player who is marked absent", async () => {
		const { store } = await launchWorkshop();

		setPresence(store, "group-1", ["Noor", "Inès"], false);

		expect(getLineup(store)).toEqual(["Sam"]);
	});

	it("changes after each scene, without a new draw", async () => {
		const { store } = await launchWorkshop();

		for (let sceneIndex = 0; sceneIndex < 3; sceneIndex += 1) playTurn(store, 0);

		const names = listSessions(store.getState().sessionsByMonth).flatMap((row) => row.playerNames);
		expect(names.sort()).toEqual(["Inès", "Noor", "Sam"]);
	});
});

describe("a compared scene", () => {
	it("records each team's players with its own turn, under one sceneId", async () => {
		const { store } = await launchWorkshop([], { nature: "compared" });
		const [firstName, secondName] = getLineup(store);

		playTurn(store, 0);
		playTurn(store, 1);

		const [secondTurn, firstTurn] = listSessions(store.getState().sessionsByMonth);
		expect([firstTurn, secondTurn]).toMatchObject([
			{ playerNames: [firstName], sceneId: firstTurn.id },
			{ playerNames: [secondName], sceneId: firstTurn.id },
		]);
	});
});

describe("savePlayerGroup", () => {
	const RENAMED_INPUT = {
		name: "Tuesday class",
		playerNames: ["Noor", "Samuel", "Inès"],
		renames: [{ oldName: "Sam", newName: "Samuel" }],
	};

	it("stores a new group, chosen and with everyone present, across a restart", async () => {
		const { store, device } = await launchStore();

		savePlayerGroup(store, { name: "Teens", playerNames: ["Ana"], renames: [] });

		const { playerGroups, quickOptions } = (await restartStore(device)).getState();
		expect(playerGroups).toEqual([
			{ id: quickOptions.groupId, name: "Teens", playerNames: ["Ana"], absentNames: [] },
		]);
	});

	it("keeps the absence of a renamed player", async () => {
		const { store } = await launchWorkshop();
		setPresence(store, "group-1", ["Sam"], false);

		savePlayerGroup(store, RENAMED_INPUT, "group-1");

		expect(store.getState().playerGroups[0].absentNames).toEqual(["Samuel"]);
	});

	it("renames a player in the sessions of the day only", async () => {
		const { store } = await launchWorkshop([
			createPlayedScene("today", ["Sam"]),
			createPlayedScene("earlier", ["Sam"], { startedAt: "2027-01-07T19:00:00.000Z" }),
		]);

		savePlayerGroup(store, RENAMED_INPUT, "group-1");

		expect(listSessions(store.getState().sessionsByMonth)).toMatchObject([
			{ playerNames: ["Samuel"] },
			{ playerNames: ["Sam"] },
		]);
	});
});

describe("deletePlayerGroup", () => {
	it("clears the lineup", async () => {
		const { store } = await launchWorkshop();

		deletePlayerGroup(store, "group-1");

		expect(getLineup(store)).toEqual([]);
	});

	it("restores the group and its lineup on Undo", async () => {
		const { store } = await launchWorkshop();
		deletePlayerGroup(store, "group-1");

		store.getState().notices[0].undo?.();

		expect(getLineup(store)).toHaveLength(1);
	});
});
