import * as z from "zod";
import { cardBackSchema, DEFAULT_CARD_BACK_ID } from "@/models/card-back";
import { idSchema } from "@/models/fields";
import { type Match, matchSchema } from "@/models/match";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import {
	DEFAULT_QUICK_OPTIONS,
	quickOptionsSchema,
	quickRunSchema,
	sessionRecordSchema,
} from "@/models/session";
import { DEFAULT_SETTINGS, settingsSchema } from "@/models/settings";
import type { StoredData } from "@/models/stored-data";
import { type Category, categorySchema, type Theme, themeSchema } from "@/models/theme";
import type { LoadResult } from "../repository";
import { createDocumentReader, type DocumentType } from "./document-reader";
import type { KeyValueStore } from "./key-value-store";
import { recoverObject, recoverRows } from "./recover-content";

/** The fields that a corrupt match can lose and still be worth opening. */
const MATCH_RECOVERY_DEFAULTS: Partial<Match> = {
	venue: "",
	referee: "",
	cardBackId: DEFAULT_CARD_BACK_ID,
	startingTeamId: null,
	rules: DEFAULT_MATCH_RULES,
	cards: [],
	fouls: [],
	phase: null,
	stars: [null, null, null],
	finishedAt: null,
};

function createListType<Row>(rowSchema: z.ZodType<Row>): DocumentType<Row[]> {
	return {
		schema: z.array(rowSchema),
		recover: (content) => recoverRows(content, rowSchema),
	};
}

function createObjectType<Value>(
	schema: z.ZodType<Value>,
	defaults: Record<string, unknown>,
): DocumentType<Value> {
	return { schema, recover: (content) => recoverObject(content, schema, defaults) };
}

function clearUnknownCategoryIds(themes: Theme[], categories: Category[]): Theme[] {
	const categoryIds = new Set(categories.map((category) => category.id));
	return themes.map((theme) =>
		theme.categoryId === null || categoryIds.has(theme.categoryId)
			? theme
			: { ...theme, categoryId: null },
	);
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
		readDocuments("matchesById", createObjectType(matchSchema, MATCH_RECOVERY_DEFAULTS)),
	]);
	const data: StoredData = {
		settings: settings ?? DEFAULT_SETTINGS,
		categories: categories ?? [],
		themes: clearUnknownCategoryIds(themes ?? [], categories ?? []),
		recentThemeIds: recentThemeIds ?? [],
		quickOptions: quickOptions ?? DEFAULT_QUICK_OPTIONS,
		quickRun,
		cardBacks: cardBacks ?? [],
		sessionsByMonth,
		matchesById,
	};
	return { data, problems };
}
