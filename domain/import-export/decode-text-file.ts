export type DecodeError = "not_utf8" | "workbook" | "not_text";

/** ZIP holds .xlsx, .ods and .numbers files; OLE holds .xls files. */
const WORKBOOK_SIGNATURES = ["PK\x03\x04", "\xd0\xcf\x11\xe0"];
/** PDF and RTF files can be valid UTF-8, so decoding alone would accept their markup. */
const DOCUMENT_SIGNATURES = ["%PDF-", "{\\rtf"];

function hasSignature(bytes: Uint8Array, signatures: readonly string[]): boolean {
	return signatures.some(
		(signature) => String.fromCharCode(...bytes.subarray(0, signature.length)) === signature,
	);
}

/** Decodes `bytes` as strict UTF-8, without its byte-order mark, or names the cause of the refusal. */
export function decodeTextFile(bytes: Uint8Array): { text: string } | { error: DecodeError } {
	if (hasSignature(bytes, WORKBOOK_SIGNATURES)) return { error: "workbook" };
	if (hasSignature(bytes, DOCUMENT_SIGNATURES)) return { error: "not_text" };
	if (bytes.includes(0)) {
		// NUL is valid UTF-8. UTF-16 has one beside each ASCII character; binary formats have runs.
		const hasNulRun = bytes.some((byte, index) => byte === 0 && bytes[index + 1] === 0);
		return { error: hasNulRun ? "not_text" : "not_utf8" };
	}
	try {
		return { text: new TextDecoder("utf-8", { fatal: true }).decode(bytes) };
	} catch {
		return { error: "not_utf8" };
	}
}
