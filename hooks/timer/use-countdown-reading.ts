import { useCallback, useSyncExternalStore } from "react";
import { useServices } from "@/contexts/services-context";
import { getRemainingMs, isRunning } from "@/domain/timer/countdown";
import type { Countdown } from "@/models/countdown";

/**
 * Evaluates `read` each time `countdown` passes a whole second and on return to the foreground.
 * The component renders only when the result changes.
 */
export function useCountdownReading<Reading extends number | null>(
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
				const remainingMs = getRemainingMs(countdown, Date.now());
				if (isRunning(countdown) && remainingMs > 0)
					timeoutId = setTimeout(handleTick, remainingMs % 1000 || 1000);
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
