import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type MenuRequest, useSheets } from "@/contexts/sheet-context";
import { IconAction } from "./IconAction";

/** The header button that opens a screen's rare actions. */
export function MenuAction(menu: MenuRequest): ReactNode {
	const { t } = useTranslation();
	const { showMenu } = useSheets();
	return (
		<IconAction icon="dots-vertical" label={t("actions.more")} onPress={() => showMenu(menu)} />
	);
}
