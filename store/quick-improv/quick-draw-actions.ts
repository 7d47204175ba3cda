import { addRecentThemeId, drawTheme } from "@/domain/quick-improv/draw";
import type { QuickOptions } from "@/models/session";
import type { Category } from "@/models/theme";
import type { AppState, AppStore } from "@/store/app-store";

/** Returns the chosen category; undefined for "Random" or when that category was deleted. */
export function selectQuickCategory(state: AppState): Category | undefined {
	return state.categories.find(({ id }) => id === state.quickOptions.categoryId);
}

export function drawQuickTheme(store: AppStore): void {
	const state = store.getState();
	const request = {
		categoryId: selectQuickCategory(state)?.id ?? null,
		recentThemeIds: state.recentThemeIds,
		displayedThemeId: state.quickDraw?.theme.id ?? state.recentThemeIds[0] ?? null,
	};
	const quickDraw = drawTheme(state, request, store.services.randomSource);
	store.setState({
		quickDraw,
		recentThemeIds: quickDraw
			? addRecentThemeId(state.recentThemeIds, quickDraw.theme.id)
			: state.recentThemeIds,
	});
}

export function updateQuickOptions(store: AppStore, changes: Partial<QuickOptions>): void {
	store.setState((state) => ({
		quickOptions: { ...state.quickOptions, ...changes },
	}));
	if (changes.categoryId !== undefined) drawQuickTheme(store);
}

export function endQuickImprovVisit(store: AppStore): void {
	store.setState({ quickDraw: null });
}
