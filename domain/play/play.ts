import { updateCard } from "@/domain/card-list";
import {
	findCard,
	findRevealedCard,
	getOpponent,
	getStartingTeam,
	getTeam,
	isBetweenCards,
	isBlankCard,
} from "@/domain/match-queries";
import { memoizeByReference } from "@/domain/memoize";
import { pickRandom } from "@/domain/random";
import {
	applyCountdownCommand,
	type CountdownChange,
	type CountdownCommand,
	getDeadlineMs,
	isRunning,
	startCountdown,
} from "@/domain/timer/countdown";
import { listTurns, type Turn } from "@/domain/timer/turns";
import { DRAW_VOTE } from "@/models/card";
import type { Countdown } from "@/models/countdown";
import type { Match, MatchesById, PlayPhase } from "@/models/match";
import type { RandomSource } from "@/models/random-source";
import type { Team } from "@/models/team";
import { getNextLogTimestamp } from "./log-timestamp";

// A transition that does not apply to the current phase returns the same match, so that a
// repeated or late tap changes nothing.

export function findMatchCountdown(match: Match): Countdown | null {
	return match.phase && "countdown" in match.phase ? match.phase.countdown : null;
}

function hasCountdown(match: Match): boolean {
	const isPeriodRunning = match.periodCountdown !== null && isRunning(match.periodCountdown);
	return isPeriodRunning || findMatchCountdown(match) !== null;
}

/** The matches with a timed phase or a running period. Cached, since each state change reads them. */
export const listMatchesWithCountdown = memoizeByReference((matchesById: MatchesById) =>
	Object.values(matchesById).filter(hasCountdown),
);

/** Returns the index of the running or next turn. */
export function getTurnIndex({ phase }: Match): number {
	return phase && "turnIndex" in phase ? phase.turnIndex : 0;
}

/** Returns the turns of the revealed card. */
export function listMatchTurns(match: Match): Turn[] {
	const card = findRevealedCard(match);
	return card ? listTurns(card) : [];
}

/** Returns null when both teams play `turn`. */
export function findTurnTeam(match: Match, turn: Turn): Team | null {
	if (turn.side === "both") return null;
	const startingTeam = getStartingTeam(match);
	return turn.side === "starting" ? startingTeam : getOpponent(match, startingTeam.id);
}

/** Returns the team that plays the running or next turn of a compared card; null otherwise. */
export function findPlayingTeam(match: Match): Team | null {
	const turn = listMatchTurns(match)[getTurnIndex(match)];
	return turn ? findTurnTeam(match, turn) : null;
}

function playRevealedCard(match: Match, phase: PlayPhase): Match {
	const card = findRevealedCard(match);
	return card && !isBlankCard(card) && isBetweenCards(match) ? { ...match, phase } : match;
}

export function startCaucus(match: Match, caucusSec: number, nowMs: number): Match {
	return playRevealedCard(match, { kind: "caucus", countdown: startCountdown(caucusSec, nowMs) });
}

export function skipToVote(match: Match): Match {
	return playRevealedCard(match, { kind: "vote" });
}

function startTurn(match: Match, turnIndex: number, startMs: number): Match {
	const countdown = startCountdown(listMatchTurns(match)[turnIndex]?.durationSec ?? null, startMs);
	return { ...match, phase: { kind: "turn", turnIndex, countdown } };
}

/** Ends the caucus or the turn at `endMs` and enters the phase that follows it. */
export function endTimedPhase(match: Match, endMs: number): Match {
	if (match.phase?.kind === "caucus") return startTurn(match, 0, endMs);
	if (match.phase?.kind !== "turn") return match;
	const turnIndex = match.phase.turnIndex + 1;
	const hasNextTurn = turnIndex < listMatchTurns(match).length;
	return { ...match, phase: hasNextTurn ? { kind: "between_turns", turnIndex } : { kind: "vote" } };
}

/** Ends each phase whose deadline has passed, at that deadline. */
export function endElapsedPhases(match: Match, nowMs: number): Match {
	const countdown = findMatchCountdown(match);
	const deadlineMs = countdown && getDeadlineMs(countdown);
	if (deadlineMs === null || deadlineMs > nowMs) return match;
	return endElapsedPhases(endTimedPhase(match, deadlineMs), nowMs);
}

export function startNextTurn(match: Match, nowMs: number): Match {
	if (match.phase?.kind !== "between_turns") return match;
	return startTurn(match, match.phase.turnIndex, nowMs);
}

/** Returns true from the first turn until the last one starts. */
export function hasRemainingTurns(match: Match): boolean {
	const { phase } = match;
	if (phase?.kind === "between_turns") return true;
	return phase?.kind === "turn" && phase.turnIndex + 1 < listMatchTurns(match).length;
}

export function skipRemainingTurns(match: Match): Match {
	return hasRemainingTurns(match) ? { ...match, phase: { kind: "vote" } } : match;
}

function updatePhaseCountdown(match: Match, change: CountdownChange): Match {
	const { phase } = match;
	if (!phase || !("countdown" in phase)) return match;
	const countdown = change(phase.countdown);
	return countdown === phase.countdown ? match : { ...match, phase: { ...phase, countdown } };
}

export function controlMatchCountdown(
	match: Match,
	command: CountdownCommand,
	nowMs: number,
): Match {
	return updatePhaseCountdown(match, (value) => applyCountdownCommand(value, command, nowMs));
}

/** Applies `change` to the countdown of the phase and to that of the period. */
export function updateMatchCountdowns(match: Match, change: CountdownChange): Match {
	const periodCountdown = match.periodCountdown && change(match.periodCountdown);
	const changedMatch =
		periodCountdown === match.periodCountdown ? match : { ...match, periodCountdown };
	return updatePhaseCountdown(changedMatch, change);
}

/** Ends the countdown of the phase without starting another, as the end of a caucus would. */
export function interruptPlay(match: Match, nowMs: number): Match {
	return match.phase?.kind === "caucus" ? cancelPlay(match) : endTimedPhase(match, nowMs);
}

/** Returns the card in play to the revealed state. */
export function cancelPlay(match: Match): Match {
	return match.phase ? { ...match, phase: null } : match;
}

function resolveVoteId(match: Match, winnerTeamId: string): string {
	return winnerTeamId === DRAW_VOTE ? DRAW_VOTE : getTeam(match, winnerTeamId).id;
}

export function recordVote(match: Match, winnerTeamId: string, nowMs: number): Match {
	const card = findRevealedCard(match);
	if (!card || match.phase?.kind !== "vote") return match;
	return updateCard({ ...match, phase: null }, card.id, {
		state: "played",
		winnerTeamId: resolveVoteId(match, winnerTeamId),
		playedAt: getNextLogTimestamp(match, nowMs),
	});
}

export function changeVote(match: Match, cardId: string, winnerTeamId: string): Match {
	const card = findCard(match, cardId);
	if (card?.state !== "played" || match.status !== "in_progress") return match;
	if (card.winnerTeamId === winnerTeamId) return match;
	return updateCard(match, cardId, { winnerTeamId: resolveVoteId(match, winnerTeamId) });
}

export function tossPuck(match: Match, random: RandomSource): Match {
	if (!isBetweenCards(match)) return match;
	return { ...match, startingTeamId: pickRandom(match.teams, random)?.id ?? null };
}

export function swapStartingTeam(match: Match): Match {
	if (!isBetweenCards(match)) return match;
	return { ...match, startingTeamId: getOpponent(match, getStartingTeam(match).id).id };
}
