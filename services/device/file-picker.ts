import { File } from "expo-file-system";
import type { FilePicker } from "../file-picker";

export function createDeviceFilePicker(): FilePicker {
	return {
		async pickFile() {
			// No MIME type filter: Android providers label CSV files inconsistently.
			const { result: file } = await File.pickFileAsync();
			if (!file) return null;
			return {
				sizeBytes: file.size,
				readBytes: () => file.bytes(),
			};
		},
	};
}
