import { act, screen } from "@testing-library/react-native";
import { createMatchFile } from "@/domain/import-export/match-file/create-match-file";
import type { Match } from "@/models/match";
import { createTestCards, createTestCategory, createTestMatch } from "@/test/factories";
import type { FakeDevice } from "@/test/fakes/fake-services";
import { openTab, pressControls } from "@/test/interactions";
import { renderTab } from "@/test/open-screens";
import { createPickedFile } from "@/test/picked-file";
import { advanceTime, readStoredData, readStoredMatches, renderApp } from "@/test/render-app";

const DRAFT = createTestMatch({
	status: "draft",
	cards: createTestCards([{ categoryName: "Sung", note: "Hand out the hats" }, {}]),
});
const FINISHED_MATCH: Match = {
	...DRAFT,
	status: "finished",
	cards: [{ ...DRAFT.cards[0], state: "played", winnerTeamId: "red" }, DRAFT.cards[1]],
};
const FILE_TEXT = JSON.stringify(
	createMatchFile(FINISHED_MATCH, {
		categories: [createTestCategory({ rule: "Sing." })],
		includesNotes: false,
	}),
);

describe("Send this match", () => {
	async function openSendScreen(match: Match): Promise<FakeDevice> {
		const device = await renderTab("Matches", { matchesById: { "match-1": match } });
		await pressControls("More actions for Winter cup", "Send this match");
		return device;
	}

	it("warns about the unplayed cards of a draft", async () => {
		await openSendScreen(DRAFT);

		expect(screen.getByText(/^This file holds 2 unplayed cards/)).toBeOnTheScreen();
	});

	it("shares a .kazoo file, with the notes only once they are switched on", async () => {
		const device = await openSendScreen(FINISHED_MATCH);

		await pressControls("Share the file", "Include my private notes", "Share the file");

		const fileName = "2027-01-09_Red-Herrings_Blue-Moons_match.kazoo";
		expect(device.sharedFiles).toEqual([
			{ fileName, content: expect.not.stringContaining("Hand out the hats") },
			{ fileName, content: expect.stringContaining("Hand out the hats") },
		]);
	});
});

describe("Open a file", () => {
	async function openFile(text: string, matchesById = {}): Promise<FakeDevice> {
		const device = await renderApp({ matchesById }, { nextFile: createPickedFile(text) });
		await openTab("Matches");
		await pressControls("Open a file");
		return device;
	}

	it("adds the match and the rules of its new categories", async () => {
		const device = await openFile(FILE_TEXT);

		await pressControls("Add this match");

		expect(await readStoredData(device)).toMatchObject({
			matchesById: { "match-1": { status: "finished" } },
			categories: [{ name: "Sung", rule: "Sing." }],
		});
	});

	it("adds no category when that is switched off", async () => {
		const device = await openFile(FILE_TEXT);

		await pressControls("Add 1 category and its rule", "Add this match");

		expect((await readStoredData(device)).categories).toEqual([]);
	});

	it("replaces the device's version", async () => {
		const device = await openFile(FILE_TEXT, { "match-1": DRAFT });

		await pressControls("Replace");

		expect(await readStoredMatches(device)).toMatchObject([{ cards: FINISHED_MATCH.cards }]);
	});

	it("keeps a copy beside the device's version", async () => {
		const device = await openFile(FILE_TEXT, { "match-1": DRAFT });

		await pressControls("Keep both");

		expect(await readStoredMatches(device)).toMatchObject([
			{ status: "draft" },
			{ status: "finished", copiedFromId: "match-1" },
		]);
	});

	it("warns when the device's version changed last", async () => {
		await openFile(FILE_TEXT, { "match-1": { ...DRAFT, updatedAt: "2027-02-01T19:00:00.000Z" } });

		expect(screen.getByText(/Replacing it undoes those changes/)).toBeOnTheScreen();
	});

	it("shows the cause of a refusal", async () => {
		await openFile(FILE_TEXT.slice(0, -20));

		expect(screen.getByText(/^This match file is damaged or incomplete/)).toBeOnTheScreen();
	});
});

describe("a file from another app", () => {
	it("is shown before anything is stored", async () => {
		const device = await renderApp();

		await act(() => {
			for (const listener of device.fileListeners) listener(createPickedFile(FILE_TEXT));
		});
		await advanceTime(0);

		expect(screen.getByText("Winter cup")).toBeOnTheScreen();
		expect(device.storage.writes).toEqual([]);
	});
});
