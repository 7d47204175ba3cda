import { screen, within } from "@testing-library/react-native";
import { createTestCards, createTestCategory, createTestTheme } from "@/test/factories";
import { getControl, pressControls } from "@/test/interactions";
import { resumeMatch } from "@/test/open-screens";

const BANK = {
	themes: [createTestTheme()],
	categories: [createTestCategory({ rule: "Every line is sung." })],
};

describe("the deck", () => {
	it("reveals only its top card on a tap", async () => {
		await resumeMatch({ cards: createTestCards([{}, {}]) });

		await pressControls("Top card, face down");

		expect(screen.getByText("Card 1")).toBeOnTheScreen();
		expect(screen.queryByText("Card 2")).not.toBeOnTheScreen();
	});

	it("accepts an added card when empty", async () => {
		await resumeMatch({ currentPeriod: 2 }, BANK);

		await pressControls("Add card", "Draw", "Save");

		expect(screen.getByText("1 card left in this period")).toBeOnTheScreen();
	});

	it("shows the default back and a notice when its photo is missing", async () => {
		await resumeMatch(
			{ cards: createTestCards([{}]), cardBackId: "missing-photo" },
			{ cardBacks: [{ id: "missing-photo", imageFileName: "missing-photo.jpg" }] },
		);

		expect(
			within(getControl("Top card, face down")).getByTestId("card-back-stripes"),
		).toBeOnTheScreen();
		expect(screen.getByText(/Photo missing/)).toBeOnTheScreen();
	});
});

describe("a revealed card", () => {
	it("can move only to later periods", async () => {
		const cards = createTestCards([{ period: 2, state: "revealed" }]);
		await resumeMatch({ cards, currentPeriod: 2 });

		await pressControls("Move");

		const menu = within(screen.getByLabelText("Move this card"));
		expect(menu.getByRole("button")).toHaveAccessibleName("Move to period 3");
	});

	it("offers Set theme instead of Play while blank", async () => {
		const cards = createTestCards([{ state: "revealed", themeText: "" }]);
		await resumeMatch({ cards }, BANK);

		expect(getControl("Set theme")).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: "Play" })).not.toBeOnTheScreen();
	});

	it("is played after a theme is drawn for it", async () => {
		const cards = createTestCards([{ state: "revealed", themeText: "" }]);
		await resumeMatch({ cards }, BANK);

		await pressControls("Set theme", "Draw", "Save", "Play");

		expect(screen.getByRole("heading", { name: "Caucus" })).toBeOnTheScreen();
		expect(screen.getByText("The spare key")).toBeOnTheScreen();
	});

	it("shows Free when it has no category", async () => {
		await resumeMatch({ cards: createTestCards([{ state: "revealed", categoryName: null }]) });

		expect(screen.getByText("Free")).toBeOnTheScreen();
	});
});

describe("a revealed card whose category was renamed", () => {
	it("still shows the rule", async () => {
		const cards = createTestCards([{ state: "revealed", categoryName: "Sung" }]);
		const category = { ...BANK.categories[0], name: "Opera", formerNames: ["Sung"] };
		await resumeMatch({ cards }, { categories: [category] });

		await pressControls(/^Show the rule/);

		expect(screen.getByText("Every line is sung.")).toBeOnTheScreen();
	});
});

describe.each([
	["note", "Referee’s note", "Dim the lights"],
	["category rule", "Show the rule for Sung", "Every line is sung."],
])("the %s of a revealed card", (_name, label, text) => {
	const cards = createTestCards([
		{ state: "revealed", categoryName: "Sung", note: "Dim the lights" },
	]);

	it("is hidden at first", async () => {
		await resumeMatch({ cards }, BANK);

		expect(screen.queryByText(text)).not.toBeOnTheScreen();
	});

	it("is shown after a tap on its button", async () => {
		await resumeMatch({ cards }, BANK);

		await pressControls(label);

		expect(screen.getByText(text)).toBeOnTheScreen();
	});
});

describe("the vote", () => {
	async function openLastVote() {
		const cards = createTestCards([{ state: "revealed" }]);
		const device = await resumeMatch({ cards, periods: 1 });
		await pressControls("More actions", "Vote without the timer");
		return device;
	}

	it("adds the point in one tap", async () => {
		await openLastVote();

		await pressControls("Blue Moons");

		expect(screen.getByLabelText("Blue Moons, 1 point, 0 fouls")).toBeOnTheScreen();
	});

	it("leaves the match open after the last card", async () => {
		await openLastVote();

		await pressControls("Blue Moons");

		expect(getControl("Foul")).toBeOnTheScreen();
	});

	it("announces the new score", async () => {
		const device = await openLastVote();
		device.announcements = [];

		await pressControls("Red Herrings");

		expect(device.announcements).toContain("Red Herrings, 1 point. Blue Moons, 0 points");
	});
});

describe("End period", () => {
	it.each([
		["Carry over to period 2", "3 cards left in this period"],
		["Leave as not played", "1 card left in this period"],
	])("starts the next period, after %j, with %j", async (answer, expectedText) => {
		await resumeMatch({ cards: createTestCards([{ state: "revealed" }, {}, { period: 2 }]) });

		await pressControls("End period", answer);

		expect(screen.getByRole("heading", { name: "Period 2 of 3" })).toBeOnTheScreen();
		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});

describe("End period in the last period, when a team leads", () => {
	const cards = createTestCards([{ winnerTeamId: "blue" }, {}]);

	it("shows the confirmation of End match", async () => {
		await resumeMatch({ cards, periods: 1 });

		await pressControls("End period");

		expect(screen.getByText("Blue Moons win 1–0. 1 card will not be played.")).toBeOnTheScreen();
	});

	it("offers no overtime", async () => {
		await resumeMatch({ cards, periods: 1 });

		await pressControls("End period");

		expect(screen.queryByRole("button", { name: /deciding/ })).not.toBeOnTheScreen();
	});
});

describe("End match with equal scores", () => {
	it("finishes as a draw", async () => {
		const cards = createTestCards([{ winnerTeamId: "red" }, { winnerTeamId: "blue" }]);
		await resumeMatch({ cards, periods: 1 });

		await pressControls("End match", "Finish as a draw");

		expect(screen.getByText("It’s a draw")).toBeOnTheScreen();
		expect(screen.getByText("1 – 1")).toBeOnTheScreen();
	});

	it("adds another deciding card after a drawn one", async () => {
		const cards = createTestCards([{ period: 2, winnerTeamId: "draw" }]);
		await resumeMatch({ cards, periods: 1, currentPeriod: 2 }, BANK);

		await pressControls("End match", "Play a deciding improvisation", "Reveal card");

		expect(screen.getByRole("heading", { name: "Overtime" })).toBeOnTheScreen();
		expect(screen.getByText("The spare key")).toBeOnTheScreen();
	});

	it("names overtime, not a period number, when an unplayed card moves there", async () => {
		await resumeMatch({ cards: createTestCards([{}]), periods: 1 }, BANK);
		await pressControls("End period", "Play a deciding improvisation");

		await pressControls("More actions", "Programme", /Card 1/, "Move to overtime");

		expect(screen.getByText(/^Card moved/)).toHaveTextContent("Card moved to overtime");
	});
});
