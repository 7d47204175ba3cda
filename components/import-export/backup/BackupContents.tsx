import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Callout } from "@/components/ui/Callout";
import { describeOmissions } from "@/domain/import-export/backup/describe-omissions";
import { translateMessage } from "@/i18n/message";
import type { RestoreSummary } from "@/store/import-export/restore-actions";
import { BANK_LIMIT_MESSAGES } from "@/store/themes/bank-updates";
import { FileSummaryBody } from "../FileSummaryBody";
import { BackupCollectionRow } from "./BackupCollectionRow";
import { type RestoreStatus, RestoreStatusPanel } from "./RestoreStatusPanel";

const COLLECTIONS = [
	{ name: "themes", icon: "cards" },
	{ name: "categories", icon: "drama-masks" },
	{ name: "matches", icon: "whistle" },
	{ name: "sessions", icon: "history" },
	{ name: "playerGroups", icon: "account-multiple" },
	{ name: "cardBacks", icon: "image-outline" },
] as const;

interface BackupContentsProps {
	summary: RestoreSummary;
	status: RestoreStatus;
}

/** What a backup holds, and what a restore adds, changes and keeps on this device. */
export function BackupContents({ summary, status }: BackupContentsProps): ReactNode {
	const { t } = useTranslation();
	const { backup, counts, exceededLimit } = summary;
	const omissions = describeOmissions(backup.omissions, t);
	const rows = COLLECTIONS.map(({ name, icon }) => (
		<BackupCollectionRow
			key={name}
			name={name}
			icon={icon}
			rowCount={backup[name].length}
			counts={counts[name]}
		/>
	));

	return (
		<FileSummaryBody contents={<View>{rows}</View>}>
			<RestoreStatusPanel status={status} createdAt={backup.createdAt} />
			{omissions !== "" && (
				<Callout severity="warning" message={t("backup.incomplete", { omissions })} />
			)}
			{exceededLimit && (
				<Callout
					severity="warning"
					message={t("backup.bankLeftOut", {
						limit: translateMessage(BANK_LIMIT_MESSAGES[exceededLimit], t),
					})}
				/>
			)}
		</FileSummaryBody>
	);
}
