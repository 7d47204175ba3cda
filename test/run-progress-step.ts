import { userEvent } from "@testing-library/react-native";
import { getControl } from "./interactions";
import { advanceTime } from "./render-app";

/** Longer than the frames that a progress step waits for. */
const PROGRESS_STEP_MS = 100;

/**
 * Presses each named control, then lets the progress step that follows finish.
 * fireEvent would await the handler's promise, which needs the fake timers to advance.
 */
export async function runProgressStep(...names: (string | RegExp)[]): Promise<void> {
	for (const name of names) await userEvent.press(getControl(name));
	await advanceTime(PROGRESS_STEP_MS);
}
