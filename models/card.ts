import * as z from "zod";
import {
	categoryNameSchema,
	createOptionalTextSchema,
	durationsSecSchema,
	idSchema,
	natureSchema,
	playersSchema,
	timestampSchema,
} from "./fields";
import { MAX_TEXT_LENGTH } from "./limits";

/** The `winnerTeamId` of a card whose vote was a draw. */
export const DRAW_VOTE = "draw";

/** The duration of an improvisation for which neither the user nor its category gives one. */
export const DEFAULT_DURATION_SEC = 180;

/** What the referee announces, in a match or in a quick improvisation. */
export const improvisationSchema = z.object({
	nature: natureSchema,
	/** Empty on a blank card. */
	themeText: createOptionalTextSchema(MAX_TEXT_LENGTH.theme),
	categoryName: categoryNameSchema.nullable(),
	players: playersSchema,
	/** Words that replace the number of players ("Captains"); empty when the number applies. */
	playersLabel: createOptionalTextSchema(MAX_TEXT_LENGTH.playersLabel),
	/** Empty on an untimed card. On a compared card, each team plays every duration. */
	durationsSec: durationsSecSchema,
	/** On a compared card, false lets the starting team play all of its durations first. */
	alternatesTeams: z.boolean(),
});
export type Improvisation = z.infer<typeof improvisationSchema>;

export const cardContentSchema = improvisationSchema.extend({
	note: createOptionalTextSchema(MAX_TEXT_LENGTH.note),
});
export type CardContent = z.infer<typeof cardContentSchema>;

export const BLANK_CARD_CONTENT: CardContent = {
	nature: "mixed",
	themeText: "",
	categoryName: null,
	players: 0,
	playersLabel: "",
	durationsSec: [DEFAULT_DURATION_SEC],
	alternatesTeams: true,
	note: "",
};

export const cardSchema = cardContentSchema.extend({
	id: idSchema,
	period: z.int().positive(),
	/** Zero-based index within the period. */
	order: z.int().nonnegative(),
	state: z.enum(["deck", "revealed", "played", "discarded"]),
	/** A team id or DRAW_VOTE on a played card. */
	winnerTeamId: idSchema.nullable(),
	playedAt: timestampSchema.nullable(),
	discardedAt: timestampSchema.nullable(),
});
export type Card = z.infer<typeof cardSchema>;
