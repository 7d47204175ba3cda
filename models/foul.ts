import * as z from "zod";
import { createOptionalTextSchema, idSchema, timestampSchema } from "./fields";
import { MAX_TEXT_LENGTH } from "./limits";
import { playerNameSchema } from "./team";

export const FOUL_TYPES = [
	"showboating",
	"cliche",
	"confusion",
	"breaking_character",
	"not_listening",
	"refusing_character",
	"delay_of_game",
	"roughness",
	"off_theme",
	"category_not_respected",
	"wrong_player_count",
	"illegal_prop",
	"illegal_procedure",
	"other",
	"obstruction",
	"misconduct",
	"match_penalty",
] as const;
export type FoulType = (typeof FOUL_TYPES)[number];

export const MAJOR_FOUL_TYPES: readonly FoulType[] = ["obstruction", "misconduct", "match_penalty"];
export const MINOR_FOUL_TYPES = FOUL_TYPES.filter((type) => !MAJOR_FOUL_TYPES.includes(type));

const foulInputSchema = z.object({
	teamId: idSchema,
	playerName: playerNameSchema.nullable(),
	type: z.enum(FOUL_TYPES),
	/** Stored whatever the rules, so that turning major fouls on recounts earlier calls. */
	isMajor: z.boolean(),
	note: createOptionalTextSchema(MAX_TEXT_LENGTH.note),
});
export type FoulInput = z.infer<typeof foulInputSchema>;

export const foulCorrectionSchema = foulInputSchema.extend({ period: z.int().positive() });
export type FoulCorrection = z.infer<typeof foulCorrectionSchema>;

export const foulSchema = foulCorrectionSchema.extend({
	id: idSchema,
	/** The card that was revealed when the foul was called. */
	cardId: idSchema.nullable(),
	at: timestampSchema,
});
export type Foul = z.infer<typeof foulSchema>;
