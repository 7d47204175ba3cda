import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { AppText } from "@/components/ui/text/AppText";
import { useSheets } from "@/contexts/sheet-context";
import { useAppState, useAppStore } from "@/contexts/store-context";
import type { Theme } from "@/models/theme";
import { deleteThemes, setThemesCategory } from "@/store/themes/theme-actions";

interface SelectionActionsProps {
	selectedIds: ReadonlySet<string>;
	listedThemes: readonly Theme[];
	/** null ends selection mode. */
	onChange: (selectedIds: ReadonlySet<string> | null) => void;
}

/** Acts on the selected themes that are listed. The others stay selected and unchanged. */
export function SelectionActions({
	selectedIds,
	listedThemes,
	onChange,
}: SelectionActionsProps): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showDialog, showMenu } = useSheets();
	const categories = useAppState((state) => state.categories);
	const targetIds = new Set(listedThemes.map(({ id }) => id).filter((id) => selectedIds.has(id)));
	const unlistedIds = new Set([...selectedIds].filter((id) => !targetIds.has(id)));
	const isDisabled = targetIds.size === 0;

	function deselectTargets(): void {
		onChange(unlistedIds.size > 0 ? unlistedIds : null);
	}

	function deleteSelection(): void {
		deleteThemes(store, targetIds);
		deselectTargets();
	}

	function confirmDelete(): void {
		showDialog({
			title: t("themes.deleteTitle", { count: targetIds.size }),
			body: t("themes.deleteBody"),
			actions: [{ label: t("actions.delete"), variant: "destructive", onPress: deleteSelection }],
		});
	}

	function chooseCategory(): void {
		const items = [{ id: null, name: t("card.noCategory") }, ...categories].map(({ id, name }) => ({
			label: name,
			onPress: () => {
				setThemesCategory(store, targetIds, id);
				deselectTargets();
			},
		}));
		showMenu({ title: t("themes.setCategory"), items });
	}

	return (
		<>
			{unlistedIds.size > 0 && (
				<AppText variant="bodyMedium" isMuted isCentred>
					{t("themes.unlistedSelection", { count: unlistedIds.size })}
				</AppText>
			)}
			<ButtonRow
				buttons={[
					{ label: t("actions.delete"), isDisabled, onPress: confirmDelete },
					{
						label: t("themes.setCategory"),
						variant: "filled",
						isDisabled,
						onPress: chooseCategory,
					},
				]}
			/>
		</>
	);
}
