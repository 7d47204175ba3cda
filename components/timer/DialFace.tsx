import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DisplayText } from "@/components/ui/DisplayText";
import { FittedBox } from "@/components/ui/FittedBox";
import { formatMinutesSeconds } from "@/domain/durations";
import { getTotalMs } from "@/domain/timer/countdown";
import type { CountdownStatus } from "@/hooks/timer/use-countdown-status";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { Countdown } from "@/models/countdown";
import { DISPLAY_LINE_HEIGHT } from "@/theme/tokens";
import { CountdownDigits } from "./CountdownDigits";
import { ProgressRing } from "./ProgressRing";

// Font sizes as fractions of the diameter. The digits share theirs between their characters.
const DIGITS_SIZE = 1.56;
const CAPTION_SIZE = 0.072;

interface DialFaceProps extends CountdownStatus {
	countdown: Countdown;
	digitsColour?: string;
	trackColour?: string;
	/** A muted line above the digits. */
	overline?: string;
}

/** A ring around digits and a caption, as large as the free space allows. */
export function DialFace({
	countdown,
	colour,
	caption,
	digitsColour,
	trackColour,
	overline,
}: DialFaceProps): ReactNode {
	const characterCount = formatMinutesSeconds(getTotalMs(countdown) / 1000).length;
	useAnnouncement(useIsFocused() ? caption : null);

	return (
		<FittedBox>
			{(diameter) => {
				const fontSize = Math.round(diameter * CAPTION_SIZE);
				// Both lines keep their height when empty, so that the digits stay centred.
				const lineProps = {
					fontSize,
					allowFontScaling: false,
					style: { minHeight: Math.ceil(fontSize * DISPLAY_LINE_HEIGHT) },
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
						<DisplayText {...lineProps} isMuted>
							{overline}
						</DisplayText>
						<CountdownDigits
							countdown={countdown}
							fontSize={Math.round((diameter * DIGITS_SIZE) / characterCount)}
							colour={digitsColour}
						/>
						<DisplayText {...lineProps} colour={colour}>
							{caption}
						</DisplayText>
					</>
				);
			}}
		</FittedBox>
	);
}
