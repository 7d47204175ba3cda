import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DetailLine } from "@/components/ui/text/DetailLine";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { useLanguage } from "@/contexts/language-context";
import { formatShortDate } from "@/domain/dates";
import { formatMinutesSeconds } from "@/domain/durations";
import { joinDetails } from "@/domain/labels";
import type { SessionRecord } from "@/models/session";
import { DISPLAY_SIZE } from "@/theme/tokens";
import { ActivityPanel } from "./ActivityPanel";

export function RecentSession({ session }: { session: SessionRecord }): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	return (
		<ActivityPanel
			title={t("home.lastSession")}
			details={formatShortDate(session.startedAt, language)}
		>
			<View>
				<DisplayText fontSize={DISPLAY_SIZE.md} numberOfLines={2}>
					{session.themeText || t("quick.noTheme")}
				</DisplayText>
				<DetailLine
					text={joinDetails([
						session.categoryName,
						t(`card.nature.${session.nature}`),
						formatMinutesSeconds(session.actualSec),
					])}
				/>
			</View>
		</ActivityPanel>
	);
}
