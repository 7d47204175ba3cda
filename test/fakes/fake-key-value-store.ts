import { Buffer } from "node:buffer";
import type { KeyValueStore } from "@/services/storage/key-value-store";

const MEGABYTE = 1024 * 1024;
/** The size of Android's CursorWindow: a larger value is written, but cannot be read. */
const MAX_READABLE_BYTES = 2 * MEGABYTE;
const DEFAULT_MAX_DATABASE_BYTES = 64 * MEGABYTE;

export interface FakeKeyValueStore extends KeyValueStore {
	entries: Map<string, string>;
	/** The successful sets and removals in order; a removal has a null value. */
	writes: { key: string; value: string | null }[];
	maxDatabaseBytes: number;
	/** Applies to sets and removals. */
	shouldRejectWrite: (key: string) => boolean;
	shouldRejectRead: (key: string) => boolean;
}

function calculateDatabaseBytes(entries: ReadonlyMap<string, string>): number {
	return [...entries].reduce(
		(total, [key, value]) => total + Buffer.byteLength(key) + Buffer.byteLength(value),
		0,
	);
}

/** Returns an in-memory KeyValueStore with the limits of AsyncStorage on Android. */
export function createFakeKeyValueStore(
	initialEntries: Record<string, string> = {},
): FakeKeyValueStore {
	function readValue(key: string): string | null {
		if (store.shouldRejectRead(key)) throw new Error(`read of ${key} rejected`);
		const value = store.entries.get(key) ?? null;
		if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
			throw new Error(`value of ${key} exceeds ${MAX_READABLE_BYTES} bytes`);
		}
		return value;
	}

	/** One transaction: it writes all of `entries` or none. */
	function writeEntries(entries: [string, string][]): void {
		const keys = entries.map(([key]) => key);
		if (keys.some((key) => store.shouldRejectWrite(key)))
			throw new Error(`write of ${keys} rejected`);
		if (calculateDatabaseBytes(new Map([...store.entries, ...entries])) > store.maxDatabaseBytes) {
			throw new Error(`write of ${keys} exceeds maxDatabaseBytes ${store.maxDatabaseBytes}`);
		}
		for (const [key, value] of entries) {
			store.entries.set(key, value);
			store.writes.push({ key, value });
		}
	}

	const store: FakeKeyValueStore = {
		entries: new Map(Object.entries(initialEntries)),
		writes: [],
		maxDatabaseBytes: DEFAULT_MAX_DATABASE_BYTES,
		shouldRejectWrite: () => false,
		shouldRejectRead: () => false,

		async getAllKeys() {
			return [...store.entries.keys()];
		},
		getItem: async (key) => readValue(key),
		setItem: async (key, value) => writeEntries([[key, value]]),
		multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
		multiSet: async (entries) => writeEntries(entries),
		async removeItem(key) {
			if (store.shouldRejectWrite(key)) throw new Error(`removal of ${key} rejected`);
			store.entries.delete(key);
			store.writes.push({ key, value: null });
		},
	};
	return store;
}
