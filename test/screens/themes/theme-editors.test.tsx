import { screen } from "@testing-library/react-native";
import { createTestCategory, createTestTheme, createTestThemes } from "@/test/factories";
import { fillField, pressControls } from "@/test/interactions";
import { renderTab } from "@/test/open-screens";
import { readStoredData } from "@/test/render-app";

const BANK = {
	categories: [createTestCategory()],
	themes: [createTestTheme({ text: "Who’s there", categoryId: "sung" })],
};

describe("the theme editor", () => {
	async function saveThemeText(text: string): Promise<void> {
		await fillField("Theme", text);
		await pressControls("Save");
	}

	it("shows an edited theme in the list, without its previous text", async () => {
		await renderTab("Themes", BANK);
		await pressControls(/^Who’s there/);

		await saveThemeText("Who’s There");

		expect(screen.getByText("Who’s There")).toBeOnTheScreen();
		expect(screen.queryByText("Who’s there")).toBeNull();
	});

	it("stores consecutive themes in the chosen category", async () => {
		const device = await renderTab("Themes", { categories: BANK.categories });
		await pressControls("Add a theme", "Category: No category", "Sung", "Add another after saving");

		await saveThemeText("  Low   tide ");
		await saveThemeText("Last bus");

		expect((await readStoredData(device)).themes).toMatchObject([
			{ text: "Last bus", categoryId: "sung" },
			{ text: "Low tide", categoryId: "sung" },
		]);
	});

	it.each([
		["This field is required", "   "],
		["Use 200 characters or fewer", "a".repeat(201)],
		["This theme is already in your bank", " WHO'S THERE "],
	])("refuses to save with the error: %s", async (expectedError, text) => {
		const device = await renderTab("Themes", BANK);
		await pressControls("Add a theme");

		await saveThemeText(text);

		expect(screen.getByText(expectedError)).toBeOnTheScreen();
		expect(await readStoredData(device)).toMatchObject(BANK);
	});

	it("shows the limit and keeps the typed text when the bank is full", async () => {
		await renderTab("Themes", { themes: createTestThemes(7500) });
		await pressControls("Add a theme");

		await saveThemeText("Low tide");

		expect(screen.getByText(/^The bank holds up to 7,?500 themes/)).toBeOnTheScreen();
		expect(screen.getByLabelText("Theme")).toHaveDisplayValue("Low tide");
	});

	it("deletes a changed theme without the discard confirmation", async () => {
		await renderTab("Themes", BANK);
		await pressControls(/^Who’s there/);
		await fillField("Theme", "Who");

		await pressControls("Delete");

		expect(screen.getByText("No themes yet")).toBeOnTheScreen();
	});
});

describe("the category editor", () => {
	it("stores the name, the rule, the minimum players and the default durations", async () => {
		const device = await renderTab("Themes");
		await pressControls("Categories", "Add a category");

		await fillField("Name", "Silent");
		await fillField("Rule", "No words.");
		await pressControls("Minimum players: increase", "Several", "Turn 1: decrease", "Save");

		expect((await readStoredData(device)).categories).toMatchObject([
			{ name: "Silent", rule: "No words.", minPlayerCount: 2, defaultDurationsSec: [165, 180] },
		]);
	});

	it("keeps the themes of a renamed category", async () => {
		const device = await renderTab("Themes", BANK);
		await pressControls("Categories", "Edit Sung");

		await fillField("Name", "SUNG");
		await pressControls("Save");

		expect(await readStoredData(device)).toMatchObject({
			categories: [{ id: "sung", name: "SUNG" }],
			themes: [{ categoryId: "sung" }],
		});
	});

	it.each([
		["A category already has this name", " category 0 ", 1],
		["The bank holds up to 300 categories. Delete some to add more.", "Silent", 300],
	])("refuses to save with the error: %s", async (expectedError, name, categoryCount) => {
		const categories = Array.from({ length: categoryCount }, (_value, index) =>
			createTestCategory({ id: `category-${index}`, name: `Category ${index}` }),
		);
		const device = await renderTab("Themes", { categories });
		await pressControls("Categories", "Add a category");

		await fillField("Name", name);
		await pressControls("Save");

		expect(screen.getByText(expectedError)).toBeOnTheScreen();
		expect((await readStoredData(device)).categories).toEqual(categories);
	});

	it("keeps the themes of a deleted category, without a category", async () => {
		const device = await renderTab("Themes", BANK);

		await pressControls("Categories", "Edit Sung", "Delete", "Delete");

		expect(await readStoredData(device)).toMatchObject({
			categories: [],
			themes: [{ text: "Who’s there", categoryId: null }],
		});
	});

	it("returns the themes to a deleted category on Undo", async () => {
		const device = await renderTab("Themes", BANK);
		await pressControls("Categories", "Edit Sung", "Delete", "Delete");

		await pressControls("Undo");

		expect(await readStoredData(device)).toMatchObject(BANK);
	});
});
