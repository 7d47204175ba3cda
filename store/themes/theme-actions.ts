import { collapseWhitespace } from "@/domain/text";
import * as starters from "@/domain/themes/add-starter-themes";
import * as themeBank from "@/domain/themes/theme-bank";
import type { Category, CategoryInput, Theme, ThemeInput } from "@/models/theme";
import type { AppStore } from "@/store/app-store";
import { showNotice } from "@/store/notices";
import { getLanguage } from "@/store/settings/settings-actions";
import { createRowIdentity, getThemeBank, replaceBank, replaceBankWithUndo } from "./bank-updates";

/** Returns false when the bank is full. */
export function saveTheme(store: AppStore, input: ThemeInput, existingTheme?: Theme): boolean {
	const row = existingTheme ?? createRowIdentity(store);
	const theme = { ...row, ...input, text: collapseWhitespace(input.text) };
	return replaceBank(store, themeBank.saveTheme(getThemeBank(store), theme));
}

/** Returns false when the bank is full. */
export function saveCategory(
	store: AppStore,
	input: CategoryInput,
	existingCategory?: Category,
): boolean {
	const { id, createdAt } = existingCategory ?? createRowIdentity(store);
	const category = { ...input, name: collapseWhitespace(input.name), id, createdAt };
	return replaceBank(store, themeBank.saveCategory(getThemeBank(store), category));
}

export function deleteThemes(store: AppStore, themeIds: ReadonlySet<string>): void {
	replaceBankWithUndo(store, themeBank.deleteThemes(getThemeBank(store), themeIds), {
		key: "themes.deleted",
		values: { count: themeIds.size },
	});
}

export function setThemesCategory(
	store: AppStore,
	themeIds: ReadonlySet<string>,
	categoryId: string | null,
): void {
	replaceBankWithUndo(
		store,
		themeBank.setThemesCategory(getThemeBank(store), themeIds, categoryId),
		{
			key: "themes.categorySet",
			values: { count: themeIds.size },
		},
	);
}

export function setThemeHidden(store: AppStore, themeId: string, isHidden: boolean): void {
	replaceBankWithUndo(store, themeBank.setThemeHidden(getThemeBank(store), themeId, isHidden), {
		key: isHidden ? "themes.hiddenNotice" : "themes.unhiddenNotice",
	});
}

export function deleteCategory(store: AppStore, categoryId: string): void {
	replaceBankWithUndo(store, themeBank.deleteCategory(getThemeBank(store), categoryId), {
		key: "categories.deleted",
	});
}

/** Adds from the list of the interface language. */
export function addStarterThemes(store: AppStore, scope: starters.StarterScope = "new"): void {
	const previousBank = getThemeBank(store);
	const bank = starters.addStarterThemes(
		previousBank,
		getLanguage(store),
		scope,
		store.services.randomSource,
		Date.now(),
	);
	const count = bank.themes.length - previousBank.themes.length;

	if (count === 0) showNotice(store, { messages: [{ key: "themes.starterPresent" }] });
	// An empty bank gets no notice: the list shows the result, and Undo has nothing to restore.
	else if (count === bank.themes.length) replaceBank(store, bank);
	else replaceBankWithUndo(store, bank, { key: "themes.starterAdded", values: { count } });
}
