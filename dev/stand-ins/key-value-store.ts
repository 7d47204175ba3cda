import { createStore, del, get, keys, set } from "idb-keyval";
import type { KeyValueStore } from "@/services/storage/key-value-store";

/** Uses IndexedDB: in a browser AsyncStorage uses localStorage, whose 5 MB cannot hold ten seasons. */
export function createBrowserKeyValueStore(): KeyValueStore {
	const objectStore = createStore("kazoo", "documents");
	return {
		getAllKeys: () => keys<string>(objectStore),
		getItem: async (key) => (await get<string>(key, objectStore)) ?? null,
		setItem: (key, value) => set(key, value, objectStore),
		removeItem: (key) => del(key, objectStore),
	};
}
