import { listSessions } from "@/domain/results/session-history";
import { finishQuickRun, startQuickRun } from "@/store/quick-improv/quick-run-actions";
import { updateSettings } from "@/store/settings/settings-actions";
import { saveTheme } from "@/store/themes/theme-actions";
import { createTestCard, createTestThemes } from "@/test/factories";
import { returnToForeground } from "@/test/fake-clock";
import { createFakeKeyValueStore } from "@/test/fakes/fake-key-value-store";
import { flushWrites, launchStore, restartStore } from "@/test/launch-store";
import { showNotice } from "./notices";

describe("startPersistence", () => {
	it("writes only the document that changed", async () => {
		const { store, device } = await launchStore({ themes: createTestThemes(3) });
		device.storage.writes = [];

		updateSettings(store, { volume: 0.5 });
		await flushWrites();

		expect(device.storage.writes.map(({ key }) => key)).toEqual(["kazoo/settings"]);
	});

	it("does not save for a change of transient state", async () => {
		const { store } = await launchStore();
		const saveData = jest.spyOn(store.services.repository, "saveData");

		showNotice(store, { messages: [{ key: "themes.added" }] });

		expect(saveData).not.toHaveBeenCalled();
	});

	it("stores the last of several consecutive values", async () => {
		const { store, device } = await launchStore();

		for (const volume of [0.1, 0.2, 0.3]) updateSettings(store, { volume });

		expect((await restartStore(device)).getState().settings.volume).toBe(0.3);
	});
});

describe("a rejected write", () => {
	async function rejectThemeWrite() {
		const storage = createFakeKeyValueStore();
		storage.shouldRejectWrite = jest.fn(() => true);
		const { store, device } = await launchStore({}, { storage });
		saveTheme(store, { text: "Low tide", categoryId: null });
		await flushWrites();
		return { store, device };
	}

	it("sets hasSaveFailed and keeps the state in memory", async () => {
		const { store } = await rejectThemeWrite();

		expect(store.getState()).toMatchObject({ hasSaveFailed: true, themes: [{ text: "Low tide" }] });
	});

	it("is not retried while the state is unchanged", async () => {
		const { device } = await rejectThemeWrite();

		await jest.advanceTimersByTimeAsync(60_000);

		expect(device.storage.shouldRejectWrite).toHaveBeenCalledTimes(1);
	});

	it("is retried with the next change of another collection", async () => {
		const { store, device } = await rejectThemeWrite();
		device.storage.shouldRejectWrite = () => false;

		updateSettings(store, { volume: 0.5 });

		expect((await restartStore(device)).getState().themes).toMatchObject([{ text: "Low tide" }]);
	});

	it("is retried on return to the foreground", async () => {
		const { store, device } = await rejectThemeWrite();
		device.storage.shouldRejectWrite = () => false;

		returnToForeground(device, 60_000);
		await flushWrites();

		expect(store.getState().hasSaveFailed).toBe(false);
	});

	it("keeps hasSaveFailed when only another document is written", async () => {
		const { store, device } = await rejectThemeWrite();
		device.storage.shouldRejectWrite = (key) => key === "kazoo/themes";

		updateSettings(store, { volume: 0.5 });
		await flushWrites();

		expect(store.getState().hasSaveFailed).toBe(true);
	});
});

describe("a kill between the write of a session and the removal of its run", () => {
	async function interruptFinish(elapsedMs: number) {
		const { store, device } = await launchStore();
		startQuickRun(store, createTestCard({ durationsSec: [60] }), 0);
		await flushWrites();
		device.storage.shouldRejectWrite = (key) => key === "kazoo/quick-run";
		jest.advanceTimersByTime(elapsedMs);
		finishQuickRun(store);
		await flushWrites();
		device.storage.shouldRejectWrite = () => false;
		return restartStore(device);
	}

	it.each([
		[60_000, { actualSec: 60, completed: true }],
		[12_000, { actualSec: 12, completed: false }],
	])("leaves one record of a run that ended after %i ms", async (elapsedMs, expectedRecord) => {
		const store = await interruptFinish(elapsedMs);

		jest.advanceTimersByTime(60_000);

		expect(listSessions(store.getState().sessionsByMonth)).toMatchObject([expectedRecord]);
	});

	it("does not resume a run that was stopped", async () => {
		const store = await interruptFinish(12_000);

		expect(store.getState().quickRun).toBeNull();
	});
});
