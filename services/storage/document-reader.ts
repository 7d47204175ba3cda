import type * as z from "zod";
import type { CollectionName } from "@/models/stored-data";
import type { StorageProblem } from "../repository";
import { backUpDocument } from "./document-backup";
import { decodeDocument, encodeDocument } from "./document-format";
import { COLLECTION_KEYS, getKeyCollection } from "./document-keys";
import type { KeyValueStore } from "./key-value-store";
import type { Recovery } from "./recover-content";

export interface DocumentType<Value> {
	schema: z.ZodType<Value>;
	/** Repairs corrupt content. `keySuffix` is the match id or the month, and otherwise empty. */
	recover(content: unknown, keySuffix: string): Recovery<Value>;
}

interface DocumentReader {
	/** The problems that previous reads found. */
	problems: StorageProblem[];
	/** Returns null when the document is absent or has no usable content. */
	readDocument<Value>(collection: CollectionName, type: DocumentType<Value>): Value | null;
	/** Reads a collection with several documents, keyed by the suffix of their storage key. */
	readDocuments<Value>(
		collection: CollectionName,
		type: DocumentType<Value>,
	): Record<string, Value>;
	/** Copies each corrupt document that previous reads found, then replaces it with its repair. */
	saveRepairs(): Promise<void>;
}

interface Repair {
	key: string;
	corruptText: string;
	/** null when nothing is usable. */
	value: unknown;
}

/** Resolves to the text of each key, or to null for one that is unreadable. */
async function readTexts(
	store: KeyValueStore,
	keys: string[],
): Promise<Map<string, string | null>> {
	if (keys.length === 0) return new Map();
	// One unreadable row fails the whole batch, so the keys that it lacks are read one by one.
	const texts = new Map(await store.multiGet(keys).catch(() => []));
	const unreadKeys = keys.filter((key) => !texts.get(key));
	await Promise.all(
		unreadKeys.map(async (key) => texts.set(key, await store.getItem(key).catch(() => null))),
	);
	return texts;
}

async function saveRepair(
	store: KeyValueStore,
	{ key, corruptText, value }: Repair,
): Promise<void> {
	try {
		await backUpDocument(store, key, corruptText);
		await (value === null ? store.removeItem(key) : store.setItem(key, encodeDocument(value)));
	} catch {
		// The corrupt text is still under its key, and the next launch repairs it again.
	}
}

/** Reads the documents of `storedKeys` whose key starts with `layerPrefix`. */
export async function createDocumentReader(
	store: KeyValueStore,
	storedKeys: readonly string[],
	layerPrefix: string,
): Promise<DocumentReader> {
	const layerKeys = storedKeys.filter(
		(key) => key.startsWith(layerPrefix) && getKeyCollection(key.slice(layerPrefix.length)),
	);
	const texts = await readTexts(store, layerKeys);
	const problems: StorageProblem[] = [];
	const repairs: Repair[] = [];

	function readDocument<Value>(
		collection: CollectionName,
		type: DocumentType<Value>,
		keySuffix = "",
	): Value | null {
		const key = layerPrefix + COLLECTION_KEYS[collection] + keySuffix;
		const text = texts.get(key);
		if (text === undefined) return null;
		if (text === null) {
			problems.push({ kind: "unreadable", key, collection });
			return null;
		}
		const decoded = decodeDocument(text, collection, type.schema);
		if (decoded.status === "valid") return decoded.value;
		if (decoded.status === "newer_format") {
			problems.push({ kind: "newer_format", key, collection });
			return null;
		}

		const { value, ...report } = type.recover(decoded.content, keySuffix);
		problems.push({ kind: "corrupt", key, collection, text, ...report });
		repairs.push({ key, corruptText: text, value });
		return value;
	}

	function readDocuments<Value>(
		collection: CollectionName,
		type: DocumentType<Value>,
	): Record<string, Value> {
		const prefix = layerPrefix + COLLECTION_KEYS[collection];
		const values: Record<string, Value> = {};
		for (const key of layerKeys.filter((layerKey) => layerKey.startsWith(prefix))) {
			const keySuffix = key.slice(prefix.length);
			const value = readDocument(collection, type, keySuffix);
			if (value !== null) values[keySuffix] = value;
		}
		return values;
	}

	async function saveRepairs(): Promise<void> {
		await Promise.all(repairs.map((repair) => saveRepair(store, repair)));
	}

	return { problems, readDocument, readDocuments, saveRepairs };
}
