import englishStarterList from "@/assets/starter-themes/en.json";
import frenchStarterList from "@/assets/starter-themes/fr.json";
import type { Language } from "@/i18n/language";
import type { CategoryInput } from "@/models/theme";

export const LATEST_LIST_VERSION = 2;

interface StarterListFile {
	/** `listVersion` is the version of the list that introduced the texts. */
	categories: (CategoryInput & { themeGroups: { listVersion: number; texts: string[] }[] })[];
	/** Maps a reworded theme to the text that earlier versions of the list gave it. */
	earlierTexts: Record<string, string>;
}

export interface StarterTheme {
	text: string;
	/** `text`, and its earlier wording if it has one. */
	knownTexts: string[];
	listVersion: number;
}

export interface StarterCategory {
	values: CategoryInput;
	themes: StarterTheme[];
	listVersion: number;
}

function parseStarterList({ categories, earlierTexts }: StarterListFile): StarterCategory[] {
	return categories.map(({ themeGroups, ...values }) => ({
		values,
		listVersion: Math.min(...themeGroups.map(({ listVersion }) => listVersion)),
		themes: themeGroups.flatMap(({ listVersion, texts }) =>
			texts.map((text) => {
				const earlierText = earlierTexts[text];
				return { text, knownTexts: earlierText ? [text, earlierText] : [text], listVersion };
			}),
		),
	}));
}

export const STARTER_LISTS: Record<Language, StarterCategory[]> = {
	en: parseStarterList(englishStarterList),
	fr: parseStarterList(frenchStarterList),
};

/** The categories of every language. */
export const STARTER_CATEGORIES = Object.values(STARTER_LISTS).flat();
