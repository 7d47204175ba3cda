import { useCallback, useSyncExternalStore } from "react";
import { useServices } from "@/contexts/services-context";
import { getNextSecondDelayMs, isRunning } from "@/domain/timer/countdown";
import type { Countdown } from "@/models/countdown";

/**
 * Evaluates `read` each time `countdown` passes a whole second, also after its deadline, and on
 * return to the foreground. The component renders only when the result changes.
 */
export function useCountdownReading<Reading extends number | boolean | null>(
	countdown: Countdown,
	read: (countdown: Countdown, nowMs: number) => Reading,
): Reading {
	const { appHost } = useServices();

	const subscribeToTicks = useCallback(
		(notify: () => void) => {
			let timeoutId: ReturnType<typeof setTimeout> | undefined;

			function handleTick(): void {
				clearTimeout(timeoutId);
				notify();
				if (!isRunning(countdown)) return;
				timeoutId = setTimeout(handleTick, getNextSecondDelayMs(countdown, Date.now()));
			}

			handleTick();
			const unsubscribeFromHost = appHost.subscribeToForeground(handleTick);
			return () => {
				clearTimeout(timeoutId);
				unsubscribeFromHost();
			};
		},
		[countdown, appHost],
	);

	return useSyncExternalStore(subscribeToTicks, () => read(countdown, Date.now()));
}
