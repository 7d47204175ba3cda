import { createI18n } from "@/i18n/create-i18n";
import { DEFAULT_QUICK_OPTIONS } from "@/models/session";
import { DEFAULT_SETTINGS } from "@/models/settings";
import type { StoredData } from "@/models/stored-data";
import type { PickedFile } from "@/services/file-picker";
import type { AppStore } from "@/store/app-store";
import { finishQuickRun, startQuickRun } from "@/store/quick-improv/quick-run-actions";
import { selectSessionCount } from "@/store/results/session-actions";
import { undoBankChange } from "@/store/themes/bank-updates";
import { deleteThemes, saveTheme } from "@/store/themes/theme-actions";
import {
	createTestCard,
	createTestCategory,
	createTestGroup,
	createTestMatch,
	createTestSession,
	createTestTheme,
	createTestThemes,
} from "@/test/factories";
import { launchStore, restartStore } from "@/test/launch-store";
import { createPickedFile } from "@/test/picked-file";
import { exportBackup } from "./backup-actions";
import { pickBackup, type RestoreResult, restoreBackup } from "./restore-actions";

const PHOTO_BASE64 = "cGhvdG8=";
const BACKED_UP_DATA: StoredData = {
	settings: { ...DEFAULT_SETTINGS, volume: 0.5, defaultCardBackId: "photo" },
	categories: [createTestCategory()],
	themes: createTestThemes(2, { categoryId: "sung", isHidden: true }),
	recentThemeIds: ["theme-2"],
	quickOptions: { ...DEFAULT_QUICK_OPTIONS, categoryId: "sung" },
	quickRun: null,
	playerGroups: [createTestGroup({ absentNames: ["Sam"] })],
	sessionsByMonth: { "2027-01": [createTestSession()] },
	matchesById: { "match-1": createTestMatch({ cardBackId: "photo", cards: [createTestCard()] }) },
	cardBacks: [{ id: "photo", imageFileName: "photo.jpg" }],
};

/** Launches a store whose file picker returns a backup that another device exported. */
async function launchWithBackupFile(localData: Partial<StoredData> = {}) {
	const source = await launchStore(BACKED_UP_DATA, {
		photos: new Map([["photo.jpg", PHOTO_BASE64]]),
	});
	await exportBackup(source.store, createI18n("en").t);
	return launchStore(localData, {
		nextFile: createPickedFile(source.device.sharedFiles[0]?.content ?? ""),
	});
}

async function restorePickedFile(store: AppStore): Promise<RestoreResult | null> {
	const preview = await pickBackup(store);
	if (!preview || "error" in preview) return preview;
	const result = restoreBackup(store, preview.backup);
	await jest.advanceTimersByTimeAsync(100);
	return result;
}

describe("restoreBackup", () => {
	it("stores the backed-up data on an empty install", async () => {
		const { store, device } = await launchWithBackupFile();

		await restorePickedFile(store);

		expect((await restartStore(device)).getState()).toMatchObject(BACKED_UP_DATA);
	});

	it("writes the card-back photos", async () => {
		const { store, device } = await launchWithBackupFile();

		await restorePickedFile(store);

		expect([...device.photos]).toEqual([["photo.jpg", PHOTO_BASE64]]);
	});

	it("writes the photo of a local card back whose file is missing", async () => {
		const { store, device } = await launchWithBackupFile(BACKED_UP_DATA);

		await restorePickedFile(store);

		expect([...device.photos]).toEqual([["photo.jpg", PHOTO_BASE64]]);
	});

	it("does not overwrite the photo of another card back with the same file name", async () => {
		const { store, device } = await launchWithBackupFile({
			cardBacks: [{ id: "other", imageFileName: "photo.jpg" }],
		});
		device.photos.set("photo.jpg", "b3RoZXI=");

		await restorePickedFile(store);

		const { cardBacks } = store.getState();
		expect(cardBacks.map(({ imageFileName }) => device.photos.get(imageFileName))).toEqual([
			"b3RoZXI=",
			PHOTO_BASE64,
		]);
	});

	it("returns the themes to a category that was damaged before another theme was saved", async () => {
		const { device } = await launchWithBackupFile(BACKED_UP_DATA);
		device.storage.entries.set("kazoo/categories", "damaged");
		saveTheme(await restartStore(device), { text: "Low tide", categoryId: null });
		const restartedStore = await restartStore(device);

		await restorePickedFile(restartedStore);

		expect(restartedStore.getState().themes.map(({ categoryId }) => categoryId)).toEqual([
			null,
			"sung",
			"sung",
		]);
	});

	it("adds and writes nothing the second time", async () => {
		const { store, device } = await launchWithBackupFile();
		await restorePickedFile(store);
		device.storage.writes = [];

		const result = await restorePickedFile(store);

		expect(result).toMatchObject({
			counts: { themes: { added: 0 }, matches: { added: 0 }, cardBacks: { added: 0 } },
		});
		expect(device.storage.writes).toEqual([]);
	});

	it("stores nothing when a photo cannot be written", async () => {
		const { store, device } = await launchWithBackupFile();
		store.services.photoStore.writePhoto = () => Promise.reject(new Error("write rejected"));

		const result = await restorePickedFile(store);

		expect(result).toEqual({ error: { key: "backup.error.photos" } });
		expect(device.storage.writes).toEqual([]);
	});

	it("keeps the session of a run that ends while the photos are written", async () => {
		const { store } = await launchWithBackupFile();
		startQuickRun(store, createTestCard(), 0);
		store.services.photoStore.writePhoto = async () => finishQuickRun(store);

		await restorePickedFile(store);

		expect(selectSessionCount(store.getState())).toBe(2);
	});

	it("disables an earlier Undo, which would drop the restored themes", async () => {
		const { store } = await launchWithBackupFile({ themes: [createTestTheme({ id: "local" })] });
		deleteThemes(store, new Set(["local"]));

		await restorePickedFile(store);
		undoBankChange(store);

		expect(store.getState().themes).toMatchObject([{ text: "Theme 1" }, { text: "Theme 2" }]);
	});
});

describe("pickBackup", () => {
	it("returns null when the user cancels", async () => {
		const { store } = await launchStore();

		expect(await pickBackup(store)).toBeNull();
	});

	it.each<[string, string, PickedFile]>([
		[
			"a truncated backup",
			"backup.error.damaged",
			createPickedFile('{"format":"kazoo-backup","for'),
		],
		[
			"a newer backup",
			"backup.error.newer_format",
			createPickedFile('{"format":"kazoo-backup","formatVersion":3}'),
		],
		["other JSON", "backup.error.foreign", createPickedFile('["Low tide"]')],
		["a PDF", "backup.error.foreign", createPickedFile("%PDF-1.7")],
		["a workbook", "backup.error.foreign", createPickedFile("PK\x03\x04")],
		["Latin-1 text", "backup.error.not_utf8", createPickedFile("Marée basse", "latin1")],
		[
			"a file over 50 MB",
			"backup.error.too_large",
			{ ...createPickedFile("{}"), sizeBytes: 50_000_001 },
		],
		[
			"an unreadable file",
			"import.error.unreadable",
			{ sizeBytes: 1, readBytes: () => Promise.reject(new Error("read rejected")) },
		],
	])("refuses %s with %s and changes nothing", async (_description, expectedKey, nextFile) => {
		const { store } = await launchStore(BACKED_UP_DATA, { nextFile });
		const initialState = store.getState();

		const result = await pickBackup(store);

		expect(result).toMatchObject({ error: { key: expectedKey } });
		expect(store.getState()).toBe(initialState);
	});
});
