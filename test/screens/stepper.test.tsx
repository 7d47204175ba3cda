import { fireEvent } from "@testing-library/react-native";
import type { FakeDevice } from "../fakes/fake-services";
import { getControl, pressControls } from "../interactions";
import { renderTab } from "../open-screens";
import { advanceTime, readStoredData } from "../render-app";

/** Holds a button of the caucus length, which starts at 30 s and steps by 5 s. */
async function holdCaucusStepper(direction: "increase" | "decrease"): Promise<FakeDevice> {
	const device = await renderTab("Matches");
	await pressControls("Match settings");
	await fireEvent(getControl(`Caucus length: ${direction}`), "longPress");
	return device;
}

/** Advances 80 ms at a time, because React renders only at the end of an advanceTime call. */
async function advanceRepeatIntervals(intervalCount: number): Promise<void> {
	for (let index = 0; index < intervalCount; index += 1) await advanceTime(80);
}

describe("a held stepper", () => {
	it("repeats its step every 80 ms", async () => {
		const device = await holdCaucusStepper("increase");

		await advanceRepeatIntervals(3);

		expect((await readStoredData(device)).settings.caucusSec).toBe(45);
	});

	it("stops when released", async () => {
		const device = await holdCaucusStepper("increase");
		await advanceRepeatIntervals(1);

		await fireEvent(getControl("Caucus length: increase"), "pressOut");
		await advanceRepeatIntervals(3);

		expect((await readStoredData(device)).settings.caucusSec).toBe(35);
	});

	it("stops at the end of its range", async () => {
		const device = await holdCaucusStepper("decrease");

		await advanceRepeatIntervals(8);

		expect(device.announcements).toEqual(["0:25", "0:20", "0:15", "0:10", "0:05"]);
	});
});
