import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { formatPeriodName, joinDetails } from "@/domain/labels";
import { listPeriodCards } from "@/domain/match-queries";
import type { Match } from "@/models/match";

export function PeriodLogHeader({ match, period }: { match: Match; period: number }): ReactNode {
	const { t } = useTranslation();
	const playedCount = listPeriodCards(match, period).filter(
		(card) => card.state === "played",
	).length;
	const foulCount = match.fouls.filter((foul) => foul.period === period).length;
	return (
		<ListHeader
			title={formatPeriodName(match, period, t)}
			details={joinDetails([
				t("log.playedCount", { count: playedCount }),
				foulCount > 0 && t("match.foulCount", { count: foulCount }),
			])}
		/>
	);
}
