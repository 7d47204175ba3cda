import { listDeckCards } from "@/domain/match-queries";
import { revealCard } from "@/domain/play/deck";
import { recordFoul } from "@/domain/play/fouls";
import { endPeriod, finishMatch, startMatch } from "@/domain/play/lifecycle";
import { recordVote, skipToVote } from "@/domain/play/play";
import { generateProgramme } from "@/domain/programme/generation/generate";
import { createMatch } from "@/domain/programme/setup";
import { pickRandom, shuffleItems } from "@/domain/random";
import { awardStar } from "@/domain/results/stars";
import { DRAW_VOTE } from "@/models/card";
import { MINOR_FOUL_TYPES } from "@/models/foul";
import type { Match, MatchSetup } from "@/models/match";
import type { RandomSource } from "@/models/random-source";
import { DEFAULT_SETTINGS } from "@/models/settings";
import type { Team } from "@/models/team";
import type { ThemeBank } from "@/models/theme";

const EVENT_INTERVAL_MS = 5 * 60_000;

export function createDraft(
	setup: MatchSetup,
	bank: ThemeBank,
	random: RandomSource,
	nowMs: number,
): Match {
	const context = {
		bank,
		defaultDurationsSec: DEFAULT_SETTINGS.defaultDurationsSec,
		freeCardShare: null,
		playHistory: new Map(),
		random,
	};
	return generateProgramme(createMatch(setup, random, nowMs), context);
}

function simulateFoul(match: Match, team: Team, random: RandomSource, nowMs: number): Match {
	const playerName = pickRandom(team.players, random) ?? null;
	const type = pickRandom(MINOR_FOUL_TYPES, random) ?? "other";
	return recordFoul(
		match,
		{ teamId: team.id, playerName, type, isMajor: false, note: "" },
		random.createId(),
		nowMs,
	);
}

function simulateVote(match: Match, winnerTeamId: string, nowMs: number): Match {
	const readyMatch =
		listDeckCards(match).length === 0 ? endPeriod(match, "leave_unplayed", nowMs) : match;
	return recordVote(skipToVote(revealCard(readyMatch, nowMs)), winnerTeamId, nowMs);
}

function simulateFinish(match: Match, random: RandomSource, nowMs: number): Match {
	const players = match.teams.flatMap((team) =>
		team.players.map((playerName) => ({ teamId: team.id, playerName })),
	);
	const stars = shuffleItems(players, random).slice(0, match.stars.length);
	return stars.reduce(
		(starredMatch, player, starIndex) => awardStar(starredMatch, starIndex, player),
		finishMatch(match, nowMs),
	);
}

/**
 * Starts `draft` and plays one event per character of `script`: "A" and "B" are votes for the first
 * and second team, "=" is a drawn vote, "a" and "b" are their fouls, and "." ends the match.
 */
export function simulateMatch(draft: Match, script: string, random: RandomSource): Match {
	const [firstTeam, secondTeam] = draft.teams;
	const lastEventMs = Date.parse(draft.createdAt) + (script.length - 1) * EVENT_INTERVAL_MS;
	return [...script].reduce(
		(match, event, eventIndex) => {
			const nowMs = Date.parse(draft.createdAt) + eventIndex * EVENT_INTERVAL_MS;
			const team = event.toUpperCase() === "A" ? firstTeam : secondTeam;
			if (event === ".") return simulateFinish(match, random, nowMs);
			if (event === "a" || event === "b") return simulateFoul(match, team, random, nowMs);
			return simulateVote(match, event === "=" ? DRAW_VOTE : team.id, nowMs);
		},
		startMatch({ ...draft, updatedAt: new Date(lastEventMs).toISOString() }, draft.rules),
	);
}
