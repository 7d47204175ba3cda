import { COLLECTION_NAMES } from "@/models/stored-data";
import type { AppStore } from "./app-store";

/**
 * Saves the documents that changed, and resolves to true when all are stored.
 * A failure keeps the state in memory and sets `hasSaveFailed`.
 */
export async function saveChanges(store: AppStore): Promise<boolean> {
	const hasSaveFailed = await store.services.repository.saveData(store.getState()).then(
		() => false,
		() => true,
	);
	if (hasSaveFailed !== store.getState().hasSaveFailed) store.setState({ hasSaveFailed });
	return !hasSaveFailed;
}

/** Saves after every change of stored data. Returns the function that stops it. */
export function startPersistence(store: AppStore): () => void {
	const unsubscribeFromStore = store.subscribe((state, previousState) => {
		const hasChanged = COLLECTION_NAMES.some((name) => state[name] !== previousState[name]);
		if (hasChanged) void saveChanges(store);
	});
	// The user may have left the app to free some space.
	const unsubscribeFromForeground = store.services.appHost.subscribeToForeground(() => {
		if (store.getState().hasSaveFailed) void saveChanges(store);
	});
	return () => {
		unsubscribeFromStore();
		unsubscribeFromForeground();
	};
}
