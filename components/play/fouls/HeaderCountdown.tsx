import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RemainingTime } from "@/components/timer/RemainingTime";
import { Row } from "@/components/ui/Row";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { usePalette } from "@/hooks/use-palette";
import type { Countdown } from "@/models/countdown";
import { DISPLAY_SIZE, SPACING } from "@/theme/tokens";

/** The active countdown in the header of the foul form, or "Time's up" once it ends. */
export function HeaderCountdown({ countdown }: { countdown: Countdown | null }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const [wasOpenedDuringCountdown] = useState(countdown !== null);

	if (!wasOpenedDuringCountdown) return null;
	return (
		<Row style={{ paddingHorizontal: SPACING.md }}>
			{countdown ? (
				<RemainingTime countdown={countdown} />
			) : (
				<DisplayText fontSize={DISPLAY_SIZE.sm} colour={palette.error}>
					{t("summary.completed")}
				</DisplayText>
			)}
		</Row>
	);
}
