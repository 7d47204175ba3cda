import { collapseWhitespace } from "@/domain/text";
import { type ParsedRow, refuseRow } from "./collect-themes";
import { getHeaderKind } from "./header-row";
import { detectListMarkers, hasListMarker, removeListMarker } from "./list-markers";

/** Word and Apple Notes paste a soft line break as a vertical tab and as U+2028. */
const LINE_BREAK = /[\n\v\u2028\u2029]/;
/** Web pages fill their empty paragraphs with it. */
const ZERO_WIDTH_SPACE = "\u200b";
const MARKDOWN_HEADING = /^#{1,6}\s/;
const HORIZONTAL_RULE = /^[-=_*]{3,}$/;

function isContentLine(line: string): boolean {
	return line !== "" && !MARKDOWN_HEADING.test(line) && !HORIZONTAL_RULE.test(line);
}

/** Returns true for a line such as "Themes" or "Warm-up:" that introduces marked items. */
function isListHeading(line: string, nextLine: string, markers: readonly RegExp[]): boolean {
	const precedesItems = hasListMarker(nextLine, markers) && !hasListMarker(line, markers);
	return precedesItems && (line.endsWith(":") || getHeaderKind(line) === "theme");
}

/** Parses `text` as one theme per line. */
export function parseLines(text: string): ParsedRow[] {
	const lines = text
		.replaceAll(ZERO_WIDTH_SPACE, "")
		.split(LINE_BREAK)
		.map((line, lineIndex) => ({ rowNumber: lineIndex + 1, text: line.trim() }))
		.filter((line) => isContentLine(line.text));
	const markers = detectListMarkers(lines.map((line) => line.text));

	return lines
		.filter((line, index) => !isListHeading(line.text, lines[index + 1]?.text ?? "", markers))
		.map((line) => {
			const themeText = collapseWhitespace(removeListMarker(line.text, markers));
			if (themeText === "") return refuseRow(line, "missing_theme");
			return { rowNumber: line.rowNumber, text: themeText, categoryName: null };
		});
}
