import { screen } from "@testing-library/react-native";
import { fillField, pressControls } from "../interactions";
import { renderTab } from "../open-screens";

async function openThemeForm(text: string) {
	const device = await renderTab("Themes");
	await pressControls("Add a theme");
	await fillField("Theme", text);
	return device;
}

describe("leaving a form", () => {
	it("shows no confirmation when nothing changed", async () => {
		await openThemeForm("");

		await pressControls("Back");

		expect(screen.getByText("No themes yet")).toBeOnTheScreen();
	});

	it("keeps the typed text on Keep editing", async () => {
		await openThemeForm("Low ti");

		await pressControls("Back", "Keep editing");

		expect(screen.getByLabelText("Theme")).toHaveDisplayValue("Low ti");
	});

	it("closes it without a write on Discard changes", async () => {
		const device = await openThemeForm("Low ti");

		await pressControls("Back", "Discard changes");

		expect(screen.getByText("No themes yet")).toBeOnTheScreen();
		expect(device.storage.writes).toEqual([]);
	});
});
