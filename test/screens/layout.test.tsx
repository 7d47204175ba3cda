import { screen, within } from "@testing-library/react-native";
import { DEFAULT_SETTINGS } from "@/models/settings";
import { createTestThemes } from "../factories";
import { fillField, getControl, pressControls } from "../interactions";
import { renderTab, startQuickTimer } from "../open-screens";
import { advanceTime, renderApp, resizeWindow } from "../render-app";

describe("rotation", () => {
	it("keeps the drawn theme", async () => {
		await renderApp({ themes: createTestThemes(2), recentThemeIds: ["theme-2"] });
		await pressControls("Draw a theme");

		await resizeWindow(844, 390);

		expect(screen.getByText("Theme 1")).toBeOnTheScreen();
	});

	it("keeps a half-filled form", async () => {
		await renderTab("Themes");
		await pressControls("Add a theme");
		await fillField("Theme", "Low ti");

		await resizeWindow(844, 390);

		expect(screen.getByLabelText("Theme")).toHaveDisplayValue("Low ti");
	});

	it("keeps the countdown running", async () => {
		await startQuickTimer(120);
		await advanceTime(1500);

		await resizeWindow(844, 390);
		await advanceTime(500);

		expect(screen.getByRole("timer")).toHaveTextContent("1:58");
	});
});

describe("the submit button of a form", () => {
	async function openThemeFormAtSize(width: number, height: number): Promise<void> {
		await renderTab("Themes");
		await pressControls("Add a theme");
		await resizeWindow(width, height);
	}

	function isSaveInHeader(): boolean {
		const header = getControl("Back").parent;
		return header !== null && within(header).queryByRole("button", { name: "Save" }) !== null;
	}

	it.each([
		["a landscape phone", true, 844, 390],
		["a portrait phone", false, 390, 844],
		["a landscape tablet", false, 1180, 820],
	])("is in the header on %s: %s", async (_device, expectedResult, width, height) => {
		await openThemeFormAtSize(width, height);

		expect(isSaveInHeader()).toBe(expectedResult);
	});

	it("saves from the header of a landscape phone", async () => {
		await openThemeFormAtSize(844, 390);
		await fillField("Theme", "Low tide");

		await pressControls("Save");

		expect(getControl("Low tide")).toBeOnTheScreen();
	});
});

describe("the layout setting", () => {
	it.each([
		["automatic", 1, 640, 960],
		["automatic", 2, 820, 1180],
		["one_column", 1, 1180, 820],
		["two_columns", 2, 640, 960],
	] as const)(
		"%s gives a pane count of %i at %i × %i",
		async (layout, expectedCount, width, height) => {
			await renderTab("Themes", { settings: { ...DEFAULT_SETTINGS, layout } });

			await resizeWindow(width, height);

			expect(screen.getAllByRole("heading", { name: /^No (themes|categories) yet$/ })).toHaveLength(
				expectedCount,
			);
		},
	);
});
