import * as z from "zod";
import {
	categoryNameSchema,
	createOptionalTextSchema,
	durationSecSchema,
	idSchema,
	natureSchema,
	playersSchema,
	timestampSchema,
} from "./fields";
import { MAX_TEXT_LENGTH } from "./limits";

/** The `winnerTeamId` of a card whose vote was a draw. */
export const DRAW_VOTE = "draw";

export const cardContentSchema = z.object({
	nature: natureSchema,
	/** Empty on a blank card. */
	themeText: createOptionalTextSchema(MAX_TEXT_LENGTH.theme),
	categoryName: categoryNameSchema.nullable(),
	players: playersSchema,
	durationSec: durationSecSchema,
	note: createOptionalTextSchema(MAX_TEXT_LENGTH.note),
});
export type CardContent = z.infer<typeof cardContentSchema>;

/** What the referee announces, in a match or in a quick improvisation. */
export type Improvisation = Omit<CardContent, "note">;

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
