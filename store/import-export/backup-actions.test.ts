import { createI18n } from "@/i18n/create-i18n";
import { createTestStore } from "@/test/launch-store";
import { exportBackup } from "./backup-actions";

const { t } = createI18n("en");

describe("exportBackup", () => {
	it("names the limit instead of sharing a backup that restore would refuse", async () => {
		const { store, device } = createTestStore(
			{ cardBacks: [{ id: "photo", imageFileName: "photo.jpg" }] },
			{ photos: new Map([["photo.jpg", "A".repeat(50_000_000)]]) },
		);

		await exportBackup(store, t);

		expect(device.sharedFiles.length).toBe(0);
		expect(store.getState().notices).toMatchObject([
			{ messages: [{ key: "export.backupTooLarge" }] },
		]);
	});
});
