import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { formatSeason } from "@/domain/results/season/season-labels";
import type { Season } from "@/domain/results/season/seasons";
import { exportSeason } from "@/store/import-export/export-actions";

export function SeasonShareButton({ season }: { season: Season }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showMenu } = useSheets();

	function showExports(): void {
		showMenu({
			title: formatSeason(season, t),
			items: [
				{
					label: t("season.shareText"),
					details: t("season.shareTextDetails"),
					icon: "text",
					onPress: () => exportSeason(store, season, "txt", t),
				},
				{
					label: t("season.exportCsv"),
					details: t("season.exportCsvDetails"),
					icon: "table",
					onPress: () => exportSeason(store, season, "csv", t),
				},
			],
		});
	}

	return <IconButton icon="export-variant" label={t("season.share")} onPress={showExports} />;
}
