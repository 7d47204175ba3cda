import type { TFunction } from "i18next";
import { toCalendarDate } from "@/domain/dates";
import type { BackupOmissions } from "@/domain/import-export/backup/backup-format";
import { formatBackup } from "@/domain/import-export/backup/format-backup";
import { getByteLength } from "@/domain/text";
import { MAX_BYTES } from "@/models/limits";
import type { AppStore } from "@/store/app-store";
import { showNotice } from "@/store/notices";
import { runDataExport } from "./run-export";

/** A backup never includes `quickRun`. */
function listOmittedCollections(store: AppStore): BackupOmissions["unreadCollections"] {
	return store.services.repository.listUnreadCollections().filter((name) => name !== "quickRun");
}

/** Returns the data that `exportBackup` would omit. */
export function findBackupOmissions(store: AppStore): BackupOmissions {
	const { photoStore } = store.services;
	const missingPhotos = store
		.getState()
		.cardBacks.filter(({ imageFileName }) => photoStore.getPhotoUri(imageFileName) === null);
	return { unreadCollections: listOmittedCollections(store), photoCount: missingPhotos.length };
}

export function exportBackup(store: AppStore, t: TFunction): Promise<void> {
	const { fileExporter, photoStore } = store.services;
	return runDataExport(store, "backup", async () => {
		const photos: Record<string, string> = {};
		for (const { imageFileName } of store.getState().cardBacks) {
			const imageBase64 = await photoStore.readPhoto(imageFileName);
			if (imageBase64 !== null) photos[imageFileName] = imageBase64;
		}
		const unreadCollections = listOmittedCollections(store);
		const text = formatBackup(store.getState(), photos, Date.now(), unreadCollections);
		// Restore refuses a larger file, so it is not exported.
		if (getByteLength(text) > MAX_BYTES.backupFile) {
			const values = { megabytes: MAX_BYTES.backupFile / 1e6 };
			showNotice(store, { messages: [{ key: "export.backupTooLarge", values }] });
			return;
		}
		await fileExporter.shareText(
			t("export.backupFileName", { date: toCalendarDate(Date.now()) }),
			"json",
			text,
		);
	});
}
