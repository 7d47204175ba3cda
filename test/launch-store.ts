import { EMPTY_STORED_DATA, type StoredData } from "@/models/stored-data";
import { type AppStore, createAppStore } from "@/store/app-store";
import { startStore } from "@/store/start-store";
import { TEST_NOW_MS } from "./factories";
import { createFakeDevice, createFakeServices, type FakeDevice } from "./fakes/fake-services";

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW_MS }));
afterEach(() => jest.clearAllTimers());

async function loadStore(device: FakeDevice): Promise<AppStore> {
	const services = createFakeServices(device);
	const store = createAppStore((await services.repository.loadData()).data, services);
	startStore(store);
	return store;
}

/** Stores `data` on a new fake device and starts the app's store on it, without any screen. */
export async function launchStore(
	data: Partial<StoredData> = {},
	deviceOverrides: Partial<FakeDevice> = {},
): Promise<{ store: AppStore; device: FakeDevice }> {
	const device = createFakeDevice(deviceOverrides);
	await createFakeServices(device).repository.saveData({ ...EMPTY_STORED_DATA, ...data });
	return { store: await loadStore(device), device };
}

export async function flushWrites(): Promise<void> {
	await jest.advanceTimersByTimeAsync(0);
}

/** Kills the app after its pending writes, lets `closedMs` pass, and returns the next launch's store. */
export async function restartStore(device: FakeDevice, closedMs = 0): Promise<AppStore> {
	await flushWrites();
	const launchTimeMs = Date.now() + closedMs;
	// clearAllTimers also resets the fake clock.
	jest.clearAllTimers();
	device.foregroundListeners.clear();
	jest.setSystemTime(launchTimeMs);
	return loadStore(device);
}

export function listNoticeKeys(store: AppStore): string[] {
	return store.getState().notices.flatMap(({ messages }) => messages.map(({ key }) => key));
}
