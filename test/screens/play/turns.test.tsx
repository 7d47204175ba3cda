import { screen } from "@testing-library/react-native";
import type { Card } from "@/models/card";
import { createTestCard, createTestTheme } from "@/test/factories";
import { getControl, pressControls } from "@/test/interactions";
import { resumeMatch } from "@/test/open-screens";
import { advanceTime, suspendApp } from "@/test/render-app";

async function startFirstTurn(card: Partial<Card> = {}) {
	const device = await resumeMatch(
		{ cards: [createTestCard({ ...card, state: "revealed" })] },
		{ themes: [createTestTheme()] },
	);
	await pressControls("Play", "Skip");
	return device;
}

describe("a card with several durations", () => {
	it("runs the next turn, for its own duration, on a tap", async () => {
		const device = await startFirstTurn({ durationsSec: [60, 30, 10] });
		await suspendApp(device, 600_000);

		await pressControls("Start turn 2");

		expect(screen.getByRole("heading", { name: "Turn 2 of 3" })).toBeOnTheScreen();
		expect(screen.getByRole("timer")).toHaveTextContent("0:30");
	});

	it("leads to the vote on Skip the remaining turns", async () => {
		await startFirstTurn({ durationsSec: [60, 30, 10] });

		await pressControls("Stop", "More actions", "Skip the remaining turns");

		expect(screen.getByRole("heading", { name: "Who won the vote?" })).toBeOnTheScreen();
	});
});

describe("an untimed card", () => {
	it("counts up", async () => {
		const device = await startFirstTurn({ durationsSec: [] });
		await suspendApp(device, 599_000);

		await advanceTime(2000);

		expect(screen.getByRole("timer")).toHaveTextContent("10:01");
	});

	it("offers no +30 s", async () => {
		await startFirstTurn({ durationsSec: [] });

		expect(screen.queryByRole("button", { name: /^\+30/ })).toBeNull();
	});
});

describe("Undo", () => {
	it.each(["Stop", "Reset"])(
		"returns to the countdown as if %s had not been tapped",
		async (name) => {
			const device = await startFirstTurn();
			await suspendApp(device, 20_000);
			await pressControls(name);
			await advanceTime(3000);

			await pressControls("Undo");

			expect(screen.getByRole("timer")).toHaveTextContent("2:37");
		},
	);

	it("of Stop is withdrawn when another countdown starts", async () => {
		await startFirstTurn();

		await pressControls("Stop", "Back", "Draw a theme", "Start");

		expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
	});
});

describe("the banner of a turn that ended on another screen", () => {
	it("opens the vote", async () => {
		const device = await startFirstTurn();
		await pressControls("Back");
		await suspendApp(device, 180_000);

		await pressControls(/Time’s up.*Go to the vote/);

		expect(screen.getByRole("heading", { name: "Who won the vote?" })).toBeOnTheScreen();
	});

	it("names the next turn when one remains", async () => {
		const device = await startFirstTurn({ nature: "compared" });
		await pressControls("Back");

		await suspendApp(device, 180_000);

		expect(getControl(/Go to the next turn/)).toBeOnTheScreen();
	});

	it("is absent when the turn ended on the match's own screen", async () => {
		const device = await startFirstTurn();
		await suspendApp(device, 180_000);

		await pressControls("Back");

		expect(screen.queryByText("Go to the vote")).toBeNull();
	});
});
