import { collapseWhitespace } from "@/domain/text";
import { MAX_COUNT } from "@/models/limits";
import { isSectionHeading, parsePeriodHeading } from "../cells/headings";
import {
	countFilledCells,
	DELIMITERS,
	type Exclusion,
	type Grid,
	type GridRow,
	type ImportKind,
	listDataRows,
	type Separator,
} from "../grid/grid";
import { readText } from "../grid/read-text";
import { hasMajority } from "../majority";
import type { ColumnRoles } from "./column-roles";
import { guessRoles } from "./guess-roles";
import {
	countSeparatedTitleRows,
	findFirstWideRow,
	findLabelledHeader,
	findUnlabelledHeader,
	isRepeatedHeader,
	isTitleRow,
	listLabels,
} from "./header-row";
import type { ImportReport, Table } from "./table";

/** Pasted text, a decoded file, or the sheets of a workbook. */
export type ImportSource = string | Grid[];

/** The user's choices in the preview. An undefined option is detected. */
export interface TableOptions {
	sheetIndex?: number;
	separator?: Separator;
	hasHeader?: boolean;
	roles?: ColumnRoles;
}

const EMPTY_GRID: Grid = { rows: [], separator: "none" };
const QUOTED_FIRST_CELL = /^[\s,;]*"/;

function detectHeader(grid: Grid, kind: ImportKind): GridRow | undefined {
	if (grid.labels || grid.separator === "none") return undefined;
	const rows = listDataRows(grid.rows);
	return grid.header ?? findLabelledHeader(rows, kind) ?? findUnlabelledHeader(rows);
}

/** A workbook often starts with instructions, which have no header, or with its categories. */
function detectSheetIndex(grids: readonly Grid[], kind: ImportKind): number {
	if (grids.length < 2) return 0;
	const headers = grids.map((grid) => detectHeader(grid, kind));
	const themesIndex = headers.findIndex((header) => header && listLabels(header).includes("theme"));
	if (kind !== "roster" && themesIndex !== -1) return themesIndex;
	return Math.max(0, headers.findIndex(Boolean));
}

function selectHeader(grid: Grid, kind: ImportKind, hasHeader?: boolean): GridRow | undefined {
	if (grid.labels || hasHeader === false) return undefined;
	const rows = listDataRows(grid.rows);
	return detectHeader(grid, kind) ?? (hasHeader ? (findFirstWideRow(rows) ?? rows[0]) : undefined);
}

/** Returns true when an unquoted delimiter in a title has shifted the cells of `row`. */
function hasExtraCells(row: GridRow, cellCount: number, separator: Grid["separator"]): boolean {
	// A first row of one cell does not give the width of the table.
	if (cellCount === 1 || separator === null) return false;
	if (separator === "none" || separator === "tab" || separator === "label") return false;
	// An empty extra cell is a trailing delimiter in "Fog,Sung," but a shift in "Yes, and,".
	const hasSpacedDelimiter =
		separator !== "punctuation" && row.text.trim().includes(`${DELIMITERS[separator]} `);
	return row.cells.slice(cellCount).some((cell) => cell !== "" || hasSpacedDelimiter);
}

/** A quoted row is data, so that an exported "Mixtes" imports back. */
function isHeadingRow(row: GridRow): boolean {
	return (
		countFilledCells(row) === 1 && !QUOTED_FIRST_CELL.test(row.text) && isSectionHeading(row.text)
	);
}

function isPeriodHeadingRow(row: GridRow): boolean {
	return countFilledCells(row) === 1 && parsePeriodHeading(row.cells.join("")) !== null;
}

/** Sets `exclusion` on the header, the rows above the table, headings and shifted rows. */
function excludeRows(grid: Grid, header: GridRow | undefined, kind: ImportKind): GridRow[] {
	const rows = listDataRows(grid.rows);
	const isWide = !grid.labels && hasMajority(rows.slice(1), (row) => countFilledCells(row) > 1);
	const firstRow = header ?? rows[isWide ? countSeparatedTitleRows(rows) : 0];

	function getExclusion(row: GridRow): Exclusion | undefined {
		if (!firstRow || (row.exclusion && row.exclusion !== "missing_theme")) return row.exclusion;
		if (row.rowNumber < firstRow.rowNumber) {
			// Without a header a title may be a theme that lacks a category, so it is refused.
			const isTitle = header && !row.exclusion && isTitleRow(row, rows.indexOf(row));
			return isTitle ? "skipped" : "above_table";
		}
		if (row.exclusion) return row.exclusion;
		if (header && isRepeatedHeader(row, header)) return "skipped";
		if (kind === "cards" && isPeriodHeadingRow(row)) return "skipped";
		if (hasExtraCells(row, firstRow.cells.length, grid.separator)) return "extra_cells";
		return isHeadingRow(row) ? "missing_theme" : undefined;
	}
	return grid.rows.map((row) => ({ ...row, exclusion: getExclusion(row) }));
}

/** Returns the number of cells up to the last one that is filled. */
function measureWidth(cells: readonly string[]): number {
	return cells.reduce((width, cell, index) => (cell === "" ? width : index + 1), 0);
}

/** Reads `source` as rows of cells, and gives each column a role. No row is reported yet. */
export function createReport(
	source: ImportSource,
	kind: ImportKind,
	options: TableOptions,
): ImportReport {
	const grids = typeof source === "string" ? readText(source, kind, options.separator) : source;
	if (typeof grids === "string") return { ...createReport([], kind, {}), error: grids };

	const sheetIndex = options.sheetIndex ?? detectSheetIndex(grids, kind);
	const grid = grids[sheetIndex] ?? EMPTY_GRID;
	const header = selectHeader(grid, kind, options.hasHeader);
	const labels = grid.labels ?? header?.cells ?? [];
	const rows = excludeRows(grid, header, kind);
	const dataRows = listDataRows(rows);

	const columnCount = dataRows.reduce(
		(width, row) => Math.max(width, measureWidth(row.cells)),
		measureWidth(labels),
	);
	if (columnCount > MAX_COUNT.importColumns)
		return { ...createReport([], kind, {}), error: "too_wide" };
	const columns = Array.from({ length: columnCount }, (_value, index) => ({
		header: collapseWhitespace(labels[index] ?? ""),
		values: dataRows.map((row) => row.cells[index] ?? "").filter(Boolean),
	}));
	const table: Table = {
		rows,
		separator: grid.separator,
		owner: grid.owner,
		sheetNames: grids.map(({ sheetName = "" }) => sheetName),
		sheetIndex,
		hasHeader: grid.labels ? null : header !== undefined,
		headers: columns.map((column) => column.header),
		roles: options.roles ?? guessRoles(columns, kind),
	};
	return { table, skippedRows: [], refusedRows: [], error: null };
}
