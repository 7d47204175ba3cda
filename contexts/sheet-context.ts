import type { ReactNode } from "react";
import type { AppState } from "@/store/app-store";
import type { IconName } from "@/theme/font-assets";
import { createRequiredContext } from "./create-required-context";

interface SheetRequest {
	title: string;
	/**
	 * Selects the value that the content was built from, where a countdown can change it while the
	 * sheet is open. That change closes the sheet.
	 */
	selectSource?: (state: AppState) => unknown;
}

export interface DialogAction {
	label: string;
	variant: "filled" | "tonal" | "destructive";
	onPress: () => void;
}

export interface DialogRequest extends SheetRequest {
	body: string;
	/** A document that the user can select and copy, shown under `body`. */
	copyableText?: string;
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

export interface MenuRequest extends SheetRequest {
	/** `false` entries are left out, so that a list can use `condition && item`. */
	items: (MenuItem | false)[];
}

export interface CustomSheetRequest extends SheetRequest {
	renderContent: (closeSheet: () => void) => ReactNode;
}

export interface SheetControls {
	showDialog(dialog: DialogRequest): void;
	showMenu(menu: MenuRequest): void;
	showCustomSheet(sheet: CustomSheetRequest): void;
}

export const [SheetContext, useSheets] = createRequiredContext<SheetControls>("SheetContext");
