/** Sets the direction of a line that starts with the text: some renderers look inside an isolate. */
const LEFT_TO_RIGHT_MARK = "\u200e";
const FIRST_STRONG_ISOLATE = "\u2068";
const POP_DIRECTIONAL_ISOLATE = "\u2069";

/** The blocks of the right-to-left scripts, and the control characters that set that direction. */
const RIGHT_TO_LEFT_CHARACTER =
	/[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}\u200f\u202b\u202e\u2067]/u;

/**
 * Returns `text` ready for concatenation. Without an isolate, right-to-left text reorders the digits
 * and punctuation next to it, and "3 – 0" is displayed as "0 – 3". Other text is returned unchanged.
 */
export function isolateText(text: string): string {
	return RIGHT_TO_LEFT_CHARACTER.test(text)
		? LEFT_TO_RIGHT_MARK + FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
		: text;
}

/** Joins `texts` so that they are displayed in this order, whatever their direction. */
export function joinTexts(texts: readonly string[], separator: string): string {
	return texts.map(isolateText).join(separator);
}
