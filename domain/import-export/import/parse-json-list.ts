import * as z from "zod";
import { hasBackupSignature } from "@/domain/import-export/backup/backup-format";
import { parseJson } from "@/domain/parse-json";
import { collapseWhitespace } from "@/domain/text";
import type { ThemeRow } from "./collect-themes";

export type JsonListError = "invalid_json" | "not_string_array" | "backup_file";

/** Excludes a first line such as "[x] Title" or "[Untitled]". */
const JSON_START = /^\s*[[{]\s*["'“[{]/;
const STRING_LITERAL = /"[^"\\]*(?:\\.[^"\\]*)*"/g;

const stringArraySchema = z.array(z.string());

/** Returns the line number of each string in `json`. */
function listStringLineNumbers(json: string): number[] {
	return json
		.split("\n")
		.flatMap((line, lineIndex) => Array.from(line.matchAll(STRING_LITERAL), () => lineIndex + 1));
}

/** Returns null when `text` is not meant as JSON. */
export function parseJsonList(
	text: string,
): { rows: ThemeRow[]; error: JsonListError | null } | null {
	const content = parseJson(text);
	const isContainer = typeof content === "object" && content !== null;
	if (!isContainer && !JSON_START.test(text)) return null;
	if (hasBackupSignature(text)) return { rows: [], error: "backup_file" };

	const strings = stringArraySchema.safeParse(content).data;
	if (!strings) return { rows: [], error: isContainer ? "not_string_array" : "invalid_json" };

	const rows = listStringLineNumbers(text).map((rowNumber, index) => ({
		rowNumber,
		text: collapseWhitespace(strings[index] ?? ""),
		categoryName: null,
	}));
	return { rows: rows.filter((row) => row.text !== ""), error: null };
}
