import { listMissingMatches } from "@/domain/import-export/backup/restore-matches";
import { addMissingRows } from "@/domain/import-export/backup/restore-rows";
import { restoreThemeBank } from "@/domain/import-export/backup/restore-theme-bank";
import { addSessions, listSessions } from "@/domain/results/session-history";
import { MAX_COUNT } from "@/models/limits";
import { DEFAULT_QUICK_OPTIONS } from "@/models/session";
import { DEFAULT_SETTINGS } from "@/models/settings";
import type { StoredData } from "@/models/stored-data";

/** `pending` started as `defaults`, so the fields that differ from them are the user's changes. */
function applyChangedFields<Value extends Record<string, unknown>>(
	main: Value,
	pending: Value,
	defaults: Value,
): Value {
	const changedFields = Object.entries(pending).filter(
		([name, value]) => JSON.stringify(value) !== JSON.stringify(defaults[name]),
	);
	return changedFields.length === 0 ? main : { ...main, ...Object.fromEntries(changedFields) };
}

function mergeRecentThemeIds(mainIds: string[], pendingIds: string[]): string[] {
	if (pendingIds.length === 0) return mainIds;
	return [...new Set([...pendingIds, ...mainIds])].slice(0, MAX_COUNT.recentThemes);
}

/**
 * Adds to `main` what the user saved while its documents were unread. Rows merge as in a restore.
 * A document without pending changes keeps its reference.
 */
export function mergePendingData(main: StoredData, pending: StoredData): StoredData {
	const addedMatches = listMissingMatches(main.matchesById, Object.values(pending.matchesById));
	return {
		...restoreThemeBank(main, pending).bank,
		settings: applyChangedFields(main.settings, pending.settings, DEFAULT_SETTINGS),
		recentThemeIds: mergeRecentThemeIds(main.recentThemeIds, pending.recentThemeIds),
		quickOptions: applyChangedFields(
			main.quickOptions,
			pending.quickOptions,
			DEFAULT_QUICK_OPTIONS,
		),
		quickRun: pending.quickRun ?? main.quickRun,
		playerGroups: addMissingRows(main.playerGroups, pending.playerGroups),
		sessionsByMonth: addSessions(main.sessionsByMonth, listSessions(pending.sessionsByMonth)),
		matchesById: {
			...main.matchesById,
			...Object.fromEntries(addedMatches.map((match) => [match.id, match])),
		},
		cardBacks: addMissingRows(main.cardBacks, pending.cardBacks),
	};
}
