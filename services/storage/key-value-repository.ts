import { getByteLength } from "@/domain/text";
import { MAX_BYTES } from "@/models/limits";
import { type CollectionName, EMPTY_STORED_DATA, type StoredData } from "@/models/stored-data";
import type { LoadResult, Repository } from "../repository";
import { backUpDocument } from "./document-backup";
import { encodeDocument } from "./document-format";
import { getKeyCollection, splitIntoDocuments, WRITE_ORDER } from "./document-keys";
import type { KeyValueStore } from "./key-value-store";
import { loadStoredData } from "./load-stored-data";
import { mergePendingData } from "./merge-pending-data";
import { getMainKey, getWritableKey, isPendingKey, listLayerPrefixes } from "./pending-keys";

/** A collection is not written while a write of its prerequisite has failed. */
const PREREQUISITES: Partial<Record<CollectionName, CollectionName>> = {
	themes: "categories",
	quickRun: "sessionsByMonth",
};

/** The saved value of a key until its write succeeds: on iOS a rejected write can still take effect. */
const UNKNOWN_VALUE = Symbol("unknown");

type StoredDocument = [key: string, value: unknown];

function encodeWithinLimit(key: string, value: unknown): string {
	const text = encodeDocument(value);
	const sizeBytes = getByteLength(text);
	if (sizeBytes > MAX_BYTES.document) {
		throw new RangeError(
			`${key} must be at most ${MAX_BYTES.document} bytes, received ${sizeBytes}`,
		);
	}
	return text;
}

export function createKeyValueRepository(store: KeyValueStore): Repository {
	let savedValues = splitIntoDocuments(EMPTY_STORED_DATA);
	let unreadKeys = new Set<string>();
	/** The text of each corrupt document, whose backup may have failed at launch. */
	let corruptTexts = new Map<string, string>();
	/** The pending documents whose content the next save writes to an earlier layer. */
	let mergedKeys = new Set<string>();
	let latestData: StoredData = EMPTY_STORED_DATA;
	let previousTask: Promise<unknown> = Promise.resolve();

	/** Runs `task` after the previous one, whether or not that one failed. */
	function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
		const result = previousTask.then(task, task);
		previousTask = result;
		return result;
	}

	async function readAllDocuments(): Promise<LoadResult> {
		const storedKeys = await store.getAllKeys();
		const pendingKeys = storedKeys.filter(isPendingKey);
		const mainLayer = await loadStoredData(store, storedKeys);
		const pendingLayers = await Promise.all(
			listLayerPrefixes(pendingKeys).map((prefix) => loadStoredData(store, pendingKeys, prefix)),
		);
		const problems = [mainLayer, ...pendingLayers].flatMap((layer) => layer.problems);

		unreadKeys = new Set();
		corruptTexts = new Map();
		for (const problem of problems) {
			if (problem.kind === "corrupt") corruptTexts.set(problem.key, problem.text);
			else unreadKeys.add(problem.key);
		}
		savedValues = splitIntoDocuments(mainLayer.data);
		mergedKeys = new Set();
		for (const key of pendingKeys.filter((pendingKey) => !unreadKeys.has(pendingKey))) {
			savedValues.set(getMainKey(key), UNKNOWN_VALUE);
			if (getWritableKey(getMainKey(key), unreadKeys) !== key) mergedKeys.add(key);
		}
		const data = pendingLayers.map((layer) => layer.data).reduce(mergePendingData, mainLayer.data);
		return { data, problems };
	}

	/** Resolves once the text under `key` may be replaced. */
	async function backUpCorruptText(key: string): Promise<void> {
		const corruptText = corruptTexts.get(key);
		if (corruptText !== undefined) await backUpDocument(store, key, corruptText);
		corruptTexts.delete(key);
	}

	async function removeText(key: string): Promise<void> {
		await backUpCorruptText(key);
		await store.removeItem(key);
	}

	/** Writes `documents` in one call. After a rejection, each one counts as unsaved. */
	async function writeDocuments(documents: StoredDocument[]): Promise<void> {
		const entries = documents.map(([key, value]): [string, string] => [
			getWritableKey(key, unreadKeys),
			encodeWithinLimit(key, value),
		]);
		for (const [key] of documents) savedValues.set(key, UNKNOWN_VALUE);
		for (const [key] of entries) await backUpCorruptText(key);
		await store.multiSet(entries);
		for (const [key, value] of documents) savedValues.set(key, value);
	}

	/** Resolves to the errors. A failed batch is retried by document, so that one cannot stop the others. */
	async function writeCollection(documents: StoredDocument[]): Promise<unknown[]> {
		try {
			await writeDocuments(documents);
			return [];
		} catch (error) {
			if (documents.length === 1) return [error];
			return (await Promise.all(documents.map((document) => writeCollection([document])))).flat();
		}
	}

	async function removeDocument(key: string): Promise<void> {
		savedValues.set(key, UNKNOWN_VALUE);
		await removeText(getWritableKey(key, unreadKeys));
		savedValues.delete(key);
	}

	/** A failed write does not stop the writes of unrelated documents. */
	async function writeLatestData(): Promise<void> {
		const values = splitIntoDocuments(latestData);
		const errors = new Map<CollectionName | undefined, unknown>();

		// Removals come first: in a full database they free the space that the writes need.
		for (const key of [...savedValues.keys()].filter((savedKey) => !values.has(savedKey))) {
			await removeDocument(key).catch((error) => errors.set(getKeyCollection(key), error));
		}
		const changedDocuments = [...values].filter(([key, value]) => savedValues.get(key) !== value);
		for (const collection of WRITE_ORDER) {
			const prerequisite = PREREQUISITES[collection];
			const documents = changedDocuments.filter(([key]) => getKeyCollection(key) === collection);
			if (documents.length === 0 || (prerequisite && errors.has(prerequisite))) continue;
			for (const error of await writeCollection(documents)) errors.set(collection, error);
		}
		if (errors.size > 0) {
			throw new Error(`write failed for ${[...errors.keys()].join(", ")}`, {
				cause: [...errors.values()],
			});
		}

		// Only now is everything that these documents hold stored elsewhere.
		for (const key of mergedKeys) {
			await removeText(key);
			mergedKeys.delete(key);
		}
	}

	return {
		loadData: () => enqueueTask(readAllDocuments),
		saveData(data) {
			latestData = data;
			return enqueueTask(writeLatestData);
		},
		listUnreadCollections: () =>
			WRITE_ORDER.filter((collection) =>
				[...unreadKeys].some((key) => getKeyCollection(getMainKey(key)) === collection),
			),
	};
}
