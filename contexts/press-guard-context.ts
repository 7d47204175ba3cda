import { createRequiredContext } from "./create-required-context";

/** The value is the function that makes the app ignore presses for a moment. */
export const [PressGuardContext, useBlockPresses] =
	createRequiredContext<() => void>("PressGuardContext");
