import { findCardCategory, getDefaultDurationsSec } from "@/domain/themes/card-category";
import { createTiming } from "@/domain/timer/turns";
import type { CardContent, Improvisation } from "@/models/card";
import type { Category, Theme } from "@/models/theme";

export function hasDurations(card: Improvisation, durationsSec: readonly number[]): boolean {
	return card.durationsSec.join() === durationsSec.join();
}

/** `players` is per team, and 0 is unlimited. */
export function hasEnoughPlayers(players: number, category: Category | undefined): boolean {
	return players === 0 || category === undefined || players >= category.minPlayerCount;
}

/** `alternatesTeams` follows the durations, unless it was set against its default. */
export function setDurations(content: CardContent, durationsSec: number[]): CardContent {
	const defaultAlternation = createTiming(content.durationsSec).alternatesTeams;
	return content.alternatesTeams === defaultAlternation
		? { ...content, ...createTiming(durationsSec) }
		: { ...content, durationsSec };
}

/** The durations follow the category while they are still the default of the previous one. */
export function setCategory(
	content: CardContent,
	categoryName: string | null,
	categories: readonly Category[],
): CardContent {
	const editedContent = { ...content, categoryName };
	const previousCategory = findCardCategory(categories, content);
	if (!hasDurations(content, getDefaultDurationsSec(previousCategory))) return editedContent;
	const category = findCardCategory(categories, editedContent);
	return setDurations(editedContent, getDefaultDurationsSec(category));
}

/** Sets a theme chosen from the bank. A card without a category takes the theme's. */
export function setTheme(
	content: CardContent,
	theme: Theme,
	categories: readonly Category[],
): CardContent {
	const editedContent = { ...content, themeText: theme.text };
	const category = categories.find(({ id }) => id === theme.categoryId);
	if (content.categoryName !== null || !category) return editedContent;
	return setCategory(editedContent, category.name, categories);
}
