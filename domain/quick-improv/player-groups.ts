import { startOfDay } from "date-fns/startOfDay";
import { listSessionsSince } from "@/domain/results/session-history";
import { type PlayerRename, resolveRenames } from "@/domain/roster";
import type { PlayerGroup } from "@/models/player-group";
import type { SessionRecord, SessionsByMonth } from "@/models/session";

export interface GroupInput {
	name: string;
	playerNames: string[];
	renames: PlayerRename[];
}

export function listPresentNames(group: PlayerGroup): string[] {
	return group.playerNames.filter((name) => !group.absentNames.includes(name));
}

export function setPresence(
	group: PlayerGroup,
	playerNames: readonly string[],
	isPresent: boolean,
): PlayerGroup {
	const otherNames = group.absentNames.filter((name) => !playerNames.includes(name));
	return { ...group, absentNames: isPresent ? otherNames : [...otherNames, ...playerNames] };
}

/** Adds the group `id`, or edits it. An absence follows a rename, and a new player is present. */
export function savePlayerGroup(
	groups: readonly PlayerGroup[],
	id: string,
	{ name, playerNames, renames }: GroupInput,
): PlayerGroup[] {
	const existingGroup = groups.find((group) => group.id === id);
	const absentNames = (existingGroup?.absentNames ?? [])
		.map((absentName) => resolveRenames(absentName, renames))
		.filter((absentName) => playerNames.includes(absentName));
	const savedGroup = { id, name, playerNames, absentNames };
	if (!existingGroup) return [...groups, savedGroup];
	return groups.map((group) => (group === existingGroup ? savedGroup : group));
}

/** Returns the sessions since local midnight. */
export function listTodaySessions(
	sessionsByMonth: SessionsByMonth,
	nowMs: number,
): SessionRecord[] {
	return listSessionsSince(sessionsByMonth, startOfDay(nowMs).toISOString());
}

export function listTodayGroupSessions(
	sessionsByMonth: SessionsByMonth,
	groupId: string,
	nowMs: number,
): SessionRecord[] {
	return listTodaySessions(sessionsByMonth, nowMs).filter((session) => session.groupId === groupId);
}

/** Applies `renames` to the group's sessions of the day, so that a corrected name keeps its count. */
export function renameTodayPlayers(
	sessionsByMonth: SessionsByMonth,
	groupId: string,
	renames: readonly PlayerRename[],
	nowMs: number,
): SessionsByMonth {
	const renamedSessions = new Set(listTodayGroupSessions(sessionsByMonth, groupId, nowMs));
	if (renames.length === 0 || renamedSessions.size === 0) return sessionsByMonth;

	function renamePlayers(session: SessionRecord): SessionRecord {
		if (!renamedSessions.has(session)) return session;
		const playerNames = session.playerNames?.map((name) => resolveRenames(name, renames));
		return { ...session, playerNames };
	}

	const changedMonths = Object.entries(sessionsByMonth)
		.filter(([_month, sessions]) => sessions.some((session) => renamedSessions.has(session)))
		.map(([month, sessions]) => [month, sessions.map(renamePlayers)]);
	return { ...sessionsByMonth, ...Object.fromEntries(changedMonths) };
}
