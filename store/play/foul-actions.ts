import { getTeam } from "@/domain/match-queries";
import * as fouls from "@/domain/play/fouls";
import { calculateScores } from "@/domain/results/scores";
import { isSamePlayer } from "@/domain/results/stars";
import type { Message } from "@/i18n/message";
import type { FoulInput } from "@/models/foul";
import type { Match } from "@/models/match";
import type { AppStore } from "@/store/app-store";
import { signalEvent } from "@/store/feedback";
import { updateMatchWithUndo } from "@/store/match-updates";

function describePointChanges(match: Match, previousMatch: Match): Message[] {
	const previousScores = calculateScores(previousMatch);
	return calculateScores(match).flatMap(({ team, totalPoints }, teamIndex): Message[] => {
		const difference = totalPoints - (previousScores[teamIndex]?.totalPoints ?? 0);
		if (difference === 0) return [];
		const key = difference > 0 ? "foul.penalty" : "foul.penaltyWithdrawn";
		return [{ key, values: { count: Math.abs(difference), team: team.name } }];
	});
}

function describeNewExpulsions(match: Match, previousMatch: Match): Message[] {
	const previousPlayers = fouls.listExpelledPlayers(previousMatch);
	return fouls
		.listExpelledPlayers(match)
		.filter(
			(player) => !previousPlayers.some((previousPlayer) => isSamePlayer(player, previousPlayer)),
		)
		.map(({ playerName }) => ({
			key: "foul.expelled",
			values: { count: match.rules.expulsionFoulCount, player: playerName },
		}));
}

function describeConsequences(match: Match, previousMatch: Match): Message[] {
	return [
		...describePointChanges(match, previousMatch),
		...describeNewExpulsions(match, previousMatch),
	];
}

export function recordFoul(store: AppStore, matchId: string, input: FoulInput): void {
	const foulId = store.services.randomSource.createId();
	const changedMatch = updateMatchWithUndo(
		store,
		matchId,
		(match) => fouls.addFoul(match, input, foulId, Date.now()),
		(match, previousMatch) => [
			{ key: "foul.recorded", values: { team: getTeam(match, input.teamId).name } },
			...describeConsequences(match, previousMatch),
		],
	);
	if (changedMatch) signalEvent(store, "foul", "match");
}

export function editFoul(store: AppStore, matchId: string, foulId: string, input: FoulInput): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => fouls.editFoul(match, foulId, input),
		(match, previousMatch) => [
			{ key: "foul.edited" },
			...describeConsequences(match, previousMatch),
		],
	);
}

export function deleteFoul(store: AppStore, matchId: string, foulId: string): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => fouls.deleteFoul(match, foulId),
		(match, previousMatch) => [
			{ key: "foul.deleted" },
			...describeConsequences(match, previousMatch),
		],
	);
}
