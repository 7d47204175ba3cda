import { pickRandom } from "@/domain/random";
import type { Nature } from "@/models/fields";
import type { RandomSource } from "@/models/random-source";
import type { SessionRecord } from "@/models/session";

export interface PlayerActivity {
	/** A scene with several turns counts once. */
	sceneCount: number;
	playedSec: number;
}

export interface RotationRequest {
	presentNames: readonly string[];
	/** The group's sessions of the day. */
	sessions: readonly SessionRecord[];
	nature: Nature;
	/** Per team. */
	players: number;
}

/** The players of the next scene. */
export interface Lineup {
	/** On a compared card, the first team and then the second. */
	playerNames: string[];
	/** Those who were swapped out, so that repeated swaps reach everyone else first. */
	swappedNames: string[];
}

export const EMPTY_LINEUP: Lineup = { playerNames: [], swappedNames: [] };

export function calculateActivity(
	sessions: readonly SessionRecord[],
	playerName: string,
): PlayerActivity {
	const ownSessions = sessions.filter((session) => session.playerNames?.includes(playerName));
	return {
		sceneCount: new Set(ownSessions.map((session) => session.sceneId)).size,
		playedSec: ownSessions.reduce((totalSec, session) => totalSec + session.actualSec, 0),
	};
}

/** Returns one team for a mixed scene, and two for a compared one. */
export function splitIntoTeams(playerNames: readonly string[], nature: Nature): string[][] {
	if (nature === "mixed") return [[...playerNames]];
	const firstTeamSize = Math.ceil(playerNames.length / 2);
	return [playerNames.slice(0, firstTeamSize), playerNames.slice(firstTeamSize)];
}

function listLowest(names: readonly string[], getScore: (name: string) => number): string[] {
	const scores = names.map(getScore);
	const lowestScore = Math.min(...scores);
	return names.filter((_name, index) => scores[index] === lowestScore);
}

/** Picks, among the `candidates` with the fewest scenes, one who has played least with `partnerNames`. */
function pickPlayer(
	candidates: readonly string[],
	partnerNames: readonly string[],
	sessions: readonly SessionRecord[],
	random: RandomSource,
): string | undefined {
	const partnerSessions = sessions.filter((session) =>
		session.playerNames?.some((name) => partnerNames.includes(name)),
	);
	const leastPlayed = listLowest(
		candidates,
		(name) => calculateActivity(sessions, name).sceneCount,
	);
	return pickRandom(
		listLowest(leastPlayed, (name) => calculateActivity(partnerSessions, name).sceneCount),
		random,
	);
}

/** Selects everyone when too few are present, and nobody when `players` is 0 (unlimited). */
export function selectNextPlayers(request: RotationRequest, random: RandomSource): Lineup {
	const { presentNames, sessions, nature, players } = request;
	const playerCount = Math.min(presentNames.length, nature === "mixed" ? players : 2 * players);
	const teamSizes = splitIntoTeams(presentNames.slice(0, playerCount), nature).map(
		(team) => team.length,
	);

	const playerNames: string[] = [];
	for (const teamSize of teamSizes) {
		const teamStartIndex = playerNames.length;
		for (let index = 0; index < teamSize; index += 1) {
			const candidates = presentNames.filter((name) => !playerNames.includes(name));
			const name = pickPlayer(candidates, playerNames.slice(teamStartIndex), sessions, random);
			if (name !== undefined) playerNames.push(name);
		}
	}
	return { playerNames, swappedNames: [] };
}

/** Replaces `playerName` with the next player off stage. Returns `lineup` when there is none. */
export function swapPlayer(
	lineup: Lineup,
	playerName: string,
	{ presentNames, sessions, nature }: RotationRequest,
	random: RandomSource,
): Lineup {
	const offStageNames = presentNames.filter((name) => !lineup.playerNames.includes(name));
	const hasUnswappedName = offStageNames.some((name) => !lineup.swappedNames.includes(name));
	const swappedNames = hasUnswappedName ? lineup.swappedNames : [];
	const candidates = offStageNames.filter((name) => !swappedNames.includes(name));
	const team = splitIntoTeams(lineup.playerNames, nature).find((names) =>
		names.includes(playerName),
	);
	const partnerNames = team?.filter((name) => name !== playerName) ?? [];

	const substitute = pickPlayer(candidates, partnerNames, sessions, random);
	if (substitute === undefined) return lineup;
	return {
		playerNames: lineup.playerNames.map((name) => (name === playerName ? substitute : name)),
		swappedNames: [...swappedNames, playerName],
	};
}
