import { createContext } from "react";

/** true inside a RetainedScreen that is hidden. */
export const ScreenHiddenContext = createContext(false);
