import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { useSheets } from "@/contexts/sheet-context";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { deleteThemes, setThemesCategory } from "@/store/themes/theme-actions";

interface SelectionActionsProps {
	selectedIds: ReadonlySet<string>;
	onDone: () => void;
}

export function SelectionActions({ selectedIds, onDone }: SelectionActionsProps): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showDialog, showMenu } = useSheets();
	const categories = useAppState((state) => state.categories);
	const isDisabled = selectedIds.size === 0;

	function deleteSelection(): void {
		deleteThemes(store, selectedIds);
		onDone();
	}

	function confirmDelete(): void {
		showDialog({
			title: t("themes.deleteTitle", { count: selectedIds.size }),
			body: t("themes.deleteBody"),
			actions: [{ label: t("actions.delete"), variant: "destructive", onPress: deleteSelection }],
		});
	}

	function chooseCategory(): void {
		const items = [{ id: null, name: t("card.noCategory") }, ...categories].map(({ id, name }) => ({
			label: name,
			onPress: () => {
				setThemesCategory(store, selectedIds, id);
				onDone();
			},
		}));
		showMenu({ title: t("themes.setCategory"), items });
	}

	return (
		<ButtonRow
			buttons={[
				{ label: t("actions.delete"), isDisabled, onPress: confirmDelete },
				{ label: t("themes.setCategory"), variant: "filled", isDisabled, onPress: chooseCategory },
			]}
		/>
	);
}
