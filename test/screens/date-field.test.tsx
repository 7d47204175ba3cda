import { fireEvent, screen } from "@testing-library/react-native";
import { getControl, pressControls, pressElement } from "@/test/interactions";
import { renderTab } from "@/test/open-screens";

const CALENDAR_LAYOUT = { nativeEvent: { layout: { width: 374, height: 428 } } };

it("sets the match's date to the day chosen in the calendar", async () => {
	await renderTab("Matches");
	await pressControls("New match", /^Date:/);
	// The calendar renders its months once it has been measured.
	for (const view of screen.getByTestId("calendar").queryAll(({ props }) => props.onLayout))
		await fireEvent(view, "layout", CALENDAR_LAYOUT);

	await pressElement(screen.getByTestId("react-native-paper-dates-day-2027-0-23"));

	expect(getControl("Date: Saturday 23 January 2027")).toHaveTextContent(/Sat 23 Jan$/);
});
