import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "@/components/form/SearchField";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ListHeader } from "@/components/ui/ListHeader";
import { VirtualList } from "@/components/ui/VirtualList";
import { useAppState } from "@/contexts/store-context";
import type { ThemeListState } from "@/hooks/themes/use-theme-list-state";
import { NoThemesState } from "./NoThemesState";
import { ThemeRow } from "./ThemeRow";

function ThemeListHeader({ listState }: { listState: ThemeListState }): ReactNode {
	const { t } = useTranslation();
	const { categoryFilter, listedThemes } = listState;
	const category = useAppState((state) => state.categories.find(({ id }) => id === categoryFilter));
	const isFiltered = categoryFilter !== undefined;

	return (
		<ListHeader
			title={category?.name ?? t(isFiltered ? "card.noCategory" : "themes.all")}
			details={t("themes.count", { count: listedThemes.length })}
			action={
				listState.selectedIds ? (
					<ActionButton
						variant="text"
						label={t("themes.selectAll")}
						onPress={() => listState.setSelectedIds(new Set(listedThemes.map(({ id }) => id)))}
					/>
				) : (
					isFiltered && (
						<IconButton
							icon="filter-remove-outline"
							label={t("themes.clearFilter")}
							onPress={() => listState.setCategoryFilter(undefined)}
						/>
					)
				)
			}
		/>
	);
}

export function ThemeList({ listState }: { listState: ThemeListState }): ReactNode {
	const { t } = useTranslation();
	const { query, listedThemes, selectedIds, setSelectedIds } = listState;

	function toggleTheme(themeId: string): void {
		const nextIds = new Set(selectedIds);
		if (!nextIds.delete(themeId)) nextIds.add(themeId);
		setSelectedIds(nextIds);
	}

	if (!listState.hasThemes) return <NoThemesState />;
	return (
		<>
			<SearchField label={t("themes.search")} query={query} onChange={listState.setQuery} />
			<ThemeListHeader listState={listState} />
			{listedThemes.length === 0 ? (
				<EmptyState
					icon="text-search"
					title={t(query === "" ? "quick.emptyCategory" : "themes.noResultTitle")}
					body={t(query === "" ? "themes.emptyCategoryBody" : "themes.noResultBody")}
				/>
			) : (
				<VirtualList
					// A new filter starts at the top of the list.
					key={String(listState.categoryFilter)}
					data={listedThemes}
					renderItem={({ item }) => (
						<ThemeRow theme={item} isSelected={selectedIds?.has(item.id)} onToggle={toggleTheme} />
					)}
				/>
			)}
		</>
	);
}
