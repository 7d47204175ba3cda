import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { useLanguage } from "@/contexts/language-context";
import { useSheets } from "@/contexts/sheet-context";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { countStarterThemesToAdd } from "@/domain/themes/add-starter-themes";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { exportThemes } from "@/store/import-export/export-actions";
import { getThemeBank } from "@/store/themes/bank-updates";
import { addStarterThemes } from "@/store/themes/theme-actions";

export function ThemesMenu({ onSelect }: { onSelect: () => void }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const language = useLanguage();
	const { showMenu } = useSheets();
	const isExporting = useAppState((state) => state.activeExport === "themes");

	// The counts read the whole bank, so they are calculated when the menu opens.
	function showActions(): void {
		const bank = getThemeBank(store);
		const hasThemes = bank.themes.length > 0;
		const newCount = countStarterThemesToAdd(bank, language, "new");
		const missingCount = countStarterThemesToAdd(bank, language, "all");
		showMenu({
			title: t("themes.title"),
			items: [
				hasThemes && {
					label: t("themes.select"),
					icon: "checkbox-multiple-marked-outline",
					onPress: onSelect,
				},
				{
					label: t("import.themes.title"),
					icon: "tray-arrow-down",
					onPress: () => navigation.navigate("Import", { kind: "themes" }),
				},
				hasThemes && {
					label: t("themes.export"),
					icon: "export-variant",
					onPress: () => exportThemes(store, t),
				},
				newCount > 0 && {
					label: t("themes.addStarter"),
					details: hasThemes ? t("themes.newStarters", { count: newCount }) : undefined,
					icon: "creation",
					onPress: () => addStarterThemes(store, "new"),
				},
				missingCount > newCount && {
					label: t("themes.addMissingStarters"),
					details: t("themes.missingStarters", { count: missingCount }),
					icon: "backup-restore",
					onPress: () => addStarterThemes(store, "all"),
				},
			],
		});
	}

	return (
		<>
			{isExporting && <ActivityIndicator aria-label={t("export.inProgress")} />}
			<IconButton icon="dots-vertical" label={t("actions.more")} onPress={showActions} />
		</>
	);
}
