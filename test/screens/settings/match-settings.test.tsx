import { screen, within } from "@testing-library/react-native";
import { SPIN_DURATION_MS } from "@/hooks/play/use-puck-result";
import { createTestCards, createTestMatch } from "@/test/factories";
import type { FakeDevice } from "@/test/fakes/fake-services";
import { getControl, pressControls } from "@/test/interactions";
import { advanceTime, readStoredData, renderApp } from "@/test/render-app";

const DRAFT = createTestMatch({
	status: "draft",
	cardBackId: "photo-1",
	cards: createTestCards([{}]),
});

async function openMatchSettings(): Promise<FakeDevice> {
	const device = await renderApp(
		{
			matchesById: { "match-1": DRAFT },
			cardBacks: [{ id: "photo-1", imageFileName: "photo-1.jpg" }],
		},
		{ photos: new Map([["photo-1.jpg", "anBlZw=="]]) },
	);
	await pressControls("Match", "Match settings");
	return device;
}

async function startDraft(): Promise<void> {
	await pressControls("Back", /^Winter cup/, "Start match");
}

describe("Match Settings", () => {
	it("applies its league rules to a match that starts afterwards", async () => {
		const device = await openMatchSettings();

		await pressControls("Points per win: increase", "Points for a draw: increase", "Major fouls");
		await pressControls("Foul threshold: decrease", "Expulsion: increase");
		await startDraft();

		expect((await readStoredData(device)).matchesById["match-1"]?.rules).toEqual({
			pointsPerWin: 2,
			pointsPerDraw: 1,
			majorFoulsOn: true,
			foulThreshold: 2,
			expulsionFoulCount: 3,
		});
	});

	it("sets the length of the caucus", async () => {
		await openMatchSettings();

		await pressControls("Caucus length: decrease");
		await startDraft();
		await pressControls("Reveal card", "Play");

		expect(screen.getByRole("timer")).toHaveTextContent("0:25");
	});

	it("keeps the last default duration", async () => {
		const device = await openMatchSettings();

		await pressControls("Remove 1:00", "Remove 2:00", "Remove 3:00", "Remove 5:00", "Remove 8:00");

		expect(screen.getByText("Keep at least one duration.")).toBeOnTheScreen();
		expect((await readStoredData(device)).settings.defaultDurationsSec).toEqual([480]);
	});

	it("turns off the sound of one event only", async () => {
		const device = await openMatchSettings();

		await pressControls("Card revealed");
		await startDraft();
		await pressControls("Reveal card", "Puck toss");
		await advanceTime(SPIN_DURATION_MS);

		expect(device.playedSounds).toEqual(["puck"]);
	});
});

describe("card backs", () => {
	it("fall back to the default in a match whose photo is deleted", async () => {
		await openMatchSettings();

		await pressControls("Photo 1", "Delete this card back", "Delete");
		await startDraft();

		expect(
			within(getControl("Top card, face down")).getByTestId("card-back-stripes"),
		).toBeOnTheScreen();
	});

	it("preselect the chosen one in the setup of a new match", async () => {
		await openMatchSettings();

		await pressControls("Ice rink", "Back", "New match", "More");

		expect(getControl("Ice rink")).toBeChecked();
	});

	it("include, with a notice at launch, a photo whose pick was interrupted", async () => {
		const device = await renderApp(
			{},
			{ pendingPhoto: { status: "picked", imageBase64: "anBlZw==" } },
		);

		expect(screen.getByText("Your photo was added to the card backs")).toBeOnTheScreen();
		expect((await readStoredData(device)).cardBacks).toHaveLength(1);
	});
});

describe("a denied photo permission", () => {
	async function denyPhotoPermission(): Promise<void> {
		const device = await openMatchSettings();
		device.nextPhoto = { status: "denied", canAskAgain: false };
		await pressControls("Add a photo");
	}

	it("leaves the built-in card backs selectable", async () => {
		await denyPhotoPermission();

		await pressControls("Curtain");

		expect(getControl("Curtain")).toBeChecked();
	});

	it("keeps its message and its link to the device settings after a built-in is chosen", async () => {
		await denyPhotoPermission();

		await pressControls("Curtain");

		expect(screen.getByText(/^Kazoo needs permission to use a photo/)).toBeOnTheScreen();
		expect(getControl("Open device settings")).toBeOnTheScreen();
	});
});
