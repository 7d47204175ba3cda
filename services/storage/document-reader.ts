import type * as z from "zod";
import type { CollectionName } from "@/models/stored-data";
import type { StorageProblem } from "../repository";
import { backUpDocument } from "./document-backup";
import { decodeDocument, encodeDocument } from "./document-format";
import { COLLECTION_KEYS } from "./document-keys";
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

/** Reads the documents whose key starts with `layerPrefix`. */
export async function createDocumentReader(
	store: KeyValueStore,
	layerPrefix: string,
): Promise<DocumentReader> {
	const allKeys = await store.getAllKeys();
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
		if (!allKeys.includes(key)) return null;

		// One read per key: on Android a single oversized row fails a whole multiGet.
		const text = await store.getItem(key).catch(() => null);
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
		const keys = allKeys.filter((key) => key.startsWith(prefix));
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
