import { createCard, replaceCards } from "@/domain/card-list";
import { getTeam, isOvertime } from "@/domain/match-queries";
import type { Match, MatchSetup } from "@/models/match";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import type { RandomSource } from "@/models/random-source";
import { resolvePlayerName } from "./roster";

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

/** Lets fouls and stars follow the players whose name was respelled since `previousMatch`. */
function renamePlayers(match: Match, previousMatch: Match): Match {
	function resolveName(teamId: string, playerName: string): string {
		return resolvePlayerName(playerName, getTeam(previousMatch, teamId), getTeam(match, teamId));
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

/** The number of periods changes only in a draft, where orphaned cards move to the last period. */
export function applySetup(match: Match, setup: MatchSetup): Match {
	const editedMatch: Match = {
		...match,
		...setup,
		teams: [
			{ ...setup.teams[0], id: match.teams[0].id },
			{ ...setup.teams[1], id: match.teams[1].id },
		],
	};
	if (match.status !== "draft")
		return renamePlayers({ ...editedMatch, periods: match.periods }, match);

	const cards = match.cards.map((card) => ({
		...card,
		period: Math.min(card.period, setup.periods),
	}));
	return replaceCards(editedMatch, cards);
}

/** Returns a draft on `date` with the setup and the programme of `match`, without overtime or results. */
export function duplicateMatch(
	match: Match,
	date: string,
	random: RandomSource,
	nowMs: number,
): Match {
	const cards = match.cards
		.filter((card) => !isOvertime(match, card.period))
		.map((card) => createCard(card, random.createId(), card.period));
	return replaceCards(createMatch({ ...match, date }, random, nowMs), cards);
}
