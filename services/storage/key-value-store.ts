/** The subset of AsyncStorage that the repository uses. */
export interface KeyValueStore {
	getAllKeys(): Promise<readonly string[]>;
	getItem(key: string): Promise<string | null>;
	setItem(key: string, value: string): Promise<void>;
	/** Rejects whole when one row is unreadable. */
	multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
	/** After a rejection, Android has written no entry, and iOS any of them. */
	multiSet(entries: [string, string][]): Promise<void>;
	removeItem(key: string): Promise<void>;
}
