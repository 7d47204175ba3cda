import type { ReactNode } from "react";
import { DisplayText } from "@/components/ui/DisplayText";
import { formatMinutesSeconds } from "@/domain/durations";
import { getRemainingSec } from "@/domain/timer/countdown";
import { useCountdownReading } from "@/hooks/timer/use-countdown-reading";
import type { Countdown } from "@/models/countdown";

interface CountdownDigitsProps {
	countdown: Countdown;
	fontSize: number;
	colour?: string;
}

/** The remaining time: the only component that renders on a tick. */
export function CountdownDigits({ countdown, fontSize, colour }: CountdownDigitsProps): ReactNode {
	const remainingSec = useCountdownReading(countdown, getRemainingSec);
	return (
		<DisplayText role="timer" fontSize={fontSize} colour={colour}>
			{formatMinutesSeconds(remainingSec)}
		</DisplayText>
	);
}
