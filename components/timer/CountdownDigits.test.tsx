import { AppText } from "@/components/ui/text/AppText";
import { pressControls } from "@/test/interactions";
import { startQuickTimer } from "@/test/open-screens";
import { advanceTime } from "@/test/render-app";

// All text goes through AppText, so its calls show which parts of the app rendered.
jest.mock("@/components/ui/text/AppText", () => ({
	AppText: jest.fn(jest.requireActual("@/components/ui/text/AppText").AppText),
}));

describe("a tick", () => {
	it.each([
		["timer", []],
		["banner", ["Back"]],
	])("renders only the digits of the %s", async (_location, controlNames) => {
		await startQuickTimer(180);
		await pressControls(...controlNames);
		await advanceTime(1000);
		jest.mocked(AppText).mockClear();

		await advanceTime(1000);

		expect(jest.mocked(AppText).mock.calls.map(([props]) => props.children)).toEqual(["2:58"]);
	});

	it("writes nothing", async () => {
		const device = await startQuickTimer(180);
		device.storage.writes = [];

		await advanceTime(3000);

		expect(device.storage.writes).toEqual([]);
	});
});
