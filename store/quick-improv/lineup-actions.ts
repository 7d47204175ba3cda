import { listPresentNames, listTodayGroupSessions } from "@/domain/quick-improv/player-groups";
import * as rotation from "@/domain/quick-improv/rotation";
import type { PlayerGroup } from "@/models/player-group";
import type { AppState, AppStore } from "@/store/app-store";
import { showNotice } from "@/store/notices";
import { updateSceneDraft } from "./scene-draft";

/** Returns the chosen group; undefined when there is none or it was deleted. */
export function selectQuickGroup(state: AppState): PlayerGroup | undefined {
	return state.playerGroups.find(({ id }) => id === state.quickOptions.groupId);
}

function createRotationRequest(state: AppState, group: PlayerGroup): rotation.RotationRequest {
	return {
		presentNames: listPresentNames(group),
		sessions: listTodayGroupSessions(state.sessionsByMonth, group.id, Date.now()),
		nature: state.quickOptions.nature,
		players: state.quickOptions.players,
	};
}

export function selectNextPlayers(store: AppStore): void {
	const state = store.getState();
	const group = selectQuickGroup(state);
	const lineup = group
		? rotation.selectNextPlayers(createRotationRequest(state, group), store.services.randomSource)
		: rotation.EMPTY_LINEUP;
	if (lineup !== state.sceneDraft.lineup) updateSceneDraft(store, { lineup });
}

export function swapPlayer(store: AppStore, playerName: string): void {
	const state = store.getState();
	const group = selectQuickGroup(state);
	if (!group) return;
	const previousLineup = state.sceneDraft.lineup;
	const request = createRotationRequest(state, group);
	const lineup = rotation.swapPlayer(
		previousLineup,
		playerName,
		request,
		store.services.randomSource,
	);
	if (lineup === previousLineup)
		showNotice(store, { messages: [{ key: "groups.nobodyOffStage" }] });
	else updateSceneDraft(store, { lineup });
}
