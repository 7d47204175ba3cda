import { File, Paths } from "expo-file-system";
import type { PhotoStore } from "../photo-store";

/** Resolved on each use, because the iOS container path changes between app versions. */
function getPhotoFile(fileName: string): File {
	return new File(Paths.document, "card-backs", fileName);
}

export function createDevicePhotoStore(): PhotoStore {
	return {
		async writePhoto(fileName, imageBase64) {
			const file = getPhotoFile(fileName);
			file.parentDirectory.create({ idempotent: true });
			// `write` is not atomic: a failure would leave a truncated photo under the final name.
			const temporaryFile = new File(Paths.cache, `${fileName}.tmp`);
			await temporaryFile.write(imageBase64, { encoding: "base64" });
			await temporaryFile.move(file, { overwrite: true });
		},
		async readPhoto(fileName) {
			const file = getPhotoFile(fileName);
			return file.exists ? file.base64() : null;
		},
		getPhotoUri(fileName) {
			const file = getPhotoFile(fileName);
			return file.exists ? file.uri : null;
		},
		async deletePhoto(fileName) {
			const file = getPhotoFile(fileName);
			if (file.exists) file.delete();
		},
	};
}
