import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { TitledGroup } from "@/components/ui/TitledGroup";
import { useLanguage } from "@/contexts/language-context";
import { formatShortDate } from "@/domain/dates";
import { formatMinutesSeconds } from "@/domain/durations";
import { joinDetails } from "@/domain/labels";
import type { SessionRecord } from "@/models/session";
import { SPACING } from "@/theme/tokens";

export function RecentSession({ session }: { session: SessionRecord }): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	return (
		<TitledGroup
			title={t("home.lastSession")}
			details={formatShortDate(session.startedAt, language)}
		>
			<Panel style={{ gap: SPACING.hair }}>
				<AppText variant="titleMedium">{session.themeText || t("quick.noTheme")}</AppText>
				<AppText isMuted>
					{joinDetails([
						session.categoryName,
						t(`card.nature.${session.nature}`),
						formatMinutesSeconds(session.actualSec),
					])}
				</AppText>
			</Panel>
		</TitledGroup>
	);
}
