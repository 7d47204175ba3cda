import { screen } from "@testing-library/react-native";
import { DEFAULT_SETTINGS } from "@/models/settings";
import {
	createTestCards,
	createTestFouls,
	createTestMatch,
	TEST_TIMESTAMP,
} from "@/test/factories";
import { fillField, getControl, pressControls } from "@/test/interactions";
import { renderApp } from "@/test/render-app";

/** One period ends 1–1, by a vote for Red Herrings and their three fouls; Blue Moons win overtime. */
const matchesById = {
	"match-1": createTestMatch({
		status: "finished",
		finishedAt: TEST_TIMESTAMP,
		periods: 1,
		currentPeriod: 2,
		cards: createTestCards([{ winnerTeamId: "red" }, {}, { period: 2, winnerTeamId: "blue" }]),
		fouls: createTestFouls({ foulCount: 3, playerName: "Noor" }),
	}),
};

async function openRecap() {
	const device = await renderApp({ matchesById });
	await pressControls("View recap");
	return device;
}

describe("Recap", () => {
	it("shows the result", async () => {
		await openRecap();

		expect(screen.getByText("Blue Moons win")).toBeOnTheScreen();
		expect(screen.getByText("2 – 1")).toBeOnTheScreen();
	});

	it("describes the lead chart by its scores, up to the final one", async () => {
		await openRecap();

		expect(
			screen.getByRole("img", {
				name: "Score after each vote and penalty: 0 to 1, 1 to 1, 1 to 2",
			}),
		).toBeOnTheScreen();
	});

	it("shows the points of each period, overtime included", async () => {
		await openRecap();

		const [redRow, blueRow] = screen.getAllByTestId("period-results");
		expect(redRow).toHaveTextContent(["Red Herrings", 1, 0, 1].join(""));
		expect(blueRow).toHaveTextContent(["Blue Moons", 1, 1, 2].join(""));
	});

	it("shows a separate heading for overtime", async () => {
		await openRecap();

		expect(screen.getByRole("heading", { name: "Overtime" })).toBeOnTheScreen();
	});

	it("lists unplayed cards", async () => {
		await openRecap();

		expect(screen.getByText("Not played")).toBeOnTheScreen();
	});

	it("lists the fouls with their penalty", async () => {
		await openRecap();

		expect(screen.getAllByText("Foul: showboating")).toHaveLength(3);
		expect(screen.getByText("+1 Blue Moons")).toBeOnTheScreen();
	});

	it("lists the expulsions", async () => {
		await openRecap();

		expect(screen.getByRole("heading", { name: "Expulsions" })).toBeOnTheScreen();
		expect(screen.getAllByText("Noor").at(-1)?.parent).toHaveTextContent("NoorRed Herrings");
	});

	it("reopens the match on its board with the same score", async () => {
		await openRecap();

		await pressControls("More actions", "Reopen match");

		expect(getControl("Foul")).toBeOnTheScreen();
		expect(screen.getByLabelText("Blue Moons, 2 points, 0 fouls")).toBeOnTheScreen();
	});

	it("exports in the interface language, not the device's", async () => {
		const device = await renderApp({
			matchesById,
			settings: { ...DEFAULT_SETTINGS, language: "fr" },
		});

		await pressControls("Voir la feuille de match", "Export texte", "Export PDF");

		const expectedFile = {
			fileName: expect.stringContaining("_feuille-de-match."),
			content: expect.stringMatching(/Samedi 9 janvier 2027.+Cabotinage/s),
		};
		expect(device.sharedFiles).toEqual([expectedFile, expectedFile]);
	});
});

describe("a star chosen from the rosters", () => {
	it("is shown", async () => {
		await openRecap();

		await pressControls(/Second star/, "Priya");

		expect(getControl(/Second star/)).toHaveTextContent(/Priya/);
	});

	it("is exported", async () => {
		const device = await openRecap();
		await pressControls(/Second star/, "Priya");

		await pressControls("Export text", "Export PDF");

		const expectedFile = { content: expect.stringMatching(/Second star.{1,200}Priya/s) };
		expect(device.sharedFiles).toMatchObject([expectedFile, expectedFile]);
	});
});

describe("a venue and a referee entered after the match", () => {
	async function enterVenueAndReferee() {
		const device = await openRecap();
		await pressControls("More actions", "Teams and details", "More");
		await fillField("Venue", "The Attic");
		await fillField("Referee", "Yvon Leduc");
		await pressControls("Save");
		return device;
	}

	it("are shown", async () => {
		await enterVenueAndReferee();

		expect(screen.getByText(/The Attic/)).toBeOnTheScreen();
		expect(screen.getByText(/Yvon Leduc/)).toBeOnTheScreen();
	});

	it("are exported", async () => {
		const device = await enterVenueAndReferee();

		await pressControls("Export text", "Export PDF");

		const expectedFile = { content: expect.stringMatching(/The Attic.+Yvon Leduc/s) };
		expect(device.sharedFiles).toMatchObject([expectedFile, expectedFile]);
	});
});

describe("a failed export", () => {
	async function failPdfExport() {
		const device = await openRecap();
		device.shouldRejectShares = true;
		await pressControls("Export PDF");
		return device;
	}

	it("shows the text recap as selectable text", async () => {
		await failPdfExport();

		expect(screen.getByText("Export failed, try again")).toBeOnTheScreen();
		expect(screen.getByText(/Red Herrings 1 – 2 Blue Moons/)).toHaveProp("selectable", true);
	});

	it("is repeated by Try again", async () => {
		const device = await failPdfExport();
		device.shouldRejectShares = false;

		await pressControls("Try again");

		expect(device.sharedFiles).toMatchObject([{ fileName: expect.stringMatching(/\.pdf$/) }]);
	});
});
