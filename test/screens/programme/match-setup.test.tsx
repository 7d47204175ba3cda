import { screen } from "@testing-library/react-native";
import {
	createTestCards,
	createTestCategory,
	createTestFoul,
	createTestMatch,
	createTestThemes,
} from "@/test/factories";
import type { FakeDevice } from "@/test/fakes/fake-services";
import { fillField, getControl, pressControls } from "@/test/interactions";
import { renderTab, resumeMatch } from "@/test/open-screens";
import { readStoredData, readStoredMatches, renderApp, suspendApp } from "@/test/render-app";

async function openNewMatch(): Promise<FakeDevice> {
	const device = await renderApp();
	await pressControls("New match");
	return device;
}

describe("Match Setup of a new match", () => {
	it("is valid with its default title and teams", async () => {
		const device = await openNewMatch();

		await pressControls("Generate programme");

		expect(await readStoredMatches(device)).toMatchObject([
			{
				title: "Improv match",
				teams: [
					{ name: "Reds", colour: "#D32F3C", players: [] },
					{ name: "Blues", colour: "#2563D9", players: [] },
				],
			},
		]);
	});

	it("defaults to the local calendar date when UTC is a day ahead", async () => {
		jest.setSystemTime(Date.parse("2027-01-10T02:00:00.000Z"));
		const device = await openNewMatch();

		await pressControls("Generate programme");

		expect(await readStoredMatches(device)).toMatchObject([{ date: "2027-01-09" }]);
	});

	it("leads from a fresh install to a started match of 12 themes in four taps", async () => {
		const device = await renderApp();

		await pressControls("New match", "Generate programme", "Add starter themes", "Start match");

		const [match] = await readStoredMatches(device);
		expect(match?.status).toBe("in_progress");
		expect(match?.cards.filter((card) => card.themeText !== "")).toHaveLength(12);
	});

	it.each([
		["Team 2 name", " REDS ", "The two teams need different names"],
		["Team 1 name", " ", "This field is required"],
	])("refuses %s %j with %j", async (label, text, expectedError) => {
		const device = await openNewMatch();
		await fillField(label, text);

		await pressControls("Generate programme");

		expect(screen.getByText(expectedError)).toBeOnTheScreen();
		expect(await readStoredMatches(device)).toEqual([]);
	});

	it("shows the limit of the title before submit", async () => {
		await openNewMatch();

		await fillField("Match title", "x".repeat(61));

		expect(screen.getByText("Use 60 characters or fewer")).toBeOnTheScreen();
	});

	it("stores the period length, and remembers it for the next match", async () => {
		const device = await openNewMatch();

		await pressControls("Period clock: increase", "Period clock: increase", "Generate programme");

		expect(await readStoredMatches(device)).toMatchObject([{ periodDurationSec: 2100 }]);
		expect((await readStoredData(device)).settings.periodDurationSec).toBe(2100);
	});

	it("generates the chosen share of free cards", async () => {
		const device = await renderApp({
			categories: [createTestCategory()],
			themes: createTestThemes(12),
		});

		await pressControls("New match", "More", "Free cards: As drawn", "Half", "Generate programme");

		const [match] = await readStoredMatches(device);
		expect(match?.cards.filter((card) => card.categoryName === null)).toHaveLength(6);
	});
});

describe("the teams of Match Setup", () => {
	it("saves pasted names that are still in the field", async () => {
		const device = await openNewMatch();
		await pressControls("Team 1 players: Add players");

		await fillField("Team 1 players", "Alex, Sam, Alex");
		await pressControls("Generate programme");

		const [match] = await readStoredMatches(device);
		expect(match?.teams[0].players).toEqual(["Alex", "Sam", "Alex 2"]);
	});

	it("shows the limit of a roster before submit", async () => {
		await openNewMatch();
		await pressControls("Team 2 players: Add players");

		await fillField("Team 2 players", "Alex, ".repeat(31));

		expect(screen.getByText("The list holds at most 30 players")).toBeOnTheScreen();
	});

	it("removes a player", async () => {
		const device = await resumeMatch();
		await pressControls("More actions", "Teams and details");

		await pressControls("Camille", "Remove Camille", "Save");

		const [match] = await readStoredMatches(device);
		expect(match?.teams[0].players).toEqual(["Noor"]);
	});

	it("moves the fouls of a renamed player to the new name", async () => {
		const device = await resumeMatch({ fouls: [createTestFoul({ playerName: "Camille" })] });
		await pressControls("More actions", "Teams and details", "Camille");

		await fillField("Player’s name", "Kamil");
		await pressControls("Done", "Save");

		expect(await readStoredMatches(device)).toMatchObject([{ fouls: [{ playerName: "Kamil" }] }]);
	});

	it("exchanges the colours when a team chooses its opponent's", async () => {
		await openNewMatch();

		await pressControls("Team 1 colour: Red", "Blue");

		expect(getControl("Team 1 colour: Blue")).toBeOnTheScreen();
		expect(getControl("Team 2 colour: Red")).toBeOnTheScreen();
	});

	describe("with an earlier match", () => {
		async function selectBlueMoons(): Promise<void> {
			await renderTab("Matches", { matchesById: { "match-1": createTestMatch() } });
			await pressControls("New match", "Team 1: Earlier teams", "Blue Moons");
		}

		it("fills a team with the name and roster of an earlier one", async () => {
			await selectBlueMoons();

			expect(screen.getByLabelText("Team 1 name")).toHaveDisplayValue("Blue Moons");
			expect(getControl("Priya")).toBeOnTheScreen();
		});

		it("keeps the colour of the other team when the earlier team had it", async () => {
			await selectBlueMoons();

			expect(getControl("Team 2 colour: Blue")).toBeOnTheScreen();
		});
	});
});

describe("Match Setup of an existing match", () => {
	async function removeLastPeriod(): Promise<FakeDevice> {
		const cards = createTestCards([{ period: 2 }, { period: 3 }]);
		const device = await renderApp({
			matchesById: { "match-1": createTestMatch({ status: "draft", cards }) },
		});
		await pressControls("Match", /^Winter cup/, "More actions", "Teams and details");
		await pressControls("Periods: decrease", "Save");
		return device;
	}

	it("moves orphaned cards to the last period when a draft has fewer periods", async () => {
		const device = await removeLastPeriod();

		expect(await readStoredMatches(device)).toMatchObject([
			{ periods: 2, cards: [{ period: 2 }, { period: 2 }] },
		]);
	});

	it("restores the removed period and its cards on Undo", async () => {
		const device = await removeLastPeriod();

		await pressControls("Undo");

		expect(await readStoredMatches(device)).toMatchObject([
			{ periods: 3, cards: [{ period: 2 }, { period: 3 }] },
		]);
	});

	it("keeps the points of a renamed team", async () => {
		await resumeMatch({ cards: createTestCards([{ winnerTeamId: "red" }]) });
		await pressControls("More actions", "Teams and details");
		await fillField("Team 1 name", "Crimson Tide");

		await pressControls("Save");

		expect(screen.getByLabelText("Crimson Tide, 1 point, 0 fouls")).toBeOnTheScreen();
	});

	it("keeps the phase that the countdown reached while the form was open", async () => {
		const device = await resumeMatch({ cards: createTestCards([{ state: "revealed" }]) });
		await pressControls("Play", "More actions", "Teams and details");
		await fillField("Team 1 name", "Crimson Tide");
		await suspendApp(device, 40_000);

		await pressControls("Save");

		expect(screen.getByRole("timer")).toHaveTextContent("2:50");
	});
});
