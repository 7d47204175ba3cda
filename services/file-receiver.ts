import type { PickedFile } from "./file-picker";

/** The files that another app, such as a chat, opens in Kazoo. */
export interface FileReceiver {
	/**
	 * Calls `listener` with the file that launched the app, if any, and with each later one.
	 * Returns the unsubscribe function.
	 */
	subscribeToFiles(listener: (file: PickedFile) => void): () => void;
}
