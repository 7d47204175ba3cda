import type { Match } from "@/models/match";
import { EMPTY_STORED_DATA, type StoredData } from "@/models/stored-data";
import { type AppStore, createAppStore } from "@/store/app-store";
import { startStore } from "@/store/start-store";
import { createTestMatch } from "./factories";
import {
	createDeviceWithData,
	createFakeDevice,
	createFakeServices,
	type FakeDevice,
} from "./fakes/fake-services";
import "./fake-clock";

export interface StoreFixture {
	store: AppStore;
	device: FakeDevice;
}

/** Returns a store that holds `data` and is not started: it writes nothing and sets no timer. */
export function createTestStore(
	data: Partial<StoredData> = {},
	deviceOverrides: Partial<FakeDevice> = {},
): StoreFixture {
	const device = createFakeDevice(deviceOverrides);
	const store = createAppStore({ ...EMPTY_STORED_DATA, ...data }, createFakeServices(device));
	return { store, device };
}

/** Like `createTestStore`, with the match "match-1" added to `data`. */
export function createMatchStore(
	overrides: Partial<Match> = {},
	data: Partial<StoredData> = {},
): StoreFixture {
	const matchesById = { "match-1": createTestMatch(overrides), ...data.matchesById };
	return createTestStore({ ...data, matchesById });
}

export function getMatch(store: AppStore, matchId = "match-1"): Match {
	const match = store.getState().matchesById[matchId];
	if (!match) throw new RangeError(`matchId ${matchId} is not in the store`);
	return match;
}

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
): Promise<StoreFixture> {
	const device = await createDeviceWithData(data, deviceOverrides);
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
