import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CountdownSlide } from "@/components/timer/CountdownSlide";
import { formatPhaseTitle } from "@/domain/play/phase-labels";
import { findMatchCountdown, getTurnIndex, listMatchTurns } from "@/domain/play/play";
import { createUnplayedCountdown } from "@/domain/timer/countdown";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";

/** The running turn. Between two turns it shows the next, ready to start. */
export function SceneSlide({ match, card }: { match: Match; card: Card }): ReactNode {
	const { t } = useTranslation();
	const countdown = findMatchCountdown(match);
	const turnIndex = getTurnIndex(match);
	const durationSec = listMatchTurns(match)[turnIndex]?.durationSec ?? null;
	return (
		<CountdownSlide
			themeText={card.themeText}
			countdown={countdown ?? createUnplayedCountdown(durationSec)}
			details={[formatPhaseTitle(match, t), card.categoryName]}
			caption={countdown ? undefined : t("timer.turnOver", { turn: turnIndex })}
		/>
	);
}
