import { collapseWhitespace, getDuplicateKey } from "@/domain/text";
import { categoryNameSchema, themeTextSchema } from "@/models/fields";

export interface ImportedTheme {
	text: string;
	categoryName: string | null;
}

export interface ThemeRow extends ImportedTheme {
	rowNumber: number;
}

type RefusalReason =
	| "theme_too_long"
	| "category_too_long"
	| "missing_theme"
	| "unclosed_quote"
	| "extra_cells"
	| "above_table";

interface RefusedRow {
	rowNumber: number;
	text: string;
	reason: RefusalReason;
}

export type ParsedRow = ThemeRow | RefusedRow;

export interface CollectedThemes {
	themes: ImportedTheme[];
	/** The texts that repeat an earlier row of the same list. */
	duplicateTexts: string[];
	refusedRows: RefusedRow[];
}

export function refuseRow(
	row: { rowNumber: number; text: string },
	reason: RefusalReason,
): RefusedRow {
	return { rowNumber: row.rowNumber, text: collapseWhitespace(row.text), reason };
}

function validateLengths(row: ParsedRow): ParsedRow {
	if ("reason" in row) return row;
	if (!themeTextSchema.safeParse(row.text).success) return refuseRow(row, "theme_too_long");
	if (row.categoryName !== null && !categoryNameSchema.safeParse(row.categoryName).success) {
		return refuseRow(row, "category_too_long");
	}
	return row;
}

/** Puts each of `rows` in exactly one list of the result. */
export function collectThemes(rows: readonly ParsedRow[]): CollectedThemes {
	const themesByKey = new Map<string, ImportedTheme>();
	const duplicateTexts: string[] = [];
	const refusedRows: RefusedRow[] = [];

	for (const row of rows.map(validateLengths)) {
		const key = getDuplicateKey(row.text);
		if ("reason" in row) refusedRows.push(row);
		else if (themesByKey.has(key)) duplicateTexts.push(row.text);
		else themesByKey.set(key, { text: row.text, categoryName: row.categoryName });
	}
	return { themes: [...themesByKey.values()], duplicateTexts, refusedRows };
}
