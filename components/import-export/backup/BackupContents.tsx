import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Callout } from "@/components/ui/Callout";
import { Panel } from "@/components/ui/Panel";
import { AppText } from "@/components/ui/text/AppText";
import { useLanguage } from "@/contexts/language-context";
import { formatShortDate } from "@/domain/dates";
import { describeOmissions } from "@/domain/import-export/backup/describe-omissions";
import { useAnnouncement } from "@/hooks/use-announcement";
import { translateMessage } from "@/i18n/message";
import type { RestoreSummary } from "@/store/import-export/restore-actions";
import { BANK_LIMIT_MESSAGES } from "@/store/themes/bank-updates";
import { SPACING } from "@/theme/tokens";
import { BackupCollectionRow } from "./BackupCollectionRow";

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
	/** "unsaved" is a restore whose data is in memory only, because the write failed. */
	status: "preview" | "restored" | "unsaved";
}

/** What a backup holds, and what a restore adds, changes and keeps on this device. */
export function BackupContents({ summary, status }: BackupContentsProps): ReactNode {
	const { t } = useTranslation();
	const { backup, counts, exceededLimit } = summary;
	const date = formatShortDate(backup.createdAt, useLanguage());
	const heading = t(`backup.${status}.title`, { date });
	const omissions = describeOmissions(backup.omissions, t);
	useAnnouncement(heading);

	return (
		<ScrollBody isSingleColumn>
			<Panel style={{ gap: SPACING.xs }}>
				<AppText role="heading" variant="headlineMedium">
					{heading}
				</AppText>
				<AppText isMuted>{t(`backup.${status}.body`)}</AppText>
			</Panel>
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
			<View>
				{COLLECTIONS.map(({ name, icon }) => (
					<BackupCollectionRow
						key={name}
						name={name}
						icon={icon}
						rowCount={backup[name].length}
						counts={counts[name]}
					/>
				))}
			</View>
		</ScrollBody>
	);
}
