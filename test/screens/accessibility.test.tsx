import { screen } from "@testing-library/react-native";
import { createTestCard, createTestSession, createTestThemes } from "../factories";
import { getControl, getTab, performAccessibilityAction, pressControls } from "../interactions";
import { renderTab, resumeMatch, startQuickTimer } from "../open-screens";
import { advanceTime, renderApp, suspendApp } from "../render-app";

describe("the screen reader", () => {
	it("announces each drawn theme once", async () => {
		const device = await renderApp({ themes: createTestThemes(2), recentThemeIds: ["theme-2"] });

		await pressControls("Draw a theme", "Compared", "Redraw");

		expect(device.announcements).toEqual(["Theme 1", "Theme 2"]);
	});

	it("announces the warning and the end, and no tick", async () => {
		const device = await startQuickTimer(30);
		await suspendApp(device, 18_000);
		device.announcements = [];

		for (let tickIndex = 0; tickIndex < 12; tickIndex += 1) await advanceTime(1000);

		expect(device.announcements).toEqual(["Last 10 seconds", "Time’s up"]);
	});

	it("announces the new value of a stepper", async () => {
		const device = await renderTab("Matches");
		await pressControls("Match settings");

		await pressControls("Caucus length: increase");

		expect(device.announcements).toEqual(["0:35"]);
	});

	it("reads the remaining time in the name of the banner", async () => {
		await startQuickTimer(120);

		await pressControls("Back");

		expect(getControl(/Back to the timer/)).toHaveAccessibleName(/2:00/);
	});

	it("deletes a session with the action that replaces the swipe", async () => {
		await renderTab("History", { sessionsByMonth: { "2027-01": [createTestSession()] } });

		await performAccessibilityAction(screen.getByText("The spare key"), "Delete");

		expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
	});

	it("plays the revealed card with the action that replaces the swipe", async () => {
		await resumeMatch({ cards: [createTestCard({ state: "revealed" })] });

		await performAccessibilityAction(screen.getByText("Low tide"), "Play");

		expect(screen.getByRole("heading", { name: "Caucus" })).toBeOnTheScreen();
	});
});

// iOS has no accessibility trait for the roles tab and menuitem.
describe("VoiceOver", () => {
	it("finds a tab by the role button", async () => {
		await renderApp();

		expect(getTab("Themes")).toHaveProp("role", "button");
	});

	it("finds a menu item by the role button", async () => {
		await resumeMatch();

		await pressControls("More actions");

		expect(screen.getByRole("button", { name: "Programme" })).toBeOnTheScreen();
	});
});
