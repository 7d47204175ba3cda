import type { ReactNode } from "react";
import type { TextStyle } from "react-native";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { formatMinutesSeconds } from "@/domain/durations";
import { getDisplayedSec } from "@/domain/timer/countdown";
import { useCountdownReading } from "@/hooks/timer/use-countdown-reading";
import type { Countdown } from "@/models/countdown";

interface CountdownDigitsProps {
	countdown: Countdown;
	fontSize: number;
	colour?: string;
	style?: TextStyle;
}

/** The remaining time, or the elapsed time when untimed: the only component that renders on a tick. */
export function CountdownDigits({ countdown, ...textProps }: CountdownDigitsProps): ReactNode {
	const displayedSec = useCountdownReading(countdown, getDisplayedSec);
	return (
		<DisplayText role="timer" {...textProps}>
			{formatMinutesSeconds(displayedSec)}
		</DisplayText>
	);
}
