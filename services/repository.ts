import type { CollectionName, StoredData } from "@/models/stored-data";

/** What the repair of a corrupt document could not keep. */
type DataLoss =
	| { kind: "everything" }
	| { kind: "rows"; lostCount: number; rowCount: number }
	/** Some fields took their default. */
	| { kind: "fields" }
	/** A match lost a card, a foul or a rule. */
	| { kind: "score" };

/** A document that is left in place. Changes to its content are saved beside it. */
interface UnreadDocument {
	kind: "unreadable" | "newer_format";
	key: string;
	collection: CollectionName;
}

export interface CorruptDocument {
	kind: "corrupt";
	key: string;
	collection: CollectionName;
	/** The stored text, before its repair. */
	text: string;
	loss: DataLoss;
	matchTitle?: string;
}

export type StorageProblem = UnreadDocument | CorruptDocument;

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
	/** Returns the collections with a document that the last load could not read. */
	listUnreadCollections(): CollectionName[];
}
