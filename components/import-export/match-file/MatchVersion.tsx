import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MatchScoreBar } from "@/components/programme/match-list/MatchScoreBar";
import { Panel } from "@/components/ui/Panel";
import { AppText } from "@/components/ui/text/AppText";
import { useLanguage } from "@/contexts/language-context";
import { formatShortDate, formatTimeOfDay } from "@/domain/dates";
import { joinDetails } from "@/domain/labels";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { SPACING } from "@/theme/tokens";

interface MatchVersionProps {
	match: Match;
	/** Adds the time of the last change, to compare two versions. */
	showsUpdateTime?: boolean;
}

/** A match's title, state and score. It shows no card. */
export function MatchVersion({ match, showsUpdateTime }: MatchVersionProps): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const { isNarrow } = useLayout();
	return (
		<Panel accessible style={{ gap: 0, padding: isNarrow ? SPACING.xs : SPACING.sm }}>
			<View style={{ padding: SPACING.sm }}>
				<AppText variant="headlineMedium">{match.title}</AppText>
				<AppText variant="bodyMedium" isMuted>
					{joinDetails([
						t(`matchFile.status.${match.status}`),
						formatShortDate(match.date, language),
						match.venue,
					])}
				</AppText>
				{showsUpdateTime && (
					<AppText variant="bodyMedium" isMuted>
						{t("matchFile.updated", {
							date: formatShortDate(match.updatedAt, language),
							time: formatTimeOfDay(match.updatedAt, language),
						})}
					</AppText>
				)}
			</View>
			<MatchScoreBar match={match} />
		</Panel>
	);
}
