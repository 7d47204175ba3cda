import { MAX_COUNT } from "@/models/limits";
import { isSectionHeading } from "../cells/headings";
import { hasMajority } from "../majority";
import { getHeaderLabel } from "../table/header-labels";
import { type Grid, type GridRow, listDataRows } from "./grid";
import { detectListMarkers, removeListMarker } from "./list-markers";
import { CODE_FENCE } from "./split-csv";

/** Word and Apple Notes paste a soft line break as a vertical tab and as U+2028. */
export const LINE_BREAK = /[\n\v\u2028\u2029]/;
/** A Markdown heading or rule, or a comment. Excludes the table header "# | Title". */
const MARKUP = /^(#{1,6}|\/\/)\s(?!\s*\|)|^[-=_*]{3,}$/;
const BOLD_TEXT = /(?<!\w)\*\*(?!\s)([^*]+)\*\*/g;

const QUOTED_ITEM = /["“«]([^"”»]+)["”»]/g;
const QUOTED_ITEMS = /^(["“«][^"”»]+["”»](, +|,?$))+$/;

/** The line under a Markdown header: "|---|:-:|". */
const HEADER_RULE = /^(?=.*\|)(?=.*-)[\s|:-]+$/;
const EMPTY_ROW_OR_RULE = /^[\s|:-]+$/;
const OUTER_PIPES = /^\||\|$/g;
const UNESCAPED_PIPE = /(?<!\\)\|/;
const LINE_BREAK_TAG = /<br ?\/?>/gi;

/** Returns one row of one cell for each line that is not blank, without Markdown's bold marks. */
export function listLines(text: string): GridRow[] {
	return text.split(LINE_BREAK).flatMap((untrimmedLine, lineIndex): GridRow[] => {
		const line = untrimmedLine.replace(BOLD_TEXT, "$1").trim();
		if (line === "") return [];
		const exclusion = MARKUP.test(line) || CODE_FENCE.test(line) ? "skipped" : undefined;
		return [{ rowNumber: lineIndex + 1, text: line, cells: [line], exclusion }];
	});
}

/** Returns the lines without their list markers. A heading above marked items is skipped. */
export function listItems(text: string): GridRow[] {
	const lines = listLines(text);
	const markers = detectListMarkers(listDataRows(lines).map((line) => line.text));
	const isMarked = (line: string): boolean => removeListMarker(line, markers) !== line;

	return lines.map((line, lineIndex) => {
		const nextLines = listDataRows(lines.slice(lineIndex + 1, lineIndex + 3));
		const nextItem = nextLines.find((nextLine) => !isSectionHeading(nextLine.text))?.text ?? "";
		const isListHeading =
			isMarked(nextItem) &&
			!isMarked(line.text) &&
			(isSectionHeading(line.text) ||
				["theme", "players"].includes(getHeaderLabel(line.text) ?? ""));
		const cells = [removeListMarker(line.text, markers)];
		return { ...line, cells, exclusion: isListHeading ? "skipped" : line.exclusion };
	});
}

/** Splits `text` into one item per line, or several where lines are lists of quoted items. */
export function splitList(text: string): Grid {
	const rows = listItems(text);
	const listQuotedItems = ({ cells: [line = ""] }: GridRow): string[] =>
		QUOTED_ITEMS.test(line) ? Array.from(line.matchAll(QUOTED_ITEM), ([, item = ""]) => item) : [];
	if (!rows.some((row) => listQuotedItems(row).length > 1)) return { rows, separator: "none" };

	const itemRows: GridRow[] = [];
	for (const row of rows) {
		const items = listQuotedItems(row).map((item) => ({ ...row, cells: [item.trim()] }));
		itemRows.push(...(items.length === 0 ? [row] : items));
		// The caller refuses such a grid, so the remaining rows are not read.
		if (itemRows.length > MAX_COUNT.importRows) break;
	}
	return { rows: itemRows, separator: "none" };
}

function parseMarkdownCell(markdown: string): string {
	return markdown.replaceAll("\\|", "|").replace(LINE_BREAK_TAG, " ").trim();
}

export function isMarkdownTable(lines: readonly GridRow[]): boolean {
	return (
		lines.some((line) => HEADER_RULE.test(line.text)) ||
		hasMajority(lines, (line) => line.text.startsWith("|"))
	);
}

/** The row above a table's first rule is its header. Later tables are read under the first header. */
export function splitAtPipes(text: string): Grid {
	const lines = listLines(text);
	const pipeLines = lines.filter((line) => line.text.includes("|"));
	const textsByRowNumber = new Map(pipeLines.map((line) => [line.rowNumber, line.text]));
	const isHeader = ({ rowNumber }: GridRow): boolean =>
		!textsByRowNumber.has(rowNumber - 1) &&
		HEADER_RULE.test(textsByRowNumber.get(rowNumber + 1) ?? "");
	const headerLine = pipeLines.find(isHeader);

	const rows = lines
		.filter((line) => !EMPTY_ROW_OR_RULE.test(line.text))
		.map((line): GridRow => {
			if (!line.text.includes("|"))
				return { ...line, exclusion: line.exclusion ?? "missing_theme" };
			const cells = line.text.replace(OUTER_PIPES, "").split(UNESCAPED_PIPE).map(parseMarkdownCell);
			const isLaterHeader = isHeader(line) && line !== headerLine;
			return { ...line, cells, exclusion: isLaterHeader ? "skipped" : line.exclusion };
		});
	const header = rows.find((row) => row.rowNumber === headerLine?.rowNumber);
	return { rows, header, separator: "pipe" };
}
