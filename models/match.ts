import * as z from "zod";
import { cardSchema, DRAW_VOTE } from "./card";
import { countdownSchema } from "./countdown";
import {
	createIntegerSchema,
	createOptionalTextSchema,
	createRequiredTextSchema,
	idSchema,
	timestampSchema,
	turnIndexSchema,
} from "./fields";
import { foulSchema } from "./foul";
import { MAX_COUNT, MAX_TEXT_LENGTH, RANGES } from "./limits";
import { matchRulesSchema } from "./match-rules";
import { teamInputSchema, teamPlayerSchema, teamSchema } from "./team";

const playPhaseSchema = z.discriminatedUnion("kind", [
	z.object({ kind: z.literal("caucus"), countdown: countdownSchema }),
	z.object({ kind: z.literal("turn"), turnIndex: turnIndexSchema, countdown: countdownSchema }),
	// `turnIndex` is the turn that starts next.
	z.object({ kind: z.literal("between_turns"), turnIndex: turnIndexSchema }),
	z.object({ kind: z.literal("vote") }),
]);
export type PlayPhase = z.infer<typeof playPhaseSchema>;

/** What reopening a period restores. */
const endedPeriodSchema = z.object({
	countdown: countdownSchema.nullable(),
	carriedCardIds: z.array(idSchema),
});

export const matchSetupSchema = z.object({
	title: createRequiredTextSchema(MAX_TEXT_LENGTH.matchTitle),
	/** A calendar date (YYYY-MM-DD), the same in every time zone. */
	date: z.iso.date(),
	venue: createOptionalTextSchema(MAX_TEXT_LENGTH.venue),
	referee: createOptionalTextSchema(MAX_TEXT_LENGTH.personName),
	teams: z.tuple([teamInputSchema, teamInputSchema]),
	periods: createIntegerSchema(RANGES.periods),
	perPeriod: createIntegerSchema(RANGES.perPeriod),
	/** null when periods have no fixed length. */
	periodDurationSec: createIntegerSchema(RANGES.periodDurationSec).nullable(),
	cardBackId: idSchema,
});
export type MatchSetup = z.infer<typeof matchSetupSchema>;

const matchFieldsSchema = matchSetupSchema.extend({
	id: idSchema,
	status: z.enum(["draft", "in_progress", "finished"]),
	teams: z.tuple([teamSchema, teamSchema]),
	/** `periods + 1` is overtime. */
	currentPeriod: z.int().positive(),
	startingTeamId: idSchema.nullable(),
	rules: matchRulesSchema,
	/** Sorted by period, then by order. */
	cards: z.array(cardSchema).max(MAX_COUNT.cardsPerMatch),
	/** Sorted by period, then in the order in which they were called. */
	fouls: z.array(foulSchema),
	/** Set from Play until the vote; it belongs to the revealed card. */
	phase: playPhaseSchema.nullable(),
	/** The time of the current period; null until it starts. */
	periodCountdown: countdownSchema.nullable(),
	/** The last entry is the period before the current one. Absent until a period ends. */
	endedPeriods: z.array(endedPeriodSchema).optional(),
	/** The first, second and third star. */
	stars: z.array(teamPlayerSchema.nullable()).length(3),
	createdAt: timestampSchema,
	updatedAt: timestampSchema,
	finishedAt: timestampSchema.nullable(),
	/** On a restored copy, the id of the match that it differed from. */
	copiedFromId: idSchema.nullable(),
	/** On a restored copy, the hash of the content that was restored. */
	sourceContentHash: z.string().nullable(),
});
export type Match = z.infer<typeof matchFieldsSchema>;

export type MatchesById = Record<string, Match>;

/** Returns the paths of the values that refer to a team, period or card that `match` lacks. */
function listInvalidReferences(match: Match): (string | number)[][] {
	const teamIds = match.teams.map((team) => team.id);
	const votes = [...teamIds, DRAW_VOTE, null];
	const overtimePeriod = match.periods + 1;
	const lastPeriod = Math.max(match.periods, match.currentPeriod);
	const paths: (string | number)[][] = [];

	match.cards.forEach((card, cardIndex) => {
		if (card.period > lastPeriod || !votes.includes(card.winnerTeamId)) {
			paths.push(["cards", cardIndex]);
		}
	});
	match.fouls.forEach((foul, foulIndex) => {
		if (foul.period > lastPeriod || !teamIds.includes(foul.teamId)) {
			paths.push(["fouls", foulIndex]);
		}
	});
	match.stars.forEach((star, starIndex) => {
		if (star && !teamIds.includes(star.teamId)) paths.push(["stars", starIndex]);
	});
	if (match.phase && !match.cards.some((card) => card.state === "revealed")) {
		paths.push(["phase"]);
	}
	if (match.currentPeriod > overtimePeriod) paths.push(["currentPeriod"]);
	return paths;
}

export const matchSchema = matchFieldsSchema.superRefine((match, context) => {
	for (const path of listInvalidReferences(match)) {
		context.addIssue({
			code: "custom",
			path,
			message: `${path.join(".")} has an invalid reference`,
		});
	}
});
