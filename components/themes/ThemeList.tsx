import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SearchField } from "@/components/form/SearchField";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { FLOATING_BUTTON_INSET, FloatingButton } from "@/components/ui/buttons/FloatingButton";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { VirtualList } from "@/components/ui/lists/VirtualList";
import { findLastPlayedAt } from "@/domain/themes/play-history";
import { useAddTheme } from "@/hooks/themes/use-add-theme";
import type { ThemeListState } from "@/hooks/themes/use-theme-list-state";
import { usePalette } from "@/hooks/use-palette";
import { STROKE } from "@/theme/tokens";
import { NoResultState } from "./NoResultState";
import { NoThemesState } from "./NoThemesState";
import { ThemeFilterChips } from "./ThemeFilterChips";
import { ThemeRow } from "./ThemeRow";

/** The number of results and, in selection mode, Select all or Deselect all. Otherwise only a divider. */
function ResultHeader({ listState }: { listState: ThemeListState }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { themeCount, listedThemes, selectedIds, setSelectedIds } = listState;

	if (!selectedIds && listedThemes.length === themeCount) {
		return <View style={{ height: STROKE.hairline, backgroundColor: palette.divider }} />;
	}

	const isAllSelected = listedThemes.every(({ id }) => selectedIds?.has(id));

	function toggleListedThemes(): void {
		const nextIds = new Set(selectedIds);
		for (const { id } of listedThemes) {
			if (isAllSelected) nextIds.delete(id);
			else nextIds.add(id);
		}
		setSelectedIds(nextIds);
	}

	return (
		<ListHeader
			title={t("themes.count", { count: listedThemes.length })}
			action={
				selectedIds && (
					<ActionButton
						variant="text"
						isAtRowEnd
						label={t(isAllSelected ? "themes.deselectAll" : "themes.selectAll")}
						onPress={toggleListedThemes}
					/>
				)
			}
		/>
	);
}

function ThemeResults({ listState }: { listState: ThemeListState }): ReactNode {
	const { t } = useTranslation();
	const { filter, listedThemes, playHistory, selectedIds, setSelectedIds } = listState;
	const addTheme = useAddTheme(filter);

	function toggleTheme(themeId: string): void {
		const nextIds = new Set(selectedIds);
		if (!nextIds.delete(themeId)) nextIds.add(themeId);
		setSelectedIds(nextIds);
	}

	return (
		<View style={{ flex: 1 }}>
			<VirtualList
				// A new filter resets the scroll offset.
				key={JSON.stringify(filter)}
				data={listedThemes}
				ListHeaderComponent={<ResultHeader listState={listState} />}
				renderItem={({ item }) => (
					<ThemeRow
						theme={item}
						lastPlayedAt={findLastPlayedAt(playHistory, item.text)}
						isSelected={selectedIds?.has(item.id)}
						onToggle={toggleTheme}
					/>
				)}
				contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_INSET }}
			/>
			{!selectedIds && (
				<FloatingButton icon="plus" label={t("themes.add")} onPress={() => addTheme()} />
			)}
		</View>
	);
}

export function ThemeList({ listState }: { listState: ThemeListState }): ReactNode {
	const { t } = useTranslation();
	const { themeCount, listedThemes, query, setQuery } = listState;

	if (themeCount === 0) return <NoThemesState />;
	return (
		<>
			<SearchField
				label={t("themes.search")}
				placeholder={t("themes.searchCount", { count: themeCount })}
				query={query}
				onChange={setQuery}
			/>
			<ThemeFilterChips listState={listState} />
			{listedThemes.length === 0 ? (
				<NoResultState listState={listState} />
			) : (
				<ThemeResults listState={listState} />
			)}
		</>
	);
}
