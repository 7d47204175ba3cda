import { MAX_COUNT } from "@/models/limits";
import { parseNatureHeading, parsePeriodHeading } from "../cells/headings";
import { countFilledCells, type GridRow, type ImportKind } from "../grid/grid";
import { isCardValue } from "./column-predicates";
import { getHeaderLabel, type HeaderLabel } from "./header-labels";

const MAX_TITLE_ROW_COUNT = 3;
const HEADER_SEARCH_ROW_COUNT = 20;
const SAMPLE_ROW_COUNT = 200;
const SHORT_LABEL = /^\S*( \S+)?$/;

/** One of these labels alone makes a header of the first row. */
const MAIN_LABELS: Record<ImportKind, HeaderLabel[]> = {
	themes: ["theme"],
	cards: ["theme"],
	roster: ["name", "firstName", "players"],
};

export function listLabels(row: GridRow): HeaderLabel[] {
	return row.cells.slice(0, MAX_COUNT.importColumns).flatMap((cell) => getHeaderLabel(cell) ?? []);
}

/** Returns true when `row` has the shape of a title: one filled cell, at the top. */
export function isTitleRow(row: GridRow, rowIndex: number): boolean {
	return rowIndex < MAX_TITLE_ROW_COUNT && countFilledCells(row) === 1;
}

/** Returns the number of title rows that a blank row separates from consecutive rows below. */
export function countSeparatedTitleRows(rows: readonly GridRow[]): number {
	const followsBlankRow = (rowIndex: number): boolean =>
		rows[rowIndex]?.rowNumber !== (rows[rowIndex - 1]?.rowNumber ?? 0) + 1;
	const rowCount = rows.findIndex((_row, rowIndex) => rowIndex > 0 && followsBlankRow(rowIndex));
	const isSeparated = rowCount > 0 && !followsBlankRow(rowCount + 1);
	return isSeparated && rows.slice(0, rowCount).every(isTitleRow) ? rowCount : 0;
}

/** Returns the first row of several cells, if only titles are above it. */
export function findFirstWideRow(rows: readonly GridRow[]): GridRow | undefined {
	const row = rows.find((candidate, rowIndex) => !isTitleRow(candidate, rowIndex));
	return row && countFilledCells(row) > 1 ? row : undefined;
}

/** Two labels, one of them for the theme or the category, are a header at any position. */
function isCertainHeader(row: GridRow): boolean {
	const labels = listLabels(row);
	return labels.length > 1 && (labels.includes("theme") || labels.includes("category"));
}

/** With fewer labels `row` may be data, as in "Title<tab>Sung", so none of its cells may recur. */
function isLikelyHeader(row: GridRow, rows: readonly GridRow[], kind: ImportKind): boolean {
	const labels = listLabels(row);
	const natures = new Set(row.cells.map(parseNatureHeading));
	const hasLabels =
		(natures.has("mixed") && natures.has("compared")) ||
		(labels.length > 1 && !row.cells.some(isCardValue)) ||
		labels.some((label) => MAIN_LABELS[kind].includes(label)) ||
		((labels.includes("category") || labels.includes("text")) && countFilledCells(row) > 1);
	const sharesCell = (otherRow: GridRow): boolean =>
		otherRow.cells.some((cell, columnIndex) => cell !== "" && cell === row.cells[columnIndex]);
	const hasRepeatedCell = rows.some(
		(other) => other !== row && sharesCell(other) && listLabels(other).length === 0,
	);
	return hasLabels && !hasRepeatedCell;
}

/** Returns the header row of `rows`, if its labels show it to be one. */
export function findLabelledHeader(
	rows: readonly GridRow[],
	kind: ImportKind,
): GridRow | undefined {
	const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
	// In a single column, only the blank row under a title distinguishes it from a theme.
	const firstRows = [rows[0], rows[countSeparatedTitleRows(sampleRows)], findFirstWideRow(rows)];
	return (
		rows.slice(0, HEADER_SEARCH_ROW_COUNT).find(isCertainHeader) ??
		firstRows.find((row) => row && isLikelyHeader(row, sampleRows, kind))
	);
}

/** Returns the first row when it has only short labels, above a column of numbers, natures or durations. */
export function findUnlabelledHeader(rows: readonly GridRow[]): GridRow | undefined {
	const row = findFirstWideRow(rows);
	if (!row?.cells.every((cell) => SHORT_LABEL.test(cell) && !isCardValue(cell))) return undefined;
	const rowsBelow = rows.slice(rows.indexOf(row) + 1, SAMPLE_ROW_COUNT);
	const isAboveValues = row.cells.some((cell, columnIndex) => {
		const values = rowsBelow.flatMap(({ cells }) => cells[columnIndex] || []);
		return cell !== "" && values.length > 1 && values.every(isCardValue);
	});
	return isAboveValues ? row : undefined;
}

/** The header of each period may start with its name: "Period 1", then "Period 2". */
function isSameLabel(first: string, second = ""): boolean {
	return (
		first.toLowerCase() === second.toLowerCase() ||
		(parsePeriodHeading(first) !== null && parsePeriodHeading(second) !== null)
	);
}

/** Quoting must match too: export quotes a theme "Theme" of category "Category", but no header. */
export function isRepeatedHeader(row: GridRow, header: GridRow): boolean {
	return (
		row.text.includes('"') === header.text.includes('"') &&
		header.cells.every((cell, columnIndex) => isSameLabel(cell, row.cells[columnIndex]))
	);
}
