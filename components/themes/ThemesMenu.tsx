import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";
import { MenuButton } from "@/components/ui/MenuButton";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { exportThemes } from "@/store/import-export/export-actions";
import { addStarterThemes } from "@/store/themes/theme-actions";

export function ThemesMenu({ onSelect }: { onSelect: () => void }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const hasThemes = useAppState((state) => state.themes.length > 0);
	const isExporting = useAppState((state) => state.activeExport === "themes");

	return (
		<>
			{isExporting && <ActivityIndicator aria-label={t("export.inProgress")} />}
			<MenuButton
				title={t("themes.title")}
				items={[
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
					{
						label: t("themes.addStarter"),
						icon: "creation",
						onPress: () => addStarterThemes(store),
					},
				]}
			/>
		</>
	);
}
