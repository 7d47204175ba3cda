import { fireEvent, screen } from "@testing-library/react-native";
import { DEFAULT_SETTINGS, type Settings } from "@/models/settings";
import { getControl, pressControls } from "@/test/interactions";
import { readStoredData, renderApp, restartApp, suspendApp } from "@/test/render-app";

async function openSettings(settings: Partial<Settings> = {}) {
	const device = await renderApp({ settings: { ...DEFAULT_SETTINGS, ...settings } });
	await pressControls("Settings");
	return device;
}

describe("warnings", () => {
	it("are stored after a removal", async () => {
		const device = await openSettings({ warnSec: [60, 10] });

		await pressControls("Remove 1:00");

		expect((await readStoredData(device)).settings.warnSec).toEqual([10]);
	});

	it("are stored after an addition", async () => {
		const device = await openSettings({ warnSec: [10] });

		await pressControls("Add a warning", "Duration: increase", "Add");

		expect((await readStoredData(device)).settings.warnSec).toEqual([10, 35]);
	});

	it("ignore a duplicate threshold", async () => {
		const device = await openSettings({ warnSec: [30] });

		await pressControls("Add a warning", "Add");

		expect((await readStoredData(device)).settings.warnSec).toEqual([30]);
	});

	it("show their limit instead of the add button at 5 thresholds", async () => {
		await openSettings({ warnSec: [5, 10, 15, 20] });

		await pressControls("Add a warning", "Add");

		expect(screen.getByText("You can set up to 5 warnings.")).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: "Add a warning" })).toBeNull();
	});
});

describe("volume", () => {
	it("applies to the test sound, even when sounds are off", async () => {
		const device = await openSettings({ soundOn: false });

		await fireEvent(screen.getByLabelText("Volume"), "slidingComplete", Math.fround(0.35));
		await pressControls("Test");

		expect(device.playedVolumes).toEqual([0.35]);
	});
});

describe("sound and display settings", () => {
	it.each([
		["soundOn", false, ["Play sounds"]],
		["keepAwake", false, ["Keep the screen on"]],
		["appearance", "dark", [/^Appearance:/, "Dark"]],
		["layout", "one_column", [/^Tablet layout:/, "One column"]],
	])("store %s as %j", async (field, expectedValue, labels) => {
		const device = await openSettings();

		await pressControls(...labels);

		expect((await readStoredData(device)).settings).toHaveProperty(field, expectedValue);
	});

	it("show a stored value after a restart", async () => {
		const device = await openSettings();
		await pressControls("Play sounds");

		await restartApp(device);
		await pressControls("Settings");

		expect(getControl("Play sounds")).not.toBeChecked();
	});
});

describe("language", () => {
	it("follows the device by default", async () => {
		await renderApp({}, { languageCodes: ["fr"] });

		expect(getControl("Tirer un thème")).toBeOnTheScreen();
	});

	it("follows a change on the device on return to the foreground", async () => {
		const device = await renderApp();
		device.languageCodes = ["fr"];

		await suspendApp(device, 10_000);

		expect(getControl("Tirer un thème")).toBeOnTheScreen();
	});

	it("changes immediately on the previous routes too", async () => {
		await openSettings();

		await pressControls(/^Language:/, "Français", "Retour");

		expect(getControl("Tirer un thème")).toBeOnTheScreen();
	});
});
