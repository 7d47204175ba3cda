import { useTranslation } from "react-i18next";
import { useAppState, useAppStore } from "@/contexts/store-context";
import type { ButtonAction } from "@/hooks/button-action";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { saveChanges } from "@/store/persistence";

/** The main action after an import or a restore: Done, or a new save while the data is only in memory. */
export function useResultAction(): ButtonAction {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const hasSaveFailed = useAppState((state) => state.hasSaveFailed);
	return hasSaveFailed
		? { label: t("actions.save"), icon: "content-save-outline", onPress: () => saveChanges(store) }
		: { label: t("actions.done"), icon: "check", onPress: navigation.goBack };
}
