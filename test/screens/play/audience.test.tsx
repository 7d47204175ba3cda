import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import type { Match } from "@/models/match";
import { DEFAULT_QUICK_OPTIONS } from "@/models/session";
import type { StoredData } from "@/models/stored-data";
import {
	createTestCards,
	createTestFoul,
	createTestMatch,
	createTestTheme,
} from "@/test/factories";
import { fillField, getControl, pressControls } from "@/test/interactions";
import { resumeMatch, startQuickTimer } from "@/test/open-screens";
import {
	advanceTime,
	readStoredData,
	resizeWindow,
	restartApp,
	suspendApp,
} from "@/test/render-app";

const MATCH = createTestMatch({
	cards: createTestCards([
		{ winnerTeamId: "red" },
		{ themeText: "Low tide", nature: "compared", note: "Dim the lights" },
		{ themeText: "Last train" },
	]),
	fouls: [createTestFoul({ teamId: "blue", note: "Argued with the referee" })],
});
const PRIVATE_TEXT = /Last train|Dim the lights|Argued with the referee/;

async function openAudienceView(overrides: Partial<Match> = {}) {
	const device = await resumeMatch({ ...MATCH, ...overrides });
	await pressControls("Audience view");
	return device;
}

describe("the audience view of a match", () => {
	it("shows the score, the fouls and the period countdown", async () => {
		await openAudienceView({ periodDurationSec: 1800 });

		expect(screen.getByLabelText("Red Herrings, 1 point, 0 fouls")).toBeOnTheScreen();
		expect(screen.getByLabelText("Blue Moons, 0 points, 1 foul")).toBeOnTheScreen();
		expect(screen.getByRole("heading", { name: "Period 1" })).toBeOnTheScreen();
		expect(screen.getByText("30:00")).toBeOnTheScreen();
	});

	it("shows no face-down card", async () => {
		await openAudienceView();

		expect(screen.queryByText(/Low tide|Last train/)).not.toBeOnTheScreen();
	});

	it("shows the revealed theme, but no note or later card, from the reveal to the vote", async () => {
		await openAudienceView();

		for (const label of ["Reveal card", "Play", "Skip", "Stop", "Start Blue Moons", "Stop"]) {
			await pressControls(label);

			expect(screen.getByText("Low tide")).toBeOnTheScreen();
			expect(screen.queryByText(PRIVATE_TEXT)).not.toBeOnTheScreen();
			expect(screen.queryByLabelText("Referee’s note")).not.toBeOnTheScreen();
		}
	});

	it("shows no notice", async () => {
		const device = await openAudienceView();
		device.shouldRejectSounds = true;

		await pressControls("Reveal card", "Discard");

		expect(screen.queryByText(/Card discarded|could not be played/)).not.toBeOnTheScreen();
	});

	it("shows the countdown and the playing team", async () => {
		const device = await openAudienceView();
		await pressControls("Reveal card", "Play");

		await suspendApp(device, 40_000);

		expect(screen.getByText(/Red Herrings playing/)).toBeOnTheScreen();
		expect(screen.getByRole("timer")).toHaveTextContent("2:50");
	});

	it("shows a foul for 6 s", async () => {
		await openAudienceView();
		await pressControls("Foul", "Noor", "Roughness", "Roughness on Noor");
		expect(screen.getByText("Foul · Red Herrings")).toBeOnTheScreen();

		await advanceTime(6000);

		expect(screen.queryByText("Foul · Red Herrings")).not.toBeOnTheScreen();
	});

	it("keeps the foul being entered across a rotation", async () => {
		await openAudienceView();
		await pressControls("Foul", "Noor", "Roughness");

		await resizeWindow(844, 390);

		expect(getControl("Roughness on Noor")).toBeOnTheScreen();
	});

	it("closes only the foul panel on Android's Back", async () => {
		const addListenerSpy = jest.spyOn(BackHandler, "addEventListener");
		const device = await openAudienceView();
		await pressControls("Foul");

		await act(() => addListenerSpy.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 }));

		expect(getControl("Show the controls")).toBeOnTheScreen();
		expect((await readStoredData(device)).settings.audienceSubjectId).toBe("match-1");
	});

	it("starts overtime", async () => {
		await openAudienceView({ periods: 1, cards: [] });

		await pressControls("End match", "Play a deciding improvisation");

		expect(screen.getByRole("heading", { name: "Overtime" })).toBeOnTheScreen();
	});

	it("opens from the vote", async () => {
		await openAudienceView({
			cards: createTestCards([{ state: "revealed" }]),
			phase: { kind: "vote" },
		});

		expect(screen.getByText("Time to vote")).toBeOnTheScreen();
	});

	it("opens from the recap", async () => {
		await resumeMatch(MATCH);
		await pressControls("More actions", "End match", "End match");

		await pressControls("Audience view");

		expect(getControl("Leave the audience view")).toBeOnTheScreen();
		expect(screen.getByText("Red Herrings win")).toBeOnTheScreen();
	});
});

describe("a blank card in the audience view", () => {
	async function openThemePanel(data: Partial<StoredData> = {}): Promise<void> {
		const cards = createTestCards([{ themeText: "", note: "Dim the lights" }]);
		await resumeMatch({ ...MATCH, cards }, data);
		await pressControls("Audience view", "Reveal card", "Set theme");
	}

	it("does not show its note while its theme is set", async () => {
		await openThemePanel();

		expect(screen.queryByDisplayValue(PRIVATE_TEXT)).not.toBeOnTheScreen();
	});

	it("takes a typed theme", async () => {
		await openThemePanel();
		await fillField("Theme", " A long  wait ");

		await pressControls("Save");

		expect(screen.getByTestId("audience-slide")).toHaveTextContent(/A long wait/);
	});

	it("takes a drawn theme", async () => {
		await openThemePanel({ themes: [createTestTheme()] });

		await pressControls("Draw a theme", "Save");

		expect(screen.getByTestId("audience-slide")).toHaveTextContent(/The spare key/);
	});

	it("says when no theme is left to draw", async () => {
		await openThemePanel({ themes: [] });

		await pressControls("Draw a theme");

		expect(screen.getByText("Your bank has no unused theme for this card")).toBeOnTheScreen();
	});
});

describe("the stars in the audience view", () => {
	it("offer no item that opens the setup", async () => {
		await openAudienceView();

		await pressControls("More actions", "End match", "End match", "First star");

		expect(screen.queryByText("Add players to the teams")).not.toBeOnTheScreen();
	});

	it("are not offered when no team has players", async () => {
		const [red, blue] = MATCH.teams;
		await openAudienceView({
			teams: [
				{ ...red, players: [] },
				{ ...blue, players: [] },
			],
		});

		await pressControls("More actions", "End match", "End match");

		expect(screen.queryByRole("button", { name: "First star" })).not.toBeOnTheScreen();
	});
});

describe("the controls of the audience view", () => {
	it("are hidden 6 s after the last action", async () => {
		await openAudienceView();
		await advanceTime(5000);
		await pressControls("Reveal card");
		await advanceTime(5000);
		expect(getControl("Play")).toBeOnTheScreen();

		await advanceTime(1000);

		expect(screen.queryByRole("button", { name: "Play" })).not.toBeOnTheScreen();
	});

	it("return on a tap", async () => {
		await openAudienceView();
		await advanceTime(6000);

		await pressControls("Show the controls");

		expect(getControl("Reveal card")).toBeOnTheScreen();
	});
});

describe("a restart", () => {
	it("reopens the audience view", async () => {
		const device = await openAudienceView();

		await restartApp(device);

		expect(getControl("Leave the audience view")).toBeOnTheScreen();
	});

	it("opens Home once the audience view was left", async () => {
		const device = await openAudienceView();
		await pressControls("Leave the audience view");

		await restartApp(device);

		expect(getControl("Resume match")).toBeOnTheScreen();
	});
});

describe("the audience view of the quick timer", () => {
	async function openComparedRun() {
		const quickOptions = { ...DEFAULT_QUICK_OPTIONS, nature: "compared" } as const;
		const device = await startQuickTimer(60, { quickOptions });
		await pressControls("Audience view");
		return device;
	}

	it("starts the next turn and names it", async () => {
		await suspendApp(await openComparedRun(), 60_000);

		await pressControls("Second team");

		expect(screen.getByText(/^Second team, turn 2 of 2/)).toBeOnTheScreen();
		expect(screen.getByRole("timer")).toHaveTextContent("1:00");
	});

	it("counts the overrun", async () => {
		await suspendApp(await openComparedRun(), 72_000);

		expect(screen.getByRole("timer")).toHaveTextContent("+0:12");
	});

	it("reopens after a restart", async () => {
		await restartApp(await openComparedRun(), 10_000);

		expect(getControl("Leave the audience view")).toBeOnTheScreen();
	});
});
