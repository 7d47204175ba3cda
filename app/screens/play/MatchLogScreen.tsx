import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { MatchLog } from "@/components/log/MatchLog";
import { CompactScoreboard } from "@/components/match/CompactScoreboard";
import { PeriodTable } from "@/components/match/PeriodTable";
import { Scoreboard } from "@/components/match/Scoreboard";
import { Columns } from "@/components/ui/Columns";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";

export function MatchLogScreen({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const { isTwoColumn } = useLayout();
	return (
		<ScreenLayout title={t("log.title")} subtitle={t("log.hint")}>
			<ScrollBody>
				<Columns
					first={
						isTwoColumn ? (
							<>
								<Scoreboard match={match} />
								<PeriodTable match={match} />
							</>
						) : (
							<CompactScoreboard match={match} />
						)
					}
					second={<MatchLog match={match} />}
				/>
			</ScrollBody>
		</ScreenLayout>
	);
}
