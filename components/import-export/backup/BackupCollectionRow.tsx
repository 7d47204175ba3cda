import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "@/components/ui/AppIcon";
import { ListRow } from "@/components/ui/lists/ListRow";
import { AppText } from "@/components/ui/text/AppText";
import { DisplayText } from "@/components/ui/text/DisplayText";
import type { RestoredCollection } from "@/domain/import-export/backup/plan-restore";
import type { RestoreCounts } from "@/domain/import-export/backup/restore-rows";
import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/theme/font-assets";
import { DISPLAY_SIZE } from "@/theme/tokens";

interface BackupCollectionRowProps {
	name: RestoredCollection;
	icon: IconName;
	/** The number of rows in the backup. */
	rowCount: number;
	counts: RestoreCounts;
}

export function BackupCollectionRow({
	name,
	icon,
	rowCount,
	counts: { added, changed, kept },
}: BackupCollectionRowProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const isEmpty = rowCount === 0;
	const isUnchanged = !isEmpty && added + changed + kept === 0;
	return (
		<ListRow
			title={t(`backup.collection.${name}`)}
			details={t("backup.inFile", { count: rowCount })}
			status={isUnchanged ? t("backup.unchanged") : undefined}
			isMuted={isEmpty}
			leading={<AppIcon name={icon} colour={isEmpty ? palette.mutedText : palette.primary} />}
			trailing={
				added > 0 && (
					<DisplayText fontSize={DISPLAY_SIZE.sm}>{t("backup.added", { added })}</DisplayText>
				)
			}
		>
			{changed > 0 && (
				<AppText variant="bodyMedium">{t("backup.changed", { count: changed })}</AppText>
			)}
			{kept > 0 && (
				<AppText variant="bodyMedium">
					{t(name === "matches" ? "backup.copied" : "backup.kept", { count: kept })}
				</AppText>
			)}
		</ListRow>
	);
}
