export interface PickedFile {
	/** Absent when the system does not reveal it. */
	name?: string;
	sizeBytes: number;
	readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
	/** Resolves to null when the user cancels. */
	pickFile(): Promise<PickedFile | null>;
}
