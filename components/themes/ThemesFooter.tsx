import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import type { ThemeListState } from "@/hooks/themes/use-theme-list-state";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { SelectionActions } from "./SelectionActions";

interface ThemesFooterProps {
	listState: ThemeListState;
	showsOnlyCategories: boolean;
}

export function ThemesFooter({ listState, showsOnlyCategories }: ThemesFooterProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();

	if (listState.selectedIds)
		return (
			<SelectionActions
				selectedIds={listState.selectedIds}
				onDone={() => listState.setSelectedIds(null)}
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
			onPress={() => navigation.navigate("ThemeEditor", { categoryId: listState.categoryFilter })}
		/>
	);
}
