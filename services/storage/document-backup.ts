import type { KeyValueStore } from "./key-value-store";

/** Copies `text` to the first free backup key of `key`, unless an earlier backup already holds it. */
export async function backUpDocument(
	store: KeyValueStore,
	key: string,
	text: string,
): Promise<void> {
	for (let backupNumber = 1; ; backupNumber += 1) {
		const backupKey = `kazoo-backup/${key}/${backupNumber}`;
		const backupText = await store.getItem(backupKey);
		if (backupText === text) return;
		if (backupText === null) return store.setItem(backupKey, text);
	}
}
