import { getByteLength } from "@/domain/text";
import { MAX_BYTES } from "@/models/limits";
import { type CollectionName, EMPTY_STORED_DATA, type StoredData } from "@/models/stored-data";
import type { LoadResult, Repository } from "../repository";
import { backUpDocument } from "./document-backup";
import { encodeDocument } from "./document-format";
import { type StoredDocument, splitIntoDocuments, WRITE_ORDER } from "./document-keys";
import type { KeyValueStore } from "./key-value-store";
import { loadStoredData } from "./load-stored-data";

/** A collection is not written while a write of its prerequisite has failed. */
const PREREQUISITES: Partial<Record<CollectionName, CollectionName>> = {
	themes: "categories",
	quickRun: "sessionsByMonth",
};

/** The saved value of a key until its write succeeds: on iOS a rejected write can still take effect. */
const UNKNOWN_VALUE = Symbol("unknown");

export function createKeyValueRepository(store: KeyValueStore): Repository {
	let savedDocuments = splitIntoDocuments(EMPTY_STORED_DATA);
	let keysWithoutBackup = new Set<string>();
	let latestData: StoredData = EMPTY_STORED_DATA;
	let previousTask: Promise<unknown> = Promise.resolve();

	/** Runs `task` after the previous one, whether or not that one failed. */
	function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
		const result = previousTask.then(task, task);
		previousTask = result;
		return result;
	}

	async function readAllDocuments(): Promise<LoadResult> {
		const result = await loadStoredData(store);
		const unreadableDocuments = result.problems.filter(({ kind }) => kind === "unreadable");
		savedDocuments = splitIntoDocuments(result.data);
		keysWithoutBackup = new Set(unreadableDocuments.map(({ key }) => key));
		return result;
	}

	async function retryBackup(key: string): Promise<void> {
		// The user chose to continue without this document, so a second rejected read permits the write.
		const text = await store.getItem(key).catch(() => null);
		if (text !== null) await backUpDocument(store, key, text);
		keysWithoutBackup.delete(key);
	}

	async function writeDocument(key: string, document: StoredDocument): Promise<void> {
		const text = encodeDocument(document.value);
		const sizeBytes = getByteLength(text);
		if (sizeBytes > MAX_BYTES.document) {
			throw new RangeError(
				`${key} must be at most ${MAX_BYTES.document} bytes, received ${sizeBytes}`,
			);
		}
		if (keysWithoutBackup.has(key)) await retryBackup(key);
		savedDocuments.set(key, { ...document, value: UNKNOWN_VALUE });
		await store.setItem(key, text);
		savedDocuments.set(key, document);
	}

	async function removeDocument(key: string, document: StoredDocument): Promise<void> {
		if (keysWithoutBackup.has(key)) await retryBackup(key);
		savedDocuments.set(key, { ...document, value: UNKNOWN_VALUE });
		await store.removeItem(key);
		savedDocuments.delete(key);
	}

	/** A failed write does not stop the writes of unrelated documents. */
	async function writeLatestData(): Promise<void> {
		const documents = splitIntoDocuments(latestData);
		const errors = new Map<CollectionName, unknown>();
		const changedDocuments = [...documents].filter(
			([key, { value }]) => savedDocuments.get(key)?.value !== value,
		);
		for (const collection of WRITE_ORDER) {
			const prerequisite = PREREQUISITES[collection];
			if (prerequisite && errors.has(prerequisite)) continue;
			// The documents of one collection are independent, and a restore changes hundreds.
			const writes = changedDocuments
				.filter(([_key, document]) => document.collection === collection)
				.map(([key, document]) =>
					writeDocument(key, document).catch((error) => errors.set(collection, error)),
				);
			await Promise.all(writes);
		}
		for (const [key, document] of savedDocuments) {
			if (documents.has(key)) continue;
			await removeDocument(key, document).catch((error) => errors.set(document.collection, error));
		}
		if (errors.size > 0) {
			throw new Error(`write failed for ${[...errors.keys()].join(", ")}`, {
				cause: [...errors.values()],
			});
		}
	}

	return {
		loadData: () => enqueueTask(readAllDocuments),
		saveData(data) {
			latestData = data;
			return enqueueTask(writeLatestData);
		},
	};
}
