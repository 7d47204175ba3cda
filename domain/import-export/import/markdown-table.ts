import { collapseWhitespace } from "@/domain/text";
import { type ContentLine, listContentLines } from "./content-lines";
import { findHeaderRow } from "./header-row";
import { hasMajority } from "./majority";
import type { Table, TableRow } from "./table-rows";

const PIPE = "|";
/** The line under the header: "|---|:-:|". */
const HEADER_RULE = /^(?=.*\|)(?=.*-)[\s|:-]+$/;
const EMPTY_ROW_OR_RULE = /^[\s|:-]+$/;
const OUTER_PIPES = /^\||\|$/g;
const UNESCAPED_PIPE = /(?<!\\)\|/;
const LINE_BREAK_TAG = /<br ?\/?>/gi;
const BOLD_TEXT = /\*\*([^*]+)\*\*/g;

function parseCell(markdown: string): string {
	return collapseWhitespace(
		markdown.replaceAll("\\|", PIPE).replace(LINE_BREAK_TAG, " ").replace(BOLD_TEXT, "$1"),
	);
}

/** A line of prose around the table has no cells, so it is reported and not imported. */
function parseRow(line: ContentLine): TableRow {
	if (!line.text.includes(PIPE)) return { ...line, cells: [] };
	return {
		...line,
		cells: line.text.replace(OUTER_PIPES, "").split(UNESCAPED_PIPE).map(parseCell),
	};
}

/** Returns the first row of each table when a rule is under it, whatever its labels. */
function listHeaders(rows: readonly TableRow[]): TableRow[] {
	const pipeRows = rows.filter((row) => row.cells.length > 0);
	const textsByRowNumber = new Map(pipeRows.map((row) => [row.rowNumber, row.text]));
	return pipeRows.filter(
		({ rowNumber }) =>
			!textsByRowNumber.has(rowNumber - 1) &&
			HEADER_RULE.test(textsByRowNumber.get(rowNumber + 1) ?? ""),
	);
}

/** Returns null when `text` has no Markdown table. Several tables are read under the first header. */
export function readMarkdownTable(text: string): Table | null {
	if (!text.includes(PIPE)) return null;

	const allRows = listContentLines(text).map(parseRow);
	const headers = listHeaders(allRows);
	const isTable = headers.length > 0 || hasMajority(allRows, (row) => row.text.startsWith(PIPE));
	if (!isTable) return null;

	const laterHeaders = new Set(headers.slice(1));
	const rows = allRows.filter((row) => !EMPTY_ROW_OR_RULE.test(row.text) && !laterHeaders.has(row));
	const header = rows.find((row) => row === headers[0]) ?? findHeaderRow(rows);
	return { rows, header, delimiter: PIPE };
}
