import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LogEntryRow } from "@/components/play/log/LogEntryRow";
import { PeriodLogHeader } from "@/components/play/log/PeriodLogHeader";
import { ListRow } from "@/components/ui/ListRow";
import { getRecapCards } from "@/domain/import-export/documents/document-cards";
import { listLogEntries } from "@/domain/play/log";
import type { Match } from "@/models/match";

/** A period's votes, discards and fouls in order, then the number of its unplayed cards. */
export function PeriodRecap({ match, period }: { match: Match; period: number }): ReactNode {
	const { t } = useTranslation();
	const { unplayedCount } = getRecapCards(match, period);
	return (
		<View>
			<PeriodLogHeader match={match} period={period} />
			{listLogEntries(match, period).map((entry) => (
				<LogEntryRow key={entry.id} match={match} entry={entry} />
			))}
			{unplayedCount > 0 && (
				<ListRow title={t("documents.unplayedCount", { count: unplayedCount })} isMuted />
			)}
		</View>
	);
}
