import { collapseWhitespace } from "@/domain/text";
import { type DurationFormat, detectDurationFormat } from "../cells/parse-durations";
import {
	type Exclusion,
	type Grid,
	type GridError,
	type GridRow,
	listDataRows,
	type RefusalReason,
} from "../grid/grid";
import type { ColumnRole, ColumnRoles } from "./column-roles";

/** A grid whose columns have roles, and whose rows without data have an `exclusion`. */
export interface Table extends Pick<Grid, "rows" | "separator" | "owner"> {
	sheetNames: string[];
	sheetIndex: number;
	/** null when the format names the columns itself. */
	hasHeader: boolean | null;
	/** One for each column; empty without a header. */
	headers: string[];
	roles: ColumnRoles;
}

interface ListedRow {
	rowNumber: number;
	text: string;
}

/** What every import reports beside the values that it read. */
export interface ImportReport {
	table: Table;
	skippedRows: ListedRow[];
	refusedRows: (ListedRow & { reason: RefusalReason })[];
	/** Set when the whole input is refused. */
	error: GridError | null;
}

/** Returns the cell of `row` in the column that has `role`, or the empty string. */
export function getCell(table: Table, row: GridRow, role: ColumnRole): string {
	return row.cells[table.roles.indexOf(role)] ?? "";
}

/** Returns the filled cells of `row` in every column that has `role`, each with its header. */
export function listCells(
	table: Table,
	row: GridRow,
	role: ColumnRole,
): { cell: string; header: string }[] {
	return table.roles.flatMap((columnRole, index) => {
		const cell = row.cells[index];
		return columnRole === role && cell ? [{ cell, header: table.headers[index] ?? "" }] : [];
	});
}

/** Infers the duration format of the column that has `role` from its cells in `rows`. */
export function getDurationFormat(
	table: Table,
	rows: readonly GridRow[],
	role: ColumnRole,
): DurationFormat {
	const header = table.headers[table.roles.indexOf(role)] ?? "";
	const cells = listDataRows(rows).map((row) => getCell(table, row, role));
	return detectDurationFormat(header, cells);
}

/** Adds `row` to the skipped or the refused rows of `report`. */
export function reportRow(report: ImportReport, row: ListedRow, exclusion: Exclusion): void {
	const listedRow = { rowNumber: row.rowNumber, text: collapseWhitespace(row.text) };
	if (exclusion === "skipped") report.skippedRows.push(listedRow);
	else report.refusedRows.push({ ...listedRow, reason: exclusion });
}
