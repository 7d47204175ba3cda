import { recoverPendingCardBack } from "@/store/programme/card-back-actions";
import { warmThemeCaches } from "@/store/themes/warm-theme-caches";
import { startAlertScheduler } from "@/store/timer/alert-scheduler";
import type { AppStore } from "./app-store";
import { startNoticeExpiry } from "./notices";
import { startPersistence } from "./persistence";

/** Starts the subscriptions and timers that are independent of screens. Returns the function that stops them. */
export function startStore(store: AppStore): () => void {
	// Persistence comes first: the scheduler finishes a countdown that elapsed while the app was closed.
	const stopFunctions = [
		startPersistence(store),
		startNoticeExpiry(store),
		startAlertScheduler(store),
	];
	void recoverPendingCardBack(store);
	void warmThemeCaches(store);

	return () => {
		for (const stopProcess of stopFunctions) stopProcess();
	};
}
