import { readFile } from "node:fs/promises";
import type { Tour } from "./tour";

const visitRestore: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.press("settings.title");
	await preview.press("backup.restoreTitle");
	await inspectState("source");
	await preview.chooseFile("import.chooseFile", "notes.txt", "Not a backup");
	await inspectState("refused");
	await preview.chooseFile(
		"import.chooseFile",
		"backup.json",
		await readFile("test/fixtures/backup-v1.json"),
	);
	await preview.getControl(preview.t("backup.restore")).waitFor();
	await inspectState("preview");
	await preview.press("backup.restore");
	// The backup's settings switch the app to French.
	await preview.getControl("Terminé").waitFor();
	await inspectState("result");
};

/** Backs up while the themes are unread, then restores an edited version of that file while writes fail. */
const visitIncompleteBackup: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample, fault: "failed-read" });
	await preview.press("storage.startEmpty");
	await preview.press("settings.title");
	await preview.press("backup.create");
	await inspectState("warning");
	const download = preview.page.waitForEvent("download");
	await preview.press("backup.omission.confirm");
	const backup = JSON.parse(await readFile(await (await download).path(), "utf8"));
	for (const category of backup.categories) category.rule = "Edited on the other device";
	backup.matches[0].venue = "Edited on the other device";

	await preview.open({ fault: "failed-write" });
	await preview.press("settings.title");
	await preview.press("backup.restoreTitle");
	await preview.chooseFile("import.chooseFile", "backup.json", JSON.stringify(backup));
	await preview.getControl(preview.t("backup.restore")).waitFor();
	await inspectState("preview");
	await preview.press("backup.restore");
	await preview.getText(preview.t("backup.unsaved.title")).waitFor();
	await inspectState("unsaved");
};

export const BACKUP_TOURS = { restore: visitRestore, "incomplete-backup": visitIncompleteBackup };
