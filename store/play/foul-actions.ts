import { getTeam } from "@/domain/match-queries";
import { describeConsequences } from "@/domain/play/foul-labels";
import * as fouls from "@/domain/play/fouls";
import type { FoulCorrection, FoulInput } from "@/models/foul";
import type { AppStore } from "@/store/app-store";
import { signalEvent } from "@/store/feedback";
import { updateMatchWithUndo } from "@/store/match-updates";

export function recordFoul(store: AppStore, matchId: string, input: FoulInput): void {
	const foulId = store.services.randomSource.createId();
	const changedMatch = updateMatchWithUndo(
		store,
		matchId,
		(match) => fouls.recordFoul(match, input, foulId, Date.now()),
		(match) => [{ key: "foul.recorded", values: { team: getTeam(match, input.teamId).name } }],
		describeConsequences,
	);
	if (changedMatch) signalEvent(store, "foul", "match");
}

export function editFoul(
	store: AppStore,
	matchId: string,
	foulId: string,
	correction: FoulCorrection,
): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => fouls.editFoul(match, foulId, correction),
		() => [{ key: "foul.edited" }],
		describeConsequences,
	);
}

export function deleteFoul(store: AppStore, matchId: string, foulId: string): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => fouls.deleteFoul(match, foulId),
		() => [{ key: "foul.deleted" }],
		describeConsequences,
	);
}
