import type { ReactNode } from "react";
import { View } from "react-native";
import { AudienceFittedText, AudienceText } from "@/components/layout/audience/AudienceText";
import { Slide } from "@/components/layout/audience/Slide";
import { FittedBox } from "@/components/ui/FittedBox";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { useAudienceScale } from "@/contexts/audience-scale-context";
import { formatMinutesSeconds } from "@/domain/durations";
import { joinDetails } from "@/domain/labels";
import { getDisplayedSec, getTotalMs } from "@/domain/timer/countdown";
import { useCountdownReading } from "@/hooks/timer/use-countdown-reading";
import { useCountdownStatus } from "@/hooks/timer/use-countdown-status";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import type { Countdown } from "@/models/countdown";
import { DISPLAY_LINE_HEIGHT, SPACING } from "@/theme/tokens";
import { CountdownDigits } from "./CountdownDigits";

/** The width of a character of the digits, with a margin, divided by its line height. */
const CHARACTER_ASPECT_RATIO = 0.44;
/** The digits take this many shares of the free height, and the theme takes one. */
const DIGITS_GROWTH = 2.6;
/** Below this audience scale, as above the foul panel of a small phone, only the digits are legible. */
const MIN_TEXT_SCALE = 0.35;

function ProgressBar({ countdown, colour }: { countdown: Countdown; colour: string }): ReactNode {
	const palette = usePalette();
	const height = SPACING.lg * useAudienceScale();
	const remainingSec = useCountdownReading(countdown, getDisplayedSec);
	const percentage = (100 * remainingSec * 1000) / getTotalMs(countdown);
	return (
		<View style={{ height, marginBottom: SPACING.hair, backgroundColor: palette.raisedHigh }}>
			<View style={{ height, width: `${percentage}%`, backgroundColor: colour }} />
		</View>
	);
}

interface CountdownSlideProps {
	themeText: string;
	countdown: Countdown;
	/** Who plays, and which turn. In portrait, each has its own line. */
	details: (string | null)[];
	/** Replaces the caption of a pause or of a warning. */
	caption?: string;
	/** Replaces the colour of a pause or of a warning. */
	colour?: string;
	/** Replaces the countdown's own digits. */
	digits?: string;
}

/** A scene for the audience: its theme, its countdown and its turn. */
export function CountdownSlide({
	themeText,
	countdown,
	details,
	caption,
	colour,
	digits,
}: CountdownSlideProps): ReactNode {
	const { isLandscape } = useLayout();
	const scale = useAudienceScale();
	const hasText = scale >= MIN_TEXT_SCALE;
	const status = useCountdownStatus(countdown, true);
	const statusColour = colour ?? status.colour;
	const statusCaption = caption ?? status.caption;
	const characterCount = useCountdownReading(
		countdown,
		(value, nowMs) => formatMinutesSeconds(getDisplayedSec(value, nowMs)).length,
	);
	useAnnouncement(statusCaption);

	return (
		<>
			<Slide style={{ gap: 0 }}>
				{hasText && <AudienceFittedText text={themeText} maxSize="headline" />}
				<View style={{ flexGrow: DIGITS_GROWTH }}>
					<FittedBox
						aspectRatio={(digits?.length ?? characterCount) * CHARACTER_ASPECT_RATIO}
						minHeight={0}
					>
						{(height) => {
							const digitsProps = {
								fontSize: Math.floor(height / DISPLAY_LINE_HEIGHT),
								colour: status.kind === "running" ? undefined : statusColour,
							};
							if (digits === undefined)
								return <CountdownDigits countdown={countdown} {...digitsProps} />;
							return (
								<DisplayText role="timer" {...digitsProps}>
									{digits}
								</DisplayText>
							);
						}}
					</FittedBox>
				</View>
				{hasText && (
					<>
						<AudienceText size="label" isCentred>
							{isLandscape ? joinDetails(details) : details.filter(Boolean).join("\n")}
						</AudienceText>
						<AudienceText
							size="caption"
							isCentred
							colour={statusColour}
							style={{ marginTop: SPACING.sm * scale }}
						>
							{/* The space keeps the height of the line. */}
							{statusCaption ?? "\u00a0"}
						</AudienceText>
					</>
				)}
			</Slide>
			{countdown.plannedSec !== null && <ProgressBar countdown={countdown} colour={statusColour} />}
		</>
	);
}
