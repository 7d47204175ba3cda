import * as z from "zod";
import { hasUniqueIds } from "@/domain/import-export/file-format";
import { MAX_COUNT } from "@/models/limits";
import { matchSchema } from "@/models/match";
import { FORMAT_VERSION } from "@/models/stored-data";
import { categorySchema } from "@/models/theme";

export const MATCH_FILE_FORMAT = "kazoo-match";

export const matchFileSchema = z.object({
	format: z.literal(MATCH_FILE_FORMAT),
	formatVersion: z.literal(FORMAT_VERSION),
	match: matchSchema.refine(
		({ teams, cards, fouls }) => [teams, cards, fouls].every(hasUniqueIds),
		"ids must be unique",
	),
	categories: z.array(categorySchema.pick({ name: true, rule: true })).max(MAX_COUNT.cardsPerMatch),
});
export type MatchFile = z.infer<typeof matchFileSchema>;
