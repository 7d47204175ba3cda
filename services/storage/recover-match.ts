import * as z from "zod";
import { replaceCards } from "@/domain/card-list";
import { DEFAULT_CARD_BACK_ID } from "@/models/card-back";
import { type Match, matchSchema } from "@/models/match";
import { DEFAULT_MATCH_RULES, matchRulesSchema } from "@/models/match-rules";
import { teamPlayerSchema, teamSchema } from "@/models/team";
import { recoverObject } from "./recover-content";

/** The fields that a corrupt match can lose and still be worth opening. */
const MATCH_RECOVERY_DEFAULTS: Partial<Match> = {
	venue: "",
	referee: "",
	cardBackId: DEFAULT_CARD_BACK_ID,
	startingTeamId: null,
	rules: DEFAULT_MATCH_RULES,
	cards: [],
	fouls: [],
	phase: null,
	periodDurationSec: null,
	periodCountdown: null,
	copiedFromId: null,
	sourceContentHash: null,
	stars: [null, null, null],
	finishedAt: null,
};

const corruptMatchSchema = z.looseObject({
	teams: z.array(z.unknown()),
	stars: z.array(teamPlayerSchema.nullable().catch(null)).catch([]),
});

/** Returns the valid part of a corrupt match, or null when a field without a default is invalid. */
export function recoverMatch(content: unknown): Match | null {
	const fields = corruptMatchSchema.safeParse(content).data;
	if (!fields) return null;

	// recoverObject drops a nested value whole, so these are repaired on their own first.
	const rules = recoverObject(fields.rules, matchRulesSchema, DEFAULT_MATCH_RULES);
	const teams = fields.teams.map((team) => recoverObject(team, teamSchema, { players: [] }));
	const stars = fields.stars.map((star) =>
		teams.some((team) => team?.id === star?.teamId) ? star : null,
	);

	const repairedFields = { ...fields, rules, teams, stars };
	const match = recoverObject(repairedFields, matchSchema, MATCH_RECOVERY_DEFAULTS);
	// A dropped card leaves a gap in `order`.
	return match && replaceCards(match, match.cards);
}
