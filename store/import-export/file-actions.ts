import { type DecodeError, decodeTextFile } from "@/domain/import-export/decode-text-file";
import type { PickedFile } from "@/services/file-picker";
import type { AppStore } from "@/store/app-store";

export type PickError = "too_large" | "unreadable";

export type FileContent = { name?: string; bytes: Uint8Array } | { error: PickError };

export async function readFile(file: PickedFile, maxBytes: number): Promise<FileContent> {
	try {
		if (file.sizeBytes > maxBytes) return { error: "too_large" };
		return { name: file.name, bytes: await file.readBytes() };
	} catch {
		return { error: "unreadable" };
	}
}

/** Lets the user pick a file and reads it. Resolves to null when they cancel. */
export async function pickFile(store: AppStore, maxBytes: number): Promise<FileContent | null> {
	try {
		const file = await store.services.filePicker.pickFile();
		return file && (await readFile(file, maxBytes));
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
