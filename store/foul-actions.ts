import * as fouls from "@/domain/match/fouls";
import { getTeam } from "@/domain/match/queries";
import { calculateScores } from "@/domain/match/scores";
import type { Message } from "@/i18n/message";
import type { FoulInput } from "@/models/foul";
import type { Match } from "@/models/match";
import type { AppStore } from "./app-store";
import { signalEvent } from "./feedback";
import { updateMatchWithUndo } from "./match-updates";

function describeNewPoints(match: Match, previousMatch: Match): Message[] {
	const previousScores = calculateScores(previousMatch);
	return calculateScores(match).flatMap(({ team, totalPoints }, teamIndex): Message[] => {
		const count = totalPoints - (previousScores[teamIndex]?.totalPoints ?? 0);
		return count > 0 ? [{ key: "foul.penalty", values: { count, team: team.name } }] : [];
	});
}

function describeNewExpulsions(match: Match, previousMatch: Match): Message[] {
	const previousPlayers = fouls.listExpelledPlayers(previousMatch);
	return fouls
		.listExpelledPlayers(match)
		.filter(
			({ teamId, playerName }) =>
				!previousPlayers.some((each) => each.teamId === teamId && each.playerName === playerName),
		)
		.map(({ playerName }) => ({
			key: "foul.expelled",
			values: { count: match.rules.expulsionFoulCount, player: playerName },
		}));
}

/** Names the team at fault, then the points and the expulsions that `previousMatch` lacks. */
function describeFoul(match: Match, previousMatch: Match, teamId: string): Message[] {
	return [
		{ key: "foul.recorded", values: { team: getTeam(match, teamId).name } },
		...describeNewPoints(match, previousMatch),
		...describeNewExpulsions(match, previousMatch),
	];
}

export function recordFoul(store: AppStore, matchId: string, input: FoulInput): void {
	const foulId = store.services.randomSource.createId();
	const changedMatch = updateMatchWithUndo(
		store,
		matchId,
		(match) => fouls.addFoul(match, input, foulId, Date.now()),
		(match, previousMatch) => describeFoul(match, previousMatch, input.teamId),
	);
	if (changedMatch) signalEvent(store, "foul", "match");
}

export function editFoul(store: AppStore, matchId: string, foulId: string, input: FoulInput): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => fouls.editFoul(match, foulId, input),
		(match, previousMatch) => describeFoul(match, previousMatch, input.teamId),
	);
}

export function deleteFoul(store: AppStore, matchId: string, foulId: string): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => fouls.deleteFoul(match, foulId),
		() => [{ key: "foul.deleted" }],
	);
}
