import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { useBlockPresses } from "@/contexts/press-guard-context";
import { useAppStore } from "@/contexts/store-context";
import { addStarterThemes } from "@/store/themes/theme-actions";

export function AddStarterButton(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const blockPresses = useBlockPresses();

	function addThemes(): void {
		// Other controls take the place of the empty state that holds this button.
		blockPresses();
		addStarterThemes(store);
	}

	return (
		<ActionButton
			variant="filled"
			icon="creation"
			label={t("themes.addStarter")}
			onPress={addThemes}
		/>
	);
}
