import { isSectionHeading } from "../cells/headings";
import { hasMajority } from "../majority";

// Word pastes its Symbol and Wingdings bullets as private-use characters.
const BULLET = /^[•◦▪▫‣⁃·●○■□►▶▸➢➤➜→☐☑☒✓✔✅\uf000-\uf0ff]\ufe0f?/;
const CHECKBOX = /^\[[ xX]?\](?=\s|$)/;

const UNAMBIGUOUS_MARKERS = [
	BULLET,
	/^[-*+–—](?=\s|$)/,
	/^(?:\(?\d{1,3}[.)]|\[\d{1,4}\])(?=\s|$)/,
	// Word's nested levels: "o", "§", "a.", "iv.", "1.2.".
	/^(?:[o§]|\w{1,4}[.)]|\d+(?:\.\d+)+\.?)(?=\t)/,
];

/** These also start titles ("1984. The sequel", "*Sigh*", "#1 fan"), so most lines must have one. */
const AMBIGUOUS_MARKERS = [
	/^\d{1,4}\s?[.):/–-](?!\d)/,
	/^#\d{1,4}(?:\s?[.):–-])?(?=\s)/,
	/^\d{1,4}(?=\s+[•►▶▸➢➤➜→])/,
	/^(?:impro|improv|improvisation|carton|card)\s(?:n°|#)?\d{1,3}\s?[.):–—-](?=\s+\S)/i,
	/^[-*](?!\d)/,
	/^[a-z][.)](?=\s)/i,
];

/** Returns the patterns that are list markers in `lines`, which must be trimmed and not blank. */
export function detectListMarkers(lines: readonly string[]): RegExp[] {
	const items = lines.filter((line) => !isSectionHeading(line));
	const sharedMarkers = AMBIGUOUS_MARKERS.filter(
		(marker) => items.length > 1 && hasMajority(items, (item) => marker.test(item)),
	);
	return [...UNAMBIGUOUS_MARKERS, ...sharedMarkers];
}

/** Removes at most one of `markers`, then a bullet or a checkbox, from the trimmed `line`. */
export function removeListMarker(
	line: string,
	markers: readonly RegExp[] = UNAMBIGUOUS_MARKERS,
): string {
	const marker = markers.find((pattern) => pattern.test(line));
	const item = marker ? line.replace(marker, "").trimStart() : line;
	return item.replace(BULLET, "").replace(CHECKBOX, "").trimStart();
}

export function isMarkedList(lines: readonly string[]): boolean {
	const items = lines.map((line) => line.trim()).filter((line) => !isSectionHeading(line));
	const markers = detectListMarkers(items);
	return hasMajority(items, (item) => removeListMarker(item, markers) !== item);
}
