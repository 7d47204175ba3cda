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

/** Loads the main documents, or those of the pending layer with `layerPrefix`. */
export async function loadStoredData(store: KeyValueStore, layerPrefix = ""): Promise<LoadResult> {
	const { readDocument, readDocuments, problems } = await createDocumentReader(store, layerPrefix);
	const [
		settings,
		categories,
		themes,
		recentThemeIds,
		quickOptions,
		quickRun,
		playerGroups,
		cardBacks,
		sessionsByMonth,
		matchesById,
	] = await Promise.all([
		readDocument("settings", DOCUMENT_TYPES.settings),
		readDocument("categories", DOCUMENT_TYPES.categories),
		readDocument("themes", DOCUMENT_TYPES.themes),
		readDocument("recentThemeIds", DOCUMENT_TYPES.recentThemeIds),
		readDocument("quickOptions", DOCUMENT_TYPES.quickOptions),
		readDocument("quickRun", DOCUMENT_TYPES.quickRun),
		readDocument("playerGroups", DOCUMENT_TYPES.playerGroups),
		readDocument("cardBacks", DOCUMENT_TYPES.cardBacks),
		readDocuments("sessionsByMonth", DOCUMENT_TYPES.sessionsByMonth),
		readDocuments("matchesById", DOCUMENT_TYPES.matchesById),
	]);
	const data: StoredData = {
		settings: settings ?? DEFAULT_SETTINGS,
		categories: categories ?? [],
		themes: themes ?? [],
		recentThemeIds: recentThemeIds ?? [],
		quickOptions: quickOptions ?? DEFAULT_QUICK_OPTIONS,
		quickRun,
		playerGroups: playerGroups ?? [],
		cardBacks: cardBacks ?? [],
		sessionsByMonth,
		matchesById,
	};
	return { data: resolveCategoryIds(data), problems };
}
