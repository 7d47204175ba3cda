import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { TitledGroup } from "@/components/ui/TitledGroup";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { exportBackup } from "@/store/import-export/export-actions";

export function DataSettings(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const isExporting = useAppState((state) => state.activeExport === "backup");

	return (
		<>
			<TitledGroup title={t("settings.data")} hint={t("settings.dataHint")}>
				<ButtonRow
					buttons={[
						{
							label: t("backup.create"),
							icon: "export-variant",
							isLoading: isExporting,
							onPress: () => exportBackup(store, t),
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
