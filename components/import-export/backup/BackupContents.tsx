import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { DisplayText } from "@/components/ui/DisplayText";
import { ListRow } from "@/components/ui/ListRow";
import { Panel } from "@/components/ui/Panel";
import { useLanguage } from "@/contexts/language-context";
import { formatShortDate } from "@/domain/dates";
import { useAnnouncement } from "@/hooks/use-announcement";
import { usePalette } from "@/hooks/use-palette";
import type { RestoreSummary } from "@/store/import-export/restore-actions";
import { DISPLAY_SIZE, SPACING } from "@/theme/tokens";

const COLLECTIONS = [
	{ name: "themes", icon: "cards" },
	{ name: "categories", icon: "drama-masks" },
	{ name: "matches", icon: "whistle" },
	{ name: "sessions", icon: "history" },
	{ name: "cardBacks", icon: "image-outline" },
] as const;

/** What a backup holds, and how much of it is new to this device. */
export function BackupContents({
	summary: { backup, addedCounts },
	isRestored,
}: {
	summary: RestoreSummary;
	isRestored: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const date = formatShortDate(backup.createdAt, useLanguage());
	const heading = isRestored ? t("backup.restored") : t("backup.dated", { date });
	useAnnouncement(heading);

	return (
		<ScrollBody isSingleColumn>
			<Panel style={{ gap: SPACING.xs }}>
				<AppText role="heading" variant="headlineMedium">
					{heading}
				</AppText>
				<AppText isMuted>{t(isRestored ? "backup.restoredBody" : "backup.previewBody")}</AppText>
			</Panel>
			<View>
				{COLLECTIONS.map(({ name, icon }) => (
					<ListRow
						key={name}
						title={t(`backup.collection.${name}`)}
						details={t("backup.inFile", { rowCount: backup[name].length })}
						leading={<AppIcon name={isRestored ? "check-circle" : icon} colour={palette.primary} />}
						trailing={
							<DisplayText fontSize={DISPLAY_SIZE.sm} isMuted={addedCounts[name] === 0}>
								+{addedCounts[name]}
							</DisplayText>
						}
					/>
				))}
			</View>
		</ScrollBody>
	);
}
