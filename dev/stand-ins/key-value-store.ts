import { createStore, del, get, getMany, keys, set, setMany } from "idb-keyval";
import type { KeyValueStore } from "@/services/storage/key-value-store";

/** Uses IndexedDB: in a browser AsyncStorage uses localStorage, whose 5 MB cannot hold ten seasons. */
export function createBrowserKeyValueStore(): KeyValueStore {
	const objectStore = createStore("kazoo", "documents");
	return {
		getAllKeys: () => keys<string>(objectStore),
		getItem: async (key) => (await get<string>(key, objectStore)) ?? null,
		setItem: (key, value) => set(key, value, objectStore),
		async multiGet(itemKeys) {
			const values = await getMany<string>([...itemKeys], objectStore);
			return itemKeys.map((key, index) => [key, values[index] ?? null]);
		},
		multiSet: (entries) => setMany(entries, objectStore),
		removeItem: (key) => del(key, objectStore),
	};
}
