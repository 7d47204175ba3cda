import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { StackRoutes } from "@/app/navigation/routes";
import { SearchField } from "@/components/form/SearchField";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { NoThemesState } from "@/components/themes/NoThemesState";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/lists/ListRow";
import { VirtualList } from "@/components/ui/lists/VirtualList";
import { useAppState } from "@/contexts/store-context";
import { joinDetails } from "@/domain/labels";
import { NO_THEME_FILTER, searchThemes } from "@/domain/themes/search-themes";
import { useThemeUsage } from "@/hooks/programme/use-theme-usage";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { usePageStyle } from "@/hooks/use-page-style";
import type { Match } from "@/models/match";
import type { Theme } from "@/models/theme";

/** Returns a theme of the bank to the card editor. The themes of the card's category come first. */
export function ThemePickerScreen({
	match,
	period,
	cardId,
	categoryId,
}: StackRoutes["ThemePicker"] & { match: Match }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const pageStyle = usePageStyle(true);
	const themes = useAppState((state) => state.themes);
	const categories = useAppState((state) => state.categories);
	const describeUsage = useThemeUsage(match, cardId);
	const [query, setQuery] = useState("");
	const foundThemes = searchThemes({ themes, categories }, query, NO_THEME_FILTER, new Map());
	const listedThemes = [
		...foundThemes.filter((theme) => theme.categoryId === categoryId),
		...foundThemes.filter((theme) => theme.categoryId !== categoryId),
	];

	function selectTheme(theme: Theme): void {
		navigation.popTo("CardEditor", { matchId: match.id, period, cardId, selection: { theme } });
	}

	return (
		<ScreenLayout title={t("cardEditor.browse")}>
			{themes.length === 0 ? (
				<NoThemesState />
			) : (
				<View style={[pageStyle, { flex: 1 }]}>
					<SearchField label={t("themes.search")} query={query} onChange={setQuery} />
					<VirtualList
						data={listedThemes}
						automaticallyAdjustKeyboardInsets
						ListEmptyComponent={
							<EmptyState
								icon="text-search"
								title={t("themes.noResultTitle")}
								body={t("cardEditor.noThemeFound")}
							/>
						}
						renderItem={({ item: theme }) => (
							<ListRow
								title={theme.text}
								details={joinDetails([
									categories.find(({ id }) => id === theme.categoryId)?.name,
									describeUsage(theme.text),
								])}
								onPress={() => selectTheme(theme)}
							/>
						)}
					/>
				</View>
			)}
		</ScreenLayout>
	);
}
