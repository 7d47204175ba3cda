import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { collapseWhitespace } from "@/domain/text";
import { isFilterActive, NO_THEME_FILTER } from "@/domain/themes/search-themes";
import { useAddTheme } from "@/hooks/themes/use-add-theme";
import type { ThemeListState } from "@/hooks/themes/use-theme-list-state";

/** Replaces the theme list when no theme matches the query and the filter. */
export function NoResultState({ listState }: { listState: ThemeListState }): ReactNode {
	const { t } = useTranslation();
	const { filter, updateFilter } = listState;
	const addTheme = useAddTheme(filter);
	const text = collapseWhitespace(listState.query);
	const isFiltered = isFilterActive(filter);
	const isEmptyCategory =
		text === "" && filter.status === "any" && filter.category.kind === "category";
	const noResultBody = t(isFiltered ? "themes.noFilterResultBody" : "themes.noResultBody");

	return (
		<EmptyState
			icon={text === "" ? "text-search" : undefined}
			title={t(isEmptyCategory ? "quick.emptyCategory" : "themes.noResultTitle")}
			body={isEmptyCategory ? t("themes.emptyCategoryBody") : noResultBody}
		>
			<ActionButton
				variant="filled"
				icon="plus"
				label={text === "" ? t("themes.add") : t("themes.addText", { text })}
				onPress={() => addTheme(text)}
			/>
			{isFiltered && (
				<ActionButton
					variant="text"
					label={t("themes.clearFilter")}
					onPress={() => updateFilter(NO_THEME_FILTER)}
				/>
			)}
		</EmptyState>
	);
}
