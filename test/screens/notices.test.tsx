import { screen } from "@testing-library/react-native";
import { createTestCard } from "../factories";
import { getControl, pressControls } from "../interactions";
import { resumeMatch } from "../open-screens";

async function discardCard(): Promise<void> {
	await resumeMatch({ cards: [createTestCard({ state: "revealed" })] });
	await pressControls("Discard");
}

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
