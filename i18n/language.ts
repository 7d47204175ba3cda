const LANGUAGES = ["en", "fr"] as const;
export type Language = (typeof LANGUAGES)[number];

function isLanguage(code: string): code is Language {
	return LANGUAGES.some((language) => language === code);
}

/** Resolves "system" to the first device language that the app has, or to English. */
export function resolveLanguage(
	setting: Language | "system",
	deviceLanguageCodes: readonly string[],
): Language {
	return setting === "system" ? (deviceLanguageCodes.find(isLanguage) ?? "en") : setting;
}
