import type { PhotoStore } from "@/services/photo-store";

const KEY_PREFIX = "kazoo/photos/";

function getPhotoUri(fileName: string): string | null {
	return localStorage.getItem(KEY_PREFIX + fileName);
}

/** Keeps photos as data URIs in localStorage, because `getPhotoUri` is synchronous. */
export function createBrowserPhotoStore(): PhotoStore {
	return {
		async writePhoto(fileName, imageBase64) {
			const mimeType = fileName.endsWith(".webp") ? "image/webp" : "image/jpeg";
			localStorage.setItem(KEY_PREFIX + fileName, `data:${mimeType};base64,${imageBase64}`);
		},
		async readPhoto(fileName) {
			return getPhotoUri(fileName)?.split(",")[1] ?? null;
		},
		getPhotoUri,
		async deletePhoto(fileName) {
			localStorage.removeItem(KEY_PREFIX + fileName);
		},
	};
}
