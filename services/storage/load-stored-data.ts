import * as z from "zod";
import { cardBackSchema } from "@/models/card-back";
import { idSchema } from "@/models/fields";
import { matchSchema } from "@/models/match";
import {
	DEFAULT_QUICK_OPTIONS,
	quickOptionsSchema,
	quickRunSchema,
	sessionRecordSchema,
} from "@/models/session";
import { DEFAULT_SETTINGS, settingsSchema } from "@/models/settings";
import type { StoredData } from "@/models/stored-data";
import { categorySchema, themeSchema } from "@/models/theme";
import type { LoadResult, StorageProblem } from "../repository";
import { createDocumentReader, type DocumentType } from "./document-reader";
import type { KeyValueStore } from "./key-value-store";
import { recoverObject, recoverRows } from "./recover-content";
import { recoverMatch } from "./recover-match";

function createListType<Row>(rowSchema: z.ZodType<Row>): DocumentType<Row[]> {
	return {
		schema: z.compile(z.array(rowSchema)),
		recover(content) {
			const validRows = recoverRows(content, rowSchema);
			return validRows.length > 0 ? validRows : null;
		},
	};
}

function createObjectType<Value>(
	schema: z.ZodType<Value>,
	defaults: Record<string, unknown>,
): DocumentType<Value> {
	return { schema, recover: (content) => recoverObject(content, schema, defaults) };
}

function clearUnknownCategoryIds(data: StoredData, problems: StorageProblem[]): StoredData {
	const categoryIds = new Set(data.categories.map((category) => category.id));
	function clearIfUnknown<Row extends { categoryId: string | null }>(row: Row): Row {
		const isKnown = row.categoryId === null || categoryIds.has(row.categoryId);
		return isKnown ? row : { ...row, categoryId: null };
	}

	// Unreadable and newer categories are still stored, so themes keep their ids for a later launch.
	const hasUnreadCategories = problems.some(
		({ collection, kind }) => collection === "categories" && kind !== "corrupt",
	);
	return {
		...data,
		themes: hasUnreadCategories ? data.themes : data.themes.map(clearIfUnknown),
		quickOptions: clearIfUnknown(data.quickOptions),
	};
}

export async function loadStoredData(store: KeyValueStore): Promise<LoadResult> {
	const { readDocument, readDocuments, problems } = await createDocumentReader(store);
	const [
		settings,
		categories,
		themes,
		recentThemeIds,
		quickOptions,
		quickRun,
		cardBacks,
		sessionsByMonth,
		matchesById,
	] = await Promise.all([
		readDocument("settings", createObjectType(settingsSchema, DEFAULT_SETTINGS)),
		readDocument("categories", createListType(categorySchema)),
		readDocument("themes", createListType(themeSchema)),
		readDocument("recentThemeIds", createListType(idSchema)),
		readDocument("quickOptions", createObjectType(quickOptionsSchema, DEFAULT_QUICK_OPTIONS)),
		readDocument("quickRun", createObjectType(quickRunSchema.nullable(), {})),
		readDocument("cardBacks", createListType(cardBackSchema)),
		readDocuments("sessionsByMonth", createListType(sessionRecordSchema)),
		readDocuments("matchesById", { schema: z.compile(matchSchema), recover: recoverMatch }),
	]);
	const data: StoredData = {
		settings: settings ?? DEFAULT_SETTINGS,
		categories: categories ?? [],
		themes: themes ?? [],
		recentThemeIds: recentThemeIds ?? [],
		quickOptions: quickOptions ?? DEFAULT_QUICK_OPTIONS,
		quickRun,
		cardBacks: cardBacks ?? [],
		sessionsByMonth,
		matchesById,
	};
	return { data: clearUnknownCategoryIds(data, problems), problems };
}
