import { fireEvent, screen } from "@testing-library/react-native";
import { createTestSession, createTestThemes } from "../factories";
import { getControl, pressControls } from "../interactions";
import { renderTab, startQuickTimer } from "../open-screens";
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

	it("reads the remaining time in the name of the banner", async () => {
		await startQuickTimer(120);

		await pressControls("Back");

		expect(getControl(/Back to the timer/)).toHaveAccessibleName(/2:00/);
	});

	it("deletes a session with the action that replaces the swipe", async () => {
		await renderTab("History", { sessionsByMonth: { "2027-01": [createTestSession()] } });

		await fireEvent(screen.getByText("The spare key"), "accessibilityAction", {
			nativeEvent: { actionName: "delete" },
		});

		expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
	});
});
