// Hermes lacks Intl.PluralRules, without which i18next applies English plurals to French.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";
import { en } from "./en";
import { fr } from "./fr";
import { isolateText } from "./isolate-text";
import type { Language } from "./language";

export function createI18n(language: Language): i18n {
	const instance = createInstance();
	void instance.init({
		lng: language,
		resources: { en: { translation: en }, fr: { translation: fr } },
		initAsync: false,
		// Replaces HTML escaping: React Native renders text literally, and documents escape their own.
		interpolation: { escape: isolateText },
	});
	return instance;
}
