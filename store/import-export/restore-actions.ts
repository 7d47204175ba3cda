import type { Backup } from "@/domain/import-export/backup/backup-format";
import { parseBackup } from "@/domain/import-export/backup/parse-backup";
import { planRestore, type RestorePlan } from "@/domain/import-export/backup/plan-restore";
import type { Message } from "@/i18n/message";
import { MAX_BYTES } from "@/models/limits";
import type { AppStore } from "@/store/app-store";
import { saveChanges } from "@/store/persistence";
import { BANK_LIMIT_MESSAGES } from "@/store/themes/bank-updates";
import { waitForNextFrame } from "@/store/wait-for-next-frame";
import { pickTextFile } from "./file-actions";

export interface RestoreSummary {
	backup: Backup;
	addedCounts: RestorePlan["addedCounts"];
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

function planCurrentRestore(store: AppStore, backup: Backup): RestorePlan {
	return planRestore(store.getState(), backup, store.services.randomSource);
}

/** Validates a picked backup and counts what it would add. Resolves to null when the user cancels. */
export async function pickBackup(store: AppStore): Promise<RestoreResult | null> {
	const file = await pickTextFile(store, MAX_BYTES.backupFile);
	if (!file) return null;
	if ("error" in file)
		return {
			error: {
				key: FILE_ERROR_KEYS[file.error],
				values: { megabytes: MAX_BYTES.backupFile / 1e6 },
			},
		};

	const parsed = parseBackup(file.text);
	if ("error" in parsed) return { error: { key: `backup.error.${parsed.error}` } };

	const { addedCounts, exceededLimit } = planCurrentRestore(store, parsed.backup);
	return exceededLimit
		? { error: BANK_LIMIT_MESSAGES[exceededLimit] }
		: { backup: parsed.backup, addedCounts };
}

/** Writes the photos of the new card backs, and those whose file this device has lost. */
async function writePhotos(store: AppStore, backup: Backup, plan: RestorePlan): Promise<void> {
	const { photoStore } = store.services;
	for (const { id, imageFileName } of plan.data.cardBacks) {
		const jpegBase64 = backup.cardBacks.find((cardBack) => cardBack.id === id)?.jpegBase64;
		const isNeeded = imageFileName in plan.photos || photoStore.getPhotoUri(imageFileName) === null;
		if (jpegBase64 && isNeeded) await photoStore.writePhoto(imageFileName, jpegBase64);
	}
}

export async function restoreBackup(store: AppStore, backup: Backup): Promise<RestoreResult> {
	await waitForNextFrame();
	const plannedState = store.getState();
	const plan = planCurrentRestore(store, backup);
	try {
		await writePhotos(store, backup, plan);
	} catch {
		return { error: { key: "backup.error.photos" } };
	}

	// A countdown can end, and change the state, while the photos are being written.
	const { data } = store.getState() === plannedState ? plan : planCurrentRestore(store, backup);
	// An earlier Undo of the theme bank would drop the restored themes.
	store.setState({ ...data, cardBacks: plan.data.cardBacks, previousBank: null, notices: [] });
	await saveChanges(store);
	return { backup, addedCounts: plan.addedCounts };
}
