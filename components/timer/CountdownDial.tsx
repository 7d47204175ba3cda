import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCountdownStatus } from "@/hooks/timer/use-countdown-status";
import type { Countdown } from "@/models/countdown";
import { DialFace } from "./DialFace";

interface CountdownDialProps {
	countdown: Countdown;
	hasWarnings?: boolean;
	overline?: string;
}

/** A live countdown, whose colour and caption follow its pauses and warnings. */
export function CountdownDial({
	countdown,
	hasWarnings = true,
	overline,
}: CountdownDialProps): ReactNode {
	const { t } = useTranslation();
	const { kind, colour, caption } = useCountdownStatus(countdown, hasWarnings);
	return (
		<DialFace
			countdown={countdown}
			colour={colour}
			digitsColour={kind === "running" ? undefined : colour}
			overline={countdown.plannedSec === null ? t("timer.untimed") : overline}
			caption={caption}
		/>
	);
}
