const APOSTROPHES = /[’‘ʼ´`]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Trims `text` and replaces each run of white space, no-break spaces included, with one space. */
export function collapseWhitespace(text: string): string {
	return text.replace(/\s+/g, " ").trim();
}

/** Returns a key that is equal for texts that differ only in letter case, spacing or apostrophe. */
export function getDuplicateKey(text: string): string {
	return collapseWhitespace(text).normalize("NFC").toLowerCase().replace(APOSTROPHES, "'");
}

/** Returns the duplicate key of `text` without its accents and ligatures. */
export function getSearchKey(text: string): string {
	return getDuplicateKey(text)
		.normalize("NFD")
		.replace(COMBINING_ACCENTS, "")
		.replaceAll("œ", "oe")
		.replaceAll("æ", "ae");
}

/** Returns the size of `text` in UTF-8. */
export function getByteLength(text: string): number {
	return new TextEncoder().encode(text).length;
}
