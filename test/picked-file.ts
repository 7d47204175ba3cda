import { Buffer } from "node:buffer";
import type { PickedFile } from "@/services/file-picker";

export function createPickedFile(text: string, encoding: BufferEncoding = "utf8"): PickedFile {
	const bytes = Uint8Array.from(Buffer.from(text, encoding));
	return { sizeBytes: bytes.length, readBytes: async () => bytes };
}
