import type { Settings } from "@/models/settings";

/** The operating system's view of the app: lifecycle, language, screen reader and root window. */
export interface AppHost {
	/** Returns false while the device is locked or another app is in front. */
	isInForeground(): boolean;
	/** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
	subscribeToForeground(listener: () => void): () => void;
	/** Returns the user's language codes ("fr", "en") in order of preference. */
	getLanguageCodes(): string[];
	/** Queues `text` as a screen-reader announcement. */
	announceText(text: string): void;
	/** Applies the appearance setting to the keyboard and the system pickers. */
	setNativeAppearance(appearance: Settings["appearance"]): void;
	hideSplashScreen(): void;
	/** Sets the colour behind the React view, visible during rotation and transitions. */
	setRootBackground(colour: string): void;
}
