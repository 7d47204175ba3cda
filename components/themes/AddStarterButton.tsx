import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { useAppStore } from "@/contexts/store-context";
import { addStarterThemes } from "@/store/themes/theme-actions";

export function AddStarterButton(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();

	return (
		<ActionButton
			variant="filled"
			icon="creation"
			label={t("themes.addStarter")}
			onPress={() => addStarterThemes(store)}
		/>
	);
}
