import * as z from "zod";
import { parseJson } from "@/domain/parse-json";
import {
	BACKUP_FORMAT,
	BACKUP_FORMAT_VERSION,
	type Backup,
	backupSchema,
	hasBackupSignature,
} from "./backup-format";

type BackupError = "damaged" | "foreign" | "newer_format";

const BACKUP_PREFIX = `{"format":"${BACKUP_FORMAT}"`;

const newerFormatSchema = z.object({ formatVersion: z.int().gt(BACKUP_FORMAT_VERSION) });

export function parseBackup(text: string): { backup: Backup } | { error: BackupError } {
	if (!hasBackupSignature(text)) {
		const isTruncatedInSignature = BACKUP_PREFIX.startsWith(text);
		return { error: isTruncatedInSignature ? "damaged" : "foreign" };
	}

	const content = parseJson(text);
	if (newerFormatSchema.safeParse(content).success) return { error: "newer_format" };

	const backup = backupSchema.safeParse(content).data;
	return backup ? { backup } : { error: "damaged" };
}
