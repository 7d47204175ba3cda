import { useDeferredValue, useMemo, useState } from "react";
import { createPlayHistory, type PlayHistory } from "@/domain/themes/play-history";
import { NO_THEME_FILTER, searchThemes, type ThemeFilter } from "@/domain/themes/search-themes";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";
import type { Category, Theme } from "@/models/theme";

export interface ThemeListState {
	themeCount: number;
	hasHiddenThemes: boolean;
	categories: Category[];
	/** The themes that match the query and the filter. */
	listedThemes: Theme[];
	playHistory: PlayHistory;
	query: string;
	setQuery: (query: string) => void;
	filter: ThemeFilter;
	updateFilter: (changes: Partial<ThemeFilter>) => void;
	/** null outside selection mode. It can hold themes that are not listed. */
	selectedIds: ReadonlySet<string> | null;
	setSelectedIds: (selectedIds: ReadonlySet<string> | null) => void;
}

/** The search, filter and selection state of the theme list. */
export function useThemeListState(): ThemeListState {
	const themes = useFocusedAppState((state) => state.themes);
	const categories = useFocusedAppState((state) => state.categories);
	const sessionsByMonth = useFocusedAppState((state) => state.sessionsByMonth);
	const matchesById = useFocusedAppState((state) => state.matchesById);
	const [query, setQuery] = useState("");
	const [filter, setFilter] = useState(NO_THEME_FILTER);
	const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

	// A filter ends with its chip: when its category is deleted, or no theme is hidden.
	const hasHiddenThemes = themes.some((theme) => theme.isHidden);
	const { category, status } = filter;
	if (category.kind === "category" && !categories.some(({ id }) => id === category.categoryId)) {
		setFilter({ ...filter, category: NO_THEME_FILTER.category });
	} else if (status === "hidden" && !hasHiddenThemes) {
		setFilter({ ...filter, status: NO_THEME_FILTER.status });
	}

	// Deferred, so that a typed character is rendered before the results are.
	const deferredQuery = useDeferredValue(query);
	// The React Compiler would memoize this together with the search, which changes on each key press.
	const playHistory = useMemo(
		() => createPlayHistory(sessionsByMonth, matchesById),
		[sessionsByMonth, matchesById],
	);

	return {
		themeCount: themes.length,
		hasHiddenThemes,
		categories,
		listedThemes: searchThemes({ categories, themes }, deferredQuery, filter, playHistory),
		playHistory,
		query,
		setQuery,
		filter,
		updateFilter: (changes) => setFilter({ ...filter, ...changes }),
		selectedIds,
		setSelectedIds,
	};
}
