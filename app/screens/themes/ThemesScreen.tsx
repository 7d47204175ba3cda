import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenBody } from "@/components/layout/ScreenBody";
import { DividedFooter } from "@/components/layout/ScreenFooter";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { SplitPanes } from "@/components/layout/SplitPanes";
import { CategoryList } from "@/components/themes/CategoryList";
import { SelectionActions } from "@/components/themes/SelectionActions";
import { ThemeList } from "@/components/themes/ThemeList";
import { ThemesMenu } from "@/components/themes/ThemesMenu";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { PressGuard } from "@/components/ui/PressGuard";
import type { CategoryFilter } from "@/domain/themes/search-themes";
import { useThemeListState } from "@/hooks/themes/use-theme-list-state";
import { useLayout } from "@/hooks/use-layout";

export function ThemesScreen(): ReactNode {
	const { t } = useTranslation();
	const listState = useThemeListState();
	const [paneId, setPaneId] = useState<"themes" | "categories">("themes");
	const { selectedIds, setSelectedIds, listedThemes } = listState;
	const showsThemes = useLayout().isTwoColumn || paneId === "themes";

	function showCategory(category: CategoryFilter): void {
		listState.updateFilter({ category });
		setPaneId("themes");
	}

	function startSelection(): void {
		setSelectedIds(new Set());
		setPaneId("themes");
	}

	return (
		// The list replaces the buttons of the empty state.
		<PressGuard contentId={listState.themeCount > 0} style={{ flex: 1 }}>
			<ScreenFrame
				isTab
				title={
					selectedIds ? t("themes.selectedCount", { count: selectedIds.size }) : t("tabs.Themes")
				}
				headerActions={
					selectedIds ? (
						<IconButton
							icon="close"
							label={t("themes.endSelection")}
							onPress={() => setSelectedIds(null)}
						/>
					) : (
						<ThemesMenu onSelect={startSelection} />
					)
				}
			>
				<ScreenBody noticeMode="inline">
					<SplitPanes
						label={t("themes.title")}
						panes={[
							{ id: "themes", widthShare: 3, content: <ThemeList listState={listState} /> },
							{
								id: "categories",
								widthShare: 2,
								content: (
									<CategoryList
										categoryFilter={listState.filter.category}
										onFilter={showCategory}
									/>
								),
							},
						]}
						activePaneId={paneId}
						formatPaneId={(id) => t(`themes.pane.${id}`)}
						onChange={setPaneId}
					/>
				</ScreenBody>
				{selectedIds && showsThemes && (
					<DividedFooter>
						<SelectionActions
							selectedIds={selectedIds}
							listedThemes={listedThemes}
							onChange={setSelectedIds}
						/>
					</DividedFooter>
				)}
			</ScreenFrame>
		</PressGuard>
	);
}
