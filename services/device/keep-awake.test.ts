import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createDeviceKeepAwake } from "./keep-awake";

jest.mock("expo-keep-awake", () => ({
	activateKeepAwakeAsync: jest.fn(),
	deactivateKeepAwake: jest.fn(),
}));

/** The native module keeps the screen on while this set is not empty. */
const activeTags = new Set<string | undefined>();

async function isScreenKeptOn(): Promise<boolean> {
	await jest.runAllTimersAsync();
	return activeTags.size > 0;
}

beforeEach(() => {
	jest.useFakeTimers();
	activeTags.clear();
	jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
		await new Promise((resolve) => setTimeout(resolve, 10));
		activeTags.add(tag);
	});
	jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
		activeTags.delete(tag);
	});
});

describe("acquireLock", () => {
	it("keeps the screen on", async () => {
		createDeviceKeepAwake().acquireLock();

		expect(await isScreenKeptOn()).toBe(true);
	});

	it("lets the screen turn off after the release", async () => {
		const releaseLock = createDeviceKeepAwake().acquireLock();
		await jest.runAllTimersAsync();

		releaseLock();

		expect(await isScreenKeptOn()).toBe(false);
	});

	it("releases a lock whose activation is still pending", async () => {
		const releaseLock = createDeviceKeepAwake().acquireLock();

		releaseLock();

		expect(await isScreenKeptOn()).toBe(false);
	});

	it("keeps the screen on while another lock is held", async () => {
		const keepAwake = createDeviceKeepAwake();
		const releaseFirstLock = keepAwake.acquireLock();
		keepAwake.acquireLock();
		await jest.runAllTimersAsync();

		releaseFirstLock();

		expect(await isScreenKeptOn()).toBe(true);
	});

	it.each([
		["activation", activateKeepAwakeAsync],
		["deactivation", deactivateKeepAwake],
	])("acquires a new lock after a rejected %s", async (_name, nativeFunction) => {
		jest.mocked(nativeFunction).mockRejectedValueOnce(new Error("no current activity"));
		const keepAwake = createDeviceKeepAwake();
		const releaseFailedLock = keepAwake.acquireLock();
		releaseFailedLock();

		keepAwake.acquireLock();
		await jest.runAllTimersAsync();

		expect(activeTags).toContain("kazoo-lock-2");
	});
});
