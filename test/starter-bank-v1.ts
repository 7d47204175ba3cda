import { migrateVersion1Document } from "@/domain/migrate-version-1";
import type { Language } from "@/i18n/language";
import { categorySchema, type ThemeBank } from "@/models/theme";
import { createTestTheme, TEST_TIMESTAMP } from "./factories";
import starterLists from "./fixtures/starter-lists-v1.json";

/** Returns the bank of a user who added version 1 of the starter list: "category-0" onwards. */
export function createVersion1StarterBank(language: Language): ThemeBank {
	const starterCategories = starterLists[language];
	const categories = starterCategories.map((category, categoryIndex) => ({
		...category,
		id: `category-${categoryIndex}`,
		createdAt: TEST_TIMESTAMP,
	}));
	return {
		categories: categorySchema.array().parse(migrateVersion1Document("categories", categories)),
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
