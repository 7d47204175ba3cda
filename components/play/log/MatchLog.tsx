import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/text/AppText";
import { listStartedPeriods } from "@/domain/match-queries";
import { listLogEntries } from "@/domain/play/log";
import { useCorrectionMenu } from "@/hooks/play/use-correction-menu";
import type { Match } from "@/models/match";
import { SPACING } from "@/theme/tokens";
import { LogEntryRow } from "./LogEntryRow";
import { PeriodLogHeader } from "./PeriodLogHeader";

/** The log entries of the match, newest first. A press on an entry opens its corrections. */
export function MatchLog({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const showCorrections = useCorrectionMenu(match.id);
	const startedPeriods = listStartedPeriods(match);

	return startedPeriods.reverse().map((period) => {
		const entries = listLogEntries(match, period).reverse();
		return (
			<View key={period}>
				<PeriodLogHeader match={match} period={period} />
				{entries.map((entry) => (
					<LogEntryRow key={entry.id} match={match} entry={entry} onPress={showCorrections} />
				))}
				{entries.length === 0 && period === match.currentPeriod && (
					<AppText isMuted style={{ paddingVertical: SPACING.md }}>
						{t("log.empty")}
					</AppText>
				)}
			</View>
		);
	});
}
