import * as z from "zod";
import { MAX_COUNT } from "@/models/limits";
import { type Match, matchSchema } from "@/models/match";
import { FORMAT_VERSION } from "@/models/stored-data";
import { categorySchema } from "@/models/theme";

export const MATCH_FILE_FORMAT = "kazoo-match";

function hasUniqueIds(match: Match): boolean {
	return [match.teams, match.cards, match.fouls].every(
		(rows) => new Set(rows.map(({ id }) => id)).size === rows.length,
	);
}

export const matchFileSchema = z.object({
	format: z.literal(MATCH_FILE_FORMAT),
	formatVersion: z.literal(FORMAT_VERSION),
	match: matchSchema.refine(hasUniqueIds, "ids must be unique"),
	categories: z.array(categorySchema.pick({ name: true, rule: true })).max(MAX_COUNT.cardsPerMatch),
});
export type MatchFile = z.infer<typeof matchFileSchema>;
