import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { AddStarterButton } from "./AddStarterButton";

export function NoThemesState(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	return (
		<EmptyState icon="cards-outline" title={t("themes.emptyTitle")} body={t("themes.emptyBody")}>
			<AddStarterButton />
			<ActionButton
				icon="plus"
				label={t("themes.add")}
				onPress={() => navigation.navigate("ThemeEditor", {})}
			/>
			<ActionButton
				icon="tray-arrow-down"
				label={t("import.themes.title")}
				onPress={() => navigation.navigate("Import", { kind: "themes" })}
			/>
		</EmptyState>
	);
}
