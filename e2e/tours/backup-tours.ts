import { readFile } from "node:fs/promises";
import type { Tour } from "./tour";

const visitRestore: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.press("settings.title");
	await preview.press("backup.restoreTitle");
	await preview.chooseFile("import.chooseFile", "notes.txt", "Not a backup");
	await inspectState("refused");
	await preview.chooseFile(
		"import.chooseFile",
		"backup.json",
		await readFile("test/fixtures/backup-v1.json"),
	);
	await inspectState("preview");
	await preview.press("backup.restore");
	await inspectState("result");
};

export const BACKUP_TOURS = { restore: visitRestore };
