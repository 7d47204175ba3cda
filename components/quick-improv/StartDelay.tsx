import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CountdownDial } from "@/components/timer/CountdownDial";
import { CountdownDigits } from "@/components/timer/CountdownDigits";
import { Row } from "@/components/ui/Row";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { useCountdownStatus } from "@/hooks/timer/use-countdown-status";
import { useLayout } from "@/hooks/use-layout";
import type { Countdown } from "@/models/countdown";
import { DISPLAY_SIZE, SPACING } from "@/theme/tokens";

/** The time left before the next scene starts: a dial beside the card, else one line above it. */
export function StartDelay({ countdown }: { countdown: Countdown }): ReactNode {
	const { t } = useTranslation();
	const { isTablet, isTwoColumn, isLandscape } = useLayout();
	const { colour, caption } = useCountdownStatus(countdown, false);

	if (isTwoColumn && isLandscape) {
		return (
			<CountdownDial
				countdown={countdown}
				hasWarnings={false}
				overline={t("autoAdvance.startsIn")}
			/>
		);
	}
	return (
		<Row isWrapping style={{ justifyContent: "center", gap: SPACING.md }}>
			<DisplayText fontSize={DISPLAY_SIZE.md} isMuted>
				{caption ?? t("autoAdvance.startsIn")}
			</DisplayText>
			<CountdownDigits
				countdown={countdown}
				fontSize={isTablet ? DISPLAY_SIZE.xxl : DISPLAY_SIZE.xl}
				colour={colour}
			/>
		</Row>
	);
}
