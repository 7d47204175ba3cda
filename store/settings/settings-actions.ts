import { type Language, resolveLanguage } from "@/i18n/language";
import type { Settings } from "@/models/settings";
import type { AppStore } from "@/store/app-store";

export function updateSettings(store: AppStore, changes: Partial<Settings>): void {
	store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

export function getLanguage(store: AppStore): Language {
	return resolveLanguage(
		store.getState().settings.language,
		store.services.appHost.getLanguageCodes(),
	);
}
