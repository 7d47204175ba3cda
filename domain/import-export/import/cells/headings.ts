import type { Nature } from "@/models/fields";

/** Also within Markdown emphasis: "**Warm-up:**". */
const TRAILING_COLON = /:[*_ ]*$/;
/** A nature with only numbers and punctuation around it: "MIXTES", "-- Impros comparées (12) --". */
const NATURE_HEADING =
	/^[\W\d]*(?:(?:impro(?:visation)?|th[eè]me)s?\s)?(?:(mixtes?|mixed)|compar[ée]e?s?|compared)(?:\s(?:improv(?:isation)?|theme)s?)?[\W\d]*$/i;

const PERIOD_WORD = "(?:p[ée]riode?|half|mi-temps|manche)";
const ORDINALS = [/^(prem|first)/i, /^(deux|sec)/i, /^(trois|third)/i, /^(quatr|fourth)/i];
const ORDINAL = "\\d\\S{0,4}|premi[eè]re|(?:deux|trois|quatr)i[eè]me|seconde?|first|third|fourth";
/** "Période 2", "2nd half" or "Première période (30 min)", with punctuation around it. */
const PERIOD_HEADING = new RegExp(
	`^\\W*(?:${PERIOD_WORD}\\s*(?:n°|#)?\\s*(\\d)|(${ORDINAL})\\s${PERIOD_WORD})(?:\\s*\\([^()]*\\))?\\W*$`,
	"i",
);

export function parseNatureHeading(text: string): Nature | null {
	const match = NATURE_HEADING.exec(text.normalize("NFC"));
	if (!match) return null;
	return match[1] ? "mixed" : "compared";
}

/** Returns the number of the period that `text` names and nothing else, or null. */
export function parsePeriodHeading(text: string): number | null {
	const match = PERIOD_HEADING.exec(text.normalize("NFC"));
	if (!match) return null;
	const [, digit, ordinal = ""] = match;
	return (
		Number.parseInt(digit ?? ordinal, 10) || ORDINALS.findIndex((word) => word.test(ordinal)) + 1
	);
}

export function isSectionHeading(text: string): boolean {
	return TRAILING_COLON.test(text) || parseNatureHeading(text) !== null;
}
