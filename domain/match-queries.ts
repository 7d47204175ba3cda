import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import type { Team } from "@/models/team";

export function findTeam(match: Match, teamId: string | null): Team | undefined {
	return match.teams.find((team) => team.id === teamId);
}

export function getTeam(match: Match, teamId: string): Team {
	const team = findTeam(match, teamId);
	if (!team) throw new RangeError(`teamId ${teamId} is not a team of match ${match.id}`);
	return team;
}

export function getOpponent(match: Match, teamId: string): Team {
	const [firstTeam, secondTeam] = match.teams;
	return firstTeam.id === teamId ? secondTeam : firstTeam;
}

/** Returns the team that goes first: the first team until a toss or a swap chooses one. */
export function getStartingTeam(match: Match): Team {
	return findTeam(match, match.startingTeamId) ?? match.teams[0];
}

export function findCard(match: Match, cardId: string): Card | undefined {
	return match.cards.find((card) => card.id === cardId);
}

/** Cards are numbered from 1 across periods. */
export function getCardNumber(match: Match, card: Card): number {
	return match.cards.indexOf(card) + 1;
}

export function findRevealedCard(match: Match): Card | undefined {
	return match.cards.find((card) => card.state === "revealed");
}

export function listPeriodCards(match: Match, period: number): Card[] {
	return match.cards.filter((card) => card.period === period);
}

/** Returns the face-down cards of the current period, top card first. */
export function listDeckCards(match: Match): Card[] {
	return listPeriodCards(match, match.currentPeriod).filter((card) => card.state === "deck");
}

export function isUnplayedCard(card: Card): boolean {
	return card.state === "deck" || card.state === "revealed";
}

export function isBlankCard(card: Pick<Card, "themeText">): boolean {
	return card.themeText === "";
}

export function isInPlay(match: Match, card: Card): boolean {
	return card.state === "revealed" && match.phase !== null;
}

export function isEditable(match: Match, card: Card): boolean {
	return match.status !== "finished" && isUnplayedCard(card) && !isInPlay(match, card);
}

/** Returns true when the match is in progress and no card is in play. */
export function isBetweenCards(match: Match): boolean {
	return match.status === "in_progress" && match.phase === null;
}

export function isOvertime(match: Match, period: number): boolean {
	return period > match.periods;
}

export function isInLastPeriod(match: Match): boolean {
	return match.currentPeriod >= match.periods;
}

function hasVoteOrFoul(match: Match, period: number): boolean {
	return (
		listPeriodCards(match, period).some((card) => card.state === "played") ||
		match.fouls.some((foul) => foul.period === period)
	);
}

/** Returns the period numbers. A finished match includes overtime only if it had a vote or a foul. */
export function listPeriods(match: Match): number[] {
	const includesOvertime =
		isOvertime(match, match.currentPeriod) &&
		(match.status !== "finished" || hasVoteOrFoul(match, match.currentPeriod));
	const periodCount = includesOvertime ? match.currentPeriod : match.periods;
	return Array.from({ length: periodCount }, (_value, index) => index + 1);
}

export function listStartedPeriods(match: Match): number[] {
	return listPeriods(match).filter((period) => period <= match.currentPeriod);
}
