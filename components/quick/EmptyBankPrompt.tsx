import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { addStarterThemes } from "@/store/theme-actions";

export function EmptyBankPrompt(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	return (
		<EmptyState icon="cards-outline" title={t("quick.emptyTitle")} body={t("quick.emptyBody")}>
			<ActionButton
				variant="filled"
				icon="creation"
				label={t("themes.addStarter")}
				onPress={() => addStarterThemes(store)}
			/>
			<ActionButton
				variant="text"
				label={t("themes.title")}
				onPress={() => navigation.popTo("Tabs", { screen: "Themes" })}
			/>
		</EmptyState>
	);
}
