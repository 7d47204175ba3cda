import { readOds } from "hucre/ods";
import { type CellValue, type ReadOptions, readXlsx, type Sheet } from "hucre/xlsx";
import { formatMinutesSeconds } from "@/domain/durations";
import { MAX_BYTES, MAX_COUNT } from "@/models/limits";
import { isDurationValue } from "../table/column-predicates";
import { createRows, type Grid } from "./grid";

export type WorkbookError = "workbook" | "workbook_too_large" | "too_many_rows";

const READ_OPTIONS: ReadOptions = {
	sheets: (sheet, sheetIndex) =>
		!sheet.hidden && !sheet.veryHidden && sheetIndex < MAX_COUNT.importSheets,
	maxDecompressedBytes: MAX_BYTES.unpackedWorkbook,
	maxTotalCells: MAX_COUNT.importRows * MAX_COUNT.importColumns,
};
/**
 * With styles, hucre also expands formatted empty cells: a million for one formatted column of an
 * .ods file, for which it has no `sparse` or `range` option. Such a workbook is read without styles.
 */
const STYLED_READ_OPTIONS: ReadOptions = {
	...READ_OPTIONS,
	readStyles: true,
	maxTotalCells: 200_000,
};

/** The literal text that a number format shows after the number: `0" s"` or `0\ \s`. */
const FORMAT_SUFFIX = /^(?:[0#.,]+|General)((?:"[^"]*"|\\.| )+)(?:;|$)/;
const FORMAT_ESCAPE = /"([^"]*)"|\\(.)/g;

/** An OpenDocument file starts with the uncompressed entry "mimetype". */
const ODS_SIGNATURE = "mimetypeapplication/vnd.oasis";
const ODS_TIME = /^PT(\d+)H(\d+)M(\d+)(?:\.\d+)?S$/;
/** An .xlsx time cell is a date that counts from the first day of the workbook's date system. */
const EPOCHS_MS = { 1900: Date.UTC(1899, 11, 31), 1904: Date.UTC(1904, 0, 1) };
/** A typed 30:00 is stored as 30 hours. A later value is a calendar date. */
const MAX_TIME_SEC = 100 * 3600;

const END_OF_DIRECTORY = { signature: 0x06054b50, byteLength: 22 };
const DIRECTORY_ENTRY_BYTE_LENGTH = 46;

/**
 * Returns the sum of the sizes in the ZIP directory of `bytes`, and throws a RangeError without one.
 * hucre stops an entry at the size it declares, but has no limit for all entries together.
 */
function getUnpackedByteLength(bytes: Uint8Array): number {
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
	let endOffset = bytes.length - END_OF_DIRECTORY.byteLength;
	while (view.getUint32(endOffset, true) !== END_OF_DIRECTORY.signature) endOffset -= 1;

	const entryCount = view.getUint16(endOffset + 10, true);
	let entryOffset = view.getUint32(endOffset + 16, true);
	let byteLength = 0;
	for (let entryIndex = 0; entryIndex < entryCount; entryIndex += 1) {
		byteLength += view.getUint32(entryOffset + 24, true);
		const nameLength = view.getUint16(entryOffset + 28, true);
		const extraLength = view.getUint16(entryOffset + 30, true);
		const commentLength = view.getUint16(entryOffset + 32, true);
		entryOffset += DIRECTORY_ENTRY_BYTE_LENGTH + nameLength + extraLength + commentLength;
	}
	return byteLength;
}

/** Formats a time cell as a spreadsheet exports it: "0:02:30". */
function formatTime(totalSec: number): string {
	return `${Math.floor(totalSec / 3600)}:${formatMinutesSeconds(totalSec % 3600).padStart(5, "0")}`;
}

function formatCell(value: CellValue, numberFormat: string, epochMs: number): string {
	if (typeof value === "number") {
		const suffix = FORMAT_SUFFIX.exec(numberFormat)?.[1] ?? "";
		const text = `${value}${suffix.replace(FORMAT_ESCAPE, "$1$2")}`;
		// Only a duration needs its unit. Any other suffix would keep the number from parsing.
		return suffix !== "" && isDurationValue(text) ? text : String(value);
	}
	if (value instanceof Date) {
		const totalSec = Math.round((value.getTime() - epochMs) / 1000);
		const isTime = totalSec >= 0 && totalSec < MAX_TIME_SEC;
		return isTime ? formatTime(totalSec) : value.toISOString().slice(0, 10);
	}
	return String(value ?? "").replace(ODS_TIME, "$1:$2:$3");
}

/** A merged range has its value in its first cell only. Each filled row of the range repeats it. */
function formatSheet(
	{ rows, cells: styledCells, merges = [] }: Sheet,
	epochMs: number,
): string[][] {
	const cellRows = rows.map((values, rowIndex) =>
		values.map((value, columnIndex) => {
			const style = styledCells?.get(`${rowIndex},${columnIndex}`)?.style;
			return formatCell(value, style?.numFmt ?? "", epochMs);
		}),
	);
	for (const { startRow, endRow, startCol } of merges) {
		const mergedCell = cellRows[startRow]?.[startCol] ?? "";
		for (const cells of cellRows.slice(startRow + 1, endRow + 1)) {
			if (cells.some(Boolean)) cells[startCol] = mergedCell;
		}
	}
	return cellRows;
}

/** Returns one grid for each visible sheet of an .xlsx or .ods file that has content. */
export async function readWorkbook(bytes: Uint8Array): Promise<Grid[] | WorkbookError> {
	try {
		if (getUnpackedByteLength(bytes) > MAX_BYTES.unpackedWorkbook) return "workbook_too_large";
		const isOds = String.fromCharCode(...bytes.subarray(0, 100)).includes(ODS_SIGNATURE);
		const read = isOds ? readOds : readXlsx;
		const { sheets, dateSystem = "1900" } = await read(bytes, STYLED_READ_OPTIONS).catch(() =>
			read(bytes, READ_OPTIONS),
		);
		const grids = sheets.map(
			(sheet): Grid => ({
				rows: createRows(formatSheet(sheet, EPOCHS_MS[dateSystem])),
				separator: null,
				sheetName: sheet.name,
			}),
		);
		if (grids.some((grid) => grid.rows.length > MAX_COUNT.importRows)) return "too_many_rows";
		return grids.filter((grid) => grid.rows.length > 0);
	} catch {
		return "workbook";
	}
}
