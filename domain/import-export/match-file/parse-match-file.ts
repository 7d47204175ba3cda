import { BACKUP_FORMAT } from "@/domain/import-export/backup/backup-format";
import { hasFormatSignature, hasNewerFormatVersion } from "@/domain/import-export/file-format";
import { parseJson } from "@/domain/parse-json";
import { MATCH_FILE_FORMAT, type MatchFile, matchFileSchema } from "./match-file-format";

export type MatchFileError = "damaged" | "foreign" | "backup" | "newer_format";

export function parseMatchFile(text: string): { file: MatchFile } | { error: MatchFileError } {
	if (!hasFormatSignature(text, MATCH_FILE_FORMAT)) {
		return { error: hasFormatSignature(text, BACKUP_FORMAT) ? "backup" : "foreign" };
	}
	const content = parseJson(text);
	if (hasNewerFormatVersion(content)) return { error: "newer_format" };

	const file = matchFileSchema.safeParse(content).data;
	return file ? { file } : { error: "damaged" };
}
