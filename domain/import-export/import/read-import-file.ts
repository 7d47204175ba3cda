import { type DecodeError, decodeTextFile } from "@/domain/import-export/decode-text-file";
import { readWorkbook, type WorkbookError } from "./grid/read-workbook";
import type { ImportSource } from "./table/read-table";

export type ImportFileError = DecodeError | WorkbookError;

/** Returns the text of `bytes`, or its sheets when it is a workbook. */
export async function readImportFile(
	bytes: Uint8Array,
): Promise<{ source: ImportSource } | { error: ImportFileError }> {
	const decoded = decodeTextFile(bytes);
	if ("text" in decoded) return { source: decoded.text };
	if (decoded.error !== "workbook") return decoded;
	const sheets = await readWorkbook(bytes);
	return typeof sheets === "string" ? { error: sheets } : { source: sheets };
}
