import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useSheets } from "@/contexts/sheet-context";
import { useAppNavigation } from "./use-app-navigation";

/**
 * Shows a confirmation before the screen closes while `hasChanges` is true.
 * Returns a function that runs `navigate` without that confirmation, for use after a save.
 */
export function useDiscardConfirmation(hasChanges: boolean): (navigate: () => void) => void {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { showDialog } = useSheets();
	const isBypassed = useRef(false);

	usePreventRemove(hasChanges, ({ data }) => {
		const closeScreen = (): void => navigation.dispatch(data.action);
		if (isBypassed.current) {
			closeScreen();
			return;
		}
		showDialog({
			title: t("form.discardTitle"),
			body: t("form.discardBody"),
			actions: [{ label: t("form.discard"), variant: "destructive", onPress: closeScreen }],
			dismissLabel: t("form.keepEditing"),
		});
	});

	return (navigate) => {
		isBypassed.current = true;
		navigate();
		isBypassed.current = false;
	};
}
