import { type ParsedRow, refuseRow } from "./collect-themes";
import { removeFormulaEscape } from "./formula-escape";
import { countSeparatedTitleRows, findHeaderRow, isRepeatedHeader, isTitleRow } from "./header-row";
import { hasMajority } from "./majority";
import { type ColumnSelection, selectColumns, type TableColumn } from "./select-columns";
import {
	type ColumnSeparator,
	countFilledCells,
	DELIMITERS,
	parseTableRows,
	type TableRow,
} from "./table-rows";

interface ParsedTable {
	rows: ParsedRow[];
	columns: TableColumn[];
	selection: ColumnSelection;
}

function getTableStartIndex(rows: readonly TableRow[], header: TableRow | undefined): number {
	if (header) return rows.indexOf(header);
	const hasSeveralColumns = hasMajority(rows.slice(1), (row) => countFilledCells(row) > 1);
	return hasSeveralColumns ? countSeparatedTitleRows(rows) : 0;
}

/** Returns the columns up to the last one that has a header or a value. */
function listColumns(header: TableRow | undefined, dataRows: readonly TableRow[]): TableColumn[] {
	const columns: TableColumn[] = [];
	for (const row of header ? [header, ...dataRows] : dataRows) {
		row.cells.forEach((cell, index) => {
			if (cell === "") return;
			columns[index] ??= { index, header: null, values: [] };
			if (row === header) columns[index].header = cell;
			else columns[index].values.push(cell);
		});
	}
	return Array.from(columns, (column, index) => column ?? { index, header: null, values: [] });
}

/** Returns true when an unquoted comma or semicolon in a title has shifted the cells of `row`. */
function hasExtraCells(
	row: TableRow,
	expectedCellCount: number,
	separator: ColumnSeparator,
): boolean {
	if (separator === "tab" || expectedCellCount === 1) return false;
	const hasSpacedDelimiter = row.text.trim().includes(`${DELIMITERS[separator]} `);
	return row.cells.slice(expectedCellCount).some((cell) => cell !== "" || hasSpacedDelimiter);
}

function parseDataRow(row: TableRow, selection: ColumnSelection): ParsedRow {
	const { themeColumnIndex, categoryColumnIndex } = selection;
	const themeCell = row.cells[themeColumnIndex];
	if (!themeCell) return refuseRow(row, "missing_theme");

	const categoryCell = categoryColumnIndex === null ? null : row.cells[categoryColumnIndex];
	return {
		rowNumber: row.rowNumber,
		text: removeFormulaEscape(themeCell),
		categoryName: categoryCell ? removeFormulaEscape(categoryCell) : null,
	};
}

export function parseTable(
	text: string,
	separator: ColumnSeparator,
	choice: Partial<ColumnSelection>,
): ParsedTable {
	const tableRows = parseTableRows(text, separator);
	const header = findHeaderRow(tableRows);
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
	const expectedCellCount = tableRows[startIndex]?.cells.length ?? 0;
	const parsedRows = dataRows.map((row) => {
		if (row.hasUnclosedQuote) return refuseRow(row, "unclosed_quote");
		if (hasExtraCells(row, expectedCellCount, separator)) return refuseRow(row, "extra_cells");
		return parseDataRow(row, selection);
	});
	return { rows: [...rowsAboveTable, ...parsedRows], columns, selection };
}
