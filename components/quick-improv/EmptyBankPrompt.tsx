import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddStarterButton } from "@/components/themes/AddStarterButton";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppNavigation } from "@/hooks/use-app-navigation";

export function EmptyBankPrompt(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	return (
		<EmptyState icon="cards-outline" title={t("quick.emptyTitle")} body={t("quick.emptyBody")}>
			<AddStarterButton />
			<ActionButton
				variant="text"
				label={t("themes.title")}
				onPress={() => navigation.popTo("Tabs", { screen: "Themes" })}
			/>
		</EmptyState>
	);
}
