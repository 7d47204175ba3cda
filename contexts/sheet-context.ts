import type { ReactNode } from "react";
import type { IconName } from "@/theme/font-assets";
import { createRequiredContext } from "./create-required-context";

export interface DialogAction {
	label: string;
	variant: "filled" | "tonal" | "destructive";
	onPress: () => void;
}

export interface DialogRequest {
	title: string;
	body: string;
	/** A button that only closes the dialog follows these. */
	actions: DialogAction[];
	dismissLabel?: string;
}

export interface MenuItem {
	label: string;
	details?: string;
	icon?: IconName;
	/** A team colour, shown in place of an icon. */
	colour?: string;
	/** Set on every item of a single-choice menu. */
	isSelected?: boolean;
	isDestructive?: boolean;
	onPress: () => void;
}

export interface MenuRequest {
	title: string;
	/** `false` entries are left out, so that a list can use `condition && item`. */
	items: (MenuItem | false)[];
}

export interface CustomSheetRequest {
	title: string;
	renderContent: (closeSheet: () => void) => ReactNode;
}

export interface SheetControls {
	showDialog(dialog: DialogRequest): void;
	showMenu(menu: MenuRequest): void;
	showCustomSheet(sheet: CustomSheetRequest): void;
}

export const [SheetContext, useSheets] = createRequiredContext<SheetControls>("SheetContext");
