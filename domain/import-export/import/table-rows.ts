import Papa from "papaparse";
import { collapseWhitespace } from "@/domain/text";
import { escapeLiteralQuotes } from "./literal-quotes";

export const DELIMITERS = { tab: "\t", semicolon: ";", comma: "," } as const;
export type ColumnSeparator = keyof typeof DELIMITERS;

export interface TableRow {
	/** As in a spreadsheet: blank rows count, and line breaks within a cell do not. */
	rowNumber: number;
	/** The row as written, with its delimiters and quotes. */
	text: string;
	/** Without CSV quoting, and with collapsed white space. */
	cells: string[];
}

export interface Table {
	/** Includes `header` and the rows above it. */
	rows: TableRow[];
	header: TableRow | undefined;
	delimiter: string;
}

export function countFilledCells(row: TableRow): number {
	return row.cells.filter((cell) => cell !== "").length;
}

/** Returns the rows of `text` that are not blank. Lines must end with "\n". */
export function parseTableRows(text: string, separator: ColumnSeparator): TableRow[] {
	const delimiter = DELIMITERS[separator];
	const csv = escapeLiteralQuotes(text, delimiter);
	const { data } = Papa.parse<string[]>(csv, { delimiter, newline: "\n" });

	const lines = text.split("\n");
	const rows: TableRow[] = [];
	let lineIndex = 0;
	for (const cells of data) {
		const lineCount = cells.join("").split("\n").length;
		rows.push({
			rowNumber: rows.length + 1,
			text: lines.slice(lineIndex, lineIndex + lineCount).join("\n"),
			cells: cells.map(collapseWhitespace),
		});
		lineIndex += lineCount;
	}
	return rows.filter((row) => countFilledCells(row) > 0);
}
