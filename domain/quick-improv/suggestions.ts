import englishLists from "@/assets/suggestions/en.json";
import frenchLists from "@/assets/suggestions/fr.json";
import { preferItems } from "@/domain/prefer-items";
import { pickRandom } from "@/domain/random";
import type { Language } from "@/i18n/language";
import type { RandomSource } from "@/models/random-source";
import { SUGGESTION_KINDS, type SuggestionKind, type Suggestions } from "@/models/suggestion";

const SUGGESTION_LISTS: Record<Language, Record<SuggestionKind, string[]>> = {
	en: englishLists,
	fr: frenchLists,
};

/** Draws one suggestion per kind, other than those of `usedSuggestions` while any other is left. */
export function drawSuggestions(
	kinds: readonly SuggestionKind[],
	language: Language,
	usedSuggestions: readonly Suggestions[],
	random: RandomSource,
): Suggestions {
	const suggestions: Suggestions = {};
	for (const kind of kinds) {
		const usedTexts = new Set(usedSuggestions.map((used) => used[kind]));
		const texts = preferItems(SUGGESTION_LISTS[language][kind], (text) => !usedTexts.has(text));
		suggestions[kind] = pickRandom(texts, random);
	}
	return suggestions;
}

/** Returns the entries of `suggestions` in the order of SUGGESTION_KINDS. */
export function listSuggestions(
	suggestions: Suggestions = {},
): { kind: SuggestionKind; text: string }[] {
	return SUGGESTION_KINDS.flatMap((kind) => {
		const text = suggestions[kind];
		return text === undefined ? [] : [{ kind, text }];
	});
}
