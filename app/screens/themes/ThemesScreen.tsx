import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { SplitPanes } from "@/components/layout/SplitPanes";
import { CategoryList } from "@/components/themes/CategoryList";
import { ThemeList } from "@/components/themes/ThemeList";
import { ThemesFooter } from "@/components/themes/ThemesFooter";
import { ThemesMenu } from "@/components/themes/ThemesMenu";
import { IconButton } from "@/components/ui/IconButton";
import { PressGuard } from "@/components/ui/PressGuard";
import { useAppState } from "@/contexts/store-context";
import type { CategoryFilter } from "@/domain/themes/search-themes";
import { useThemeListState } from "@/hooks/themes/use-theme-list-state";
import { useLayout } from "@/hooks/use-layout";

export function ThemesScreen(): ReactNode {
	const { t } = useTranslation();
	const listState = useThemeListState();
	const [paneId, setPaneId] = useState<"themes" | "categories">("themes");
	const { selectedIds } = listState;
	const showsOnlyCategories = !useLayout().isTwoColumn && paneId === "categories";
	const hasCategories = useAppState((state) => state.categories.length > 0);
	// An empty list offers its own Add button.
	const hasFooter = showsOnlyCategories ? hasCategories : listState.hasThemes;

	function showCategory(categoryFilter: CategoryFilter): void {
		listState.setCategoryFilter(categoryFilter);
		setPaneId("themes");
	}

	return (
		// The list and its footer replace the buttons of the empty state.
		<PressGuard contentId={listState.hasThemes} style={{ flex: 1 }}>
			<ScreenLayout
				isTab
				title={
					selectedIds ? t("themes.selectedCount", { count: selectedIds.size }) : t("tabs.Themes")
				}
				headerActions={
					selectedIds ? (
						<IconButton
							icon="close"
							label={t("themes.endSelection")}
							onPress={() => listState.setSelectedIds(null)}
						/>
					) : (
						<ThemesMenu
							onSelect={() => {
								listState.setSelectedIds(new Set());
								setPaneId("themes");
							}}
						/>
					)
				}
				footer={
					hasFooter && (
						<ThemesFooter listState={listState} showsOnlyCategories={showsOnlyCategories} />
					)
				}
			>
				<SplitPanes
					label={t("themes.title")}
					panes={[
						{ id: "themes", widthShare: 3, content: <ThemeList listState={listState} /> },
						{
							id: "categories",
							widthShare: 2,
							content: (
								<CategoryList categoryFilter={listState.categoryFilter} onFilter={showCategory} />
							),
						},
					]}
					activePaneId={paneId}
					formatPaneId={(id) => t(`themes.pane.${id}`)}
					onChange={setPaneId}
				/>
			</ScreenLayout>
		</PressGuard>
	);
}
