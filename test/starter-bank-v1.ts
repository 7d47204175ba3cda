import type { Language } from "@/i18n/language";
import type { ThemeBank } from "@/models/theme";
import { createTestCategory, createTestTheme } from "./factories";
import starterLists from "./fixtures/starter-lists-v1.json";

/** Returns the bank of a user who added version 1 of the starter list: "category-0" onwards. */
export function createVersion1StarterBank(language: Language): ThemeBank {
	const starterCategories = starterLists[language];
	return {
		categories: starterCategories.map(({ name, rule, defaultDurationSec }, categoryIndex) =>
			createTestCategory({
				id: `category-${categoryIndex}`,
				name,
				rule,
				defaultDurationsSec: defaultDurationSec === null ? [] : [defaultDurationSec],
			}),
		),
		themes: starterCategories.flatMap(({ themes }, categoryIndex) =>
			themes.map((text, themeIndex) =>
				createTestTheme({
					id: `theme-${categoryIndex}-${themeIndex}`,
					text,
					categoryId: `category-${categoryIndex}`,
				}),
			),
		),
	};
}
