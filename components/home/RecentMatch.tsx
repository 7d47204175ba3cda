import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CompactScoreboard } from "@/components/results/scores/CompactScoreboard";
import { Scoreboard } from "@/components/results/scores/Scoreboard";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { useLanguage } from "@/contexts/language-context";
import { formatShortDate } from "@/domain/dates";
import { formatCurrentPeriod } from "@/domain/labels";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";
import { ActivityPanel } from "./ActivityPanel";

export function RecentMatch({
	match,
	isFlexible,
}: {
	match: Match;
	isFlexible: boolean;
}): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const navigation = useAppNavigation();
	const isInProgress = match.status === "in_progress";

	return (
		<ActivityPanel
			title={match.title}
			details={isInProgress ? formatCurrentPeriod(match, t) : formatShortDate(match.date, language)}
			isFlexible={isFlexible}
		>
			{isFlexible ? <Scoreboard match={match} isFlexible /> : <CompactScoreboard match={match} />}
			<ActionButton
				variant="tonal"
				icon={isInProgress ? "play" : "clipboard-text-outline"}
				label={t(isInProgress ? "home.resumeMatch" : "home.viewRecap")}
				onPress={() => navigation.navigate("Match", { matchId: match.id })}
			/>
		</ActivityPanel>
	);
}
