import { screen } from "@testing-library/react-native";
import { formatBackup } from "@/domain/import-export/backup/format-backup";
import { EMPTY_STORED_DATA } from "@/models/stored-data";
import { createTestThemes, TEST_NOW_MS } from "@/test/factories";
import { openTab, pressControls } from "@/test/interactions";
import { createPickedFile } from "@/test/picked-file";
import { renderApp } from "@/test/render-app";
import { runProgressStep } from "@/test/run-progress-step";

const BACKUP_TEXT = formatBackup(
	{ ...EMPTY_STORED_DATA, themes: createTestThemes(3) },
	{},
	TEST_NOW_MS,
);

/** Picks a file on a device that already has "Theme 1". */
async function pickBackupFile(text: string) {
	const device = await renderApp(
		{ themes: createTestThemes(1) },
		{ nextFile: createPickedFile(text) },
	);
	device.storage.writes = [];
	await pressControls("Settings", "Restore a backup", "Choose a file");
	return device;
}

describe("Back up", () => {
	it("shares one dated file", async () => {
		const device = await renderApp({ themes: createTestThemes(3) });

		await pressControls("Settings", "Back up");

		expect(device.sharedFiles).toMatchObject([{ fileName: "kazoo-backup-2027-01-09.json" }]);
	});
});

describe("Back up with a missing photo", () => {
	it("warns before it shares", async () => {
		const device = await renderApp({ cardBacks: [{ id: "photo", imageFileName: "photo.jpg" }] });

		await pressControls("Settings", "Back up");

		expect(screen.getByText(/^1 card-back photo is missing\./)).toBeOnTheScreen();
		expect(device.sharedFiles).toEqual([]);
	});
});

describe("Restore a backup", () => {
	it("shows the number of rows that it keeps", async () => {
		await pickBackupFile(BACKUP_TEXT.replace("Theme 1", "Earlier text"));

		expect(screen.getByText("1 kept as it is on this device")).toBeOnTheScreen();
	});

	it("shows Backup restored only once the write succeeds", async () => {
		const device = await pickBackupFile(BACKUP_TEXT);
		device.storage.shouldRejectWrite = () => true;
		await runProgressStep("Restore");
		expect(screen.queryByText("Backup restored")).toBeNull();

		device.storage.shouldRejectWrite = () => false;
		await pressControls("Try again");

		expect(screen.getByText("Backup restored")).toBeOnTheScreen();
	});

	it("shows the date of the file and its total and new row counts", async () => {
		await pickBackupFile(BACKUP_TEXT);

		expect(screen.getByText("Backup from 9 Jan 2027")).toBeOnTheScreen();
		expect(screen.getByText("3 in the backup")).toBeOnTheScreen();
		expect(screen.getByText("+2")).toBeOnTheScreen();
	});

	it("labels a collection that the restore does not change", async () => {
		await pickBackupFile(
			formatBackup({ ...EMPTY_STORED_DATA, themes: createTestThemes(1) }, {}, TEST_NOW_MS),
		);

		expect(screen.getByText("No change")).toBeOnTheScreen();
	});

	it("writes nothing before Restore is pressed", async () => {
		const device = await pickBackupFile(BACKUP_TEXT);

		expect(device.storage.writes).toEqual([]);
	});

	it("adds the missing themes to the list", async () => {
		await pickBackupFile(BACKUP_TEXT);

		await runProgressStep("Restore");
		await pressControls("Done", "Back");
		await openTab("Themes");

		expect(screen.getAllByRole("button", { name: /^Theme \d/ })).toHaveLength(3);
	});

	it("shows the cause of a refusal and writes nothing", async () => {
		const device = await pickBackupFile(BACKUP_TEXT.slice(0, -20));

		expect(screen.getByText(/^This backup is damaged or incomplete/)).toBeOnTheScreen();
		expect(device.storage.writes).toEqual([]);
	});
});
