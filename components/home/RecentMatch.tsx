import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CompactScoreboard } from "@/components/results/scores/CompactScoreboard";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { Row } from "@/components/ui/Row";
import { useLanguage } from "@/contexts/language-context";
import { formatShortDate } from "@/domain/dates";
import { formatCurrentPeriod } from "@/domain/labels";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";

export function RecentMatch({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const navigation = useAppNavigation();
	const isInProgress = match.status === "in_progress";

	return (
		<Panel>
			<Row isWrapping style={{ justifyContent: "space-between", rowGap: 0 }}>
				<AppText role="heading" variant="titleMedium">
					{match.title}
				</AppText>
				<AppText variant="bodyMedium" isMuted>
					{isInProgress ? formatCurrentPeriod(match, t) : formatShortDate(match.date, language)}
				</AppText>
			</Row>
			<CompactScoreboard match={match} />
			<ActionButton
				variant="tonal"
				icon={isInProgress ? "play" : "clipboard-text-outline"}
				label={t(isInProgress ? "home.resumeMatch" : "home.viewRecap")}
				onPress={() => navigation.navigate("Match", { matchId: match.id })}
			/>
		</Panel>
	);
}
