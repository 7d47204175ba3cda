import type { Preview } from "../support/preview";

interface TourContext {
	preview: Preview;
	/** The sample that a tour opens when it needs data. */
	sample: string;
	/** Called once for each screen or state that the tour reaches. */
	inspectState: (stateName: string) => Promise<void>;
}

/** A sequence of related screens and states. The layout checks and the screenshots share the tours. */
export type Tour = (context: TourContext) => Promise<void>;
