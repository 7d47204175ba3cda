import { addRecentThemeId, drawTheme } from "@/domain/quick-improv/draw";
import { listTodaySessions } from "@/domain/quick-improv/player-groups";
import { createQuickScene, EMPTY_SCENE_DRAFT } from "@/domain/quick-improv/quick-scene";
import { drawSuggestions } from "@/domain/quick-improv/suggestions";
import type { QuickOptions, QuickScene } from "@/models/session";
import type { SuggestionKind, Suggestions } from "@/models/suggestion";
import type { Category } from "@/models/theme";
import type { AppState, AppStore } from "@/store/app-store";
import { getLanguage } from "@/store/settings/settings-actions";
import { selectNextPlayers } from "./lineup-actions";
import { updateSceneDraft } from "./scene-draft";

/** Returns the chosen category; undefined for "Random" or when that category was deleted. */
export function selectQuickCategory(state: AppState): Category | undefined {
	return state.categories.find(({ id }) => id === state.quickOptions.categoryId);
}

export function getQuickScene(store: AppStore): QuickScene | null {
	const state = store.getState();
	return createQuickScene(state.sceneDraft, state.quickOptions, selectQuickCategory(state));
}

/** Leaves a typed theme on the card. */
function replaceThemeDraw(store: AppStore): void {
	const state = store.getState();
	const request = {
		categoryId: selectQuickCategory(state)?.id ?? null,
		excludedCategoryIds: state.quickOptions.excludedCategoryIds,
		recentThemeIds: state.recentThemeIds,
		displayedThemeId: state.sceneDraft.draw?.theme.id ?? state.recentThemeIds[0] ?? null,
	};
	const draw = drawTheme(state, request, store.services.randomSource);
	store.setState({
		sceneDraft: { ...state.sceneDraft, draw },
		recentThemeIds: draw
			? addRecentThemeId(state.recentThemeIds, draw.theme.id)
			: state.recentThemeIds,
	});
}

/** Replaces the theme, and keeps the suggestions and the players. */
export function drawQuickTheme(store: AppStore): void {
	replaceThemeDraw(store);
	updateSceneDraft(store, { typedText: null });
}

/** Avoids the suggestions on the card and those already played today. */
function drawUnusedSuggestions(store: AppStore, kinds: readonly SuggestionKind[]): Suggestions {
	const { sceneDraft, sessionsByMonth } = store.getState();
	const playedSuggestions = listTodaySessions(sessionsByMonth, Date.now()).flatMap(
		(session) => session.suggestions ?? [],
	);
	const usedSuggestions = [sceneDraft.suggestions, ...playedSuggestions];
	return drawSuggestions(kinds, getLanguage(store), usedSuggestions, store.services.randomSource);
}

export function redrawSuggestion(store: AppStore, kind: SuggestionKind): void {
	const { suggestions } = store.getState().sceneDraft;
	updateSceneDraft(store, {
		suggestions: { ...suggestions, ...drawUnusedSuggestions(store, [kind]) },
	});
}

/** Keeps the suggestions whose kind is still among `kinds`, and draws the others. */
function applySuggestionKinds(store: AppStore, kinds: readonly SuggestionKind[]): void {
	const suggestions = drawUnusedSuggestions(store, kinds);
	for (const kind of kinds) {
		suggestions[kind] = store.getState().sceneDraft.suggestions[kind] ?? suggestions[kind];
	}
	updateSceneDraft(store, { suggestions });
}

/** Draws the theme, the suggestions and the players of a new scene. */
export function drawQuickScene(store: AppStore): void {
	drawQuickTheme(store);
	const { suggestionKinds } = store.getState().quickOptions;
	updateSceneDraft(store, { suggestions: drawUnusedSuggestions(store, suggestionKinds) });
	selectNextPlayers(store);
}

function isDrawExcluded(state: AppState): boolean {
	const { draw } = state.sceneDraft;
	if (!draw) return true;
	const isRandom = selectQuickCategory(state) === undefined;
	return isRandom && state.quickOptions.excludedCategoryIds.some((id) => id === draw.category?.id);
}

/** Stores `changes`, and redraws only the parts of the card that they affect. */
export function updateQuickOptions(store: AppStore, changes: Partial<QuickOptions>): void {
	const previousOptions = store.getState().quickOptions;
	const quickOptions = { ...previousOptions, ...changes };
	store.setState({ quickOptions });
	const isNewCategory = quickOptions.categoryId !== previousOptions.categoryId;
	const excludesDraw = changes.excludedCategoryIds && isDrawExcluded(store.getState());
	if (isNewCategory || excludesDraw) replaceThemeDraw(store);
	if (changes.suggestionKinds) applySuggestionKinds(store, changes.suggestionKinds);
	if ("groupId" in changes || "players" in changes || "nature" in changes) selectNextPlayers(store);
}

/** Clears `sceneDraft`, which triggers a new draw, unless a pending run uses it. */
export function clearSceneDraft(store: AppStore): void {
	if (!store.getState().pendingRun) store.setState({ sceneDraft: EMPTY_SCENE_DRAFT });
}
