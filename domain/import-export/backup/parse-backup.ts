import * as z from "zod";
import { hasFormatSignature, hasNewerFormatVersion } from "@/domain/import-export/file-format";
import { migrateVersion1Backup } from "@/domain/migrate-version-1";
import { parseJson } from "@/domain/parse-json";
import { BACKUP_FORMAT, type Backup, backupSchema } from "./backup-format";
import { calculateVersion1MatchHashes } from "./version-1-match-hashes";

type BackupError = "damaged" | "foreign" | "newer_format";

const BACKUP_PREFIX = `{"format":"${BACKUP_FORMAT}"`;

const version1Schema = z.looseObject({ formatVersion: z.literal(1) });

export function parseBackup(text: string): { backup: Backup } | { error: BackupError } {
	if (!hasFormatSignature(text, BACKUP_FORMAT)) {
		const isTruncatedInSignature = BACKUP_PREFIX.startsWith(text);
		return { error: isTruncatedInSignature ? "damaged" : "foreign" };
	}

	const content = parseJson(text);
	if (hasNewerFormatVersion(content)) return { error: "newer_format" };

	const version1Backup = version1Schema.safeParse(content).data;
	// Compiled here, so that a launch does not pay for it.
	const backup = z
		.compile(backupSchema)
		.safeParse(version1Backup ? migrateVersion1Backup(version1Backup) : content).data;
	if (!backup) return { error: "damaged" };

	const version1MatchHashes =
		version1Backup && calculateVersion1MatchHashes(version1Backup.matches);
	return { backup: { ...backup, version1MatchHashes } };
}
