import { useEffect } from "react";
import { useServices } from "@/contexts/services-context";
import { useAppState } from "@/contexts/store-context";

/** Keeps the screen on while `isNeeded` is true and the keep-awake setting is on. */
export function useKeepAwake(isNeeded: boolean): void {
	const { keepAwake } = useServices();
	const isEnabled = useAppState((state) => state.settings.keepAwake);

	useEffect(
		() => (isNeeded && isEnabled ? keepAwake.acquireLock() : undefined),
		[isNeeded, isEnabled, keepAwake],
	);
}
