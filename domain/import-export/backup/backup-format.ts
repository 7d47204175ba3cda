import * as z from "zod";
import { hasUniqueIds } from "@/domain/import-export/file-format";
import { cardBackSchema } from "@/models/card-back";
import { idSchema, timestampSchema } from "@/models/fields";
import { matchSchema } from "@/models/match";
import { playerGroupSchema } from "@/models/player-group";
import { quickOptionsSchema, sessionRecordSchema } from "@/models/session";
import { settingsSchema } from "@/models/settings";
import { COLLECTION_NAMES, FORMAT_VERSION } from "@/models/stored-data";
import { categorySchema, themeSchema } from "@/models/theme";

export const BACKUP_FORMAT = "kazoo-backup";

function createCollectionSchema<Row extends { id: string }>(
	rowSchema: z.ZodType<Row>,
): z.ZodType<Row[]> {
	return z.array(rowSchema).refine(hasUniqueIds, "ids must be unique");
}

/** What the device held but could not put in the backup. */
const omissionsSchema = z.object({
	unreadCollections: z.array(z.enum(COLLECTION_NAMES)),
	photoCount: z.int().nonnegative(),
});
export type BackupOmissions = z.infer<typeof omissionsSchema>;

export const backupSchema = z.object({
	format: z.literal(BACKUP_FORMAT),
	formatVersion: z.literal(FORMAT_VERSION),
	createdAt: timestampSchema,
	omissions: omissionsSchema.default({ unreadCollections: [], photoCount: 0 }),
	settings: settingsSchema,
	quickOptions: quickOptionsSchema,
	recentThemeIds: z.array(idSchema),
	categories: createCollectionSchema(categorySchema),
	themes: createCollectionSchema(themeSchema),
	playerGroups: createCollectionSchema(playerGroupSchema).default([]),
	sessions: createCollectionSchema(sessionRecordSchema),
	matches: createCollectionSchema(matchSchema),
	cardBacks: createCollectionSchema(cardBackSchema.extend({ jpegBase64: z.base64().min(1) })),
});

export interface Backup extends z.infer<typeof backupSchema> {
	/** Not in the file: calculated when a version-1 backup is parsed. */
	version1MatchHashes?: ReadonlyMap<string, string>;
}
