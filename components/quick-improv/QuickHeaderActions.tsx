import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { useAppState } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { selectQuickGroup } from "@/store/quick-improv/lineup-actions";

export function QuickHeaderActions(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const hasGroup = useAppState(selectQuickGroup) !== undefined;
	return (
		<>
			<IconButton
				icon={hasGroup ? "account-multiple-check" : "account-multiple-outline"}
				label={t("groups.title")}
				onPress={() => navigation.navigate("Group")}
			/>
			<IconButton
				icon="tune-variant"
				label={t("drawOptions.title")}
				onPress={() => navigation.navigate("DrawOptions")}
			/>
		</>
	);
}
