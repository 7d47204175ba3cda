import { type DecodeError, decodeTextFile } from "@/domain/import-export/decode-text-file";
import type { AppStore } from "@/store/app-store";

type TextFileResult = { text: string } | { error: DecodeError | "too_large" | "unreadable" };

/** Lets the user pick a file and decodes it. Resolves to null when they cancel. */
export async function pickTextFile(
	store: AppStore,
	maxBytes: number,
): Promise<TextFileResult | null> {
	try {
		const file = await store.services.filePicker.pickFile();
		if (!file) return null;
		if (file.sizeBytes > maxBytes) return { error: "too_large" };
		return decodeTextFile(await file.readBytes());
	} catch {
		return { error: "unreadable" };
	}
}
