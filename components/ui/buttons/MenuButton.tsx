import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type MenuRequest, useSheets } from "@/contexts/sheet-context";
import { IconButton } from "./IconButton";

/** The header button that opens a screen's rare actions. */
export function MenuButton(menu: MenuRequest): ReactNode {
	const { t } = useTranslation();
	const { showMenu } = useSheets();
	return (
		<IconButton icon="dots-vertical" label={t("actions.more")} onPress={() => showMenu(menu)} />
	);
}
