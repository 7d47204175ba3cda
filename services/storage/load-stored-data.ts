import { createCategoryIdMap, linkThemes } from "@/domain/themes/link-themes";
import { DEFAULT_QUICK_OPTIONS } from "@/models/session";
import { DEFAULT_SETTINGS } from "@/models/settings";
import type { StoredData } from "@/models/stored-data";
import type { LoadResult } from "../repository";
import { createDocumentReader } from "./document-reader";
import { DOCUMENT_TYPES } from "./document-types";
import type { KeyValueStore } from "./key-value-store";

function resolveCategoryIds(data: StoredData): StoredData {
	const categoryIds = createCategoryIdMap(data.categories);
	const { categoryId } = data.quickOptions;
	const isSelectionValid = categoryId === null || categoryIds.has(categoryId);
	return {
		...data,
		themes: linkThemes(data.themes, categoryIds),
		quickOptions: isSelectionValid ? data.quickOptions : { ...data.quickOptions, categoryId: null },
	};
}

/** Loads the main documents of `storedKeys`, or those of the pending layer with `layerPrefix`. */
export async function loadStoredData(
	store: KeyValueStore,
	storedKeys: readonly string[],
	layerPrefix = "",
): Promise<LoadResult> {
	const reader = await createDocumentReader(store, storedKeys, layerPrefix);
	const { readDocument, readDocuments } = reader;
	const data: StoredData = {
		settings: readDocument("settings", DOCUMENT_TYPES.settings) ?? DEFAULT_SETTINGS,
		categories: readDocument("categories", DOCUMENT_TYPES.categories) ?? [],
		themes: readDocument("themes", DOCUMENT_TYPES.themes) ?? [],
		recentThemeIds: readDocument("recentThemeIds", DOCUMENT_TYPES.recentThemeIds) ?? [],
		quickOptions:
			readDocument("quickOptions", DOCUMENT_TYPES.quickOptions) ?? DEFAULT_QUICK_OPTIONS,
		quickRun: readDocument("quickRun", DOCUMENT_TYPES.quickRun),
		playerGroups: readDocument("playerGroups", DOCUMENT_TYPES.playerGroups) ?? [],
		cardBacks: readDocument("cardBacks", DOCUMENT_TYPES.cardBacks) ?? [],
		sessionsByMonth: readDocuments("sessionsByMonth", DOCUMENT_TYPES.sessionsByMonth),
		matchesById: readDocuments("matchesById", DOCUMENT_TYPES.matchesById),
	};
	await reader.saveRepairs();
	return { data: resolveCategoryIds(data), problems: reader.problems };
}
