import * as z from "zod";
import { type Improvisation, improvisationSchema } from "./card";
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
import { suggestionKindSchema, suggestionsSchema } from "./suggestion";
import { playerNameSchema } from "./team";

const sessionBaseSchema = improvisationSchema
	.pick({ themeText: true, categoryName: true, nature: true, players: true })
	.extend({
		id: idSchema,
		startedAt: timestampSchema,
		/** On a run, the players of every turn. On a record, those of its own turn. */
		playerNames: z.array(playerNameSchema).optional(),
		/** The group that `playerNames` were drawn from. */
		groupId: idSchema.optional(),
		/** The id of the scene's first turn. A record has it only with `playerNames`. */
		sceneId: idSchema.optional(),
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

/** What the turns of one quick improvisation share. */
export type QuickScene = Improvisation &
	Pick<QuickRun, "playerNames" | "groupId" | "sceneId" | "suggestions">;

export const quickOptionsSchema = z.object({
	/** null selects "Random". */
	categoryId: idSchema.nullable(),
	nature: natureSchema,
	players: playersSchema,
	/** null selects "Auto": the category's default, else DEFAULT_DURATION_SEC. */
	durationSec: durationSecSchema.nullable(),
	/** The categories that "Random" does not draw. */
	excludedCategoryIds: z.array(idSchema).default([]),
	suggestionKinds: z.array(suggestionKindSchema).default([]),
	/** The group whose players are drawn. */
	groupId: idSchema.nullable().default(null),
	/** "Keep going": the end of a run schedules the next. */
	autoAdvance: z.boolean().default(false),
});
export type QuickOptions = z.infer<typeof quickOptionsSchema>;

export const DEFAULT_QUICK_OPTIONS: QuickOptions = {
	categoryId: null,
	nature: "mixed",
	players: 0,
	durationSec: null,
	excludedCategoryIds: [],
	suggestionKinds: [],
	groupId: null,
	autoAdvance: false,
};
