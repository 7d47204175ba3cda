import { screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import {
	createTestCards,
	createTestCategory,
	createTestMatch,
	createTestTheme,
} from "../factories";
import { getControl, pressControls } from "../interactions";
import { renderApp } from "../render-app";

async function openBoard(cardEntries: Partial<Card>[], overrides: Partial<Match> = {}) {
	const device = await renderApp({
		themes: [createTestTheme()],
		categories: [createTestCategory({ rule: "Every line is sung." })],
		cardBacks: [{ id: "missing-photo", imageFileName: "missing-photo.jpg" }],
		matchesById: {
			"match-1": createTestMatch({ cards: createTestCards(cardEntries), ...overrides }),
		},
	});
	await pressControls("Resume match");
	return device;
}

describe("the deck", () => {
	it("reveals only its top card on a tap", async () => {
		await openBoard([{}, {}]);

		await pressControls("Top card, face down");

		expect(screen.getByText("Card 1")).toBeOnTheScreen();
		expect(screen.queryByText("Card 2")).not.toBeOnTheScreen();
	});

	it("takes an added card when empty", async () => {
		await openBoard([], { currentPeriod: 2 });

		await pressControls("Add card", "Draw a theme", "Save");

		expect(screen.getByText("1 card left in this period")).toBeOnTheScreen();
	});

	it("shows the default back, and says why, when its photo is missing", async () => {
		await openBoard([{}], { cardBackId: "missing-photo" });

		expect(
			within(getControl("Top card, face down")).getByTestId("card-back-stripes"),
		).toBeOnTheScreen();
		expect(screen.getByText(/Photo missing/)).toBeOnTheScreen();
	});
});

describe("a revealed card", () => {
	it("can move only to later periods", async () => {
		await openBoard([{ period: 2, state: "revealed" }], { currentPeriod: 2 });

		await pressControls("Move");

		expect(screen.getByRole("menuitem")).toHaveAccessibleName("Move to period 3");
	});

	it("offers Set theme instead of Play while blank", async () => {
		await openBoard([{ state: "revealed", themeText: "" }]);

		expect(getControl("Set theme")).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: "Play" })).not.toBeOnTheScreen();
	});

	it("is played after a theme is drawn for it", async () => {
		await openBoard([{ state: "revealed", themeText: "" }]);

		await pressControls("Set theme", "Draw a theme", "Save", "Play");

		expect(screen.getByRole("heading", { name: "Caucus" })).toBeOnTheScreen();
		expect(screen.getByText("The spare key")).toBeOnTheScreen();
	});

	it.each([
		["Referee’s note", "Dim the lights"],
		["Show the rule of Sung", "Every line is sung."],
	])("shows, only after a tap on %j, the text %j", async (label, expectedText) => {
		await openBoard([{ state: "revealed", categoryName: "Sung", note: "Dim the lights" }]);
		expect(screen.queryByText(expectedText)).not.toBeOnTheScreen();

		await pressControls(label);

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});

describe("the vote", () => {
	async function openLastVote(): Promise<void> {
		await openBoard([{ state: "revealed" }], { periods: 1 });
		await pressControls("More actions", "Vote without the timer");
	}

	it("adds the point in one tap, and leaves the match open after the last card", async () => {
		await openLastVote();

		await pressControls("Blue Moons");

		expect(screen.getByLabelText("Blue Moons, 1 point, 0 fouls")).toBeOnTheScreen();
		expect(getControl("Foul")).toBeOnTheScreen();
	});

	it("announces the new score", async () => {
		await openLastVote();
		jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

		await pressControls("Red Herrings");

		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
			"Red Herrings, 1 point. Blue Moons, 0 points",
		);
	});
});

describe("End period", () => {
	it.each([
		["Carry over to period 2", "3 cards left in this period"],
		["Leave as not played", "1 card left in this period"],
	])("starts the next period, after %j, with %j", async (answer, expectedText) => {
		await openBoard([{ state: "revealed" }, {}, { period: 2 }]);

		await pressControls("End period", answer);

		expect(screen.getByRole("heading", { name: "Period 2 of 3" })).toBeOnTheScreen();
		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it("asks to end the match in the last period, without overtime when a team leads", async () => {
		await openBoard([{ winnerTeamId: "blue" }, {}], { periods: 1 });

		await pressControls("End period");

		expect(screen.getByText("Blue Moons win 1–0. 1 card stays not played.")).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: /deciding/ })).not.toBeOnTheScreen();
	});
});

describe("End match with equal scores", () => {
	it("finishes as a draw", async () => {
		await openBoard([{ winnerTeamId: "red" }, { winnerTeamId: "blue" }], { periods: 1 });

		await pressControls("End match", "Finish as a draw");

		expect(screen.getByText("It’s a draw")).toBeOnTheScreen();
		expect(screen.getByText("1 – 1")).toBeOnTheScreen();
	});

	it("deals another deciding card after a drawn one", async () => {
		await openBoard([{ period: 2, winnerTeamId: "draw" }], { periods: 1, currentPeriod: 2 });

		await pressControls("End match", "Play a deciding improvisation", "Reveal card");

		expect(screen.getByRole("heading", { name: "Overtime" })).toBeOnTheScreen();
		expect(screen.getByText("The spare key")).toBeOnTheScreen();
	});

	it("names overtime, not a period number, when an unplayed card moves there", async () => {
		await openBoard([{}], { periods: 1 });
		await pressControls("End period", "Play a deciding improvisation");

		await pressControls("More actions", "Programme", /Card 1/, "Move to overtime");

		expect(screen.getByText(/^Card moved/)).toHaveTextContent("Card moved to overtime");
	});
});
