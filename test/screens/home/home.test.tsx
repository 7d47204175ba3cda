import { screen } from "@testing-library/react-native";
import { DEFAULT_QUICK_OPTIONS } from "@/models/session";
import {
	createTestCard,
	createTestCategory,
	createTestMatch,
	createTestSession,
} from "@/test/factories";
import { getTab, openTab, pressControls } from "@/test/interactions";
import { startQuickTimer } from "@/test/open-screens";
import { renderApp } from "@/test/render-app";

describe("the tiles", () => {
	it.each([
		["Match", "Matches"],
		["History", "History"],
	])("lead from %s to the %s tab", async (tileName, tabName) => {
		await renderApp();

		await pressControls(tileName);

		expect(getTab(tabName)).toBeSelected();
	});

	it("show the chosen category and duration", async () => {
		await renderApp({
			categories: [createTestCategory({ defaultDurationsSec: [90] })],
			quickOptions: { ...DEFAULT_QUICK_OPTIONS, categoryId: "sung", durationSec: 30 },
		});

		expect(screen.getByText("Sung · 0:30")).toBeOnTheScreen();
	});
});

describe("the recent activity", () => {
	it("shows the session that just ended", async () => {
		await startQuickTimer(120);

		await pressControls("Stop", "Home");

		expect(screen.getByText("Last session")).toBeOnTheScreen();
		expect(screen.getByText("Theme 1")).toBeOnTheScreen();
	});

	it("shows the match with the active countdown rather than a later one in progress", async () => {
		await renderApp({
			matchesById: {
				"match-1": createTestMatch({ cards: [createTestCard({ state: "revealed" })] }),
				spring: createTestMatch({ id: "spring", title: "Spring gala", date: "2027-04-03" }),
			},
		});

		await pressControls("Match", /^Winter cup/, "Play", "Back");
		await openTab("Home");

		expect(screen.getByText(/^(Winter cup|Spring gala)$/)).toHaveTextContent("Winter cup");
	});

	it("shows a finished match rather than its restored copy in progress", async () => {
		const match = createTestMatch({ status: "finished", finishedAt: "2027-01-09T19:00:00.000Z" });
		const copy = createTestMatch({ id: "copy", copiedFromId: "match-1" });

		await renderApp({ matchesById: { [match.id]: match, [copy.id]: copy } });

		expect(screen.getByRole("button", { name: "View recap" })).toBeOnTheScreen();
	});

	it.each([
		["Winter cup", "in_progress", null],
		["Winter cup", "finished", "2027-01-08T22:00:00.000Z"],
		["Last session", "finished", "2027-01-06T22:00:00.000Z"],
	] as const)(
		"is %s for a session of 7 January and a match with status %s and finishedAt %s",
		async (expectedHeading, status, finishedAt) => {
			await renderApp({
				sessionsByMonth: {
					"2027-01": [createTestSession({ startedAt: "2027-01-07T19:00:00.000Z" })],
				},
				matchesById: { "match-1": createTestMatch({ status, finishedAt }) },
			});

			expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
		},
	);
});
