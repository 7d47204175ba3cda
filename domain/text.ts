const APOSTROPHES = /[’‘ʼ´`]/g;
/** The typographic ligatures (ﬁ, ﬂ, …) of text that was copied from a PDF. */
const PRESENTATION_LIGATURES = /[\ufb00-\ufb06]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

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

/** Returns the duplicate key of `text` without its accents. */
export function getSearchKey(text: string): string {
	return getDuplicateKey(text).normalize("NFD").replace(COMBINING_ACCENTS, "");
}

/** Returns the size of `text` in UTF-8. */
export function getByteLength(text: string): number {
	return new TextEncoder().encode(text).length;
}
