import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { fillField, pressControls } from "@/test/interactions";
import { renderTab, resumeMatch } from "@/test/open-screens";
import { renderApp } from "@/test/render-app";

async function openThemeForm(text: string) {
	await renderTab("Themes");
	await pressControls("Add a theme");
	await fillField("Theme", text);
}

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

	it("shows a confirmation before it leaves a changed form", async () => {
		await openThemeForm("Low ti");

		await pressHardwareBack();

		expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
	});
});

describe("TalkBack", () => {
	it("finds a tab by the role tab", async () => {
		await renderApp();

		expect(screen.getByRole("tab", { name: "Themes" })).toBeOnTheScreen();
	});

	it("finds a menu item by the role menuitem", async () => {
		await resumeMatch();

		await pressControls("More actions");

		expect(screen.getByRole("menuitem", { name: "Programme" })).toBeOnTheScreen();
	});
});
