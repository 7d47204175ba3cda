import Papa from "papaparse";
import { hasMajority } from "../majority";

const SPACES = "[^\\S\\t\\n]*";
const CSV_QUOTED_TEXT = '"[^"]*(?:""[^"]*)*"';
const NEEDLESSLY_QUOTED_TEXT = /^"[^",;\t\n]+"$/;

/**
 * A spreadsheet copies cells with tabs between them and leaves their quotes unescaped, so `"To be"`
 * is a title with its quotes. Only a file that quotes most of its lines means them as CSV quoting.
 */
function isClipboardText(text: string, delimiter: string): boolean {
	if (delimiter !== "\t") return false;
	const lines = text.split("\n").filter((line) => line.trim() !== "");
	return !hasMajority(lines, (line) => line.includes('"'));
}

/**
 * Rewrites as valid CSV each cell that starts with a quote, and adds or removes no line.
 * Papa Parse has no lenient mode: after `"Hi" she said` or `"Never closed` it reads the following
 * rows into that cell, and it does not recognise an opening quote that follows a space.
 */
export function escapeLiteralQuotes(text: string, delimiter: string): string {
	if (!text.includes('"')) return text;

	const keepsNeedlessQuotes = isClipboardText(text, delimiter);
	const cellStart = `(^|[${delimiter}\\n])${SPACES}`;
	const validCell = `(${CSV_QUOTED_TEXT})${SPACES}(?=[${delimiter}\\n]|$)`;
	const invalidCell = `("[^${delimiter}\\n]*)`;
	return text.replace(
		new RegExp(`${cellStart}(?:${validCell}|${invalidCell})`, "g"),
		(_match, boundary: string, validText?: string, invalidText?: string) => {
			const isLiteral =
				!validText || (keepsNeedlessQuotes && NEEDLESSLY_QUOTED_TEXT.test(validText));
			return boundary + (isLiteral ? Papa.unparse([[validText ?? invalidText]]) : validText);
		},
	);
}
