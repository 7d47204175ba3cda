import Papa from "papaparse";
import { type ParsedRow, refuseRow } from "./collect-themes";
import { removeFormulaEscape } from "./formula-escape";
import { countSeparatedTitleRows, findHeaderRow, isRepeatedHeader, isTitleRow } from "./header-row";
import { hasMajority } from "./majority";
import { isSectionHeading } from "./section-headings";
import { type ColumnSelection, selectColumns, type TableColumn } from "./select-columns";
import {
	type ColumnSeparator,
	countFilledCells,
	DELIMITERS,
	parseTableRows,
	type Table,
	type TableRow,
} from "./table-rows";

interface ParsedTable {
	rows: ParsedRow[];
	columns: TableColumn[];
	selection: ColumnSelection;
}

const UNCLOSED_QUOTE = /^"[^"]*$/;

function getTableStartIndex(rows: readonly TableRow[], header: TableRow | undefined): number {
	if (header) return rows.indexOf(header);
	const hasSeveralColumns = hasMajority(rows.slice(1), (row) => countFilledCells(row) > 1);
	return hasSeveralColumns ? countSeparatedTitleRows(rows) : 0;
}

/** Returns the columns up to the last one that has a header or a value. */
function listColumns(header: TableRow | undefined, dataRows: readonly TableRow[]): TableColumn[] {
	const rows = header ? [header, ...dataRows] : dataRows;
	const columnCount = rows
		.flatMap((row) => row.cells.map((cell, index) => (cell === "" ? 0 : index + 1)))
		.reduce((maximum, columnNumber) => Math.max(maximum, columnNumber), 0);
	return Array.from({ length: columnCount }, (_value, index) => ({
		index,
		header: header?.cells[index] || null,
		values: dataRows.map((row) => row.cells[index] ?? "").filter((cell) => cell !== ""),
	}));
}

/** A lone opening quote that the row escapes as valid CSV, as export does, is part of the text. */
function hasUnclosedQuote({ cells, text }: TableRow): boolean {
	return cells.some((cell) => UNCLOSED_QUOTE.test(cell) && !text.includes(Papa.unparse([[cell]])));
}

/** Returns true when an unquoted delimiter in a title has shifted the cells of `row`. */
function hasExtraCells(row: TableRow, expectedCellCount: number, delimiter: string): boolean {
	// No title contains a tab, and a first row of one cell does not give the width of the table.
	if (delimiter === DELIMITERS.tab || expectedCellCount === 1) return false;
	// An empty extra cell is a trailing delimiter in "Fog,Sung," but a shift in "Yes, and,".
	const hasSpacedDelimiter = row.text.trim().includes(`${delimiter} `);
	return row.cells.slice(expectedCellCount).some((cell) => cell !== "" || hasSpacedDelimiter);
}

/** A quoted row is a theme, so that an exported "Mixtes" imports back. */
function isSectionRow(row: TableRow): boolean {
	return countFilledCells(row) === 1 && !row.text.includes('"') && isSectionHeading(row.text);
}

function parseDataRow(row: TableRow, selection: ColumnSelection): ParsedRow {
	const { themeColumnIndex, categoryColumnIndex } = selection;
	const themeCell = row.cells[themeColumnIndex];
	if (!themeCell || isSectionRow(row)) return refuseRow(row, "missing_theme");

	const categoryCell = categoryColumnIndex === null ? null : row.cells[categoryColumnIndex];
	return {
		rowNumber: row.rowNumber,
		text: removeFormulaEscape(themeCell),
		categoryName: categoryCell ? removeFormulaEscape(categoryCell) : null,
	};
}

export function readDelimitedTable(text: string, separator: ColumnSeparator): Table {
	const rows = parseTableRows(text, separator);
	return { rows, header: findHeaderRow(rows), delimiter: DELIMITERS[separator] };
}

export function parseTable(table: Table, choice: Partial<ColumnSelection>): ParsedTable {
	const { rows: tableRows, header, delimiter } = table;
	const startIndex = getTableStartIndex(tableRows, header);
	const dataRows = tableRows
		.slice(startIndex)
		.filter((row) => !header || !isRepeatedHeader(row, header));
	const columns = listColumns(header, dataRows);
	const selection = selectColumns(columns, choice);

	// Without a header a title may be a theme that lacks a category, so it is reported.
	const rowsAboveTable = tableRows
		.slice(0, startIndex)
		.filter((row, rowIndex) => !header || !isTitleRow(row, rowIndex))
		.map((row) => refuseRow(row, "above_table"));
	const firstRow = header ?? dataRows.find((row) => row.cells.length > 0);
	const expectedCellCount = firstRow?.cells.length ?? 0;
	const parsedRows = dataRows.map((row) => {
		if (hasUnclosedQuote(row)) return refuseRow(row, "unclosed_quote");
		if (hasExtraCells(row, expectedCellCount, delimiter)) return refuseRow(row, "extra_cells");
		return parseDataRow(row, selection);
	});
	return { rows: [...rowsAboveTable, ...parsedRows], columns, selection };
}
