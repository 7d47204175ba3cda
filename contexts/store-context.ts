import { useStore as useZustandStore } from "zustand";
import type { AppState, AppStore } from "@/store/app-store";
import { createRequiredContext } from "./create-required-context";

export const [StoreContext, useAppStore] = createRequiredContext<AppStore>("StoreContext");

/** Subscribes to one value of the state. `selector` must not create an object. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
	return useZustandStore(useAppStore(), selector);
}
