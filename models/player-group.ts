import * as z from "zod";
import { createRequiredTextSchema, idSchema } from "./fields";
import { MAX_COUNT, MAX_TEXT_LENGTH } from "./limits";
import { playerNameSchema } from "./team";

export const groupNameSchema = createRequiredTextSchema(MAX_TEXT_LENGTH.groupName);

/** The people of a workshop. */
export const playerGroupSchema = z.object({
	id: idSchema,
	name: groupNameSchema,
	/** Distinct within the group. */
	playerNames: z.array(playerNameSchema).max(MAX_COUNT.playersPerGroup),
	/** The subset of `playerNames` that is not drawn. */
	absentNames: z.array(playerNameSchema),
});
export type PlayerGroup = z.infer<typeof playerGroupSchema>;
