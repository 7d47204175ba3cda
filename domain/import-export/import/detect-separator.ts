import Papa from "papaparse";
import { findHeaderRow, listHeaderKinds } from "./header-row";
import { isMarkedList, removeListMarker } from "./list-markers";
import { hasMajority } from "./majority";
import {
	type ColumnSeparator,
	countFilledCells,
	DELIMITERS,
	parseTableRows,
	type TableRow,
} from "./table-rows";

export type Separator = "none" | ColumnSeparator;

/** The first rows of the text, as one separator splits them. */
interface Sample {
	separator: ColumnSeparator;
	rows: TableRow[];
}

/** Ordered from the least to the most likely to occur in a title. */
const COLUMN_SEPARATORS: readonly ColumnSeparator[] = ["tab", "semicolon", "comma"];
const SAMPLE_LENGTH = 5000;

/** Excel's first line "sep=;", which it does not show as a row. */
const SEPARATOR_DECLARATION = /^"?sep=([,;\t])"?[,;\t ]*\n/i;
const UNSPACED_SEMICOLON = /;(?!\s)/;
const LINE_WITH_OPENING_QUOTE = /^"/m;

export function removeSeparatorDeclaration(text: string): string {
	return text.replace(SEPARATOR_DECLARATION, "");
}

function findDeclaredSeparator(text: string): ColumnSeparator | undefined {
	const delimiter = SEPARATOR_DECLARATION.exec(text)?.[1];
	return COLUMN_SEPARATORS.find((separator) => DELIMITERS[separator] === delimiter);
}

function hasSeveralCells(row: TableRow): boolean {
	return row.cells.length > 1;
}

function findMultiColumnHeader(rows: readonly TableRow[]): TableRow | undefined {
	const header = findHeaderRow(rows);
	if (!header || !hasSeveralCells(header)) return undefined;

	// Rules out a title such as "Name, rank, number" in a plain list.
	const kinds = listHeaderKinds(header);
	const namesBothColumns = kinds.includes("theme") && kinds.includes("category");
	const isTable =
		namesBothColumns || hasMajority(rows.slice(rows.indexOf(header) + 1), hasSeveralCells);
	return isTable ? header : undefined;
}

/** Returns the separator of the topmost header, since a cell further down may resemble one. */
function findHeaderSeparator(samples: readonly Sample[]): ColumnSeparator | undefined {
	const headers = samples.flatMap(({ separator, rows }) => {
		const header = findMultiColumnHeader(rows);
		return header ? [{ separator, rowNumber: header.rowNumber }] : [];
	});
	return headers.sort((first, second) => first.rowNumber - second.rowNumber)[0]?.separator;
}

/** A tab that indents a line or follows its list marker does not separate columns. */
function hasColumnTab(line: string): boolean {
	return removeListMarker(line.trimStart()).includes("\t");
}

function hasTabColumns(text: string): boolean {
	const lines = text.split("\n").filter((line) => line.trim() !== "");
	if (!lines.some((line) => hasColumnTab(line.trimEnd()))) return false;
	return hasMajority(lines, hasColumnTab) || !isMarkedList(lines);
}

/** A semicolon in a title has a space after it, and few titles of a list have one. */
function hasSemicolonColumns({ separator, rows }: Sample): boolean {
	if (separator !== "semicolon" || isMarkedList(rows.map((row) => row.text))) return false;
	return (
		(rows.length > 1 && hasMajority(rows, (row) => UNSPACED_SEMICOLON.test(row.text))) ||
		(rows.length > 2 && rows.every(hasSeveralCells))
	);
}

/**
 * A one-column CSV file without a header differs from a plain list only by its quoting. It has
 * quotes exactly where a CSV writer puts them: around `"Yes, and"`, but not around `"To be"`.
 */
function hasOnlyCsvQuotes(text: string, separator: ColumnSeparator): boolean {
	if (!LINE_WITH_OPENING_QUOTE.test(text)) return false;
	const config = { delimiter: DELIMITERS[separator] };
	return parseTableRows(text, separator)
		.filter((row) => row.text.includes('"'))
		.every((row) => Papa.unparse(Papa.parse(row.text, config).data, config) === row.text);
}

/** Read as plain lines, such a table would keep its header, trailing commas or quotes as text. */
function isSingleColumnTable(text: string, { separator, rows }: Sample): boolean {
	const hasHeader = findHeaderRow(rows) && !isMarkedList(rows.slice(1).map((row) => row.text));
	const hasEmptyColumns = separator === "comma" && rows.length > 1 && rows.every(hasSeveralCells);
	if (!hasHeader && !hasEmptyColumns && !hasOnlyCsvQuotes(text, separator)) return false;
	return parseTableRows(text, separator).every(
		(row) => row.cells[0] !== "" && countFilledCells(row) === 1,
	);
}

/** Papa Parse's own detection is not used: it splits a plain list at the commas of its titles. */
export function detectSeparator(text: string): Separator {
	const samples = COLUMN_SEPARATORS.map((separator) => ({
		separator,
		rows: parseTableRows(text.slice(0, SAMPLE_LENGTH), separator),
	}));
	const explicitSeparator = findDeclaredSeparator(text) ?? findHeaderSeparator(samples);
	if (explicitSeparator) return explicitSeparator;
	if (hasTabColumns(text)) return "tab";
	if (samples.some(hasSemicolonColumns)) return "semicolon";
	return samples.find((sample) => isSingleColumnTable(text, sample))?.separator ?? "none";
}
