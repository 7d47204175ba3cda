import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CountdownDial } from "@/components/timer/CountdownDial";
import { DialFace } from "@/components/timer/DialFace";
import { createPausedCountdown } from "@/domain/timer/countdown";
import { listTurns } from "@/domain/timer/turns";
import { usePalette } from "@/hooks/use-palette";
import type { Card } from "@/models/card";
import { DEFAULT_DURATION_SEC } from "@/models/card";
import type { PlayPhase } from "@/models/match";

/** The clock of the card in play. Between two turns it shows the full duration, ready to start. */
export function PhaseDial({ card, phase }: { card: Card; phase: PlayPhase }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();

	const turn = listTurns(card).at("turnIndex" in phase ? phase.turnIndex : -1);
	const durationSec = turn?.durationSec ?? DEFAULT_DURATION_SEC;

	if (phase.kind === "vote") {
		const countdown = createPausedCountdown(durationSec, 0);
		return (
			<DialFace
				countdown={countdown}
				colour={palette.error}
				trackColour={palette.error}
				caption={t("vote.now")}
			/>
		);
	}
	if (!("countdown" in phase)) {
		const countdown = createPausedCountdown(durationSec, durationSec);
		return (
			<DialFace
				countdown={countdown}
				colour={palette.mutedText}
				caption={t("play.firstTurnOver")}
			/>
		);
	}
	const isCaucus = phase.kind === "caucus";
	return (
		<CountdownDial
			countdown={phase.countdown}
			hasWarnings={!isCaucus}
			overline={isCaucus ? t("play.caucus") : undefined}
		/>
	);
}
