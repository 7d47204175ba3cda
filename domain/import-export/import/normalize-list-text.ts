const BYTE_ORDER_MARK = /^\ufeff/;
const LINE_END = /\r\n?|\n/;
const CODE_FENCE = /^\s*```\w*\s*$/;
/** A blank line or a comment. A line with a delimiter may be a header, such as "# ;Title". */
const PREAMBLE_LINE = /^\s*$|^(#{1,6}|\/\/) [^\t;,|]*$/;

/**
 * Returns `text` with "\n" line ends. Markdown code fences and leading comments become blank lines,
 * so that the other lines keep their numbers.
 */
export function normalizeListText(text: string): string {
	const lines = text
		.replace(BYTE_ORDER_MARK, "")
		.split(LINE_END)
		.map((line) => (CODE_FENCE.test(line) ? "" : line));
	const firstContentIndex = lines.findIndex((line) => !PREAMBLE_LINE.test(line));
	return lines.map((line, lineIndex) => (lineIndex < firstContentIndex ? "" : line)).join("\n");
}
