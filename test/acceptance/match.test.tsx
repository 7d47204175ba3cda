import { screen, within } from "@testing-library/react-native";
import { SPIN_DURATION_MS } from "@/hooks/play/use-puck-result";
import { stripHtmlTags } from "../documents";
import { createTestCards, createTestThemes } from "../factories";
import type { FakeDevice } from "../fakes/fake-services";
import { getControl, openTab, pressControls } from "../interactions";
import { resumeMatch } from "../open-screens";
import { advanceTime, readStoredMatches, renderApp, restartApp } from "../render-app";

async function generateProgramme(): Promise<FakeDevice> {
	const device = await renderApp({ themes: createTestThemes(20) });
	await pressControls("New match", "Generate programme");
	return device;
}

describe("programme generation", () => {
	it("generates 3 periods of 4 cards with distinct themes", async () => {
		const device = await generateProgramme();

		const [{ cards }] = await readStoredMatches(device);
		expect(screen.getAllByText(/^4 cards/)[0]).toBeOnTheScreen();
		expect(cards.map((card) => card.period)).toEqual([1, 1, 1, 1, 2, 2, 2, 2, 3, 3, 3, 3]);
		expect(new Set(cards.map((card) => card.themeText).filter(Boolean)).size).toBe(12);
	});
});

describe("discard", () => {
	it("stores the card as discarded", async () => {
		const device = await resumeMatch({ cards: createTestCards([{}]) });

		await pressControls("Reveal card", "Discard");

		expect(await readStoredMatches(device)).toMatchObject([{ cards: [{ state: "discarded" }] }]);
	});

	it("lists the card as discarded in the recap", async () => {
		await resumeMatch({ cards: createTestCards([{}]) });

		await pressControls("Reveal card", "Discard", "More actions", "End match", "Finish as a draw");

		expect(screen.getByText("Card 1")).toBeOnTheScreen();
		expect(screen.getByText("Discarded")).toBeOnTheScreen();
	});
});

describe("move to another period", () => {
	it("puts the card at the end of period 3's deck", async () => {
		await resumeMatch({ currentPeriod: 2, cards: createTestCards([{ period: 2 }, { period: 3 }]) });

		await pressControls("Reveal card", "Move", "Move to period 3", "End period", "End period");
		await pressControls("Reveal card", "Discard", "Reveal card");

		expect(screen.getByRole("heading", { name: "Period 3 of 3" })).toBeOnTheScreen();
		expect(screen.getByText("Card 1")).toBeOnTheScreen();
	});
});

describe("puck toss", () => {
	it("shows both teams in 20 tosses and stores the last as the starting team", async () => {
		const device = await generateProgramme();
		await pressControls("Start match");

		const results = [];
		for (let tossIndex = 0; tossIndex < 20; tossIndex += 1) {
			await pressControls(tossIndex === 0 ? "Puck toss" : "Toss again");
			await advanceTime(SPIN_DURATION_MS);
			results.push(screen.getByText(/ start$/).children[0]);
		}

		const [match] = await readStoredMatches(device);
		const startingTeam = match.teams.find((team) => team.id === match.startingTeamId);
		expect(new Set(results)).toEqual(new Set(["Reds start", "Blues start"]));
		expect(results.at(-1)).toBe(`${startingTeam?.name} start`);
	});
});

describe("foul threshold", () => {
	it.each([
		[2, "Blue Moons, 0 points, 0 fouls"],
		[3, "Blue Moons, 1 point, 0 fouls"],
	])("shows, after %i fouls of Red Herrings, %j", async (foulCount, expectedScore) => {
		await resumeMatch();

		for (let foulIndex = 0; foulIndex < foulCount; foulIndex += 1) {
			await pressControls("Foul", "Red Herrings", "Cliché", "Cliché on Red Herrings");
		}

		expect(screen.getByLabelText(expectedScore)).toBeOnTheScreen();
	});
});

describe("draw vote", () => {
	it("changes neither score", async () => {
		const device = await resumeMatch({ cards: createTestCards([{ winnerTeamId: "red" }, {}]) });
		await pressControls("Reveal card", "Play", "Skip", "Stop");

		await pressControls("Draw");

		const [{ cards }] = await readStoredMatches(device);
		expect(cards[1]).toMatchObject({
			state: "played",
			winnerTeamId: "draw",
		});
		expect(screen.getByLabelText("Red Herrings, 1 point, 0 fouls")).toBeOnTheScreen();
		expect(screen.getByLabelText("Blue Moons, 0 points, 0 fouls")).toBeOnTheScreen();
	});
});

describe("export and reopen", () => {
	async function finishMatch(): Promise<FakeDevice> {
		const cards = createTestCards([
			{ winnerTeamId: "red" },
			{ winnerTeamId: "blue" },
			{ winnerTeamId: "red" },
		]);
		const device = await resumeMatch({ periods: 1, cards });
		await pressControls("End match", "End match");
		return device;
	}

	it("shares a PDF with the score and the card list", async () => {
		const device = await finishMatch();

		await pressControls("Export PDF");

		const [{ fileName, content }] = device.sharedFiles;
		expect(fileName).toMatch(/\.pdf$/);
		expect(stripHtmlTags(content)).toContain("Red Herrings 2 Blue Moons 1 ");
		expect(stripHtmlTags(content)).toMatch(/Card 1.+Card 2.+Card 3/);
	});

	it("shares a text file with the score and the card list", async () => {
		const device = await finishMatch();

		await pressControls("Export text");

		const [{ fileName, content }] = device.sharedFiles;
		expect(fileName).toMatch(/\.txt$/);
		expect(content).toContain("Red Herrings 2 – 1 Blue Moons");
		expect(content).toMatch(/Card 1.+Card 2.+Card 3/s);
	});

	it("lists the match with its date and score in Match History after a restart", async () => {
		const device = await finishMatch();

		await restartApp(device);
		await openTab("History");
		await pressControls("Matches");

		expect(getControl(/^Winter cup/)).toHaveTextContent(/9 Jan 2027.*Red Herrings2.*Blue Moons1/);
	});
});

describe("custom card back", () => {
	it("shows the picked image on the deck", async () => {
		const device = await renderApp(
			{},
			{ nextPhoto: { status: "picked", imageBase64: "anBlZw==" } },
		);

		await pressControls("New match", "More", "Add a photo", "Generate programme", "Start match");

		const [fileName] = device.photos.keys();
		const photo = within(getControl("Top card, face down")).getByTestId("card-back-photo");
		expect(photo).toHaveProp("source", [{ uri: `file:///photos/${fileName}` }]);
	});
});
