import { createDeviceHaptics } from "@/services/device/haptics";
import type { Haptics } from "@/services/haptics";

/** Chromium logs an error for a vibration before the first tap, as when a restored timer ends. */
export function createBrowserHaptics(): Haptics {
	const haptics = createDeviceHaptics();
	return {
		triggerHaptic(kind) {
			if (navigator.userActivation.hasBeenActive) haptics.triggerHaptic(kind);
		},
	};
}
