import { type DecodeError, decodeTextFile } from "@/domain/import-export/decode-text-file";
import type { AppStore } from "@/store/app-store";

export type PickError = "too_large" | "unreadable";

/** Lets the user pick a file and reads it. Resolves to null when they cancel. */
export async function pickFile(
	store: AppStore,
	maxBytes: number,
): Promise<{ name?: string; bytes: Uint8Array } | { error: PickError } | null> {
	try {
		const file = await store.services.filePicker.pickFile();
		if (!file) return null;
		if (file.sizeBytes > maxBytes) return { error: "too_large" };
		return { name: file.name, bytes: await file.readBytes() };
	} catch {
		return { error: "unreadable" };
	}
}

/** Like `pickFile`, and decodes the file. */
export async function pickTextFile(
	store: AppStore,
	maxBytes: number,
): Promise<{ text: string } | { error: DecodeError | PickError } | null> {
	const file = await pickFile(store, maxBytes);
	return file && "bytes" in file ? decodeTextFile(file.bytes) : file;
}
