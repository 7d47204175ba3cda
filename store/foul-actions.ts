import * as fouls from "@/domain/match/fouls";
import { getOpponent, getTeam } from "@/domain/match/queries";
import type { Message } from "@/i18n/message";
import type { FoulInput } from "@/models/foul";
import type { Match } from "@/models/match";
import type { AppStore } from "./app-store";
import { signalEvent } from "./feedback";
import { updateMatchWithUndo } from "./match-updates";

/** Names the team at fault, then the point and the expulsion that the foul causes, if any. */
function describeFoul(match: Match, foulId: string): Message[] {
	const outcome = fouls.listFoulOutcomes(match).find(({ foul }) => foul.id === foulId);
	if (!outcome) return [];

	const { teamId, playerName } = outcome.foul;
	const messages: Message[] = [
		{ key: "foul.recorded", values: { team: getTeam(match, teamId).name } },
	];
	if (outcome.penaltyPoints > 0) {
		const team = getOpponent(match, teamId).name;
		messages.push({ key: "foul.penalty", values: { count: outcome.penaltyPoints, team } });
	}
	if (outcome.causesExpulsion && playerName !== null) {
		messages.push({
			key: "foul.expelled",
			values: { count: match.rules.expulsionFoulCount, player: playerName },
		});
	}
	return messages;
}

export function recordFoul(store: AppStore, matchId: string, input: FoulInput): void {
	const foulId = store.services.randomSource.createId();
	const changedMatch = updateMatchWithUndo(
		store,
		matchId,
		(match) => fouls.addFoul(match, input, foulId, Date.now()),
		(match) => describeFoul(match, foulId),
	);
	if (changedMatch) signalEvent(store, "foul", "match");
}

export function editFoul(store: AppStore, matchId: string, foulId: string, input: FoulInput): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => fouls.editFoul(match, foulId, input),
		(match) => describeFoul(match, foulId),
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
