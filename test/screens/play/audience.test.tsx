import { screen } from "@testing-library/react-native";
import { createTestCards, createTestFoul, createTestMatch } from "@/test/factories";
import { pressControls } from "@/test/interactions";
import { resumeMatch } from "@/test/open-screens";
import { suspendApp } from "@/test/render-app";

const MATCH = createTestMatch({
	cards: createTestCards([
		{ winnerTeamId: "red" },
		{ themeText: "Low tide", nature: "compared", note: "Dim the lights" },
		{ themeText: "Last train" },
	]),
	fouls: [createTestFoul({ teamId: "blue", note: "Argued with the referee" })],
});
const PRIVATE_TEXT = /Last train|Dim the lights|Argued with the referee/;

async function openAudienceView() {
	const device = await resumeMatch(MATCH);
	await pressControls("Audience view");
	return device;
}

async function playUntilVote(): Promise<void> {
	const device = await openAudienceView();
	await pressControls("Reveal card", "Play");
	await suspendApp(device, 210_000);
	await pressControls("Start Blue Moons");
	await suspendApp(device, 180_000);
}

describe("the audience view of a match", () => {
	it("shows the score, the fouls and the period", async () => {
		await openAudienceView();

		expect(screen.getByLabelText("Red Herrings, 1 point, 0 fouls")).toBeOnTheScreen();
		expect(screen.getByLabelText("Blue Moons, 0 points, 1 foul")).toBeOnTheScreen();
		expect(screen.getByText(/Period 1 of 3/)).toBeOnTheScreen();
	});

	it("shows no face-down card", async () => {
		await openAudienceView();

		expect(screen.queryByText(/Low tide|Last train/)).not.toBeOnTheScreen();
	});

	it("shows the revealed theme, but no note or later card, from the reveal to the vote", async () => {
		const device = await openAudienceView();
		const steps = [
			() => pressControls("Reveal card"),
			() => pressControls("Play"),
			() => suspendApp(device, 30_000),
			() => suspendApp(device, 180_000),
			() => pressControls("Start Blue Moons"),
			() => suspendApp(device, 180_000),
		];

		for (const enterNextPhase of steps) {
			await enterNextPhase();

			expect(screen.getByText("Low tide")).toBeOnTheScreen();
			expect(screen.queryByText(PRIVATE_TEXT)).not.toBeOnTheScreen();
			expect(screen.queryByLabelText("Referee’s note")).not.toBeOnTheScreen();
		}
	});

	it("shows the countdown and the team that is playing", async () => {
		const device = await openAudienceView();
		await pressControls("Reveal card", "Play");

		await suspendApp(device, 40_000);

		expect(screen.getByText(/Red Herrings playing/)).toBeOnTheScreen();
		expect(screen.getByRole("timer")).toHaveTextContent("2:50");
	});

	it("shows Time to vote after the last turn", async () => {
		await playUntilVote();

		expect(screen.getByText("Time to vote")).toBeOnTheScreen();
	});

	it("leads to the vote after the last turn", async () => {
		await playUntilVote();

		await pressControls("Vote");

		expect(screen.getByRole("heading", { name: "Who won the vote?" })).toBeOnTheScreen();
	});
});
