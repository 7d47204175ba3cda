import { addSessions, listSessions } from "@/domain/results/session-history";
import { getDuplicateKey } from "@/domain/text";
import { mergeThemeBanks } from "@/domain/themes/merge-theme-banks";
import { type BankLimit, findCategoryByName, findExceededLimit } from "@/domain/themes/theme-bank";
import type { RandomSource } from "@/models/random-source";
import type { StoredData } from "@/models/stored-data";
import type { ThemeBank } from "@/models/theme";
import type { Backup } from "./backup-format";
import { listMissingMatches } from "./restore-matches";

export interface RestorePlan {
	/** A collection, month or match that the restore does not change keeps its reference. */
	data: StoredData;
	/** Maps a file name to base64. Write these before `data`, which refers to them. */
	photos: Record<string, string>;
	addedCounts: Record<"themes" | "categories" | "sessions" | "matches" | "cardBacks", number>;
	/** When set, the plan must not be applied. */
	exceededLimit: BankLimit | null;
}

/** Returns `localValue` itself when every field is equal, so that it is not written again. */
function applyFields<Value extends Record<string, unknown>>(
	localValue: Value,
	backupValue: Value,
): Value {
	const isEqual = Object.keys(backupValue).every(
		(field) => JSON.stringify(backupValue[field]) === JSON.stringify(localValue[field]),
	);
	return isEqual ? localValue : backupValue;
}

/** Categories merge by name, so the selected one may have another id in `mergedBank`. */
function resolveQuickCategoryId(backup: Backup, mergedBank: ThemeBank): string | null {
	const { categoryId } = backup.quickOptions;
	const category = backup.categories.find(({ id }) => id === categoryId);
	return (category && findCategoryByName(mergedBank.categories, category.name)?.id) ?? categoryId;
}

/** Themes merge by text, so a recent one may have another id in `mergedBank`. */
function resolveRecentThemeIds(backup: Backup, mergedBank: ThemeBank): string[] {
	const idsByKey = new Map(mergedBank.themes.map(({ id, text }) => [getDuplicateKey(text), id]));
	return backup.recentThemeIds.map((themeId) => {
		const theme = backup.themes.find(({ id }) => id === themeId);
		return (theme && idsByKey.get(getDuplicateKey(theme.text))) ?? themeId;
	});
}

/** A file name that is in use is replaced, so that no photo is overwritten. */
function listMissingCardBacks(
	local: StoredData,
	backup: Backup,
	random: RandomSource,
): Backup["cardBacks"] {
	const localIds = new Set(local.cardBacks.map((cardBack) => cardBack.id));
	const usedFileNames = new Set(local.cardBacks.map((cardBack) => cardBack.imageFileName));
	return backup.cardBacks
		.filter((cardBack) => !localIds.has(cardBack.id))
		.map((cardBack) =>
			usedFileNames.has(cardBack.imageFileName)
				? { ...cardBack, imageFileName: `${random.createId()}.jpg` }
				: cardBack,
		);
}

/** Applies the settings of `backup` and adds what `local` lacks. No local row changes. */
export function planRestore(local: StoredData, backup: Backup, random: RandomSource): RestorePlan {
	const { bank, addedThemes, addedCategories } = mergeThemeBanks(local, backup, random);
	const sessionsByMonth = addSessions(local.sessionsByMonth, backup.sessions);
	const addedMatches = listMissingMatches(local.matchesById, backup.matches);
	const addedCardBacks = listMissingCardBacks(local, backup, random);
	const addedCounts = {
		themes: addedThemes.length,
		categories: addedCategories.length,
		sessions: listSessions(sessionsByMonth).length - listSessions(local.sessionsByMonth).length,
		matches: addedMatches.length,
		cardBacks: addedCardBacks.length,
	};

	const data: StoredData = {
		...local,
		settings: applyFields(local.settings, backup.settings),
		quickOptions: applyFields(local.quickOptions, {
			...backup.quickOptions,
			categoryId: resolveQuickCategoryId(backup, bank),
		}),
	};
	if (local.recentThemeIds.length === 0 && backup.recentThemeIds.length > 0) {
		data.recentThemeIds = resolveRecentThemeIds(backup, bank);
	}
	if (addedCounts.themes > 0) data.themes = bank.themes;
	if (addedCounts.categories > 0) data.categories = bank.categories;
	if (addedCounts.sessions > 0) data.sessionsByMonth = sessionsByMonth;
	if (addedCounts.matches > 0) {
		const addedMatchesById = Object.fromEntries(addedMatches.map((match) => [match.id, match]));
		data.matchesById = { ...local.matchesById, ...addedMatchesById };
	}

	const photos: Record<string, string> = {};
	for (const { jpegBase64, ...cardBack } of addedCardBacks) {
		photos[cardBack.imageFileName] = jpegBase64;
		data.cardBacks = [...data.cardBacks, cardBack];
	}
	return { data, photos, addedCounts, exceededLimit: findExceededLimit(bank) };
}
