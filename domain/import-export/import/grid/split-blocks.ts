import { joinDetails } from "@/domain/labels";
import { parsePeriodHeading } from "../cells/headings";
import { parseNature } from "../cells/parse-cells";
import { hasMajority } from "../majority";
import { getHeaderLabel, type HeaderLabel, inferHeaderLabel } from "../table/header-labels";
import { type Grid, type GridRow, listDataRows } from "./grid";
import { removeListMarker } from "./list-markers";
import { listLines } from "./split-lines";

/** "Durée : 3 min", or "Thème 2 : Brume" without its number. */
const LABELLED_TEXT = /^([^:]{1,40}?)[\s\d]*:\s*(.*)$/;
/** A label in the middle of a line, with the punctuation before it. */
const INLINE_LABEL = /(?:[,;]|\s[-–—/|·])\s+(?=([^-–—/|·,;:]{1,40}):)/g;
const CARD_NUMBER = /^\W*(?:impro\w*|carton|card|sc[eè]ne)\s*(?:n°|no|#)?\s*\d+\W*$/i;

interface Field {
	label: HeaderLabel;
	/** The label as written. */
	header: string;
	value: string;
}

/** The fields of one card, or a line that is not a field. */
interface Block {
	row: GridRow;
	fields: Field[];
}

/** Returns one row for each line, or for each field of a line that has several labels. */
function listFieldLines(text: string): GridRow[] {
	return listLines(text).flatMap((line): GridRow[] => {
		if (line.exclusion || CARD_NUMBER.test(line.text) || parsePeriodHeading(line.text)) {
			return [{ ...line, exclusion: "skipped" }];
		}
		return removeListMarker(line.text)
			.replace(INLINE_LABEL, (separator, header) => (getHeaderLabel(header) ? "\n" : separator))
			.split("\n")
			.map((fieldText) => ({ ...line, text: fieldText }));
	});
}

function guessLabel(header: string): HeaderLabel | null {
	return getHeaderLabel(header) ?? inferHeaderLabel(header);
}

/** A nature needs no label. */
function parseField(text: string, getLabel = guessLabel): Field | null {
	const [, header = "", value = ""] = LABELLED_TEXT.exec(text) ?? [];
	const label = header === "" ? null : getLabel(header);
	if (label) return { label, header, value };
	return parseNature(text) ? { label: "nature", header: "Nature", value: text } : null;
}

/** Returns true when most lines are fields. One title such as "Note: a love story" is not enough. */
export function hasBlocks(text: string): boolean {
	if (!text.includes(":")) return false;
	const labels = listDataRows(listFieldLines(text)).map(
		(line) => parseField(line.text, getHeaderLabel)?.label,
	);
	const hasSeveralLabels = new Set(labels.filter(Boolean)).size > 1;
	return hasMajority(labels, Boolean) && (labels.includes("theme") || hasSeveralLabels);
}

/** A block ends at a blank line, at a heading, or before a label that it already has. */
function listBlocks(lines: readonly GridRow[]): Block[] {
	const rowNumbers = new Set(lines.map((line) => line.rowNumber));
	const isDoubleSpaced = !lines.some((line) => rowNumbers.has(line.rowNumber + 1));
	const hasThemeLabel = lines.some((line) => parseField(line.text)?.label === "theme");
	const blocks: Block[] = [];
	let block: Block | undefined;

	for (const [lineIndex, line] of lines.entries()) {
		const followsBlankLine = line.rowNumber > (lines[lineIndex - 1]?.rowNumber ?? 0) + 1;
		if (line.exclusion || (followsBlankLine && !isDoubleSpaced)) block = undefined;

		const themeField: Field = { label: "theme", header: "Theme", value: line.text };
		const field = parseField(line.text) ?? (hasThemeLabel ? null : themeField);
		if (line.exclusion || !field) {
			blocks.push({ row: { ...line, exclusion: line.exclusion ?? "unknown_label" }, fields: [] });
			continue;
		}
		const isRepeated =
			field.label !== "note" && block?.fields.some(({ label }) => label === field.label);
		if (!block || isRepeated) {
			block = { row: line, fields: [] };
			blocks.push(block);
		}
		block.fields.push(field);
	}
	return blocks;
}

/** Splits text that has one field per line, "Thème : Brume", into one row for each block of fields. */
export function splitBlocks(text: string): Grid {
	const blocks = listBlocks(listFieldLines(text));
	const headersByLabel = new Map(
		blocks.flatMap(({ fields }) => fields.map(({ label, header }) => [label, header] as const)),
	);
	const rows = blocks.map(({ row, fields }) => {
		if (row.exclusion) return row;
		const cells = [...headersByLabel.keys()].map((label) =>
			joinDetails(fields.filter((field) => field.label === label).map(({ value }) => value)),
		);
		return { ...row, cells };
	});
	return { rows, labels: [...headersByLabel.values()], separator: "label" };
}
