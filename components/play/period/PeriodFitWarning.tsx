import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Callout } from "@/components/ui/Callout";
import { useAppState } from "@/contexts/store-context";
import { formatRoundedDuration } from "@/domain/durations";
import { findRevealedCard } from "@/domain/match-queries";
import { estimateCardSec } from "@/domain/programme/estimate";
import { usePeriodRemainingSec } from "@/hooks/play/use-period-remaining-sec";
import type { Match } from "@/models/match";

/** Shown while the revealed card, not yet in play, needs more time than the period has left. */
export function PeriodFitWarning({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const caucusSec = useAppState((state) => state.settings.caucusSec);
	const remainingSec = usePeriodRemainingSec(match);
	const card = findRevealedCard(match);
	if (!card || match.phase || remainingSec === null) return null;

	const estimatedSec = estimateCardSec(card, caucusSec);
	if (estimatedSec <= remainingSec) return null;
	return (
		<Callout
			severity="warning"
			message={t("periodCountdown.willNotFit", {
				duration: formatRoundedDuration(estimatedSec, t),
			})}
		/>
	);
}
