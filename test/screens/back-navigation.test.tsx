import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { fillField, pressControls } from "../interactions";
import { renderTab } from "../open-screens";

async function openThemeForm(text: string) {
	const device = await renderTab("Themes");
	await pressControls("Add a theme");
	await fillField("Theme", text);
	return device;
}

describe("leaving a form", () => {
	it("does not ask when nothing changed", async () => {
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

describe("Android Back", () => {
	const backHandlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

	beforeEach(() => {
		jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, handler) => {
			backHandlers.add(handler);
			return { remove: () => void backHandlers.delete(handler) };
		});
	});
	afterEach(() => jest.restoreAllMocks());

	/** Like Android, calls the newest handler first and stops at the first that returns true. */
	async function pressHardwareBack(): Promise<void> {
		await act(() =>
			[...backHandlers]
				.reverse()
				.some((handler) => handler({ type: "hardwareBackPress", timeStamp: Date.now() })),
		);
	}

	it("closes the top dialog and leaves its screen open", async () => {
		await openThemeForm("");
		await pressControls("Category: No category");

		await pressHardwareBack();

		expect(screen.queryByRole("radio", { name: "No category" })).toBeNull();
		expect(screen.getByRole("heading", { name: "New theme" })).toBeOnTheScreen();
	});

	it("asks before it leaves a changed form", async () => {
		await openThemeForm("Low ti");

		await pressHardwareBack();

		expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
	});
});
