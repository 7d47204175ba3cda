import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { useAppNavigation } from "@/hooks/use-app-navigation";

export function NewMatchButton({ variant }: { variant: "filled" | "tonal" }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();

	return (
		<ActionButton
			variant={variant}
			icon="plus"
			label={t("matches.new")}
			onPress={() => navigation.navigate("MatchSetup", {})}
		/>
	);
}
