import { getByteLength } from "@/domain/text";
import { MAX_BYTES } from "@/models/limits";
import { type CollectionName, EMPTY_STORED_DATA, type StoredData } from "@/models/stored-data";
import type { Repository } from "../repository";
import { encodeDocument } from "./document-format";
import { type StoredDocument, splitIntoDocuments } from "./document-keys";
import type { KeyValueStore } from "./key-value-store";
import { loadStoredData } from "./load-stored-data";

/** A collection is not written while a write of its prerequisite has failed. */
const PREREQUISITES: Partial<Record<CollectionName, CollectionName>> = {
	themes: "categories",
	quickRun: "sessionsByMonth",
};

export function createKeyValueRepository(store: KeyValueStore): Repository {
	let savedDocuments = splitIntoDocuments(EMPTY_STORED_DATA);
	let latestData: StoredData = EMPTY_STORED_DATA;
	let previousSave: Promise<void> = Promise.resolve();

	async function writeDocument(key: string, document: StoredDocument): Promise<void> {
		const text = encodeDocument(document.value);
		const sizeBytes = getByteLength(text);
		if (sizeBytes > MAX_BYTES.document) {
			throw new RangeError(
				`${key} must be at most ${MAX_BYTES.document} bytes, received ${sizeBytes}`,
			);
		}
		await store.setItem(key, text);
		savedDocuments.set(key, document);
	}

	async function removeDocumentsNotIn(documents: Map<string, StoredDocument>): Promise<void> {
		for (const key of savedDocuments.keys()) {
			if (documents.has(key)) continue;
			await store.removeItem(key);
			savedDocuments.delete(key);
		}
	}

	/** A failed write does not stop the writes of unrelated documents. */
	async function writeLatestData(): Promise<void> {
		const documents = splitIntoDocuments(latestData);
		const errors = new Map<CollectionName, unknown>();
		for (const [key, document] of documents) {
			if (savedDocuments.get(key)?.value === document.value) continue;
			const prerequisite = PREREQUISITES[document.collection];
			if (prerequisite && errors.has(prerequisite)) continue;
			await writeDocument(key, document).catch((error) => errors.set(document.collection, error));
		}
		await removeDocumentsNotIn(documents);
		if (errors.size > 0) {
			throw new Error(`write failed for ${[...errors.keys()].join(", ")}`, {
				cause: [...errors.values()],
			});
		}
	}

	return {
		async loadData() {
			const result = await loadStoredData(store);
			savedDocuments = splitIntoDocuments(result.data);
			return result;
		},
		saveData(data) {
			latestData = data;
			// Saves run one at a time, and each writes the newest data whether or not the previous one failed.
			previousSave = previousSave.then(writeLatestData, writeLatestData);
			return previousSave;
		},
	};
}
