import { startCountdown } from "@/domain/timer/countdown";
import { DEFAULT_QUICK_OPTIONS } from "@/models/session";
import { DEFAULT_SETTINGS } from "@/models/settings";
import { EMPTY_STORED_DATA, type StoredData } from "@/models/stored-data";
import {
	createTestCard,
	createTestCategory,
	createTestMatch,
	createTestSession,
	createTestTheme,
	TEST_NOW_MS,
} from "@/test/factories";
import { createFakeKeyValueStore, type FakeKeyValueStore } from "@/test/fakes/fake-key-value-store";
import { createKeyValueRepository } from "./key-value-repository";

const THEMES_KEY = "kazoo/themes";

const EARLIER_DATA: StoredData = {
	...EMPTY_STORED_DATA,
	settings: { ...DEFAULT_SETTINGS, language: "fr" },
	categories: [createTestCategory()],
	themes: [createTestTheme({ categoryId: "sung" })],
	recentThemeIds: ["theme-1"],
	quickOptions: { ...DEFAULT_QUICK_OPTIONS, players: 2 },
	quickRun: null,
	sessionsByMonth: { "2027-01": [createTestSession()] },
	matchesById: { "match-1": createTestMatch() },
	cardBacks: [{ id: "a", imageFileName: "a.jpg" }],
};
const newTheme = createTestTheme({ id: "theme-2", text: "Low tide" });
const quickRun = {
	...createTestCard(),
	...createTestSession({ id: "run" }),
	turnIndex: 0,
	countdown: { ...startCountdown(180, TEST_NOW_MS), plannedSec: 180 },
};

let store: FakeKeyValueStore;

beforeEach(async () => {
	store = createFakeKeyValueStore();
	await createKeyValueRepository(store).saveData(EARLIER_DATA);
});

function rejectReads(...keys: string[]): void {
	store.shouldRejectRead = (key) => keys.includes(key);
}

async function loadData(): Promise<StoredData> {
	return (await createKeyValueRepository(store).loadData()).data;
}

/** Launches, and saves `changes` over the loaded data. */
async function saveChanges(changes: Partial<StoredData>): Promise<void> {
	const repository = createKeyValueRepository(store);
	const { data } = await repository.loadData();
	await repository.saveData({ ...data, ...changes });
}

describe.each<[string, Partial<StoredData>, object]>([
	[
		"kazoo/settings",
		{ settings: { ...DEFAULT_SETTINGS, volume: 0.5 } },
		{ settings: { language: "fr", volume: 0.5 } },
	],
	[
		"kazoo/categories",
		{ categories: [createTestCategory({ id: "silent", name: "Silent" })] },
		{ categories: [{ id: "sung" }, { id: "silent" }], themes: [{ categoryId: "sung" }] },
	],
	[THEMES_KEY, { themes: [newTheme] }, { themes: [{ id: "theme-2" }, { id: "theme-1" }] }],
	[
		"kazoo/recent-themes",
		{ recentThemeIds: ["theme-2"] },
		{ recentThemeIds: ["theme-2", "theme-1"] },
	],
	[
		"kazoo/quick-options",
		{ quickOptions: { ...DEFAULT_QUICK_OPTIONS, nature: "compared" } },
		{ quickOptions: { players: 2, nature: "compared" } },
	],
	[
		"kazoo/sessions/2027-01",
		{ sessionsByMonth: { "2027-01": [createTestSession({ id: "session-2" })] } },
		{ sessionsByMonth: { "2027-01": [{ id: "session-1" }, { id: "session-2" }] } },
	],
	[
		"kazoo/card-backs",
		{ cardBacks: [{ id: "b", imageFileName: "b.jpg" }] },
		{ cardBacks: [{ id: "a" }, { id: "b" }] },
	],
])("a change while %s is unread", (key, changes, expectedData) => {
	it("leaves an unreadable document as it is", async () => {
		const expectedText = store.entries.get(key);
		rejectReads(key);

		await saveChanges(changes);

		expect(store.entries.get(key)).toBe(expectedText);
	});

	it("leaves a document in a newer format as it is", async () => {
		store.entries.set(key, '{"formatVersion":99}');

		await saveChanges(changes);

		expect(store.entries.get(key)).toBe('{"formatVersion":99}');
	});

	it("is loaded while the document is still unread", async () => {
		rejectReads(key);

		await saveChanges(changes);

		expect(await loadData()).toMatchObject(changes);
	});

	it("is loaded with the document once the read works", async () => {
		rejectReads(key);
		await saveChanges(changes);

		rejectReads();

		expect(await loadData()).toMatchObject(expectedData);
	});
});

describe("a pending document", () => {
	beforeEach(async () => {
		rejectReads(THEMES_KEY);
		await saveChanges({ themes: [newTheme] });
		rejectReads();
	});

	it("moves to the main document with the next save", async () => {
		await saveChanges({});

		expect([...store.entries.keys()].filter((key) => key.includes("pending"))).toEqual([]);
		expect((await loadData()).themes).toHaveLength(2);
	});

	it("stays when the write of the main document fails", async () => {
		store.shouldRejectWrite = (key) => key === THEMES_KEY;

		await expect(saveChanges({})).rejects.toThrow("themes");

		expect((await loadData()).themes).toHaveLength(2);
	});

	it("does not restore a row that is deleted after the merge", async () => {
		await saveChanges({ themes: [] });

		expect((await loadData()).themes).toEqual([]);
	});

	it("is not overwritten while it is unread too", async () => {
		rejectReads(THEMES_KEY, `kazoo-pending/1/${THEMES_KEY}`);
		await saveChanges({ themes: [createTestTheme({ id: "theme-3", text: "Fog" })] });

		rejectReads();

		expect((await loadData()).themes.map(({ id }) => id)).toEqual([
			"theme-3",
			"theme-2",
			"theme-1",
		]);
	});
});

describe("the merge of pending data", () => {
	it("joins a category that was created again to the one with its name", async () => {
		rejectReads("kazoo/categories");
		const { themes } = await loadData();
		await saveChanges({
			categories: [createTestCategory({ id: "again" })],
			themes: [{ ...newTheme, categoryId: "again" }, ...themes],
		});

		rejectReads();
		await saveChanges({});

		expect(await loadData()).toMatchObject({
			categories: [{ id: "sung" }],
			themes: [{ categoryId: "sung" }, { categoryId: "sung" }],
		});
	});

	it("keeps both versions of a match", async () => {
		rejectReads("kazoo/matches/match-1");
		await saveChanges({ matchesById: { "match-1": createTestMatch({ title: "Final" }) } });

		rejectReads();

		expect(Object.values((await loadData()).matchesById)).toMatchObject([
			{ title: "Winter cup" },
			{ title: "Final", copiedFromId: "match-1" },
		]);
	});

	it("does not resume a run that has ended", async () => {
		await saveChanges({ quickRun });
		rejectReads("kazoo/quick-run");
		await saveChanges({ quickRun: { ...quickRun, id: "second-run" } });

		await saveChanges({ quickRun: null });

		expect((await loadData()).quickRun).toBeNull();
	});
});

describe("listUnreadCollections", () => {
	it("returns the collections with an unreadable or newer document", async () => {
		rejectReads("kazoo/matches/match-1");
		store.entries.set(THEMES_KEY, '{"formatVersion":99}');
		const repository = createKeyValueRepository(store);

		await repository.loadData();

		expect(repository.listUnreadCollections()).toEqual(["matchesById", "themes"]);
	});
});
