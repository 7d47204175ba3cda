export interface ContentLine {
	rowNumber: number;
	text: string;
}

/** Word and Apple Notes paste a soft line break as a vertical tab and as U+2028. */
const LINE_BREAK = /[\n\v\u2028\u2029]/;
/** Web pages fill their empty paragraphs with it. */
const ZERO_WIDTH_SPACE = "\u200b";
/** Excludes the table header "# | Title". */
const MARKDOWN_HEADING = /^#{1,6}\s(?!\s*\|)/;
const HORIZONTAL_RULE = /^[-=_*]{3,}$/;

function hasContent({ text }: ContentLine): boolean {
	return text !== "" && !MARKDOWN_HEADING.test(text) && !HORIZONTAL_RULE.test(text);
}

/** Returns the trimmed lines of `text`, without blank lines, Markdown headings and rules. */
export function listContentLines(text: string): ContentLine[] {
	return text
		.replaceAll(ZERO_WIDTH_SPACE, "")
		.split(LINE_BREAK)
		.map((line, lineIndex) => ({ rowNumber: lineIndex + 1, text: line.trim() }))
		.filter(hasContent);
}
