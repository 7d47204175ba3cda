import { createCard, replaceCards } from "@/domain/card-list";
import { isOvertime } from "@/domain/match-queries";
import { type PlayerRename, resolveRenames } from "@/domain/roster";
import type { Card } from "@/models/card";
import { type Match, type MatchSetup, matchSetupSchema } from "@/models/match";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import type { RandomSource } from "@/models/random-source";

/** The renames of the first and of the second team. */
export type TeamRenames = [PlayerRename[], PlayerRename[]];

export function createMatch(setup: MatchSetup, random: RandomSource, nowMs: number): Match {
	const createdAt = new Date(nowMs).toISOString();
	return {
		...setup,
		id: random.createId(),
		status: "draft",
		teams: [
			{ ...setup.teams[0], id: random.createId() },
			{ ...setup.teams[1], id: random.createId() },
		],
		currentPeriod: 1,
		startingTeamId: null,
		rules: DEFAULT_MATCH_RULES,
		cards: [],
		fouls: [],
		phase: null,
		periodCountdown: null,
		stars: [null, null, null],
		createdAt,
		updatedAt: createdAt,
		finishedAt: null,
		copiedFromId: null,
		sourceContentHash: null,
	};
}

function renamePlayers(match: Match, renames: TeamRenames): Match {
	function resolveName(teamId: string, playerName: string): string {
		return resolveRenames(playerName, renames[teamId === match.teams[0].id ? 0 : 1]);
	}
	return {
		...match,
		fouls: match.fouls.map((foul) => ({
			...foul,
			playerName: foul.playerName && resolveName(foul.teamId, foul.playerName),
		})),
		stars: match.stars.map(
			(star) => star && { ...star, playerName: resolveName(star.teamId, star.playerName) },
		),
	};
}

/** Returns the cards that `setup` moves, because it removes their period from a draft. */
export function listOrphanedCards(match: Match, setup: MatchSetup): Card[] {
	return match.status === "draft" ? match.cards.filter((card) => card.period > setup.periods) : [];
}

/**
 * Fouls and stars follow `renames`. The number of periods changes only in a draft, where orphaned
 * cards move to the last period.
 */
export function applySetup(match: Match, setup: MatchSetup, renames: TeamRenames): Match {
	const teams: Match["teams"] = [
		{ ...setup.teams[0], id: match.teams[0].id },
		{ ...setup.teams[1], id: match.teams[1].id },
	];
	const editedMatch = renamePlayers({ ...match, ...setup, teams }, renames);
	if (match.status !== "draft") return { ...editedMatch, periods: match.periods };

	const cards = match.cards.map((card) => ({
		...card,
		period: Math.min(card.period, setup.periods),
	}));
	return replaceCards(editedMatch, cards);
}

/** Returns a draft with the setup and the programme of `match`, without overtime or results. */
export function duplicateMatch(
	match: Match,
	changes: Pick<MatchSetup, "title" | "date">,
	random: RandomSource,
	nowMs: number,
): Match {
	const setup = matchSetupSchema.parse({ ...match, ...changes });
	const cards = match.cards
		.filter((card) => !isOvertime(match, card.period))
		.map((card) => createCard(card, random.createId(), card.period));
	return replaceCards(createMatch(setup, random, nowMs), cards);
}
