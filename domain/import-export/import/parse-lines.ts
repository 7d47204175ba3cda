import { collapseWhitespace } from "@/domain/text";
import { type ParsedRow, refuseRow } from "./collect-themes";
import { type ContentLine, listContentLines } from "./content-lines";
import { getHeaderKind } from "./header-labels";
import { detectListMarkers, hasListMarker, removeListMarker } from "./list-markers";
import { isSectionHeading } from "./section-headings";

/**
 * Returns true for a line such as "Themes" or "Warm-up:" that introduces marked items, directly
 * or through a subheading.
 */
function isMarkedListHeading(
	line: string,
	nextLines: readonly ContentLine[],
	markers: readonly RegExp[],
): boolean {
	const nextItem = nextLines.find(({ text }) => !isSectionHeading(text))?.text ?? "";
	const precedesItems = hasListMarker(nextItem, markers) && !hasListMarker(line, markers);
	return precedesItems && (isSectionHeading(line) || getHeaderKind(line) === "theme");
}

function parseLine(line: ContentLine, markers: readonly RegExp[]): ParsedRow {
	const themeText = collapseWhitespace(removeListMarker(line.text, markers));
	// A heading without marked items may be a theme, such as "Dear diary:", so it is reported.
	if (themeText === "" || isSectionHeading(themeText)) return refuseRow(line, "missing_theme");
	return { rowNumber: line.rowNumber, text: themeText, categoryName: null };
}

/** Parses `text` as one theme per line. */
export function parseLines(text: string): ParsedRow[] {
	const lines = listContentLines(text);
	const markers = detectListMarkers(
		lines.map((line) => line.text).filter((lineText) => !isSectionHeading(lineText)),
	);
	return lines
		.filter(
			(line, index) => !isMarkedListHeading(line.text, lines.slice(index + 1, index + 3), markers),
		)
		.map((line) => parseLine(line, markers));
}
