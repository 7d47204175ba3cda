import * as z from "zod";
import { createRequiredTextSchema, idSchema } from "./fields";
import { MAX_COUNT, MAX_TEXT_LENGTH } from "./limits";

export const playerNameSchema = createRequiredTextSchema(MAX_TEXT_LENGTH.personName);

export const teamInputSchema = z.object({
	name: createRequiredTextSchema(MAX_TEXT_LENGTH.teamName),
	colour: z.string().regex(/^#[0-9A-F]{6}$/),
	players: z.array(playerNameSchema).max(MAX_COUNT.playersPerTeam),
});
export type TeamInput = z.infer<typeof teamInputSchema>;

export const teamSchema = teamInputSchema.extend({ id: idSchema });
export type Team = z.infer<typeof teamSchema>;

/** A roster entry of one team: a star, or an expelled player. */
export const teamPlayerSchema = z.object({
	teamId: idSchema,
	playerName: playerNameSchema,
});
export type TeamPlayer = z.infer<typeof teamPlayerSchema>;
