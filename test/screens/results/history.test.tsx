import { screen } from "@testing-library/react-native";
import { createTestMatch, createTestSession } from "@/test/factories";
import { pressControls } from "@/test/interactions";
import { renderTab } from "@/test/open-screens";
import { readStoredData } from "@/test/render-app";

// In Montreal, "Scene 2" starts on 31 December, although its UTC month is January.
const sessionsByMonth = {
	"2026-12": [
		createTestSession({ id: "first", themeText: "Scene 1", startedAt: "2026-12-31T20:00:00.000Z" }),
	],
	"2027-01": [
		createTestSession({
			id: "third",
			themeText: "Scene 3",
			categoryName: "Sung",
			plannedSec: 120,
			actualSec: 45,
			completed: false,
		}),
		createTestSession({
			id: "second",
			themeText: "Scene 2",
			startedAt: "2027-01-01T02:00:00.000Z",
		}),
	],
};

describe("the session list", () => {
	it("is grouped by local day, newest first", async () => {
		await renderTab("History", { sessionsByMonth });

		const texts = screen.getAllByText(/^Scene \d$|^\w+day /).map((element) => element.children[0]);

		expect(texts).toEqual([
			"Saturday 9 January 2027",
			"Scene 3",
			"Thursday 31 December 2026",
			"Scene 2",
			"Scene 1",
		]);
	});

	it("shows the category and the actual and planned durations", async () => {
		await renderTab("History", { sessionsByMonth });

		expect(screen.getByText(/Sung/)).toBeOnTheScreen();
		expect(screen.getByText("0:45")).toBeOnTheScreen();
		expect(screen.getByText("of 2:00")).toBeOnTheScreen();
	});
});

describe("deleting a session", () => {
	it("removes only that session", async () => {
		const device = await renderTab("History", { sessionsByMonth });

		await pressControls("Delete Scene 2");

		expect(screen.queryByText("Scene 2")).toBeNull();
		expect((await readStoredData(device)).sessionsByMonth).toMatchObject({
			"2026-12": [{ id: "first" }],
			"2027-01": [{ id: "third" }],
		});
	});

	it("is reverted by Undo, also for the last session of a month", async () => {
		const device = await renderTab("History", { sessionsByMonth });

		await pressControls("Delete Scene 1", "Undo");

		expect((await readStoredData(device)).sessionsByMonth).toEqual(sessionsByMonth);
	});
});

describe("Clear all", () => {
	it("shows a confirmation with the session count", async () => {
		const device = await renderTab("History", { sessionsByMonth });

		await pressControls("Clear all");

		expect(screen.getByText(/^3 sessions will be deleted/)).toBeOnTheScreen();
		expect((await readStoredData(device)).sessionsByMonth).toEqual(sessionsByMonth);
	});

	it("deletes the sessions and keeps the matches", async () => {
		const device = await renderTab("History", {
			sessionsByMonth,
			matchesById: { "match-1": createTestMatch() },
		});

		await pressControls("Clear all", "Clear all");

		expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
		expect([...device.storage.entries.keys()]).toEqual(["kazoo/matches/match-1"]);
	});
});
