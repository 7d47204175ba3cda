import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { TitledGroup } from "@/components/ui/TitledGroup";
import { useSheets } from "@/contexts/sheet-context";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { describeOmissions } from "@/domain/import-export/backup/describe-omissions";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { exportBackup, findBackupOmissions } from "@/store/import-export/backup-actions";

export function DataSettings(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { showDialog } = useSheets();
	const isExporting = useAppState((state) => state.activeExport === "backup");

	function createBackup(): void {
		const shareBackup = (): void => void exportBackup(store, t);
		const omissions = describeOmissions(findBackupOmissions(store), t);
		if (omissions === "") {
			shareBackup();
			return;
		}
		showDialog({
			title: t("backup.omission.title"),
			body: t("backup.omission.body", { omissions }),
			actions: [{ label: t("backup.omission.confirm"), variant: "filled", onPress: shareBackup }],
		});
	}

	return (
		<>
			<TitledGroup title={t("settings.data")} hint={t("settings.dataHint")}>
				<ButtonRow
					buttons={[
						{
							label: t("backup.create"),
							icon: "export-variant",
							isLoading: isExporting,
							onPress: createBackup,
						},
						{
							label: t("backup.restoreTitle"),
							icon: "backup-restore",
							onPress: () => navigation.navigate("Restore"),
						},
					]}
				/>
			</TitledGroup>
			<TitledGroup title={t("settings.privacy")} hint={t("settings.privacyBody")} />
		</>
	);
}
