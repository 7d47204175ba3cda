import { memoizeByText } from "./memoize";

const APOSTROPHES = /[’‘ʼ´`]/g;
/** The typographic ligatures (ﬁ, ﬂ, …) of text that was copied from a PDF. */
const PRESENTATION_LIGATURES = /[\ufb00-\ufb06]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const LEADING_PUNCTUATION = /^[^\p{L}\p{N}]+/u;

/** Trims `text` and replaces each run of white space, no-break spaces included, with one space. */
export function collapseWhitespace(text: string): string {
	return text.replace(/\s+/g, " ").trim();
}

/** Returns a key that ignores letter case, spacing, ligatures and the kind of apostrophe. */
export function getDuplicateKey(text: string): string {
	return collapseWhitespace(text)
		.normalize("NFC")
		.toLowerCase()
		.replace(APOSTROPHES, "'")
		.replace(PRESENTATION_LIGATURES, (ligature) => ligature.normalize("NFKC"))
		.replaceAll("œ", "oe")
		.replaceAll("æ", "ae");
}

function removeAccents(text: string): string {
	return text.normalize("NFD").replace(COMBINING_ACCENTS, "");
}

/** Returns the duplicate key of `text` without its accents. */
export function getSearchKey(text: string): string {
	return removeAccents(getDuplicateKey(text));
}

// For stored texts, which recur in thousands of rows. Normalisation is a native call in Hermes.
export const getCachedDuplicateKey = memoizeByText(getDuplicateKey);
export const getCachedSearchKey = memoizeByText((text) =>
	removeAccents(getCachedDuplicateKey(text)),
);

/**
 * Returns `items` sorted by the search key of their stored text, without its leading punctuation.
 * Intl.Collator would make one native call for each comparison.
 */
export function sortAlphabetically<Item>(
	items: readonly Item[],
	getText: (item: Item) => string,
): Item[] {
	return items
		.map((item) => ({
			item,
			key: getCachedSearchKey(getText(item)).replace(LEADING_PUNCTUATION, ""),
		}))
		.sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
		.map(({ item }) => item);
}

/** Returns the size of `text` in UTF-8. */
export function getByteLength(text: string): number {
	return new TextEncoder().encode(text).length;
}
