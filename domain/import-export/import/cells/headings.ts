import type { Nature } from "@/models/fields";

/** Also within Markdown emphasis: "**Warm-up:**". */
const TRAILING_COLON = /:[*_ ]*$/;
const CATEGORY_HEADING = /^cat[ée]gor(?:ie|y)\s?:/i;
/** A nature with only numbers and punctuation around it: "MIXTES", "-- Impros comparées (12) --". */
const NATURE_HEADING =
	/^[\W\d]*(?:(?:impro(?:visation)?|th[eè]me)s?\s)?(?:(mixtes?|mixed)|compar[ée]e?s?|compared)(?:\s(?:improv(?:isation)?|theme)s?)?[\W\d]*$/i;

const PERIOD_WORD = "(?:p[ée]riode?|half|mi-temps|tiers-temps|manche|partie|round)";
const CARDINAL = "\\d|\\b(?:i{1,3}|iv|one|two|three|four|une?|deux|trois|quatre)";
const ORDINAL = "\\d\\S{0,4}|premi[eè]re?|(?:deux|trois|quatr)i[eè]me|seconde?|first|third|fourth";
/** The start of the cardinals and ordinals of each number from 1 to 4. */
const NUMBER_WORDS = [
	/^(i$|one|un|prem|first)/i,
	/^(ii$|two|deux|sec)/i,
	/^(iii|th|trois)/i,
	/^(iv|four|quatr)/i,
];
/** In parentheses, or without a cell delimiter: a row that starts with its period is no heading. */
const REMARK = "\\s*(?:\\([^()]*\\)|[:–—-][^;,|\\t]{0,80})";
/** "Période 2", "2nd half" or "Period II (30 min)", with punctuation around it. */
const PERIOD_HEADING = new RegExp(
	`^\\W*(?:${PERIOD_WORD}\\s*(?:n°|#)?\\s*(${CARDINAL})|(${ORDINAL})\\s${PERIOD_WORD})(?:${REMARK})?\\W*$`,
	"i",
);

export function parseNatureHeading(text: string): Nature | null {
	const match = NATURE_HEADING.exec(text.normalize("NFC"));
	if (!match) return null;
	return match[1] ? "mixed" : "compared";
}

/** Returns the number of the period that `text` names as a heading, or null. */
export function parsePeriodHeading(text: string): number | null {
	const match = PERIOD_HEADING.exec(text.normalize("NFC"));
	if (!match) return null;
	const number = match[1] ?? match[2] ?? "";
	return Number.parseInt(number, 10) || NUMBER_WORDS.findIndex((word) => word.test(number)) + 1;
}

export function isSectionHeading(text: string): boolean {
	return (
		TRAILING_COLON.test(text) || CATEGORY_HEADING.test(text) || parseNatureHeading(text) !== null
	);
}

export function isHeading(text: string): boolean {
	return isSectionHeading(text) || parsePeriodHeading(text) !== null;
}
