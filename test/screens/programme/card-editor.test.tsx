import { screen } from "@testing-library/react-native";
import type { Card } from "@/models/card";
import {
	createTestCards,
	createTestCategory,
	createTestMatch,
	createTestTheme,
	createTestThemes,
} from "@/test/factories";
import type { FakeDevice } from "@/test/fakes/fake-services";
import { fillField, pressControls } from "@/test/interactions";
import { renderTab } from "@/test/open-screens";
import { readStoredData } from "@/test/render-app";

const EARLIER_MATCH = createTestMatch({
	id: "old",
	title: "Opener",
	status: "finished",
	cards: createTestCards([{ themeText: "The last aria", winnerTeamId: "red" }]),
});

/** Opens the first card of a draft of two. "The last aria" is the only theme of the category Sung. */
async function openFirstCard(entry: Partial<Card> = {}): Promise<FakeDevice> {
	const draft = createTestMatch({ status: "draft", cards: createTestCards([entry, {}]) });
	const device = await renderTab("Matches", {
		categories: [createTestCategory()],
		themes: [
			createTestTheme({ id: "aria", text: "The last aria", categoryId: "sung" }),
			...createTestThemes(5),
		],
		matchesById: { old: EARLIER_MATCH, "match-1": draft },
	});
	await pressControls(/^Winter cup/, /Card 1/, "Edit card");
	return device;
}

async function readCards(device: FakeDevice): Promise<Card[]> {
	return (await readStoredData(device)).matchesById["match-1"]?.cards ?? [];
}

describe("the durations in the card editor", () => {
	it.each([
		[["Open"], []],
		[["Length: decrease"], [165]],
		[
			["Several", "1:00", "Turn 2: 3:00", "0:30", "Add a turn", "0:10"],
			[60, 30, 10],
		],
		[["Several", "1:00", "Remove Turn 2"], [60]],
		[["Open", "One"], [180]],
	])("are, after %j, %j", async (labels, expectedDurationsSec) => {
		const device = await openFirstCard();

		await pressControls(...labels, "Save");

		expect((await readCards(device))[0]?.durationsSec).toEqual(expectedDurationsSec);
	});

	it("let one team play all of its turns first", async () => {
		const device = await openFirstCard({ nature: "compared", durationsSec: [30, 30] });

		await pressControls("Teams alternate", "Save");

		expect((await readCards(device))[0]?.alternatesTeams).toBe(false);
	});
});

describe("the card editor", () => {
	it("stores the players as words", async () => {
		const device = await openFirstCard();

		await pressControls("Players: Unlimited", "In words");
		await fillField("Who plays", "Captains");
		await pressControls("Save");

		expect((await readCards(device))[0]?.playersLabel).toBe("Captains");
	});

	it("draws a theme in the chosen category", async () => {
		await openFirstCard();

		await pressControls("Category: No category", "Sung", "Draw");

		expect(screen.getByLabelText("Theme")).toHaveDisplayValue("The last aria");
	});

	it("takes a theme from the bank, and keeps the unsaved fields", async () => {
		const device = await openFirstCard();

		await pressControls("Compared", "From my themes", /^The last aria/, "Save");

		expect((await readCards(device))[0]).toMatchObject({
			themeText: "The last aria",
			nature: "compared",
		});
	});

	it("marks a theme that an earlier match played, with the date", async () => {
		await openFirstCard();

		await fillField("Theme", "the last ARIA");

		expect(screen.getByText("Played in a match on 9 Jan 2027")).toBeOnTheScreen();
	});

	it("saves each card and opens the next, then a new one, on Save and next", async () => {
		const device = await openFirstCard();

		for (const themeText of ["First", "Second", "Third"]) {
			await fillField("Theme", themeText);
			await pressControls("Save and next");
		}

		const themeTexts = (await readCards(device)).map((card) => card.themeText);
		expect(themeTexts).toEqual(["First", "Second", "Third"]);
	});
});
