import { pressControls } from "./interactions";
import { advanceTime } from "./render-app";

/** Longer than the frames that a progress step waits for. */
const PROGRESS_STEP_MS = 100;

/** Presses each named control, then lets the progress step that follows finish. */
export async function runProgressStep(...names: (string | RegExp)[]): Promise<void> {
	await pressControls(...names);
	await advanceTime(PROGRESS_STEP_MS);
}
