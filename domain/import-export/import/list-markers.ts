import { hasMajority } from "./majority";
import { isSectionHeading } from "./section-headings";

const UNAMBIGUOUS_MARKERS = [
	// Word pastes its Symbol and Wingdings bullets as private-use characters.
	/^[•◦▪▫‣⁃·●○■□►▶➢➤☐☑☒✓✔✅\uf000-\uf0ff]\ufe0f?/,
	/^[-*+–—](?=\s|$)/,
	/^\(?\d{1,3}[.)](?=\s|$)/,
	// Word's nested levels: "o", "§", "a.", "iv.", "1.2.".
	/^(?:[o§]|\w{1,4}[.)]|\d+(?:\.\d+)+\.?)(?=\t)/,
];

/** These also start titles ("1984. The sequel", "*Sigh*", "E. T."), so most lines must have one. */
const AMBIGUOUS_MARKERS = [/^\d{1,4}\s?[.):/–-](?!\d)/, /^[-*](?!\d)/, /^[a-z][.)](?=\s)/i];

const CHECKBOX = /^\[[ xX]?\](?=\s|$)/;

/** Returns the patterns that are list markers in `lines`, which must be trimmed and not blank. */
export function detectListMarkers(lines: readonly string[]): RegExp[] {
	const sharedMarkers = AMBIGUOUS_MARKERS.filter(
		(marker) => lines.length > 1 && hasMajority(lines, (line) => marker.test(line)),
	);
	return [...UNAMBIGUOUS_MARKERS, ...sharedMarkers];
}

/** Removes at most one of `markers`, then a checkbox, from the start of the trimmed `line`. */
export function removeListMarker(
	line: string,
	markers: readonly RegExp[] = UNAMBIGUOUS_MARKERS,
): string {
	const marker = markers.find((pattern) => pattern.test(line));
	const item = marker ? line.replace(marker, "").trimStart() : line;
	return item.replace(CHECKBOX, "").trimStart();
}

export function hasListMarker(line: string, markers: readonly RegExp[]): boolean {
	return removeListMarker(line, markers) !== line;
}

export function isMarkedList(lines: readonly string[]): boolean {
	const items = lines.map((line) => line.trim()).filter((line) => !isSectionHeading(line));
	const markers = detectListMarkers(items);
	return hasMajority(items, (item) => hasListMarker(item, markers));
}
