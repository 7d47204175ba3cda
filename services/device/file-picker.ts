import { File } from "expo-file-system";
import type { FilePicker } from "../file-picker";

/** On Android `File.name` is a document id, such as "primary:Download/cards.csv" or "msf:31". */
const FILE_NAME = /[^:/]+\.\w+$/;

export function createDeviceFilePicker(): FilePicker {
	return {
		async pickFile() {
			// No MIME type filter: Android providers label CSV files inconsistently.
			const { result: file } = await File.pickFileAsync();
			if (!file) return null;
			return {
				name: FILE_NAME.exec(file.name)?.[0],
				sizeBytes: file.size,
				readBytes: () => file.bytes(),
			};
		},
	};
}
