import * as z from "zod";
import { BLANK_CARD_CONTENT, DEFAULT_DURATION_SEC } from "@/models/card";
import { cardBackSchema } from "@/models/card-back";
import { idSchema } from "@/models/fields";
import { matchSchema } from "@/models/match";
import { playerGroupSchema } from "@/models/player-group";
import {
	DEFAULT_QUICK_OPTIONS,
	quickOptionsSchema,
	quickRunSchema,
	sessionRecordSchema,
} from "@/models/session";
import { DEFAULT_SETTINGS, settingsSchema } from "@/models/settings";
import { BLANK_CATEGORY_INPUT, categorySchema, themeSchema } from "@/models/theme";
import type { DocumentType } from "./document-reader";
import { type Fields, recoverList, recoverObject } from "./recover-content";
import { recoverMatch } from "./recover-match";

function createListType<Row>(
	rowSchema: z.ZodType<Row>,
	getDefaults: (keySuffix: string) => Fields = () => ({}),
): DocumentType<Row[]> {
	return {
		schema: z.compile(z.array(rowSchema)),
		recover: (content, keySuffix) => recoverList(content, rowSchema, getDefaults(keySuffix)),
	};
}

function createObjectType<Value>(schema: z.ZodType<Value>, defaults: Fields): DocumentType<Value> {
	return {
		schema,
		recover(content) {
			const value = recoverObject(content, schema, defaults);
			return { value, loss: { kind: value === null ? "everything" : "fields" } };
		},
	};
}

/** The schema of each collection's documents, with the values that its invalid fields take. */
export const DOCUMENT_TYPES = {
	settings: createObjectType(settingsSchema, DEFAULT_SETTINGS),
	categories: createListType(categorySchema, () => ({
		...BLANK_CATEGORY_INPUT,
		createdAt: new Date().toISOString(),
	})),
	themes: createListType(themeSchema, () => ({
		categoryId: null,
		createdAt: new Date().toISOString(),
	})),
	recentThemeIds: createListType(idSchema),
	quickOptions: createObjectType(quickOptionsSchema, DEFAULT_QUICK_OPTIONS),
	quickRun: createObjectType(quickRunSchema.nullable(), BLANK_CARD_CONTENT),
	playerGroups: createListType(playerGroupSchema, () => ({ name: "?", absentNames: [] })),
	// Matches and settings refer to a card back by its id, so a new one would be of no use.
	cardBacks: createListType(cardBackSchema, () => ({ id: undefined })),
	sessionsByMonth: createListType(sessionRecordSchema, (month) => ({
		...BLANK_CARD_CONTENT,
		startedAt: `${month}-01T12:00:00.000Z`,
		plannedSec: DEFAULT_DURATION_SEC,
		actualSec: 0,
		completed: false,
	})),
	matchesById: { schema: z.compile(matchSchema), recover: recoverMatch },
};
