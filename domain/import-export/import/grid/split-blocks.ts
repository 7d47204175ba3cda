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
/** A value that contains this may be several cells: "Thème : Brume - 2 joueurs - 3 min". */
const CELL_SEPARATOR = /\t|\s[-–—|]\s/;
const PLURAL_ENDING = /s[\W\d]*$/i;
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

/** Only the theme's label may have other words, as in "Ayant pour thème": "Caucus time" is no duration. */
function getFieldLabel(header: string): HeaderLabel | null {
	return getHeaderLabel(header) ?? (inferHeaderLabel(header) === "theme" ? "theme" : null);
}

/** A nature needs no label. */
function parseField(text: string): Field | null {
	const [, header = "", value = ""] = LABELLED_TEXT.exec(text) ?? [];
	const label = header === "" ? null : getFieldLabel(header);
	if (label) return { label, header, value };
	return parseNature(text) ? { label: "nature", header: "Nature", value: text } : null;
}

/**
 * Returns true when most lines, natures aside, are a label and one value. One title such as
 * "Note: a love story" is not enough.
 */
export function hasBlocks(text: string): boolean {
	if (!text.includes(":")) return false;
	const lines = listDataRows(listFieldLines(text)).filter((line) => !parseNature(line.text));
	const labels = lines.map((line) => {
		const [, header = "", value = ""] = LABELLED_TEXT.exec(line.text) ?? [];
		return value === "" || CELL_SEPARATOR.test(value) ? null : getHeaderLabel(header);
	});
	const hasSeveralLabels = new Set(labels.filter(Boolean)).size > 1;
	return hasMajority(labels, Boolean) && (labels.includes("theme") || hasSeveralLabels);
}

function hasField(fields: readonly Field[], label: HeaderLabel): boolean {
	return fields.some((field) => field.label === label);
}

/**
 * A block ends at a blank line, at a heading, before a label that it already has, and before the
 * first label of its paragraph.
 */
function listBlocks(lines: readonly GridRow[]): Block[] {
	const rowNumbers = new Set(lines.map((line) => line.rowNumber));
	const isDoubleSpaced = !lines.some((line) => rowNumbers.has(line.rowNumber + 1));
	const hasThemeLabel = lines.some((line) => parseField(line.text)?.label === "theme");
	const blocks: Block[] = [];
	let block: Block | undefined;
	let firstLabel: HeaderLabel | undefined;

	for (const [lineIndex, line] of lines.entries()) {
		const followsBlankLine = line.rowNumber > (lines[lineIndex - 1]?.rowNumber ?? 0) + 1;
		const isPluralNature = parseNature(line.text) && PLURAL_ENDING.test(line.text);
		if (line.exclusion || isPluralNature || (followsBlankLine && !isDoubleSpaced))
			block = undefined;

		const themeField: Field = { label: "theme", header: "Theme", value: line.text };
		const field = parseField(line.text) ?? (hasThemeLabel ? null : themeField);
		if (line.exclusion || !field) {
			blocks.push({ row: { ...line, exclusion: line.exclusion ?? "unknown_label" }, fields: [] });
			continue;
		}
		if (!block) firstLabel = field.label;
		const isRepeated = field.label === firstLabel || hasField(block?.fields ?? [], field.label);
		if (!block || (isRepeated && field.label !== "note")) {
			block = { row: line, fields: [] };
			blocks.push(block);
		}
		block.fields.push(field);
	}
	return blocks;
}

/** A nature without a label that starts a block is also that of the blocks below that have none. */
function applyNatureHeadings(blocks: readonly Block[]): Block[] {
	let headingFields: Field[] = [];
	return blocks.map(({ row, fields }) => {
		if (parseNature(row.text)) {
			headingFields = fields.slice(0, 1);
			if (fields.length === 1) return { row: { ...row, exclusion: "skipped" }, fields };
		}
		return { row, fields: hasField(fields, "nature") ? fields : [...headingFields, ...fields] };
	});
}

/** Splits text that has one field per line, "Thème : Brume", into one row for each block of fields. */
export function splitBlocks(text: string): Grid {
	const blocks = applyNatureHeadings(listBlocks(listFieldLines(text)));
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
