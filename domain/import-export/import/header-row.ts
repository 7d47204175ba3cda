import { getHeaderKind, type HeaderKind } from "./header-labels";
import { countFilledCells, type TableRow } from "./table-rows";

const MAX_TITLE_ROW_COUNT = 3;
const HEADER_SEARCH_ROW_COUNT = 20;

export function listHeaderKinds(row: TableRow): HeaderKind[] {
	return row.cells.flatMap((cell) => getHeaderKind(cell) ?? []);
}

/** Returns true when `row` has the shape of a title: one filled cell, at the top. */
export function isTitleRow(row: TableRow, rowIndex: number): boolean {
	return rowIndex < MAX_TITLE_ROW_COUNT && countFilledCells(row) === 1;
}

/** Returns the number of title rows that a blank row separates from consecutive rows below. */
export function countSeparatedTitleRows(rows: readonly TableRow[]): number {
	const followsBlankRow = (rowIndex: number): boolean =>
		rows[rowIndex]?.rowNumber !== (rows[rowIndex - 1]?.rowNumber ?? 0) + 1;
	const rowCount = rows.findIndex((_row, rowIndex) => rowIndex > 0 && followsBlankRow(rowIndex));
	const isSeparated = rowCount > 0 && !followsBlankRow(rowCount + 1);
	return isSeparated && rows.slice(0, rowCount).every(isTitleRow) ? rowCount : 0;
}

function isFirstTableRow(row: TableRow, rowIndex: number, rows: readonly TableRow[]): boolean {
	if (countFilledCells(row) > 1) return rows.slice(0, rowIndex).every(isTitleRow);
	// In a single column, only the blank row under a title distinguishes it from a theme.
	return rowIndex === 0 || rowIndex === countSeparatedTitleRows(rows);
}

/** Returns true when a cell of `row` recurs in its column in a row without header words. */
function hasDataValue(row: TableRow, rows: readonly TableRow[]): boolean {
	return rows.some(
		(otherRow) =>
			otherRow.cells.some((cell, columnIndex) => cell !== "" && cell === row.cells[columnIndex]) &&
			listHeaderKinds(otherRow).length === 0,
	);
}

/** Two labels, one of them for the theme or the category, are a header at any position. */
function isCertainHeader(row: TableRow): boolean {
	const kinds = listHeaderKinds(row);
	return kinds.length > 1 && (kinds.includes("theme") || kinds.includes("category"));
}

/** With fewer header words `row` may be a theme, as in "Title<tab>Sung" or "Time<tab>Nature". */
function isLikelyHeader(row: TableRow, rowIndex: number, rows: readonly TableRow[]): boolean {
	const kinds = listHeaderKinds(row);
	const hasHeaderWords =
		kinds.length > 1 ||
		kinds.includes("theme") ||
		(kinds.includes("category") && countFilledCells(row) > 1);
	return hasHeaderWords && isFirstTableRow(row, rowIndex, rows) && !hasDataValue(row, rows);
}

export function findHeaderRow(rows: readonly TableRow[]): TableRow | undefined {
	const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
	return (
		topRows.find(isCertainHeader) ??
		topRows.find((row, rowIndex) => isLikelyHeader(row, rowIndex, rows))
	);
}

/** Quoting must match too: export quotes a theme "Theme" of category "Category", but no header. */
export function isRepeatedHeader(row: TableRow, header: TableRow): boolean {
	return (
		row.text.includes('"') === header.text.includes('"') &&
		header.cells.every(
			(cell, columnIndex) => cell.toLowerCase() === (row.cells[columnIndex] ?? "").toLowerCase(),
		)
	);
}
