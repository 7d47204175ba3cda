import * as z from "zod";

export const countdownSchema = z.object({
	/** null when untimed: the countdown has no deadline, and its elapsed time is displayed. */
	plannedSec: z.int().positive().nullable(),
	/** Time added with "+30 s". */
	addedSec: z.int().nonnegative(),
	/** Running time before `resumedAtMs`. */
	accumulatedMs: z.number().nonnegative(),
	/** Wall-clock time of the latest start or resume; null while paused. */
	resumedAtMs: z.number().nullable(),
});
export type Countdown = z.infer<typeof countdownSchema>;
