import type { Grid, GridRow } from "./grid";
import { listLines } from "./split-lines";

/** A card with its fields in MonPacing's default order. Its players may be a range: "2 - 3". */
const CARD_LINE = /^(#\d+) - ([^-]+) - (\d+ - \d+|(?:(?! - ).)+) - (\d+:\d\d.*)$/;
const LABELS = ["No", "Nature", "Players", "Duration", "Category", "Theme", "Notes"];
const SPACED_HYPHEN = / -(?: |$)/;

/** Returns the cards of MonPacing's shared text, or null for any other text. */
export function splitMonPacingText(text: string): Grid | null {
	const lines = listLines(text);
	const firstCardIndex = lines.findIndex((line) => CARD_LINE.test(line.text));
	if (firstCardIndex === -1) return null;

	const rows = lines.map((line, lineIndex): GridRow => {
		if (lineIndex < firstCardIndex) return { ...line, exclusion: "skipped" };
		const [, number = "", nature = "", players = "", rest] = CARD_LINE.exec(line.text) ?? [];
		if (!rest) return { ...line, exclusion: "missing_theme" };
		const [duration = "", category = "", theme = "", ...noteParts] = rest.split(SPACED_HYPHEN);
		const note = noteParts.join(" - ");
		return {
			...line,
			cells: [number, nature, players, duration, category, theme, note],
			ambiguousText: theme && note ? `${theme} - ${note}` : undefined,
		};
	});
	return { rows, labels: LABELS, separator: "punctuation" };
}
