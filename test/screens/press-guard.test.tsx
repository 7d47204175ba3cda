import { screen } from "@testing-library/react-native";
import { createTestCard, createTestTheme } from "@/test/factories";
import { getControl, pressControls, touchControl } from "@/test/interactions";
import { resumeMatch } from "@/test/open-screens";
import { advanceTime, suspendApp } from "@/test/render-app";

const VOTE_HEADING = { name: "Who won the vote?" };

/** Opens a 3:00 mixed card, presses `names`, and waits until no control is guarded. */
async function openCard(...names: string[]) {
	const device = await resumeMatch(
		{ cards: [createTestCard({ nature: "mixed", state: "revealed" })] },
		{ themes: [createTestTheme()] },
	);
	await pressControls(...names);
	await advanceTime(400);
	return device;
}

describe("a control that replaced another", () => {
	it("ignores a touch 399 ms later", async () => {
		await openCard("Play", "Skip");
		await touchControl("Stop");
		await advanceTime(399);

		await touchControl("Draw");

		expect(screen.getByRole("heading", VOTE_HEADING)).toBeOnTheScreen();
	});

	it("accepts a touch 400 ms later", async () => {
		await openCard("Play", "Skip");
		await touchControl("Stop");
		await advanceTime(400);

		await touchControl("Draw");

		expect(screen.queryByRole("heading", VOTE_HEADING)).not.toBeOnTheScreen();
	});

	it("ignores a touch when the countdown ended the previous phase", async () => {
		const device = await openCard("Play", "Skip");
		await suspendApp(device, 179_000);
		await advanceTime(600);

		await touchControl("Draw");

		expect(screen.getByRole("heading", VOTE_HEADING)).toBeOnTheScreen();
	});

	it("ignores a touch on the board right after the vote", async () => {
		await openCard("Play", "Skip", "Stop");
		await touchControl("Draw");

		await touchControl("Foul");

		expect(screen.queryByRole("heading", { name: "Foul" })).not.toBeOnTheScreen();
	});

	it("ignores Resume right after Pause", async () => {
		await openCard("Play", "Skip");
		await touchControl("Pause");

		await touchControl("Resume");

		expect(getControl("Resume")).toBeOnTheScreen();
	});

	it("ignores a touch right after the route above it closed", async () => {
		await openCard("Play", "Skip", "Stop", "Foul");
		await touchControl("Back");

		await touchControl("Draw");

		expect(screen.getByRole("heading", VOTE_HEADING)).toBeOnTheScreen();
	});

	it("ignores a touch right after its sheet opened", async () => {
		await openCard();
		await touchControl("More actions");

		await touchControl("Close");

		expect(getControl("Close")).toBeOnTheScreen();
	});

	it("ignores a touch right after a sheet closed", async () => {
		await openCard("More actions");
		await touchControl("Close");

		await touchControl("Play");

		expect(getControl("Play")).toBeOnTheScreen();
	});
});

describe("a control that stayed on screen", () => {
	it("opens Foul right after Pause", async () => {
		await openCard("Play", "Skip");
		await touchControl("Pause");

		await touchControl("Foul");

		expect(getControl("Cliché")).toBeOnTheScreen();
	});

	it("counts Draw just as a notice expires", async () => {
		await openCard(
			"Play",
			"Skip",
			"Stop",
			"Foul",
			"Red Herrings",
			"Cliché",
			"Cliché on Red Herrings",
		);
		while (screen.queryByTestId("snackbar")) await advanceTime(200);

		await touchControl("Draw");

		expect(screen.queryByRole("heading", VOTE_HEADING)).not.toBeOnTheScreen();
	});
});
