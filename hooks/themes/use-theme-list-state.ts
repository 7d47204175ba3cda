import { useDeferredValue, useState } from "react";
import { useAppState } from "@/contexts/store-context";
import { type CategoryFilter, searchThemes } from "@/domain/themes/search-themes";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";
import type { Theme } from "@/models/theme";

export interface ThemeListState {
	hasThemes: boolean;
	/** The themes that match the query and the category filter. */
	listedThemes: Theme[];
	query: string;
	setQuery: (query: string) => void;
	categoryFilter: CategoryFilter;
	setCategoryFilter: (categoryFilter: CategoryFilter) => void;
	/** null outside selection mode. */
	selectedIds: ReadonlySet<string> | null;
	setSelectedIds: (selectedIds: ReadonlySet<string> | null) => void;
}

/** The search, filter and selection state of the theme list. */
export function useThemeListState(): ThemeListState {
	const themes = useFocusedAppState((state) => state.themes);
	const categories = useAppState((state) => state.categories);
	const [query, setQuery] = useState("");
	const [chosenFilter, setCategoryFilter] = useState<CategoryFilter>(undefined);
	const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

	// The filter ends when its category is deleted.
	const categoryFilter =
		chosenFilter === null ? null : categories.find(({ id }) => id === chosenFilter)?.id;
	// Deferred, so that a typed character is drawn before the results are.
	const listedThemes = searchThemes(themes, useDeferredValue(query), categoryFilter);

	return {
		hasThemes: themes.length > 0,
		listedThemes,
		query,
		setQuery,
		categoryFilter,
		setCategoryFilter,
		selectedIds,
		setSelectedIds,
	};
}
