import { screen } from "@testing-library/react-native";
import { DEFAULT_QUICK_OPTIONS, type QuickOptions } from "@/models/session";
import type { StoredData } from "@/models/stored-data";
import {
	createTestCategory,
	createTestGroup,
	createTestTheme,
	createTestThemes,
} from "@/test/factories";
import { fillField, getControl, openTab, pressControls } from "@/test/interactions";
import { advanceTime, readStoredData, renderApp, suspendApp } from "@/test/render-app";

/** The draws alternate, starting with "Theme 1". */
async function openQuickImprov(
	options: Partial<QuickOptions> = {},
	data: Partial<StoredData> = {},
) {
	const device = await renderApp({
		themes: createTestThemes(2),
		recentThemeIds: ["theme-2"],
		quickOptions: { ...DEFAULT_QUICK_OPTIONS, ...options },
		...data,
	});
	await pressControls("Draw a theme");
	return device;
}

describe("a group", () => {
	function openWithGroup(playerNames: string[], options: Partial<QuickOptions> = {}) {
		return openQuickImprov(
			{ groupId: "group-1", players: 1, ...options },
			{ playerGroups: [createTestGroup({ playerNames })] },
		);
	}

	it("lists only the pasted players that are checked", async () => {
		await openQuickImprov();
		await pressControls("Group", "New group");
		await fillField("People", "Noor, Sam, Inès");

		await pressControls("Save", /Inès/, "Play in pairs", "Done");

		expect(getControl("Swap Noor")).toBeOnTheScreen();
		expect(getControl("Swap Sam")).toBeOnTheScreen();
	});

	it("is chosen among the saved groups", async () => {
		const playerGroups = [createTestGroup({ playerNames: ["Noor"] })];
		await openQuickImprov({ players: 1 }, { playerGroups });

		await pressControls("Group", "Tuesday class", "Done");

		expect(getControl("Swap Noor")).toBeOnTheScreen();
	});

	it("is no longer drawn from after No group", async () => {
		await openWithGroup(["Noor"]);

		await pressControls("Group", "Group: Tuesday class", "No group", "Back");

		expect(screen.queryByText("On stage")).not.toBeOnTheScreen();
	});

	it("swaps a name on a press", async () => {
		await openWithGroup(["Noor", "Sam"]);
		const offStageName = screen.queryByText("Noor") ? "Sam" : "Noor";

		await pressControls(/^Swap /);

		expect(getControl(/^Swap /)).toHaveTextContent(offStageName);
	});

	it("draws no names with unlimited players", async () => {
		await openWithGroup(["Noor"], { players: 0 });

		expect(screen.queryByText("On stage")).not.toBeOnTheScreen();
	});

	it("shows each person's scenes and minutes of the day", async () => {
		const device = await openWithGroup(["Noor"]);
		await pressControls("Start");
		await suspendApp(device, 180_000);

		await pressControls("Again", "Group");

		expect(getControl(/Noor/)).toHaveTextContent(/1 scene · 3 min/);
	});

	it("shows who played in History", async () => {
		await openWithGroup(["Noor"]);

		await pressControls("Start", "Stop", "Home");
		await openTab("History");

		expect(screen.getByText("Noor")).toBeOnTheScreen();
	});
});

describe("a suggestion", () => {
	function readPlace(): string {
		return String(screen.getByLabelText(/^Place: /).children[0]);
	}

	it("appears on the card when it is switched on", async () => {
		await openQuickImprov();

		await pressControls("Workshop options", "Place", "Done");

		expect(getControl("Another place")).toBeOnTheScreen();
	});

	it("is redrawn without the theme", async () => {
		await openQuickImprov({ suggestionKinds: ["place"] });
		const previousPlace = readPlace();

		await pressControls("Another place");

		expect(readPlace()).not.toBe(previousPlace);
		expect(screen.getByText("Theme 1")).toBeOnTheScreen();
	});

	it("shows on the timer", async () => {
		await openQuickImprov({ suggestionKinds: ["place"] });
		const place = readPlace();

		await pressControls("Start");

		expect(screen.getByText(place)).toBeOnTheScreen();
	});

	it("shows in History", async () => {
		await openQuickImprov({ suggestionKinds: ["place"] });
		const place = readPlace();

		await pressControls("Start", "Stop", "Home");
		await openTab("History");

		expect(screen.getByText(place)).toBeOnTheScreen();
	});
});

describe("a typed theme", () => {
	async function typeTheme(text: string) {
		const device = await openQuickImprov({}, { categories: [createTestCategory()] });
		await pressControls("Type a theme");
		await fillField("Theme", text);
		return device;
	}

	it("runs without entering the bank", async () => {
		const device = await typeTheme(" A  lost sock ");

		await pressControls("Start");

		const { quickRun, themes } = await readStoredData(device);
		expect(quickRun?.themeText).toBe("A lost sock");
		expect(themes).toHaveLength(2);
	});

	it("enters the bank on Save to my themes", async () => {
		const device = await typeTheme("A lost sock");

		await pressControls("Save to my themes");

		expect((await readStoredData(device)).themes).toContainEqual(
			expect.objectContaining({ text: "A lost sock", categoryId: null }),
		);
	});

	it("is not saved twice", async () => {
		await typeTheme("theme 2");

		await pressControls("Save to my themes");

		expect(screen.getByText("Already in your themes")).toBeOnTheScreen();
	});

	it("stays when the category changes", async () => {
		await typeTheme("A lost sock");

		await pressControls("Done", "Category: Random", "Sung");

		expect(screen.getByText("A lost sock")).toBeOnTheScreen();
	});

	it("left empty gives a session without a theme or a category", async () => {
		const device = await typeTheme("");

		await pressControls("Start", "Stop");

		expect((await readStoredData(device)).sessionsByMonth["2027-01"]).toMatchObject([
			{ themeText: "", categoryName: null },
		]);
	});
});

describe("Hide this theme from draws", () => {
	async function hideFirstTheme() {
		const device = await openQuickImprov();
		await pressControls("More actions for this theme", "Hide this theme from draws");
		return device;
	}

	it("leaves only the other theme to draw", async () => {
		await hideFirstTheme();

		await pressControls("Redraw");

		expect(screen.getByText("Theme 2")).toBeOnTheScreen();
	});

	it("stores the hidden theme after two taps", async () => {
		const device = await hideFirstTheme();

		expect((await readStoredData(device)).themes[0].isHidden).toBe(true);
	});

	it("returns the theme to the draw on Undo", async () => {
		await hideFirstTheme();

		await pressControls("Undo", "Redraw");

		expect(screen.getByText("Theme 1")).toBeOnTheScreen();
	});
});

describe("a category left out of Random", () => {
	const SUNG_BANK = {
		categories: [createTestCategory()],
		themes: [createTestTheme({ categoryId: "sung" })],
	};

	it("leaves the card at once", async () => {
		await openQuickImprov({}, SUNG_BANK);

		await pressControls("Workshop options", "Sung", "Done");

		expect(screen.getByText("Every theme is hidden or left out")).toBeOnTheScreen();
	});

	it("returns on Use all categories", async () => {
		await openQuickImprov({ excludedCategoryIds: ["sung"] }, SUNG_BANK);

		await pressControls("Use all categories");

		expect(screen.getByText("The spare key")).toBeOnTheScreen();
	});
});

describe("the card", () => {
	it("shows a warning when players is below the minPlayerCount of its category", async () => {
		await openQuickImprov(
			{ players: 1 },
			{ categories: [createTestCategory({ minPlayerCount: 2 })] },
		);

		expect(screen.getByText("Sung needs at least 2 players")).toBeOnTheScreen();
	});

	it("gives minPlayerCount per team when the nature is compared", async () => {
		await openQuickImprov(
			{ nature: "compared", players: 2 },
			{ categories: [createTestCategory({ minPlayerCount: 3 })] },
		);

		expect(screen.getByText("Sung needs at least 3 players per team")).toBeOnTheScreen();
	});

	it("shows a warning when fewer players than minPlayerCount are present", async () => {
		await openQuickImprov(
			{ groupId: "group-1", players: 3 },
			{
				categories: [createTestCategory({ minPlayerCount: 3 })],
				playerGroups: [createTestGroup({ playerNames: ["Noor", "Sam"] })],
			},
		);

		expect(screen.getByText("Sung needs at least 3 players")).toBeOnTheScreen();
	});
});

describe("Keep going", () => {
	async function finishFirstScene(): Promise<void> {
		await openQuickImprov({ durationSec: 30 });
		await pressControls("Workshop options", "Keep going", "Done", "Start");
		await advanceTime(30_000);
	}

	it("shows the next card for 10 s", async () => {
		await finishFirstScene();

		expect(screen.getByText("Theme 2")).toBeOnTheScreen();
		expect(screen.getByRole("timer")).toHaveTextContent("0:10");
	});

	it("starts that card on Start now", async () => {
		await finishFirstScene();

		await pressControls("Start now");

		expect(screen.getByText("Theme 2")).toBeOnTheScreen();
		expect(screen.getByRole("timer")).toHaveTextContent("0:30");
	});

	it("shows the next card in the audience view", async () => {
		await openQuickImprov({ durationSec: 30, autoAdvance: true });
		await pressControls("Start", "Audience view");

		await advanceTime(30_000);

		expect(screen.getByText("Theme 2")).toBeOnTheScreen();
		expect(screen.getByText("Get ready")).toBeOnTheScreen();
	});

	it("returns to Quick improv when the next scene has no theme left to draw", async () => {
		await openQuickImprov({ durationSec: 30, autoAdvance: true }, { themes: createTestThemes(1) });
		await pressControls("Start");
		await advanceTime(30_000);
		await pressControls("Back", "More actions for this theme", "Hide this theme from draws");

		await pressControls(/Back to the timer/);

		expect(screen.getByText("Every theme is hidden or left out")).toBeOnTheScreen();
	});

	it("returns to Quick improv, with no countdown, on Stop", async () => {
		await finishFirstScene();

		await pressControls("Stop");

		expect(screen.getByRole("heading", { name: "Quick improv" })).toBeOnTheScreen();
		expect(screen.queryByRole("timer")).not.toBeOnTheScreen();
	});
});
