import { screen } from "@testing-library/react-native";
import { createTestCards, createTestFoul, createTestMatch, TEST_TIMESTAMP } from "@/test/factories";
import { getControl, openTab, pressControls } from "@/test/interactions";
import { renderTab } from "@/test/open-screens";
import { readStoredData, readStoredMatches, renderApp } from "@/test/render-app";

const FINISHED_MATCH = createTestMatch({
	id: "autumn",
	title: "Autumn final",
	date: "2026-11-21",
	status: "finished",
	finishedAt: TEST_TIMESTAMP,
	cards: createTestCards([{ winnerTeamId: "blue" }]),
	fouls: [createTestFoul()],
});

function openMatchList() {
	return renderTab("Matches", {
		matchesById: {
			autumn: FINISHED_MATCH,
			spring: createTestMatch({
				id: "spring",
				title: "Spring gala",
				date: "2027-04-03",
				status: "draft",
			}),
			winter: createTestMatch({ id: "winter" }),
		},
	});
}

describe("Match List", () => {
	it("offers a new match when empty", async () => {
		await renderApp();

		await openTab("Matches");

		expect(screen.getByText("No matches yet")).toBeOnTheScreen();
		expect(getControl("New match")).toBeOnTheScreen();
	});

	it("lists each match under its status", async () => {
		await openMatchList();

		const labels = screen.getAllByText(
			/^(In progress|Drafts|Finished|Winter cup|Spring gala|Autumn final)$/,
		);
		expect(labels.map((label) => label.children[0])).toEqual([
			"In progress",
			"Winter cup",
			"Drafts",
			"Spring gala",
			"Finished",
			"Autumn final",
		]);
	});

	it.each([
		[/^Autumn final/, /Final score.*Red Herrings0Blue Moons1$/],
		[/^Winter cup/, /Period 1 of 3.*Red Herrings0Blue Moons0$/],
		[/^Spring gala/, /0 cards.*Red HerringsBlue Moons$/],
	])("shows the status and score of %s", async (name, expectedText) => {
		await openMatchList();

		expect(getControl(name)).toHaveTextContent(expectedText);
	});

	it("labels only the restored copy of a match", async () => {
		const copy = createTestMatch({ id: "copy", copiedFromId: "autumn" });

		await renderTab("Matches", { matchesById: { autumn: FINISHED_MATCH, [copy.id]: copy } });

		expect(getControl(/^Winter cup/)).toHaveTextContent(/Copy from a backup/);
		expect(getControl(/^Autumn final/)).not.toHaveTextContent(/Copy from a backup/);
	});

	it("opens a duplicate as a draft for today, without results", async () => {
		const device = await openMatchList();

		await pressControls("More actions for Autumn final", "Duplicate as a new draft");

		const matches = await readStoredMatches(device);
		expect(getControl("Start match")).toBeOnTheScreen();
		expect(matches.filter(({ title }) => title.endsWith("Autumn final"))).toMatchObject([
			FINISHED_MATCH,
			{
				title: "Copy of Autumn final",
				status: "draft",
				date: "2027-01-09",
				cards: [{ themeText: "Card 1", state: "deck", winnerTeamId: null }],
				fouls: [],
			},
		]);
	});

	it.each([
		["Cancel", ["autumn", "spring", "winter"]],
		["Delete", ["spring", "winter"]],
	])("stores, after %s in the delete confirmation, the matches %j", async (answer, expectedIds) => {
		const device = await openMatchList();

		await pressControls("More actions for Autumn final", "Delete match", answer);

		expect(Object.keys((await readStoredData(device)).matchesById)).toEqual(expectedIds);
	});

	it("is shown without a match that was deleted from its recap", async () => {
		await openMatchList();

		await pressControls(/^Autumn final/, "More actions", "Delete match", "Delete");

		expect(screen.getByText("Spring gala")).toBeOnTheScreen();
		expect(screen.queryByText("Autumn final")).not.toBeOnTheScreen();
	});
});

describe("Match History", () => {
	it("lists only finished matches", async () => {
		await openMatchList();

		await openTab("History");
		await pressControls("Matches");

		expect(screen.getByText("Autumn final")).toBeOnTheScreen();
		expect(screen.queryByText(/Winter cup|Spring gala/)).not.toBeOnTheScreen();
	});
});
