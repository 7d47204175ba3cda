import { useAppState, useAppStore } from "@/contexts/store-context";
import type { Settings } from "@/models/settings";
import { updateSettings } from "@/store/settings/settings-actions";

/** Returns the settings and a function that changes them. A change applies and is saved at once. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
	const store = useAppStore();
	return [useAppState((state) => state.settings), (changes) => updateSettings(store, changes)];
}
