import { decodeTextFile } from "./decode-text-file";

function encodeText(text: string, encoding: BufferEncoding): Uint8Array {
	return Uint8Array.from(Buffer.from(text, encoding));
}

describe("decodeTextFile", () => {
	it("decodes UTF-8 without its byte-order mark", () => {
		expect(decodeTextFile(encodeText("\ufeffL’œuf 🎭", "utf8"))).toEqual({ text: "L’œuf 🎭" });
	});

	it("decodes an empty file", () => {
		expect(decodeTextFile(new Uint8Array())).toEqual({ text: "" });
	});

	it.each([
		["Windows-1252", encodeText("Marée basse", "latin1")],
		["UTF-16 with a byte-order mark", encodeText("\ufeffL’œuf", "utf16le")],
		["UTF-16LE without a byte-order mark", encodeText("Low tide", "utf16le")],
		["UTF-16BE without a byte-order mark", encodeText("\0F\0o\0g", "latin1")],
	])("returns not_utf8 for %s", (_encoding, bytes) => {
		expect(decodeTextFile(bytes)).toEqual({ error: "not_utf8" });
	});

	it.each([
		["workbook", "an .xlsx, .ods or .numbers file", "PK\x03\x04\x14\0\0\0"],
		["workbook", "an .xls file", "\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"],
		["not_text", "a PDF file", "%PDF-1.4\n1 0 obj"],
		["not_text", "an RTF file", "{\\rtf1\\ansi Low tide}"],
		["not_text", "a PNG file", "\x89PNG\r\n\x1a\n\0\0\0\rIHDR"],
	])("returns %s for %s", (error, _description, content) => {
		expect(decodeTextFile(encodeText(content, "latin1"))).toEqual({ error });
	});
});
