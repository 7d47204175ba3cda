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
	/** Resolves to null when the document is absent or has no usable content. */
	readDocument<Value>(collection: CollectionName, type: DocumentType<Value>): Promise<Value | null>;
	/** Reads a collection with several documents, keyed by the suffix of their storage key. */
	readDocuments<Value>(
		collection: CollectionName,
		type: DocumentType<Value>,
	): Promise<Record<string, Value>>;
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

/** Reads the documents whose key starts with `layerPrefix`. */
export async function createDocumentReader(
	store: KeyValueStore,
	layerPrefix: string,
): Promise<DocumentReader> {
	const layerKeys = (await store.getAllKeys()).filter(
		(key) => key.startsWith(layerPrefix) && getKeyCollection(key.slice(layerPrefix.length)),
	);
	const texts = await readTexts(store, layerKeys);
	const problems: StorageProblem[] = [];

	async function replaceCorruptDocument(key: string, text: string, value: unknown): Promise<void> {
		try {
			await backUpDocument(store, key, text);
			await (value === null ? store.removeItem(key) : store.setItem(key, encodeDocument(value)));
		} catch {
			// The corrupt text is still under its key, and the next launch repairs it again.
		}
	}

	async function readDocument<Value>(
		collection: CollectionName,
		type: DocumentType<Value>,
		keySuffix = "",
	): Promise<Value | null> {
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
		await replaceCorruptDocument(key, text, value);
		return value;
	}

	async function readDocuments<Value>(
		collection: CollectionName,
		type: DocumentType<Value>,
	): Promise<Record<string, Value>> {
		const prefix = layerPrefix + COLLECTION_KEYS[collection];
		const values: Record<string, Value> = {};
		const keys = layerKeys.filter((key) => key.startsWith(prefix));
		await Promise.all(
			keys.map(async (key) => {
				const keySuffix = key.slice(prefix.length);
				const value = await readDocument(collection, type, keySuffix);
				if (value !== null) values[keySuffix] = value;
			}),
		);
		return values;
	}

	return { problems, readDocument, readDocuments };
}
