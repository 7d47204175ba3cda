import type { Match } from "@/models/match";
import { createRequiredContext } from "./create-required-context";

/** The parts of the board read their match here, so that a change does not render the layout around them. */
export const [BoardMatchContext, useBoardMatch] = createRequiredContext<Match>("BoardMatchContext");
