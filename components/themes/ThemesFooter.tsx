import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { ThemeBrowser } from "@/hooks/use-theme-browser";
import { SelectionActions } from "./SelectionActions";

interface ThemesFooterProps {
	browser: ThemeBrowser;
	showsOnlyCategories: boolean;
}

export function ThemesFooter({ browser, showsOnlyCategories }: ThemesFooterProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();

	if (browser.selectedIds)
		return (
			<SelectionActions
				selectedIds={browser.selectedIds}
				onDone={() => browser.setSelectedIds(null)}
			/>
		);
	if (showsOnlyCategories) {
		return (
			<ActionButton
				variant="filled"
				icon="plus"
				label={t("categories.add")}
				onPress={() => navigation.navigate("CategoryEditor", {})}
			/>
		);
	}
	return (
		<ActionButton
			variant="filled"
			icon="plus"
			label={t("themes.add")}
			onPress={() => navigation.navigate("ThemeEditor", { categoryId: browser.categoryFilter })}
		/>
	);
}
