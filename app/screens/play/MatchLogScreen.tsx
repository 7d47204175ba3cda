import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { MatchLog } from "@/components/play/log/MatchLog";
import { PeriodStatus } from "@/components/play/period/PeriodStatus";
import { ScoreOverview } from "@/components/results/scores/ScoreOverview";
import { AppText } from "@/components/ui/text/AppText";
import type { Match } from "@/models/match";

export function MatchLogScreen({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	return (
		<ScreenLayout title={t("log.title")} subtitle={<PeriodStatus match={match} />}>
			<ScrollBody>
				<ScoreOverview match={match}>
					<AppText variant="bodyMedium" isMuted>
						{t("log.hint")}
					</AppText>
					<MatchLog match={match} />
				</ScoreOverview>
			</ScrollBody>
		</ScreenLayout>
	);
}
