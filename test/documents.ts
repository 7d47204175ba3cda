import type { DocumentContext } from "@/domain/import-export/documents/document-context";
import { createI18n } from "@/i18n/create-i18n";
import type { Language } from "@/i18n/language";
import type { Category } from "@/models/theme";

export function createDocumentContext(
	language: Language = "en",
	categories: Category[] = [],
): DocumentContext {
	return { t: createI18n(language).t, language, categories, caucusSec: 30 };
}

/** Returns `markup` with one space in place of its head and of each run of tags and whitespace. */
export function stripHtmlTags(markup: string): string {
	return markup.replace(/(<head>.*<\/head>|<[^>]+>|\s)+/gs, " ");
}
