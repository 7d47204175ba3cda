/** The operating system's view of the app: lifecycle, language and root window. */
export interface AppHost {
	/** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
	subscribeToForeground(listener: () => void): () => void;
	/** Returns the user's language codes ("fr", "en") in order of preference. */
	getLanguageCodes(): string[];
	hideSplashScreen(): void;
	/** Sets the colour behind the React view, visible during rotation and transitions. */
	setRootBackground(colour: string): void;
}
