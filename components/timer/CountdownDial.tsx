import type { ReactNode } from "react";
import { isRunning } from "@/domain/timer/countdown";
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
	const status = useCountdownStatus(countdown, hasWarnings);
	return (
		<DialFace
			{...status}
			countdown={countdown}
			overline={overline}
			digitsColour={isRunning(countdown) ? undefined : status.colour}
		/>
	);
}
