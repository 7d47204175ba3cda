import { getDraftCategory } from "@/domain/quick-improv/quick-scene";
import { findThemeByText } from "@/domain/themes/theme-bank";
import type { AppStore } from "@/store/app-store";
import { showNotice } from "@/store/notices";
import { saveChanges } from "@/store/persistence";
import { saveTheme, setThemeHidden } from "@/store/themes/theme-actions";
import { drawQuickTheme, selectQuickCategory } from "./quick-draw-actions";
import { updateSceneDraft } from "./scene-draft";

export function typeQuickTheme(store: AppStore, typedText: string): void {
	updateSceneDraft(store, { typedText });
}

/** Adds the typed theme to the bank, in the chosen category, and makes it the card's drawn theme. */
export async function saveTypedTheme(store: AppStore): Promise<void> {
	const state = store.getState();
	const text = state.sceneDraft.typedText ?? "";
	const chosenCategory = selectQuickCategory(state);
	const isNew = findThemeByText(state.themes, text) === undefined;
	if (isNew) saveTheme(store, { text, categoryId: chosenCategory?.id ?? null });

	// A full bank refuses the theme, and names its limit.
	const theme = findThemeByText(store.getState().themes, text);
	if (!theme) return;
	const category = getDraftCategory(state.sceneDraft, chosenCategory);
	updateSceneDraft(store, { draw: { theme, category }, typedText: null });
	if (await saveChanges(store)) {
		showNotice(store, { messages: [{ key: isNew ? "quick.themeSaved" : "quick.themeKnown" }] });
	}
}

export function hideDrawnTheme(store: AppStore, themeId: string): void {
	setThemeHidden(store, themeId, true);
	drawQuickTheme(store);
}
