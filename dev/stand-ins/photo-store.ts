import type { PhotoStore } from "@/services/photo-store";

const KEY_PREFIX = "kazoo/photos/";
const DATA_URI_PREFIX = "data:image/jpeg;base64,";

function getPhotoUri(fileName: string): string | null {
	return localStorage.getItem(KEY_PREFIX + fileName);
}

/** Keeps photos as data URIs in localStorage, because `getPhotoUri` is synchronous. */
export function createBrowserPhotoStore(): PhotoStore {
	return {
		async writePhoto(fileName, jpegBase64) {
			localStorage.setItem(KEY_PREFIX + fileName, DATA_URI_PREFIX + jpegBase64);
		},
		async readPhoto(fileName) {
			return getPhotoUri(fileName)?.slice(DATA_URI_PREFIX.length) ?? null;
		},
		getPhotoUri,
		async deletePhoto(fileName) {
			localStorage.removeItem(KEY_PREFIX + fileName);
		},
	};
}
