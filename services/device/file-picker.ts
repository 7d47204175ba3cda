import { Directory, File, Paths } from "expo-file-system";
import { MAX_BYTES } from "@/models/limits";
import type { FilePicker } from "../file-picker";

/**
 * `File.name` is the last segment of the URI, which on Android is often a document id ("msf:42").
 * expo-file-system reveals the display name only by naming a copy after it.
 */
async function getDisplayName(file: File): Promise<string> {
	const exceedsEveryLimit = file.size > MAX_BYTES.backupFile;
	if (!file.uri.startsWith("content:") || exceedsEveryLimit) return file.name;

	const directory = new Directory(Paths.cache, "picked-file");
	// A kill during the copy leaves the directory behind.
	if (directory.exists) directory.delete();
	directory.create();
	try {
		await file.copy(directory);
		return directory.list()[0]?.name ?? file.name;
	} finally {
		directory.delete();
	}
}

export function createDeviceFilePicker(): FilePicker {
	return {
		async pickFile() {
			// No MIME type filter: Android providers label CSV files inconsistently.
			const { result: file } = await File.pickFileAsync();
			if (!file) return null;
			return {
				name: await getDisplayName(file),
				sizeBytes: file.size,
				readBytes: () => file.bytes(),
			};
		},
	};
}
