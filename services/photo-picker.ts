export type PhotoPickResult =
	| { status: "picked"; imageBase64: string }
	| { status: "cancelled" }
	| { status: "denied"; canAskAgain: boolean };

export interface PhotoPicker {
	/** Opens the photo library. The picked photo is scaled down to a card-sized WebP image. */
	pickPhoto(): Promise<PhotoPickResult>;
	/** Returns a pick that Android interrupted by destroying the activity, or "cancelled". */
	getPendingPhoto(): Promise<PhotoPickResult>;
	openSystemSettings(): Promise<void>;
}
