import { impactAsync, notificationAsync, selectionAsync } from "expo-haptics";
import type { HapticKind } from "../haptics";
import { createDeviceHaptics } from "./haptics";

jest.mock("expo-haptics", () => ({
	...jest.requireActual("expo-haptics"),
	impactAsync: jest.fn(async () => undefined),
	notificationAsync: jest.fn(async () => undefined),
	selectionAsync: jest.fn(async () => undefined),
}));

beforeEach(() => {
	jest.clearAllMocks();
});

describe("triggerHaptic", () => {
	it("plays selection feedback", () => {
		createDeviceHaptics().triggerHaptic("selection");

		expect(selectionAsync).toHaveBeenCalledTimes(1);
	});

	it("plays a medium impact", () => {
		createDeviceHaptics().triggerHaptic("impact");

		expect(impactAsync).toHaveBeenCalledWith("medium");
	});

	it.each<HapticKind>(["success", "warning", "error"])("plays the %s notification", (kind) => {
		createDeviceHaptics().triggerHaptic(kind);

		expect(notificationAsync).toHaveBeenCalledWith(kind);
	});

	it("leaves no unhandled rejection on a device without haptics", async () => {
		jest.mocked(impactAsync).mockRejectedValueOnce(new Error("no vibrator"));

		expect(() => createDeviceHaptics().triggerHaptic("impact")).not.toThrow();

		// Jest fails the running test on an unhandled rejection, which Node reports before the next task.
		await new Promise((resolve) => setTimeout(resolve));
	});
});
