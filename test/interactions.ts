import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime } from "./render-app";

const CONTROL_ROLES = /^(button|checkbox|menuitem|radio|switch)$/;

export function getControl(name: string | RegExp) {
	return screen.getByRole(CONTROL_ROLES, { name });
}

/** Presses each named control in turn. */
export async function pressControls(...names: (string | RegExp)[]): Promise<void> {
	for (const name of names) {
		await fireEvent.press(getControl(name));
		await advanceTime(0);
	}
}

export async function openTab(name: string): Promise<void> {
	await fireEvent.press(screen.getByRole("tab", { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
	await fireEvent.changeText(screen.getByLabelText(label), text);
}
