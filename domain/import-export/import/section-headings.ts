/** Also within Markdown emphasis: "**Warm-up:**". */
const TRAILING_COLON = /:[*_ ]*$/;
/** A nature with only numbers and punctuation around it: "MIXTES", "-- Impros comparées (12) --". */
const NATURE_HEADING =
	/^[\W\d]*(impro(visation)?s?\s)?(mixtes?|compar[ée]es?|mixed|compared)(\simprov(isation)?s?)?[\W\d]*$/i;

export function isSectionHeading(text: string): boolean {
	return TRAILING_COLON.test(text) || NATURE_HEADING.test(text);
}
