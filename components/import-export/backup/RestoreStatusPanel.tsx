import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "@/components/ui/AppIcon";
import { Panel } from "@/components/ui/Panel";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useLanguage } from "@/contexts/language-context";
import { formatShortDate } from "@/domain/dates";
import { useAnnouncement } from "@/hooks/use-announcement";
import { usePalette } from "@/hooks/use-palette";
import { ICON_SIZE, SPACING } from "@/theme/tokens";

/** "unsaved" is a restore whose data is in memory only, because the write failed. */
export type RestoreStatus = "preview" | "restored" | "unsaved";

const APPEARANCES = {
	preview: { icon: "backup-restore", iconRole: "primary", fillRole: "raised" },
	restored: { icon: "check-circle", iconRole: "primary", fillRole: "primaryContainer" },
	unsaved: { icon: "content-save-alert-outline", iconRole: "error", fillRole: "raised" },
} as const;

interface RestoreStatusPanelProps {
	status: RestoreStatus;
	/** The backup's timestamp. */
	createdAt: string;
}

export function RestoreStatusPanel({ status, createdAt }: RestoreStatusPanelProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { icon, iconRole, fillRole } = APPEARANCES[status];
	// No-break spaces keep the date on one line.
	const date = formatShortDate(createdAt, useLanguage()).replaceAll(" ", "\u00a0");
	const heading = t(`backup.${status}.title`, { date });
	useAnnouncement(heading);

	return (
		<Panel style={{ gap: SPACING.sm, backgroundColor: palette[fillRole] }}>
			<Row>
				<AppIcon name={icon} colour={palette[iconRole]} size={ICON_SIZE.lg} />
				<AppText role="heading" variant="headlineMedium" style={{ flex: 1 }}>
					{heading}
				</AppText>
			</Row>
			<AppText variant="bodyMedium">{t(`backup.${status}.body`)}</AppText>
		</Panel>
	);
}
