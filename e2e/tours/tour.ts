import type { Preview } from "../support/preview";

interface TourContext {
	preview: Preview;
	/** The sample that a tour opens when it needs data. */
	sample: string;
	/** Call once per screen or state. After an asynchronous step, first wait for its result. */
	inspectState: (stateName: string) => Promise<void>;
}

/** A sequence of related screens and states. The layout checks and the screenshots share the tours. */
export type Tour = (context: TourContext) => Promise<void>;
