import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, ScrollView, type ScrollViewInstance, View } from "react-native";
import { ChoiceChip } from "@/components/form/ChoiceChip";
import {
	createCategoryFilter,
	isFilterActive,
	isFilteredBy,
	NO_THEME_FILTER,
	type ThemeFilter,
} from "@/domain/themes/search-themes";
import type { ThemeListState } from "@/hooks/themes/use-theme-list-state";
import { useLayout } from "@/hooks/use-layout";
import { CONTROL_HEIGHT, SPACING } from "@/theme/tokens";

const CHIP_STYLE = { paddingHorizontal: SPACING.md };
/** Enough to overflow the widest column. The other chips are mounted once the row scrolls. */
const INITIAL_CATEGORY_COUNT = 10;

/** A status and a category combine. A second tap on a chip removes its filter. */
export function ThemeFilterChips({ listState }: { listState: ThemeListState }): ReactNode {
	const { t } = useTranslation();
	const { isTwoColumn, gutter } = useLayout();
	const scrollRef = useRef<ScrollViewInstance>(null);
	const { categories, filter, updateFilter, hasHiddenThemes } = listState;
	const bleedWidth = isTwoColumn ? 0 : gutter;
	// Selected in the list of categories. A pressed chip gets a layout event too, and must not move.
	const [initialCategory] = useState(filter.category);
	const scrollsToSelection = isTwoColumn || filter.category === initialCategory;
	const [hasScrolled, setHasScrolled] = useState(false);
	const mountedCategories =
		hasScrolled || filter.category.kind === "category"
			? categories
			: categories.slice(0, INITIAL_CATEGORY_COUNT);

	function renderStatusChip(status: Exclude<ThemeFilter["status"], "any">): ReactNode {
		const isSelected = filter.status === status;
		return (
			<ChoiceChip
				role="checkbox"
				label={t(`themes.filter.${status}`)}
				isSelected={isSelected}
				onPress={() => updateFilter({ status: isSelected ? "any" : status })}
				style={CHIP_STYLE}
			/>
		);
	}

	function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
		if (!scrollsToSelection) return;
		scrollRef.current?.scrollTo({
			x: nativeEvent.layout.x - CONTROL_HEIGHT.regular,
			animated: false,
		});
	}

	function renderCategoryChip(categoryId: string | null, label: string): ReactNode {
		const isSelected = isFilteredBy(filter.category, categoryId);
		const category = isSelected ? NO_THEME_FILTER.category : createCategoryFilter(categoryId);
		// With two columns the categories are listed beside the themes.
		if (!isSelected && (isTwoColumn || categoryId === null)) return null;
		return (
			<View key={categoryId} onLayout={isSelected ? scrollToChip : undefined}>
				<ChoiceChip
					role="checkbox"
					label={label}
					isSelected={isSelected}
					onPress={() => updateFilter({ category })}
					style={CHIP_STYLE}
				/>
			</View>
		);
	}

	return (
		<ScrollView
			ref={scrollRef}
			horizontal
			role="toolbar"
			aria-label={t("themes.filter.label")}
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			onScroll={() => setHasScrolled(true)}
			style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -bleedWidth }}
			contentContainerStyle={{
				gap: SPACING.sm,
				paddingHorizontal: bleedWidth,
				paddingVertical: SPACING.sm,
			}}
		>
			<ChoiceChip
				role="checkbox"
				label={t("themes.filter.all")}
				isSelected={!isFilterActive(filter)}
				onPress={() => updateFilter(NO_THEME_FILTER)}
				style={CHIP_STYLE}
			/>
			{renderStatusChip("never_played")}
			{hasHiddenThemes && renderStatusChip("hidden")}
			{renderCategoryChip(null, t("card.noCategory"))}
			{mountedCategories.map(({ id, name }) => renderCategoryChip(id, name))}
		</ScrollView>
	);
}
