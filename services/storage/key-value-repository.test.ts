import { addSessions } from "@/domain/results/session-history";
import { startCountdown } from "@/domain/timer/countdown";
import type { Match } from "@/models/match";
import { EMPTY_STORED_DATA, type StoredData } from "@/models/stored-data";
import {
	createTestCards,
	createTestCategory,
	createTestFouls,
	createTestMatch,
	createTestSession,
	createTestTheme,
	createTestThemes,
	TEST_NOW_MS,
} from "@/test/factories";
import { createFakeKeyValueStore, type FakeKeyValueStore } from "@/test/fakes/fake-key-value-store";
import type { Repository } from "../repository";
import { encodeDocument } from "./document-format";
import { createKeyValueRepository } from "./key-value-repository";

const MATCH_KEY = "kazoo/matches/match-1";
const SESSIONS_KEY = "kazoo/sessions/2027-01";

const match = createTestMatch();
const matchesById = { "match-1": match };
const sessionsByMonth = { "2027-01": [createTestSession()] };
const categories = [createTestCategory()];
const themes = [createTestTheme()];

let store: FakeKeyValueStore;
let repository: Repository;
let initialData: StoredData;

beforeEach(async () => {
	store = createFakeKeyValueStore();
	repository = createKeyValueRepository(store);
	initialData = (await repository.loadData()).data;
});

function saveCollections(collections: Partial<StoredData>): Promise<void> {
	return repository.saveData({ ...initialData, ...collections });
}

/** Saves `collections` and clears the record of writes. */
async function seedCollections(collections: Partial<StoredData>): Promise<void> {
	await saveCollections(collections);
	store.writes = [];
}

async function loadAfterRestart(): Promise<StoredData> {
	return (await createKeyValueRepository(store).loadData()).data;
}

function listWrittenKeys(): string[] {
	return store.writes.map((write) => write.key);
}

/** Resolves, once the next write has started, to the function that completes it. */
function suspendNextWrite(): Promise<() => void> {
	const { multiSet } = store;
	return new Promise((resolveStart) => {
		jest.spyOn(store, "multiSet").mockImplementationOnce(async (entries) => {
			await new Promise<void>((resume) => resolveStart(resume));
			await multiSet(entries);
		});
	});
}

describe("changed documents", () => {
	it("writes one document per match and per month", async () => {
		await saveCollections({
			matchesById: { ...matchesById, "match-2": createTestMatch({ id: "match-2" }) },
			sessionsByMonth: addSessions(sessionsByMonth, [
				createTestSession({ id: "session-2", startedAt: "2027-02-06T19:00:00.000Z" }),
			]),
		});

		expect(listWrittenKeys()).toEqual([
			MATCH_KEY,
			"kazoo/matches/match-2",
			SESSIONS_KEY,
			"kazoo/sessions/2027-02",
		]);
	});

	it("writes nothing when the loaded data is saved unchanged", async () => {
		await seedCollections({ matchesById, sessionsByMonth, categories, themes });
		const { data } = await repository.loadData();

		await repository.saveData(data);

		expect(store.writes).toEqual([]);
	});

	it("writes only the changed document, with its formatVersion", async () => {
		await seedCollections({ matchesById, themes });

		await saveCollections({ matchesById, themes, recentThemeIds: ["theme-1"] });

		expect(store.writes).toEqual([
			{ key: "kazoo/recent-themes", value: '{"formatVersion":2,"data":["theme-1"]}' },
		]);
	});

	it("removes the documents of a deleted match and month", async () => {
		await seedCollections({ matchesById, sessionsByMonth, themes });

		await saveCollections({ themes });

		expect([...store.entries.keys()]).toEqual(["kazoo/themes"]);
	});
});

describe("concurrent calls", () => {
	it("writes only the newest value, after the write in progress", async () => {
		const writeStart = suspendNextWrite();
		const firstSave = saveCollections({ recentThemeIds: ["first"] });
		const resumeWrite = await writeStart;

		const laterSaves = ["second", "third"].map((id) => saveCollections({ recentThemeIds: [id] }));
		setTimeout(resumeWrite);
		await Promise.all([firstSave, ...laterSaves]);

		expect(store.writes.map((write) => write.value)).toEqual([
			'{"formatVersion":2,"data":["first"]}',
			'{"formatVersion":2,"data":["third"]}',
		]);
	});

	it("loads after the write in progress", async () => {
		const writeStart = suspendNextWrite();
		const save = saveCollections({ matchesById });
		setTimeout(await writeStart);

		const [{ data }] = await Promise.all([repository.loadData(), save]);

		expect(data.matchesById).toEqual(matchesById);
	});
});

describe("write order", () => {
	const quickRun: StoredData["quickRun"] = {
		...createTestSession(),
		turnIndex: 0,
		playersLabel: "",
		durationsSec: [180],
		alternatesTeams: true,
		countdown: startCountdown(180, TEST_NOW_MS),
	};

	it("writes categories before themes", async () => {
		await saveCollections({ themes, categories });

		expect(listWrittenKeys()).toEqual(["kazoo/categories", "kazoo/themes"]);
	});

	it("does not write themes when the write of categories fails", async () => {
		store.shouldRejectWrite = (key) => key === "kazoo/categories";

		await expect(saveCollections({ themes, categories })).rejects.toThrow("categories");

		expect(store.writes).toEqual([]);
	});

	it("writes a session before it clears the run", async () => {
		await seedCollections({ quickRun });

		await saveCollections({ quickRun: null, sessionsByMonth });

		expect(listWrittenKeys()).toEqual([SESSIONS_KEY, "kazoo/quick-run"]);
	});

	it("does not clear the run when the write of its session fails", async () => {
		await seedCollections({ quickRun });
		store.shouldRejectWrite = (key) => key === SESSIONS_KEY;

		await expect(saveCollections({ quickRun: null, sessionsByMonth })).rejects.toThrow(
			"sessionsByMonth",
		);

		expect(store.writes).toEqual([]);
	});
});

describe("failed writes", () => {
	it("retries a failed write with the next change", async () => {
		store.shouldRejectWrite = () => true;
		await expect(saveCollections({ matchesById })).rejects.toThrow("matchesById");
		store.shouldRejectWrite = () => false;

		await saveCollections({ matchesById, themes });

		expect(listWrittenKeys()).toEqual([MATCH_KEY, "kazoo/themes"]);
	});

	it("writes unrelated documents after a failed write", async () => {
		store.shouldRejectWrite = (key) => key === MATCH_KEY;

		await expect(saveCollections({ matchesById, themes })).rejects.toThrow("matchesById");

		expect(listWrittenKeys()).toEqual(["kazoo/themes"]);
	});

	it("writes the other documents of a failed batch", async () => {
		store.shouldRejectWrite = (key) => key === MATCH_KEY;
		const twoMatches = { ...matchesById, "match-2": createTestMatch({ id: "match-2" }) };

		await expect(saveCollections({ matchesById: twoMatches })).rejects.toThrow("matchesById");

		expect(listWrittenKeys()).toEqual(["kazoo/matches/match-2"]);
	});

	it("removes unrelated documents after a failed removal", async () => {
		await seedCollections({ matchesById, sessionsByMonth });
		store.shouldRejectWrite = (key) => key === MATCH_KEY;

		await expect(saveCollections({})).rejects.toThrow();

		expect([...store.entries.keys()]).toEqual([MATCH_KEY]);
	});

	it("writes an undo after a rejected write that took effect", async () => {
		await seedCollections({ matchesById });
		jest.spyOn(store, "multiSet").mockImplementationOnce(async ([[key, value]]) => {
			store.entries.set(key, value);
			throw new Error("manifest write failed");
		});
		const changedMatches = { "match-1": { ...match, currentPeriod: 2 } };
		await expect(saveCollections({ matchesById: changedMatches })).rejects.toThrow("matchesById");

		await saveCollections({ matchesById });

		expect((await loadAfterRestart()).matchesById).toEqual(matchesById);
	});

	it("uses the space of a removed document for a write of the same save", async () => {
		await seedCollections({ matchesById });
		store.maxDatabaseBytes = 1000;

		await saveCollections({ matchesById: { "match-2": createTestMatch({ id: "match-2" }) } });

		expect([...store.entries.keys()]).toEqual(["kazoo/matches/match-2"]);
	});

	it("keeps the stored document when the database is full", async () => {
		await seedCollections({ themes });
		store.maxDatabaseBytes = 1000;

		await expect(saveCollections({ themes: createTestThemes(100) })).rejects.toThrow("themes");

		expect((await loadAfterRestart()).themes).toEqual(themes);
	});
});

describe("document size", () => {
	/** Saves a document of `sizeBytes` in UTF-8, which has 500,000 fewer characters than bytes. */
	function saveDocumentOfSize(sizeBytes: number): Promise<void> {
		const overheadBytes = encodeDocument([createTestTheme({ text: "" })]).length;
		const text = "é".repeat(500_000) + "a".repeat(sizeBytes - overheadBytes - 1_000_000);
		return saveCollections({ themes: [createTestTheme({ text })] });
	}

	it("writes a document of 1,900,000 bytes", async () => {
		await saveDocumentOfSize(1_900_000);

		expect(listWrittenKeys()).toEqual(["kazoo/themes"]);
	});

	it("refuses a document of 1,900,001 bytes", async () => {
		await expect(saveDocumentOfSize(1_900_001)).rejects.toThrow("themes");

		expect(listWrittenKeys()).toEqual([]);
	});
});

describe("ten seasons of data", () => {
	const NINE_HOURS_MS = 9 * 3_600_000;
	const finishedMatches = Array.from({ length: 500 }, (_value, index) =>
		createTestMatch({
			id: `finished-${index}`,
			status: "finished",
			cards: createTestCards(Array(16).fill({ winnerTeamId: "red" })),
			fouls: createTestFouls({ foulCount: 6 }),
		}),
	);
	const sessions = Array.from({ length: 10_000 }, (_value, index) =>
		createTestSession({
			id: `session-${index}`.padEnd(36, "x"),
			categoryName: "In the style of a fairy tale",
			startedAt: new Date(TEST_NOW_MS - index * NINE_HOURS_MS).toISOString(),
		}),
	);
	const largeData: StoredData = {
		...EMPTY_STORED_DATA,
		categories,
		themes: createTestThemes(5000, { categoryId: "sung" }),
		sessionsByMonth: addSessions({}, sessions),
		matchesById: Object.fromEntries(
			finishedMatches.map((finishedMatch) => [finishedMatch.id, finishedMatch]),
		),
	};

	async function listVoteWrites(data: StoredData): Promise<FakeKeyValueStore["writes"]> {
		const addMatch = (overrides: Partial<Match>): StoredData => ({
			...data,
			matchesById: { ...data.matchesById, "match-1": createTestMatch(overrides) },
		});
		await seedCollections(
			addMatch({ cards: createTestCards([{ state: "revealed" }]), phase: { kind: "vote" } }),
		);
		await saveCollections(addMatch({ cards: createTestCards([{ winnerTeamId: "red" }]) }));
		return [...store.writes];
	}

	it("reads back 5,000 themes, 10,000 sessions and 500 matches", async () => {
		await repository.saveData(largeData);

		expect(await createKeyValueRepository(store).loadData()).toEqual({
			data: largeData,
			problems: [],
		});
	});

	it("writes 500 matches in one call", async () => {
		jest.spyOn(store, "multiSet");

		await saveCollections({ matchesById: largeData.matchesById });

		expect(store.multiSet).toHaveBeenCalledTimes(1);
	});

	it("reads every document in one call", async () => {
		await repository.saveData(largeData);
		jest.spyOn(store, "multiGet");
		jest.spyOn(store, "getItem");

		await repository.loadData();

		expect(store.multiGet).toHaveBeenCalledTimes(1);
		expect(store.getItem).not.toHaveBeenCalled();
	});

	it("lists the keys once", async () => {
		jest.spyOn(store, "getAllKeys");

		await repository.loadData();

		expect(store.getAllKeys).toHaveBeenCalledTimes(1);
	});

	it("writes the same bytes for a vote as with no other data", async () => {
		const expectedWrites = await listVoteWrites(EMPTY_STORED_DATA);

		const writes = await listVoteWrites(largeData);

		expect(writes).toMatchObject([{ key: MATCH_KEY }]);
		expect(writes).toEqual(expectedWrites);
	});
});
