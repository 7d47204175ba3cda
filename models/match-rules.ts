import * as z from "zod";
import { createIntegerSchema } from "./fields";
import { RANGES } from "./limits";

export const matchRulesSchema = z.object({
	pointsPerWin: createIntegerSchema(RANGES.pointsPerWin),
	pointsPerDraw: createIntegerSchema(RANGES.pointsPerDraw),
	foulThreshold: createIntegerSchema(RANGES.foulThreshold),
	majorFoulsOn: z.boolean(),
	expulsionFoulCount: createIntegerSchema(RANGES.expulsionFoulCount),
});
export type MatchRules = z.infer<typeof matchRulesSchema>;

export const DEFAULT_MATCH_RULES: MatchRules = {
	pointsPerWin: 1,
	pointsPerDraw: 0,
	foulThreshold: 3,
	majorFoulsOn: false,
	expulsionFoulCount: 2,
};
