import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import type { TestInstance } from "test-renderer";
import { createTestCategory, createTestSession, createTestTheme } from "@/test/factories";
import { fillField, getControl, pressControls } from "@/test/interactions";
import { renderTab } from "@/test/open-screens";
import { readStoredData } from "@/test/render-app";
import { createVersion1StarterBank } from "@/test/starter-bank-v1";

const BANK = {
	categories: [createTestCategory()],
	themes: [
		createTestTheme({ id: "aria", text: "Last aria", categoryId: "sung" }),
		createTestTheme({ id: "summer", text: "L’été indien" }),
		createTestTheme({ id: "bus", text: "Last bus" }),
	],
};

function listVisibleThemeTexts(): string[] {
	return BANK.themes.map(({ text }) => text).filter((text) => screen.queryByText(text));
}

describe("search and filter", () => {
	it("ignore letter case, accents, spaces and the kind of apostrophe", async () => {
		await renderTab("Themes", BANK);

		await fillField("Search themes", " L'ETE ");

		expect(listVisibleThemeTexts()).toEqual(["L’été indien"]);
	});

	it("show an empty state when no theme matches", async () => {
		await renderTab("Themes", BANK);

		await fillField("Search themes", "volcano");

		expect(screen.getByText("No themes found")).toBeOnTheScreen();
	});

	it("list only the themes of the pressed category", async () => {
		await renderTab("Themes", BANK);

		await pressControls("Categories", /^Sung/);

		expect(listVisibleThemeTexts()).toEqual(["Last aria"]);
	});
});

describe("the chip of a category", () => {
	it("lists only the themes of that category", async () => {
		await renderTab("Themes", BANK);

		await pressControls("Sung");

		expect(listVisibleThemeTexts()).toEqual(["Last aria"]);
	});

	it("appears for the thirtieth category once the chips scroll", async () => {
		const categories = Array.from({ length: 30 }, (_value, index) =>
			createTestCategory({ id: `category-${index}`, name: `Category ${index + 1}` }),
		);
		await renderTab("Themes", { ...BANK, categories });

		await fireEvent.scroll(screen.getByLabelText("Filters"));

		expect(getControl("Category 30")).toBeOnTheScreen();
	});

	it.each([
		["stays under the finger that selects it", ["Sung"], []],
		[
			"scrolls into view when selected in Categories",
			["Categories", /^Sung/],
			[[{ x: 452, animated: false }]],
		],
	])("%s", async (_behaviour, controlNames, expectedCalls) => {
		await renderTab("Themes", BANK);
		await pressControls(...controlNames);
		const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

		await fireEvent.layout(getControl("Sung").parent as TestInstance, { x: 500 });

		expect(scrollTo.mock.calls).toEqual(expectedCalls);
	});
});

describe("a search without a result", () => {
	it("offers to add its text", async () => {
		const device = await renderTab("Themes", BANK);
		await fillField("Search themes", " The  volcano");

		await pressControls("Add “The volcano”", "Save");

		expect((await readStoredData(device)).themes[0]?.text).toBe("The volcano");
	});
});

describe("a played theme", () => {
	const sessionsByMonth = {
		"2027-01": [
			createTestSession({ themeText: "Last bus", startedAt: "2027-01-03T20:00:00.000Z" }),
		],
	};

	it("shows its last date", async () => {
		await renderTab("Themes", { ...BANK, sessionsByMonth });

		expect(screen.getByLabelText("Last played 3 Jan")).toBeOnTheScreen();
	});

	it("is left out by Never played", async () => {
		await renderTab("Themes", { ...BANK, sessionsByMonth });

		await pressControls("Never played");

		expect(listVisibleThemeTexts()).toEqual(["Last aria", "L’été indien"]);
	});
});

describe("a hidden theme", () => {
	const themes = [createTestTheme({ isHidden: true }), ...BANK.themes];

	it("is marked", async () => {
		await renderTab("Themes", { themes });

		expect(screen.getByText("Hidden from draws")).toBeOnTheScreen();
	});

	it("is no longer hidden after Bring back", async () => {
		const device = await renderTab("Themes", { themes });

		await pressControls("Bring back The spare key");

		expect((await readStoredData(device)).themes[0]?.isHidden).toBe(false);
	});

	it("ends the Hidden filter when it was the last one", async () => {
		await renderTab("Themes", { themes });

		await pressControls("Hidden", "Bring back The spare key");

		expect(listVisibleThemeTexts()).toHaveLength(3);
	});
});

describe("a selection", () => {
	async function startSelection() {
		const device = await renderTab("Themes", BANK);
		await pressControls("More actions", "Select themes");
		return device;
	}

	it("deletes only the search results after Select all", async () => {
		const device = await startSelection();
		await fillField("Search themes", "last");

		await pressControls("Select all", "Delete", "Delete");

		expect((await readStoredData(device)).themes).toMatchObject([{ text: "L’été indien" }]);
	});

	it("keeps earlier themes when Select all follows a new search", async () => {
		await startSelection();
		await pressControls(/L’été indien/);
		await fillField("Search themes", "last");

		await pressControls("Select all");

		expect(screen.getByText("3 selected")).toBeOnTheScreen();
	});

	it("keeps the themes that the search excludes after Deselect all", async () => {
		await startSelection();
		await pressControls("Select all");
		await fillField("Search themes", "last");

		await pressControls("Deselect all");

		expect(screen.getByText("1 selected")).toBeOnTheScreen();
	});

	it("does not delete a selected theme that the search excludes", async () => {
		const device = await startSelection();
		await pressControls(/L’été indien/, /Last bus/);
		await fillField("Search themes", "bus");

		await pressControls("Delete", "Delete");

		expect((await readStoredData(device)).themes.map(({ id }) => id)).toEqual(["aria", "summer"]);
	});

	it("sets the category of the checked themes", async () => {
		const device = await startSelection();

		await pressControls(/Last bus/, "Set category", "Sung");

		const { themes } = await readStoredData(device);
		expect(themes.map(({ categoryId }) => categoryId)).toEqual(["sung", null, "sung"]);
	});

	it.each([
		["Delete", "Delete"],
		["Set category", "No category"],
	])("is restored by Undo after %s", async (actionName, choiceName) => {
		const device = await startSelection();
		await pressControls("Select all", actionName, choiceName);

		await pressControls("Undo");

		expect(await readStoredData(device)).toMatchObject(BANK);
	});
});

describe("starter themes added to a bank that has themes", () => {
	it("are counted in a notice", async () => {
		await renderTab("Themes", BANK);

		await pressControls("More actions", "Add starter themes");

		expect(screen.getByText(/^\d+ starter themes added$/)).toBeOnTheScreen();
	});

	it("are removed by Undo", async () => {
		const device = await renderTab("Themes", BANK);
		await pressControls("More actions", "Add starter themes");

		await pressControls("Undo");

		expect(await readStoredData(device)).toMatchObject(BANK);
	});
});

describe("version 1 of the starter list without one theme", () => {
	const { categories, themes } = createVersion1StarterBank("en");

	it.each([
		["Add starter themes", "376 starter themes added"],
		["Add all missing starter themes", "377 starter themes added"],
	])("is completed by %s", async (itemName, expectedNotice) => {
		await renderTab("Themes", { categories, themes: themes.slice(1) });

		await pressControls("More actions", itemName);

		expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
	});
});

describe("Export themes", () => {
	it("shares the whole bank as a dated CSV file, regardless of the search query", async () => {
		const device = await renderTab("Themes", BANK);
		await fillField("Search themes", "aria");

		await pressControls("More actions", "Export themes");

		expect(device.sharedFiles).toEqual([
			{
				fileName: "kazoo-themes-2027-01-09.csv",
				content: expect.stringContaining(
					'"Last aria","Sung",,,,\r\n"L’été indien",,,,,\r\n"Last bus"',
				),
			},
		]);
	});

	it("shows an error when sharing fails", async () => {
		const device = await renderTab("Themes", BANK);
		device.shouldRejectShares = true;

		await pressControls("More actions", "Export themes");

		expect(screen.getByText("Export failed, try again")).toBeOnTheScreen();
	});
});
