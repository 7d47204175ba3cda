/** Card-back photos in the app's document directory, addressed by file name. */
export interface PhotoStore {
	writePhoto(fileName: string, imageBase64: string): Promise<void>;
	/** Resolves to base64, or to null when the file is missing. */
	readPhoto(fileName: string): Promise<string | null>;
	/** Returns a URI that an image component can show, or null when the file is missing. */
	getPhotoUri(fileName: string): string | null;
	/** Deleting a missing file succeeds. */
	deletePhoto(fileName: string): Promise<void>;
}
