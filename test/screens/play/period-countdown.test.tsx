import { screen } from "@testing-library/react-native";
import { createTestCards, createTestMatch } from "@/test/factories";
import { pressControls } from "@/test/interactions";
import { resumeMatch } from "@/test/open-screens";
import { suspendApp } from "@/test/render-app";

const MINUTE_MS = 60_000;
const MATCH = createTestMatch({
	periodDurationSec: 1800,
	cards: createTestCards([{}, {}, { period: 3 }]),
});

async function revealCardAndWait(durationMs: number) {
	const device = await resumeMatch(MATCH);
	await pressControls("Reveal card");
	await suspendApp(device, durationMs);
	return device;
}

describe("the period countdown", () => {
	it("is in the header of the foul form, the turn and the vote", async () => {
		await revealCardAndWait(19 * MINUTE_MS);

		for (const labels of [["Foul"], ["Back", "Play", "Skip"], ["Stop"]]) {
			await pressControls(...labels);

			expect(screen.getByText("Period 1 of 3 · 11 min left")).toBeOnTheScreen();
		}
	});

	it("shows the overrun on the board", async () => {
		await revealCardAndWait(32 * MINUTE_MS);

		expect(screen.getByText("2 min over")).toBeOnTheScreen();
	});

	it("is paused and corrected from the menu", async () => {
		const device = await revealCardAndWait(10 * MINUTE_MS);

		await pressControls("More actions", "Period clock", "Pause", "+1 min", "Done");
		await suspendApp(device, 5 * MINUTE_MS);

		expect(screen.getByText("21 min left · Paused")).toBeOnTheScreen();
	});
});

describe("a revealed card of 3:00", () => {
	it("has a warning once less than 4:30 of the period is left", async () => {
		const device = await revealCardAndWait(25.5 * MINUTE_MS);
		expect(screen.queryByText(/Will not fit/)).not.toBeOnTheScreen();

		await suspendApp(device, 1000);

		expect(screen.getByText("Will not fit in the period: needs about 5 min")).toBeOnTheScreen();
	});
});

describe("Play next", () => {
	it("puts a card of a later period on top of the deck in two taps", async () => {
		await resumeMatch(MATCH);

		await pressControls("Play next", "Card 3");

		await pressControls("Reveal card");
		expect(screen.getByTestId("card-theme")).toHaveTextContent("Card 3");
	});
});
