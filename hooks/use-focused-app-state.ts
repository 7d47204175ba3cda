import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useAppState, useAppStore } from "@/contexts/store-context";
import type { AppState } from "@/store/app-store";

/**
 * Like `useAppState`, but holds its value while the screen is covered. Tabs stay mounted under a
 * match, and would otherwise sort and render their lists on each vote.
 */
export function useFocusedAppState<Value>(selector: (state: AppState) => Value): Value {
	const store = useAppStore();
	const isFocused = useIsFocused();
	const [heldValue, setHeldValue] = useState(() => selector(store.getState()));
	const value = useAppState((state) => (isFocused ? selector(state) : heldValue));
	if (value !== heldValue) setHeldValue(value);
	return value;
}
