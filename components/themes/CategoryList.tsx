import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "@/components/ui/AppIcon";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { FLOATING_BUTTON_INSET, FloatingButton } from "@/components/ui/buttons/FloatingButton";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { ListRow } from "@/components/ui/lists/ListRow";
import { VirtualList } from "@/components/ui/lists/VirtualList";
import { Panel } from "@/components/ui/Panel";
import { useAppState } from "@/contexts/store-context";
import { formatDurations, joinDetails } from "@/domain/labels";
import {
	type CategoryFilter,
	createCategoryFilter,
	isFilteredBy,
} from "@/domain/themes/search-themes";
import { countThemesByCategory } from "@/domain/themes/theme-bank";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import type { Category } from "@/models/theme";
import { SPACING } from "@/theme/tokens";

interface CategoryListProps {
	categoryFilter: CategoryFilter;
	onFilter: (categoryFilter: CategoryFilter) => void;
}

interface CategoryRowProps extends CategoryListProps {
	/** undefined for the row of the themes without a category. */
	category?: Category;
	themeCounts: Map<string | null, number>;
}

function CategoryRow({
	category,
	themeCounts,
	categoryFilter,
	onFilter,
}: CategoryRowProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const palette = usePalette();
	const categoryId = category?.id ?? null;
	return (
		<ListRow
			title={category?.name ?? t("card.noCategory")}
			details={joinDetails([
				t("themes.count", { count: themeCounts.get(categoryId) ?? 0 }),
				category?.defaultDurationsSec.length ? formatDurations(category.defaultDurationsSec) : null,
			])}
			trailing={
				isFilteredBy(categoryFilter, categoryId) && (
					<AppIcon name="filter" colour={palette.primary} />
				)
			}
			onPress={() => onFilter(createCategoryFilter(categoryId))}
			action={
				category && (
					<IconButton
						icon="pencil-outline"
						label={t("categories.editNamed", { name: category.name })}
						colour={palette.mutedText}
						onPress={() => navigation.navigate("CategoryEditor", { categoryId: category.id })}
					/>
				)
			}
		/>
	);
}

function CategoryRows(filterProps: CategoryListProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const palette = usePalette();
	const { isTwoColumn } = useLayout();
	const categories = useAppState((state) => state.categories);
	const themeCounts = countThemesByCategory(useFocusedAppState((state) => state.themes));
	const addAction = {
		label: t("categories.add"),
		onPress: () => navigation.navigate("CategoryEditor", {}),
	};

	if (categories.length === 0) {
		return (
			<EmptyState
				icon="drama-masks"
				title={t("categories.emptyTitle")}
				body={t("categories.emptyBody")}
			>
				<ActionButton variant="tonal" icon="plus" {...addAction} />
			</EmptyState>
		);
	}
	return (
		<>
			{isTwoColumn && (
				<ListHeader
					title={t("themes.pane.categories")}
					action={<IconButton icon="plus" colour={palette.primary} {...addAction} />}
				/>
			)}
			<VirtualList
				data={categories}
				renderItem={({ item }) => (
					<CategoryRow {...filterProps} category={item} themeCounts={themeCounts} />
				)}
				ListFooterComponent={
					themeCounts.has(null) ? (
						<CategoryRow {...filterProps} themeCounts={themeCounts} />
					) : undefined
				}
				contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_INSET }}
			/>
			{!isTwoColumn && <FloatingButton icon="plus" {...addAction} />}
		</>
	);
}

/** A tap on a category filters the theme list. Beside the themes, a tint separates the two lists. */
export function CategoryList(filterProps: CategoryListProps): ReactNode {
	const { isTwoColumn } = useLayout();
	const rows = <CategoryRows {...filterProps} />;
	if (!isTwoColumn) return rows;
	return (
		<Panel style={{ flex: 1, gap: 0, paddingVertical: 0, marginBottom: SPACING.lg }}>{rows}</Panel>
	);
}
