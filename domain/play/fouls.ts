import { compareIsoDates } from "@/domain/compare-iso-dates";
import { findRevealedCard } from "@/domain/match-queries";
import { memoizeByReference } from "@/domain/memoize";
import { getDuplicateKey } from "@/domain/text";
import type { Card } from "@/models/card";
import type { Foul, FoulCorrection, FoulInput } from "@/models/foul";
import type { Match } from "@/models/match";
import type { MatchRules } from "@/models/match-rules";
import type { TeamPlayer } from "@/models/team";
import { getNextLogTimestamp } from "./log-timestamp";

/** A foul with its consequences under the match's rules. */
export interface FoulOutcome {
	foul: Foul;
	/** False for a foul marked major while the match's rules have major fouls off. */
	countsAsMajor: boolean;
	/** The team's foul total after this foul; a major foul counts twice. */
	foulTotal: number;
	/** Points that this foul gave to the opponent. */
	penaltyPoints: number;
	causesExpulsion: boolean;
}

/** A player's fouls so far. */
interface PlayerRecord {
	/** A major foul counts twice. */
	foulTotal: number;
	isExpelled: boolean;
}

const EMPTY_RECORD: PlayerRecord = { foulTotal: 0, isExpelled: false };

function getFoulWeight(foul: Foul, rules: MatchRules): number {
	return rules.majorFoulsOn && foul.isMajor ? 2 : 1;
}

function getPlayerKey({ teamId, playerName }: Pick<Foul, "teamId" | "playerName">): string {
	return JSON.stringify([teamId, getDuplicateKey(playerName ?? "")]);
}

function addPersonalFoul(record: PlayerRecord, foul: Foul, rules: MatchRules): PlayerRecord {
	const foulTotal = record.foulTotal + getFoulWeight(foul, rules);
	const canBeExpelled = foul.playerName !== null && rules.expulsionFoulCount > 0;
	const reachesExpulsion = foul.type === "match_penalty" || foulTotal >= rules.expulsionFoulCount;
	return { foulTotal, isExpelled: record.isExpelled || (canBeExpelled && reachesExpulsion) };
}

export function getPlayerRecord(match: Match, player: TeamPlayer): PlayerRecord {
	return match.fouls
		.filter((foul) => getPlayerKey(foul) === getPlayerKey(player))
		.reduce((record, foul) => addPersonalFoul(record, foul, match.rules), EMPTY_RECORD);
}

export const listFoulOutcomes = memoizeByReference(
	({ fouls, rules }: Match): readonly FoulOutcome[] => {
		const totalsByTeam = new Map<string, number>();
		const recordsByPlayer = new Map<string, PlayerRecord>();

		return fouls.map((foul) => {
			const weight = getFoulWeight(foul, rules);
			const previousTotal = totalsByTeam.get(foul.teamId) ?? 0;
			const foulTotal = previousTotal + weight;
			totalsByTeam.set(foul.teamId, foulTotal);

			const playerKey = getPlayerKey(foul);
			const previousRecord = recordsByPlayer.get(playerKey) ?? EMPTY_RECORD;
			const record = addPersonalFoul(previousRecord, foul, rules);
			recordsByPlayer.set(playerKey, record);

			return {
				foul,
				countsAsMajor: weight > 1,
				foulTotal,
				penaltyPoints:
					Math.floor(foulTotal / rules.foulThreshold) -
					Math.floor(previousTotal / rules.foulThreshold),
				causesExpulsion: record.isExpelled && !previousRecord.isExpelled,
			};
		});
	},
);

/** Returns the fouls called since `card` was revealed in its period. */
export function listCardFoulOutcomes(match: Match, card: Card): FoulOutcome[] {
	return listFoulOutcomes(match).filter(
		({ foul }) => foul.cardId === card.id && foul.period === card.period,
	);
}

export function calculateFoulTotal(match: Match, teamId: string): number {
	const teamOutcomes = listFoulOutcomes(match).filter(({ foul }) => foul.teamId === teamId);
	return teamOutcomes.at(-1)?.foulTotal ?? 0;
}

export function listExpelledPlayers(match: Match): TeamPlayer[] {
	return listFoulOutcomes(match).flatMap(({ foul: { teamId, playerName }, causesExpulsion }) =>
		causesExpulsion && playerName !== null ? [{ teamId, playerName }] : [],
	);
}

export function recordFoul(match: Match, input: FoulInput, foulId: string, nowMs: number): Match {
	if (match.status !== "in_progress") return match;
	const foul: Foul = {
		...input,
		id: foulId,
		period: match.currentPeriod,
		cardId: findRevealedCard(match)?.id ?? null,
		at: getNextLogTimestamp(match, nowMs),
	};
	return { ...match, fouls: [...match.fouls, foul] };
}

function findCorrectableFoul(match: Match, foulId: string): Foul | undefined {
	return match.status === "in_progress" ? match.fouls.find(({ id }) => id === foulId) : undefined;
}

function compareFouls(first: Foul, second: Foul): number {
	return first.period - second.period || compareIsoDates(first.at, second.at);
}

/** Keeps the order of `fouls`, which is that of the calls: in an older match, `at` may not increase. */
function insertFoul(fouls: readonly Foul[], foul: Foul): Foul[] {
	const index = fouls.map((other) => compareFouls(other, foul) <= 0).lastIndexOf(true) + 1;
	return [...fouls.slice(0, index), foul, ...fouls.slice(index)];
}

/** A foul that changes period leaves its card, and is counted in the order of that period. */
export function editFoul(match: Match, foulId: string, correction: FoulCorrection): Match {
	const foul = findCorrectableFoul(match, foulId);
	if (!foul || correction.period > match.currentPeriod) return match;
	const editedFoul = { ...foul, ...correction };
	if (editedFoul.period === foul.period) {
		return { ...match, fouls: match.fouls.map((other) => (other === foul ? editedFoul : other)) };
	}
	const otherFouls = match.fouls.filter((other) => other !== foul);
	return { ...match, fouls: insertFoul(otherFouls, { ...editedFoul, cardId: null }) };
}

export function deleteFoul(match: Match, foulId: string): Match {
	const foul = findCorrectableFoul(match, foulId);
	return foul ? { ...match, fouls: match.fouls.filter((other) => other !== foul) } : match;
}
