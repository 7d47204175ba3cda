import { isHeading } from "../cells/headings";
import { parseNature } from "../cells/parse-cells";
import { getMedian, hasMajority } from "../majority";
import { isDurationValue } from "../table/column-predicates";
import { type Grid, type GridRow, listDataRows } from "./grid";
import { listItems } from "./split-lines";

/** Phones and word processors replace a typed hyphen with a dash. */
export const SPACED_DASH = /\s[-–—](?:\s|$)/;
/** Ordered by preference: "2/team" must not split a line whose fields have " / " between them. */
const FIELD_SEPARATORS = [SPACED_DASH, /\s\/\s/, /\s[·•]\s/, /;/, /,\s/, /\//, /\s{2,}/];
/** The start of "Mixte : Brume". A plural, "Mixtes : ", introduces several themes instead. */
const NATURE_PREFIX = /^([^:]*[^s\s:])\s?:\s/i;
const SAMPLE_LINE_COUNT = 200;

/** A bare number may be players, a card's number or part of a title. */
function isDurationWithUnit(cell: string): boolean {
	return /\d\D/.test(cell) && isDurationValue(cell);
}

/** Returns true for a cell that shows its line to be a card, and not a title with punctuation. */
export function isCardField(cell: string): boolean {
	return parseNature(cell) !== null || isDurationWithUnit(cell);
}

function splitLine(line: string, separator: RegExp): string[] {
	const [prefix = "", nature = ""] = NATURE_PREFIX.exec(line) ?? [];
	const cells = parseNature(nature)
		? [nature, ...line.slice(prefix.length).split(separator)]
		: line.split(separator);
	// "Période 1 - 30 min" is a heading with a remark. With more cells, the line is a card.
	return cells.length === 2 && isHeading(line) ? [line] : cells.map((cell) => cell.trim());
}

/** Of the separators that most of `lines` have, returns the one that gives the most card fields. */
function selectSeparator(lines: readonly string[]): RegExp {
	const separators = FIELD_SEPARATORS.filter((separator) =>
		hasMajority(lines, (line) => separator.test(line)),
	);
	const fieldCounts = separators.map(
		(separator) => lines.flatMap((line) => splitLine(line, separator)).filter(isCardField).length,
	);
	return separators[fieldCounts.indexOf(Math.max(...fieldCounts))] ?? SPACED_DASH;
}

/** A separator in a title moves the duration to the right of the other rows' durations. */
function refuseShiftedRows(rows: readonly GridRow[]): GridRow[] {
	const durationIndexes = rows.map((row) => row.cells.map(isDurationWithUnit).lastIndexOf(true));
	const medianIndex = getMedian(durationIndexes.filter((index) => index !== -1)) ?? -1;
	return rows.map((row, rowIndex) =>
		(durationIndexes[rowIndex] ?? -1) > medianIndex
			? { ...row, exclusion: row.exclusion ?? "extra_cells" }
			: row,
	);
}

/** Splits lines that were typed with one kind of punctuation between their fields. */
export function splitAtPunctuation(text: string): Grid {
	const items = listItems(text);
	const lines = listDataRows(items.slice(0, SAMPLE_LINE_COUNT)).flatMap((item) => item.cells);
	const separator = selectSeparator(lines.filter((line) => !isHeading(line)));
	const rows = items.map((item) => ({
		...item,
		cells: item.cells.flatMap((line) => splitLine(line, separator)),
	}));
	return { rows: refuseShiftedRows(rows), separator: "punctuation" };
}
