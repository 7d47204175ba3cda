import Papa from "papaparse";
import { isHeading } from "../cells/headings";
import { hasMajority } from "../majority";
import { isCardValue } from "../table/column-predicates";
import { findLabelledHeader, listLabels } from "../table/header-row";
import {
	countFilledCells,
	DELIMITERS,
	type GridRow,
	type ImportKind,
	listDataRows,
	type Separator,
} from "./grid";
import { isMarkedList, removeListMarker } from "./list-markers";
import { hasBlocks } from "./split-blocks";
import { splitCsv } from "./split-csv";
import { isMarkdownTable, listLines, splitAtPipes } from "./split-lines";
import { splitMonPacingText } from "./split-monpacing";
import { hasDashColumns, isCardField, splitAtPunctuation } from "./split-punctuation";

/** Ordered from the least to the most likely to occur in a title. */
const CSV_SEPARATORS = ["tab", "semicolon", "comma"] as const;
const TYPED_SEPARATORS = ["pipe", "punctuation"] as const;
const SAMPLE_LENGTH = 10_000;
const UNSPACED_SEMICOLON = /;(?!\s)/;
/** Excludes a line of quoted items, which may end with a comma. */
const UNSPACED_COMMA = /^(?!.*["”»], ).*,(?!\s)/;

/** Excel's first line "sep=;", which it does not show as a row. */
export const SEPARATOR_DECLARATION = /^"?sep=([,;\t])"?[,;\t ]*\n/i;

/** The first rows of the text, as one separator splits them. */
interface Sample {
	separator: (typeof CSV_SEPARATORS)[number];
	rows: GridRow[];
	header: GridRow | undefined;
}

function hasSeveralCells(row: GridRow): boolean {
	return row.cells.length > 1;
}

/** Rules out a title such as "Name, rank, number" above a plain list. */
function hasMultiColumnHeader({ rows, header }: Pick<Sample, "rows" | "header">): boolean {
	if (!header || !hasSeveralCells(header)) return false;
	const labels = listLabels(header);
	const isCertain = labels.includes("theme") && (labels.includes("category") || labels.length > 2);
	return isCertain || hasMajority(rows.slice(rows.indexOf(header) + 1), hasSeveralCells);
}

/** A tab that indents a line or follows its list marker does not separate columns. */
function hasColumnTab(line: string): boolean {
	return removeListMarker(line.trim()).includes("\t");
}

/** Returns true when most rows have the separator. In a title, a space follows it. */
function hasColumns({ separator, rows: allRows }: Sample): boolean {
	const rows = allRows.filter(({ text }) => !isHeading(text));
	const lines = rows.map((row) => row.text);
	if (separator === "tab") return hasMajority(rows, hasSeveralCells) && lines.some(hasColumnTab);
	if (rows.length < 2 || isMarkedList(lines)) return false;
	if (separator === "comma") {
		return rows.every((row) => hasSeveralCells(row) && UNSPACED_COMMA.test(row.text));
	}
	const isUnspaced = hasMajority(lines, (line) => UNSPACED_SEMICOLON.test(line));
	return isUnspaced || (rows.length > 2 && rows.every(hasSeveralCells));
}

/** Typed rows have a tab only when they have a second cell. */
function hasSomeTabs(lines: readonly string[]): boolean {
	return lines.some(hasColumnTab) && !isMarkedList(lines);
}

/** Read as a list, a one-column table would keep its header or its CSV quotes as text. */
function isSingleColumnTable(text: string, { separator, rows, header }: Sample): boolean {
	const hasHeader = header && !isMarkedList(rows.slice(1).map((row) => row.text));
	if (!hasHeader && !/^"/m.test(text)) return false;

	const config = { delimiter: DELIMITERS[separator] };
	// A CSV writer puts quotes around "Yes, and", but not around "To be".
	const isAsWritten = (row: GridRow): boolean =>
		!row.text.includes('"') || Papa.unparse(Papa.parse(row.text, config).data, config) === row.text;
	const isSingleCell = (row: GridRow): boolean =>
		row.cells[0] !== "" && countFilledCells(row) === 1 && (hasHeader || isAsWritten(row));
	return rows.every(isSingleCell) && splitCsv(text, config.delimiter).every(isSingleCell);
}

/** Returns the separator of a Markdown table, of MonPacing's text, or of cards typed in a note. */
function findLineSeparator(text: string, kind: ImportKind): Separator | undefined {
	const lines = listDataRows(listLines(text));
	if (isMarkdownTable(lines)) return "pipe";
	if (splitMonPacingText(text)) return "punctuation";
	if (kind !== "cards") return undefined;
	if (hasMajority(lines, (line) => line.text.split("|").length > 2)) return "pipe";
	return hasDashColumns(lines.map((line) => line.text)) ? "punctuation" : undefined;
}

/** Titles have punctuation too, so it separates columns only under a header or in a list of cards. */
function hasTypedColumns(
	text: string,
	separator: (typeof TYPED_SEPARATORS)[number],
	kind: ImportKind,
): boolean {
	const grid = separator === "pipe" ? splitAtPipes(text) : splitAtPunctuation(text);
	const rows = grid.rows.filter((row) => row.exclusion !== "skipped" && !isHeading(row.text));
	const header = findLabelledHeader(rows, kind);
	if (header && listLabels(header).length > 1 && hasMultiColumnHeader({ rows, header }))
		return true;
	const splitRows = rows.filter((row) => countFilledCells(row) > 1);
	return (
		kind === "cards" &&
		hasMajority(rows, (row) => hasSeveralCells(row) && row.cells.some(isCardField)) &&
		splitRows.every((row) => row.cells.some(isCardValue))
	);
}

/** Papa Parse's own detection is not used: it splits a plain list at the commas of its titles. */
export function detectSeparator(text: string, kind: ImportKind): Separator {
	const declaredDelimiter = SEPARATOR_DECLARATION.exec(text)?.[1];
	const declaredSeparator = CSV_SEPARATORS.find((name) => DELIMITERS[name] === declaredDelimiter);
	if (declaredSeparator) return declaredSeparator;

	const sampleEndIndex = text.indexOf("\n", SAMPLE_LENGTH);
	const sampleText = sampleEndIndex === -1 ? text : text.slice(0, sampleEndIndex);
	const samples = CSV_SEPARATORS.map((separator): Sample => {
		const rows = listDataRows(splitCsv(sampleText, DELIMITERS[separator]));
		return { separator, rows, header: findLabelledHeader(rows, kind) };
	});
	// The topmost header decides, since a cell further down may resemble one.
	const [headedSample] = samples
		.filter(hasMultiColumnHeader)
		.sort((first, second) => (first.header?.rowNumber ?? 0) - (second.header?.rowNumber ?? 0));
	if (headedSample) return headedSample.separator;

	const csvSeparator = samples.find(hasColumns)?.separator;
	if (!csvSeparator && kind !== "roster" && hasBlocks(sampleText)) return "label";
	return (
		findLineSeparator(sampleText, kind) ??
		csvSeparator ??
		(hasSomeTabs(text.split("\n").filter(Boolean)) ? "tab" : undefined) ??
		TYPED_SEPARATORS.find((separator) => hasTypedColumns(sampleText, separator, kind)) ??
		samples.find((sample) => isSingleColumnTable(text, sample))?.separator ??
		"none"
	);
}
