export type ImportKind = "themes" | "cards" | "roster";

export const DELIMITERS = { tab: "\t", semicolon: ";", comma: ",", pipe: "|" } as const;
export type Separator = keyof typeof DELIMITERS | "punctuation" | "label" | "none";

/** The reasons for which a whole input is refused. */
export type GridError =
	| "too_many_rows"
	| "too_wide"
	| "html_page"
	| "invalid_json"
	| "no_json_list"
	| "backup_file"
	| "match_file";

export type RefusalReason =
	| "unclosed_quote"
	| "extra_cells"
	| "above_table"
	| "unknown_label"
	| "missing_theme"
	| "theme_too_long"
	| "category_too_long"
	| "rule_too_long"
	| "name_too_long"
	| "invalid_duration"
	| "invalid_player_count";

/** Why a row is not imported. A skipped row is a header, a title, a heading or a comment. */
export type Exclusion = "skipped" | RefusalReason;

export interface GridRow {
	/** As in a spreadsheet: blank rows count, and line breaks within a cell do not. */
	rowNumber: number;
	/** The row as written, with its delimiters and quotes. */
	text: string;
	/** Trimmed, and without CSV quoting or a list marker. */
	cells: string[];
	/** Set on a row that holds no data. */
	exclusion?: Exclusion;
	/** Set when this text was split into a theme and a note, and may be the theme alone. */
	ambiguousText?: string;
}

export interface Grid {
	/** Without the blank rows. */
	rows: GridRow[];
	header?: GridRow;
	/** Set when the format names the columns outside its rows, as JSON keys do. */
	labels?: string[];
	/** null when the source is not split: a workbook or JSON. */
	separator: Separator | null;
	/** The name of a worksheet, or the key of a JSON list. */
	sheetName?: string;
	/** The fields of a JSON object beside its list. `argbColour` is as MonPacing writes it. */
	owner?: { name?: string; argbColour?: number };
}

export function countFilledCells(row: GridRow): number {
	return row.cells.filter((cell) => cell !== "").length;
}

export function listDataRows(rows: readonly GridRow[]): GridRow[] {
	return rows.filter((row) => row.exclusion === undefined);
}

/** Returns the rows that are not blank, for a source that has cells and no text of its own. */
export function createRows(
	cellRows: readonly string[][],
	formatCell: (cell: string) => string = String,
): GridRow[] {
	return cellRows.flatMap((untrimmedCells, rowIndex) => {
		const cells = untrimmedCells.map((cell) => cell.trim());
		const text = cells.filter(Boolean).map(formatCell).join(" · ");
		return text === "" ? [] : [{ rowNumber: rowIndex + 1, text, cells }];
	});
}
