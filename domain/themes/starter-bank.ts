import englishStarterList from "@/assets/starter-themes/en.json";
import frenchStarterList from "@/assets/starter-themes/fr.json";
import type { Language } from "@/i18n/language";
import type { RandomSource } from "@/models/random-source";
import type { CategoryInput, ThemeBank } from "@/models/theme";

interface StarterList {
	categories: (CategoryInput & { themes: string[] })[];
}

const STARTER_LISTS: Record<Language, StarterList> = {
	en: englishStarterList,
	fr: frenchStarterList,
};

export function createStarterBank(
	language: Language,
	random: RandomSource,
	nowMs: number,
): ThemeBank {
	const createdAt = new Date(nowMs).toISOString();
	const bank: ThemeBank = { categories: [], themes: [] };
	for (const { themes: texts, ...category } of STARTER_LISTS[language].categories) {
		const categoryId = random.createId();
		bank.categories.push({ ...category, id: categoryId, createdAt });
		bank.themes.push(
			...texts.map((text) => ({ id: random.createId(), text, categoryId, createdAt })),
		);
	}
	return bank;
}
