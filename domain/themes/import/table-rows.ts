import Papa from "papaparse";
import { collapseWhitespace } from "@/domain/text";
import { hasMajority } from "./majority";

export const DELIMITERS = { tab: "\t", semicolon: ";", comma: "," } as const;
export type ColumnSeparator = keyof typeof DELIMITERS;

export interface TableRow {
	/** As in a spreadsheet: blank rows count, and line breaks within a cell do not. */
	rowNumber: number;
	/** The row as written, with its delimiters and quotes. */
	text: string;
	/** Without CSV quoting, and with collapsed white space. */
	cells: string[];
	hasUnclosedQuote: boolean;
}

const PADDING = "[^\\S\\t\\n]*";
const QUOTED_TEXT = '"[^"]*(?:""[^"]*)*"';
const NEEDLESSLY_QUOTED_TEXT = /^"[^",;\t\n]+"$/;
const UNCLOSED_QUOTE = /^\s*"[^"]*$/;

/** Returns the regex source of one cell. Its group captures a cell with well-formed CSV quoting. */
function createCellPattern(delimiter: string): string {
	return `(?:${PADDING}(${QUOTED_TEXT})${PADDING}(?=[${delimiter}\\n]|$)|[^${delimiter}\\n]*)`;
}

/** Splits `text` at each line break that is not within a well-formed quoted cell. */
export function splitRows(text: string, delimiter: string): string[] {
	const cell = createCellPattern(delimiter);
	const rowPattern = new RegExp(`${cell}(?:${delimiter}${cell})*\\n`, "g");
	return (`${text}\n`.match(rowPattern) ?? []).map((rowText) => rowText.slice(0, -1));
}

/** Escapes each quote that is not CSV quoting. Papa Parse would read the following rows into it. */
function escapeLiteralQuotes(
	rowText: string,
	cellPattern: RegExp,
	isPasted: boolean,
): { csv: string; hasUnclosedQuote: boolean } {
	if (!rowText.includes('"')) return { csv: rowText, hasUnclosedQuote: false };

	let hasUnclosedQuote = false;
	const csv = rowText.replace(cellPattern, (cell, quotedText: string | undefined) => {
		if (quotedText && !(isPasted && NEEDLESSLY_QUOTED_TEXT.test(quotedText))) return quotedText;
		if (!cell.includes('"')) return cell;
		hasUnclosedQuote ||= UNCLOSED_QUOTE.test(cell);
		return Papa.unparse([[cell]]);
	});
	return { csv, hasUnclosedQuote };
}

export function countFilledCells(row: TableRow): number {
	return row.cells.filter((cell) => cell !== "").length;
}

/** Returns the rows of `text` that are not blank. Lines must end with "\n". */
export function parseTableRows(text: string, separator: ColumnSeparator): TableRow[] {
	const delimiter = DELIMITERS[separator];
	const rowTexts = splitRows(text, delimiter);
	const filledRowTexts = rowTexts.filter((rowText) => rowText.trim() !== "");
	// A spreadsheet copies cells with tabs between them, and does not escape their quotes.
	const isPasted =
		separator === "tab" && !hasMajority(filledRowTexts, (rowText) => rowText.includes('"'));
	const cellPattern = new RegExp(createCellPattern(delimiter), "g");
	const escapedRows = rowTexts.map((rowText) =>
		escapeLiteralQuotes(rowText, cellPattern, isPasted),
	);

	const csv = escapedRows.map((row) => row.csv).join("\n");
	const { data } = Papa.parse<string[]>(csv, { delimiter, newline: "\n" });
	return escapedRows
		.map(({ hasUnclosedQuote }, rowIndex) => ({
			rowNumber: rowIndex + 1,
			text: rowTexts[rowIndex] ?? "",
			cells: (data[rowIndex] ?? []).map(collapseWhitespace),
			hasUnclosedQuote,
		}))
		.filter((row) => countFilledCells(row) > 0);
}
