import { screen } from "@testing-library/react-native";
import { createTestCategory, createTestThemes } from "@/test/factories";
import { fillField, getControl, pressControls } from "@/test/interactions";
import { renderApp, restartApp } from "@/test/render-app";

/** The draws alternate, starting with "Theme 1". */
const TWO_THEMES = { themes: createTestThemes(2), recentThemeIds: ["theme-2"] };

describe("the draw", () => {
	it("shows another theme on Redraw", async () => {
		await renderApp(TWO_THEMES);

		await pressControls("Draw a theme", "Redraw");

		expect(screen.getByText("Theme 2")).toBeOnTheScreen();
	});

	it("shows another theme on the next visit", async () => {
		await renderApp(TWO_THEMES);

		await pressControls("Draw a theme", "Back", "Draw a theme");

		expect(screen.getByText("Theme 2")).toBeOnTheScreen();
	});

	it("keeps the theme on Back from the timer", async () => {
		await renderApp(TWO_THEMES);

		await pressControls("Draw a theme", "Start", "Back");

		expect(screen.getByText("Theme 1")).toBeOnTheScreen();
	});
});

describe("the options", () => {
	it("are restored after a restart", async () => {
		const device = await renderApp({ ...TWO_THEMES, categories: [createTestCategory()] });
		await pressControls(
			"Draw a theme",
			"Category: Random",
			"Sung",
			"Compared",
			"Players: increase",
			"Players: increase",
			"5:00",
		);

		await restartApp(device);
		await pressControls("Draw a theme");

		expect(getControl("Category: Sung")).toBeOnTheScreen();
		expect(getControl("Compared")).toBeChecked();
		expect(screen.getByText("2 per team")).toBeOnTheScreen();
		expect(getControl("5:00")).toBeChecked();
	});

	it("step from the category's default duration", async () => {
		await renderApp({
			...TWO_THEMES,
			categories: [createTestCategory({ defaultDurationsSec: [90] })],
		});

		await pressControls("Draw a theme", "Duration: increase", "Start");

		expect(screen.getByRole("timer")).toHaveTextContent("1:45");
	});
});

describe("an empty bank", () => {
	it("links to Themes & categories", async () => {
		await renderApp();

		await pressControls("Draw a theme", "Themes & categories");

		expect(screen.getByText("No themes yet")).toBeOnTheScreen();
	});
});

describe("a category without a theme to draw", () => {
	async function selectEmptyCategory(): Promise<void> {
		await renderApp({
			categories: [createTestCategory(), createTestCategory({ id: "silent", name: "Silent" })],
			themes: createTestThemes(1, { categoryId: "sung" }),
		});
		await pressControls("Draw a theme", "Category: Random", "Silent");
	}

	it("shows an empty state", async () => {
		await selectEmptyCategory();

		expect(screen.getByText("No themes in this category")).toBeOnTheScreen();
	});

	it("disables Start", async () => {
		await selectEmptyCategory();

		expect(getControl("Start")).toBeDisabled();
	});

	it("draws from all themes on Use random", async () => {
		await selectEmptyCategory();

		await pressControls("Use random");

		expect(screen.getByText("Theme 1")).toBeOnTheScreen();
	});

	it("draws the theme that the user adds", async () => {
		await selectEmptyCategory();

		await pressControls("Add a theme");
		await fillField("Theme", "The library");
		await pressControls("Save");

		expect(screen.getByText("The library")).toBeOnTheScreen();
	});
});

describe("the duration", () => {
	const SUNG_BANK = {
		categories: [createTestCategory({ defaultDurationsSec: [150] })],
		themes: createTestThemes(1, { categoryId: "sung" }),
	};

	it("is Auto on a fresh install, and runs the category's default", async () => {
		await renderApp(SUNG_BANK);
		expect(screen.getByText("Random · Auto")).toBeOnTheScreen();

		await pressControls("Draw a theme", "Start");

		expect(screen.getByRole("timer")).toHaveTextContent("2:30");
	});

	it("stays as chosen on the next visit, over the category's default", async () => {
		await renderApp(SUNG_BANK);

		await pressControls("Draw a theme", "1:00", "Back", "Draw a theme", "Start");

		expect(screen.getByRole("timer")).toHaveTextContent("1:00");
	});

	it("returns to the category's default on Auto", async () => {
		await renderApp(SUNG_BANK);

		await pressControls("Draw a theme", "1:00", "Auto");

		expect(screen.getByText("2:30")).toBeOnTheScreen();
	});
});
