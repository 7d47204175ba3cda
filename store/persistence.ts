import type { AppStore } from "./app-store";

/**
 * Saves the documents that changed, and resolves to whether that succeeded.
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

/** Saves after every change. Returns the function that stops it. */
export function startPersistence(store: AppStore): () => void {
	return store.subscribe((state, previousState) => {
		const isSaveOutcome = state.hasSaveFailed !== previousState.hasSaveFailed;
		if (!isSaveOutcome) void saveChanges(store);
	});
}
