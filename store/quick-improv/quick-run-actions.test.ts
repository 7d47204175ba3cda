import { listSessions } from "@/domain/results/session-history";
import { createTestCard } from "@/test/factories";
import type { FakeDevice } from "@/test/fakes/fake-services";
import { launchStore, listNoticeKeys, restartStore } from "@/test/launch-store";
import { controlQuickRun, finishQuickRun, startQuickRun } from "./quick-run-actions";

async function startOneMinuteRun() {
	const { store, device } = await launchStore();
	const improvisation = createTestCard({
		categoryName: "Sung",
		nature: "compared",
		players: 2,
		durationsSec: [60],
	});
	startQuickRun(store, improvisation, 0);
	return { store, device };
}

async function readSessions(device: FakeDevice) {
	return listSessions((await restartStore(device)).getState().sessionsByMonth);
}

describe("finishQuickRun", () => {
	it("stores a stopped run as a record that is not completed", async () => {
		const { store, device } = await startOneMinuteRun();
		jest.advanceTimersByTime(12_000);

		finishQuickRun(store);

		expect(await readSessions(device)).toEqual([
			{
				id: expect.any(String),
				themeText: "Low tide",
				categoryName: "Sung",
				nature: "compared",
				players: 2,
				plannedSec: 60,
				actualSec: 12,
				completed: false,
				startedAt: "2027-01-09T19:00:00.000Z",
			},
		]);
	});

	it("stores one record when Stop follows the deadline", async () => {
		const { store, device } = await startOneMinuteRun();
		jest.advanceTimersByTime(60_000);

		finishQuickRun(store);

		expect(await readSessions(device)).toMatchObject([{ completed: true }]);
	});
});

describe("controlQuickRun", () => {
	it("excludes from actualSec a pause that spans a kill", async () => {
		const { store, device } = await startOneMinuteRun();
		jest.advanceTimersByTime(10_000);
		controlQuickRun(store, "pause");
		const restartedStore = await restartStore(device, 3_600_000);

		controlQuickRun(restartedStore, "resume");
		jest.advanceTimersByTime(5000);
		finishQuickRun(restartedStore);

		expect(await readSessions(device)).toMatchObject([{ actualSec: 15, completed: false }]);
	});

	it("keeps an extension across a kill, without changing plannedSec", async () => {
		const { store, device } = await startOneMinuteRun();

		controlQuickRun(store, "extend");
		await restartStore(device, 3_600_000);

		expect(await readSessions(device)).toMatchObject([{ plannedSec: 60, actualSec: 90 }]);
	});

	it("stores no record on reset", async () => {
		const { store, device } = await startOneMinuteRun();
		jest.advanceTimersByTime(10_000);

		controlQuickRun(store, "reset");
		jest.advanceTimersByTime(120_000);

		expect(await readSessions(device)).toEqual([]);
	});
});

describe("a reset run", () => {
	async function resetAfter10Seconds() {
		const { store, device } = await startOneMinuteRun();
		jest.advanceTimersByTime(10_000);
		controlQuickRun(store, "reset");
		return { store, device };
	}

	it("continues on Undo as if it had not been reset", async () => {
		const { store, device } = await resetAfter10Seconds();
		jest.advanceTimersByTime(3000);

		store.getState().notices[0].undo?.();
		finishQuickRun(store);

		expect(await readSessions(device)).toMatchObject([{ actualSec: 13 }]);
	});

	it("keeps the Undo of the first reset after a second", async () => {
		const { store } = await resetAfter10Seconds();

		controlQuickRun(store, "reset");
		store.getState().notices[0].undo?.();

		expect(store.getState().quickRun?.countdown.resumedAtMs).not.toBeNull();
	});

	it("has no Undo once it is resumed", async () => {
		const { store } = await resetAfter10Seconds();

		controlQuickRun(store, "resume");

		expect(listNoticeKeys(store)).toEqual([]);
	});

	it("is discarded without a record by finishQuickRun", async () => {
		const { store } = await resetAfter10Seconds();

		finishQuickRun(store);

		expect(store.getState()).toMatchObject({ quickRun: null, finishedRun: null, notices: [] });
		expect(store.getState().sessionsByMonth).toEqual({});
	});

	it("is dated by its resume three days later", async () => {
		const { device } = await resetAfter10Seconds();
		const store = await restartStore(device, 3 * 86_400_000);

		controlQuickRun(store, "resume");
		jest.advanceTimersByTime(60_000);

		expect(await readSessions(device)).toMatchObject([{ startedAt: "2027-01-12T19:00:10.000Z" }]);
	});
});
