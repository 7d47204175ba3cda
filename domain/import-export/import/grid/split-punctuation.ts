import { isHeading } from "../cells/headings";
import { parseNature } from "../cells/parse-cells";
import { hasMajority } from "../majority";
import { isCardValue, isDurationValue, isPlayersValue } from "../table/column-predicates";
import { getHeaderLabel } from "../table/header-labels";
import { findLabelledHeader, listLabels } from "../table/header-row";
import { type Grid, type GridRow, listDataRows } from "./grid";
import { listItems } from "./split-lines";

/** Phones and word processors replace a typed hyphen with a dash. */
const SPACED_DASH = /\s[-–—](?:\s|$)/;
/** Ordered by preference: "2/team" must not split a line whose fields have " / " between them. */
const FIELD_SEPARATORS = [SPACED_DASH, /\s\/\s/, /\s[·•]\s/, /;/, /,\s/, /\//, /\s{2,}/];
/** "Mixte : Brume". A plural, "Mixtes : ", introduces several themes instead. */
const PREFIXED_LINE = /^([^:]*[^s\s:])\s?:\s(.*)$/i;
const SAMPLE_LINE_COUNT = 200;

/** A bare number may be players, a card's number or part of a title. */
function isDurationWithUnit(cell: string): boolean {
	return /\d\D/.test(cell) && isDurationValue(cell) && !isPlayersValue(cell);
}

/** Returns true for a cell that shows its line to be a card, and not a title with punctuation. */
export function isCardField(cell: string): boolean {
	return parseNature(cell) !== null || isDurationWithUnit(cell);
}

export function hasDashColumns(lines: readonly string[]): boolean {
	return hasMajority(lines, (line) => line.split(SPACED_DASH).length > 2);
}

function splitNaturePrefix(line: string): { nature: string; rest: string } | null {
	const [, nature = "", rest = ""] = PREFIXED_LINE.exec(line) ?? [];
	return parseNature(nature) ? { nature, rest: rest.trim() } : null;
}

function splitLine(line: string, separator: RegExp): string[] {
	const prefixedLine = splitNaturePrefix(line);
	const cells = (prefixedLine?.rest ?? line).split(separator).map((cell) => cell.trim());
	// "Période 1 - 30 min" is a heading with a remark, but "Mixte - 1984" is a card.
	const hasRemark = cells.length === 2 && isHeading(line) && !parseNature(cells[0] ?? "");
	if (!prefixedLine) return hasRemark ? [line] : cells;
	// In "Mixed: Yes, and" no value follows the first cell, so the comma is the title's.
	const hasValues = cells.findIndex(isCardValue) > 0;
	return [prefixedLine.nature, ...(hasValues ? cells : [prefixedLine.rest])];
}

/** Of the separators that most of `lines` have, returns the one that gives the most card fields. */
function selectSeparator(lines: readonly string[]): RegExp {
	if (hasDashColumns(lines)) return SPACED_DASH;
	const separators = FIELD_SEPARATORS.filter((separator) =>
		hasMajority(lines, (line) => separator.test(line)),
	);
	const fieldCounts = separators.map(
		(separator) => lines.flatMap((line) => splitLine(line, separator)).filter(isCardField).length,
	);
	return separators[fieldCounts.indexOf(Math.max(...fieldCounts))] ?? SPACED_DASH;
}

/** Returns the middle one of `values`, or the lesser of the middle two. */
function getMedian(values: readonly number[]): number | undefined {
	return [...values].sort((first, second) => first - second)[Math.ceil(values.length / 2) - 1];
}

/** Returns the number of cells before the first players or duration. */
function countTextCells({ cells }: GridRow): number {
	const valueIndex = cells.findIndex((cell) => isCardValue(cell) && !parseNature(cell));
	return valueIndex === -1 ? cells.length : valueIndex;
}

/** A separator in a title makes its row wider than most and, unlike a note, moves its values. */
function refuseShiftedRows(rows: readonly GridRow[]): GridRow[] {
	const splitRows = rows.filter(({ cells }) => cells.length > 1);
	const cellCount = getMedian(splitRows.map(({ cells }) => cells.length)) ?? 1;
	const textCellCount = getMedian(splitRows.map(countTextCells));
	return rows.map((row) =>
		row.cells.length > cellCount && countTextCells(row) !== textCellCount
			? { ...row, exclusion: row.exclusion ?? "extra_cells" }
			: row,
	);
}

/** Splits lines that were typed with one kind of punctuation between their fields. */
export function splitAtPunctuation(text: string): Grid {
	const items = listItems(text);
	const lines = listDataRows(items.slice(0, SAMPLE_LINE_COUNT))
		.flatMap((item) => item.cells)
		.filter((line) => !isHeading(line));
	const separator = selectSeparator(lines);
	const hasNaturePrefixes = hasMajority(lines, (line) => splitNaturePrefix(line) !== null);
	const rows = items.map((item) => {
		const cells = item.cells.flatMap((line) => splitLine(line, separator));
		const [firstCell = ""] = cells;
		const lacksNature = hasNaturePrefixes && !parseNature(firstCell) && !getHeaderLabel(firstCell);
		return { ...item, cells: lacksNature ? ["", ...cells] : cells };
	});
	const header = findLabelledHeader(listDataRows(rows), "cards");
	if (header && listLabels(header).length > 1) return { rows, separator: "punctuation" };

	// A narrower row above the first card is a title, as in "Final - 16 January", and is not split.
	const cardIndex = rows.findIndex(({ cells }) => cells.length > 1 && cells.some(isCardValue));
	const cardCellCount = rows[cardIndex]?.cells.length ?? 0;
	const titledRows = rows.map((row, index) =>
		index < cardIndex && row.cells.length < cardCellCount ? (items[index] ?? row) : row,
	);
	return { rows: refuseShiftedRows(titledRows), separator: "punctuation" };
}
