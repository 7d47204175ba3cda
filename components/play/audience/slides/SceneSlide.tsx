import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CountdownSlide } from "@/components/timer/CountdownSlide";
import { useAudienceScale } from "@/contexts/audience-scale-context";
import { joinDetails } from "@/domain/labels";
import { formatPhaseTitle } from "@/domain/play/phase-labels";
import { findMatchCountdown, getTurnIndex, listMatchTurns } from "@/domain/play/play";
import { createUnplayedCountdown } from "@/domain/timer/countdown";
import { useLayout } from "@/hooks/use-layout";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";

/** Below this audience scale, as above the foul panel of a small phone, only the digits fit. */
const MIN_TEXT_SCALE = 0.35;

/** The running turn. Between two turns it shows the next, ready to start. */
export function SceneSlide({ match, card }: { match: Match; card: Card }): ReactNode {
	const { t } = useTranslation();
	const { isLandscape } = useLayout();
	const hasText = useAudienceScale() >= MIN_TEXT_SCALE;
	const countdown = findMatchCountdown(match);
	const turnIndex = getTurnIndex(match);
	const durationSec = listMatchTurns(match)[turnIndex]?.durationSec ?? null;
	const details = hasText ? [formatPhaseTitle(match, t), card.categoryName] : [];
	return (
		<CountdownSlide
			themeText={hasText ? card.themeText : ""}
			countdown={countdown ?? createUnplayedCountdown(durationSec)}
			details={isLandscape ? joinDetails(details) : details.filter(Boolean).join("\n")}
			caption={countdown ? undefined : t("timer.turnOver", { turn: turnIndex })}
		/>
	);
}
