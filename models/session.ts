import * as z from "zod";
import { countdownSchema } from "./countdown";
import {
	categoryNameSchema,
	durationSecSchema,
	idSchema,
	natureSchema,
	playersSchema,
	themeTextSchema,
	timestampSchema,
} from "./fields";

const sessionBaseSchema = z.object({
	id: idSchema,
	themeText: themeTextSchema,
	categoryName: categoryNameSchema.nullable(),
	nature: natureSchema,
	players: playersSchema,
	startedAt: timestampSchema,
});

export const sessionRecordSchema = sessionBaseSchema.extend({
	plannedSec: durationSecSchema,
	actualSec: z.int().nonnegative(),
	completed: z.boolean(),
});
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

/** Records keyed by the UTC month of `startedAt` ("2027-01"), newest first within a month. */
export type SessionsByMonth = Record<string, SessionRecord[]>;

/** A quick improvisation on the clock. Its SessionRecord takes the same id. */
export const quickRunSchema = sessionBaseSchema.extend({
	turn: z.literal([1, 2]),
	countdown: countdownSchema,
});
export type QuickRun = z.infer<typeof quickRunSchema>;

export const quickOptionsSchema = z.object({
	/** null selects "Random". */
	categoryId: idSchema.nullable(),
	nature: natureSchema,
	players: playersSchema,
	durationSec: durationSecSchema,
});
export type QuickOptions = z.infer<typeof quickOptionsSchema>;

export const DEFAULT_QUICK_OPTIONS: QuickOptions = {
	categoryId: null,
	nature: "mixed",
	players: 0,
	durationSec: 180,
};
