import { act, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { App } from "@/app/App";
import type { Match } from "@/models/match";
import type { StoredData } from "@/models/stored-data";
import { createKeyValueRepository } from "@/services/storage/key-value-repository";
import { returnToForeground, shiftSystemClock } from "./fake-clock";
import { createDeviceWithData, createFakeServices, type FakeDevice } from "./fakes/fake-services";

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(() => Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW }));

/** Runs the timers and the promises that are due within `durationMs`. */
export async function advanceTime(durationMs: number): Promise<void> {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(device: FakeDevice): Promise<void> {
	await render(<App services={createFakeServices(device)} />);
	await advanceTime(0);
}

/** Stores `data` on a new fake device and launches the app on it. */
export async function renderApp(
	data: Partial<StoredData> = {},
	deviceOverrides: Partial<FakeDevice> = {},
): Promise<FakeDevice> {
	const device = await createDeviceWithData(data, deviceOverrides);
	await launchApp(device);
	return device;
}

/** Kills the app, lets `closedMs` pass, and launches it from what it stored. */
export async function restartApp(device: FakeDevice, closedMs = 0): Promise<void> {
	await screen.unmount();
	shiftSystemClock(closedMs);
	await launchApp(device);
}

/** Lets `durationMs` pass without running any timer, as in the background, then returns to the app. */
export async function suspendApp(device: FakeDevice, durationMs: number): Promise<void> {
	await act(() => returnToForeground(device, durationMs));
}

export async function resizeWindow(width: number, height: number): Promise<void> {
	const window = { ...PHONE_WINDOW, width, height };
	await act(() => Dimensions.set({ window, screen: window }));
}

export async function readStoredData(device: FakeDevice): Promise<StoredData> {
	return (await createKeyValueRepository(device.storage).loadData()).data;
}

export async function readStoredMatches(device: FakeDevice): Promise<Match[]> {
	return Object.values((await readStoredData(device)).matchesById);
}
