import * as z from "zod";
import { hasBackupSignature } from "@/domain/import-export/backup/backup-format";
import { parseJson } from "@/domain/parse-json";
import { FORMAT_VERSION } from "@/models/stored-data";
import { MATCH_FILE_FORMAT, type MatchFile, matchFileSchema } from "./match-file-format";

export type MatchFileError = "damaged" | "foreign" | "backup" | "newer_format";

/** Identifies a match file without parsing it, so that a truncated one is identified too. */
const MATCH_FILE_SIGNATURE = new RegExp(`"format"\\s*:\\s*"${MATCH_FILE_FORMAT}"`);

const newerFormatSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });

export function parseMatchFile(text: string): { file: MatchFile } | { error: MatchFileError } {
	if (!MATCH_FILE_SIGNATURE.test(text)) {
		return { error: hasBackupSignature(text) ? "backup" : "foreign" };
	}
	const content = parseJson(text);
	if (newerFormatSchema.safeParse(content).success) return { error: "newer_format" };

	const file = matchFileSchema.safeParse(content).data;
	return file ? { file } : { error: "damaged" };
}
