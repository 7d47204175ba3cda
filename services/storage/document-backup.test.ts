import { createTestSession } from "@/test/factories";
import { createFakeKeyValueStore, type FakeKeyValueStore } from "@/test/fakes/fake-key-value-store";
import type { LoadResult } from "../repository";
import { encodeDocument } from "./document-format";
import { createKeyValueRepository } from "./key-value-repository";

const KEY = "kazoo/recent-themes";
const BACKUP_KEY = "kazoo-backup/kazoo/recent-themes/1";

const VALID_TEXT = '{"formatVersion":2,"data":["theme-1"]}';
const INVALID_ROW_TEXT = '{"formatVersion":2,"data":["theme-1",7]}';
const TRUNCATED_TEXT = '{"formatVersion":2,"data":["the';
const CHANGED_TEXT = '{"formatVersion":2,"data":["changed"]}';

function loadData(store: FakeKeyValueStore): Promise<LoadResult> {
	return createKeyValueRepository(store).loadData();
}

/** Loads `store` and returns a function that saves CHANGED_TEXT under KEY. */
async function prepareSave(store: FakeKeyValueStore): Promise<() => Promise<void>> {
	const repository = createKeyValueRepository(store);
	const { data } = await repository.loadData();
	return () => repository.saveData({ ...data, recentThemeIds: ["changed"] });
}

describe("a corrupt document", () => {
	it.each([
		["replaced by its valid rows", INVALID_ROW_TEXT, VALID_TEXT],
		["removed", TRUNCATED_TEXT, null],
	])("is copied before it is %s", async (_outcome, text, expectedText) => {
		const store = createFakeKeyValueStore({ [KEY]: text });

		await loadData(store);

		expect(store.writes).toEqual([
			{ key: BACKUP_KEY, value: text },
			{ key: KEY, value: expectedText },
		]);
	});

	it("does not replace an earlier backup of its key", async () => {
		const store = createFakeKeyValueStore({
			[BACKUP_KEY]: INVALID_ROW_TEXT,
			[KEY]: TRUNCATED_TEXT,
		});

		await loadData(store);

		expect(Object.fromEntries(store.entries)).toEqual({
			[BACKUP_KEY]: INVALID_ROW_TEXT,
			"kazoo-backup/kazoo/recent-themes/2": TRUNCATED_TEXT,
		});
	});

	it("is reported as corrupt when it has a backup and only its replacement fails", async () => {
		const store = createFakeKeyValueStore({ [KEY]: INVALID_ROW_TEXT });
		store.shouldRejectWrite = (key) => key === KEY;

		expect(await loadData(store)).toMatchObject({
			data: { recentThemeIds: ["theme-1"] },
			problems: [{ key: KEY, kind: "corrupt" }],
		});
	});
});

describe("a corrupt document whose backup write fails", () => {
	function createStoreRejectingBackup(): FakeKeyValueStore {
		const store = createFakeKeyValueStore({ [KEY]: INVALID_ROW_TEXT });
		store.shouldRejectWrite = (key) => key === BACKUP_KEY;
		return store;
	}

	it("is reported with its valid rows", async () => {
		expect(await loadData(createStoreRejectingBackup())).toMatchObject({
			data: { recentThemeIds: ["theme-1"] },
			problems: [{ key: KEY, kind: "corrupt", text: INVALID_ROW_TEXT }],
		});
	});

	it("is not overwritten while the backup write keeps failing", async () => {
		const store = createStoreRejectingBackup();
		const saveChange = await prepareSave(store);

		await expect(saveChange()).rejects.toThrow("recentThemeIds");

		expect(store.entries.get(KEY)).toBe(INVALID_ROW_TEXT);
	});

	it("is not removed while the backup write keeps failing", async () => {
		const sessionsKey = "kazoo/sessions/2027-01";
		const store = createFakeKeyValueStore({
			[sessionsKey]: encodeDocument([createTestSession(), null]),
		});
		store.shouldRejectWrite = (key) => key !== sessionsKey;
		const repository = createKeyValueRepository(store);
		const { data } = await repository.loadData();

		await expect(repository.saveData({ ...data, sessionsByMonth: {} })).rejects.toThrow(
			"sessionsByMonth",
		);

		expect(store.writes).toEqual([]);
	});

	it("is overwritten once the backup write succeeds", async () => {
		const store = createStoreRejectingBackup();
		const saveChange = await prepareSave(store);
		store.shouldRejectWrite = () => false;

		await saveChange();

		expect(store.writes).toEqual([
			{ key: BACKUP_KEY, value: INVALID_ROW_TEXT },
			{ key: KEY, value: CHANGED_TEXT },
		]);
	});
});
