import { screen } from "@testing-library/react-native";
import { createTestCards, createTestMatch } from "@/test/factories";
import type { FakeDevice } from "@/test/fakes/fake-services";
import { fillField, getControl, openTab, pressControls, pressElement } from "@/test/interactions";
import { resumeMatch } from "@/test/open-screens";
import { readStoredMatches, renderApp, suspendApp } from "@/test/render-app";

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

	it.each([
		["Match title", "Use 60 characters or fewer", "x".repeat(61)],
		[
			"Team 1 players",
			"A name can have at most 40 characters. Separate names with commas.",
			"x".repeat(41),
		],
		[
			"Team 2 players",
			"A team can have at most 30 players",
			Array.from({ length: 31 }, (_value, index) => `Player ${index}`).join(),
		],
	])("shows the limit of %s before submit: %j", async (label, expectedError, text) => {
		await openNewMatch();

		await fillField(label, text);

		expect(screen.getByText(expectedError)).toBeOnTheScreen();
	});

	it("fills a roster from a pasted list", async () => {
		const device = await openNewMatch();

		await fillField("Team 1 players", "1. Zoé\r\n2. Jean-Luc\r\n\r\n• Noor, Sam\n");
		await pressControls("Generate programme");

		const [match] = await readStoredMatches(device);
		expect(match?.teams[0].players).toEqual(["Zoé", "Jean-Luc", "Noor", "Sam"]);
	});

	it("exchanges the colours when a team takes its opponent's", async () => {
		await openNewMatch();

		await pressControls("Team 1 colour: Red", "Blue");

		expect(getControl("Team 1 colour: Blue")).toBeOnTheScreen();
		expect(getControl("Team 2 colour: Red")).toBeOnTheScreen();
	});

	it("fills a team with the name, colour and roster of an earlier one", async () => {
		await renderApp({ matchesById: { "match-1": createTestMatch() } });
		await openTab("Matches");
		await pressControls("New match");

		const [firstTeamButton] = screen.getAllByRole("button", { name: /earlier teams/i });
		if (firstTeamButton) await pressElement(firstTeamButton);
		await pressControls("Blue Moons");

		expect(screen.getByLabelText("Team 1 name")).toHaveDisplayValue("Blue Moons");
		expect(getControl("Team 1 colour: Blue")).toBeOnTheScreen();
		expect(screen.getByLabelText("Team 1 players")).toHaveDisplayValue("Jules, Priya");
	});
});

describe("Match Setup of an existing match", () => {
	it("moves orphaned cards to the last period when a draft has fewer periods", async () => {
		const cards = createTestCards([{ period: 2 }, { period: 3 }]);
		const device = await renderApp({
			matchesById: { "match-1": createTestMatch({ status: "draft", cards }) },
		});
		await pressControls("Match", /^Winter cup/, "More actions", "Teams and details");

		await pressControls("Periods: decrease", "Save");

		expect(await readStoredMatches(device)).toMatchObject([
			{
				periods: 2,
				cards: [
					{ period: 2, order: 0 },
					{ period: 2, order: 1 },
				],
			},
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
