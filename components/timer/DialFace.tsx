import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { FittedBox } from "@/components/ui/FittedBox";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { formatMinutesSeconds } from "@/domain/durations";
import { getDisplayedSec, getTotalMs } from "@/domain/timer/countdown";
import { useCountdownReading } from "@/hooks/timer/use-countdown-reading";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { Countdown } from "@/models/countdown";
import { DISPLAY_LINE_HEIGHT, SPACING } from "@/theme/tokens";
import { CountdownDigits } from "./CountdownDigits";
import { ProgressRing } from "./ProgressRing";

// Font sizes as fractions of the diameter. The digits share theirs between their characters.
const DIGITS_SIZE = 1.56;
const CAPTION_SIZE = 0.072;

interface DialFaceProps {
	countdown: Countdown;
	/** The colour of the arc and of the caption. */
	colour: string;
	caption: string | null;
	/** Replaces the countdown's own digits. */
	digits?: string;
	digitsColour?: string;
	trackColour?: string;
	/** A muted line above the digits. */
	overline?: string;
}

/** Returns the length of the longest reading so far, so that digits never grow as time runs out. */
function countCharacters(countdown: Countdown, nowMs: number): number {
	const longestSec =
		countdown.plannedSec === null
			? getDisplayedSec(countdown, nowMs)
			: getTotalMs(countdown) / 1000;
	return formatMinutesSeconds(longestSec).length;
}

/** A ring around digits and a caption, as large as the free space allows. */
export function DialFace({
	countdown,
	colour,
	caption,
	digits,
	digitsColour,
	trackColour,
	overline,
}: DialFaceProps): ReactNode {
	const characterCount = useCountdownReading(countdown, countCharacters);
	// A box taller than the ring can be wide would separate the ring from what follows it.
	const maxHeight = useWindowDimensions().width;
	useAnnouncement(useIsFocused() ? caption : null);

	return (
		<FittedBox style={{ maxHeight, marginTop: SPACING.sm }}>
			{(diameter) => {
				const fontSize = Math.round(diameter * CAPTION_SIZE);
				const lineHeight = Math.ceil(fontSize * DISPLAY_LINE_HEIGHT);
				const lineProps = { fontSize, allowFontScaling: false };
				const digitsProps = {
					fontSize: Math.round((diameter * DIGITS_SIZE) / (digits?.length ?? characterCount)),
					colour: digitsColour,
					// A margin replaces each absent line, so that the digits stay centred.
					style: { marginTop: overline ? 0 : lineHeight, marginBottom: caption ? 0 : lineHeight },
				};
				return (
					<>
						<View style={{ position: "absolute" }}>
							<ProgressRing
								countdown={countdown}
								colour={colour}
								trackColour={trackColour}
								diameter={diameter}
							/>
						</View>
						{overline && (
							<DisplayText {...lineProps} isMuted>
								{overline}
							</DisplayText>
						)}
						{digits === undefined ? (
							<CountdownDigits countdown={countdown} {...digitsProps} />
						) : (
							<DisplayText role="timer" {...digitsProps}>
								{digits}
							</DisplayText>
						)}
						{caption && (
							<DisplayText {...lineProps} colour={colour}>
								{caption}
							</DisplayText>
						)}
					</>
				);
			}}
		</FittedBox>
	);
}
