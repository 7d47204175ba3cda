import * as z from "zod";
import { calculateHash } from "@/domain/calculate-hash";

/** Every field of a version-1 match, at any depth, in the order in which that version hashed them. */
const FIELD_ORDER = `
	title date venue referee teams periods perPeriod cardBackId
	name colour nature themeText categoryName players durationSec
	teamId playerName type isMajor note id period order state winnerTeamId playedAt discardedAt at
	status currentPeriod startingTeamId rules
	pointsPerWin pointsPerDraw foulThreshold majorFoulsOn expulsionFoulCount
	cards fouls phase stars createdAt finishedAt
`
	.trim()
	.split(/\s+/);

const matchesSchema = z.array(z.looseObject({ id: z.string() })).catch([]);

/**
 * Returns, by id, the `sourceContentHash` that version 1 gave a restored copy of each of `matches`,
 * the unconverted matches of a version-1 backup.
 */
export function calculateVersion1MatchHashes(matches: unknown): Map<string, string> {
	return new Map(
		matchesSchema
			.parse(matches)
			.map((match) => [
				match.id,
				calculateHash(JSON.stringify({ ...match, phase: null }, FIELD_ORDER)),
			]),
	);
}
