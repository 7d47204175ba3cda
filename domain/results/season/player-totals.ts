import { getTeam } from "@/domain/match-queries";
import { listFoulOutcomes } from "@/domain/play/fouls";
import { getCachedDuplicateKey, sortAlphabetically } from "@/domain/text";
import type { Match } from "@/models/match";
import type { Team } from "@/models/team";
import { getTeamKey, type Standing } from "./standings";

export interface PlayerTotals {
	id: string;
	playerName: string;
	team: Team;
	starCount: number;
	/** The fouls called on the player, major or not. */
	foulCount: number;
	expulsionCount: number;
}

export type PlayerOrder = "stars" | "fouls";

/**
 * Returns the totals of every player of `matches`, which must be newest first, in alphabetical
 * order. The same name in two teams is two players.
 */
export function calculatePlayerTotals(matches: readonly Match[]): PlayerTotals[] {
	const totalsById = new Map<string, PlayerTotals>();

	function getTotals(team: Team, playerName: string): PlayerTotals {
		// A duplicate key has no line break.
		const id = `${getTeamKey(team)}\n${getCachedDuplicateKey(playerName)}`;
		const totals = totalsById.get(id) ?? {
			id,
			playerName,
			team,
			starCount: 0,
			foulCount: 0,
			expulsionCount: 0,
		};
		totalsById.set(id, totals);
		return totals;
	}

	for (const match of matches) {
		for (const team of match.teams) {
			for (const playerName of team.players) getTotals(team, playerName);
		}
		for (const star of match.stars) {
			if (star) getTotals(getTeam(match, star.teamId), star.playerName).starCount += 1;
		}
		for (const { foul, causesExpulsion } of listFoulOutcomes(match)) {
			if (foul.playerName === null) continue;
			const totals = getTotals(getTeam(match, foul.teamId), foul.playerName);
			totals.foulCount += 1;
			if (causesExpulsion) totals.expulsionCount += 1;
		}
	}
	return sortAlphabetically([...totalsById.values()], ({ playerName }) => playerName);
}

export function calculateTeamPlayerTotals({ id, results }: Standing): PlayerTotals[] {
	const players = calculatePlayerTotals(results.map(({ match }) => match));
	return players.filter(({ team }) => getTeamKey(team) === id);
}

/** Returns `players` with the highest totals first. Equal totals keep their order. */
export function sortPlayers(players: readonly PlayerTotals[], order: PlayerOrder): PlayerTotals[] {
	return [...players].sort((first, second) =>
		order === "stars"
			? second.starCount - first.starCount
			: second.foulCount - first.foulCount || second.expulsionCount - first.expulsionCount,
	);
}
