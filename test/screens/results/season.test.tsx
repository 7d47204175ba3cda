import { screen } from "@testing-library/react-native";
import { createTestFouls } from "@/test/factories";
import { pressControls } from "@/test/interactions";
import { renderTab } from "@/test/open-screens";
import { createResultMatches, indexMatches } from "@/test/result-matches";

const matchesById = indexMatches(
	createResultMatches(
		{
			teams: ["Foxes", "Owls"],
			votes: [1, 3],
			overrides: {
				stars: [{ teamId: "blue", playerName: "Priya" }, null, null],
				fouls: createTestFouls({ foulCount: 2, playerName: "Noor" }),
			},
		},
		{ teams: ["Bears", "Hares"], votes: [2, 0], overrides: { date: "2026-05-02" } },
	),
);

async function openSeason() {
	const device = await renderTab("History", { matchesById });
	await pressControls("Season");
	return device;
}

function listTexts(pattern: RegExp): unknown[] {
	return screen.getAllByText(pattern).map((text) => text.children[0]);
}

describe("the Season pane", () => {
	it("describes its purpose when no match is finished", async () => {
		await renderTab("History");

		await pressControls("Season");

		expect(screen.getByText("No standings yet")).toBeOnTheScreen();
	});

	it("opens on the latest season", async () => {
		await openSeason();

		expect(screen.getByText("1 match · 4 scenes")).toBeOnTheScreen();
	});

	it("ranks the teams of the chosen season", async () => {
		await openSeason();

		await pressControls("Season: 2026–27", "2025–26");

		expect(listTexts(/^(Bears|Foxes|Hares|Owls)$/)).toEqual(["Bears", "Hares"]);
	});

	it("shows a player's expulsion", async () => {
		await openSeason();

		expect(screen.getByText("1 expulsion")).toBeOnTheScreen();
	});

	it("opens all players in the order of the section", async () => {
		await openSeason();

		await pressControls("All players: Fouls");

		expect(listTexts(/^(Camille|Jules|Noor|Priya)$/)).toEqual([
			"Noor",
			"Camille",
			"Jules",
			"Priya",
		]);
	});

	it.each([
		["Share the table as text", "kazoo-season-2026-27.txt"],
		["Export the matches as CSV", "kazoo-season-2026-27.csv"],
	])("shares a file after %s", async (itemName, expectedFileName) => {
		const device = await openSeason();

		await pressControls("Share the season", itemName);

		expect(device.sharedFiles).toMatchObject([{ fileName: expectedFileName }]);
	});
});

describe("a team of the standings", () => {
	it("lists its matches with its own points first", async () => {
		await openSeason();

		await pressControls(/Owls/);

		expect(screen.getByText("3 – 1")).toBeOnTheScreen();
	});

	it("lists only its players", async () => {
		await openSeason();

		await pressControls(/Owls/, "Players");

		expect(listTexts(/^(Camille|Jules|Noor|Priya)$/)).toEqual(["Priya", "Jules"]);
	});

	it("shows an empty state after its only match is reopened", async () => {
		await openSeason();
		await pressControls(/Owls/, /Winter cup/, "More actions", "Reopen match");

		await pressControls("Back");

		expect(screen.getByText("No finished match")).toBeOnTheScreen();
	});
});
