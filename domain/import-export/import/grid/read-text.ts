import { MAX_COUNT, MAX_TEXT_LENGTH } from "@/models/limits";
import { detectSeparator, SEPARATOR_DECLARATION } from "./detect-separator";
import { DELIMITERS, type Grid, type GridError, type ImportKind, type Separator } from "./grid";
import { readJson } from "./read-json";
import { splitBlocks } from "./split-blocks";
import { splitCsv } from "./split-csv";
import { LINE_BREAK, splitAtPipes, splitList } from "./split-lines";
import { splitMonPacingText } from "./split-monpacing";
import { splitAtPunctuation } from "./split-punctuation";

/** A byte-order mark, and the zero-width space with which web pages fill empty paragraphs. */
const INVISIBLE_CHARACTERS = /[\ufeff\u200b]/g;
const LINE_END = /\r\n?/g;
const BLANK_CHARACTER = /[\s,;]/;
/** The comments and the Markdown code fence around JSON. */
const JSON_WRAPPER = /^(?:(?:#{1,6}|\/\/) .*|```\w*)$/gm;
const MARKUP_START = /^\s*<(!doctype|!--|\?xml|(html|head|meta|body|div|table|ul|ol|li|p)[\s>])/i;

/** A spreadsheet can export a million empty rows, which must not count against the row limit. */
function removeTrailingBlankRows(text: string): string {
	let contentLength = text.length;
	while (BLANK_CHARACTER.test(text.charAt(contentLength - 1))) contentLength -= 1;
	const lineEndIndex = text.indexOf("\n", contentLength);
	return lineEndIndex === -1 ? text : text.slice(0, lineEndIndex + 1);
}

function splitText(text: string, separator: Separator): Grid {
	if (separator === "none") return splitList(text);
	if (separator === "pipe") return splitAtPipes(text);
	if (separator === "label") return splitBlocks(text);
	if (separator === "punctuation") return splitMonPacingText(text) ?? splitAtPunctuation(text);
	const rows = splitCsv(text.replace(SEPARATOR_DECLARATION, ""), DELIMITERS[separator]);
	return { rows, separator };
}

/** Reads pasted text or a decoded file. An undefined `separator` is detected. */
export function readText(
	input: string,
	kind: ImportKind,
	separator: Separator | undefined,
): Grid[] | GridError {
	const text = removeTrailingBlankRows(input.replace(INVISIBLE_CHARACTERS, "")).replace(
		LINE_END,
		"\n",
	);
	if (MARKUP_START.test(text)) return "html_page";
	const json = readJson(text.replace(JSON_WRAPPER, ""));
	if (json) return json;

	// The limits come before any work that is done for each row or cell.
	const lines = text.trimEnd().split(LINE_BREAK, MAX_COUNT.importRows + 1);
	if (lines.length > MAX_COUNT.importRows) return "too_many_rows";
	if (lines.some((line) => line.length > MAX_TEXT_LENGTH.importLine)) return "too_wide";
	const grid = splitText(text, separator ?? detectSeparator(text, kind));
	return grid.rows.length > MAX_COUNT.importRows ? "too_many_rows" : [grid];
}
