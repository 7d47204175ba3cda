import * as groups from "@/domain/quick-improv/player-groups";
import type { PlayerGroup } from "@/models/player-group";
import type { AppStore } from "@/store/app-store";
import { expireNotices, showNotice } from "@/store/notices";
import { selectNextPlayers } from "./lineup-actions";
import { updateQuickOptions } from "./quick-draw-actions";

const GROUPS_SUBJECT_ID = "player-groups";

/** Every change expires the Undo of a deletion, and may change who plays next. */
function setPlayerGroups(store: AppStore, playerGroups: PlayerGroup[]): void {
	store.setState(({ notices }) => ({
		playerGroups,
		notices: expireNotices(notices, GROUPS_SUBJECT_ID),
	}));
	selectNextPlayers(store);
}

/** Saves the group `groupId`, or a new one, and makes it the chosen group. */
export function savePlayerGroup(store: AppStore, input: groups.GroupInput, groupId?: string): void {
	const id = groupId ?? store.services.randomSource.createId();
	const { playerGroups, sessionsByMonth } = store.getState();
	store.setState({
		sessionsByMonth: groups.renameTodayPlayers(sessionsByMonth, id, input.renames, Date.now()),
	});
	setPlayerGroups(store, groups.savePlayerGroup(playerGroups, id, input));
	updateQuickOptions(store, { groupId: id });
}

export function setPresence(
	store: AppStore,
	groupId: string,
	playerNames: readonly string[],
	isPresent: boolean,
): void {
	const playerGroups = store
		.getState()
		.playerGroups.map((group) =>
			group.id === groupId ? groups.setPresence(group, playerNames, isPresent) : group,
		);
	setPlayerGroups(store, playerGroups);
}

export function deletePlayerGroup(store: AppStore, groupId: string): void {
	const previousGroups = store.getState().playerGroups;
	setPlayerGroups(
		store,
		previousGroups.filter(({ id }) => id !== groupId),
	);
	showNotice(store, {
		messages: [{ key: "groups.deleted" }],
		subjectId: GROUPS_SUBJECT_ID,
		undo: () => setPlayerGroups(store, previousGroups),
	});
}
