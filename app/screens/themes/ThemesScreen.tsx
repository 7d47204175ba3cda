import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { SplitPanes } from "@/components/layout/SplitPanes";
import { CategoryList } from "@/components/themes/CategoryList";
import { ThemeList } from "@/components/themes/ThemeList";
import { ThemesFooter } from "@/components/themes/ThemesFooter";
import { ThemesMenu } from "@/components/themes/ThemesMenu";
import { IconAction } from "@/components/ui/IconAction";
import { useAppState } from "@/contexts/store-context";
import type { CategoryFilter } from "@/domain/themes/search-themes";
import { useLayout } from "@/hooks/use-layout";
import { useThemeBrowser } from "@/hooks/use-theme-browser";

export function ThemesScreen(): ReactNode {
	const { t } = useTranslation();
	const browser = useThemeBrowser();
	const [paneId, setPaneId] = useState<"themes" | "categories">("themes");
	const { selectedIds } = browser;
	const showsOnlyCategories = !useLayout().isTwoColumn && paneId === "categories";
	const hasCategories = useAppState((state) => state.categories.length > 0);
	// An empty list offers its own Add button.
	const hasFooter = showsOnlyCategories ? hasCategories : browser.hasThemes;

	function showCategory(categoryFilter: CategoryFilter): void {
		browser.setCategoryFilter(categoryFilter);
		setPaneId("themes");
	}

	return (
		<ScreenLayout
			isTab
			title={
				selectedIds ? t("themes.selectedCount", { count: selectedIds.size }) : t("tabs.Themes")
			}
			headerActions={
				selectedIds ? (
					<IconAction
						icon="close"
						label={t("themes.endSelection")}
						onPress={() => browser.setSelectedIds(null)}
					/>
				) : (
					<ThemesMenu
						onSelect={() => {
							browser.setSelectedIds(new Set());
							setPaneId("themes");
						}}
					/>
				)
			}
			footer={
				hasFooter && <ThemesFooter browser={browser} showsOnlyCategories={showsOnlyCategories} />
			}
		>
			<SplitPanes
				label={t("themes.title")}
				panes={[
					{ id: "themes", widthShare: 3, content: <ThemeList browser={browser} /> },
					{
						id: "categories",
						widthShare: 2,
						content: (
							<CategoryList categoryFilter={browser.categoryFilter} onFilter={showCategory} />
						),
					},
				]}
				activePaneId={paneId}
				formatPaneId={(id) => t(`themes.pane.${id}`)}
				onChange={setPaneId}
			/>
		</ScreenLayout>
	);
}
