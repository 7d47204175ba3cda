import * as z from "zod";
import { improvisationSchema } from "./card";
import { countdownSchema } from "./countdown";
import {
	durationSecSchema,
	durationsSecSchema,
	idSchema,
	natureSchema,
	playersSchema,
	timestampSchema,
	turnIndexSchema,
	turnSecSchema,
} from "./fields";
import { suggestionsSchema } from "./suggestion";
import { playerNameSchema } from "./team";

const sessionBaseSchema = improvisationSchema
	.pick({ themeText: true, categoryName: true, nature: true, players: true })
	.extend({
		id: idSchema,
		startedAt: timestampSchema,
		playerNames: z.array(playerNameSchema).optional(),
		suggestions: suggestionsSchema.optional(),
	});

export const sessionRecordSchema = sessionBaseSchema.extend({
	plannedSec: turnSecSchema,
	actualSec: z.int().nonnegative(),
	completed: z.boolean(),
});
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

/** Records keyed by the UTC month of `startedAt` ("2027-01"), newest first within a month. */
export type SessionsByMonth = Record<string, SessionRecord[]>;

/** One running or paused turn of a quick improvisation. Its SessionRecord takes the same id. */
export const quickRunSchema = sessionBaseSchema.extend({
	...improvisationSchema.shape,
	durationsSec: durationsSecSchema.min(1),
	turnIndex: turnIndexSchema,
	countdown: countdownSchema.extend({ plannedSec: turnSecSchema }),
});
export type QuickRun = z.infer<typeof quickRunSchema>;

export const quickOptionsSchema = z.object({
	/** null selects "Random". */
	categoryId: idSchema.nullable(),
	nature: natureSchema,
	players: playersSchema,
	/** null selects "Auto": the category's default, else DEFAULT_DURATION_SEC. */
	durationSec: durationSecSchema.nullable(),
});
export type QuickOptions = z.infer<typeof quickOptionsSchema>;

export const DEFAULT_QUICK_OPTIONS: QuickOptions = {
	categoryId: null,
	nature: "mixed",
	players: 0,
	durationSec: null,
};
