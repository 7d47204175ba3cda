import type { Backup } from "@/domain/import-export/backup/backup-format";
import { parseBackup } from "@/domain/import-export/backup/parse-backup";
import { planRestore, type RestorePlan } from "@/domain/import-export/backup/plan-restore";
import type { Message } from "@/i18n/message";
import type { CardBack } from "@/models/card-back";
import { MAX_BYTES } from "@/models/limits";
import type { AppStore } from "@/store/app-store";
import { saveChanges } from "@/store/persistence";
import { waitForNextFrame } from "@/store/wait-for-next-frame";
import { pickTextFile } from "./file-actions";

export interface RestoreSummary extends Omit<RestorePlan, "data"> {
	backup: Backup;
}

export type RestoreResult = RestoreSummary | { error: Message };

/** A backup is UTF-8 text, so any other content is not a backup. */
const FILE_ERROR_KEYS = {
	too_large: "backup.error.too_large",
	unreadable: "import.error.unreadable",
	not_utf8: "backup.error.not_utf8",
	not_text: "backup.error.foreign",
	workbook: "backup.error.foreign",
} as const;

/** Validates a picked backup and counts what it would change. Resolves to null when the user cancels. */
export async function pickBackup(store: AppStore): Promise<RestoreResult | null> {
	const file = await pickTextFile(store, MAX_BYTES.backupFile);
	if (!file) return null;
	if ("error" in file) {
		const values = { megabytes: MAX_BYTES.backupFile / 1e6 };
		return { error: { key: FILE_ERROR_KEYS[file.error], values } };
	}

	const parsed = parseBackup(file.text);
	if ("error" in parsed) return { error: { key: `backup.error.${parsed.error}` } };

	const { counts, exceededLimit } = planRestore(store.getState(), parsed.backup);
	return { backup: parsed.backup, counts, exceededLimit };
}

/** Returns a file name for the photo of a new card back that no other card back uses. */
function selectFileName(store: AppStore, { imageFileName }: CardBack): string {
	const isUsed = store.getState().cardBacks.some((row) => row.imageFileName === imageFileName);
	if (!isUsed) return imageFileName;
	return imageFileName.replace(/^[^.]+/, store.services.randomSource.createId());
}

/**
 * Writes the photos of the new card backs, and those whose file this device has lost.
 * Resolves to the new card backs, with the file names that their photos were given.
 */
async function writePhotos(store: AppStore, backup: Backup): Promise<Backup["cardBacks"]> {
	const { photoStore } = store.services;
	const newCardBacks: Backup["cardBacks"] = [];
	for (const cardBack of backup.cardBacks) {
		const localCardBack = store.getState().cardBacks.find(({ id }) => id === cardBack.id);
		if (localCardBack && photoStore.getPhotoUri(localCardBack.imageFileName) !== null) continue;

		const imageFileName = localCardBack?.imageFileName ?? selectFileName(store, cardBack);
		await photoStore.writePhoto(imageFileName, cardBack.jpegBase64);
		if (!localCardBack) newCardBacks.push({ ...cardBack, imageFileName });
	}
	return newCardBacks;
}

/** A failed save leaves the restored data in memory, and sets `hasSaveFailed`. */
export async function restoreBackup(store: AppStore, backup: Backup): Promise<RestoreResult> {
	await waitForNextFrame();
	const cardBacks = await writePhotos(store, backup).catch(() => null);
	if (!cardBacks) return { error: { key: "backup.error.photos" } };

	const { data, counts, exceededLimit } = planRestore(store.getState(), { ...backup, cardBacks });
	// An earlier Undo of the theme bank would drop the restored themes.
	store.setState({ ...data, previousBank: null, notices: [] });
	await saveChanges(store);
	return { backup, counts, exceededLimit };
}
