import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { DETAIL_SEPARATOR, formatCurrentPeriod, joinDetails } from "@/domain/labels";
import { findPeriodDurationSec, isPeriodPaused } from "@/domain/play/period-countdown";
import { formatPeriodTimeLeft } from "@/domain/play/period-labels";
import { usePeriodRemainingSec } from "@/hooks/play/use-period-remaining-sec";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";

/** "11 min left", as a span inside a header's subtitle. */
export function PeriodTimeLeft({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const remainingSec = usePeriodRemainingSec(match);

	if (remainingSec === null) return null;
	return (
		<Text style={remainingSec <= 0 && { color: palette.error }}>
			{joinDetails([
				formatPeriodTimeLeft(remainingSec, t),
				isPeriodPaused(match) && t("timer.paused"),
			])}
		</Text>
	);
}

/** The subtitle of a play screen: "Period 2 of 3 · 11 min left", or "P2 · 11 min left" when narrow. */
export function PeriodStatus({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const { isNarrow } = useLayout();
	const period = formatCurrentPeriod(match, t);

	if (findPeriodDurationSec(match) === null) return period;
	return (
		<>
			{isNarrow ? t("match.periodShort", { period: match.currentPeriod }) : period}
			{DETAIL_SEPARATOR}
			<PeriodTimeLeft match={match} />
		</>
	);
}
