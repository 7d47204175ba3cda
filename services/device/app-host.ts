import { getLocales } from "expo-localization";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { AccessibilityInfo, Appearance, AppState } from "react-native";
import type { AppHost } from "../app-host";
import { ignoreRejection } from "./ignore-rejection";

/** Holds the splash screen until `hideSplashScreen`, so call it before the first render. */
export function createDeviceAppHost(): AppHost {
	ignoreRejection(preventAutoHideAsync());

	return {
		isInForeground: () => AppState.currentState === "active",
		subscribeToForeground(listener) {
			const subscription = AppState.addEventListener("change", (state) => {
				if (state === "active") listener();
			});
			return () => subscription.remove();
		},
		getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
		announceText: (text) =>
			AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
		setNativeAppearance: (appearance) =>
			Appearance.setColorScheme(appearance === "system" ? "auto" : appearance),
		hideSplashScreen: () => hide(),
		setRootBackground: (colour) => ignoreRejection(setBackgroundColorAsync(colour)),
	};
}
