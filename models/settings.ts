import * as z from "zod";
import { DEFAULT_CARD_BACK_ID } from "./card-back";
import { createIntegerSchema, durationSecSchema, idSchema } from "./fields";
import { MAX_COUNT, RANGES } from "./limits";
import { DEFAULT_MATCH_RULES, matchRulesSchema } from "./match-rules";
import { SOUND_EVENTS } from "./sound";

export const FREE_CARD_SHARES = ["third", "half", "two_thirds"] as const;
export type FreeCardShare = (typeof FREE_CARD_SHARES)[number];

export const settingsSchema = matchRulesSchema.extend({
	warnSec: z.array(createIntegerSchema(RANGES.warnSec)).max(MAX_COUNT.warnings),
	soundOn: z.boolean(),
	backgroundAlertsOn: z.boolean().default(true),
	volume: z.number().min(0).max(1),
	keepAwake: z.boolean(),
	layout: z.enum(["automatic", "one_column", "two_columns"]),
	appearance: z.enum(["system", "light", "dark"]),
	language: z.enum(["system", "en", "fr"]),
	caucusSec: createIntegerSchema(RANGES.caucusSec),
	/** The durations that programme generation draws from. */
	defaultDurationsSec: z.array(durationSecSchema).min(1),
	mutedMatchSounds: z.array(z.enum(SOUND_EVENTS)),
	defaultCardBackId: idSchema,
	/** The match or the quick run whose audience view is open. */
	audienceSubjectId: idSchema.nullable().default(null),
	/** The last choice made in Match Setup. With null, a free category is drawn like any other. */
	freeCardShare: z.enum(FREE_CARD_SHARES).nullable().default(null),
	/** The last choice made in Match Setup. */
	periodDurationSec: createIntegerSchema(RANGES.periodDurationSec).nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
	...DEFAULT_MATCH_RULES,
	warnSec: [60, 10],
	soundOn: true,
	backgroundAlertsOn: true,
	volume: 1,
	keepAwake: true,
	layout: "automatic",
	appearance: "system",
	language: "system",
	caucusSec: 30,
	defaultDurationsSec: [60, 120, 180, 300, 480],
	mutedMatchSounds: [],
	defaultCardBackId: DEFAULT_CARD_BACK_ID,
	audienceSubjectId: null,
	freeCardShare: null,
	periodDurationSec: null,
};
