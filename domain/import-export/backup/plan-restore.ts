import { hasEqualFields } from "@/domain/equal-fields";
import { addSessions, listSessions } from "@/domain/results/session-history";
import { type BankLimit, findExceededLimit } from "@/domain/themes/theme-bank";
import type { StoredData } from "@/models/stored-data";
import type { Backup } from "./backup-format";
import { listMissingMatches, stopCountdowns } from "./restore-matches";
import { addMissingRows, NO_CHANGES, type RestoreCounts } from "./restore-rows";
import { type RestoredBank, restoreThemeBank } from "./restore-theme-bank";

export type RestoredCollection =
	"themes" | "categories" | "playerGroups" | "sessions" | "matches" | "cardBacks";

export interface RestorePlan {
	/** A collection, month or match that the restore does not change keeps its reference. */
	data: StoredData;
	/** A match that is kept has the backup's version added as a copy. */
	counts: Record<RestoredCollection, RestoreCounts>;
	/** The limit that the backup's themes and categories would exceed. They are then left out. */
	exceededLimit: BankLimit | null;
}

type Preferences = Pick<StoredData, "settings" | "quickOptions" | "recentThemeIds">;

function restoreBankWithinLimits(
	local: StoredData,
	backup: Backup,
): RestoredBank & Pick<RestorePlan, "exceededLimit"> {
	const restoredBank = restoreThemeBank(local, backup);
	const exceededLimit = findExceededLimit(restoredBank.bank);
	if (!exceededLimit) return { ...restoredBank, exceededLimit };
	return {
		bank: { categories: local.categories, themes: local.themes },
		counts: { categories: NO_CHANGES, themes: NO_CHANGES },
		restoredIds: restoredBank.restoredIds,
		exceededLimit,
	};
}

function restorePreferences(
	local: StoredData,
	backup: Backup,
	restoredIds: RestoredBank["restoredIds"],
): Preferences {
	function selectValue<Name extends "settings" | "quickOptions">(
		name: Name,
		backupValue: StoredData[Name],
	): StoredData[Name] {
		// A backup has only the defaults of a collection that was unread when it was made.
		const isUnread = backup.omissions.unreadCollections.includes(name);
		return isUnread || hasEqualFields(local[name], backupValue) ? local[name] : backupValue;
	}

	const { categoryId, excludedCategoryIds } = backup.quickOptions;
	const resolveCategoryId = (id: string): string => restoredIds.categories.get(id) ?? id;
	const takesRecentIds = local.recentThemeIds.length === 0 && backup.recentThemeIds.length > 0;
	return {
		settings: selectValue("settings", backup.settings),
		quickOptions: selectValue("quickOptions", {
			...backup.quickOptions,
			categoryId: categoryId && resolveCategoryId(categoryId),
			excludedCategoryIds: excludedCategoryIds.map(resolveCategoryId),
		}),
		recentThemeIds: takesRecentIds
			? backup.recentThemeIds.map((id) => restoredIds.themes.get(id) ?? id)
			: local.recentThemeIds,
	};
}

/** Applies the settings of `backup` and merges its rows into `local`. No local row is removed. */
export function planRestore(local: StoredData, backup: Backup): RestorePlan {
	const { bank, counts, restoredIds, exceededLimit } = restoreBankWithinLimits(local, backup);
	const sessionsByMonth = addSessions(local.sessionsByMonth, backup.sessions);
	const addedSessionCount =
		listSessions(sessionsByMonth).length - listSessions(local.sessionsByMonth).length;
	const addedMatches = listMissingMatches(
		local.matchesById,
		backup.matches,
		backup.version1MatchHashes,
	).map((match) => stopCountdowns(match, Date.parse(backup.createdAt)));
	const backupMatchIds = new Set(backup.matches.map(({ id }) => id));
	const copyCount = addedMatches.filter(({ id }) => !backupMatchIds.has(id)).length;
	const cardBacks = addMissingRows(
		local.cardBacks,
		backup.cardBacks.map(({ jpegBase64: _photo, ...cardBack }) => cardBack),
	);
	const playerGroups = addMissingRows(local.playerGroups, backup.playerGroups);
	const keptGroups = backup.playerGroups.filter((group) =>
		local.playerGroups.some((row) => row.id === group.id && !hasEqualFields(row, group)),
	);

	const data: StoredData = {
		...local,
		...bank,
		...restorePreferences(local, backup, restoredIds),
		playerGroups,
		cardBacks,
	};
	if (addedSessionCount > 0) data.sessionsByMonth = sessionsByMonth;
	if (addedMatches.length > 0) {
		const addedMatchesById = Object.fromEntries(addedMatches.map((match) => [match.id, match]));
		data.matchesById = { ...local.matchesById, ...addedMatchesById };
	}
	return {
		data,
		counts: {
			...counts,
			playerGroups: {
				...NO_CHANGES,
				added: playerGroups.length - local.playerGroups.length,
				kept: keptGroups.length,
			},
			sessions: { ...NO_CHANGES, added: addedSessionCount },
			matches: { ...NO_CHANGES, added: addedMatches.length, kept: copyCount },
			cardBacks: { ...NO_CHANGES, added: cardBacks.length - local.cardBacks.length },
		},
		exceededLimit,
	};
}
