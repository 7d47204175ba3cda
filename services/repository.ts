import type { CollectionName, StoredData } from "@/models/stored-data";

export interface StorageProblem {
	key: string;
	collection: CollectionName;
	/** "corrupt" and "newer_format" content has a backup copy; "unreadable" content could not be copied. */
	kind: "corrupt" | "newer_format" | "unreadable";
}

export interface LoadResult {
	data: StoredData;
	problems: StorageProblem[];
}

export interface Repository {
	/** Reads and validates every document. Rejects only when the documents cannot be listed. */
	loadData(): Promise<LoadResult>;
	/**
	 * Writes the documents that differ, by reference, from those last loaded or saved.
	 * Rejects when a write fails; the next call writes that document again.
	 */
	saveData(data: StoredData): Promise<void>;
}
