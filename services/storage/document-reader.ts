import type * as z from "zod";
import type { CollectionName } from "@/models/stored-data";
import type { StorageProblem } from "../repository";
import { backUpDocument } from "./document-backup";
import { decodeDocument, encodeDocument } from "./document-format";
import { COLLECTION_KEYS } from "./document-keys";
import type { KeyValueStore } from "./key-value-store";

export interface DocumentType<Value> {
	schema: z.ZodType<Value>;
	/** Returns the valid part of corrupt content, or null when there is none. */
	recover(content: unknown): Value | null;
}

interface DocumentReader {
	/** The problems met by the reads so far. */
	problems: StorageProblem[];
	/** Resolves to null when the document is absent or has no usable content. */
	readDocument<Value>(collection: CollectionName, type: DocumentType<Value>): Promise<Value | null>;
	/** Reads a collection with several documents, keyed by the suffix of their storage key. */
	readDocuments<Value>(
		collection: CollectionName,
		type: DocumentType<Value>,
	): Promise<Record<string, Value>>;
}

export async function createDocumentReader(store: KeyValueStore): Promise<DocumentReader> {
	const allKeys = await store.getAllKeys();
	const problems: StorageProblem[] = [];

	async function readKey<Value>(
		key: string,
		collection: CollectionName,
		type: DocumentType<Value>,
	): Promise<Value | null> {
		let recoveredValue: Value | null = null;
		try {
			// One read per key: on Android a single oversized row fails a whole multiGet.
			const text = await store.getItem(key);
			if (text === null) return null;
			const decoded = decodeDocument(text, collection, type.schema);
			if (decoded.status === "valid") return decoded.value;

			if (decoded.status === "corrupt") recoveredValue = type.recover(decoded.content);
			await backUpDocument(store, key, text);
			// A newer document stays under its key, where an updated app finds it again.
			if (decoded.status === "corrupt") await replaceDocument(key, recoveredValue);
			problems.push({ key, collection, kind: decoded.status });
		} catch {
			problems.push({ key, collection, kind: "unreadable" });
		}
		return recoveredValue;
	}

	async function replaceDocument(key: string, value: unknown): Promise<void> {
		try {
			await (value === null ? store.removeItem(key) : store.setItem(key, encodeDocument(value)));
		} catch {
			// The corrupt content has a backup, and the next launch repairs it again.
		}
	}

	async function readDocuments<Value>(
		collection: CollectionName,
		type: DocumentType<Value>,
	): Promise<Record<string, Value>> {
		const prefix = COLLECTION_KEYS[collection];
		const values: Record<string, Value> = {};
		const keys = allKeys.filter((key) => key.startsWith(prefix));
		await Promise.all(
			keys.map(async (key) => {
				const value = await readKey(key, collection, type);
				if (value !== null) values[key.slice(prefix.length)] = value;
			}),
		);
		return values;
	}

	return {
		problems,
		readDocument: (collection, type) => readKey(COLLECTION_KEYS[collection], collection, type),
		readDocuments,
	};
}
