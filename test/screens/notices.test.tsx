import { screen } from "@testing-library/react-native";
import { createTestCard } from "../factories";
import { getControl, pressControls } from "../interactions";
import { resumeMatch } from "../open-screens";
import { advanceTime } from "../render-app";

async function discardCard(): Promise<void> {
	await resumeMatch({ cards: [createTestCard({ state: "revealed" })] });
	await pressControls("Discard");
}

describe("the board after a vote", () => {
	it("does not announce the notice of a foul during the card again", async () => {
		const device = await resumeMatch({
			cards: [createTestCard({ nature: "mixed", state: "revealed" })],
		});
		await pressControls("Play", "Skip", "Stop", "Foul", "Red Herrings", "Cliché");
		await pressControls("Cliché on Red Herrings");
		await advanceTime(20_000);

		await pressControls("Draw");

		expect(device.announcements.filter((text) => text.startsWith("Foul by"))).toHaveLength(1);
	});
});

describe("a form", () => {
	it("hides a notice that has Undo", async () => {
		await discardCard();

		await pressControls("Foul");

		expect(screen.queryAllByText(/^(Card discarded|Undo)$/)).toHaveLength(0);
	});

	it("leaves the Undo available on the previous screen", async () => {
		await discardCard();

		await pressControls("Foul", "Back");

		expect(getControl("Undo")).toBeOnTheScreen();
	});

	it("shows a notice that has no Undo", async () => {
		const device = await resumeMatch({ cards: [createTestCard()] });
		device.shouldRejectSounds = true;
		await pressControls("Reveal card");

		await pressControls("Foul");

		expect(screen.getByText("A sound could not be played")).toBeOnTheScreen();
	});
});
