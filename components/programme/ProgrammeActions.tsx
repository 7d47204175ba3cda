import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";
import { MenuButton } from "@/components/ui/buttons/MenuButton";
import { useSheets } from "@/contexts/sheet-context";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useMatchExport } from "@/hooks/import-export/use-match-export";
import { useMatchMenuItems } from "@/hooks/programme/use-match-menu-items";
import type { Match } from "@/models/match";
import { generateProgramme } from "@/store/programme/programme-actions";

export function ProgrammeActions({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showDialog } = useSheets();
	const exportMatch = useMatchExport(match);
	const isExporting = useAppState((state) => state.activeExport !== null);
	const { setupItem, sendItem, duplicateItem, deleteItem } = useMatchMenuItems(match);
	const isDraft = match.status === "draft";

	// Undo lasts only until the next change, and the cards can be the referee's own.
	function confirmRegenerate(): void {
		showDialog({
			title: t("programme.regenerateTitle"),
			body: t("programme.regenerateBody"),
			actions: [
				{
					label: t("programme.regenerate"),
					variant: "filled",
					onPress: () => generateProgramme(store, match.id),
				},
			],
		});
	}

	return (
		<>
			{isExporting && <ActivityIndicator aria-label={t("export.inProgress")} />}
			<MenuButton
				title={match.title}
				items={[
					isDraft && {
						label: t("programme.regenerate"),
						icon: "refresh",
						onPress: confirmRegenerate,
					},
					{
						label: t("programme.printCards"),
						icon: "printer-outline",
						onPress: () => exportMatch("programmePdf"),
					},
					{
						label: t("programme.shareRunningOrder"),
						icon: "text",
						onPress: () => exportMatch("programmeText"),
					},
					sendItem,
					setupItem,
					isDraft && duplicateItem,
					isDraft && deleteItem,
				]}
			/>
		</>
	);
}
