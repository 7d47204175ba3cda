import type { ReactNode } from "react";
import { View } from "react-native";
import { CardResultRow } from "@/components/play/log/CardResultRow";
import { LogEntryRow } from "@/components/play/log/LogEntryRow";
import { PeriodLogHeader } from "@/components/play/log/PeriodLogHeader";
import { isUnplayedCard, listPeriodCards } from "@/domain/match-queries";
import { listLogEntries } from "@/domain/play/log";
import type { Match } from "@/models/match";

/** A period's votes, discards and fouls in order, then its unplayed cards. */
export function PeriodRecap({ match, period }: { match: Match; period: number }): ReactNode {
	const unplayedCards = listPeriodCards(match, period).filter(isUnplayedCard);
	return (
		<View>
			<PeriodLogHeader match={match} period={period} />
			{listLogEntries(match, period).map((entry) => (
				<LogEntryRow key={entry.id} match={match} entry={entry} />
			))}
			{unplayedCards.map((card) => (
				<CardResultRow key={card.id} match={match} card={card} />
			))}
		</View>
	);
}
