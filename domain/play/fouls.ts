import { findRevealedCard } from "@/domain/match-queries";
import { getDuplicateKey } from "@/domain/text";
import type { Foul, FoulInput } from "@/models/foul";
import type { Match } from "@/models/match";
import type { TeamPlayer } from "@/models/team";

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

export function listFoulOutcomes(match: Match): FoulOutcome[] {
	const { foulThreshold, majorFoulsOn, expulsionFoulCount } = match.rules;
	const totalsByTeam = new Map<string, number>();
	const countsByPlayer = new Map<string, number>();

	return match.fouls.map((foul) => {
		const countsAsMajor = majorFoulsOn && foul.isMajor;
		const previousTotal = totalsByTeam.get(foul.teamId) ?? 0;
		const foulTotal = previousTotal + (countsAsMajor ? 2 : 1);
		totalsByTeam.set(foul.teamId, foulTotal);

		const playerKey = JSON.stringify([foul.teamId, getDuplicateKey(foul.playerName ?? "")]);
		const personalFoulCount = (countsByPlayer.get(playerKey) ?? 0) + 1;
		countsByPlayer.set(playerKey, personalFoulCount);

		return {
			foul,
			countsAsMajor,
			foulTotal,
			penaltyPoints:
				Math.floor(foulTotal / foulThreshold) - Math.floor(previousTotal / foulThreshold),
			causesExpulsion: foul.playerName !== null && personalFoulCount === expulsionFoulCount,
		};
	});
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

export function addFoul(match: Match, input: FoulInput, foulId: string, nowMs: number): Match {
	if (match.status !== "in_progress") return match;
	const foul: Foul = {
		...input,
		id: foulId,
		period: match.currentPeriod,
		cardId: findRevealedCard(match)?.id ?? null,
		at: new Date(nowMs).toISOString(),
	};
	return { ...match, fouls: [...match.fouls, foul] };
}

function canCorrectFoul(match: Match, foulId: string): boolean {
	return match.status === "in_progress" && match.fouls.some((foul) => foul.id === foulId);
}

export function editFoul(match: Match, foulId: string, input: FoulInput): Match {
	if (!canCorrectFoul(match, foulId)) return match;
	const fouls = match.fouls.map((foul) => (foul.id === foulId ? { ...foul, ...input } : foul));
	return { ...match, fouls };
}

export function deleteFoul(match: Match, foulId: string): Match {
	if (!canCorrectFoul(match, foulId)) return match;
	return { ...match, fouls: match.fouls.filter((foul) => foul.id !== foulId) };
}
