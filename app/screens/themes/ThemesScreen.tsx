import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { SplitPanes } from "@/components/layout/SplitPanes";
import { CategoryList } from "@/components/themes/CategoryList";
import { SelectionActions } from "@/components/themes/SelectionActions";
import { ThemeList } from "@/components/themes/ThemeList";
import { ThemesMenu } from "@/components/themes/ThemesMenu";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconAction } from "@/components/ui/IconAction";
import type { CategoryFilter } from "@/domain/themes/search-themes";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useThemeBrowser } from "@/hooks/use-theme-browser";

export function ThemesScreen(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const browser = useThemeBrowser();
	const [paneId, setPaneId] = useState<"themes" | "categories">("themes");
	const { selectedIds } = browser;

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
				selectedIds ? (
					<SelectionActions selectedIds={selectedIds} onDone={() => browser.setSelectedIds(null)} />
				) : (
					browser.hasThemes && (
						<ActionButton
							variant="filled"
							icon="plus"
							label={t("themes.add")}
							onPress={() =>
								navigation.navigate("ThemeEditor", { categoryId: browser.categoryFilter })
							}
						/>
					)
				)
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
