import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CountdownSlide } from "@/components/timer/CountdownSlide";
import { joinDetails } from "@/domain/labels";
import { formatPhaseTitle } from "@/domain/play/phase-labels";
import { findMatchCountdown, getTurnIndex, listMatchTurns } from "@/domain/play/play";
import { createUnplayedCountdown } from "@/domain/timer/countdown";
import { useLayout } from "@/hooks/use-layout";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";

/** The running turn. Between two turns it shows the next, ready to start. */
export function SceneSlide({ match, card }: { match: Match; card: Card }): ReactNode {
	const { t } = useTranslation();
	const { isLandscape, isShort } = useLayout();
	const countdown = findMatchCountdown(match);
	const turnIndex = getTurnIndex(match);
	const durationSec = listMatchTurns(match)[turnIndex]?.durationSec ?? null;
	const details = [formatPhaseTitle(match, t), card.categoryName];
	// On a short phone, the foul panel leaves no height for a second line.
	const hasOneLine = isLandscape || isShort;
	return (
		<CountdownSlide
			themeText={card.themeText}
			countdown={countdown ?? createUnplayedCountdown(durationSec)}
			details={hasOneLine ? joinDetails(details) : details.filter(Boolean).join("\n")}
			caption={countdown ? undefined : t("timer.turnOver", { turn: turnIndex })}
		/>
	);
}
