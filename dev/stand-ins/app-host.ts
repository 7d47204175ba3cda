import type { AppHost } from "@/services/app-host";
import { createDeviceAppHost } from "@/services/device/app-host";

/** A browser has neither a queue of screen-reader announcements nor native views to recolour. */
export function createBrowserAppHost(): AppHost {
	return { ...createDeviceAppHost(), announceText() {}, setNativeAppearance() {} };
}
