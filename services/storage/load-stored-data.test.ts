import { DEFAULT_QUICK_OPTIONS } from "@/models/session";
import { DEFAULT_SETTINGS } from "@/models/settings";
import { type CollectionName, EMPTY_STORED_DATA } from "@/models/stored-data";
import {
	createTestCategory,
	createTestMatch,
	createTestSession,
	createTestTheme,
	createTestThemes,
} from "@/test/factories";
import { createFakeKeyValueStore, type FakeKeyValueStore } from "@/test/fakes/fake-key-value-store";
import type { LoadResult } from "../repository";
import { encodeDocument } from "./document-format";
import { createKeyValueRepository } from "./key-value-repository";

const DOCUMENT_KEYS: [CollectionName, string][] = [
	["settings", "kazoo/settings"],
	["categories", "kazoo/categories"],
	["themes", "kazoo/themes"],
	["recentThemeIds", "kazoo/recent-themes"],
	["quickOptions", "kazoo/quick-options"],
	["quickRun", "kazoo/quick-run"],
	["playerGroups", "kazoo/player-groups"],
	["cardBacks", "kazoo/card-backs"],
	["sessionsByMonth", "kazoo/sessions/2027-01"],
	["matchesById", "kazoo/matches/match-1"],
];

function loadData(store: FakeKeyValueStore): Promise<LoadResult> {
	return createKeyValueRepository(store).loadData();
}

function createStoreWithDocuments(valuesByKey: Record<string, unknown>): FakeKeyValueStore {
	const entries = Object.entries(valuesByKey).map(([key, value]) => [key, encodeDocument(value)]);
	return createFakeKeyValueStore(Object.fromEntries(entries));
}

describe("an empty store", () => {
	it("loads as empty data without a problem", async () => {
		expect(await loadData(createFakeKeyValueStore())).toEqual({
			data: EMPTY_STORED_DATA,
			problems: [],
		});
	});
});

describe("a rejected read", () => {
	it.each(DOCUMENT_KEYS)("reports %s as unreadable and writes nothing", async (collection, key) => {
		const store = createFakeKeyValueStore({ [key]: "content" });
		store.shouldRejectRead = (readKey) => readKey === key;

		const result = await loadData(store);

		expect(result).toEqual({
			data: EMPTY_STORED_DATA,
			problems: [{ key, collection, kind: "unreadable" }],
		});
		expect(store.writes).toEqual([]);
	});

	it("loads the other matches when one exceeds 2 MB", async () => {
		const match = createTestMatch();
		const store = createStoreWithDocuments({
			"kazoo/matches/oversized": "a".repeat(2_200_000),
			"kazoo/matches/match-1": match,
		});

		const { data, problems } = await loadData(store);

		expect(data.matchesById).toEqual({ "match-1": match });
		expect(problems).toMatchObject([{ key: "kazoo/matches/oversized", kind: "unreadable" }]);
	});

	it("loads the document on a second loadData", async () => {
		const themes = createTestThemes(2);
		const store = createStoreWithDocuments({ "kazoo/themes": themes });
		const repository = createKeyValueRepository(store);
		store.shouldRejectRead = () => true;
		await repository.loadData();
		store.shouldRejectRead = () => false;

		expect(await repository.loadData()).toMatchObject({ data: { themes }, problems: [] });
	});

	it("leaves the unread documents unchanged when another collection is saved", async () => {
		const store = createStoreWithDocuments({
			"kazoo/themes": createTestThemes(2),
			"kazoo/matches/match-1": createTestMatch(),
		});
		store.shouldRejectRead = (key) => store.entries.has(key);
		const repository = createKeyValueRepository(store);
		const { data } = await repository.loadData();

		await repository.saveData({ ...data, settings: { ...data.settings, volume: 0.5 } });

		expect(store.writes).toMatchObject([{ key: "kazoo/settings" }]);
	});

	it("rejects when the keys cannot be listed", async () => {
		const store = createFakeKeyValueStore();
		store.getAllKeys = () => Promise.reject(new Error("database locked"));

		await expect(loadData(store)).rejects.toThrow("database locked");
	});
});

describe.each([
	["truncated JSON", '{"formatVersion":2,"data":[{"id":"a', "corrupt"],
	["JSON without a formatVersion", "[]", "corrupt"],
	["data of the wrong type", '{"formatVersion":2,"data":7}', "corrupt"],
	["a newer formatVersion", '{"formatVersion":3,"data":[]}', "newer_format"],
	["a newer formatVersion without a data field", '{"formatVersion":3,"rows":[]}', "newer_format"],
])("%s", (_content, text, kind) => {
	it("loads every collection as empty and reports each document", async () => {
		const store = createFakeKeyValueStore(
			Object.fromEntries(DOCUMENT_KEYS.map(([_collection, key]) => [key, text])),
		);

		const { data, problems } = await loadData(store);

		expect(data).toEqual(EMPTY_STORED_DATA);
		expect(new Set(problems)).toEqual(
			new Set(
				DOCUMENT_KEYS.map(([collection, key]) =>
					expect.objectContaining({ key, collection, kind }),
				),
			),
		);
	});
});

describe("one invalid row", () => {
	it("keeps the valid themes", async () => {
		const [first, second, third] = createTestThemes(3);
		const store = createStoreWithDocuments({
			"kazoo/themes": [first, { ...second, text: "" }, third],
		});

		const { data, problems } = await loadData(store);

		expect(data.themes).toEqual([first, third]);
		expect(problems).toMatchObject([
			{ key: "kazoo/themes", kind: "corrupt", loss: { kind: "rows", lostCount: 1, rowCount: 3 } },
		]);
	});

	it("keeps the valid sessions", async () => {
		const session = createTestSession();
		const store = createStoreWithDocuments({ "kazoo/sessions/2027-01": [null, session] });

		expect((await loadData(store)).data.sessionsByMonth).toEqual({ "2027-01": [session] });
	});

	it("is not reported again at the next launch", async () => {
		const theme = createTestTheme();
		const store = createStoreWithDocuments({ "kazoo/themes": [theme, null] });
		await loadData(store);

		expect(await loadData(store)).toMatchObject({ data: { themes: [theme] }, problems: [] });
	});
});

describe("one invalid field of a row", () => {
	const theme = createTestTheme();
	const category = createTestCategory();
	const session = createTestSession();

	it.each([
		["kazoo/themes", { ...theme, categoryId: 7 }, { themes: [theme] }],
		["kazoo/themes", { ...theme, id: 7 }, { themes: [{ text: "The spare key" }] }],
		["kazoo/themes", { ...theme, isHidden: 7 }, { themes: [{ id: "theme-1" }] }],
		["kazoo/categories", { ...category, rule: 7, minPlayerCount: 0 }, { categories: [category] }],
		[
			"kazoo/sessions/2027-01",
			{ ...session, nature: 7, startedAt: 7 },
			{ sessionsByMonth: { "2027-01": [{ ...session, startedAt: "2027-01-01T12:00:00.000Z" }] } },
		],
	])("takes its default in %s, row %#", async (key, row, expectedData) => {
		expect(await loadData(createStoreWithDocuments({ [key]: [row] }))).toMatchObject({
			data: expectedData,
			problems: [{ loss: { kind: "fields" } }],
		});
	});
});

describe("one invalid settings field", () => {
	const settings = { ...DEFAULT_SETTINGS, language: "fr", foulThreshold: 5 };

	it.each([
		[{ volume: 7 }, { volume: 1 }],
		[{ caucusSec: undefined }, { caucusSec: 30 }],
		[{ warnSec: [120, 2, 15] }, { warnSec: [120, 15] }],
		[{ defaultDurationsSec: [] }, { defaultDurationsSec: [60, 120, 180, 300, 480] }],
	])("reads %p as %p and keeps the other fields", async (invalidField, expectedField) => {
		const store = createStoreWithDocuments({ "kazoo/settings": { ...settings, ...invalidField } });

		expect((await loadData(store)).data.settings).toEqual({ ...settings, ...expectedField });
	});
});

describe("an unknown categoryId", () => {
	const categories = [createTestCategory()];
	const sungTheme = createTestTheme({ categoryId: "sung" });

	it("reads as null on a theme, without a problem", async () => {
		const themes = [sungTheme, createTestTheme({ id: "theme-2", categoryId: "deleted" })];
		const store = createStoreWithDocuments({
			"kazoo/categories": categories,
			"kazoo/themes": themes,
		});

		expect(await loadData(store)).toMatchObject({
			data: { themes: [{ categoryId: "sung" }, { categoryId: null }] },
			problems: [],
		});
	});

	it("reads as null in the quick options", async () => {
		const quickOptions = { ...DEFAULT_QUICK_OPTIONS, categoryId: "deleted", players: 2 };
		const store = createStoreWithDocuments({
			"kazoo/categories": categories,
			"kazoo/quick-options": quickOptions,
		});

		const { data } = await loadData(store);

		expect(data.quickOptions).toMatchObject({ categoryId: null, players: 2 });
	});

	it("survives a save of the themes, and applies again when the category returns", async () => {
		const store = createStoreWithDocuments({ "kazoo/themes": [sungTheme] });
		const repository = createKeyValueRepository(store);
		const { data } = await repository.loadData();
		await repository.saveData({ ...data, themes: [...data.themes] });

		store.entries.set("kazoo/categories", encodeDocument(categories));

		expect((await loadData(store)).data.themes).toEqual([sungTheme]);
	});
});
